import type { Tx } from '../../platform/context.ts';
import { post, type Transfer } from '../ledger/index.ts';
import { lockMerchant } from '../merchants/index.ts';

/** The way in for every transfer that may credit a merchant's wallet. */
export async function credit(tx: Tx, walletId: string, transfer: Transfer): Promise<void> {
  await lockMerchant(tx, { walletId });
  await post(tx, [transfer]);
}
