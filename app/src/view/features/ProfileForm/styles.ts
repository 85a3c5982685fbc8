import { layout, radius, size, space, themedStyles, typeScale } from '@/view/assets/styles';

export const useStyles = themedStyles(colors => ({
  day: { gap: space.dash, paddingHorizontal: space.ladle, paddingVertical: space.dash },
  summary: { ...layout.row, flex: 1, minHeight: size.touch },
  editor: { gap: space.spoon, paddingBottom: space.dash },
  times: { ...layout.wrap, rowGap: space.spoon },
  time: { flexGrow: 1, flexBasis: '45%', gap: space.pinch },
  picker: {
    justifyContent: 'center',
    minHeight: size.control,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.input,
  },
  pickerText: { ...typeScale.item, color: colors.text, textAlign: 'center' },
}));
