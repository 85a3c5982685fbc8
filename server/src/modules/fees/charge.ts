import { later, MINUTE_MS, SECOND_MS } from '../../platform/clock.ts';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { isUnreachable } from '../../platform/database/index.ts';
import type { Job } from '../../platform/jobs.ts';
import { post } from '../ledger/index.ts';
import { payLate } from './credit.ts';
import { debitAccounts } from './debits.ts';
import { totalMinorOf, withFunds } from './debts.ts';
import { feePayment } from './entries.ts';
import { advanceSchedules, selectDue, updateSchedules, type DueMerchant } from './schedule.ts';
import { updateStandings } from './standing.ts';

const RETRY_AFTER_MS = 5 * MINUTE_MS;
/** While the database writes one batch, this process works out the next. */
const BATCHES_AT_ONCE = 2;

/** Charges each locked merchant for one date. One who is further behind comes up again. */
async function charge(tx: Tx, due: DueMerchant[]) {
  const amountMinor = tx.settings.dailyFeeMinor;
  const merchants = await withFunds(tx, due);
  // The debit takes older debt too. Otherwise a merchant would pay every night and stay hidden.
  const debitIds = await debitAccounts(
    tx,
    merchants
      .filter(merchant => merchant.autoDebit && merchant.balanceMinor < amountMinor)
      .map(merchant => ({ merchant, amountMinor: totalMinorOf(merchant.unpaid) + amountMinor })),
  );
  const nights = merchants.map(merchant => {
    const debitId = debitIds.get(merchant.id) ?? null;
    const status = debitId || merchant.balanceMinor >= amountMinor ? 'charged' : 'unpaid';
    const fee = {
      merchantId: merchant.id,
      date: merchant.nextDate,
      amountMinor,
      reversals: 0,
      status,
      debitId,
    } as const;
    const older = debitId ? [] : merchant.unpaid;
    return { merchant, fee, unpaid: status === 'unpaid' ? [...older, fee] : older };
  });

  for (const { merchant, fee } of nights) {
    if (fee.debitId) {
      await payLate(tx, merchant, merchant.unpaid, fee.debitId);
    }
  }
  await tx.db
    .insertInto('dailyFees')
    .values(nights.map(({ fee }) => fee))
    .execute();
  await post(
    tx,
    nights
      .filter(({ fee }) => fee.status === 'charged')
      .map(({ merchant, fee }) => feePayment(fee, merchant.walletId)),
  );
  await advanceSchedules(tx, due);
  await updateStandings(
    tx,
    nights.map(({ merchant, unpaid }) => ({ ...merchant, unpaid })),
  );
}

/** Fees, money and schedules commit together, so a batch that is killed has simply not happened. */
export const chargeBatch = (ctx: Context, only: { id?: string } = {}) =>
  transact(ctx, async tx => {
    const due = await selectDue(tx, 'chargeAt')
      .where(eb => eb.and(only))
      .forNoKeyUpdate()
      .skipLocked()
      .execute();
    if (due.length > 0) {
      await charge(tx, due);
    }
    return { more: due.length > 0 };
  });

/** Finds whoever spoiled a batch and puts them off, so that they hold up nobody else. */
async function chargeOneByOne(ctx: Context) {
  const due = await selectDue(ctx, 'chargeAt').execute();
  for (const merchant of due) {
    await chargeBatch(ctx, { id: merchant.id }).catch(async err => {
      ctx.log.error({ err, merchantId: merchant.id }, 'could not charge a daily fee');
      const now = ctx.clock.now();
      await updateSchedules(ctx, [merchant])
        .set({ chargeAt: later(now, RETRY_AFTER_MS) })
        .where('chargeAt', '<=', now)
        .execute();
    });
  }
  return { more: due.length > 0 };
}

export const chargeDailyFees: Job = {
  name: 'charge-daily-fees',
  everyMs: 5 * SECOND_MS,
  async runBatch(ctx) {
    const batches = await Promise.allSettled(
      Array.from({ length: BATCHES_AT_ONCE }, () => chargeBatch(ctx)),
    );
    const failed = batches.find(batch => batch.status === 'rejected');
    if (failed) {
      return isUnreachable(failed.reason) ? Promise.reject(failed.reason) : chargeOneByOne(ctx);
    }
    return { more: batches.some(batch => batch.status === 'fulfilled' && batch.value.more) };
  },
};
