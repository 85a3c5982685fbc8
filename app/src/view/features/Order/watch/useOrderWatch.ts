import { NavigationContainerRefContext } from '@react-navigation/native';
import { appLinks } from '@vendor-wallet/contract';
import { useContext, useEffect, useEffectEvent } from 'react';
import { useMoney } from '@/shared/queries/config';
import { useMe } from '@/shared/queries/me';
import { linkArrived } from '@/shared/redux/link';
import { store } from '@/shared/redux/store';
import { isInFront } from '@/shared/services/connectivity';
import { notifications } from '@/shared/services/device/notifications';
import { showToast } from '@/view/elements';
import type { Alert } from './alerts';
import { attendOrders } from './orderWatch';

const openOrder = (orderId: string) => store.dispatch(linkArrived(appLinks.order(orderId)));

/** The screens' side of the watch: its toasts, and the order that a tapped notification opens. */
export function useOrderWatch() {
  const me = useMe();
  const { currency } = useMoney();
  const screens = useContext(NavigationContainerRefContext);
  const attend = useEffectEvent((tell: (alert: Alert) => void) => attendOrders(me, currency, tell));

  useEffect(() => {
    // Shown out of sight, a toast would wait on Android and then tell old news.
    const toast = ({ toastsOn }: Alert) =>
      isInFront() && toastsOn(screens?.getCurrentRoute() ?? {}).forEach(showToast);
    return attend(toast);
  }, [screens, me.id, me.merchantId]);

  useEffect(() => notifications.onTap(openOrder), []);
}
