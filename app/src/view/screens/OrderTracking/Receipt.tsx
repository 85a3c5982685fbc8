import { priceLeftMinorOf, refundableMinorOf, type Order } from '@vendor-wallet/contract';
import { View } from 'react-native';
import { useMoney } from '@/shared/queries/config';
import { layout } from '@/view/assets/styles';
import { Card, Divider, Text } from '@/view/elements';
import { OrderLines } from '@/view/features/Order';

export function Receipt({ order }: { order: Order }) {
  const money = useMoney();
  const { totalMinor, refundedMinor } = order;
  const takenOffMinor = totalMinor - priceLeftMinorOf(order);
  const otherRefundsMinor = refundedMinor - takenOffMinor;
  return (
    <Card role="group" aria-label="Receipt">
      <OrderLines order={order} priced />
      <Divider />
      {otherRefundsMinor > 0 && (
        <View style={layout.row}>
          <Text variant="item" color="muted" style={layout.fill}>
            Refunded
          </Text>
          <Text variant="item" color="muted">
            {money.format(-otherRefundsMinor)}
          </Text>
        </View>
      )}
      <View style={layout.row}>
        <Text variant="strong" style={layout.fill}>
          Total
        </Text>
        <Text variant="title">{money.format(refundableMinorOf(order))}</Text>
      </View>
      {refundedMinor > 0 && (
        <Text variant="caption" color="muted">
          Paid {money.format(totalMinor)}, of which {money.format(refundedMinor)} was refunded.
        </Text>
      )}
    </Card>
  );
}
