import { StyleSheet } from 'react-native';
import { layout, radius, size, useColors } from '@/view/assets/styles';
import { CountBadge, labelWithCount } from './CountBadge';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';

const PAINTS = {
  quiet: { ink: 'text', fill: 'neutralTint' },
  glass: { ink: 'onNavy', fill: 'navyGlass' },
  filled: { ink: 'onFill', fill: 'brandFill' },
  danger: { ink: 'danger', fill: 'dangerTint' },
} as const;

interface Props {
  icon: Glyph;
  label: string;
  onPress: () => void;
  /** `glass` is for the header and the hero. */
  variant?: keyof typeof PAINTS;
  count?: number;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'quiet', count, disabled }: Props) {
  const colors = useColors();
  const { ink, fill } = PAINTS[variant];
  return (
    <Tappable
      aria-label={labelWithCount(label, count)}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.disc, { backgroundColor: colors[fill] }]}
    >
      <Icon icon={icon} color={disabled ? 'outline' : ink} />
      <CountBadge count={count} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  disc: { ...layout.center, width: size.touch, height: size.touch, borderRadius: radius.round },
});
