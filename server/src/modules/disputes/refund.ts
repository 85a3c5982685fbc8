/** Refunds of accepted and collected orders. `externalRef` names the case in the ledger. */
import { canMove, heldMinorOf } from '@vendor-wallet/contract';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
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
import { lockOrder, markRejected, numberOf, recordRefund, type OrderRow } from '../orders/index.ts';
import { refuseMoreThan } from './amounts.ts';

async function refundUnfinished(tx: Tx, order: OrderRow, externalRef: string, amountMinor: number) {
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
  await markRejected(tx, order.id, externalRef);
  return { amountMinor, shortfallMinor: 0 };
}

const refundName = (orderId: string, externalRef: string) =>
  `order:${orderId}:refund:${externalRef}`;

async function refundCollected(tx: Tx, order: OrderRow, externalRef: string, amountMinor: number) {
  await lockWallets(tx, [order.merchantWalletId, order.consumerWalletId]);
  if ((await readUser(tx, { id: order.consumerId })).deletedAt) {
    throw new Refusal('invalid_state', 'The customer deleted the account, so it takes no refund.');
  }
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
    refuseMoreThan(leftMinor, amountMinor, tx.settings.currency);
    const refund = order.status === 'collected' ? refundCollected : refundUnfinished;
    return refund(tx, order, externalRef, amountMinor);
  });
