import { useWindowDimensions } from 'react-native';
// React Native's own would lose its drags to the sheet around it.
import { ScrollView } from 'react-native-gesture-handler';
import { radius, space, themedStyles } from '@/view/assets/styles';
import { Text } from '@/view/elements';

const REST_OF_SHEET_DP = 490;
const LEAST_HEIGHT_DP = 146;

/** For a sheet. SEPA's words would fill a small phone, so they scroll above the buttons. */
export function MandateWords({ words }: { words: string }) {
  const styles = useStyles();
  const maxHeight = Math.max(LEAST_HEIGHT_DP, useWindowDimensions().height - REST_OF_SHEET_DP);
  return (
    <ScrollView persistentScrollbar tabIndex={0} style={[styles.box, { maxHeight }]}>
      <Text variant="caption" color="muted" style={styles.words}>
        {words}
      </Text>
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  box: { flexGrow: 0, borderWidth: 1, borderColor: colors.border, borderRadius: radius.control },
  words: { padding: space.dash },
}));
