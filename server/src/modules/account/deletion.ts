import { deletionBlockers, formatMoney } from '@vendor-wallet/contract';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import type { Member } from '../../platform/http/actor.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { eraseBankDetails, eraseMasksInTransfers } from '../bank/index.ts';
import { eraseReportsBy, openCase, resolveCases } from '../cases/index.ts';
import { withdrawOrderRequests } from '../disputes/index.ts';
import { endFees } from '../fees/index.ts';
import { eraseUser, lockAccount } from '../identity/index.ts';
import { eraseWithdrawnKeys } from '../keys/index.ts';
import { closeWallet, findWalletOf, lockWallet } from '../ledger/index.ts';
import { erasePresence } from '../live/index.ts';
import { eraseProfile, unlistMerchant } from '../merchants/index.ts';
import { eraseNoticesTo } from '../notices/index.ts';
import { eraseFromOrders, heldFor } from '../orders/index.ts';
import { eraseReporter, eraseReportsAbout } from '../reports/index.ts';
import { pendingTopUps } from '../topups/index.ts';

async function refuseIfBlocked(tx: Tx, owner: Member): Promise<void> {
  const { balanceMinor } = await lockWallet(tx, owner.walletId);
  const blockers = deletionBlockers({
    balanceMinor,
    heldMinor: await heldFor(tx, owner),
    pendingTopUps: await pendingTopUps(tx, owner.walletId),
  });
  const reasons = {
    balance: `your wallet still holds ${formatMoney(balanceMinor, tx.settings.currency)}`,
    orders: 'an order is unfinished',
    topups: 'a top-up is pending',
  };
  if (blockers.length > 0) {
    throw new Refusal(
      'deletion_blocked',
      `This account cannot be deleted yet: ${blockers.map(blocker => reasons[blocker]).join(', and ')}.`,
      { blockers },
    );
  }
}

async function eraseTrade(tx: Tx, owner: Member, withdrawRefundsMinor?: number): Promise<void> {
  const merchant = await unlistMerchant(tx, owner.userId);
  await refuseIfBlocked(tx, owner);
  await withdrawOrderRequests(tx, owner, withdrawRefundsMinor);
  if (merchant) {
    await endFees(tx, merchant);
    await eraseBankDetails(tx, merchant.id);
    await eraseProfile(tx, merchant.id);
    await eraseReportsAbout(tx, merchant);
  }
  await erasePresence(tx, owner.userId);
  await eraseMasksInTransfers(tx, owner.walletId);
  await closeWallet(tx, owner.walletId);
  await eraseWithdrawnKeys(tx, owner.walletId);
  await eraseFromOrders(tx, owner);
  await eraseReportsBy(tx, owner);
  await eraseReporter(tx, owner.userId);
  await eraseNoticesTo(tx, owner.userId);
}

/** Erases the person and keeps the ledger. The locks keep a new role, profile, order or top-up out. */
export const deleteAccount = (
  ctx: Context,
  userId: string,
  withdrawRefundsMinor?: number,
): Promise<void> =>
  transact(ctx, async tx => {
    const { role, displayName } = await lockAccount(tx, userId);
    if (role) {
      const { id: walletId } = found(await findWalletOf(tx, userId), 'wallet');
      await eraseTrade(tx, { userId, role, displayName, walletId }, withdrawRefundsMinor);
    }
    await eraseUser(tx, userId);
    await resolveCases(
      tx,
      { userId, kinds: ['account_closure', 'balance_refund'] },
      'It was deleted.',
    );
  });

/** Asking again opens a new case only once the earlier one is resolved. */
export async function askForClosure(ctx: Context, userId: string): Promise<void> {
  const resolved = await ctx.db
    .selectFrom('cases')
    .select('id')
    .where(eb => eb.and({ userId, kind: 'account_closure' }))
    .where('resolvedAt', 'is not', null)
    .execute();
  await openCase(ctx, {
    occasion: `user:${userId}:closure:${resolved.length}`,
    kind: 'account_closure',
    summary: 'Asks for help closing their account.',
    userId,
  });
}
