import { EXPIRIES_TO_CLOSE, tradingStatuses } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import { hint } from '../../platform/bus.ts';
import type { Tx } from '../../platform/context.ts';
import type { Settings } from '../../platform/settings.ts';
import type { MerchantRow } from './tables.ts';

/** Why a merchant takes no new orders, or null if it does. */
export function whyNotTrading(
  merchant: Pick<MerchantRow, 'isOpen' | 'feeStatus'>,
  settings: Settings,
) {
  if (!tradingStatuses(settings).includes(merchant.feeStatus)) {
    return 'suspended';
  }
  return merchant.isOpen ? null : 'closed';
}

/** The same rule as a condition on `merchants`, for search and for the guard on a new order. */
export const isTrading = (settings: Settings) =>
  sql<boolean>`is_open and fee_status in (${sql.join(tradingStatuses(settings).map(sql.lit))})`;

/**
 * Closes a merchant who keeps missing orders, so that consumers stop waiting. An order from before
 * the merchant last opened says nothing about now, and is not counted.
 */
export async function countMissedOrder(
  tx: Tx,
  { merchantId, placedAt }: { merchantId: string; placedAt: Date },
): Promise<void> {
  const counted = await tx.db
    .updateTable('merchants')
    .set({
      missedOrders: sql`missed_orders + 1`,
      isOpen: sql`is_open and missed_orders + 1 < ${EXPIRIES_TO_CLOSE}`,
    })
    .where('id', '=', merchantId)
    .where(eb => eb('openedAt', 'is', null).or('openedAt', '<=', placedAt))
    .returning('userId')
    .executeTakeFirst();
  if (counted) {
    hint(tx, counted.userId, 'stall');
  }
}

export async function resetMissedOrders(tx: Tx, merchantId: string): Promise<void> {
  await tx.db
    .updateTable('merchants')
    .set({ missedOrders: 0 })
    .where('id', '=', merchantId)
    .where('missedOrders', '>', 0)
    .execute();
}
