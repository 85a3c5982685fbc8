import { NavigationContainerRefContext } from '@react-navigation/native';
import type { Order } from '@vendor-wallet/contract';
import { useContext, useEffect, useEffectEvent, useRef } from 'react';
import { useMoney } from '@/shared/queries/config';
import { useMe } from '@/shared/queries/me';
import { useLookUpOrder, type OrdersById } from '@/shared/queries/orders';
import { notifications } from '@/shared/services/device/notifications';
import { showToast } from '@/view/elements';
import { changesBetween, newsOf } from './news';

/**
 * Tells the member of each change that the other side makes. It asks for permission to notify only
 * once `expectsNews`, so that the person can see why.
 */
export function useOrderNews(unfinished: OrdersById | undefined, expectsNews: boolean) {
  const { role, notificationsEnabled } = useMe();
  const { currency } = useMoney();
  const screens = useContext(NavigationContainerRefContext);
  const { mutateAsync: lookUp } = useLookUpOrder();
  const known = useRef(unfinished);

  useEffect(() => {
    if (expectsNews && notificationsEnabled) notifications.requestPermission();
  }, [expectsNews, notificationsEnabled]);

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
      lookUp(id).then(
        order => announce(order),
        () => {},
      );
    }
  }, [unfinished, lookUp]);
}
