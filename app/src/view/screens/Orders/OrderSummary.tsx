import { useNavigation } from '@react-navigation/native';
import { isUnfinished, type Order } from '@vendor-wallet/contract';
import QrIcon from 'lucide-static/icons/qr-code.svg';
import { View } from 'react-native';
import { useMoney } from '@/shared/queries/config';
import { serverNow } from '@/shared/services/serverClock';
import { formatDayAndTime } from '@/shared/utils/time';
import { layout } from '@/view/assets/styles';
import { Button, StatusPill, Text } from '@/view/elements';
import { OrderAgain } from '@/view/features/Cart';
import { OrderSlip, STATUS_LOOKS, summariseLines } from '@/view/features/Order';

export function OrderSummary({ order }: { order: Order }) {
  const money = useMoney();
  const strip = (
    <>
      <Text variant="action">{order.number}</Text>
      <Text variant="caption" color="muted" style={layout.fill}>
        {formatDayAndTime(order.placedAt, serverNow())}
      </Text>
      <StatusPill {...STATUS_LOOKS[order.status]} />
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
          {order.refundedMinor > 0 && (
            <Text variant="label" color="success">
              {money.format(order.refundedMinor)} refunded
            </Text>
          )}
        </View>
        <Text variant="heading">{money.format(order.totalMinor)}</Text>
      </View>
      <Actions order={order} />
    </OrderSlip>
  );
}

function Actions({ order }: { order: Order }) {
  const navigation = useNavigation();
  const open = () => navigation.navigate('OrderTracking', { orderId: order.id });
  if (order.status === 'ready') {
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
