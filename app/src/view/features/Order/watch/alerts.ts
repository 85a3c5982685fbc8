import type { Currency, Order, Role } from '@vendor-wallet/contract';
import type { Notice } from '@/shared/services/device/notifications';
import { pocketRing } from '@/shared/services/device/pocketRing';
import { noticeOf, storiesOf } from '@/view/features/Order/news';

interface Route {
  name?: string;
  params?: object;
}

/** One piece of news, as a notification and as toasts for what a screen does not show already. */
export interface Alert {
  notice: Notice | null;
  toastsOn: (route: Route) => string[];
}

const showsOrder = ({ params = {} }: Route, orderId: string) =>
  'orderId' in params && params.orderId === orderId;

export function alertOfChange(
  { before, order }: { before: Order | undefined; order: Order },
  role: Role,
  currency: Currency,
): Alert {
  const stories = storiesOf(before, order, role, currency);
  const isNew = order.status === 'placed';
  const showsStatus = (route: Route) =>
    route.name === 'Dashboard' ? isNew : showsOrder(route, order.id);
  // On Android the alarm or the ring tells of it, and a notice's own sound would cut the ring off.
  const isRung = isNew && role === 'merchant' && pocketRing.isSupported;
  return {
    notice: isRung ? null : noticeOf(order, role, stories),
    toastsOn: route =>
      stories
        .filter(({ about }) => about !== 'move' || !showsStatus(route))
        .map(({ title }) => `${title}: ${order.number}`)
        // A toast keeps its last messages, so the weightiest goes in last.
        .reverse(),
  };
}

export const alertOfClosing = (notice: Notice): Alert => ({
  notice,
  // The Dashboard says it already, and a toast would cover its stages.
  toastsOn: ({ name }) => (name === 'Dashboard' ? [] : [`${notice.title}. ${notice.body}`]),
});
