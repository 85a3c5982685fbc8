import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { useMoney } from '@/shared/queries/config';
import { useMe } from '@/shared/queries/me';
import { isInFront } from '@/shared/services/connectivity';
import { notifications } from '@/shared/services/device/notifications';
import { showToast } from '@/view/elements';
import { showsOrder, type Alert } from './alerts';
import { attendOrders } from './orderWatch';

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

  useEffect(
    () =>
      notifications.onTap(orderId => {
        const route = screens?.getCurrentRoute();
        if (route?.name === 'OrderTracking' && showsOrder(route, orderId)) return;
        screens?.dispatch(StackActions.push('OrderTracking', { orderId }));
      }),
    [screens],
  );
}
