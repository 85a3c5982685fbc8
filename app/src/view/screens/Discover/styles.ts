import { layout, radius, size, space, themedStyles } from '@/view/assets/styles';

export const useStyles = themedStyles(colors => ({
  searchBand: { paddingVertical: space.md, backgroundColor: colors.card },
  searchPill: {
    ...layout.row,
    gap: space.sm,
    paddingLeft: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.input,
  },
  searchFocused: { borderColor: colors.violet, boxShadow: `0 0 0 1px ${colors.violet}` },
  searchInput: { flex: 1, minHeight: size.touch },
  clear: { ...layout.center, width: size.touch, height: size.touch },

  areaBand: {
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  area: { ...layout.column, gap: space.sm },
  spread: { ...layout.row, justifyContent: 'space-between' },
  reach: { flexShrink: 0 },
  slider: { flex: 1, height: size.touch },

  photo: { width: '100%', aspectRatio: 2.3 },
  onPhoto: { position: 'absolute', top: space.md, right: space.md },
  cardWords: { gap: 2, paddingHorizontal: space.lg, paddingVertical: space.md },
  match: {
    alignSelf: 'flex-start',
    marginTop: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.brandTint,
  },
}));
