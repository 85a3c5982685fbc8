import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { layout, radius, size, space, useColors, type ColorName } from '@/view/assets/styles';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useTapGuard } from './useTapGuard';

interface Paint {
  ink: ColorName;
  fill?: ColorName;
  edge?: ColorName;
}

const PAINTS = {
  filled: { ink: 'onFill', fill: 'brandFill' },
  success: { ink: 'onFill', fill: 'successFill' },
  danger: { ink: 'onFill', fill: 'dangerFill' },
  outlined: { ink: 'brand', edge: 'brand' },
  dangerOutlined: { ink: 'danger', edge: 'danger' },
  quiet: { ink: 'text', fill: 'neutralTint' },
  glass: { ink: 'onNavy', fill: 'navyGlass' },
  text: { ink: 'brand' },
} satisfies Record<string, Paint>;

const greyed = ({ fill, edge }: Paint): Paint => ({
  ink: 'muted',
  fill: fill && 'neutralTint',
  edge: edge && 'border',
});

/** What a banner or a notice needs in order to draw its one button. */
export interface Action {
  label: string;
  onPress: () => void;
  disabled?: boolean;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  variant?: keyof typeof PAINTS;
  /** Takes no tap that was meant for whatever stood in its place a moment ago. */
  movesMoney?: boolean;
}

interface Props extends Action {
  size?: 'small' | 'medium' | 'large';
  icon?: Glyph;
  /** The label repeats what the person is choosing, so `movesMoney` does not wait when it changes. */
  labelFollowsInput?: boolean;
  /** For a label that says too little out of context, such as "Add". */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  disabled,
  busy,
  variant = 'filled',
  size: height = 'medium',
  icon,
  movesMoney,
  labelFollowsInput,
  style,
  ...rest
}: Props) {
  const colors = useColors();
  const { ink, fill, edge }: Paint = disabled && !busy ? greyed(PAINTS[variant]) : PAINTS[variant];
  const isInert = disabled || busy;
  const offer = labelFollowsInput ? '' : label;
  // It keeps its colours meanwhile, or it would flicker at every opening.
  const isGuarded = useTapGuard(movesMoney && !isInert ? offer : null);
  return (
    <Tappable
      {...rest}
      aria-busy={busy}
      disabled={isInert || isGuarded}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[height],
        fill && { backgroundColor: colors[fill] },
        edge && { borderColor: colors[edge] },
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!busy && icon && <Icon icon={icon} size={18} color={ink} />}
      <Text
        variant={height === 'large' ? 'strong' : 'action'}
        color={ink}
        align="center"
        style={layout.shrink}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...layout.center,
    flexDirection: 'row',
    gap: space.dash,
    paddingVertical: space.dash,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  small: { minHeight: size.touch, paddingHorizontal: space.spoon },
  medium: { minHeight: size.control, paddingHorizontal: space.ladle },
  large: { minHeight: size.controlLarge, paddingHorizontal: space.cup },
});
