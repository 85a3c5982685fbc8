import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, space, themedStyles } from '@/view/assets/styles';

/** The room to leave for the home bar. On a tab, the tab bar has left it already. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** Holds a screen's main action under the thumb. Pass it as the `footer` of a `Screen`. */
export function StickyFooter({ children }: PropsWithChildren) {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  content: { ...layout.column, gap: space.dash, paddingVertical: space.spoon },
}));
