import { useNavigation } from '@react-navigation/native';
import type { MissedOrders } from '@vendor-wallet/contract';
import MissedIcon from 'lucide-static/icons/clock-alert.svg';
import CrossIcon from 'lucide-static/icons/x.svg';
import { useState } from 'react';
import { View } from 'react-native';
import { useDismissMissedOrders, useMissedOrders } from '@/shared/queries/pastOrders';
import { useOnline } from '@/shared/services/connectivity';
import { counted } from '@/shared/utils/words';
import { layout, radius, size, space, themedStyles } from '@/view/assets/styles';
import { ErrorBanner, Icon, IconButton, SETTLE_MS, Tappable, Text } from '@/view/elements';

export function MissedOrdersBanner() {
  const styles = useStyles();
  const navigation = useNavigation();
  const online = useOnline();
  const [lingering, setLingering] = useState<MissedOrders>();
  const latest = useMissedOrders();
  const missed = lingering ?? latest;
  const dismissing = useDismissMissedOrders();
  if (!missed?.latestId) return null;
  const { count, latestId } = missed;

  // It stays for a moment, as the Open switch then takes the place of its cross.
  function dismiss() {
    setLingering(missed);
    setTimeout(() => setLingering(undefined), SETTLE_MS);
    dismissing.mutate(latestId);
  }

  return (
    <View style={layout.stack}>
      <View role="status" style={styles.banner}>
        <Tappable
          style={styles.link}
          onPress={() => navigation.navigate('PastOrders', { onlyMissed: true })}
        >
          <Icon icon={MissedIcon} color="warning" />
          <View style={layout.fill}>
            <Text variant="action" color="warning">
              You missed {counted(count, 'order')}
            </Text>
            <Text variant="detail">Refunded. Tap to see.</Text>
          </View>
        </Tappable>
        <IconButton
          icon={CrossIcon}
          label="Dismiss missed orders"
          disabled={!online || dismissing.isPending || !!lingering}
          onPress={dismiss}
        />
      </View>
      {dismissing.variables === latestId && <ErrorBanner error={dismissing.error} />}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  banner: {
    ...layout.row,
    paddingHorizontal: space.spoon,
    paddingVertical: space.dash,
    borderRadius: radius.card,
    backgroundColor: colors.warningTint,
  },
  link: { ...layout.row, flex: 1, gap: space.dash, minHeight: size.touch },
}));
