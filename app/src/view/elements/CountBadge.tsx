import { View, type StyleProp, type ViewStyle } from 'react-native';
import { layout, radius, space, themedStyles } from '@/view/assets/styles';
import { Text } from './Text';

const MOST_SHOWN = 99;

/** The spoken name of a control that wears a badge. */
export const labelWithCount = (label: string, count = 0) =>
  count > 0 ? `${label}, ${count}` : label;

/** Sits on the top right corner of its parent. Draws nothing for zero. */
export function CountBadge({ count = 0, style }: { count?: number; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="tag" color="onFill" maxFontSizeMultiplier={1.2}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  badge: {
    ...layout.center,
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: space.pinch,
    borderRadius: radius.round,
    backgroundColor: colors.brandFill,
  },
}));
