import { useNavigation } from '@react-navigation/native';
import { awaitsRefund, isUnfinished, refundableMinorOf, type Order } from '@vendor-wallet/contract';
import QrIcon from 'lucide-static/icons/qr-code.svg';
import { View } from 'react-native';
import { useMoney } from '@/shared/queries/config';
import { useOnline } from '@/shared/services/connectivity';
import { serverNow, useServerNow } from '@/shared/services/serverClock';
import { formatDayAndTime } from '@/shared/utils/time';
import { layout } from '@/view/assets/styles';
import { Button, StatusPill, Text } from '@/view/elements';
import { OrderAgain } from '@/view/features/Cart';
import {
  exceptionOf,
  hasPassed,
  OrderSlip,
  STATUS_LOOKS,
  summariseLines,
} from '@/view/features/Order';

const lookOf = (order: Order, nowMs: number) =>
  exceptionOf(order, nowMs) ?? STATUS_LOOKS[order.status];

export function OrderSummary({ order }: { order: Order }) {
  const money = useMoney();
  const hasMoved =
    isUnfinished(order.status) && order.amendments.some(({ kind }) => kind === 'pickup_moved');
  const strip = (
    <>
      <Text variant="action">{order.number}</Text>
      <Text variant="caption" color="muted" style={layout.fill}>
        {formatDayAndTime(order.placedAt, serverNow())}
      </Text>
      {isUnfinished(order.status) ? (
        <Progress order={order} />
      ) : (
        <StatusPill {...lookOf(order, serverNow())} />
      )}
    </>
  );
  return (
    <OrderSlip order={order} strip={strip}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="strong" numberOfLines={2}>
            {order.merchantName}
          </Text>
          <Text variant="detail" color="muted" numberOfLines={2}>
            {summariseLines(order)}
          </Text>
          {hasMoved && (
            <Text variant="label" color="warning">
              Pickup moved to {order.pickupAddress}
            </Text>
          )}
          {order.refundedMinor > 0 && (
            <Text variant="label" color="success">
              {money.format(order.refundedMinor)}
              {order.refundedMinor < order.totalMinor &&
                ` of ${money.format(order.totalMinor)}`}{' '}
              refunded
            </Text>
          )}
        </View>
        <Text variant="heading">{money.format(refundableMinorOf(order))}</Text>
      </View>
      <Actions order={order} />
    </OrderSlip>
  );
}

/** Offline, an order whose estimate has passed may just as well be ready. */
function Progress({ order }: { order: Order }) {
  const nowMs = useServerNow(5000);
  const { status, readyBy } = order;
  const isLate =
    useOnline() &&
    status === 'accepted' &&
    !awaitsRefund(order) &&
    !!readyBy &&
    hasPassed(readyBy, nowMs);
  return isLate ? (
    <StatusPill label="Running late" tone="warning" />
  ) : (
    <StatusPill {...lookOf(order, nowMs)} />
  );
}

function Actions({ order }: { order: Order }) {
  const navigation = useNavigation();
  const open = () => navigation.navigate('OrderTracking', { orderId: order.id });
  if (order.status === 'ready' && !awaitsRefund(order)) {
    return <Button label="Show pickup code" icon={QrIcon} variant="success" onPress={open} />;
  }
  if (isUnfinished(order.status)) return <Button label="Track order" onPress={open} />;
  return (
    <View style={layout.wrap}>
      <Button label="Details" variant="quiet" onPress={open} style={layout.grow} />
      <OrderAgain order={order} />
    </View>
  );
}
