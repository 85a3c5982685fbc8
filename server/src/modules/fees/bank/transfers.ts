/** Debits and payouts move in the ledger at once, and reach the bank through the operator's export. */
import type { Page } from '@vendor-wallet/contract';
import type { Insertable } from 'kysely';
import type { Context, Tx } from '../../../platform/context.ts';
import type { Tables } from '../../../platform/database/index.ts';
import { historyPage } from '../../../platform/paging.ts';
import { found } from '../../../platform/refusal.ts';
import { lockMerchant } from '../../merchants/index.ts';
import { anyOf } from '../any-of.ts';
import { unlinkAccount } from './accounts.ts';
import type { BankTransferRow } from './tables.ts';

type NewBankTransfer = Insertable<Tables['bankTransfers']>;

type Which = Pick<BankTransferRow, 'kind'> &
  Partial<Record<'id' | 'walletId' | 'idempotencyKey' | 'externalRef', string>>;

const select = ({ db }: Context, which: Which) =>
  db
    .selectFrom('bankTransfers')
    .selectAll()
    .where(eb => eb.and(which));

export const findBankTransfer = (
  ctx: Context,
  which: Which,
): Promise<BankTransferRow | undefined> => select(ctx, which).executeTakeFirst();

export const presentBankTransfer = ({ id, amountMinor, createdAt }: NewBankTransfer) => ({
  id,
  amountMinor,
  createdAt: createdAt.toISOString(),
});

export const listBankTransfers = (
  ctx: Context,
  which: Which,
  { page, key }: { page?: string; key?: string },
): Promise<Page<ReturnType<typeof presentBankTransfer>>> =>
  historyPage(select(ctx, { ...which, idempotencyKey: key }), page, presentBankTransfer);

export async function recordBankTransfers(tx: Tx, transfers: NewBankTransfer[]): Promise<void> {
  if (transfers.length > 0) {
    await tx.db.insertInto('bankTransfers').values(transfers).execute();
  }
}

export async function markSettled(ctx: Context, ids: string[]): Promise<void> {
  await ctx.db
    .updateTable('bankTransfers')
    .set({ settledAt: ctx.clock.now(), sealedAccount: null })
    .where('id', '=', anyOf(ids))
    .execute();
}

/** The bank bounces a transfer, or the operator stops it from going there. */
export type ReturnCause = 'bounced' | 'cancelled';

/**
 * Marks a transfer as undone. A bounce unlinks its account, though not one linked since. Gives it
 * with its locked merchant, if there still is one, or nothing if the return is on record already.
 */
export async function markReturned(
  tx: Tx,
  kind: BankTransferRow['kind'],
  id: string,
  cause: ReturnCause = 'bounced',
) {
  const { walletId } = found(await findBankTransfer(tx, { kind, id }), kind);
  const merchant = await lockMerchant(tx, { walletId });
  const returned = await tx.db
    .updateTable('bankTransfers')
    .set({ returnedAt: tx.clock.now(), sealedAccount: null })
    .where('id', '=', id)
    .where('returnedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (
    cause === 'bounced' &&
    returned &&
    merchant &&
    merchant.payoutAccountId === returned.accountId
  ) {
    await unlinkAccount(tx, merchant.id);
  }
  return returned && { ...returned, merchant };
}
