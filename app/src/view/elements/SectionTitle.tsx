import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout, radius, space, themedStyles } from '@/view/assets/styles';
import { Text } from './Text';

export function SectionTitle({ title, trailing }: { title: string; trailing?: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.marker} />
      <Text role="heading" aria-level={2} variant="strong" style={layout.fill}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  line: { ...layout.row, gap: space.dash, marginTop: space.pinch },
  marker: { width: 4, height: 16, borderRadius: radius.round, backgroundColor: colors.accent },
}));
