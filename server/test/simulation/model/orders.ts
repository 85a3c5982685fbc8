import { credit } from './fees.ts';
import { countIfNew, enter, HOUR_MS, MINUTE_MS, note, takeBack } from './market.ts';
import { makeGood } from './shortfalls.ts';

function refusalOf({ consumer, merchant, amountMinor, expectedMinor }) {
  const faults = {
    not_found: merchant.deleted,
    suspended: merchant.feeStatus !== 'active',
    closed: !merchant.isOpen,
    item_unavailable: !merchant.dish.available,
    price_changed: expectedMinor !== amountMinor,
    insufficient_balance: consumer.balanceMinor < amountMinor,
  };
  return Object.keys(faults).find(code => faults[code]);
}

export function place(market, order) {
  order.amountMinor = order.merchant.dish.priceMinor * order.quantity;
  const refusal = refusalOf(order);
  if (!refusal) {
    Object.assign(order, {
      status: 'placed',
      placedMs: market.nowMs,
      refundedMinor: 0,
      wrongCodes: 0,
    });
    enter(market, order.consumer, 'orders', -order.amountMinor);
    countIfNew(order, order.consumer, -order.amountMinor);
    market.orders.push(order);
    market.unfinishedOrders.add(order);
  }
  return refusal ?? 'ok';
}

function finish(market, order, status) {
  order.status = status;
  order.refundedMinor = status === 'collected' ? 0 : order.amountMinor;
  if (status === 'collected') {
    credit(market, order.merchant, 'sales', order.amountMinor);
    countIfNew(order, order.merchant, order.amountMinor);
  } else {
    credit(market, order.consumer, 'orders', order.amountMinor);
    countIfNew(order, order.consumer, order.amountMinor);
  }
  makeGood(market, order.consumer, order.refundedMinor);
  market.unfinishedOrders.delete(order);
  return 'ok';
}

function expireIfDue(market, order) {
  if (order.status === 'placed' && market.nowMs >= order.placedMs + 10 * MINUTE_MS) {
    finish(market, order, 'expired');
    order.merchant.missed += 1;
    order.merchant.isOpen &&= order.merchant.missed < 3;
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

export function move(market, order, to, rightCode) {
  expireIfDue(market, order);
  if (order.status !== statusBefore(to)) {
    return order.status === to ? 'ok' : 'invalid_state';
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
  order.acceptedMs ??= market.nowMs;
  return 'ok';
}

export function markCollected(market, order) {
  const isOverdue = market.nowMs >= order.acceptedMs + 12 * HOUR_MS;
  if (market.unfinishedOrders.has(order) && isOverdue && !order.isInDoubt) {
    finish(market, order, 'collected');
  }
  return order.status === 'collected' ? 'ok' : 'invalid_state';
}

export function refund(market, order, partMinor) {
  const leftMinor = order.amountMinor - order.refundedMinor;
  const amountMinor = partMinor ?? leftMinor;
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
  order.refundedMinor += amountMinor;
  const lackingMinor = takeBack(market, order.merchant, 'refunds', amountMinor);
  note(market, order.merchant, 'covered', lackingMinor);
  credit(market, order.consumer, 'orders', amountMinor);
  countIfNew(order, order.merchant, lackingMinor - amountMinor);
  countIfNew(order, order.consumer, amountMinor);
  return 'ok';
}
