import { layout, radius, size, space, themedStyles } from '@/view/assets/styles';

export const useStyles = themedStyles(colors => ({
  searchBand: { paddingVertical: space.spoon, backgroundColor: colors.card },
  searchPill: {
    ...layout.row,
    gap: space.dash,
    paddingLeft: space.ladle,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.input,
  },
  searchFocused: { borderColor: colors.violet, boxShadow: `0 0 0 1px ${colors.violet}` },
  searchInput: { flex: 1, minHeight: size.touch },
  clear: { ...layout.center, width: size.touch, height: size.touch },

  areaBand: {
    paddingBottom: space.spoon,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  area: { ...layout.column, gap: space.dash },
  spread: { ...layout.row, justifyContent: 'space-between' },
  reach: { flexShrink: 0 },
  slider: { flex: 1, height: size.touch },

  photo: { width: '100%', aspectRatio: 2.3 },
  onPhoto: { position: 'absolute', top: space.spoon, right: space.spoon },
  cardWords: { gap: 2, paddingHorizontal: space.ladle, paddingVertical: space.spoon },
  match: {
    alignSelf: 'flex-start',
    marginTop: space.dash,
    paddingHorizontal: space.spoon,
    paddingVertical: space.pinch,
    borderRadius: radius.tag,
    backgroundColor: colors.brandTint,
  },
}));
