/**
 * A transfer joins one batch, in the transaction that marks it settled, and the file is written
 * from that batch afterwards. Until the operator confirms that the bank has it, the file can be
 * written again and no other batch starts. So none is paid twice, and none is forgotten.
 */
import { sql } from 'kysely';
import { requireDataKey } from '../../../platform/attach.ts';
import type { Context, Tx } from '../../../platform/context.ts';
import { found, Refusal } from '../../../platform/refusal.ts';
import { markSettled } from '../../fees/index.ts';
import { money, needed, type Change } from '../changes/plan.ts';
import { refuseUnlessNew } from '../files.ts';
import { parseNumber, readWindow, type Input } from '../input.ts';
import { writeBatchFile } from './batch-file.ts';

const TOTALS = [
  sql<number>`count(*)`.as('transfers'),
  sql<number>`coalesce(sum(amount_minor) filter (where kind = 'payout'), 0)`.as('payoutsMinor'),
  sql<number>`coalesce(sum(amount_minor) filter (where kind = 'debit'), 0)`.as('debitsMinor'),
] as const;

/** A hold also stops what the merchant asked for just before it, though not the operator's payout. */
const ON_HOLD = sql<boolean>`(
  kind = 'payout' and bank_transfers.external_ref is null and wallet_id in (
    select wallet_id from payout_holds join merchants on id = merchant_id
  )
)`;

const unsettled = ({ db }: Context) =>
  db.selectFrom('bankTransfers').where('sealedAccount', 'is not', null);

const batches = ({ db }: Context) =>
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

const readBatch = async (ctx: Context, id: number) =>
  found(await batches(ctx).where('batch.id', '=', id).executeTakeFirst(), 'batch');

async function describe(ctx: Context, id: number) {
  const { transfers, payoutsMinor, debitsMinor } = await readBatch(ctx, id);
  return `batch ${id} (payouts ${money(ctx, payoutsMinor)}, debits ${money(ctx, debitsMinor)}, transfers: ${transfers})`;
}

export async function listBatches(ctx: Context, input: Input) {
  const waiting = await unsettled(ctx)
    .select([ON_HOLD.as('onHold'), ...TOTALS])
    .groupBy('onHold')
    .orderBy('onHold')
    .execute();
  const held = await readWindow(
    unsettled(ctx)
      .select(['id', 'createdAt', 'amountMinor', 'walletId'])
      .where(ON_HOLD)
      .orderBy('seq'),
    input,
  );
  const past = await readWindow(batches(ctx), input);
  return { waiting, heldPayouts: held.rows, batches: past.rows, more: held.more || past.more };
}

async function fillBatch(tx: Tx, id: number): Promise<void> {
  await tx.db.insertInto('bankBatches').values({ id, exportedAt: tx.clock.now() }).execute();
  const due = unsettled(tx)
    .select(['id', sql.lit(id).as('batchId'), 'sealedAccount'])
    .where(eb => eb.not(ON_HOLD))
    .forNoKeyUpdate();
  const lines = await tx.db
    .insertInto('bankBatchLines')
    .columns(['transferId', 'batchId', 'sealedAccount'])
    .expression(due)
    .returning('transferId')
    .execute();
  needed(lines.length, 'No payout or debit is waiting for the bank.');
  await markSettled(
    tx,
    lines.map(line => line.transferId),
  );
}

async function writing(ctx: Context, id: number, file: string) {
  requireDataKey(ctx);
  await refuseUnlessNew(file);
  return {
    subject: `batch ${id}`,
    afterCommit: (committed: Context) => writeBatchFile(committed, id, file),
  };
}

export const exportBatch: Change = async (tx, { file }) => {
  const last = await batches(tx).limit(1).executeTakeFirst();
  if (last && !last.confirmedAt) {
    throw new Refusal(
      'invalid_state',
      `Batch ${last.id} is not confirmed. If the bank has it, run "bank confirm ${last.id}". If its file is lost, run "bank reprint ${last.id} <file>".`,
    );
  }
  const id = (last?.id ?? 0) + 1;
  return {
    ...(await writing(tx, id, file)),
    async apply() {
      await fillBatch(tx, id);
      return `Export ${await describe(tx, id)} and mark it settled. Once the bank has it, run "bank confirm ${id}".`;
    },
  };
};

export const reprintBatch: Change = async (tx, { subject, file }) => {
  const { id, confirmedAt } = await readBatch(tx, parseNumber('batch', subject));
  if (confirmedAt) {
    throw new Refusal('invalid_state', `The bank has batch ${id}, so it cannot be written again.`);
  }
  return {
    ...(await writing(tx, id, file)),
    apply: async () => `Write ${await describe(tx, id)} again. Give the bank only one copy.`,
  };
};

export const confirmBatch: Change = async (tx, { subject }) => {
  const { id, confirmedAt } = await readBatch(tx, parseNumber('batch', subject));
  return {
    subject: `batch ${id}`,
    async apply() {
      needed(!confirmedAt, `Batch ${id} is confirmed already.`);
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
      return `Record that the bank has ${await describe(tx, id)}, and erase its account numbers.`;
    },
  };
};
