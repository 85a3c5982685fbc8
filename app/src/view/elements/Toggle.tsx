import TickIcon from 'lucide-static/icons/check.svg';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { layout, radius, size, themedStyles } from '@/view/assets/styles';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const THUMB_TRAVEL_DP = 20;
const SLIDE = { transitionProperty: 'transform', transitionDuration: 150 } as const;

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A switch with a thumb-sized target and a tick, so that "on" does not rest on colour. */
export function Toggle({ label, value, onChange, disabled }: Props) {
  const styles = useStyles();
  const transform = [{ translateX: value ? THUMB_TRAVEL_DP : 0 }];
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.on, disabled && styles.disabled]}>
        <Animated.View style={[SLIDE, { transform }]}>
          <View style={styles.thumb}>
            {value && <Icon icon={TickIcon} size={16} color="successFill" />}
          </View>
        </Animated.View>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  target: { width: 52, height: size.touch, justifyContent: 'center' },
  track: { padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
  on: { backgroundColor: colors.successFill },
  disabled: { opacity: 0.45 },
  thumb: {
    ...layout.center,
    width: 26,
    height: 26,
    borderRadius: radius.round,
    backgroundColor: colors.onFill,
  },
}));
