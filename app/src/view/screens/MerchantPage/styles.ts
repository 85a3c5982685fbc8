import { StyleSheet } from 'react-native';
import { layout, size, space } from '@/view/assets/styles';

export const styles = StyleSheet.create({
  banner: { width: '100%', aspectRatio: 2, maxHeight: 320 },
  overBanner: { ...layout.column, gap: space.ladle, marginTop: -space.cup },
  today: { ...layout.row, minHeight: size.touch },
  week: { gap: space.dash },
  day: { flexDirection: 'row', gap: space.dash },
});
