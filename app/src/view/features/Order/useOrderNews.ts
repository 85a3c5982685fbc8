import { NavigationContainerRefContext } from '@react-navigation/native';
import { awaitsRefund, isUnfinished, type Order } from '@vendor-wallet/contract';
import { useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useMoney } from '@/shared/queries/config';
import { useEndedOrders, type EndedOrder } from '@/shared/queries/endedOrders';
import { useMe } from '@/shared/queries/me';
import { useRecentOrders, type OrdersById } from '@/shared/queries/orders';
import { notifications } from '@/shared/services/device/notifications';
import { showToast } from '@/view/elements';
import { noticeOf, storiesOf } from './news';

/** Leaves out what was saved before a restart, which is too old to raise an alert. */
export const freshDataOf = <Data>(query: { isFetchedAfterMount: boolean; data?: Data }) =>
  query.isFetchedAfterMount ? query.data : undefined;

/**
 * Tells the member of each change that the other side makes. It asks for permission to notify only
 * once `expectsNews`, so that the person can see why.
 */
export function useOrderNews(unfinished: OrdersById | undefined, expectsNews: boolean) {
  const { role, notificationsEnabled } = useMe();
  const { currency } = useMoney();
  const screens = useContext(NavigationContainerRefContext);
  const ended = freshDataOf(useEndedOrders());
  // A consumer's order may be repaid after it has ended, which nothing else here would show.
  const recent = freshDataOf(useRecentOrders({ enabled: role === 'consumer' }));
  const [startedMs] = useState(Date.now);
  const known = useRef<Map<string, Order>>(undefined);

  useEffect(() => {
    if (expectsNews && notificationsEnabled) notifications.requestPermission();
  }, [expectsNews, notificationsEnabled]);

  function isStatusInSight({ id, status }: Order) {
    const { name, params = {} } = screens?.getCurrentRoute() ?? {};
    return name === 'Dashboard'
      ? status === 'placed'
      : 'orderId' in params && params.orderId === id;
  }

  const announce = useEffectEvent((before: Order | undefined, order: Order) => {
    const stories = storiesOf(before, order, role, currency);
    const notice = noticeOf(order, role, stories);
    if (notice && notificationsEnabled) notifications.show(notice);
    // A toast keeps its last messages, so the weightiest goes in last.
    for (const { about, title } of stories.reverse()) {
      if (about !== 'move' || !isStatusInSight(order)) showToast(`${title}: ${order.number}`);
    }
  });

  useEffect(() => {
    if (!unfinished) return;
    // An end that was saved before a restart is not read again, unless it awaits a refund.
    const isUpToDate = ({ order, seenAtMs }: EndedOrder) =>
      seenAtMs >= startedMs || awaitsRefund(order);
    const copies = [
      ...Object.values(unfinished),
      ...(ended ?? []).filter(isUpToDate).map(({ order }) => order),
      ...(recent ?? []),
    ];
    const before = known.current;
    known.current = newestOf(copies, before);
    for (const order of before ? known.current.values() : []) {
      const earlier = before?.get(order.id);
      if (earlier ? earlier.version < order.version : isUnfinished(order.status)) {
        announce(earlier, order);
      }
    }
  }, [unfinished, ended, recent, startedMs]);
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
