import type { Tx } from '../../platform/context.ts';
import { setShortfall, shortfallEntry, type BankTransferRow } from '../bank/index.ts';
import { lockWallet, type Transfer } from '../ledger/index.ts';

/**
 * A debit that `recover` booked went into the balance, and names no fees. So before it is undone,
 * the latest fees count as paid by it, as far as the balance falls short. A deleted merchant
 * can owe none. Gives the entry that makes the rest good, to be posted along with the return.
 */
export async function findWhatItPaid(tx: Tx, debit: BankTransferRow): Promise<Transfer> {
  const { balanceMinor } = await lockWallet(tx, debit.walletId);
  const newestFirst = await tx.db
    .selectFrom('dailyFees')
    .innerJoin('merchants', 'merchants.id', 'merchantId')
    .select(['merchantId', 'date', 'amountMinor'])
    .where(eb => eb.and({ walletId: debit.walletId, status: 'charged' }))
    .where('debitId', 'is', null)
    .where('deletedAt', 'is', null)
    .orderBy('date', 'desc')
    .execute();
  let lackingMinor = debit.amountMinor - balanceMinor;
  for (const { merchantId, date, amountMinor } of newestFirst) {
    if (lackingMinor <= 0) {
      break;
    }
    const fee = tx.db.updateTable('dailyFees').where(eb => eb.and({ merchantId, date }));
    await fee.set({ debitId: debit.id }).execute();
    lackingMinor -= amountMinor;
  }
  const short = { ...debit, shortfallMinor: Math.max(0, lackingMinor) };
  await setShortfall(tx, short);
  return shortfallEntry(short);
}
