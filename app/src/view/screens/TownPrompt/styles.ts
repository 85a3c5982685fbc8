import { radius, space, themedStyles } from '@/view/assets/styles';

const ring = { borderRadius: radius.pill, borderWidth: 1.5 };

export const useStyles = themedStyles(colors => ({
  outerRing: { ...ring, padding: space.xl, borderColor: colors.tabPill },
  innerRing: { ...ring, width: 120, height: 120, borderColor: colors.violet, opacity: 0.6 },
  pin: { position: 'absolute' },
}));
