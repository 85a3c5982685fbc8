/** When and where an order is collected. None of this moves money. */
import { MINUTE_MS } from './market.ts';
import { expireIfDue, isAwaitingRefund, isOverdue, markCollected } from './orders.ts';

/** Of an order's estimate, and of its pickup. */
const MAX_CHANGES = 20;

const minuteOf = atMs => Math.floor(atMs / MINUTE_MS);

export function setEstimate(market, order, minutes) {
  if (minutes < 1 || minutes > 240) {
    return 'invalid_request';
  }
  expireIfDue(market, order);
  if (order.status !== 'accepted' || isAwaitingRefund(order)) {
    return 'invalid_state';
  }
  const readyByMs = market.nowMs + minutes * MINUTE_MS;
  if (minuteOf(readyByMs) !== minuteOf(order.readyByMs)) {
    if (order.estimates === MAX_CHANGES) {
      return 'invalid_state';
    }
    order.estimates += 1;
    order.readyByMs = readyByMs;
  }
  return 'ok';
}

/** The consumer's time starts anew when the pickup moves, and when a refund request is declined. */
export const noShowFromMs = order => order.awaitedSinceMs + 20 * MINUTE_MS;

export function markNoShow(market, order) {
  expireIfDue(market, order);
  if (order.noShowMs) {
    return 'ok: repeat';
  }
  if (order.status !== 'ready' || isAwaitingRefund(order)) {
    return 'invalid_state';
  }
  if (market.nowMs < noShowFromMs(order)) {
    return 'invalid_state: too early';
  }
  Object.assign(order, { noShowMs: market.nowMs, hasCase: true });
  return 'ok';
}

const isSamePitch = (one, other) =>
  one.addressText === other.addressText && one.spot === other.spot;

/** `seen` is where the merchant takes the stall to be. */
export function movePickup(market, order, seen) {
  const { pitch } = order.merchant;
  expireIfDue(market, order);
  if (!market.unfinishedOrders.has(order)) {
    return 'invalid_state';
  }
  if (isSamePitch(order.pitch, seen ?? pitch)) {
    return 'ok: already there';
  }
  if (isAwaitingRefund(order)) {
    return 'invalid_state';
  }
  if (!isSamePitch(pitch, seen ?? pitch)) {
    return 'place_changed';
  }
  if (order.pickupChanges === MAX_CHANGES) {
    return 'invalid_state';
  }
  order.pickupChanges += 1;
  const isReworded = order.pitch.spot === pitch.spot;
  order.pitch = pitch;
  if (isReworded) {
    return 'ok: reworded';
  }
  const outcome = order.noShowMs ? 'ok: ends a no-show' : 'ok';
  Object.assign(order, { noShowMs: null, awaitedSinceMs: market.nowMs });
  order.grounds.add('pickup');
  return outcome;
}

const overdueOrders = market =>
  [...market.unfinishedOrders].filter(order => isOverdue(market, order));

/** It is the case that a no-show opens, so an order never has two. */
export function flagOverdue(market) {
  overdueOrders(market).forEach(order => (order.hasCase ||= !isAwaitingRefund(order)));
}

export function collectOverdue(market) {
  const outcomes = overdueOrders(market).map(order => markCollected(market, order));
  const outcome = outcomes.includes('ok') ? 'ok' : 'unchanged';
  return outcomes.every(one => one === 'ok') ? outcome : `${outcome}: some skipped`;
}
