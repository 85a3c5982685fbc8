/** Takes in what a bank file says happened, where a restored database has forgotten it. */
import { sql } from 'kysely';
import type { Context, Tx } from '../../platform/context.ts';
import { anyOf, tableOf } from '../../platform/database/index.ts';
import type { FiledTransfer } from './files/contents.ts';
import { markSettled, selectUnsettled } from './transfers.ts';

export const lastBatch = ({ db }: Context) =>
  db.selectFrom('bankBatches').selectAll().orderBy('id', 'desc').limit(1).executeTakeFirst();

export const waitingPayoutsOf = (ctx: Context, walletIds: string[]) =>
  selectUnsettled(ctx)
    .select(['id', 'kind', 'amountMinor', 'walletId'])
    .where('kind', '=', 'payout')
    .where('walletId', '=', anyOf(walletIds))
    .execute();

/** Records a batch as one that the bank has, which uses up its number. Gives false if it is known. */
export async function adoptBatch({ db, clock }: Tx, id: number): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('bankBatches')
    .values({ id, exportedAt: clock.now(), confirmedAt: clock.now() })
    .onConflict(conflict => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return Boolean(numInsertedOrUpdatedRows);
}

/** Those of these transfers that are on record, each with its batch if it is in one. */
export const findBatched = ({ db }: Context, ids: string[]) =>
  db
    .selectFrom('bankTransfers')
    .leftJoin('bankBatchLines', 'transferId', 'id')
    .select(['id', 'kind', 'amountMinor', 'walletId', 'batchId', 'settledAt', 'wasCancelled'])
    .where('id', '=', anyOf(ids))
    .execute();

/** Marks transfers as sent, and mails nobody: they were told the first time. */
export async function adoptAsSent(tx: Tx, batchId: number, ids: string[]): Promise<void> {
  await markSettled(tx, ids);
  await tx.db
    .updateTable('bankTransfers')
    .set({ sentAt: tx.clock.now() })
    .where('id', '=', anyOf(ids))
    .execute();
  // An unconfirmed batch of that number is a newer one, whose file must not gain rows.
  await sql`
    insert into bank_batch_lines (transfer_id, batch_id)
    select unnest(${ids}::uuid[]), id from bank_batches
    where id = ${batchId} and confirmed_at is not null`.execute(tx.db);
}

export interface AdoptedTransfer extends FiledTransfer {
  walletId: string;
  shortfallMinor?: number;
}

const ADOPTED_COLUMNS = `id uuid, kind text, "walletId" uuid, "amountMinor" bigint,
  "shortfallMinor" bigint, "maskedReference" text, "createdAt" timestamptz`;

/**
 * Records transfers that were made after the backup. Each counts as made to the linked account if
 * the last digits fit, so that a bounce unlinks it. The caller posts their entries.
 */
export async function adoptTransfers(tx: Tx, batchId: number, transfers: AdoptedTransfer[]) {
  const now = tx.clock.now();
  await sql`
    insert into bank_transfers (id, kind, wallet_id, amount_minor, shortfall_minor,
      masked_reference, account_id, created_at, settled_at, is_recovered)
    select filed.id, kind, "walletId", "amountMinor", coalesce("shortfallMinor", 0),
      "maskedReference", account.id, least("createdAt", ${now}), ${now}, true
    from ${tableOf(transfers, ADOPTED_COLUMNS)} filed
    left join merchants on wallet_id = "walletId"
    left join payout_accounts account
      on merchant_id = merchants.id and masked_reference = "maskedReference"
    order by ordinality`.execute(tx.db);
  await adoptAsSent(
    tx,
    batchId,
    transfers.map(({ id }) => id),
  );
}
