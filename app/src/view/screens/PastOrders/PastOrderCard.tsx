import { useNavigation } from '@react-navigation/native';
import { priceLeftMinorOf, type Order } from '@vendor-wallet/contract';
import { View } from 'react-native';
import { useMoney } from '@/shared/queries/config';
import { serverNow } from '@/shared/services/serverClock';
import { formatDayAndTime } from '@/shared/utils/time';
import { layout } from '@/view/assets/styles';
import { Card, StatusPill, Text } from '@/view/elements';
import { STATUS_LOOKS, summariseLines } from '@/view/features/Order';

export function PastOrderCard({ order }: { order: Order }) {
  const navigation = useNavigation();
  const money = useMoney();
  return (
    <Card onPress={() => navigation.navigate('OrderTracking', { orderId: order.id })}>
      <View style={layout.row}>
        <Text variant="title">{order.number}</Text>
        <Text variant="action" numberOfLines={1} style={layout.fill}>
          {order.consumerName}
        </Text>
        <StatusPill {...STATUS_LOOKS[order.status]} />
      </View>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="detail" numberOfLines={2}>
            {summariseLines(order)}
          </Text>
          <Text variant="caption" color="muted">
            {formatDayAndTime(order.placedAt, serverNow())}
          </Text>
          {order.refundedMinor > 0 && (
            <Text variant="caption" color="muted">
              {money.format(order.refundedMinor)} refunded
            </Text>
          )}
        </View>
        <Text variant="strong">{money.format(priceLeftMinorOf(order))}</Text>
      </View>
    </Card>
  );
}
