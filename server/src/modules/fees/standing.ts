import { FeeStatus, feeStatusAfter } from '@vendor-wallet/contract';
import { hint } from '../../platform/bus.ts';
import type { Tx } from '../../platform/context.ts';
import { anyOf } from './any-of.ts';
import type { Owed } from './debts.ts';
import { queueNotices } from './notices.ts';
import { pauseFees, resumeFees } from './schedule.ts';
import type { Payer } from './tables.ts';

/** A locked merchant with the status that it had, and the fees that are unpaid now. */
type Standing = Payer & { unpaid: Owed };

async function enter(tx: Tx, feeStatus: FeeStatus, payers: Standing[]) {
  await tx.db
    .updateTable('merchants')
    .set({ feeStatus })
    .where('id', '=', anyOf(payers.map(({ id }) => id)))
    .execute();
  if (feeStatus === 'suspended') {
    await pauseFees(tx, payers);
  }
  for (const payer of payers.filter(before => before.feeStatus === 'suspended')) {
    await resumeFees(tx, payer);
  }
  await queueNotices(tx, feeStatus, payers);
}

/** Every change to fees ends here: the one writer of the fee status, and of all that follows from it. */
export async function updateStandings(tx: Tx, payers: Standing[]): Promise<void> {
  for (const status of FeeStatus.options) {
    const entering = payers.filter(
      ({ feeStatus, unpaid }) =>
        feeStatus !== status && feeStatusAfter(feeStatus, unpaid.length) === status,
    );
    if (entering.length > 0) {
      await enter(tx, status, entering);
    }
  }
  payers.forEach(({ userId }) => hint(tx, userId, 'stall', 'wallet'));
}
