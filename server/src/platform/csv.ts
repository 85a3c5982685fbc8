import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { formatAmount } from '@vendor-wallet/contract';
import { stringify } from 'csv-stringify/sync';
import type { Context } from './context.ts';
import { writeNewFile } from './files.ts';

/** A number is an amount in minor units. */
export type Cell = string | number | Date | null;

/** Text that a spreadsheet would run as a formula gets an apostrophe. Amounts stay numbers. */
export const csvLines = ({ settings }: Context, rows: Cell[][]): string =>
  stringify(rows, {
    escape_formulas: true,
    // Spreadsheets in many countries split at semicolons.
    quoted_match: ';',
    cast: {
      number: amountMinor => formatAmount(amountMinor, settings.currency),
      date: time => time.toISOString(),
    },
  });

export function writeCsv<Row>(
  ctx: Context,
  file: string,
  columns: string[],
  pages: AsyncIterable<Row[]>,
  cellsOf: (row: Row) => Cell[],
): Promise<void> {
  async function* text() {
    yield csvLines(ctx, [columns]);
    for await (const rows of pages) {
      yield csvLines(ctx, rows.map(cellsOf));
    }
  }
  return writeNewFile(file, draft => pipeline(text, createWriteStream(draft)));
}
