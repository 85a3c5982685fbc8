import { useState } from 'react';
import {
  Animated,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface Props extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

function createPressMotion() {
  const depth = new Animated.Value(0);
  const downTo = (value: number) =>
    depth.interpolate({ inputRange: [0, 1], outputRange: [1, value] });
  const springTo = (toValue: number) => () =>
    Animated.spring(depth, {
      toValue,
      speed: 50,
      bounciness: 0,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  return {
    style: { opacity: downTo(0.8), transform: [{ scale: downTo(0.97) }] },
    sink: springTo(1),
    rise: springTo(0),
  };
}

/** The base of every control: a button that sinks a little under the thumb. */
export function Tappable({ style, ...rest }: Props) {
  const [motion] = useState(createPressMotion);
  return (
    <AnimatedPressable
      role="button"
      {...rest}
      onPressIn={motion.sink}
      onPressOut={motion.rise}
      style={[style, motion.style]}
    />
  );
}
