/** After a restore a wallet may lack what the bank moved. The platform makes that good. */
import type { Tx } from '../../platform/context.ts';
import { legsOf, type Transfer } from '../ledger/index.ts';
import type { BankTransferRow } from './tables.ts';

type Short = Pick<BankTransferRow, 'id' | 'kind' | 'walletId' | 'shortfallMinor'>;

/** It has no entries if nothing is short. */
export const shortfallEntry = ({ id, kind, walletId, shortfallMinor }: Short): Transfer => ({
  name: `${kind}:${id}:shortfall`,
  type: 'refund',
  reason: { code: 'restore_shortfall' },
  legs: legsOf(shortfallMinor, { from: { account: 'losses' }, to: { walletId } }),
  externalRef: `${kind}:${id}`,
});

export async function setShortfall({ db }: Tx, { id, shortfallMinor }: Short): Promise<void> {
  await db.updateTable('bankTransfers').set({ shortfallMinor }).where('id', '=', id).execute();
}
