import { changesOf, STATEMENT_FIGURES, type Statement } from '@vendor-wallet/contract';
import { DateTime } from 'luxon';
import type { Tx } from '../../platform/context.ts';
import { csvLines, type Cell } from '../../platform/csv.ts';
import { rowsOf } from '../../platform/snapshot.ts';
import { bankTransfersNamed } from '../bank/index.ts';
import { memoOf } from '../ledger/index.ts';
import type { MonthCut } from './months.ts';
import { FIGURE } from './statement.ts';

/** Only entries have an `amount`, so that column adds up to the month's change. */
const COLUMNS = [
  'date',
  'time',
  'kind',
  'description',
  'amount',
  'balance',
  'total',
  'reference',
] as const;

type Line = Partial<Record<(typeof COLUMNS)[number], Cell>>;

/** Without it, Excel garbles accents. */
const BYTE_ORDER_MARK = '\ufeff';

function localTimeOf(moment: Date, zone: string) {
  const local = DateTime.fromJSDate(moment, { zone });
  const time = local.toISOTime({ precision: 'second', includeOffset: false });
  return { date: local.toISODate(), time };
}

function descriptionOf(entry: Parameters<typeof memoOf>[0] & { type: string }) {
  const memo = memoOf(entry);
  switch (entry.type) {
    case 'daily_fee':
      return `Fee for ${memo}`;
    case 'topup':
      return memo ?? 'Card payment';
    case 'payout':
      return memo ?? 'Payout to your bank';
    default:
      return memo;
  }
}

const totalsOf = (statement: Statement): Line[] => [
  ...changesOf(statement).map(({ name, changeMinor }) => ({
    kind: 'Total',
    description: name,
    total: changeMinor,
  })),
  ...statement.coveredRefunds.map(({ orderId, orderNumber, amountMinor, createdAt }) => ({
    ...localTimeOf(new Date(createdAt), statement.timeZone),
    kind: 'Covered refund',
    description: `Order ${orderNumber}, not taken from your balance`,
    total: amountMinor,
    reference: orderId,
  })),
];

/** `title` says whose it is, and for when. */
export async function statementCsv(
  snapshot: Tx,
  title: string,
  statement: Statement,
  { entries }: MonthCut,
): Promise<string> {
  const write = (lines: Line[]) =>
    csvLines(
      snapshot,
      lines.map(line => COLUMNS.map(column => line[column] ?? null)),
    );
  const inOrder = entries
    .select([FIGURE, 'id', 'walletId', 'type', 'reason', 'memo', 'externalRef', 'orderId'])
    .select(['amountMinor', 'balanceAfterMinor', 'createdAt', 'transfer'])
    .orderBy('seq');

  let csv = BYTE_ORDER_MARK + csvLines(snapshot, [[...COLUMNS]]);
  csv += write([
    { kind: 'Statement', description: title },
    { kind: 'Opening balance', balance: statement.openingMinor },
  ]);
  for await (const page of rowsOf(snapshot, inOrder)) {
    const names = page.map(entry => entry.transfer);
    const bankTransfers = await bankTransfersNamed(snapshot, names);
    csv += write(
      page.map(entry => ({
        ...localTimeOf(entry.createdAt, statement.timeZone),
        kind: STATEMENT_FIGURES[entry.figure].name,
        description: descriptionOf(entry),
        amount: entry.amountMinor,
        balance: entry.balanceAfterMinor,
        reference:
          bankTransfers.get(entry.transfer)?.reference ??
          entry.orderId ??
          entry.externalRef ??
          entry.id,
      })),
    );
  }
  const closing = statement.isFinal ? 'Closing balance' : 'Balance so far';
  return csv + write([{ kind: closing, balance: statement.closingMinor }, ...totalsOf(statement)]);
}
