/** Tells what a wallet has had since the restore from what a payout in a bank file held. */
import { sql } from 'kysely';
import type { Tx } from '../../platform/context.ts';
import { tableOf } from '../../platform/database/index.ts';
import type { AdoptedTransfer, Pause } from '../bank/index.ts';

/** The first entry of the order or top-up that an entry belongs to. */
const ORIGIN = sql`coalesce(
  'order:' || entry.order_id || ':hold', substring(entry.transfer from '^topup:[^:]+'))`;

/**
 * For each payout, what is left of the orders and top-ups that it cannot have held. Those in a
 * backup that was made during the pause are new only to a payout that came before them.
 */
export async function newMoneyBeside({ db }: Tx, payouts: AdoptedTransfer[], pause?: Pause) {
  if (!pause) {
    return new Map<string, number>();
  }
  const { rows } = await sql<{ id: string; amountMinor: number }>`
    select payout.id, greatest(0, sum(entry.amount_minor))::bigint as amount_minor
    from ${tableOf(payouts, 'id uuid, "walletId" uuid, "createdAt" timestamptz')} payout
    join ledger_entries entry on wallet_id = "walletId" and seq > ${pause.restoredAtSeq}
    where (entry.seq > ${pause.lastRestoredAtSeq} or entry.created_at > "createdAt") and exists (
      select from ledger_entries where transfer = ${ORIGIN} and seq > ${pause.restoredAtSeq})
    group by payout.id`.execute(db);
  return new Map(rows.map(row => [row.id, row.amountMinor]));
}
