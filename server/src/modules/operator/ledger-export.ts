import { z } from 'zod';
import { DAY_MS, later } from '../../platform/clock.ts';
import type { Context } from '../../platform/context.ts';
import { invalidField } from '../../platform/refusal.ts';
import { writeCsv } from './csv.ts';
import { parsed, type Input } from './input.ts';
import { inSnapshot, rowsOf, type Progress } from './snapshot.ts';

const COLUMNS = [
  'seq',
  'created_at',
  'transfer',
  'type',
  'account',
  'wallet_id',
  'amount',
  'balance_after',
  'currency',
  'order_id',
  'external_ref',
  'memo',
];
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
  const all = db.selectFrom('ledgerEntries').selectAll().orderBy('seq');
  const since = from ? all.where('createdAt', '>=', from) : all;
  return to ? since.where('createdAt', '<', later(to, DAY_MS)) : since;
}

export const exportLedger = (ctx: Context, input: Input, progress: Progress) =>
  inSnapshot(ctx, async snapshot => {
    let entries = 0;
    await writeCsv(
      ctx,
      input.file,
      COLUMNS,
      rowsOf(snapshot, entriesBetween(snapshot, input)),
      entry => {
        if (++entries % PROGRESS_EVERY === 0) {
          progress(`Wrote ${entries.toLocaleString('en')} entries`);
        }
        return [
          String(entry.seq),
          entry.createdAt,
          entry.transfer,
          entry.type,
          entry.account ?? 'wallets',
          entry.walletId,
          entry.amountMinor,
          entry.balanceAfterMinor,
          ctx.settings.currency.code,
          entry.orderId,
          entry.externalRef,
          entry.memo,
        ];
      },
    );
    return { exported: { file: input.file, entries } };
  });
