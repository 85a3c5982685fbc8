import type { LedgerEntry, Page } from '@vendor-wallet/contract';
import type { Context } from '../../platform/context.ts';
import { bankTransfersNamed } from '../bank/index.ts';
import { feeDateOf } from '../fees/index.ts';
import { listEntries, type EntryFilter } from '../ledger/index.ts';
import { numberOf } from '../orders/index.ts';

/** A page of the wallet's entries. That of a payout or a debit says how it stands at the bank. */
export async function readHistory(
  ctx: Context,
  walletId: string,
  filter: EntryFilter,
): Promise<Page<LedgerEntry>> {
  const { items, next } = await listEntries(ctx, walletId, filter);
  const bankTransfers = await bankTransfersNamed(
    ctx,
    items.map(({ transfer }) => transfer),
  );
  return {
    items: items.map(({ transfer, order, ...entry }) => ({
      ...entry,
      orderNumber: order && numberOf(order),
      feeDate: feeDateOf(transfer),
      bankTransfer: bankTransfers.get(transfer) ?? null,
    })),
    next,
  };
}
