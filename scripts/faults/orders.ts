/** An order from payment to its end. Each change that is acknowledged goes into the journal. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { routes, type Order } from '@vendor-wallet/contract';
import type { Merchant, Person } from './actions.ts';
import { PRICE_MINOR, REPAID_MINOR, type Journal, type OrderEntry } from './journal.ts';

interface Trade {
  journal: Journal;
  consumer: Person;
  merchant: Merchant;
  placed: Order;
  entry: OrderEntry;
}

const MOVES = {
  accepted: routes.acceptOrder,
  ready: routes.readyOrder,
  collected: routes.collectOrder,
  rejected: routes.rejectOrder,
  cancelled: routes.cancelOrder,
};

const moveTo = (status: keyof typeof MOVES) => async (trade: Trade) => {
  const { id, pickupCode: code } = trade.placed;
  const move = MOVES[status];
  assert(code);
  const mover = move.access === 'consumer' ? trade.consumer : trade.merchant;
  if (await mover.call(move, { params: { id }, body: { code } })) {
    trade.entry.status = status;
  }
};

/** It names no count that it expects, so only its key keeps a repeat from taking another off. */
async function takeOneOff({ journal, merchant, placed: { id, lines }, entry }: Trade) {
  const key = randomUUID();
  const body = { lines: lines.map(line => ({ lineId: line.id, quantity: 1 })) };
  if (await merchant.call(routes.removeItems, { params: { id }, key, body })) {
    journal.removals.set(key, { orderId: id, amountMinor: PRICE_MINOR });
    entry.saleMinor -= PRICE_MINOR;
  }
}

/** Each request is granted: at once, or by the operator at the end of the run. */
async function askRefund(trade: Trade, by: 'consumer' | 'merchant', amountMinor?: number) {
  const key = randomUUID();
  const { id } = trade.placed;
  const input = { params: { id }, key, body: { amountMinor } };
  const isAsked = Boolean(await trade[by].call(routes.requestOrderRefund, input));
  if (isAsked) {
    trade.journal.refundRequests.set(key, { orderId: id });
  }
  return isAsked;
}

const askToEnd = (by: 'consumer' | 'merchant') => async (trade: Trade) => {
  if (await askRefund(trade, by)) {
    trade.entry.status = 'rejected';
  }
};

async function repay(trade: Trade) {
  if (await askRefund(trade, 'merchant', REPAID_MINOR)) {
    trade.entry.repaidMinor += REPAID_MINOR;
  }
}

type OrderPath = ((trade: Trade) => Promise<void>)[];

const accept = moveTo('accepted');
const HAND_OVER = [moveTo('ready'), moveTo('collected')];
export const SALE: OrderPath = [accept, ...HAND_OVER];

/** A path goes on after a refusal, so an accepted order is handed over unless its refund was asked for. */
export const ORDER_PATHS: OrderPath[] = [
  SALE,
  SALE,
  [moveTo('rejected')],
  [moveTo('cancelled')],
  [],
  [takeOneOff],
  [takeOneOff, moveTo('cancelled')],
  [accept, takeOneOff, ...HAND_OVER],
  [accept, takeOneOff, askToEnd('consumer'), ...HAND_OVER],
  [accept, askToEnd('merchant'), ...HAND_OVER],
  [...SALE, repay],
];

/** Gives whether the order was collected. */
export async function buy(
  journal: Journal,
  consumer: Person,
  merchant: Merchant,
  quantity: number,
  path: OrderPath,
): Promise<boolean> {
  const key = randomUUID();
  const { merchantId, walletId, menuItemId } = merchant;
  const body = { merchantId, lines: [{ menuItemId, quantity }] };
  const placed = await consumer.call(routes.placeOrder, { key, body });
  if (!placed) {
    return false;
  }
  const entry: OrderEntry = {
    id: placed.id,
    walletId: consumer.walletId,
    to: { merchantId, walletId },
    amountMinor: quantity * PRICE_MINOR,
    saleMinor: quantity * PRICE_MINOR,
    repaidMinor: 0,
    status: 'expired',
  };
  for (const change of path) {
    await change({ journal, consumer, merchant, placed, entry });
  }
  journal.orders.set(key, entry);
  return entry.status === 'collected';
}
