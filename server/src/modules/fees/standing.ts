import { FeeStatus, feeStatusAfter } from '@vendor-wallet/contract';
import { hint } from '../../platform/bus.ts';
import type { Tx } from '../../platform/context.ts';
import { setFeeStatus } from '../merchants/index.ts';
import { queueNotices } from '../notices/index.ts';
import type { Owed } from './debts.ts';
import { statusNotice } from './notices.ts';
import { pauseFees, resumeFees } from './schedule.ts';
import type { BilledMerchant } from './tables.ts';

/** A locked merchant with the status that it had, and the fees that are unpaid now. */
type Standing = BilledMerchant & { unpaid: Owed };

async function enterStatus(tx: Tx, feeStatus: FeeStatus, merchants: Standing[]) {
  await setFeeStatus(
    tx,
    merchants.map(({ id }) => id),
    feeStatus,
  );
  if (feeStatus === 'suspended') {
    await pauseFees(tx, merchants);
  }
  for (const merchant of merchants.filter(before => before.feeStatus === 'suspended')) {
    await resumeFees(tx, merchant);
  }
  await queueNotices(
    tx,
    merchants.map(merchant => statusNotice(feeStatus, merchant)),
  );
}

/** Every change to fees ends here: it alone decides the fee status, and all that follows from it. */
export async function updateStandings(tx: Tx, merchants: Standing[]): Promise<void> {
  for (const status of FeeStatus.options) {
    const entering = merchants.filter(
      ({ feeStatus, unpaid }) =>
        feeStatus !== status && feeStatusAfter(feeStatus, unpaid.length) === status,
    );
    if (entering.length > 0) {
      await enterStatus(tx, status, entering);
    }
  }
  merchants.forEach(({ userId }) => hint(tx, userId, 'stall', 'wallet'));
}
