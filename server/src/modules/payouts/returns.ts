import { formatMoney } from '@vendor-wallet/contract';
import { transact, type Context } from '../../platform/context.ts';
import { markReturned, tellOfTransfers, type ReturnCause } from '../bank/index.ts';
import { giveBack } from '../fees/index.ts';
import { legsOf } from '../ledger/index.ts';

/** Undoes a payout, which restores the balance. Gives false if the return was on record already. */
export const returnPayout = (
  ctx: Context,
  payoutId: string,
  externalRef: string,
  cause: ReturnCause = 'returned',
): Promise<boolean> =>
  transact(ctx, async tx => {
    const payout = await markReturned(tx, 'payout', payoutId, cause);
    if (!payout) {
      return false;
    }
    const { id, walletId, amountMinor, unlinked } = payout;
    await tellOfTransfers(tx, [id], cause, { unlinked });
    await giveBack(tx, walletId, `A payout of ${formatMoney(amountMinor, tx.settings.currency)}`, {
      name: `payout:${id}:returned`,
      type: 'refund',
      reason: { code: `payout_${cause}` },
      legs: legsOf(amountMinor, { from: { account: 'bank' }, to: { walletId } }),
      externalRef,
    });
    return true;
  });
