import NoSignalIcon from 'lucide-static/icons/wifi-off.svg';
import { View } from 'react-native';
import { useOnline } from '@/shared/services/connectivity';
import { layout, radius, space, themedStyles } from '@/view/assets/styles';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner() {
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon icon={NoSignalIcon} size={16} color="warning" />
      <Text variant="action" color="warning">
        Offline
      </Text>
      <Text variant="caption" color="warning" align="right" style={layout.fill}>
        Trying to reconnect…
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  banner: {
    ...layout.wrap,
    marginHorizontal: space.ladle,
    marginBottom: space.spoon,
    paddingHorizontal: space.spoon,
    paddingVertical: space.dash,
    borderRadius: radius.control,
    backgroundColor: colors.warningTint,
  },
}));
