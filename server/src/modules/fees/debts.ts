import { totalMinorOf } from '@vendor-wallet/contract';
import type { Context, Tx } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/index.ts';
import { lockWallets } from '../ledger/index.ts';
import type { FeeRow, BilledMerchant } from './tables.ts';

export type Owed = Pick<FeeRow, 'amountMinor'>[];

export const debtOf = (unpaid: Owed) => ({
  owedMinor: totalMinorOf(unpaid),
  unpaidCount: unpaid.length,
});

/** Oldest first, which is the order in which they are paid. */
export const unpaidFees = (ctx: Context, ...merchantIds: string[]): Promise<FeeRow[]> =>
  ctx.db
    .selectFrom('dailyFees')
    .selectAll()
    .where('merchantId', '=', anyOf(merchantIds))
    .where('status', '=', 'unpaid')
    .orderBy('date')
    .execute();

export const owedMinorOf = async (ctx: Context, merchantId: string): Promise<number> =>
  totalMinorOf(await unpaidFees(ctx, merchantId));

/** Adds what each of a batch of locked merchants has and owes. */
export async function withFunds<P extends BilledMerchant>(tx: Tx, merchants: P[]) {
  const wallets = await lockWallets(
    tx,
    merchants.map(merchant => merchant.walletId),
  );
  const balances = new Map(wallets.map(wallet => [wallet.id, wallet.balanceMinor]));
  const behind = merchants
    .filter(merchant => merchant.feeStatus !== 'active')
    .map(merchant => merchant.id);
  const unpaid = behind.length > 0 ? await unpaidFees(tx, ...behind) : [];
  const debts = new Map(behind.map(id => [id, [] as FeeRow[]]));
  unpaid.forEach(fee => debts.get(fee.merchantId)?.push(fee));
  return merchants.map(merchant => ({
    balanceMinor: balances.get(merchant.walletId) ?? 0,
    unpaid: debts.get(merchant.id) ?? [],
    ...merchant,
  }));
}
