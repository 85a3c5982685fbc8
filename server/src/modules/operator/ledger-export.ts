import { sql } from 'kysely';
import { z } from 'zod';
import { DAY_MS, later } from '../../platform/clock.ts';
import type { Context } from '../../platform/context.ts';
import { writeCsv, type Cell } from '../../platform/csv.ts';
import { invalidField } from '../../platform/refusal.ts';
import { inSnapshot, rowsOf } from '../../platform/snapshot.ts';
import { memoOf } from '../ledger/index.ts';
import { parsed, type Input } from './input.ts';
import type { Progress } from './progress.ts';

const COLUMNS = {
  seq: sql`seq::text`,
  created_at: sql`to_char(created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`,
  transfer: sql`transfer`,
  type: sql`type`,
  account: sql`coalesce(account::text, 'wallets')`,
  wallet_id: sql`wallet_id`,
  amount: sql`amount_minor`,
  balance_after: sql`balance_after_minor`,
  currency: sql`(select currency from deployment)`,
  order_id: sql`order_id`,
  external_ref: sql`external_ref`,
};
// The driver reads one JSON value much faster than a dozen columns.
const CELLS = sql<Cell[]>`json_build_array(${sql.join(Object.values(COLUMNS))})`.as('cells');
const PROGRESS_EVERY = 50_000;

const Day = z.iso
  .date('Use a date like 2030-01-31.')
  .transform(day => new Date(day))
  .optional();

function entriesBetween({ db }: Context, input: Input) {
  const from = parsed(Day, 'from', input.from);
  const to = parsed(Day, 'to', input.to);
  if (from && to && to < from) {
    throw invalidField('to', 'It is before --from.');
  }
  const all = db
    .selectFrom('ledgerEntries')
    .select([CELLS, 'walletId', 'reason', 'memo'])
    .orderBy('seq');
  const since = from ? all.where('createdAt', '>=', from) : all;
  return to ? since.where('createdAt', '<', later(to, DAY_MS)) : since;
}

export const exportLedger = (ctx: Context, input: Input, progress: Progress) =>
  inSnapshot(ctx, async snapshot => {
    let entries = 0;
    const rows = rowsOf(snapshot, entriesBetween(snapshot, input));
    await writeCsv(ctx, input.file, [...Object.keys(COLUMNS), 'memo'], rows, entry => {
      if (++entries % PROGRESS_EVERY === 0) {
        progress(`Wrote ${entries.toLocaleString('en')} entries`);
      }
      return [...entry.cells, memoOf(entry)];
    });
    return { exported: { file: input.file, entries } };
  });
