import type { KeyedPath } from '@vendor-wallet/contract';
import { findBankTransfer } from '../bank/index.ts';
import type { FindKeyUse } from '../keys/index.ts';
import { readWallet } from '../ledger/index.ts';
import { findOrderByKey, findRemovalByKey } from '../orders/index.ts';
import { findTopUpByKey, isStarted } from '../topups/index.ts';

const byBankTransfer =
  (kind: 'payout' | 'debit'): FindKeyUse =>
  async (tx, { walletId, key }) =>
    (await findBankTransfer(tx, { kind, walletId, idempotencyKey: key })) && 'used';

/** For each keyed route, where to look for what a key has made. */
export const KEY_USES: Record<KeyedPath, FindKeyUse> = {
  async '/orders'(tx, { walletId, key }) {
    const { userId } = await readWallet(tx, walletId);
    return (await findOrderByKey(tx, userId, key)) && 'used';
  },
  '/orders/:id/remove-items': async (tx, { walletId, key }) =>
    (await findRemovalByKey(tx, walletId, key)) && 'used',
  async '/topups'(tx, { walletId, key }) {
    const topUp = await findTopUpByKey(tx, walletId, key);
    return topUp && (isStarted(topUp) ? 'used' : 'under_way');
  },
  '/payouts': byBankTransfer('payout'),
  '/fees/pay': byBankTransfer('debit'),
};
