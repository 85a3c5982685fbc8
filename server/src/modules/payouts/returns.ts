import { formatMoney } from '@vendor-wallet/contract';
import { hint } from '../../platform/bus.ts';
import { transact, type Context } from '../../platform/context.ts';
import { markReturned, type ReturnCause } from '../bank/index.ts';
import { openCase } from '../cases/index.ts';
import { credit } from '../fees/index.ts';
import { readUser } from '../identity/index.ts';
import { legsOf, lockWallet, reopenWallet } from '../ledger/index.ts';

/**
 * Undoes a payout, which restores the balance. That of a deleted account waits under a case,
 * as its owner can no longer ask for it. Gives false if the return was on record already.
 */
export const returnPayout = (
  ctx: Context,
  payoutId: string,
  externalRef: string,
  cause: ReturnCause = 'bounced',
): Promise<boolean> =>
  transact(ctx, async tx => {
    const payout = await markReturned(tx, 'payout', payoutId, cause);
    if (!payout) {
      return false;
    }
    const { id, walletId, amountMinor } = payout;
    const name = `payout:${id}:returned`;
    const { userId } = await lockWallet(tx, walletId);
    if ((await readUser(tx, { id: userId })).deletedAt) {
      await reopenWallet(tx, walletId);
      await openCase(tx, {
        occasion: name,
        kind: 'account_closure',
        summary: `A payout of ${formatMoney(amountMinor, tx.settings.currency)} came back after this account was deleted. It is still owed.`,
        userId,
      });
    }
    await credit(tx, walletId, {
      name,
      type: 'refund',
      reason: { code: cause === 'bounced' ? 'payout_returned' : 'payout_cancelled' },
      legs: legsOf(amountMinor, { from: { account: 'bank' }, to: { walletId } }),
      externalRef,
    });
    hint(tx, userId, 'wallet');
    return true;
  });
