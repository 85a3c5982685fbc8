/** What the operator does to orders. `externalRef` names the case in the ledger. */
import { canMove, heldMinorOf } from '@vendor-wallet/contract';
import { later } from '../../platform/clock.ts';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import { readUser } from '../identity/index.ts';
import {
  clawBack,
  entriesUnder,
  lockWallets,
  NO_REVERSAL,
  post,
  readWallet,
  refuseBeyond,
  type Reversal,
} from '../ledger/index.ts';
import { COLLECT_WITHIN_HOURS, COLLECT_WITHIN_MS } from './deadlines.ts';
import { numberOf } from './present.ts';
import { changeOrder } from './history.ts';
import { lockOrder } from './queries.ts';
import type { OrderRow } from './tables.ts';
import { moveOrder } from './transition.ts';

async function refundHeld(tx: Tx, order: OrderRow, externalRef: string, amountMinor: number) {
  if (!canMove('forceRefund', order.status)) {
    throw new Refusal(
      'invalid_state',
      'This order has not been accepted. The customer can cancel it, or it expires and is refunded.',
    );
  }
  if (amountMinor < heldMinorOf(order)) {
    throw new Refusal(
      'invalid_state',
      'Until it is collected, an order is refunded only in whole.',
    );
  }
  await moveOrder(tx, { by: 'operator', id: order.id, move: 'forceRefund' }, async () => ({
    externalRef,
    reason: 'Refunded by support.',
  }));
  return { amountMinor, shortfallMinor: 0 };
}

const refundName = (orderId: string, externalRef: string) =>
  `order:${orderId}:refund:${externalRef}`;

async function refundSale(tx: Tx, order: OrderRow, externalRef: string, amountMinor: number) {
  await lockWallets(tx, [order.merchantWalletId, order.consumerWalletId]);
  if ((await readUser(tx, { id: order.consumerId })).deletedAt) {
    throw new Refusal('invalid_state', 'The customer deleted the account, so it takes no refund.');
  }
  const takings = await readWallet(tx, order.merchantWalletId);
  const { legs, shortfallMinor } = clawBack(takings, amountMinor);
  await post(tx, [
    {
      name: refundName(order.id, externalRef),
      type: 'refund',
      legs: [...legs, { walletId: order.consumerWalletId, amountMinor }],
      orderId: order.id,
      externalRef,
      memo: `Order ${numberOf(order)}, ${order.merchantName}`,
    },
  ]);
  await changeOrder(
    tx,
    order,
    { kind: 'refunded', madeBy: 'operator', amountMinor },
    { refundedMinor: order.refundedMinor + amountMinor },
  );
  return { amountMinor, shortfallMinor };
}

/** Refunds an amount, or all that is left. A repeat with the same `externalRef` moves nothing. */
export const refundOrder = (
  ctx: Context,
  orderId: string,
  externalRef: string,
  partMinor?: number,
): Promise<Reversal> =>
  transact(ctx, async tx => {
    const order = await lockOrder(tx, 'operator', orderId);
    const leftMinor = order.totalMinor - order.refundedMinor;
    const earlier = entriesUnder(tx, refundName(order.id, externalRef)).select('id');
    if (leftMinor === 0 || (await earlier.executeTakeFirst())) {
      return NO_REVERSAL;
    }
    const amountMinor = partMinor ?? leftMinor;
    refuseBeyond(leftMinor, amountMinor, tx.settings.currency);
    const refund = order.status === 'collected' ? refundSale : refundHeld;
    return refund(tx, order, externalRef, amountMinor);
  });

/** Pays the merchant for an order that nobody came for. A collected order is left as it is. */
export const markCollected = (ctx: Context, id: string, externalRef: string): Promise<OrderRow> =>
  moveOrder(ctx, { by: 'operator', id, move: 'forceCollect' }, async (tx, order) => {
    const now = tx.clock.now();
    const allowedAt = later(order.acceptedAt ?? now, COLLECT_WITHIN_MS);
    return now >= allowedAt
      ? { externalRef }
      : new Refusal(
          'invalid_state',
          `The customer has ${COLLECT_WITHIN_HOURS} hours from acceptance to collect, until ${allowedAt.toISOString()}.`,
        );
  });
