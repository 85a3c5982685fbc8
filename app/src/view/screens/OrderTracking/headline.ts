import { awaitsRefund, type Currency, type Order, type Role } from '@vendor-wallet/contract';
import { formatCountdown, formatTime } from '@/shared/utils/time';
import { describeOrder, hasPassed, isOutOfTime } from '@/view/features/Order';

interface Viewer {
  role: Role;
  currency: Currency;
  nowMs: number;
  online: boolean;
  /** How news of the order will reach a customer on this device. */
  wait: string;
}

const IF_UNANSWERED: Record<Role, string> = {
  consumer: 'your money goes back to your wallet',
  merchant: 'the customer is refunded',
};

function timerOf(order: Order, { nowMs, online }: Viewer) {
  const { status, expiresAt, readyBy, lockedUntil } = order;
  const countdownTo = (moment: string) => formatCountdown(Date.parse(moment) - nowMs);
  if (status === 'placed') return `Expires in ${countdownTo(expiresAt)}`;
  if (awaitsRefund(order)) return null;
  if (status === 'accepted' && readyBy) {
    if (!hasPassed(readyBy, nowMs)) return `Ready at about ${formatTime(readyBy)}`;
    const due = `It was due at about ${formatTime(readyBy)}.`;
    return online ? `Running late. ${due}` : `${due} Reconnect to see if it’s ready.`;
  }
  if (status === 'ready' && lockedUntil && !hasPassed(lockedUntil, nowMs)) {
    return `Too many wrong codes. Try again in ${countdownTo(lockedUntil)}`;
  }
  return null;
}

/** Each line here pushes the pickup code down, so the way news comes replaces what the title says. */
function detailOf(order: Order, usual: string, { role, online, wait }: Viewer) {
  if (role !== 'consumer' || !online || awaitsRefund(order)) return usual;
  if (order.status === 'placed') return `${usual} ${wait}`;
  return order.status === 'accepted' ? wait : usual;
}

/** What heads an order's screen. Of a time that has passed, it says only what the phone can know. */
export function headlineOf(order: Order, viewer: Viewer) {
  const { role, currency, nowMs, online } = viewer;
  if (isOutOfTime(order, nowMs)) {
    return {
      title: 'Time to answer is up',
      detail: `Unless it was accepted by ${formatTime(order.expiresAt)}, ${IF_UNANSWERED[role]}.`,
      timer: online ? 'Checking what happened…' : 'Reconnect to see what happened.',
    };
  }
  const { title, detail } = describeOrder(order, role, currency);
  return { title, detail: detailOf(order, detail, viewer), timer: timerOf(order, viewer) };
}
