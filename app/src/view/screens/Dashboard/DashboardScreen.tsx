import { useNavigation } from '@react-navigation/native';
import { awaitsRefund, isOnWorkingList, type Order } from '@vendor-wallet/contract';
import ScanIcon from 'lucide-static/icons/scan-line.svg';
import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useFormFactor } from '@/shared/context/FormFactor';
import { useUnfinishedOrders } from '@/shared/queries/orders';
import { useOwnMerchant } from '@/shared/queries/ownMerchant';
import { useOnline } from '@/shared/services/connectivity';
import { counted } from '@/shared/utils/words';
import { layout } from '@/view/assets/styles';
import { AwaitingData, FloatingBar, Screen, SectionTitle } from '@/view/elements';
import { PayFeesSheet } from '@/view/features/Fees';
import { MoveFailureBanner, useOrderSheet, type MoveFailure } from '@/view/features/Order';
import { MissedOrdersBanner, PastOrdersButton } from '@/view/features/PastOrders';
import { TakeOffBanner } from '@/view/features/TakeOff';
import { ClosingReminder } from '@/view/features/Trading';
import { StageList } from './StageList';
import { StagePicker } from './StagePicker';
import { groupByStage, type Stage } from './stages';
import { Standing } from './Standing';
import { useStyles } from './styles';
import { isInterrupted } from './trading';

export function DashboardScreen() {
  const styles = useStyles();
  const navigation = useNavigation();
  const isPhone = useFormFactor() === 'phone';
  const { query, orders } = useUnfinishedOrders();
  const stages = useMemo(() => groupByStage(orders), [orders]);
  const [picked, setPicked] = useState<Stage['status']>('placed');
  // The tile answers the tap at once, and its tickets follow as soon as they are drawn.
  const shown = useDeferredValue(picked);
  const [failure, setFailure] = useState<MoveFailure | null>(null);
  const { openSheet, sheet } = useOrderSheet(({ id }) =>
    navigation.navigate('OrderTracking', { orderId: id }),
  );
  const handlers = { onOpen: openSheet, onFailure: setFailure };
  const [payingFees, setPayingFees] = useState(false);
  const payFees = () => setPayingFees(true);
  const awaiting = query.data ? undefined : <AwaitingData query={query} />;
  const merchant = useOwnMerchant().data;
  const showsStanding = shown === 'placed' || (merchant && isInterrupted(merchant));

  const oneStage = stages.map(
    stage =>
      stage.status === shown && (
        <StageList
          key={stage.status}
          stage={stage}
          {...handlers}
          header={
            showsStanding ? (
              <View style={layout.stack}>
                <MissedOrdersBanner />
                <Standing isBusy={stage.orders.length > 0} onPayFees={payFees} />
              </View>
            ) : undefined
          }
          awaiting={awaiting}
          contentStyle={layout.column}
        />
      ),
  );

  const sideBySide = (
    <>
      <Standing wide onPayFees={payFees} />
      <View style={layout.column}>
        <MissedOrdersBanner />
      </View>
      {awaiting ? (
        <View style={layout.column}>{awaiting}</View>
      ) : (
        <View style={styles.columns}>
          {stages.map(stage => (
            <View key={stage.status} style={layout.fill}>
              <View style={styles.gutter}>
                <SectionTitle title={`${stage.name} · ${stage.orders.length}`} />
              </View>
              <StageList stage={stage} {...handlers} contentStyle={styles.gutter} />
            </View>
          ))}
        </View>
      )}
    </>
  );

  return (
    <Screen
      title="Dashboard"
      actions={<PastOrdersButton />}
      scroll={false}
      hero={
        isPhone && !awaiting && <StagePicker stages={stages} value={picked} onChange={setPicked} />
      }
      footer={
        <>
          <ClosingReminder />
          <ScanBar orders={orders} />
          <TakeOffBanner />
          {failure && (
            <MoveFailureBanner
              failure={failure}
              latest={query.data?.[failure.order.id]}
              onDismiss={() => setFailure(null)}
            />
          )}
        </>
      }
    >
      {isPhone ? oneStage : sideBySide}
      {sheet}
      <PayFeesSheet open={payingFees} onClose={() => setPayingFees(false)} />
    </Screen>
  );
}

/** A QR names its order, so one button under the thumb serves every customer at the counter. */
function ScanBar({ orders }: { orders: Order[] }) {
  const navigation = useNavigation();
  const collectable = orders.filter(order => order.status === 'ready' && !awaitsRefund(order));
  const readyCount = collectable.filter(isOnWorkingList).length;
  if (!useOnline() || collectable.length === 0) return null;
  return (
    <FloatingBar
      icon={ScanIcon}
      label="Scan any code"
      detail={
        readyCount > 0
          ? `${counted(readyCount, 'order')} ready`
          : `${counted(collectable.length, 'order')} set aside`
      }
      onPress={() => navigation.navigate('ScanCode')}
    />
  );
}
