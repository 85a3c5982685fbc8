import { awaitsRefund, canMove, canReportProblem, isUnfinished } from '@vendor-wallet/contract';
import PersonIcon from 'lucide-static/icons/user-round.svg';
import type { ScreenProps } from '@/navigation/types';
import { useMoney } from '@/shared/queries/config';
import { useMe } from '@/shared/queries/me';
import { useOrder } from '@/shared/queries/orders';
import { isRefusal } from '@/shared/services/api';
import { AwaitingData, Banner, IconRow, RowGroup, Screen, SectionTitle } from '@/view/elements';
import { MerchantZoneNote } from '@/view/features/MerchantZone';
import { MissingOrder } from '@/view/features/Missing';
import { describeOrder, summariseRemoved } from '@/view/features/Order';
import { RequestBanner, TurnDownOffer } from '@/view/features/OrderRefund';
import { PickupPlace } from '@/view/features/Pitch';
import { OrderActions } from './OrderActions';
import { PickupCode } from './PickupCode';
import { Receipt } from './Receipt';
import { ReportProblem } from './ReportProblem';
import { StatusHero } from './StatusHero';
import { Timeline } from './Timeline';

export function OrderTrackingScreen({ route }: ScreenProps<'OrderTracking'>) {
  const { role } = useMe();
  const { currency } = useMoney();
  const { query, order } = useOrder(route.params.orderId);
  if (isRefusal(query.error, 'not_found')) return <MissingOrder />;
  if (!order) {
    return (
      <Screen title="Order">
        <AwaitingData query={query} />
      </Screen>
    );
  }

  const { refund } = describeOrder(order, role, currency);
  const removed = isUnfinished(order.status) && summariseRemoved(order);
  const code = isUnfinished(order.status) && !awaitsRefund(order) && order.pickupCode;
  // At the counter, a small phone has room for the code or for what happened earlier.
  const isCodeFirst = !!code && order.status === 'ready';
  const refunds = (
    <>
      {!!refund && (
        <Banner
          tone="success"
          title={removed ? `Taken off: ${removed}` : undefined}
          message={refund}
        />
      )}
      <RequestBanner order={order} role={role} />
    </>
  );
  return (
    <Screen
      title={`Order ${order.number}`}
      hero={<StatusHero order={order} role={role} />}
      footer={<OrderActions order={order} role={role} />}
      onRefresh={query.refetch}
    >
      {!isCodeFirst && refunds}
      {role === 'consumer' && <TurnDownOffer order={order} />}
      {!!code && (
        <PickupCode orderId={order.id} code={code} hasCancel={canMove('cancel', order.status)} />
      )}
      {isCodeFirst && refunds}
      <RowGroup>
        {role === 'merchant' && <IconRow icon={PersonIcon} title={order.consumerName} />}
        <PickupPlace order={order} role={role} />
      </RowGroup>
      <SectionTitle title="Progress" />
      <MerchantZoneNote at={order.placedAt} />
      <Timeline order={order} />
      <SectionTitle title="Items" />
      <Receipt order={order} />
      {canReportProblem(order.status) && <ReportProblem order={order} />}
    </Screen>
  );
}
