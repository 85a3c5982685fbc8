import { View } from 'react-native';
import { layout, radius, space, themedStyles } from '@/view/assets/styles';
import { Text } from './Text';

interface Fact {
  label: string;
  value: string;
  /** For a long value that is copied rather than read, such as a reference. */
  small?: boolean;
}

/** Labelled values in a tinted box, as on a receipt. */
export function Facts({ facts }: { facts: Fact[] }) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      {facts.map(({ label, value, small }) => (
        <View key={label} role="group" aria-label={label} style={styles.line}>
          <Text variant="detail" color="muted">
            {label}
          </Text>
          <Text selectable variant={small ? 'caption' : 'action'} style={layout.shrink}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  box: {
    gap: space.dash,
    padding: space.ladle,
    borderRadius: radius.control,
    backgroundColor: colors.input,
  },
  line: { ...layout.wrap, justifyContent: 'space-between', rowGap: 0 },
}));
