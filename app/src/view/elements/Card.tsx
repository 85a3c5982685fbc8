import { View, type ViewProps } from 'react-native';
import { radius, shadow, space, themedStyles } from '@/view/assets/styles';
import { Tappable } from './Tappable';

interface Props extends Pick<ViewProps, 'children' | 'style' | 'role' | 'aria-label' | 'testID'> {
  /** Makes the whole card one button, which must then hold no other control. */
  onPress?: () => void;
  /** No padding or gap, for photos and rows that reach the edge. */
  flush?: boolean;
}

export function Card({ onPress, flush, style, ...rest }: Props) {
  const styles = useStyles();
  const look = [styles.card, flush ? styles.flush : styles.padded, style];
  return onPress ? (
    <Tappable {...rest} onPress={() => onPress()} style={look} />
  ) : (
    <View {...rest} style={look} />
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles(colors => ({
  card: { borderRadius: radius.card, backgroundColor: colors.card, boxShadow: shadow.resting },
  padded: { padding: space.ladle, gap: space.spoon },
  flush: { overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.border },
}));
