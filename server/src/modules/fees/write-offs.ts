/** Forgiving owed fees. `externalRef` names the case, or the deletion, in the ledger. */
import { totalMinorOf } from '@vendor-wallet/contract';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { found } from '../../platform/refusal.ts';
import { post } from '../ledger/index.ts';
import { lockMerchant } from '../merchants/index.ts';
import { feeWriteOff } from './entries.ts';
import { updateStandings } from './standing.ts';
import type { BilledMerchant } from './tables.ts';

export async function writeOffUnpaid(tx: Tx, merchantId: string, externalRef: string) {
  const fees = await tx.db
    .updateTable('dailyFees')
    .set({ status: 'written_off', writeOffRef: externalRef })
    .where(eb => eb.and({ merchantId, status: 'unpaid' }))
    .returningAll()
    .execute();
  await post(
    tx,
    fees.map(fee => feeWriteOff(fee, externalRef)),
  );
  return totalMinorOf(fees);
}

/** Forgives all that is owed, and gives the amount. A repeat gives 0, also if more is owed by then. */
export const writeOffFees = (
  ctx: Context,
  merchantId: string,
  externalRef: string,
): Promise<number> =>
  transact(ctx, async tx => {
    const merchant = found(await lockMerchant(tx, { id: merchantId }), 'merchant');
    const doneBefore = await tx.db
      .selectFrom('dailyFees')
      .select('id')
      .where(eb => eb.and({ merchantId, writeOffRef: externalRef }))
      .executeTakeFirst();
    if (doneBefore) {
      return 0;
    }
    const amountMinor = await writeOffUnpaid(tx, merchantId, externalRef);
    await updateStandings(tx, [{ ...merchant, unpaid: [] }]);
    return amountMinor;
  });

/** For a locked merchant whose account is being deleted: no more fees, and no debt. */
export async function endFees(tx: Tx, merchant: BilledMerchant): Promise<void> {
  await writeOffUnpaid(tx, merchant.id, `deletion:${merchant.userId}`);
  await updateStandings(tx, [{ ...merchant, unpaid: [] }]);
  await tx.db.deleteFrom('feeSchedules').where('merchantId', '=', merchant.id).execute();
}
