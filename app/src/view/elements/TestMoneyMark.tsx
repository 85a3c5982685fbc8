import { View } from 'react-native';
import { useIsSandbox } from '@/shared/queries/config';
import { radius, space, themedStyles } from '@/view/assets/styles';
import { Text } from './Text';

/** Says, on a dark ground, that this server moves no real money. */
export function TestMoneyMark() {
  const styles = useStyles();
  if (!useIsSandbox()) return null;
  return (
    <View style={styles.mark}>
      <Text variant="tag" color="gold" maxFontSizeMultiplier={1.2}>
        Test money
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  mark: {
    paddingHorizontal: space.dash,
    paddingVertical: space.pinch,
    borderRadius: radius.round,
    backgroundColor: colors.navyGlass,
  },
}));
