import type { Tx } from '../../platform/context.ts';
import type { BankTransferRow, ReturnCause } from '../bank/index.ts';
import { returnDebit } from '../fees/index.ts';
import { readWallet } from '../ledger/index.ts';
import { returnPayout } from '../payouts/index.ts';
import { reopenIfAnsweredBy } from './balance.ts';

/** Undoes a payout or a debit, with all that rested on it. Gives false if it was undone already. */
export async function undoBankTransfer(
  tx: Tx,
  { id, kind, walletId }: BankTransferRow,
  externalRef: string,
  cause: ReturnCause,
): Promise<boolean> {
  if (kind === 'debit') {
    return returnDebit(tx, id, externalRef, cause);
  }
  const isNew = await returnPayout(tx, id, externalRef, cause);
  if (isNew) {
    await reopenIfAnsweredBy(tx, (await readWallet(tx, walletId)).userId, id);
  }
  return isNew;
}
