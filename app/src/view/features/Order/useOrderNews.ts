import { NavigationContainerRefContext } from '@react-navigation/native';
import { routes, type Order } from '@vendor-wallet/contract';
import { useContext, useEffect, useEffectEvent, useRef } from 'react';
import { useMoney } from '@/shared/queries/config';
import { useMe } from '@/shared/queries/me';
import type { OrdersById } from '@/shared/queries/orders';
import { api } from '@/shared/services/api';
import { notifications } from '@/shared/services/device/notifications';
import { showToast } from '@/view/elements';
import { changesBetween, newsOf } from './news';

/**
 * Tells the member of each change that the other side makes. `isExpected` is the moment at which
 * a prompt for permission explains itself.
 */
export function useOrderNews(unfinished: OrdersById | undefined, isExpected: boolean) {
  const { role, notificationsEnabled } = useMe();
  const { currency } = useMoney();
  const screens = useContext(NavigationContainerRefContext);
  const known = useRef(unfinished);

  useEffect(() => {
    if (isExpected && notificationsEnabled) notifications.requestPermission();
  }, [isExpected, notificationsEnabled]);

  function isInSight({ id, status }: Order) {
    const { name, params = {} } = screens?.getCurrentRoute() ?? {};
    return name === 'Dashboard'
      ? status === 'placed'
      : 'orderId' in params && params.orderId === id;
  }

  const announce = useEffectEvent((order: Order) => {
    const news = newsOf(order, role, currency);
    if (news && notificationsEnabled) notifications.show(news);
    if (news && !isInSight(order)) showToast(news.title);
  });

  useEffect(() => {
    const before = known.current;
    known.current = unfinished;
    if (!before || !unfinished) return;
    const { moved, endedIds } = changesBetween(before, unfinished);
    moved.forEach(order => announce(order));
    // If this read fails only the notice is lost: the lists still show how the order ended.
    for (const id of endedIds) {
      api(routes.getOrder, { params: { id } }).then(
        order => announce(order),
        () => {},
      );
    }
  }, [unfinished]);
}
