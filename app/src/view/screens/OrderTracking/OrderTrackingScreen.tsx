import { canReportProblem, isUnfinished, type Order } from '@vendor-wallet/contract';
import { View } from 'react-native';
import type { ScreenProps } from '@/navigation/types';
import { useMoney } from '@/shared/queries/config';
import { useMe } from '@/shared/queries/me';
import { useOrder } from '@/shared/queries/orders';
import { layout } from '@/view/assets/styles';
import { AwaitingData, Banner, Card, Divider, Screen, SectionTitle, Text } from '@/view/elements';
import { MerchantZoneNote } from '@/view/features/MerchantZone';
import { describeOrder, OrderLines } from '@/view/features/Order';
import { RefundRequestPanel } from '@/view/features/OrderRefund';
import { PickupPlace } from '@/view/features/Pitch';
import { OrderActions } from './OrderActions';
import { PickupCode } from './PickupCode';
import { ReportProblem } from './ReportProblem';
import { StatusHero } from './StatusHero';
import { Timeline } from './Timeline';

export function OrderTrackingScreen({ route }: ScreenProps<'OrderTracking'>) {
  const { role } = useMe();
  const { currency } = useMoney();
  const { query, order } = useOrder(route.params.orderId);
  if (!order) {
    return (
      <Screen title="Order">
        <AwaitingData query={query} />
      </Screen>
    );
  }

  const { title, detail, refund } = describeOrder(order, role, currency);
  return (
    <Screen
      title={`Order ${order.number}`}
      hero={<StatusHero order={order} title={title} detail={detail} />}
      footer={<OrderActions order={order} role={role} />}
      onRefresh={query.refetch}
    >
      {!!refund && <Banner tone="success" message={refund} />}
      <RefundRequestPanel order={order} role={role} />
      {!!order.pickupCode && isUnfinished(order.status) && (
        <PickupCode orderId={order.id} code={order.pickupCode} />
      )}
      <PickupPlace order={order} role={role} />
      <SectionTitle title="Progress" />
      <MerchantZoneNote at={order.placedAt} />
      <Timeline order={order} />
      <SectionTitle title="Items" />
      <Receipt order={order} />
      {canReportProblem(order.status) && <ReportProblem order={order} />}
    </Screen>
  );
}

function Receipt({ order }: { order: Order }) {
  const money = useMoney();
  return (
    <Card>
      <OrderLines order={order} priced />
      <Divider />
      <View style={layout.row}>
        <Text variant="strong" style={layout.fill}>
          Total
        </Text>
        <Text variant="title">{money.format(order.totalMinor)}</Text>
      </View>
    </Card>
  );
}
