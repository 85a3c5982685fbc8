import MinusIcon from 'lucide-static/icons/minus.svg';
import PlusIcon from 'lucide-static/icons/plus.svg';
import { View } from 'react-native';
import { layout, radius, size, themedStyles } from '@/view/assets/styles';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  /** What is counted. The buttons are named "Add one Tacos" and "Remove one Tacos". */
  name: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max: number;
  disabled?: boolean;
}

export function QuantityControl({ name, value, onChange, min = 0, max, disabled }: Props) {
  const styles = useStyles();

  function step(icon: Glyph, verb: string, next: number, atLimit: boolean) {
    const off = disabled || atLimit;
    return (
      <Tappable
        aria-label={`${verb} one ${name}`}
        disabled={off}
        onPress={() => onChange(next)}
        style={styles.target}
      >
        <View style={[styles.disc, off && styles.discOff]}>
          <Icon icon={icon} size={18} color={off ? 'outline' : 'onFill'} />
        </View>
      </Tappable>
    );
  }

  return (
    <View role="group" aria-label={`Quantity of ${name}`} style={styles.pill}>
      {step(MinusIcon, 'Remove', value - 1, value <= min)}
      <Text variant="strong" align="center" aria-live="polite" style={styles.count}>
        {value}
      </Text>
      {step(PlusIcon, 'Add', value + 1, value >= max)}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.neutralTint,
  },
  target: { ...layout.center, width: size.touch, height: size.touch },
  disc: {
    ...layout.center,
    width: 34,
    height: 34,
    borderRadius: radius.round,
    backgroundColor: colors.brandFill,
  },
  discOff: { backgroundColor: colors.card },
  count: { minWidth: 24 },
}));
