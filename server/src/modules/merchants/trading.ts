import { EXPIRIES_TO_CLOSE, resumesAt, tradingStatuses } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import { DateTime } from 'luxon';
import type { Context, Tx } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import { CLOSED, switchAt } from './open-switch.ts';
import type { MerchantRow } from './tables.ts';

export type TradingFacts = Pick<MerchantRow, 'isOpen' | 'openUntil' | 'pausedUntil' | 'feeStatus'>;

/** Why a merchant takes no new orders, or null if it does. */
export function whyNotTrading(merchant: TradingFacts, { settings, clock }: Context) {
  if (!tradingStatuses(settings).includes(merchant.feeStatus)) {
    return 'suspended';
  }
  const { isOpen, pausedUntil } = switchAt(merchant, clock.now());
  return isOpen && !pausedUntil ? null : 'closed';
}

export function refuseUnlessTrading(
  merchant: TradingFacts & Pick<MerchantRow, 'timeZone'>,
  ctx: Context,
): void {
  const code = whyNotTrading(merchant, ctx);
  const resumes = code === 'closed' && resumesAt(switchAt(merchant, ctx.clock.now()));
  if (resumes) {
    const local = DateTime.fromJSDate(resumes, { zone: merchant.timeZone }).setLocale('en-US');
    throw new Refusal(code, `This vendor has paused orders until ${local.toFormat('h:mm a')}.`);
  }
  if (code) {
    throw new Refusal(code);
  }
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
    .set({ missedOrders: sql`missed_orders + 1` })
    .where('id', '=', merchantId)
    .where(eb => eb('openedAt', 'is', null).or('openedAt', '<=', placedAt))
    .returningAll()
    .executeTakeFirst();
  if (
    counted &&
    counted.missedOrders >= EXPIRIES_TO_CLOSE &&
    switchAt(counted, tx.clock.now()).isOpen
  ) {
    await tx.db
      .updateTable('merchants')
      .set({ ...CLOSED, version: counted.version + 1 })
      .where('id', '=', merchantId)
      .execute();
  }
}

/** Also gives the usual preparation time, which accepting needs, in the same round trip. */
export const resetMissedOrders = (tx: Tx, merchantId: string) =>
  tx.db
    .with('reset', db =>
      db
        .updateTable('merchants')
        .set({ missedOrders: 0 })
        .where('id', '=', merchantId)
        .where('missedOrders', '>', 0),
    )
    .selectFrom('merchants')
    .select('prepMinutes')
    .where('id', '=', merchantId)
    .executeTakeFirstOrThrow();
