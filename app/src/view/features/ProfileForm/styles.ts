import { layout, size, space, themedStyles } from '@/view/assets/styles';

export const useStyles = themedStyles(() => ({
  day: { gap: space.dash, paddingHorizontal: space.ladle, paddingVertical: space.dash },
  summary: { ...layout.row, flex: 1, minHeight: size.touch },
  editor: { gap: space.spoon, paddingBottom: space.dash },
  times: { ...layout.wrap, rowGap: space.spoon },
  time: { flexGrow: 1, flexBasis: '45%', gap: space.pinch },
}));
