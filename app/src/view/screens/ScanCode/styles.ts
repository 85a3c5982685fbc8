import { layout, radius, space, themedStyles } from '../../assets/styles';

export const useStyles = themedStyles(colors => ({
  viewfinder: {
    ...layout.center,
    height: 260,
    overflow: 'hidden',
    borderRadius: radius.xl,
    backgroundColor: colors.tabBar,
  },
  target: {
    width: 190,
    height: 190,
    borderRadius: radius.xl,
    borderWidth: 3,
    borderColor: colors.onNavy,
  },
  verdict: { alignItems: 'center', gap: space.xs, paddingVertical: space.sm },
}));
