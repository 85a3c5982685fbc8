import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/**
 * The base of every control: a button that sinks a little under the thumb. It is not animated, as
 * a scrolling list would build the animation's nodes for every row that passes.
 */
export function Tappable({ style, ...rest }: Props) {
  return (
    <Pressable role="button" {...rest} style={({ pressed }) => [style, pressed && styles.sunk]} />
  );
}

const styles = StyleSheet.create({ sunk: { opacity: 0.8, transform: [{ scale: 0.98 }] } });
