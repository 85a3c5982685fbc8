import { credit } from './fees.ts';
import { countIfNew, enter, HOUR_MS, MINUTE_MS, note, takeBack } from './market.ts';
import { makeGood } from './shortfalls.ts';
import { countMissed } from './trading.ts';

export const quantityLeftOf = ({ quantity, removed }) => quantity - removed;
export const amountLeftOf = ({ amountMinor, refundedMinor }) => amountMinor - refundedMinor;
export const requestOf = ({ requests }) => requests.at(-1);
export const isAwaitingRefund = order => requestOf(order)?.status === 'waiting';
export const isOverdue = (market, order) => market.nowMs >= order.acceptedMs + 12 * HOUR_MS;

export const priceOf = lines =>
  lines.reduce((sum, { dish, quantity }) => sum + dish.priceMinor * quantity, 0);

function refusalOf({ consumer, merchant, lines, amountMinor, expectedMinor, expectedAddress }) {
  const faults = {
    not_found: merchant.deleted,
    suspended: merchant.feeStatus !== 'active',
    closed: !merchant.isOpen,
    'closed: paused': merchant.pausedUntilMs,
    place_changed: expectedAddress && expectedAddress !== merchant.pitch.addressText,
    item_unavailable: lines.some(({ dish }) => !dish.available),
    price_changed: expectedMinor !== amountMinor,
    insufficient_balance: consumer.balanceMinor < amountMinor,
  };
  return Object.keys(faults).find(code => faults[code]);
}

export function place(market, order) {
  order.amountMinor = priceOf(order.lines);
  const refusal = refusalOf(order);
  if (!refusal) {
    Object.assign(order, {
      status: 'placed',
      placedMs: market.nowMs,
      refundedMinor: 0,
      saleMinor: 0,
      repaidMinor: 0,
      wrongCodes: 0,
      pitch: order.merchant.pitch,
      readyByMs: null,
      estimates: 0,
      pickupChanges: 0,
      noShowMs: null,
      requests: [],
      // What the consumer may turn it down for.
      grounds: new Set(),
    });
    order.lines.forEach(line =>
      Object.assign(line, { unitMinor: line.dish.priceMinor, removed: 0 }),
    );
    enter(market, order.consumer, 'orders', -order.amountMinor);
    countIfNew(order, order.consumer, -order.amountMinor);
    market.orders.push(order);
    market.unfinishedOrders.add(order);
  }
  return refusal ?? 'ok';
}

/** Any refund answers a request that waits. */
function payConsumer(market, order, amountMinor) {
  order.refundedMinor += amountMinor;
  credit(market, order.consumer, 'orders', amountMinor);
  countIfNew(order, order.consumer, amountMinor);
  if (isAwaitingRefund(order)) {
    Object.assign(requestOf(order), { status: 'granted', amountMinor });
  }
}

/** What an order held goes to its consumer's shortfalls first. */
export function releaseToConsumer(market, order, amountMinor) {
  payConsumer(market, order, amountMinor);
  makeGood(market, order.consumer, amountMinor);
}

function finish(market, order, status) {
  order.status = status;
  if (status === 'collected') {
    order.saleMinor = amountLeftOf(order);
    credit(market, order.merchant, 'sales', order.saleMinor);
    countIfNew(order, order.merchant, order.saleMinor);
  } else {
    releaseToConsumer(market, order, amountLeftOf(order));
  }
  market.unfinishedOrders.delete(order);
  return 'ok';
}

export function expireIfDue(market, order) {
  if (order.status === 'placed' && market.nowMs >= order.placedMs + 10 * MINUTE_MS) {
    finish(market, order, 'expired');
    countMissed(order.merchant, order);
  }
}

export const expireOrders = market =>
  market.unfinishedOrders.forEach(order => expireIfDue(market, order));

function collect(market, order, rightCode) {
  if (market.nowMs < order.lockedUntilMs) {
    return 'locked';
  }
  if (rightCode) {
    return finish(market, order, 'collected');
  }
  order.wrongCodes += 1;
  if (order.wrongCodes < 5) {
    return 'wrong_code';
  }
  Object.assign(order, { wrongCodes: 0, lockedUntilMs: market.nowMs + 10 * MINUTE_MS });
  return 'locked';
}

export const statusBefore = to => ({ ready: 'accepted', collected: 'ready' })[to] ?? 'placed';

export function move(market, order, to, { rightCode, readyInMinutes }) {
  expireIfDue(market, order);
  if (order.status !== statusBefore(to)) {
    return order.status === to ? 'ok' : 'invalid_state';
  }
  if (isAwaitingRefund(order)) {
    return 'invalid_state: awaits a refund';
  }
  if (to === 'collected') {
    return collect(market, order, rightCode);
  }
  if (to === 'accepted' || to === 'rejected') {
    order.merchant.missed = 0;
  }
  if (to === 'rejected' || to === 'cancelled') {
    return finish(market, order, to);
  }
  order.status = to;
  if (to === 'ready') {
    order.awaitedSinceMs = market.nowMs;
  } else {
    const minutes = readyInMinutes ?? order.merchant.prepMinutes;
    order.acceptedMs = market.nowMs;
    order.readyByMs = minutes && market.nowMs + minutes * MINUTE_MS;
  }
  return 'ok';
}

export function markCollected(market, order) {
  const isInQuestion = order.isInDoubt || isAwaitingRefund(order);
  if (market.unfinishedOrders.has(order) && isOverdue(market, order) && !isInQuestion) {
    finish(market, order, 'collected');
  }
  return order.status === 'collected' ? 'ok' : 'invalid_state';
}

/** A part, or else what a waiting request asks for, or else all that is left. */
export function refund(market, order, partMinor) {
  const leftMinor = amountLeftOf(order);
  const amountMinor =
    partMinor ?? (isAwaitingRefund(order) ? requestOf(order).amountMinor : leftMinor);
  if (leftMinor === 0 || amountMinor > leftMinor) {
    return leftMinor === 0 ? 'unchanged' : 'limit_reached';
  }
  if (order.status !== 'collected') {
    const mayEnd = order.status !== 'placed' && amountMinor === leftMinor;
    return mayEnd ? finish(market, order, 'rejected') : 'invalid_state';
  }
  if (order.consumer.deleted) {
    return 'invalid_state';
  }
  order.repaidMinor += amountMinor;
  const lackingMinor = takeBack(market, order.merchant, 'refunds', amountMinor);
  note(market, order.merchant, 'covered', lackingMinor);
  countIfNew(order, order.merchant, lackingMinor - amountMinor);
  payConsumer(market, order, amountMinor);
  return 'ok';
}
