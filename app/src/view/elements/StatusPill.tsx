import { StyleSheet, View } from 'react-native';
import { layout, radius, space, useColors, type Tone } from '@/view/assets/styles';
import { Text } from './Text';

export function StatusPill({ label, tone }: { label: string; tone: Tone }) {
  const colors = useColors();
  return (
    <View style={styles.hug}>
      <View style={[styles.pill, { backgroundColor: colors[`${tone}Tint`] }]}>
        <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
        <Text variant="tag" color={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill as narrow as its text in a column, and still lets a row centre it.
  hug: { flexDirection: 'row' },
  pill: {
    ...layout.row,
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: space.pinch,
    borderRadius: radius.round,
  },
  dot: { width: 6, height: 6, borderRadius: radius.round },
});
