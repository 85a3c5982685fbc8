/** The columns of a merchant that the bank and fee modules decide. Each takes a locked merchant. */
import type { FeeStatus } from '@vendor-wallet/contract';
import { hint } from '../../platform/bus.ts';
import type { Tx } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/index.ts';

export async function setFeeStatus(tx: Tx, ids: string[], feeStatus: FeeStatus): Promise<void> {
  await tx.db.updateTable('merchants').set({ feeStatus }).where('id', '=', anyOf(ids)).execute();
}

export async function turnOffAutoDebit(tx: Tx, id: string): Promise<void> {
  await tx.db.updateTable('merchants').set({ autoDebit: false }).where('id', '=', id).execute();
}

/** With no account, automatic debit goes off, so that it is never on with nothing to debit. */
export async function setPayoutAccount(
  tx: Tx,
  id: string,
  payoutAccountId: string | null,
): Promise<void> {
  const { userId } = await tx.db
    .updateTable('merchants')
    .set({ payoutAccountId, ...(!payoutAccountId && { autoDebit: false }) })
    .where('id', '=', id)
    .returning('userId')
    .executeTakeFirstOrThrow();
  hint(tx, userId, 'stall');
}
