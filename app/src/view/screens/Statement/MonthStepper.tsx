import { addMonths } from '@vendor-wallet/contract';
import EarlierIcon from 'lucide-static/icons/chevron-left.svg';
import LaterIcon from 'lucide-static/icons/chevron-right.svg';
import { View } from 'react-native';
import { formatMonth } from '@/shared/utils/time';
import { layout } from '@/view/assets/styles';
import { Hero, IconButton, Text } from '@/view/elements';
import { useStatementMonths } from '@/view/features/Statements';

interface Props {
  month: string;
  onChange: (month: string) => void;
}

export function MonthStepper({ month, onChange }: Props) {
  const months = useStatementMonths();
  function step(by: number) {
    const next = addMonths(month, by);
    return { disabled: !months.includes(next), onPress: () => onChange(next) };
  }
  return (
    <Hero>
      <View style={layout.row}>
        <IconButton variant="glass" icon={EarlierIcon} label="Month before" {...step(-1)} />
        <Text
          role="heading"
          aria-level={2}
          aria-live="polite"
          variant="title"
          color="onNavy"
          align="center"
          style={layout.fill}
        >
          {formatMonth(month)}
        </Text>
        <IconButton variant="glass" icon={LaterIcon} label="Month after" {...step(1)} />
      </View>
    </Hero>
  );
}
