import CameraOffIcon from 'lucide-static/icons/camera-off.svg';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '@/navigation/types';
import { useOrder, useUnfinishedOrders } from '@/shared/queries/orders';
import { isRefusal } from '@/shared/services/api';
import { useOnline } from '@/shared/services/connectivity';
import { QrScanner, type ScannerRefusal } from '@/shared/services/device/QrScanner';
import { layout } from '@/view/assets/styles';
import { Banner, Chip, Screen, SectionTitle, StickyFooter, Text } from '@/view/elements';
import { isCollectable } from '@/view/features/HandOver';
import { MissingOrder } from '@/view/features/Missing';
import { CodeEntry } from './CodeEntry';
import { HandOver } from './HandOver';
import { useStyles } from './styles';
import { usePickup } from './usePickup';

const NO_SCANNER: Record<ScannerRefusal, string> = {
  no_camera: 'This device has no camera. Type the six digits instead.',
  denied: 'To scan, allow the camera in your device’s settings. Type the six digits instead.',
  failed: 'The camera didn’t start. Type the six digits instead.',
};

export function ScanCodeScreen({ route }: ScreenProps<'ScanCode'>) {
  const styles = useStyles();
  const online = useOnline();
  const openedForId = route.params?.orderId;
  const openedFor = useOrder(openedForId);
  const ready = useUnfinishedOrders().orders.filter(isCollectable);
  const pickup = usePickup(ready, openedForId);
  const [noScanner, setNoScanner] = useState<ScannerRefusal>();

  if (isRefusal(openedFor.query.error, 'not_found')) return <MissingOrder />;
  if (pickup.collected) {
    return (
      <HandOver
        order={pickup.collected}
        openedForId={openedForId}
        isLate={pickup.isLate}
        hasNext={ready.length > 0}
      />
    );
  }

  // The camera and the list of orders scroll, so that a code's result is always in sight.
  const footer = (pickup.order || pickup.qrFault) && (
    <StickyFooter>
      {!!pickup.qrFault && <Banner tone="danger" message={pickup.qrFault} />}
      {pickup.order && (
        <CodeEntry
          key={pickup.order.id}
          order={pickup.order}
          pickup={pickup}
          isOnlyWay={!!noScanner}
        />
      )}
    </StickyFooter>
  );

  return (
    <Screen title="Scan code" footer={footer || undefined}>
      {!online && (
        <Banner tone="warning" message="Codes can’t be checked until the signal is back." />
      )}
      {online && noScanner && (
        <Banner tone="neutral" icon={CameraOffIcon} message={NO_SCANNER[noScanner]} />
      )}
      {online && !noScanner && (
        <View style={styles.viewfinder}>
          <QrScanner
            onCode={pickup.scan}
            onUnavailable={setNoScanner}
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.aim}>
            <View style={styles.target} />
          </View>
          <Text variant="label" color="onNavy" align="center" style={styles.hint}>
            Point at the customer’s QR
          </Text>
        </View>
      )}
      {!openedForId && ready.some(({ id }) => id !== pickup.order?.id) && (
        <>
          <SectionTitle title="To type a code, choose its order" />
          <View role="radiogroup" aria-label="Order" style={layout.wrap}>
            {ready.map(({ id, number }) => (
              <Chip
                key={id}
                role="radio"
                label={number}
                selected={id === pickup.order?.id}
                disabled={pickup.isChecking}
                onPress={() => pickup.choose(id)}
              />
            ))}
          </View>
        </>
      )}
    </Screen>
  );
}
