import MutedIcon from 'lucide-static/icons/bell-off.svg';
import ChevronIcon from 'lucide-static/icons/chevron-right.svg';
import { View } from 'react-native';
import { layout, radius, size, space, themedStyles } from '@/view/assets/styles';
import { Icon, Tappable, Text } from '@/view/elements';
import { TEST_MY_ALERT } from './AlertTestSheet';
import type { Check } from './checks';

/** Says what would stop the ring, and leads to its remedy. */
export function ObstacleRow({ obstacle, onPress }: { obstacle: Check; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={`${obstacle.title}. ${obstacle.detail} ${TEST_MY_ALERT}`}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Icon icon={MutedIcon} color="warning" />
      <View style={layout.fill}>
        <Text variant="label" color="warning">
          {obstacle.title}
        </Text>
        <Text variant="caption">{obstacle.detail}</Text>
      </View>
      <Icon icon={ChevronIcon} size={18} color="warning" />
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    ...layout.row,
    gap: space.dash,
    minHeight: size.touch,
    padding: space.dash,
    borderRadius: radius.control,
    backgroundColor: colors.warningTint,
  },
}));
