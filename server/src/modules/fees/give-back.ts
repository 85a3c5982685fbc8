import { hint } from '../../platform/bus.ts';
import type { Tx } from '../../platform/context.ts';
import { openCase } from '../cases/index.ts';
import { readUser } from '../identity/index.ts';
import { lockWallet, reopenWallet, type Transfer } from '../ledger/index.ts';
import { credit } from './credit.ts';

/**
 * Credits money that was the owner's all along. That of a deleted account waits under a case, which
 * calls it `what`, as its owner can no longer ask for it. The caller has locked any merchant.
 */
export async function giveBack(tx: Tx, walletId: string, what: string, transfer: Transfer) {
  const { userId } = await lockWallet(tx, walletId);
  if ((await readUser(tx, { id: userId })).deletedAt) {
    await reopenWallet(tx, walletId);
    await openCase(tx, {
      occasion: transfer.name,
      kind: 'account_closure',
      summary: `${what} came back after this account was deleted. It is still owed.`,
      userId,
    });
  }
  await credit(tx, walletId, transfer);
  hint(tx, userId, 'wallet');
}
