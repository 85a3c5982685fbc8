import {
  awaitsRefund,
  isUnfinished,
  type AmendmentKind,
  type Order,
  type OrderStatus,
} from '@vendor-wallet/contract';
import { endedByRefund, STATUS_LOOKS } from '@/view/features/Order';

const USUAL_COURSE: OrderStatus[] = ['placed', 'accepted', 'ready', 'collected'];

const AMENDMENT_LABELS: Record<AmendmentKind, string> = {
  items_removed: 'Items taken off',
  estimate_changed: 'Estimate changed',
  pickup_moved: 'Pickup moved',
  address_corrected: 'Address corrected',
  no_show: 'Not picked up',
  refund_requested: 'Refund requested',
  refund_declined: 'Refund declined',
  refunded: 'Refunded',
};

interface Step {
  label: string;
  at?: string;
  /** What it sent back to the consumer. */
  amountMinor?: number | null;
  isStatus?: boolean;
}

/** What has happened, with its time, and then what is still to come, without one. */
export function stepsOf(order: Order): Step[] {
  const moves = order.events.map(({ status, at }) => ({
    label: status === 'rejected' && endedByRefund(order) ? 'Refunded' : STATUS_LOOKS[status].label,
    at,
    isStatus: status === order.status,
  }));
  const amendments = order.amendments.map(({ kind, by, at, amountMinor }) => ({
    label:
      kind === 'refund_declined' && by !== 'operator'
        ? 'Request withdrawn'
        : AMENDMENT_LABELS[kind],
    at,
    amountMinor,
  }));
  // A request and its grant can share an instant, and nothing follows an end that refunds.
  const refundingEnd = USUAL_COURSE.includes(order.status) ? [] : moves.splice(-1);
  const happened = [...moves, ...amendments].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  const goesOn = isUnfinished(order.status) && !awaitsRefund(order);
  const toCome = goesOn ? USUAL_COURSE.slice(USUAL_COURSE.indexOf(order.status) + 1) : [];
  return [
    ...happened,
    ...refundingEnd,
    ...toCome.map(next => ({ label: STATUS_LOOKS[next].label })),
  ];
}
