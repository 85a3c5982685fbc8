/** Reads the CSV as it was written, or as a spreadsheet saved it again. */
import { pipeline } from 'node:stream/promises';
import { totalMinorOf, type Currency } from '@vendor-wallet/contract';
import { CsvError, parse, type Info } from 'csv-parse';
import { z } from 'zod';
import { maskReference } from '../../details/account.ts';
import {
  readAmount,
  readId,
  requireCurrency,
  Unreadable,
  type BankFile,
  type FiledTransfer,
} from '../contents.ts';
import type { TextFile } from '../text.ts';
import { controlOf, type Column } from './columns.ts';

type Row = (column: Column) => string;

const NEEDED: Column[] = ['batch', 'id', 'kind', 'amount', 'currency'];
const DELIMITER = /[,;\t|]/;
const Instant = z.iso.datetime({ offset: true }).transform(text => new Date(text));

const columnOf = (heading: string) =>
  heading
    .replaceAll('"', '')
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');

/** The header may lie below a title. It alone tells the delimiter, since amounts can hold commas. */
function findHeader(head: string) {
  for (const [index, text] of head.split(/\r\n|\r|\n/).entries()) {
    const columns = text.split(DELIMITER).map(columnOf);
    const missing = NEEDED.filter(column => !columns.includes(column));
    const line = index + 1;
    if (missing.length > NEEDED.length / 2) {
      continue;
    }
    if (missing.length > 0) {
      throw new Unreadable(`The header lacks the column “${missing.join('”, “')}”.`, line);
    }
    const twice = columns.find((column, at) => column && columns.indexOf(column) !== at);
    if (twice) {
      throw new Unreadable(`The header has the column “${twice}” twice.`, line);
    }
    const width = columns.findLastIndex(Boolean) + 1;
    return { line, columns: columns.slice(0, width), delimiter: DELIMITER.exec(text)?.[0] };
  }
  throw new Unreadable(
    'It is no bank file. Give the CSV, NACHA or SEPA file that "bank export" wrote. From a spreadsheet, save it as CSV.',
  );
}

async function forEachRow(file: TextFile, visit: (row: Row, line: number) => void) {
  const { line, columns, delimiter } = findHeader(file.head);
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    from_line: line + 1,
    info: true,
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
  });
  async function visitAll(records: AsyncIterable<{ record: string[]; info: Info }>) {
    for await (const { record, info } of records) {
      if (record.some(cell => cell.includes('\0'))) {
        throw new Unreadable('The row holds zero bytes, so the file is damaged.', info.lines);
      }
      const cells = record.map(cell => cell.trim());
      const filled = cells.filter(Boolean);
      // An empty row, a note or a sum names no transfer.
      if (!filled.some(cell => /^(payout|debit)$|[\da-f]{8}-/i.test(cell))) {
        continue;
      }
      if (cells.length < columns.length || cells.slice(columns.length).some(Boolean)) {
        const cause = `The row has ${cells.length} cells, and the header ${columns.length}.`;
        throw new Unreadable(`${cause} It was cut off, or a cell lost its quotes.`, info.lines);
      }
      visit(column => cells[columns.indexOf(column)] ?? '', info.lines);
    }
  }
  await pipeline(file.chunks(), parser, visitAll).catch(error => {
    throw error instanceof CsvError
      ? new Unreadable('A cell’s quotes do not close.', Number(error.lines))
      : error;
  });
}

function batchOf(row: Row, line: number): number {
  const [, digits] = /^([1-9]\d{0,8})([.,]0{1,2})?$/.exec(row('batch')) ?? [];
  if (!digits) {
    throw new Unreadable(`“${row('batch')}” is not the number of a batch.`, line);
  }
  return Number(digits);
}

/** A spreadsheet keeps 15 digits of a number, and may show even fewer, as in `1.23E+11`. */
const isIntact = (account: string) => /^(?!\d{16,}$|\d+E\d+$)[A-Z\d][A-Z\d -]{3,}$/i.test(account);

function transferOf(row: Row, currency: Currency, line: number): FiledTransfer {
  const kind = row('kind').toLowerCase();
  if (kind !== 'payout' && kind !== 'debit') {
    throw new Unreadable(`The kind “${row('kind')}” is neither payout nor debit.`, line);
  }
  requireCurrency(row('currency'), currency, line);
  return {
    id: readId('transfer', row('id'), line),
    kind,
    amountMinor: readAmount(row('amount'), currency, line),
    walletId: row('wallet') ? readId('wallet', row('wallet'), line) : undefined,
    // A transfer can be booked without these three, so one that is mangled is only left out.
    createdAt: Instant.safeParse(row('created_at')).data,
    business: row('business').replace(/^'(?=[=+\-@＝＋－＠])/, '') || undefined,
    maskedReference: isIntact(row('account')) ? maskReference(row('account')) : undefined,
  };
}

export async function readCsv(file: TextFile, currency: Currency): Promise<BankFile> {
  const transfers: FiledTransfer[] = [];
  let batchId: number | undefined;
  let control = '';
  await forEachRow(file, (row, line) => {
    transfers.push(transferOf(row, currency, line));
    batchId ??= batchOf(row, line);
    control ||= row('batch_control');
    if (batchOf(row, line) !== batchId) {
      throw new Unreadable(`It holds batch ${batchId} and another. Give each its own file.`, line);
    }
  });
  if (!batchId) {
    throw new Unreadable(
      'It has a header and no rows. Give a whole copy, or leave it out if it paid nobody.',
    );
  }
  const found = controlOf(transfers.length, totalMinorOf(transfers), currency);
  if (control && control.toLowerCase() !== found) {
    throw new Unreadable(
      `Its rows are ${found}, and it was written with ${control}. Rows were lost or amounts changed. If this is what the bank got, delete the column batch_control.`,
    );
  }
  return { batchId, part: 1, parts: 1, transfers };
}
