/** Which of a wallet's entries belong to a month. */
import { addMonths, monthOf } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import type { Context, Tx } from '../../platform/context.ts';
import { invalidField } from '../../platform/refusal.ts';
import { instantOf, localDate } from '../fees/index.ts';
import type { MerchantRow } from '../merchants/index.ts';

const END_OF_TIME = new Date('9999-12-31T00:00:00Z');

export function refuseIfFuture({ clock }: Context, { timeZone }: MerchantRow, month: string): void {
  const latest = monthOf(localDate(clock.now(), timeZone));
  if (month > latest) {
    throw invalidField('month', `${month} has not begun at your stall. The latest is ${latest}.`);
  }
}

/**
 * The wallet's last entry before a moment, by a binary search of its history's index.
 *
 * Where clocks disagreed, times are out of order and several entries could be called the last. The
 * search probes the same numbers however long the history grows, so it keeps choosing the same one,
 * and never an earlier one for a later moment. That is what makes statements chain.
 */
async function lastEntryBefore({ db }: Tx, walletId: string, moment: Date) {
  // With `wallet_id =`, a planner that expects few entries may read them all for each probe.
  const probe = sql`
    select * from ledger_entries
    where wallet_id is not null and (wallet_id, seq) >= (${walletId}::uuid, search.seq + step)
    order by wallet_id, seq limit 1`;
  const { rows } = await sql<{ seq: number; balanceMinor: number }>`
    with recursive search (seq, balance_minor, step) as (
      select 0::bigint, 0::bigint, 1::bigint << 52
      union all
      select case when probe.seq is null then search.seq else search.seq + step end,
        coalesce(balance_after_minor, balance_minor), step / 2
      from search left join lateral (${probe}) probe
        on wallet_id = ${walletId} and created_at < ${moment}
      where step > 0
    )
    select seq, balance_minor from search where step = 0`.execute(db);
  return rows[0] ?? { seq: 0, balanceMinor: 0 };
}

/** A month is an unbroken run of the ledger. The present one has no end, so it closes on the balance. */
export async function cutMonth(snapshot: Tx, { walletId, timeZone }: MerchantRow, month: string) {
  const asOf = snapshot.clock.now();
  function startOf(which: string) {
    const start = instantOf(`${which}-01`, '00:00', timeZone);
    return start > asOf ? END_OF_TIME : start;
  }
  const [from, until] = [startOf(month), startOf(addMonths(month, 1))];
  const before = await lastEntryBefore(snapshot, walletId, from);
  const last = await lastEntryBefore(snapshot, walletId, until);
  return {
    month,
    asOf,
    from,
    until,
    openingMinor: before.balanceMinor,
    closingMinor: last.balanceMinor,
    entries: snapshot.db
      .selectFrom('ledgerEntries')
      .where('walletId', '=', walletId)
      .where('seq', '>', before.seq)
      .where('seq', '<=', last.seq),
  };
}

export type MonthCut = Awaited<ReturnType<typeof cutMonth>>;
