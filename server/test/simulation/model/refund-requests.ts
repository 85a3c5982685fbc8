/** Requests to refund an order, from either side. An order's last one is the one that counts. */
import { sumOf } from './market.ts';
import { amountLeftOf, expireIfDue, isAwaitingRefund, refund, requestOf } from './orders.ts';

export const ordersAwaitingRefund = market => market.askedOrders.filter(isAwaitingRefund);

/** With no key, the same words and amount are a repeat, unless they were declined. */
function repeatOf(order, { by, key, partMinor, reason }) {
  const isAlike = earlier =>
    earlier.order === order && earlier.partMinor === partMinor && earlier.reason === reason;
  const sent = order[by].refundRequests;
  const earlier = sent.find(one =>
    key ? one.key === key : isAlike(one) && one.status !== 'declined',
  );
  return earlier && (isAlike(earlier) ? 'ok: repeat' : 'idempotency_mismatch');
}

/** Items taken off are a ground until the order is ready, and a moved pickup until it ends. */
export const mayTurnDown = ({ status, grounds }) =>
  (status === 'accepted' && grounds.size > 0) || (status === 'ready' && grounds.has('pickup'));

function refusalOf(order, { by, partMinor, expectedCollected }) {
  const isCollected = order.status === 'collected';
  const leftMinor = amountLeftOf(order);
  const faults = {
    'invalid_state: one waits': isAwaitingRefund(order),
    'invalid_state: not accepted': order.status === 'placed',
    'invalid_state: all refunded': leftMinor === 0,
    'invalid_state: no ground': by === 'consumer' && !mayTurnDown(order),
    'invalid_state: stale status': expectedCollected === !isCollected,
    'limit_reached: too often': order.requests.filter(one => one.by === by).length >= 10,
    'limit_reached: too much': partMinor > leftMinor,
    'invalid_state: only in whole': !isCollected && partMinor < leftMinor,
    'invalid_state: consumer gone': order.consumer.deleted,
  };
  return Object.keys(faults).find(outcome => faults[outcome]);
}

/** The standing approval never costs the platform, and waits for `recover` after a restore. */
function whyItWaits(market, { status, merchant }, amountMinor) {
  const reasons = {
    'for the operator': !market.hasStandingApproval,
    'after a restore': market.isPaused,
    'for a shortfall':
      status === 'collected' &&
      (merchant.shortfalls.size > 0 || merchant.balanceMinor < amountMinor),
  };
  return Object.keys(reasons).find(reason => reasons[reason]);
}

export function requestRefund(market, order, asked) {
  if (asked.partMinor < 1) {
    return 'invalid_request';
  }
  expireIfDue(market, order);
  const outcome = repeatOf(order, asked) ?? refusalOf(order, asked);
  if (outcome) {
    return outcome;
  }

  const amountMinor = asked.partMinor ?? amountLeftOf(order);
  const request = { ...asked, order, amountMinor, status: 'waiting' };
  order[asked.by].refundRequests.push(request);
  if (order.requests.push(request) === 1) {
    market.askedOrders.push(order);
  }
  if (asked.by === 'consumer') {
    order.grounds.clear();
  }
  const wait = whyItWaits(market, order, amountMinor);
  if (wait) {
    return `ok: waits ${wait}`;
  }
  refund(market, order);
  return order.status === 'collected' ? 'ok: repaid at once' : 'ok: rejected at once';
}

export function declineRequest(market, order) {
  if (!isAwaitingRefund(order)) {
    return 'unchanged';
  }
  requestOf(order).status = 'declined';
  order.awaitedSinceMs = market.nowMs;
  return 'ok';
}

/** Oldest order first, which decides whose refund a merchant's balance falls short of. */
export function grantRequests(market) {
  const { lostMinor } = market;
  const orders = market.orders.filter(isAwaitingRefund);
  orders.forEach(order => refund(market, order));
  if (orders.length === 0) {
    return 'unchanged';
  }
  return market.lostMinor > lostMinor ? 'ok: at a loss' : 'ok';
}

export const ordersAwaitingRefundOf = (market, person) =>
  ordersAwaitingRefund(market).filter(order => order[person.role] === person);

export const askedMinorOf = (market, person) =>
  sumOf(ordersAwaitingRefundOf(market, person).map(requestOf));
