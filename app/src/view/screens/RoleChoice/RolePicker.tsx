import type { Role } from '@vendor-wallet/contract';
import ChosenIcon from 'lucide-static/icons/circle-check.svg';
import RingIcon from 'lucide-static/icons/circle.svg';
import MerchantIcon from 'lucide-static/icons/store.svg';
import DishIcon from 'lucide-static/icons/utensils.svg';
import { View } from 'react-native';
import { layout } from '@/view/assets/styles';
import { FieldError, Icon, IconDisc, Tappable, Text } from '@/view/elements';
import { useStyles } from './styles';

const ROLES = [
  {
    role: 'consumer',
    icon: DishIcon,
    tone: 'warning',
    title: 'Consumer',
    detail: 'I want to find food and order it',
  },
  {
    role: 'merchant',
    icon: MerchantIcon,
    tone: 'info',
    title: 'Merchant',
    detail: 'I want to sell food, for a small daily fee',
  },
] as const;

interface Props {
  value: Role | undefined;
  onChange: (role: Role) => void;
  error?: string;
}

export function RolePicker({ value, onChange, error }: Props) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Role" style={layout.stack}>
      {ROLES.map(({ role, title, detail, ...disc }) => {
        const chosen = role === value;
        return (
          <Tappable
            key={role}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(role)}
            style={[styles.option, chosen && styles.chosen]}
          >
            <IconDisc {...disc} size={48} />
            <View style={layout.fill}>
              <Text variant="strong">{title}</Text>
              <Text variant="detail" color="muted">
                {detail}
              </Text>
            </View>
            <Icon
              icon={chosen ? ChosenIcon : RingIcon}
              size={24}
              color={chosen ? 'brand' : 'outline'}
            />
          </Tappable>
        );
      })}
      <FieldError message={error} />
    </View>
  );
}
