/** Items taken off an order. A removal's `lines` name the order's by their `place` in it. */
import { expireIfDue, isAwaitingRefund, quantityLeftOf, releaseToConsumer } from './orders.ts';

const isQuantity = quantity => Number.isInteger(quantity) && quantity >= 1 && quantity <= 20;

const isWellFormed = ({ lines }) =>
  lines.length > 0 &&
  lines.every(({ quantity }) => isQuantity(quantity)) &&
  new Set(lines.map(({ place }) => place)).size === lines.length;

function misfitOf(order, { place, quantity, expectedLeft }) {
  if (!order.lines[place]) {
    return 'invalid_request: foreign line';
  }
  const left = quantityLeftOf(order.lines[place]);
  if (expectedLeft !== undefined && expectedLeft !== left) {
    return 'invalid_state: stale count';
  }
  return quantity > left && 'invalid_request: too many';
}

function refusalOf(market, order, { key, lines }) {
  const misfit = lines.map(line => misfitOf(order, line)).find(Boolean);
  const total = (all, quantityOf) => all.reduce((sum, line) => sum + quantityOf(line), 0);
  const faults = {
    'invalid_state: ended': !market.unfinishedOrders.has(order),
    'invalid_state: awaits a refund': isAwaitingRefund(order),
    [misfit]: misfit,
    'invalid_state: nothing would stay':
      total(lines, line => line.quantity) >= total(order.lines, quantityLeftOf),
    'invalid_state: withdrawn': order.merchant.withdrawnKeys.has(key),
  };
  return Object.keys(faults).find(outcome => faults[outcome]);
}

/** Only a removal that took effect uses its key up. */
export function takeOff(market, order, removal) {
  const { key, lines, soldOut } = removal;
  const { usedKeys } = order.merchant;
  if (!isWellFormed(removal)) {
    return 'invalid_request: malformed';
  }
  expireIfDue(market, order);
  const content = JSON.stringify([order.key, lines, soldOut]);
  if (usedKeys.has(key)) {
    return usedKeys.get(key) === content ? 'ok: repeat' : 'idempotency_mismatch';
  }
  const refusal = refusalOf(market, order, removal);
  if (refusal) {
    return refusal;
  }

  usedKeys.set(key, content);
  order.grounds.add('items');
  let amountMinor = 0;
  for (const { place, quantity } of lines) {
    const line = order.lines[place];
    line.removed += quantity;
    line.dish.available &&= !soldOut;
    amountMinor += quantity * line.unitMinor;
  }
  const wasShort = order.consumer.shortfalls.size > 0;
  releaseToConsumer(market, order, amountMinor);
  if (wasShort) {
    return 'ok: to a shortfall';
  }
  return soldOut ? 'ok: sold out' : 'ok';
}

export function withdrawKey({ usedKeys, withdrawnKeys }, key) {
  if (usedKeys.has(key)) {
    return 'unchanged';
  }
  withdrawnKeys.add(key);
  return 'ok';
}
