import type { EntryType, LedgerEntry, Page } from '@vendor-wallet/contract';
import type { NotNull } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { historyPage } from '../../platform/paging.ts';
import { memoOf } from './reasons.ts';

export function listEntries(
  ctx: Context,
  walletId: string,
  { page, type }: { page?: string; type?: EntryType },
): Promise<Page<LedgerEntry>> {
  const entries = ctx.db
    .selectFrom('ledgerEntries')
    .select(['seq', 'id', 'walletId', 'type', 'amountMinor', 'balanceAfterMinor'])
    .select(['orderId', 'externalRef', 'reason', 'memo', 'createdAt'])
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
