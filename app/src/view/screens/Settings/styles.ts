import { layout, radius, space, themedStyles } from '@/view/assets/styles';

export const useStyles = themedStyles(colors => ({
  identity: { ...layout.row, gap: space.ladle },
  avatar: {
    ...layout.center,
    width: 72,
    height: 72,
    borderRadius: radius.round,
    backgroundColor: colors.brandFill,
    boxShadow: `0 0 0 4px ${colors.navyGlass}`,
  },
  names: { flex: 1, gap: space.pinch },
}));
