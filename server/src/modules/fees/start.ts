import type { Tx } from '../../platform/context.ts';
import { tellOfRise } from './rate-changes.ts';
import { startSchedule } from './schedule.ts';
import type { BilledMerchant } from './tables.ts';

/** For a merchant who is setting up. */
export async function startFees(tx: Tx, merchant: BilledMerchant): Promise<void> {
  await startSchedule(tx, merchant);
  await tellOfRise(tx, merchant);
}
