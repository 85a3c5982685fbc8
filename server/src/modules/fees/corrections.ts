/** What the operator and account deletion do to fees. `externalRef` names the case in the ledger. */
import { hint } from '../../platform/bus.ts';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { found } from '../../platform/refusal.ts';
import { legsOf, post } from '../ledger/index.ts';
import { lockMerchant } from '../merchants/index.ts';
import { markReturned } from './bank/transfers.ts';
import { settleFromBalance } from './credit.ts';
import { totalMinorOf } from './debts.ts';
import { feeReversal, feeWriteOff } from './entries.ts';
import { updateStandings } from './standing.ts';
import type { Payer } from './tables.ts';

async function writeOffUnpaid(tx: Tx, merchantId: string, externalRef: string) {
  const fees = await tx.db
    .updateTable('dailyFees')
    .set({ status: 'written_off', writeOffRef: externalRef })
    .where(eb => eb.and({ merchantId, status: 'unpaid' }))
    .returningAll()
    .execute();
  await post(
    tx,
    fees.map(fee => feeWriteOff(fee, externalRef)),
  );
  return totalMinorOf(fees);
}

/** Forgives all that is owed, and gives the amount. A repeat gives 0, also if more is owed by then. */
export const writeOffFees = (
  ctx: Context,
  merchantId: string,
  externalRef: string,
): Promise<number> =>
  transact(ctx, async tx => {
    const merchant = found(await lockMerchant(tx, { id: merchantId }), 'merchant');
    const doneBefore = await tx.db
      .selectFrom('dailyFees')
      .select('id')
      .where(eb => eb.and({ merchantId, writeOffRef: externalRef }))
      .executeTakeFirst();
    if (doneBefore) {
      return 0;
    }
    const amountMinor = await writeOffUnpaid(tx, merchantId, externalRef);
    await updateStandings(tx, [{ ...merchant, unpaid: [] }]);
    return amountMinor;
  });

/** For a locked merchant whose account is being deleted: no more fees, no debt and no mail. */
export async function endFees(tx: Tx, merchant: Payer): Promise<void> {
  await writeOffUnpaid(tx, merchant.id, `deletion:${merchant.userId}`);
  await updateStandings(tx, [{ ...merchant, unpaid: [] }]);
  for (const table of ['feeSchedules', 'feeNotices', 'debitBlocks'] as const) {
    await tx.db.deleteFrom(table).where('merchantId', '=', merchant.id).execute();
  }
}

/** Makes the fees that a debit paid unpaid again. Gives them as they were, and whose they are. */
async function reopenFees(tx: Tx, { id: debitId, walletId }: { id: string; walletId: string }) {
  const { merchantId } = await tx.db
    .selectFrom('merchants')
    .select('id as merchantId')
    .where('walletId', '=', walletId)
    .executeTakeFirstOrThrow();
  const fees = await tx.db
    .updateTable('dailyFees')
    .set(eb => ({
      status: 'unpaid',
      paidLate: false,
      debitId: null,
      reversals: eb('reversals', '+', 1),
    }))
    .where(eb => eb.and({ merchantId, debitId }))
    .returningAll()
    .execute();
  return { merchantId, paid: fees.map(fee => ({ ...fee, reversals: fee.reversals - 1 })) };
}

/** Automatic debit ends too, even from an account that was linked after the one that bounced. */
async function blockDebits({ db }: Tx, merchantId: string, externalRef: string) {
  await db
    .insertInto('debitBlocks')
    .values({ merchantId, externalRef })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await db
    .updateTable('merchants')
    .set({ autoDebit: false })
    .where('id', '=', merchantId)
    .execute();
}

/**
 * The bank sent a debit back. Its fees are owed again, and the balance pays those that it can.
 * Gives false if the return was on record already.
 */
export const returnDebit = (ctx: Context, debitId: string, externalRef: string): Promise<boolean> =>
  transact(ctx, async tx => {
    const debit = await markReturned(tx, 'debit', debitId);
    if (!debit) {
      return false;
    }
    const { walletId, amountMinor, merchant } = debit;
    const { merchantId, paid } = await reopenFees(tx, debit);
    await post(tx, [
      ...paid.map(fee => feeReversal(fee, walletId, externalRef)),
      {
        name: `debit:${debit.id}:returned`,
        type: 'refund',
        legs: legsOf(amountMinor, { from: { walletId }, to: { account: 'bank' } }),
        externalRef,
        memo: 'Debit returned by your bank',
      },
    ]);
    if (merchant) {
      await blockDebits(tx, merchantId, externalRef);
      await settleFromBalance(tx, merchant);
    } else {
      // The account has been deleted since, so there is nobody left to owe them.
      await writeOffUnpaid(tx, merchantId, externalRef);
    }
    return true;
  });

/** Lifts the block that a returned debit left. Gives false if there was none. */
export const allowDebits = (ctx: Context, merchantId: string): Promise<boolean> =>
  transact(ctx, async tx => {
    const { userId } = found(await lockMerchant(tx, { id: merchantId }), 'merchant');
    const lifted = await tx.db
      .deleteFrom('debitBlocks')
      .where('merchantId', '=', merchantId)
      .executeTakeFirst();
    hint(tx, userId, 'stall');
    return lifted.numDeletedRows > 0;
  });
