import { layout, radius, size, space, themedStyles, typeScale } from '@/view/assets/styles';

export const useStyles = themedStyles(colors => ({
  day: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  summary: { ...layout.row, flex: 1, minHeight: size.touch },
  editor: { gap: space.md, paddingBottom: space.sm },
  times: { ...layout.wrap, rowGap: space.md },
  time: { flexGrow: 1, flexBasis: '45%', gap: space.xs },
  picker: {
    justifyContent: 'center',
    minHeight: size.control,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.input,
  },
  pickerText: { ...typeScale.item, color: colors.text, textAlign: 'center' },
}));
