import { space, themedStyles } from '@/view/assets/styles';

export const CHART_HEIGHT_DP = 112;

export const useStyles = themedStyles(colors => ({
  line: { flexDirection: 'row' },
  lineLabel: { flex: 2 },
  cell: { flex: 3, textAlign: 'right' },
  day: { flex: 1, gap: space.pinch, paddingTop: space.dash },
  track: { height: CHART_HEIGHT_DP, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '70%', minHeight: 3, borderRadius: space.pinch, backgroundColor: colors.violet },
  emptyBar: { backgroundColor: colors.border },
  chosenBar: { backgroundColor: colors.accent },
}));
