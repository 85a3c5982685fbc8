/** Debits and payouts move in the ledger at once, and reach the bank through the operator's export. */
import type { Insertable } from 'kysely';
import type { Context, Tx } from '../../platform/context.ts';
import { anyOf, type Tables } from '../../platform/database/index.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { lockMerchant } from '../merchants/index.ts';
import { unlinkAccount } from './accounts.ts';
import { IS_PAUSED, refuseIfPaused } from './pause.ts';
import type { BankTransferRow } from './tables.ts';
import { tellOfTransfers } from './tell.ts';

type NewBankTransfer = Insertable<Tables['bankTransfers']>;

export type Which = Partial<
  Pick<BankTransferRow, 'id' | 'kind' | 'walletId' | 'idempotencyKey' | 'externalRef'>
>;

export const selectBankTransfers = ({ db }: Context, which: Which) =>
  db
    .selectFrom('bankTransfers')
    .selectAll()
    .where(eb => eb.and(which));

export const findBankTransfer = (
  ctx: Context,
  which: Which,
): Promise<BankTransferRow | undefined> => selectBankTransfers(ctx, which).executeTakeFirst();

/** Those that are neither in a batch nor returned. Only they keep a copy of their account. */
export const selectUnsettled = ({ db }: Context) =>
  db.selectFrom('bankTransfers').where('sealedAccount', 'is not', null);

/** None after a restore, when one that seems to wait may be at the bank already. */
export const unsettledDebitsOf = (ctx: Context, accountId: string | null) =>
  selectUnsettled(ctx)
    .selectAll()
    .where(eb => eb.and({ kind: 'debit', accountId }))
    .where(eb => eb.not(IS_PAUSED))
    .orderBy('seq')
    .forNoKeyUpdate()
    .execute();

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

/** For account deletion. */
export async function eraseMasksInTransfers({ db }: Tx, walletId: string): Promise<void> {
  await db
    .updateTable('bankTransfers')
    .set({ maskedReference: null })
    .where('walletId', '=', walletId)
    .execute();
}

/** The bank sends back a transfer, or the operator stops it from going there. */
export type ReturnCause = 'returned' | 'cancelled';

/**
 * Marks a transfer as undone. A return unlinks its account, though not one linked since. Gives it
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
  const transfer = await selectBankTransfers(tx, { id }).forNoKeyUpdate().executeTakeFirstOrThrow();
  if (transfer.kind !== kind) {
    throw new Refusal('invalid_state', `That is a ${transfer.kind}, not a ${kind}.`);
  }
  const wasCancelled = cause === 'cancelled';
  if (wasCancelled && transfer.settledAt) {
    throw new Refusal('invalid_state', `Only a ${kind} that awaits export can be cancelled.`);
  }
  if (transfer.returnedAt) {
    return undefined;
  }
  await tx.db
    .updateTable('bankTransfers')
    .set({ returnedAt: tx.clock.now(), wasCancelled, sealedAccount: null })
    .where('id', '=', id)
    .execute();
  const unlinks =
    !wasCancelled && merchant?.payoutAccountId && merchant.payoutAccountId === transfer.accountId;
  if (unlinks) {
    await unlinkAccount(tx, merchant.id, `${kind}_returned`);
  }
  const unlinked = unlinks ? { endedAutoDebit: merchant.autoDebit } : undefined;
  return { ...transfer, merchant, unlinked };
}
