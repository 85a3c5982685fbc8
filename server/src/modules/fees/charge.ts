import { totalMinorOf } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import { SECOND_MS } from '../../platform/clock.ts';
import type { Context, Tx } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/index.ts';
import { rowJob } from '../../platform/jobs/index.ts';
import { IS_PAUSED } from '../bank/index.ts';
import { post } from '../ledger/index.ts';
import { payLate, settleFromBalance } from './credit.ts';
import { debitAccounts } from './debits.ts';
import { withFunds } from './debts.ts';
import { feePayment } from './entries.ts';
import { ensureFirstRate } from './rate-changes.ts';
import { advanceSchedules, selectDue, type DueMerchant } from './schedule.ts';
import { updateStandings } from './standing.ts';
import { BILLING_COLUMNS } from './tables.ts';

/** While no debit may be made, a fee that could need one waits, so that no stall is hidden for it. */
const selectToCharge = (ctx: Context) =>
  selectDue(ctx, 'chargeAt').where(sql<boolean>`not (auto_debit and ${IS_PAUSED})`);

async function charge(tx: Tx, due: DueMerchant[]) {
  const merchants = await withFunds(tx, due);
  // The debit takes older debt too. Otherwise a merchant would pay every night and stay hidden.
  const debitIds = await debitAccounts(
    tx,
    merchants
      .filter(merchant => merchant.autoDebit && merchant.balanceMinor < merchant.feeMinor)
      .map(merchant => ({
        merchant,
        amountMinor: totalMinorOf(merchant.unpaid) + merchant.feeMinor,
      })),
  );
  const nights = merchants.map(merchant => {
    const debitId = debitIds.get(merchant.id) ?? null;
    const status = debitId || merchant.balanceMinor >= merchant.feeMinor ? 'charged' : 'unpaid';
    const fee = {
      merchantId: merchant.id,
      date: merchant.nextDate,
      amountMinor: merchant.feeMinor,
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
  await updateStandings(
    tx,
    nights.map(({ merchant, unpaid }) => ({ ...merchant, unpaid })),
  );
}

/** Takes each locked merchant through one date. One who is further behind comes up again. */
async function passNight(tx: Tx, due: DueMerchant[]) {
  await advanceSchedules(tx, due);
  const notWaived = due.filter(merchant => merchant.feeMinor > 0);
  if (notWaived.length > 0) {
    await charge(tx, notWaived);
  }
}

export const chargeDailyFees = rowJob({
  name: 'charge-daily-fees',
  everyMs: 5 * SECOND_MS,
  // While the database writes one batch, this process works out the next.
  batchesAtOnce: 2,
  due: selectToCharge,
  handle: passNight,
});

/** Charges the next batch as part of the caller's transaction, without waiting for the job. */
export async function chargeBatch(tx: Tx): Promise<void> {
  const due = await selectToCharge(tx).forNoKeyUpdate().skipLocked().execute();
  if (due.length > 0) {
    await passNight(tx, due);
  }
}

/** Brings the fees of these wallets' merchants up to now: those that are owed, then those due. */
export async function catchUpFees(tx: Tx, walletIds: string[]): Promise<void> {
  await ensureFirstRate(tx, tx.settings.dailyFeeMinor);
  const behind = tx.db
    .selectFrom('merchants')
    .select(BILLING_COLUMNS)
    .where('walletId', '=', anyOf(walletIds))
    .where('feeStatus', '<>', 'active');
  for (const merchant of await behind.forNoKeyUpdate().execute()) {
    await settleFromBalance(tx, merchant);
  }
  const next = selectToCharge(tx).where('walletId', '=', anyOf(walletIds)).forNoKeyUpdate();
  for (let due = await next.execute(); due.length > 0; due = await next.execute()) {
    await passNight(tx, due);
  }
}
