/** Transfers of people who joined after the backup. The bank made them, so the books show them. */
import type { Context, Tx } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/index.ts';
import type { FiledTransfer } from '../bank/index.ts';
import { post } from '../ledger/index.ts';
import { flagOwnerless } from './cases.ts';
import { entryOf } from './entries.ts';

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
