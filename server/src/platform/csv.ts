import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { formatAmount } from '@vendor-wallet/contract';
import { stringify, type Options } from 'csv-stringify/sync';
import type { Context } from './context.ts';
import { writeNewFile } from './files.ts';

/** A number is an amount in minor units. */
export type Cell = string | number | Date | null;

/** Text that a spreadsheet would run as a formula gets an apostrophe. Amounts stay numbers. */
export function writeCsv<Row>(
  { settings }: Context,
  file: string,
  columns: string[],
  pages: AsyncIterable<Row[]>,
  cellsOf: (row: Row) => Cell[],
): Promise<void> {
  const options: Options = {
    escape_formulas: true,
    // Spreadsheets in many countries split at semicolons.
    quoted_match: ';',
    cast: {
      number: amountMinor => formatAmount(amountMinor, settings.currency),
      date: time => time.toISOString(),
    },
  };
  async function* text() {
    yield stringify([columns]);
    for await (const rows of pages) {
      yield stringify(rows.map(cellsOf), options);
    }
  }
  return writeNewFile(file, draft => pipeline(text, createWriteStream(draft)));
}
