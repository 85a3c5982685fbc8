import type { LedgerEntry, Page } from '@vendor-wallet/contract';
import type { Context } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/index.ts';
import { bankTransfersNamed } from '../bank/index.ts';
import { feeDateOf } from '../fees/index.ts';
import { listEntries, type EntryFilter } from '../ledger/index.ts';
import { numberOf } from '../orders/index.ts';

/** An order gets its number in the statement that pays for it, so its entries cannot hold that. */
async function orderNumbersOf({ db }: Context, entries: { orderId: string | null }[]) {
  const ids = entries.flatMap(({ orderId }) => orderId ?? []);
  const orders = db
    .selectFrom('orders')
    .select(['id', 'seq', 'ticket'])
    .where('id', '=', anyOf(ids));
  const rows = ids.length > 0 ? await orders.execute() : [];
  return new Map<string | null, string>(rows.map(order => [order.id, numberOf(order)]));
}

/** A page of the wallet's entries. That of a payout or a debit says how it stands at the bank. */
export async function readHistory(
  ctx: Context,
  walletId: string,
  filter: EntryFilter,
): Promise<Page<LedgerEntry>> {
  const { items, next } = await listEntries(ctx, walletId, filter);
  const orderNumbers = await orderNumbersOf(ctx, items);
  const bankTransfers = await bankTransfersNamed(
    ctx,
    items.map(({ transfer }) => transfer),
  );
  return {
    items: items.map(({ transfer, ...entry }) => ({
      ...entry,
      orderNumber: orderNumbers.get(entry.orderId) ?? null,
      feeDate: feeDateOf(transfer),
      bankTransfer: bankTransfers.get(transfer) ?? null,
    })),
    next,
  };
}
