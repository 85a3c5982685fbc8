/** Transfers of people who joined after the backup. The bank made them, so the books show them. */
import type { Context, Tx } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/index.ts';
import { readReference, type FiledTransfer } from '../bank/index.ts';
import { post } from '../ledger/index.ts';
import { flagOwnerless } from './cases.ts';
import { entryOf, returnEntryOf } from './entries.ts';

export const findOwnerless = ({ db }: Context, ids: string[]) =>
  db.selectFrom('ownerlessTransfers').selectAll().where('id', '=', anyOf(ids)).execute();

export async function bookOwnerless(
  tx: Tx,
  batchId: number,
  transfer: FiledTransfer,
): Promise<void> {
  const { id, kind, amountMinor } = transfer;
  await tx.db.insertInto('ownerlessTransfers').values({ id, kind, amountMinor }).execute();
  await post(tx, [entryOf(transfer, { account: 'losses' })]);
  await flagOwnerless(tx, batchId, transfer);
}

export async function findOwnerlessByReference({ db }: Context, reference: string) {
  const { firstId, lastId, fits } = readReference(reference);
  const inRange = await db
    .selectFrom('ownerlessTransfers')
    .selectAll()
    .where(eb => eb.between('id', firstId, lastId))
    .execute();
  return inRange.find(fits);
}

/** Gives false if its return is on record already, and nothing if no such transfer is. */
export async function returnOwnerless(tx: Tx, reference: string, externalRef: string) {
  const transfer = await findOwnerlessByReference(tx, reference);
  if (!transfer || transfer.returnedAt) {
    return transfer && false;
  }
  await tx.db
    .updateTable('ownerlessTransfers')
    .set({ returnedAt: tx.clock.now() })
    .where('id', '=', transfer.id)
    .execute();
  await post(tx, [returnEntryOf(transfer, { account: 'losses' }, externalRef)]);
  return true;
}
