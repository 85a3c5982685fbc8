import type { EntryType, LedgerEntry, Page } from '@vendor-wallet/contract';
import type { NotNull } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../platform/context.ts';
import { historyPage } from '../../platform/paging.ts';
import { memoOf } from './reasons.ts';

export interface EntryFilter {
  page?: string;
  type?: EntryType;
}

type ListedEntry = Omit<LedgerEntry, 'orderNumber' | 'feeDate' | 'bankTransfer'> & {
  /** The name by which other modules know their own. */
  transfer: string;
  /** What numbers its order. That is drawn in the statement that pays, too late for an entry. */
  order: { seq: number; ticket: number } | null;
};

export function listEntries(
  ctx: Context,
  walletId: string,
  { page, type }: EntryFilter,
): Promise<Page<ListedEntry>> {
  const entries = ctx.db
    .selectFrom('ledgerEntries')
    .select(['seq', 'id', 'walletId', 'type', 'amountMinor', 'balanceAfterMinor'])
    .select(['transfer', 'orderId', 'externalRef', 'reason', 'memo', 'createdAt'])
    .select(eb =>
      jsonObjectFrom(
        eb
          .selectFrom('orders')
          .select(['seq', 'ticket'])
          .whereRef('id', '=', 'ledgerEntries.orderId'),
      ).as('order'),
    )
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
