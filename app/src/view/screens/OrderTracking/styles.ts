import { layout, radius, space, themedStyles } from '@/view/assets/styles';

const RING_DP = 22;

export const useStyles = themedStyles(colors => ({
  headline: { gap: space.xs },
  timer: {
    ...layout.row,
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.navyGlass,
  },

  pass: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.md },
  // White in both schemes: a scanner needs a light margin around the code.
  qr: { padding: space.xl, borderRadius: radius.md, backgroundColor: colors.onFill },
  digits: { flexDirection: 'row', gap: 6, width: '100%', maxWidth: 300 },
  digit: { flex: 1, minHeight: 52, borderRadius: radius.md, backgroundColor: colors.infoTint },

  timeline: { gap: 0 },
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  ring: {
    ...layout.center,
    width: RING_DP,
    height: RING_DP,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  ringReached: { borderColor: colors.accent },
  dot: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.accent },
  stem: { flex: 1, width: 2, backgroundColor: colors.border },
  stemReached: { backgroundColor: colors.accent },
  stepWords: { ...layout.wrap, flex: 1, rowGap: 0 },
  beforeNext: { paddingBottom: space.xl },
}));
