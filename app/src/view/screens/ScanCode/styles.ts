import { radius, space, themedStyles } from '@/view/assets/styles';

export const useStyles = themedStyles(colors => ({
  viewfinder: {
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.panel,
    backgroundColor: colors.tabBar,
  },
  target: {
    margin: space.cup,
    width: 170,
    height: 170,
    borderRadius: radius.panel,
    borderWidth: 3,
    borderColor: colors.onNavy,
  },
  hint: { alignSelf: 'stretch', padding: space.dash, backgroundColor: colors.navy },
  verdict: { alignItems: 'center', gap: space.pinch, paddingVertical: space.dash },
}));
