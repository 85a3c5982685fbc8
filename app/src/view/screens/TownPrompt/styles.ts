import { radius, space, themedStyles } from '@/view/assets/styles';

const ring = { borderRadius: radius.round, borderWidth: 1.5 };

export const useStyles = themedStyles(colors => ({
  outerRing: { ...ring, padding: space.cup, borderColor: colors.tabPill },
  innerRing: { ...ring, width: 120, height: 120, borderColor: colors.violet, opacity: 0.6 },
  pin: { position: 'absolute' },
}));
