/** Reads a file as a bank would, with none of the server's code. */
import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';

function readCsv(text) {
  const rows = parse(text, { columns: true, bom: true });
  const lines = rows.map(({ reference, kind, amount }) => [
    reference,
    kind,
    Math.round(amount * 100),
  ]);
  return { batch: Number(rows[0].batch), lines };
}

function readNacha(text) {
  const [header, ...records] = text.split(/\r?\n/);
  const lines = records
    .filter(record => record.startsWith('6'))
    .map(entry => [
      entry.slice(39, 54),
      { 2: 'payout', 7: 'debit' }[entry[2]],
      Number(entry.slice(29, 39)),
    ]);
  return { batch: Number(header.slice(86)), lines };
}

export const READERS = { csv: readCsv, nacha: readNacha };

export const readAsBank = (file, format) => READERS[format](readFileSync(file, 'utf8'));

export const referenceOf = ({ kind, real }) =>
  (kind[0] + real.id.replaceAll('-', '').slice(0, 14)).toUpperCase();
