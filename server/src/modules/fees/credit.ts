import { totalMinorOf } from '@vendor-wallet/contract';
import type { Tx } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/index.ts';
import { lockWallet, post, type Transfer } from '../ledger/index.ts';
import { lockMerchant } from '../merchants/index.ts';
import { unpaidFees } from './debts.ts';
import { feePayment } from './entries.ts';
import { updateStandings } from './standing.ts';
import type { FeeRow, BilledMerchant } from './tables.ts';

/** Pays overdue fees from the wallet of their locked merchant, each at its original amount. */
export async function payLate(
  tx: Tx,
  merchant: BilledMerchant,
  fees: FeeRow[],
  debitId?: string,
): Promise<void> {
  if (fees.length === 0) {
    return;
  }
  await post(
    tx,
    fees.map(fee => feePayment(fee, merchant.walletId)),
  );
  await tx.db
    .updateTable('dailyFees')
    .set({ status: 'charged', paidLate: true, debitId })
    .where('merchantId', '=', merchant.id)
    .where('date', '=', anyOf(fees.map(fee => fee.date)))
    .execute();
}

/** Pays as many whole fees as a locked merchant's balance covers, oldest first. */
export async function settleFromBalance(tx: Tx, merchant: BilledMerchant): Promise<void> {
  const { balanceMinor } = await lockWallet(tx, merchant.walletId);
  const unpaid = await unpaidFees(tx, merchant.id);
  const covered = unpaid.filter(
    (_, index) => totalMinorOf(unpaid.slice(0, index + 1)) <= balanceMinor,
  );
  await payLate(tx, merchant, covered);
  await updateStandings(tx, [{ ...merchant, unpaid: unpaid.slice(covered.length) }]);
}

/** The way in for every transfer that may credit a merchant's wallet, since owed fees come first. */
export async function credit(tx: Tx, walletId: string, transfer: Transfer): Promise<void> {
  const merchant = await lockMerchant(tx, { walletId });
  await post(tx, [transfer]);
  if (merchant && merchant.feeStatus !== 'active') {
    await settleFromBalance(tx, merchant);
  }
}
