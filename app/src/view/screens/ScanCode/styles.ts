import { radius, space, themedStyles } from '@/view/assets/styles';

export const useStyles = themedStyles(colors => ({
  viewfinder: {
    flexGrow: 1,
    maxHeight: 340,
    overflow: 'hidden',
    borderRadius: radius.panel,
    backgroundColor: colors.tabBar,
  },
  aim: { flexGrow: 1, minHeight: 120, alignItems: 'center', padding: space.ladle },
  target: {
    flex: 1,
    aspectRatio: 1,
    borderRadius: radius.panel,
    borderWidth: 3,
    borderColor: colors.onNavy,
  },
  hint: { alignSelf: 'stretch', padding: space.dash, backgroundColor: colors.navy },
  entry: { gap: space.dash },
  verdict: { alignItems: 'center', gap: space.pinch, paddingVertical: space.dash },
}));
