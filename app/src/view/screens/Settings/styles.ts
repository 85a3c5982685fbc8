import { layout, radius, size, space, themedStyles } from '@/view/assets/styles';

export const useStyles = themedStyles(colors => ({
  identity: { ...layout.row, gap: space.lg },
  avatar: {
    ...layout.center,
    width: 72,
    height: 72,
    borderRadius: radius.pill,
    backgroundColor: colors.brandFill,
    boxShadow: `0 0 0 4px ${colors.navyGlass}`,
  },
  names: { flex: 1, gap: space.xs },
  credit: { justifyContent: 'center', minHeight: size.touch },
  links: { ...layout.row, justifyContent: 'center', gap: space.xxl },
}));
