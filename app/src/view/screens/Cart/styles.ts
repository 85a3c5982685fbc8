import { layout, radius, space, themedStyles } from '@/view/assets/styles';

export const useStyles = themedStyles(colors => ({
  line: { flexDirection: 'row', gap: space.md, padding: space.lg },
  photo: { width: 64, height: 64, borderRadius: radius.md },
  veiled: { opacity: 0.4 },
  naming: { flexDirection: 'row', gap: space.sm },
  controls: { ...layout.wrap, justifyContent: 'space-between', marginTop: space.sm },
  obstacle: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.warningTint,
  },
  obstacleText: { flex: 1, padding: space.md },
}));
