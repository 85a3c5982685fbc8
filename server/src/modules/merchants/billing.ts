/** The columns of a merchant that the bank and fee modules decide. Each takes a locked merchant. */
import type { FeeStatus } from '@vendor-wallet/contract';
import { hint } from '../../platform/bus.ts';
import type { Tx } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/index.ts';
import type { MerchantRow } from './tables.ts';

export async function setFeeStatus(tx: Tx, ids: string[], feeStatus: FeeStatus): Promise<void> {
  await tx.db.updateTable('merchants').set({ feeStatus }).where('id', '=', anyOf(ids)).execute();
}

async function setBilling(
  tx: Tx,
  id: string,
  columns: Partial<Pick<MerchantRow, 'autoDebit' | 'payoutAccountId'>>,
) {
  const { userId } = await tx.db
    .updateTable('merchants')
    .set(columns)
    .where('id', '=', id)
    .returning('userId')
    .executeTakeFirstOrThrow();
  hint(tx, userId, 'stall');
}

export const setAutoDebit = (tx: Tx, id: string, autoDebit: boolean): Promise<void> =>
  setBilling(tx, id, { autoDebit });

export const setPayoutAccount = (
  tx: Tx,
  id: string,
  payoutAccountId: string | null,
): Promise<void> => setBilling(tx, id, { payoutAccountId });
