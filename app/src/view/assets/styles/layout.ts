import { StyleSheet } from 'react-native';
import { size, space } from './tokens';

/** Arrangements that nearly every screen needs. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.spoon },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.dash },
  stack: { gap: space.spoon },
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.ladle,
  },
});
