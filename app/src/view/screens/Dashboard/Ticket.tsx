import { priceLeftMinorOf, type Order } from '@vendor-wallet/contract';
import { memo } from 'react';
import { View } from 'react-native';
import { useMoney } from '@/shared/queries/config';
import { useOwnMenu } from '@/shared/queries/menu';
import { useServerNow } from '@/shared/services/serverClock';
import { formatTime } from '@/shared/utils/time';
import { layout } from '@/view/assets/styles';
import { StatusPill, Text } from '@/view/elements';
import { MerchantMoves, OrderSlip, OrderLines, type MoveHandlers } from '@/view/features/Order';
import { PickupElsewhere } from '@/view/features/Pitch';
import { useStyles } from './styles';
import { urgencyOf } from './urgency';

function Urgency({ order }: { order: Order }) {
  const nowMs = useServerNow(order.status === 'placed' ? 1000 : 15_000);
  return <StatusPill {...urgencyOf(order, nowMs)} />;
}

function TicketCard({ order, ...handlers }: MoveHandlers & { order: Order }) {
  const styles = useStyles();
  const money = useMoney();
  const menu = useOwnMenu();
  const strip = (
    <View style={layout.fill}>
      <View style={styles.headline}>
        <Text variant="display">{order.number}</Text>
        <Text variant="label" color="muted" numberOfLines={1} style={layout.fill}>
          {money.format(priceLeftMinorOf(order))}
        </Text>
        <Urgency order={order} />
      </View>
      <View style={layout.row}>
        <Text variant="action" numberOfLines={1} style={layout.fill}>
          {order.consumerName}
        </Text>
        <Text variant="caption" color="muted">
          {formatTime(order.placedAt)}
        </Text>
      </View>
    </View>
  );
  return (
    <View style={styles.ticket}>
      <OrderSlip order={order} strip={strip}>
        <OrderLines order={order} menu={order.status === 'placed' ? menu : undefined} />
        <PickupElsewhere order={order} />
        <MerchantMoves order={order} {...handlers} />
      </OrderSlip>
    </View>
  );
}

export const Ticket = memo(TicketCard);
