import type { Tx } from '../../platform/context.ts';
import { resolveCases } from '../cases/index.ts';
import type { MerchantRow } from '../merchants/index.ts';

/** The reason and the photo stay, tied to nobody, since the stall may still need looking at. */
export async function eraseReporter({ db }: Tx, userId: string): Promise<void> {
  await db
    .updateTable('stallReports')
    .set({ reporterId: null, note: null })
    .where('reporterId', '=', userId)
    .execute();
}

/** For a locked merchant whose account is being deleted, which leaves nothing to look at. */
export async function eraseReportsAbout(tx: Tx, { id, userId }: MerchantRow): Promise<void> {
  await resolveCases(tx, { userId, kind: 'stall_report' }, 'The stall was deleted.');
  await tx.db.deleteFrom('stallReports').where('merchantId', '=', id).execute();
}
