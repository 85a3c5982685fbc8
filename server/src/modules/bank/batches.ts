/**
 * A transfer joins one batch, in the transaction that marks it settled, and the file is written
 * from that batch afterwards. Until the operator confirms that the bank has it, the file can be
 * written again and no other batch starts. So none is paid twice, and none is forgotten.
 */
import { sql } from 'kysely';
import type { Context, Tx } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/index.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { rowsOf } from '../../platform/snapshot.ts';
import type { Limits } from './files/format.ts';
import { selectBatchLines, selectWaitingLines } from './files/lines.ts';
import { screen, type Screened } from './files/screen.ts';
import { markSent, markSettled, selectUnsettled } from './transfers.ts';

const TOTALS = [
  sql<number>`count(*)`.as('transfers'),
  sql<number>`coalesce(sum(amount_minor) filter (where kind = 'payout'), 0)`.as('payoutsMinor'),
  sql<number>`coalesce(sum(amount_minor) filter (where kind = 'debit'), 0)`.as('debitsMinor'),
] as const;

/** A hold also stops what the merchant asked for just before it, though not the operator's payout. */
const ON_HOLD = sql<boolean>`(
  bank_transfers.kind = 'payout' and bank_transfers.external_ref is null
  and bank_transfers.wallet_id in (
    select wallet_id from payout_holds join merchants on id = merchant_id
  )
)`;

/** The transfers that are in no batch yet: those that the next will take, then those on hold. */
export const unsettledTotals = (ctx: Context) =>
  selectUnsettled(ctx)
    .select([ON_HOLD.as('onHold'), ...TOTALS])
    .groupBy('onHold')
    .orderBy('onHold')
    .execute();

export const selectHeldPayouts = (ctx: Context) =>
  selectUnsettled(ctx)
    .select(['id', 'createdAt', 'amountMinor', 'walletId'])
    .where(ON_HOLD)
    .orderBy('seq');

/** Newest first, each with its totals. */
export const selectBatches = ({ db }: Context) =>
  db
    .selectFrom('bankBatches as batch')
    .innerJoinLateral(
      eb =>
        eb
          .selectFrom('bankBatchLines')
          .innerJoin('bankTransfers', 'bankTransfers.id', 'transferId')
          .select(TOTALS)
          .whereRef('batchId', '=', 'batch.id')
          // Once the bank has a file, its totals stay what they were.
          .where(sql<boolean>`(returned_at is null or returned_at >= batch.confirmed_at)`)
          .as('totals'),
      join => join.onTrue(),
    )
    .selectAll()
    .orderBy('batch.id', 'desc');

export const readBatch = async (ctx: Context, id: number) =>
  found(await selectBatches(ctx).where('batch.id', '=', id).executeTakeFirst(), 'batch');

/** The number of the next batch. Refuses while the last one is unconfirmed. */
export async function nextBatchId(ctx: Context): Promise<number> {
  const last = await selectBatches(ctx).limit(1).executeTakeFirst();
  if (last && !last.confirmedAt) {
    await refuseIfUnwritten(ctx, last.id);
    throw new Refusal(
      'invalid_state',
      `Batch ${last.id} is not confirmed. If the bank has it, run "bank confirm ${last.id}". If its file is lost, run "bank reprint ${last.id} <file>".`,
    );
  }
  return (last?.id ?? 0) + 1;
}

/**
 * Makes a batch of all that waits, is not on hold and is within the file's limits. If there is no
 * such transfer, it makes none.
 */
export async function startBatch(tx: Tx, id: number, limits: Limits = {}): Promise<Screened> {
  const due = selectWaitingLines(tx)
    .where(eb => eb.not(ON_HOLD))
    .forNoKeyUpdate('bankTransfers');
  const screened = await screen(tx, rowsOf(tx, due), limits);
  if (screened.takenIds.length === 0) {
    return screened;
  }
  const lines = selectUnsettled(tx)
    .select(['id', sql.lit(id).as('batchId'), 'sealedAccount'])
    .where('id', '=', anyOf(screened.takenIds));
  await tx.db.insertInto('bankBatches').values({ id, exportedAt: tx.clock.now() }).execute();
  await tx.db
    .insertInto('bankBatchLines')
    .columns(['transferId', 'batchId', 'sealedAccount'])
    .expression(lines)
    .execute();
  await markSettled(tx, screened.takenIds);
  return screened;
}

/**
 * Readies a batch to be written again. A transfer that no file can hold goes back to waiting. One
 * that only this format cannot hold must stay, or the first copy and a later batch could both pay it.
 */
export async function screenBatch(tx: Tx, id: number, limits: Limits): Promise<Screened> {
  const screened = await screen(tx, rowsOf(tx, selectBatchLines(tx, id)), limits);
  const misfit = screened.leftOut.find(({ cause }) => cause !== 'unreadable');
  if (misfit) {
    throw new Refusal(
      'invalid_state',
      `This format cannot hold ${misfit.reference}. ${misfit.why} Write batch ${id} as CSV.`,
    );
  }
  await tx.db
    .with('dropped', db =>
      db
        .deleteFrom('bankBatchLines')
        .where('transferId', '=', anyOf(screened.leftOut.map(transfer => transfer.id)))
        .returningAll(),
    )
    .updateTable('bankTransfers')
    .from('dropped')
    .set(eb => ({ settledAt: null, sealedAccount: eb.ref('dropped.sealedAccount') }))
    .whereRef('transferId', '=', 'id')
    .where('returnedAt', 'is', null)
    .execute();
  return screened;
}

/** Confirming erases the account numbers, and with them the only way to write the file. */
export async function refuseIfUnwritten(ctx: Context, id: number): Promise<void> {
  const { writtenAt, confirmedAt, transfers } = await readBatch(ctx, id);
  if (!writtenAt && !confirmedAt && transfers > 0) {
    throw new Refusal(
      'invalid_state',
      `Writing the file of batch ${id} never finished. Run "bank reprint ${id} <file>" with its --format, and give the bank only one copy.`,
    );
  }
}

/** A second copy of a file that the bank has would pay everyone in it again. */
export async function refuseIfConfirmed(ctx: Context, id: number): Promise<void> {
  if ((await readBatch(ctx, id)).confirmedAt) {
    throw new Refusal('invalid_state', `The bank has batch ${id}, so it cannot be written again.`);
  }
}

/** Records that the bank has a batch, and erases its account numbers. Gives false for a repeat. */
export async function confirmBatch(tx: Tx, id: number): Promise<boolean> {
  if ((await readBatch(tx, id)).confirmedAt) {
    return false;
  }
  await tx.db
    .updateTable('bankBatches')
    .set({ confirmedAt: tx.clock.now() })
    .where('id', '=', id)
    .execute();
  await tx.db
    .updateTable('bankBatchLines')
    .set({ sealedAccount: null })
    .where('batchId', '=', id)
    .execute();
  await markSent(tx, id);
  return true;
}
