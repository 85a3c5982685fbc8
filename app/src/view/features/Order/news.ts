import {
  awaitsRefund,
  formatMoney,
  isUnfinished,
  ORDER_MOVES,
  totalMinorOf,
  type AmendmentKind,
  type Currency,
  type Order,
  type Role,
} from '@vendor-wallet/contract';
import type { Notice } from '@/shared/services/device/notifications';
import { formatTime } from '@/shared/utils/time';
import { describeOrder, describeRefund, summariseLines } from './wording';

/** One thing to tell of an order. */
export interface Story {
  about: 'move' | AmendmentKind;
  title: string;
  detail: string;
}

type Teller = (
  order: Order,
  facts: { role: Role; currency: Currency; amountMinor: number },
) => [title: string, detail: string] | false;

const isOwedFood = (order: Order) => isUnfinished(order.status) && !awaitsRefund(order);

/** Each kind of change in words, or false once a later change has made it untrue. */
const TELLERS: Record<AmendmentKind, Teller> = {
  refunded: (_, { role, currency, amountMinor }) => [
    'Refund made',
    describeRefund(amountMinor, role, currency),
  ],
  refund_requested: (order, { currency }) =>
    order.refundRequest?.status === 'waiting' && [
      'Refund requested',
      `Support will decide on ${formatMoney(order.refundRequest.amountMinor, currency)}.`,
    ],
  refund_declined: order =>
    order.refundRequest?.status === 'declined' && [
      'Refund not made',
      isUnfinished(order.status) ? 'The order goes ahead.' : 'The order stands as it was.',
    ],
  items_removed: (order, { role, currency, amountMinor }) =>
    (isUnfinished(order.status) || order.status === 'collected') && [
      'Items taken off',
      `${describeRefund(amountMinor, role, currency)} Left: ${summariseLines(order)}.`,
    ],
  pickup_moved: order =>
    isOwedFood(order) && ['Pickup has moved', `Collect it at ${order.pickupAddress}.`],
  address_corrected: order =>
    isOwedFood(order) && ['Pickup address corrected', `Collect it at ${order.pickupAddress}.`],
  no_show: order =>
    isOwedFood(order) &&
    !!order.noShowAt && ['Your food is still waiting', 'Your code still collects it.'],
  estimate_changed: order =>
    isOwedFood(order) &&
    order.status === 'accepted' &&
    !!order.readyBy && ['New pickup time', `Ready at about ${formatTime(order.readyBy)}.`],
};

const KINDS_BY_WEIGHT = Object.keys(TELLERS) as AmendmentKind[];

function lastMover({ events, status }: Order) {
  const previous = events.at(-2)?.status;
  const move = Object.values(ORDER_MOVES).find(
    ({ from, to }) => to === status && from.some(start => start === previous),
  );
  return move?.by ?? 'consumer';
}

function storyOfMove(order: Order, role: Role, currency: Currency): Story[] {
  if (lastMover(order) === role || order.status === 'collected') return [];
  const { title, refund } = describeOrder(order, role, currency);
  const detail = isUnfinished(order.status) ? summariseLines(order) : (refund ?? '');
  return [{ about: 'move', title, detail }];
}

/**
 * What this side should hear of all that happened between two copies, weightiest first. It is not told
 * what it did itself. There is no `before` for an order that has just arrived.
 */
export function storiesOf(before: Order | undefined, order: Order, role: Role, currency: Currency) {
  const unheard = order.amendments
    .slice(before?.amendments.length ?? 0)
    .filter(({ by }) => by !== role);
  const amended = KINDS_BY_WEIGHT.flatMap((kind): Story[] => {
    const ofKind = unheard.filter(amendment => amendment.kind === kind);
    const told =
      ofKind.length > 0 &&
      TELLERS[kind](order, {
        role,
        currency,
        amountMinor: totalMinorOf(
          ofKind.map(({ amountMinor }) => ({ amountMinor: amountMinor ?? 0 })),
        ),
      });
    return told ? [{ about: kind, title: told[0], detail: told[1] }] : [];
  });
  const hasMoved = before?.status !== order.status && !awaitsRefund(order);
  return [...(hasMoved ? storyOfMove(order, role, currency) : []), ...amended];
}

/** An order's notice replaces its last one, so one must hold all the stories. */
export function noticeOf(order: Order, role: Role, [first, ...others]: Story[]): Notice | null {
  if (!first) return null;
  const otherSide = role === 'consumer' ? order.merchantName : order.consumerName;
  return {
    id: order.id,
    orderId: order.id,
    title: `${first.title}: ${order.number}`,
    body: [
      `${otherSide} · ${first.detail}`,
      ...others.map(({ title, detail }) => `${title}. ${detail}`),
    ].join('\n'),
  };
}
