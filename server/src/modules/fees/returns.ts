/** A debit that the bank sent back. `externalRef` names the case in the ledger. */
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { blockDebits, markReturned, unsettledDebitsOf } from '../bank/index.ts';
import { legsOf, post } from '../ledger/index.ts';
import { settleFromBalance } from './credit.ts';
import { feeReversal } from './entries.ts';
import { writeOffUnpaid } from './write-offs.ts';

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

/** Its fees are owed again, and the balance pays those that it can. Gives nothing for a repeat. */
async function undoDebit(tx: Tx, id: string, externalRef: string) {
  const debit = await markReturned(tx, 'debit', id, 'bounced');
  if (!debit) {
    return undefined;
  }
  const { walletId, amountMinor, merchant } = debit;
  const { merchantId, paid } = await reopenFees(tx, debit);
  await post(tx, [
    ...paid.map(fee => feeReversal(fee, walletId, externalRef)),
    {
      name: `debit:${id}:returned`,
      type: 'refund',
      reason: { code: 'debit_returned' },
      legs: legsOf(amountMinor, { from: { walletId }, to: { account: 'bank' } }),
      externalRef,
    },
  ]);
  if (merchant) {
    await blockDebits(tx, merchantId, externalRef);
    await settleFromBalance(tx, merchant);
  } else {
    // The account has been deleted since, so there is nobody left to owe them.
    await writeOffUnpaid(tx, merchantId, externalRef);
  }
  return debit;
}

/**
 * Undoes the debit, and the same account's debits that await export, which would only bounce too.
 * Gives false if the return was on record already.
 */
export const returnDebit = (ctx: Context, debitId: string, externalRef: string): Promise<boolean> =>
  transact(ctx, async tx => {
    const debit = await undoDebit(tx, debitId, externalRef);
    if (!debit) {
      return false;
    }
    for (const { id } of await unsettledDebitsOf(tx, debit.accountId)) {
      await undoDebit(tx, id, externalRef);
    }
    return true;
  });
