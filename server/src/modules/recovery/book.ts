/** Books transfers that were made after the backup, in the wallets that the backup has. */
import { formatMoney } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import { hint } from '../../platform/bus.ts';
import type { Tx } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/index.ts';
import { adoptTransfers, shortfallEntry, type AdoptedTransfer } from '../bank/index.ts';
import { giveBack } from '../fees/index.ts';
import { lockWallets, post } from '../ledger/index.ts';
import { entryOf } from './entries.ts';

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

/** What each wallet has had since the restore that no earlier payout can have held. */
async function newMoneyIn({ db }: Tx, walletIds: string[], restoredAtSeq: number | null) {
  const { rows } = await sql<{ walletId: string; amountMinor: number }>`
    select wallet_id, sum(amount_minor)::bigint as amount_minor from ledger_entries entry
    where wallet_id = any(${walletIds}) and seq > ${restoredAtSeq} and (
      type = 'topup' and transfer ^@ 'topup:'
      or type = 'sale' and exists (
        select from ledger_entries
        where transfer = 'order:' || entry.order_id || ':hold' and seq > ${restoredAtSeq}))
    group by wallet_id`.execute(db);
  return new Map(rows.map(row => [row.walletId, row.amountMinor]));
}

/**
 * A payout may have held sales that went with the restore. Their customers have that money back, so
 * the platform makes it good, and what the merchant has earned since stays theirs.
 */
export async function bookPayouts(
  tx: Tx,
  batchId: number,
  filed: AdoptedTransfer[],
  restoredAtSeq: number | null,
) {
  const wallets = await lockWalletsOf(tx, filed);
  const newMoney = await newMoneyIn(
    tx,
    wallets.map(({ id }) => id),
    restoredAtSeq,
  );
  const oldMoney = new Map(
    wallets.map(({ id, balanceMinor }) => [
      id,
      Math.max(0, balanceMinor - (newMoney.get(id) ?? 0)),
    ]),
  );
  const payouts = filed.map(payout => {
    const leftMinor = oldMoney.get(payout.walletId) ?? 0;
    const takenMinor = Math.min(leftMinor, payout.amountMinor);
    oldMoney.set(payout.walletId, leftMinor - takenMinor);
    return { ...payout, shortfallMinor: payout.amountMinor - takenMinor };
  });
  await adoptTransfers(tx, batchId, payouts);
  await post(
    tx,
    payouts.flatMap(payout => [shortfallEntry(payout), entryInWallet(payout)]),
  );
  return payouts;
}
