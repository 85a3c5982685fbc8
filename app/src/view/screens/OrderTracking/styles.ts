import { layout, radius, space, themedStyles } from '@/view/assets/styles';

const RING_DP = 22;

export const useStyles = themedStyles(colors => ({
  headline: { gap: space.pinch },
  timer: {
    ...layout.row,
    gap: space.dash,
    padding: space.spoon,
    borderRadius: radius.control,
    backgroundColor: colors.navyGlass,
  },

  pass: { alignItems: 'center', gap: space.dash, paddingHorizontal: space.spoon },
  // White in both schemes: a scanner needs a light margin around the code.
  qr: { padding: space.cup, borderRadius: radius.control, backgroundColor: colors.onFill },
  digits: { flexDirection: 'row', gap: 6, width: '100%', maxWidth: 300 },
  digit: { flex: 1, minHeight: 52, borderRadius: radius.control, backgroundColor: colors.infoTint },

  timeline: { gap: 0 },
  step: { flexDirection: 'row', gap: space.spoon },
  rail: { alignItems: 'center' },
  ring: {
    ...layout.center,
    width: RING_DP,
    height: RING_DP,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  ringReached: { borderColor: colors.accent },
  dot: { width: 10, height: 10, borderRadius: radius.round, backgroundColor: colors.accent },
  stem: { flex: 1, width: 2, backgroundColor: colors.border },
  stemReached: { backgroundColor: colors.accent },
  stepWords: { ...layout.wrap, flex: 1, rowGap: 0 },
  beforeNext: { paddingBottom: space.cup },
}));
