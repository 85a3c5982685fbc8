import type { Selectable } from 'kysely';
import type { Context, Tx } from '../../platform/context.ts';
import { anyOf, type Tables } from '../../platform/database/index.ts';
import { found, Refusal } from '../../platform/refusal.ts';

export type WalletRow = Selectable<Tables['wallets']>;

export const openWallet = (tx: Tx, userId: string): Promise<WalletRow> =>
  tx.db
    .insertInto('wallets')
    .values({ userId, updatedAt: tx.clock.now() })
    .returningAll()
    .executeTakeFirstOrThrow();

export const readWallet = (ctx: Context, walletId: string): Promise<WalletRow> =>
  ctx.db.selectFrom('wallets').selectAll().where('id', '=', walletId).executeTakeFirstOrThrow();

export const findWalletOf = ({ db }: Context, userId: string): Promise<WalletRow | undefined> =>
  db.selectFrom('wallets').selectAll().where('userId', '=', userId).executeTakeFirst();

/**
 * Locks are taken in one order, so that no two payments wait for each other:
 * the user, order or top-up, then the merchant, then wallets by id.
 */
export const lockWallets = (tx: Tx, walletIds: string[]): Promise<WalletRow[]> =>
  tx.db
    .selectFrom('wallets')
    .selectAll()
    .where('id', '=', anyOf(walletIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

export async function lockWallet(tx: Tx, walletId: string): Promise<WalletRow> {
  const [wallet] = await lockWallets(tx, [walletId]);
  return found(wallet, 'wallet');
}

/** Refuses if the account was deleted since its owner's request was let in. */
export async function lockOpenWallet(tx: Tx, walletId: string): Promise<void> {
  if ((await lockWallet(tx, walletId)).closedAt) {
    throw new Refusal('unauthorized', 'This account was deleted.');
  }
}

/** The database refuses to close a wallet that holds money, and to credit one that is closed. */
export async function closeWallet(tx: Tx, walletId: string): Promise<void> {
  await tx.db
    .updateTable('wallets')
    .set({ closedAt: tx.clock.now() })
    .where('id', '=', walletId)
    .execute();
}

/** For money that was the owner's all along, and turns out not to have left. */
export async function reopenWallet(tx: Tx, walletId: string): Promise<void> {
  await tx.db.updateTable('wallets').set({ closedAt: null }).where('id', '=', walletId).execute();
}
