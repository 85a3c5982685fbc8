import {
  canRemoveItems,
  isUnfinished,
  linesLeftOf,
  priceLeftMinorOf,
  quantityLeftOf,
  routes,
  type OrderLine,
  type Removal,
} from '@vendor-wallet/contract';
import { hint } from '../../platform/bus.ts';
import type { Context, Tx } from '../../platform/context.ts';
import { hashRequest, replay } from '../../platform/idempotency.ts';
import { invalidField, Refusal } from '../../platform/refusal.ts';
import { refuseIfWithdrawn } from '../keys/index.ts';
import { legsOf, lockWallets, post } from '../ledger/index.ts';
import { markSoldOut } from '../merchants/index.ts';
import { recoverShortfalls } from '../topups/index.ts';
import { asJson, changeOrder, type OrderWithHistory } from './history.ts';
import { linesOf } from './present.ts';
import { readOrder, type Party } from './queries.ts';
import { refundAwaited } from './refund-request.ts';
import type { OrderRow, RemovalRow } from './tables.ts';
import { withLockedOrder } from './transition.ts';

export const findRemovalByKey = ({ db }: Context, merchantWalletId: string, key: string) =>
  db
    .selectFrom('orderRemovals')
    .selectAll()
    .where(eb => eb.and({ merchantWalletId, idempotencyKey: key }))
    .executeTakeFirst();

const notOpenToRemoval = ({ status }: OrderRow) =>
  isUnfinished(status)
    ? refundAwaited()
    : new Refusal('invalid_state', `This order is ${status}, so nothing can be taken off it.`);

/** The order's lines as they would be afterwards, unless the removal does not fit them. */
function linesAfter(order: OrderRow, { lines: wanted, reason }: Removal): OrderLine[] {
  const lines = linesOf(order);
  for (const [index, { lineId, quantity, expectedQuantityLeft }] of wanted.entries()) {
    const line = lines.find(({ id }) => id === lineId);
    if (!line) {
      throw invalidField(`lines.${index}.lineId`, 'Name only lines of this order.');
    }
    const left = quantityLeftOf(line);
    const whatIsLeft = `This order has ${left || 'none'} left of ${line.nameSnapshot}.`;
    if ((expectedQuantityLeft ?? left) !== left) {
      throw new Refusal(
        'invalid_state',
        `Some were taken off already, so nothing more was. ${whatIsLeft}`,
      );
    }
    if (quantity > left) {
      throw invalidField(`lines.${index}.quantity`, whatIsLeft);
    }
    line.removedQuantity += quantity;
    line.removedReason = reason || line.removedReason;
  }
  if (linesLeftOf({ lines }).length === 0) {
    const instead = order.status === 'placed' ? 'reject it' : 'ask for a refund';
    throw new Refusal(
      'invalid_state',
      `At least one item must stay on the order. If you can make none of it, ${instead}.`,
    );
  }
  return lines;
}

async function markDishesSoldOut(tx: Tx, order: OrderRow, removal: Removal) {
  const dishIds = order.lines
    .filter(({ id }) => removal.lines.some(({ lineId }) => lineId === id))
    .map(({ menuItemId }) => menuItemId);
  await markSoldOut(tx, order.merchantId, dishIds);
  hint(tx, order.merchantUserId, 'stall');
}

/** The merchant's wallet gains and loses nothing, but a withdrawal of the key takes its lock. */
async function recordAndRefund(tx: Tx, order: OrderRow, removal: RemovalRow) {
  const { consumerWalletId: walletId, merchantWalletId, merchantName } = order;
  const { idempotencyKey: key, amountMinor, version } = removal;
  await lockWallets(tx, [walletId, merchantWalletId]);
  await refuseIfWithdrawn(tx, { walletId: merchantWalletId, path: routes.removeItems.path, key });
  const recorded = await tx.db
    .insertInto('orderRemovals')
    .values({ ...removal, lines: asJson(removal.lines) })
    .onConflict(conflict => conflict.constraint('one_removal_per_key').doNothing())
    .returning('version')
    .executeTakeFirst();
  // The order's lock keeps out a repeat, so the key has just been used on another order.
  if (!recorded) {
    throw new Refusal('idempotency_mismatch');
  }
  const name = `order:${order.id}:removal:${version}`;
  await post(tx, [
    {
      name,
      type: 'refund',
      reason: { code: 'items_removed', merchantName },
      legs: legsOf(amountMinor, { from: { account: 'held_orders' }, to: { walletId } }),
      orderId: order.id,
    },
  ]);
  await recoverShortfalls(tx, walletId, amountMinor, name);
}

/** Takes items off an unfinished order, and refunds their price from what it holds. */
export const removeItems = (
  ctx: Context,
  { by, id, key, body }: { by: Party; id: string; key: string; body: Removal },
): Promise<OrderWithHistory> =>
  withLockedOrder<OrderWithHistory>(ctx, { by, id }, async (tx, order) => {
    const { merchantWalletId } = order;
    const requestHash = hashRequest({ id, body });
    const earlier = await findRemovalByKey(tx, merchantWalletId, key);
    if (earlier) {
      replay(earlier, requestHash);
      return readOrder(tx, by, id);
    }
    if (!canRemoveItems(order)) {
      return notOpenToRemoval(order);
    }
    const lines = linesAfter(order, body);
    const amountMinor = priceLeftMinorOf({ lines: linesOf(order) }) - priceLeftMinorOf({ lines });
    if (body.soldOut) {
      await markDishesSoldOut(tx, order, body);
    }
    await recordAndRefund(tx, order, {
      orderId: id,
      version: order.version + 1,
      merchantWalletId,
      idempotencyKey: key,
      requestHash,
      lines: body.lines.map(({ lineId, quantity }) => ({ lineId, quantity })),
      amountMinor,
    });
    return changeOrder(
      tx,
      order,
      { kind: 'items_removed', madeBy: 'merchant', amountMinor },
      {
        lines: lines.map(({ orderId, ...stored }) => stored),
        refundedMinor: order.refundedMinor + amountMinor,
      },
    );
  });
