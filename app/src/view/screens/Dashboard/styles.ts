import { layout, radius, size, space, themedStyles } from '@/view/assets/styles';

export const useStyles = themedStyles(colors => ({
  picker: {
    paddingBottom: space.spoon,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
    backgroundColor: colors.navy,
  },
  tiles: { ...layout.column, flexDirection: 'row', gap: space.dash },
  tile: {
    ...layout.center,
    flex: 1,
    minHeight: size.controlLarge,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.navyGlass,
  },
  selectedTile: { backgroundColor: colors.brandFill },
  callingTile: { borderColor: colors.gold },

  standing: { ...layout.stack, paddingBottom: space.spoon },
  standingWide: { ...layout.row, gap: space.ladle, padding: space.ladle },

  columns: { flex: 1, flexDirection: 'row', paddingHorizontal: space.dash },
  gutter: { paddingHorizontal: space.dash },

  tickets: { flexGrow: 1, paddingTop: space.spoon },
  untouchable: { pointerEvents: 'none' },
  ticket: { paddingBottom: space.spoon },
  totals: {
    ...layout.wrap,
    columnGap: space.ladle,
    rowGap: space.pinch,
    paddingVertical: space.spoon,
  },
  total: { maxWidth: '100%' },
  fold: {
    ...layout.center,
    flexDirection: 'row',
    gap: space.pinch,
    minHeight: size.control,
    marginBottom: space.dash,
  },
  headline: { ...layout.row, gap: space.dash },
}));
