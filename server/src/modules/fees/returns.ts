/** A debit that the bank sent back, or that never went there. `externalRef` names the case in the ledger. */
import { totalMinorOf } from '@vendor-wallet/contract';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import {
  blockDebits,
  markReturned,
  tellOfTransfers,
  unsettledDebitsOf,
  type BankTransferRow,
  type ReturnCause,
} from '../bank/index.ts';
import { legsOf, post } from '../ledger/index.ts';
import { settleFromBalance } from './credit.ts';
import { feeReversal } from './entries.ts';
import { findWhatItPaid } from './recovered-debits.ts';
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

/** Takes a debit's money out of the wallet, and its fees with it. Gives whose they are. */
async function reverseDebit(
  tx: Tx,
  debit: BankTransferRow,
  externalRef: string,
  cause: ReturnCause,
) {
  const { id, walletId, amountMinor } = debit;
  const madeGood = debit.isRecovered ? [await findWhatItPaid(tx, debit)] : [];
  const { merchantId, paid } = await reopenFees(tx, debit);
  await post(tx, [
    ...madeGood,
    ...paid.map(fee => feeReversal(fee, walletId, externalRef)),
    {
      name: `debit:${id}:returned`,
      type: 'refund',
      reason: { code: `debit_${cause}` },
      legs: legsOf(amountMinor, { from: { walletId }, to: { account: 'bank' } }),
      externalRef,
    },
  ]);
  return merchantId;
}

/**
 * The debit's fees are owed again, and the balance pays those that it can. A return also stops
 * debits, and cancels those of the same account that await export, which would only bounce too.
 * Gives false if it was undone already.
 */
export const returnDebit = (
  ctx: Context,
  debitId: string,
  externalRef: string,
  cause: ReturnCause = 'returned',
): Promise<boolean> =>
  transact(ctx, async tx => {
    const debit = await markReturned(tx, 'debit', debitId, cause);
    if (!debit) {
      return false;
    }
    const { merchant, unlinked, accountId } = debit;
    const merchantId = await reverseDebit(tx, debit, externalRef, cause);
    const waiting = cause === 'returned' ? await unsettledDebitsOf(tx, accountId) : [];
    for (const other of waiting) {
      await markReturned(tx, 'debit', other.id, 'cancelled');
      await reverseDebit(tx, other, externalRef, 'cancelled');
    }
    await tellOfTransfers(tx, [debitId], cause, {
      unlinked,
      cancelledMinor: totalMinorOf(waiting),
    });
    if (!merchant) {
      // The account has been deleted since, so there is nobody left to owe them.
      await writeOffUnpaid(tx, merchantId, externalRef);
      return true;
    }
    if (cause === 'returned') {
      await blockDebits(tx, merchantId, externalRef);
    }
    await settleFromBalance(tx, merchant);
    return true;
  });
