/** Why a merchant's account went, kept for them to read until they link another. */
import type { UnlinkedAccount } from '@vendor-wallet/contract';
import type { Context, Tx } from '../../platform/context.ts';

/** A merchant who removes the account, or deletes their own, needs no telling. */
export type UnlinkCause = UnlinkedAccount['cause'] | 'removed';

export async function forgetUnlinking({ db }: Tx, merchantId: string): Promise<void> {
  await db.deleteFrom('unlinkedAccounts').where('merchantId', '=', merchantId).execute();
}

/** Call it while the account is still linked. */
export async function recordUnlinking(
  tx: Tx,
  merchantId: string,
  cause: UnlinkCause,
): Promise<void> {
  if (cause === 'removed') {
    return forgetUnlinking(tx, merchantId);
  }
  const account = await tx.db
    .selectFrom('payoutAccounts')
    .innerJoin('merchants', 'merchants.id', 'merchantId')
    .select(['maskedReference', 'autoDebit as endedAutoDebit'])
    .where('merchantId', '=', merchantId)
    .executeTakeFirst();
  if (account) {
    await tx.db
      .insertInto('unlinkedAccounts')
      .values({ ...account, merchantId, cause, unlinkedAt: tx.clock.now() })
      .execute();
  }
}

export async function readUnlinking(
  { db }: Context,
  merchantId: string,
): Promise<UnlinkedAccount | null> {
  const row = await db
    .selectFrom('unlinkedAccounts')
    .select(['cause', 'maskedReference', 'endedAutoDebit', 'unlinkedAt'])
    .where('merchantId', '=', merchantId)
    .executeTakeFirst();
  return row ? { ...row, unlinkedAt: row.unlinkedAt.toISOString() } : null;
}
