/** Why the app is listening out of sight, in the words of the notification that Android requires. */
import { resumesAt, type Currency, type Merchant, type Order } from '@vendor-wallet/contract';
import type { ListeningNotice } from '@/shared/services/device/listeningService';
import { formatTime } from '@/shared/utils/time';
import { counted } from '@/shared/utils/words';
import { describeOrder } from '@/view/features/Order/wording';

function describeTrading(merchant: Merchant) {
  const resumes = resumesAt(merchant);
  if (resumes) return `Paused until ${formatTime(resumes, merchant.timeZone)}`;
  if (merchant.acceptingOrders) return 'Open for orders';
  return merchant.isOpen ? 'Not taking orders' : 'Closed';
}

/** Null once the stall is closed and every order has been answered. */
export function stallNotice(merchant: Merchant, waiting: Order[]): ListeningNotice | null {
  if (!merchant.isOpen && waiting.length === 0) return null;
  return {
    title: describeTrading(merchant),
    body:
      waiting.length > 0
        ? `${counted(waiting.length, 'order')} waiting for your answer`
        : 'Listening for new orders',
    orderId: waiting[0]?.id,
  };
}

/** Null with no order to listen for. A tap opens the one that is ready, or else the oldest. */
export function ordersNotice(orders: Order[], currency: Currency): ListeningNotice | null {
  const first = orders.find(({ status }) => status === 'ready') ?? orders[0];
  if (!first) return null;
  const headline = (order: Order) =>
    `${describeOrder(order, 'consumer', currency).title}: ${order.number}`;
  const others = orders.filter(order => order !== first).map(headline);
  return {
    title: headline(first),
    body: others.length > 0 ? others.join(' · ') : first.merchantName,
    orderId: first.id,
  };
}

/** Stands in for either while what it says may be out of date. */
export const outOfTouchNotice = (online: boolean, orderId?: string): ListeningNotice => ({
  title: online ? 'Connecting…' : 'No signal',
  body: 'News of orders can’t reach this phone yet.',
  orderId,
});
