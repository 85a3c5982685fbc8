/** Refunds that the platform bore, in part or whole, because the merchant's balance lacked them. */
import type { CoveredRefund } from '@vendor-wallet/contract';
import type { Context, Tx } from '../../platform/context.ts';
import { numberOf } from '../orders/index.ts';
import type { NewCoveredRefund } from './tables.ts';

/** Call it in the transaction that posts the refund. */
export async function recordCoveredRefund(tx: Tx, refund: NewCoveredRefund): Promise<void> {
  await tx.db
    .insertInto('coveredRefunds')
    .values({ ...refund, createdAt: tx.clock.now() })
    .execute();
}

/** Oldest first. */
export async function coveredRefundsOf(
  { db }: Context,
  merchantId: string,
  from: Date,
  until: Date,
): Promise<CoveredRefund[]> {
  const refunds = await db
    .selectFrom('coveredRefunds as refund')
    .innerJoin('orders', 'orders.id', 'refund.orderId')
    .select(['orderId', 'amountMinor', 'createdAt', 'seq', 'ticket'])
    .where('refund.merchantId', '=', merchantId)
    .where('createdAt', '>=', from)
    .where('createdAt', '<', until)
    .orderBy('createdAt')
    .orderBy('seq')
    .execute();
  return refunds.map(({ orderId, amountMinor, createdAt, ...order }) => ({
    orderId,
    orderNumber: numberOf(order),
    amountMinor,
    createdAt: createdAt.toISOString(),
  }));
}
