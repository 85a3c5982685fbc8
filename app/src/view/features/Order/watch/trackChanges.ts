import { awaitsRefund, isUnfinished, type Order } from '@vendor-wallet/contract';
import type { EndedOrder } from '@/shared/queries/endedOrders';
import type { OrderFacts } from '@/shared/queries/orderFacts';
import { isInFront } from '@/shared/services/connectivity';

interface Change {
  /** None for an order that has just arrived. */
  before: Order | undefined;
  order: Order;
}

/** Of each order among the copies, the newest that has been seen. */
function newestOf(copies: Order[], seen?: Map<string, Order>) {
  const newest = new Map<string, Order>();
  for (const copy of copies) {
    const rival = newest.get(copy.id) ?? seen?.get(copy.id);
    newest.set(copy.id, rival && rival.version >= copy.version ? rival : copy);
  }
  return newest;
}

/** Given the facts at each moment, says which orders have changed since the last. */
export function trackChanges() {
  const startedMs = Date.now();
  let saved: Map<string, Order> | undefined;
  let known: Map<string, Order> | undefined;

  // An end that was saved before a restart is not read again, unless it awaits a refund.
  const isUpToDate = ({ order, seenAtMs }: EndedOrder) =>
    seenAtMs >= startedMs || awaitsRefund(order);

  return ({ unfinished, fresh }: OrderFacts): Change[] => {
    saved ??= newestOf(unfinished);
    if (!fresh.unfinished) return [];
    // The first answer is news only to someone who has put the phone away while waiting for it.
    const earlier = known ?? (isInFront() ? undefined : saved);
    const ended = (fresh.ended ?? []).filter(isUpToDate).map(({ order }) => order);
    known = newestOf([...fresh.unfinished, ...ended, ...(fresh.recent ?? [])], earlier);
    if (!earlier) return [];
    return [...known.values()]
      .map(order => ({ before: earlier.get(order.id), order }))
      .filter(({ before, order }) =>
        before ? before.version < order.version : isUnfinished(order.status),
      );
  };
}
