import { writeFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { newFile } from '../../../../../test/support/operator.ts';
import { currencyFor } from '../../../../platform/settings.ts';
import { readBankFile } from '../read.ts';

const [PAYOUT, DEBIT, WALLET] = [
  '0b9f6c1e-2a3d-4e5f-8a7b-9c0d1e2f3a4b',
  '12345678-9012-4345-8789-012345678901',
  'c7e1d2a0-55aa-4bb1-9cc2-0d3e4f5a6b7c',
];
const AT = '2026-06-10T17:00:00.000Z';
const CONTROL = '2 for 1434.50 in all';
const ROWS = [
  [
    'batch',
    'id',
    'kind',
    'amount',
    'currency',
    'holder',
    'account',
    'business',
    'created_at',
    'wallet',
    'batch_control',
  ],
  [
    '7',
    PAYOUT,
    'payout',
    '1234.50',
    'EUR',
    'Holder',
    'DE89 3704 0044 0532 0130 00',
    'Café’s; "Nº1", Köln',
    AT,
    WALLET,
    CONTROL,
  ],
  [
    '7',
    DEBIT,
    'debit',
    '200.00',
    'EUR',
    'Holder',
    'NL91 ABNA 0417 1643 00',
    "'=SUM(A1)",
    AT,
    WALLET,
    CONTROL,
  ],
];
const SHARED = { walletId: WALLET, createdAt: new Date(AT) };
const TRANSFERS = [
  {
    ...SHARED,
    id: PAYOUT,
    kind: 'payout',
    amountMinor: 123_450,
    business: 'Café’s; "Nº1", Köln',
    maskedReference: '•••• 3000',
  },
  {
    ...SHARED,
    id: DEBIT,
    kind: 'debit',
    amountMinor: 20_000,
    business: '=SUM(A1)',
    maskedReference: '•••• 4300',
  },
];

const quoted = cell => (/[",;]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell);
const csv = (rows = ROWS, delimiter = ',', newline = '\n') =>
  rows.map(row => row.map(quoted).join(delimiter) + newline).join('');

/** The rows with other values in one column. */
const changed = (column, ...values) =>
  ROWS.map((row, index) =>
    row.with(ROWS[0].indexOf(column), [column, ...values][index] ?? row[ROWS[0].indexOf(column)]),
  );

function read(content) {
  const file = newFile('bank.csv');
  writeFileSync(file, content);
  return readBankFile({ settings: { currency: currencyFor('EUR') } }, file);
}

test.each(
  Object.entries({
    'as it was written': csv(),
    'with a byte-order mark and CRLF': `\ufeff${csv(ROWS, ',', '\r\n')}`,
    'as UTF-16 with tabs': Buffer.from(`\ufeff${csv(ROWS, '\t')}`, 'utf16le'),
    'as big-endian UTF-16': Buffer.from(`\ufeff${csv()}`, 'utf16le').swap16(),
    'in the Windows code page': Buffer.from(csv().replace('’', '\x92'), 'latin1'),
    'with semicolons and decimal commas': csv(ROWS, ';').replace(';1234.50', ';1234,5'),
    'with thousands and no trailing zeros': csv(changed('amount', '1.234,50 €', '200')),
    'under a title, with gaps and a sum': `Batch 7, June\n,,\n${csv(ROWS, ';', '\n;;;\n')}Sum;;;1434,5\n`,
    'with its columns reversed': csv(ROWS.map(row => row.toReversed())),
    'with other headings and case': csv()
      .replace('id,kind', ' ID ,Kind')
      .replace('created_at', 'Created At')
      .replace(PAYOUT, PAYOUT.toUpperCase()),
  }),
)('a CSV is read %s', async (_how, content) => {
  expect(await read(content)).toEqual({ batchId: 7, part: 1, parts: 1, transfers: TRANSFERS });
});

test('the CSV of release 0.1.0 names no wallet', async () => {
  const { transfers } = await read(csv(ROWS.map(row => row.slice(0, 9))));
  expect(transfers).toEqual(TRANSFERS.map(transfer => ({ ...transfer, walletId: undefined })));
});

test('a mangled account or date is left out, not guessed', async () => {
  const accounts = await read(csv(changed('account', '2.1E+16', '21000021123456700')));
  expect(accounts.transfers.map(transfer => transfer.maskedReference)).toEqual([
    undefined,
    undefined,
  ]);
  const dates = await read(csv(changed('created_at', '6/10/26 17:00', '46183.7')));
  expect(dates.transfers.map(transfer => transfer.createdAt)).toEqual([undefined, undefined]);
});

test.each([
  ['line 2: The amount “1,234” cannot be read', csv(changed('amount', '1,234'))],
  ['line 3: The amount “-200” cannot be read', csv(changed('amount', '1234.5', '-200'))],
  ['line 2: The currency is “USD”', csv(changed('currency', 'USD'))],
  ['line 2: The kind “paid”', csv(changed('kind', 'paid'))],
  ['line 2: “0b9f6c1e” is not the id of a transfer', csv(changed('id', '0b9f6c1e'))],
  ['line 3: It holds batch 7 and another', csv(changed('batch', '7', '8'))],
  ['line 2: The row has 12 cells', csv().replace(',1234.50', ',1234,50')],
  ['line 3: The row has 4 cells', csv().slice(0, csv().indexOf('200.00') + 2)],
  ['quotes do not close', csv().slice(0, csv().indexOf('Köln'))],
  ['It has a header and no rows', csv(ROWS.slice(0, 1))],
  ['line 2: The row holds zero bytes', csv().replace('Köln', 'K\0ln')],
  ['line 1: The header lacks the column “amount”', csv().replace('amount', 'sum')],
  ['line 1: The header has the column “amount” twice', csv().replace('holder', 'Amount')],
  ['Its rows are 1 for 1234.50 in all', csv(ROWS.slice(0, 2))],
  ['Its rows are 2 for 1435.00 in all', csv(changed('amount', '1235'))],
  [`${PAYOUT} is in it twice`, csv(changed('id', PAYOUT, PAYOUT))],
  ['It is no bank file', 'PK\x03\x04'],
  ['It is no bank file', ''],
])('refused: %s', async (cause, content) => {
  await expect(read(content)).rejects.toThrow(new RegExp(`bank\\.csv.*${cause}`));
});

test('a file that is not there is named', async () => {
  await expect(readBankFile({ settings: {} }, newFile('gone.csv'))).rejects.toThrow(
    'gone.csv: There is no such file.',
  );
});
