import PinIcon from 'lucide-static/icons/map-pin.svg';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { layout } from '@/view/assets/styles';
import { IconDisc } from '@/view/elements';
import { useStyles } from './styles';

const BREATHE = {
  animationName: { to: { opacity: 0.4, transform: [{ scale: 0.88 }] } },
  animationDuration: 1400,
  animationDirection: 'alternate' as const,
  animationIterationCount: 'infinite' as const,
};

/** A pin inside pulsing rings. */
export function Beacon() {
  const styles = useStyles();
  const still = useReducedMotion();
  return (
    <View style={layout.center}>
      <Animated.View style={still ? undefined : BREATHE}>
        <View style={styles.outerRing}>
          <View style={styles.innerRing} />
        </View>
      </Animated.View>
      <View style={styles.pin}>
        <IconDisc icon={PinIcon} size={80} />
      </View>
    </View>
  );
}
