import type { EntryType, LedgerEntry, Page } from '@vendor-wallet/contract';
import type { NotNull } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { historyPage } from '../../platform/paging.ts';
import { memoOf } from './reasons.ts';

export interface EntryFilter {
  page?: string;
  type?: EntryType;
}

/** Each with the name of its transfer, by which other modules know their own. */
export function listEntries(
  ctx: Context,
  walletId: string,
  { page, type }: EntryFilter,
): Promise<Page<Omit<LedgerEntry, 'orderNumber' | 'feeDate' | 'bankTransfer'> & { transfer: string }>> {
  const entries = ctx.db
    .selectFrom('ledgerEntries')
    .select(['seq', 'id', 'walletId', 'type', 'amountMinor', 'balanceAfterMinor'])
    .select(['transfer', 'orderId', 'externalRef', 'reason', 'memo', 'createdAt'])
    .where(eb => eb.and({ walletId, type }))
    .$narrowType<{ walletId: NotNull; balanceAfterMinor: NotNull }>();
  return historyPage(entries, page, ({ seq, reason, ...entry }) => ({
    ...entry,
    memo: memoOf({ ...entry, reason }),
    createdAt: entry.createdAt.toISOString(),
  }));
}

/** The entries of the transfer with this name and of those named after it, such as `topup:<id>`. */
export const entriesUnder = ({ db }: Context, name: string) =>
  db
    .selectFrom('ledgerEntries')
    .where(eb => eb('transfer', '=', name).or('transfer', '^@', `${name}:`));
