/** Books transfers that were made after the backup, in the wallets that the backup has. */
import { formatMoney } from '@vendor-wallet/contract';
import { hint } from '../../platform/bus.ts';
import type { Tx } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/index.ts';
import { adoptTransfers, shortfallEntry, type AdoptedTransfer, type Pause } from '../bank/index.ts';
import { giveBack } from '../fees/index.ts';
import { lockWallets, post } from '../ledger/index.ts';
import { entryOf } from './entries.ts';
import { newMoneyBeside } from './new-money.ts';

async function lockWalletsOf(tx: Tx, transfers: AdoptedTransfer[]) {
  const wallets = await lockWallets(
    tx,
    transfers.map(({ walletId }) => walletId),
  );
  wallets.forEach(({ userId }) => hint(tx, userId, 'wallet'));
  return wallets;
}

const entryInWallet = (transfer: AdoptedTransfer) =>
  entryOf(transfer, { walletId: transfer.walletId });

/** The fees that a debit paid went with the restore, so its money pays them anew from the balance. */
export async function bookDebits(tx: Tx, batchId: number, debits: AdoptedTransfer[]) {
  const wallets = await lockWalletsOf(tx, debits);
  const ofDeleted = await tx.db
    .selectFrom('merchants')
    .select('walletId')
    .where('walletId', '=', anyOf(wallets.map(({ id }) => id)))
    .where('deletedAt', 'is not', null)
    .execute();
  const deleted = new Set(ofDeleted.map(({ walletId }) => walletId));
  await adoptTransfers(tx, batchId, debits);
  await post(tx, debits.filter(debit => !deleted.has(debit.walletId)).map(entryInWallet));
  for (const debit of debits.filter(({ walletId }) => deleted.has(walletId))) {
    const what = `A debit of ${formatMoney(debit.amountMinor, tx.settings.currency)}`;
    await giveBack(tx, debit.walletId, what, entryInWallet(debit));
  }
}

/**
 * A payout may have held sales that went with the restore. Their customers have that money back, so
 * the platform makes it good, and what the merchant has earned since stays theirs.
 */
export async function bookPayouts(
  tx: Tx,
  batchId: number,
  filed: AdoptedTransfer[],
  pause?: Pause,
) {
  const wallets = await lockWalletsOf(tx, filed);
  const newMoney = await newMoneyBeside(tx, filed, pause);
  const balances = new Map(wallets.map(({ id, balanceMinor }) => [id, balanceMinor]));
  const payouts = filed.map(payout => {
    const balanceMinor = balances.get(payout.walletId) ?? 0;
    const oldMoneyMinor = Math.max(0, balanceMinor - (newMoney.get(payout.id) ?? 0));
    const takenMinor = Math.min(oldMoneyMinor, payout.amountMinor);
    balances.set(payout.walletId, balanceMinor - takenMinor);
    return { ...payout, shortfallMinor: payout.amountMinor - takenMinor };
  });
  await adoptTransfers(tx, batchId, payouts);
  await post(
    tx,
    payouts.flatMap(payout => [shortfallEntry(payout), entryInWallet(payout)]),
  );
  return payouts;
}
