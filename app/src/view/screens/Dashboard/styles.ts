import { layout, radius, size, space, themedStyles } from '@/view/assets/styles';

export const useStyles = themedStyles(colors => ({
  picker: {
    paddingBottom: space.md,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
    backgroundColor: colors.navy,
  },
  tiles: { ...layout.column, flexDirection: 'row', gap: space.sm },
  tile: {
    ...layout.center,
    flex: 1,
    minHeight: size.controlLarge,
    borderRadius: radius.lg,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.navyGlass,
  },
  selectedTile: { backgroundColor: colors.brandFill },
  callingTile: { borderColor: colors.gold },

  standing: { ...layout.stack, paddingBottom: space.md },
  standingWide: { ...layout.row, gap: space.lg, padding: space.lg },

  columns: { flex: 1, flexDirection: 'row', paddingHorizontal: space.sm },
  gutter: { paddingHorizontal: space.sm },

  tickets: { flexGrow: 1, paddingTop: space.md },
  untouchable: { pointerEvents: 'none' },
  ticket: { paddingBottom: space.md },
  headline: { ...layout.row, gap: space.sm },
}));
