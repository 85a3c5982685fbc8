/** Refunds of accepted and collected orders. `externalRef` names the case in the ledger. */
import { canMove, heldMinorOf, refundableMinorOf } from '@vendor-wallet/contract';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import { resolveCases } from '../cases/index.ts';
import { recordCoveredRefund } from '../earnings/index.ts';
import { readUser } from '../identity/index.ts';
import {
  clawBack,
  entriesUnder,
  lockWallets,
  NO_REVERSAL,
  post,
  readWallet,
  type Reversal,
} from '../ledger/index.ts';
import {
  lockOrder,
  markRejected,
  numberOf,
  recordRefund,
  waitingRequestOf,
  type OrderRow,
} from '../orders/index.ts';
import { refuseMoreThan } from './amounts.ts';

export function refuseUnlessWhole(unfinished: OrderRow, amountMinor: number): void {
  if (amountMinor < heldMinorOf(unfinished)) {
    throw new Refusal(
      'invalid_state',
      'Until it is collected, an order is refunded only in whole.',
    );
  }
}

async function refundUnfinished(tx: Tx, order: OrderRow, externalRef: string, amountMinor: number) {
  if (!canMove('forceRefund', order.status)) {
    throw new Refusal(
      'invalid_state',
      'This order has not been accepted. The customer can cancel it, or it expires and is refunded.',
    );
  }
  refuseUnlessWhole(order, amountMinor);
  await markRejected(tx, order.id, externalRef);
  return { amountMinor, shortfallMinor: 0 };
}

const refundName = (orderId: string, externalRef: string) =>
  `order:${orderId}:refund:${externalRef}`;

/** Deleting an account takes its wallet's lock, so the consumer stays for this transaction. */
export async function lockBothWallets(tx: Tx, order: OrderRow): Promise<void> {
  await lockWallets(tx, [order.merchantWalletId, order.consumerWalletId]);
  if ((await readUser(tx, { id: order.consumerId })).deletedAt) {
    throw new Refusal('invalid_state', 'The customer deleted the account, so it takes no refund.');
  }
}

async function refundCollected(tx: Tx, order: OrderRow, externalRef: string, amountMinor: number) {
  await lockBothWallets(tx, order);
  const merchantWallet = await readWallet(tx, order.merchantWalletId);
  const { legs, shortfallMinor } = clawBack(merchantWallet, amountMinor);
  const name = refundName(order.id, externalRef);
  await post(tx, [
    {
      name,
      type: 'refund',
      reason: {
        code: 'sale_refunded',
        orderNumber: numberOf(order),
        merchantName: order.merchantName,
      },
      legs: [...legs, { walletId: order.consumerWalletId, amountMinor }],
      orderId: order.id,
      externalRef,
    },
  ]);
  if (shortfallMinor > 0) {
    const { id: orderId, merchantId } = order;
    await recordCoveredRefund(tx, {
      transfer: name,
      merchantId,
      orderId,
      amountMinor: shortfallMinor,
    });
  }
  await recordRefund(tx, order, amountMinor);
  await resolveCases(tx, { orderId: order.id, kind: 'order_refund' }, 'It was refunded.');
  return { amountMinor, shortfallMinor };
}

/**
 * Refunds an amount, or else what a waiting request asks for, or else all that is left. That answers
 * such a request. A repeat with the same `externalRef` moves nothing.
 */
export const refundOrder = (
  ctx: Context,
  orderId: string,
  externalRef: string,
  partMinor?: number,
): Promise<Reversal> =>
  transact(ctx, async tx => {
    const order = await lockOrder(tx, 'operator', orderId);
    const leftMinor = refundableMinorOf(order);
    const earlier = entriesUnder(tx, refundName(order.id, externalRef)).select('id');
    if (leftMinor === 0 || (await earlier.executeTakeFirst())) {
      return NO_REVERSAL;
    }
    const amountMinor = partMinor ?? waitingRequestOf(order)?.amountMinor ?? leftMinor;
    refuseMoreThan(leftMinor, amountMinor, tx.settings.currency);
    const refund = order.status === 'collected' ? refundCollected : refundUnfinished;
    return refund(tx, order, externalRef, amountMinor);
  });
