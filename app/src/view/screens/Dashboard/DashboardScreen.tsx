import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useFormFactor } from '@/shared/context/FormFactor';
import { useUnfinishedOrders } from '@/shared/queries/orders';
import { useOwnMerchant } from '@/shared/queries/ownMerchant';
import { layout } from '@/view/assets/styles';
import { AwaitingData, Screen, SectionTitle } from '@/view/elements';
import { PayFeesSheet } from '@/view/features/Fees';
import { MoveFailureBanner, useOrderSheet, type MoveFailure } from '@/view/features/Order';
import { MissedOrdersBanner, PastOrdersButton } from '@/view/features/PastOrders';
import { TakeOffBanner } from '@/view/features/TakeOff';
import { ClosingReminder } from '@/view/features/Trading';
import { ScanBar } from './ScanBar';
import { StageList } from './StageList';
import { StagePicker } from './StagePicker';
import { groupByStage, type Stage } from './stages';
import { Standing } from './Standing';
import { useStyles } from './styles';
import { isInterrupted } from './trading';

/** Orders that can still be answered come before those that were missed. */
const missedOrdersOf = ({ status, orders }: Stage) =>
  status === 'placed' && orders.length === 0 ? <MissedOrdersBanner /> : undefined;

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
                {missedOrdersOf(stage)}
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
      {awaiting ? (
        <View style={layout.column}>{awaiting}</View>
      ) : (
        <View style={styles.columns}>
          {stages.map(stage => (
            <View key={stage.status} style={layout.fill}>
              <View style={styles.gutter}>
                <SectionTitle title={`${stage.name} · ${stage.orders.length}`} />
              </View>
              <StageList
                stage={stage}
                {...handlers}
                header={missedOrdersOf(stage)}
                contentStyle={styles.gutter}
              />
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
