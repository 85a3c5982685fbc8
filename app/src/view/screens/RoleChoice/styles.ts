import { layout, radius, space, themedStyles } from '@/view/assets/styles';

export const useStyles = themedStyles(colors => ({
  option: {
    ...layout.row,
    minHeight: 96,
    padding: space.ladle,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.brand },
}));
