import { StyleSheet, View } from 'react-native';
import { layout, space, type ColorName } from '@/view/assets/styles';
import { Icon, Text, type Glyph } from '@/view/elements';

/** An address in small print, for a card that has little room. */
export function PinnedLine({ icon, color, text }: { icon: Glyph; color: ColorName; text: string }) {
  return (
    <View style={styles.line}>
      <Icon icon={icon} size={16} color={color} />
      <Text variant="label" color={color} numberOfLines={2} style={layout.fill}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ line: { ...layout.row, gap: space.dash } });
