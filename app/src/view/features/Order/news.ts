import { ORDER_MOVES, type Currency, type Order, type Role } from '@vendor-wallet/contract';
import type { OrdersById } from '@/shared/queries/orders';
import type { Notice } from '@/shared/services/device/notifications';
import { describeOrder, summariseLines } from './wording';

/** What happened between two readings of the unfinished orders. */
export const changesBetween = (before: OrdersById, after: OrdersById) => ({
  moved: Object.values(after).filter(({ id, status }) => before[id]?.status !== status),
  endedIds: Object.keys(before).filter(id => !after[id]),
});

function lastMover({ events, status }: Order) {
  const previous = events.at(-2)?.status;
  const move = Object.values(ORDER_MOVES).find(
    ({ from, to }) => to === status && from.some(start => start === previous),
  );
  return move?.by ?? 'consumer';
}

/** The notice for an order's latest change, or null if this side made it or stood by. */
export function newsOf(order: Order, role: Role, currency: Currency): Notice | null {
  if (lastMover(order) === role || order.status === 'collected') return null;
  const { title, refund } = describeOrder(order, role, currency);
  const otherSide = role === 'consumer' ? order.merchantName : order.consumerName;
  return {
    id: order.id,
    title: `${title}: ${order.number}`,
    body: `${otherSide} · ${refund ?? summariseLines(order)}`,
  };
}
