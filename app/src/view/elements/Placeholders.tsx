import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { layout, radius, themedStyles } from '@/view/assets/styles';
import { Card } from './Card';

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface Props {
  /** `row` has a thumbnail beside two lines; `photo` has a wide picture above them. */
  shape?: 'row' | 'photo';
  count?: number;
}

/** Pulsing cards that hold the place of content on its way. */
export function Placeholders({ shape = 'row', count = 4 }: Props) {
  const styles = useStyles();
  const still = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={still ? undefined : PULSE}
    >
      <View style={layout.stack}>
        {Array.from({ length: count }, (_, index) => (
          <Card key={index} style={shape === 'row' && layout.row}>
            <View style={[styles.block, styles[shape]]} />
            <View style={[layout.grow, layout.stack]}>
              <View style={[styles.block, styles.longLine]} />
              <View style={[styles.block, styles.shortLine]} />
            </View>
          </Card>
        ))}
      </View>
    </Animated.View>
  );
}

const useStyles = themedStyles(colors => ({
  block: { borderRadius: radius.control, backgroundColor: colors.neutralTint },
  row: { width: 56, height: 56 },
  photo: { height: 120 },
  longLine: { width: '70%', height: 14 },
  shortLine: { width: '40%', height: 12 },
}));
