/** What the daily fee is, and is going to be. */
import type { Config, FeeRise } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { firstFeeDateAfter } from './calendar.ts';

export type Rates = Pick<Config, 'dailyFeeMinor' | 'feeRise'>;

/** For a row of `fee_schedules`: the later of its own waiver and everybody's. */
export const WAIVED_UNTIL = sql<string | null>`greatest(
  fee_schedules.waived_until, (select waived_until from fee_terms))`;

/** For the same row: what its next date costs, by when that falls due. Zero if it is waived. */
export const NEXT_FEE_MINOR = sql<number>`case when next_date <= ${WAIVED_UNTIL} then 0 else (
  select amount_minor from fee_rates where starts_at < charge_at order by starts_at desc limit 1) end`;

export async function readRates({ db, clock }: Context): Promise<Rates> {
  const rates = await db.selectFrom('feeRates').selectAll().orderBy('startsAt', 'desc').execute();
  const now = clock.now();
  const inForce = rates.find(({ startsAt }) => startsAt < now);
  const rise = rates.find(({ startsAt }) => startsAt >= now);
  if (!inForce) {
    throw new Error('No daily fee is on record. A server sets one as it starts.');
  }
  return {
    dailyFeeMinor: inForce.amountMinor,
    feeRise: rise ? { amountMinor: rise.amountMinor, startsAt: rise.startsAt.toISOString() } : null,
  };
}

/** A rise as the stalls of one zone meet it. */
export const riseIn = (rise: NonNullable<Rates['feeRise']>, zone: string): FeeRise => ({
  ...rise,
  firstDate: firstFeeDateAfter(new Date(rise.startsAt), zone),
});
