import { layout, radius, space, themedStyles } from '@/view/assets/styles';

export const useStyles = themedStyles(colors => ({
  line: { flexDirection: 'row', gap: space.spoon, padding: space.ladle },
  photo: { width: 64, height: 64, borderRadius: radius.control },
  veiled: { opacity: 0.4 },
  naming: { flexDirection: 'row', gap: space.dash },
  controls: { ...layout.wrap, justifyContent: 'space-between', marginTop: space.dash },
  obstacle: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.warningTint,
  },
  obstacleText: { flex: 1, padding: space.spoon },
}));
