import { layout, radius, space, themedStyles } from '@/view/assets/styles';

export const useStyles = themedStyles(colors => ({
  line: { flexDirection: 'row', gap: space.spoon, padding: space.ladle },
  photo: { width: 64, height: 64, borderRadius: radius.control },
  veiled: { opacity: 0.4 },
  naming: { flexDirection: 'row', gap: space.dash },
  controls: { ...layout.wrap, justifyContent: 'space-between', marginTop: space.dash },
  obstacle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.control,
    backgroundColor: colors.warningTint,
  },
  // On a small phone, a wide remedy goes under the words.
  obstacleText: { flexGrow: 1, flexShrink: 1, flexBasis: 190, padding: space.spoon },
}));
