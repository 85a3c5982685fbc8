/** A lower fee applies at the next charge, and a higher one a week after merchants are told. */
import { FEE_RISE_NOTICE_DAYS, formatMoney } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import { DAY_MS, later } from '../../platform/clock.ts';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { tableOf, waitingForLocks } from '../../platform/database/index.ts';
import { addToTrail, lockTrail } from '../cases/index.ts';
import { queueNotices, queueNoticesFrom, type RateNotice } from '../notices/index.ts';
import { readRates, riseIn, type Rates } from './rates.ts';
import { zonesInUse } from './schedule.ts';
import type { BilledMerchant } from './tables.ts';

const rateNotice = (before: Rates, after: Rates, zone: string): RateNotice => ({
  kind: 'rate_changed',
  feeMinor: after.dailyFeeMinor,
  rise: after.feeRise && riseIn(after.feeRise, zone),
  earlierFeeMinor: before.dailyFeeMinor,
  earlierRiseMinor: before.feeRise?.amountMinor ?? null,
});

/** A database from before rates were stored goes on from the fee that it last charged. */
export async function ensureFirstRate({ db }: Tx, otherwiseMinor: number) {
  if (await db.selectFrom('feeRates').select('startsAt').executeTakeFirst()) {
    return;
  }
  const last = await db
    .selectFrom('dailyFees')
    .select('amountMinor')
    .orderBy('date', 'desc')
    .orderBy('amountMinor')
    .limit(1)
    .executeTakeFirst();
  const amountMinor = last?.amountMinor ?? otherwiseMinor;
  await db
    .insertInto('feeRates')
    .values({ startsAt: new Date(0), amountMinor })
    .execute();
}

/** At most one rise is ever coming, so a change takes the place of any that was. */
async function rewriteRates(
  { db, clock }: Tx,
  before: Rates,
  amountMinor: number,
  atOnce: boolean,
) {
  const { dailyFeeMinor, feeRise } = before;
  const now = clock.now();
  await db.deleteFrom('feeRates').where('startsAt', '>=', now).execute();
  if (atOnce) {
    await db.updateTable('feeRates').set({ amountMinor }).execute();
  } else if (amountMinor <= dailyFeeMinor) {
    // Past rates too, as the next charge may be for a night that was missed.
    await db
      .updateTable('feeRates')
      .set({ amountMinor })
      .where('amountMinor', '>', amountMinor)
      .execute();
  } else {
    const wasToldOfMore = feeRise && feeRise.amountMinor > amountMinor;
    const startsAt = wasToldOfMore
      ? new Date(feeRise.startsAt)
      : later(now, FEE_RISE_NOTICE_DAYS * DAY_MS);
    await db.insertInto('feeRates').values({ startsAt, amountMinor }).execute();
  }
}

function summaryOf({ settings }: Context, before: Rates, after: Rates): string {
  const money = (amountMinor: number) => formatMoney(amountMinor, settings.currency);
  const [was, is] = [money(before.dailyFeeMinor), money(after.dailyFeeMinor)];
  return [
    before.feeRise && `Call off the rise to ${money(before.feeRise.amountMinor)}.`,
    was !== is && `Change the daily fee from ${was} to ${is}.`,
    after.feeRise &&
      `Raise the daily fee from ${was} to ${money(after.feeRise.amountMinor)} after ${after.feeRise.startsAt}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

async function tellEverybody(tx: Tx, zones: string[], before: Rates, after: Rates) {
  const contents = zones.map(zone => ({ zone, content: rateNotice(before, after, zone) }));
  await queueNoticesFrom(
    tx,
    sql`(select user_id, content
      from merchants join ${tableOf(contents, 'zone text, content jsonb')} by_zone on zone = time_zone
      where deleted_at is null)`,
  );
}

/** Brings the stored fee in line with the setting. Of servers that start together, the first does. */
export const adoptFee = (ctx: Context, amountMinor: number): Promise<void> =>
  transact(ctx, async tx => {
    await waitingForLocks(tx.db, () =>
      tx.db.selectFrom('feeTerms').selectAll().forUpdate().execute(),
    );
    await ensureFirstRate(tx, amountMinor);
    const before = await readRates(tx);
    if (amountMinor === (before.feeRise?.amountMinor ?? before.dailyFeeMinor)) {
      return;
    }
    await lockTrail(tx);
    const zones = await zonesInUse(tx);
    await rewriteRates(tx, before, amountMinor, zones.length === 0);
    const after = await readRates(tx);
    await tellEverybody(tx, zones, before, after);
    await addToTrail(tx, {
      operator: 'server',
      command: 'serve',
      subject: 'daily fee',
      summary: summaryOf(tx, before, after),
      reason: `DAILY_FEE_MINOR=${amountMinor}`,
    });
  });

/** The lock keeps a change from passing a new merchant by. */
export async function tellOfRise(tx: Tx, { userId, timeZone }: BilledMerchant): Promise<void> {
  await tx.db.selectFrom('feeTerms').selectAll().forShare().execute();
  const rates = await readRates(tx);
  if (rates.feeRise) {
    const content = rateNotice({ ...rates, feeRise: null }, rates, timeZone);
    await queueNotices(tx, [{ userId, content }]);
  }
}
