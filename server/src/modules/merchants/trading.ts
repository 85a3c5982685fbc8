import { EXPIRIES_TO_CLOSE, tradingStatuses } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import { hint } from '../../platform/bus.ts';
import type { Context, Tx } from '../../platform/context.ts';
import type { MerchantRow } from './tables.ts';

export type TradingFacts = Pick<MerchantRow, 'isOpen' | 'openUntil' | 'pausedUntil' | 'feeStatus'>;

/** Why a merchant takes no new orders, or null if it does. */
export function whyNotTrading(
  { isOpen, openUntil, pausedUntil, feeStatus }: TradingFacts,
  { settings, clock }: Context,
) {
  if (!tradingStatuses(settings).includes(feeStatus)) {
    return 'suspended';
  }
  const now = clock.now();
  const isPastClosing = openUntil !== null && openUntil <= now;
  const isPaused = pausedUntil !== null && pausedUntil > now;
  return isOpen && !isPastClosing && !isPaused ? null : 'closed';
}

/** The same rule as a condition on `merchants`, for search and for the guard on a new order. */
export function isTrading({ settings, clock }: Context) {
  const now = clock.now();
  return sql<boolean>`is_open and fee_status in (${sql.join(tradingStatuses(settings).map(sql.lit))})
    and (open_until <= ${now} or paused_until > ${now}) is not true`;
}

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
