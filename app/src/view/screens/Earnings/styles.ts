import { space, themedStyles } from '@/view/assets/styles';

export const CHART_HEIGHT_DP = 112;

export const useStyles = themedStyles(colors => ({
  line: { flexDirection: 'row' },
  lineLabel: { flex: 2 },
  cell: { flex: 3, textAlign: 'right' },
  day: { flex: 1, gap: space.xs, paddingTop: space.sm },
  track: { height: CHART_HEIGHT_DP, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '70%', minHeight: 3, borderRadius: space.xs, backgroundColor: colors.violet },
  emptyBar: { backgroundColor: colors.border },
  chosenBar: { backgroundColor: colors.accent },
}));
