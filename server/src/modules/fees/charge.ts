import { SECOND_MS } from '../../platform/clock.ts';
import type { Tx } from '../../platform/context.ts';
import { rowJob } from '../../platform/jobs/index.ts';
import { post } from '../ledger/index.ts';
import { payLate } from './credit.ts';
import { debitAccounts } from './debits.ts';
import { totalMinorOf, withFunds } from './debts.ts';
import { feePayment } from './entries.ts';
import { advanceSchedules, selectDue, type DueMerchant } from './schedule.ts';
import { updateStandings } from './standing.ts';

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

export const chargeDailyFees = rowJob({
  name: 'charge-daily-fees',
  everyMs: 5 * SECOND_MS,
  // While the database writes one batch, this process works out the next.
  batchesAtOnce: 2,
  due: ctx => selectDue(ctx, 'chargeAt'),
  handle: charge,
});

/** Charges the next batch as part of the caller's transaction, without waiting for the job. */
export async function chargeBatch(tx: Tx): Promise<void> {
  const due = await selectDue(tx, 'chargeAt').forNoKeyUpdate().skipLocked().execute();
  if (due.length > 0) {
    await charge(tx, due);
  }
}
