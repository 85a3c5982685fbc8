import type { Context, Tx } from '../../platform/context.ts';
import { lockWallets } from '../ledger/index.ts';
import { anyOf } from './any-of.ts';
import type { FeeRow, Payer } from './tables.ts';

export type Owed = Pick<FeeRow, 'amountMinor'>[];

export const totalMinorOf = (fees: Owed): number =>
  fees.reduce((sum, fee) => sum + fee.amountMinor, 0);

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
export async function withFunds<P extends Payer>(tx: Tx, payers: P[]) {
  const wallets = await lockWallets(
    tx,
    payers.map(payer => payer.walletId),
  );
  const balances = new Map(wallets.map(wallet => [wallet.id, wallet.balanceMinor]));
  const behind = payers.filter(payer => payer.feeStatus !== 'active').map(payer => payer.id);
  const unpaid = behind.length > 0 ? await unpaidFees(tx, ...behind) : [];
  const debts = new Map(behind.map(id => [id, [] as FeeRow[]]));
  unpaid.forEach(fee => debts.get(fee.merchantId)?.push(fee));
  return payers.map(payer => ({
    balanceMinor: balances.get(payer.walletId) ?? 0,
    unpaid: debts.get(payer.id) ?? [],
    ...payer,
  }));
}
