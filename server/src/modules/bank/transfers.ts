/** Debits and payouts move in the ledger at once, and reach the bank through the operator's export. */
import type { Page } from '@vendor-wallet/contract';
import type { Insertable } from 'kysely';
import type { Context, Tx } from '../../platform/context.ts';
import { anyOf, type Tables } from '../../platform/database/index.ts';
import { historyPage } from '../../platform/paging.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { lockMerchant } from '../merchants/index.ts';
import { unlinkAccount } from './accounts.ts';
import { refuseIfPaused } from './pause.ts';
import type { BankTransferRow } from './tables.ts';
import { tellOfTransfers } from './tell.ts';

type NewBankTransfer = Insertable<Tables['bankTransfers']>;

type Which = Partial<
  Pick<BankTransferRow, 'id' | 'kind' | 'walletId' | 'idempotencyKey' | 'externalRef'>
>;

const select = ({ db }: Context, which: Which) =>
  db
    .selectFrom('bankTransfers')
    .selectAll()
    .where(eb => eb.and(which));

export const findBankTransfer = (
  ctx: Context,
  which: Which,
): Promise<BankTransferRow | undefined> => select(ctx, which).executeTakeFirst();

/** Those that are neither in a batch nor returned. Only they keep a copy of their account. */
export const selectUnsettled = ({ db }: Context) =>
  db.selectFrom('bankTransfers').where('sealedAccount', 'is not', null);

export const unsettledDebitsOf = (ctx: Context, accountId: string | null) =>
  selectUnsettled(ctx)
    .select(['id', 'amountMinor'])
    .where(eb => eb.and({ kind: 'debit', accountId }))
    .orderBy('seq')
    .execute();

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
    await refuseIfPaused(tx);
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

/** The bank has a batch. What came back before that was left out of its file, or is old news. */
export async function markSent(tx: Tx, batchId: number): Promise<void> {
  const sent = await tx.db
    .updateTable('bankTransfers')
    .from('bankBatchLines')
    .set({ sentAt: tx.clock.now() })
    .whereRef('transferId', '=', 'id')
    .where('batchId', '=', batchId)
    .where('returnedAt', 'is', null)
    .returning('id')
    .execute();
  await tellOfTransfers(
    tx,
    sent.map(({ id }) => id),
    'sent',
  );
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
  cause: ReturnCause,
) {
  const { walletId } = found(await findBankTransfer(tx, { id }), kind);
  const merchant = await lockMerchant(tx, { walletId });
  const transfer = await select(tx, { id }).forNoKeyUpdate().executeTakeFirstOrThrow();
  if (cause === 'cancelled' && (transfer.kind !== kind || transfer.settledAt)) {
    throw new Refusal('invalid_state', `Only a ${kind} that awaits export can be cancelled.`);
  }
  if (transfer.kind !== kind) {
    throw new Refusal('invalid_state', `That is a ${transfer.kind}, not a ${kind}.`);
  }
  if (transfer.returnedAt) {
    return undefined;
  }
  await tx.db
    .updateTable('bankTransfers')
    .set({ returnedAt: tx.clock.now(), sealedAccount: null })
    .where('id', '=', id)
    .execute();
  if (cause === 'bounced' && merchant && merchant.payoutAccountId === transfer.accountId) {
    await unlinkAccount(tx, merchant.id, `${kind}_returned`);
  }
  return { ...transfer, merchant };
}
