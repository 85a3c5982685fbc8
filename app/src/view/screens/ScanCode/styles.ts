import { radius, space, themedStyles } from '@/view/assets/styles';

export const useStyles = themedStyles(colors => ({
  viewfinder: {
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.xl,
    backgroundColor: colors.tabBar,
  },
  target: {
    margin: space.xl,
    width: 170,
    height: 170,
    borderRadius: radius.xl,
    borderWidth: 3,
    borderColor: colors.onNavy,
  },
  hint: { alignSelf: 'stretch', padding: space.sm, backgroundColor: colors.navy },
  verdict: { alignItems: 'center', gap: space.xs, paddingVertical: space.sm },
}));
