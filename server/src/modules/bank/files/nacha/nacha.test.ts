import { readFileSync, writeFileSync } from 'node:fs';
import nacha from '@midlandsbank/node-nacha';
import { expect, test } from 'vitest';
import {
  ACH_SETTINGS,
  achAccount,
  bankDesk,
  filed,
} from '../../../../../test/support/bank-files.ts';
import { newFile } from '../../../../../test/support/operator.ts';
import { currencyFor } from '../../../../platform/settings.ts';
import { bankReferenceOf, readBankFile } from '../../index.ts';

const desk = bankDesk(ACH_SETTINGS);

async function write(command = 'export', input = {}) {
  const file = newFile('bank.ach');
  const answer = await desk.bank(command, { file, format: 'NACHA', ...input });
  const text = readFileSync(file, 'latin1');
  return { file, answer, text, parsed: nacha.from(text).data };
}

const waitForMixedDay = async () => [
  await desk.wait('payout', 42_700, {
    account: achAccount({ holder: 'José Ñuñez-Müller 王 🌮 and partners', accountType: 'savings' }),
  }),
  await desk.wait('payout', 500, { person: await desk.consumer() }),
  await desk.wait('debit', 300, { mandate: 'once' }),
  await desk.wait('debit', 100, {
    mandate: 'automatic',
    account: achAccount({
      routingNumber: '021000021',
      accountNumber: '12345678901234567',
      accountType: 'savings',
    }),
  }),
];

test('another parser finds every transfer, in records of 94 characters and blocks of ten', async () => {
  const transfers = await waitForMixedDay();
  const { text, parsed } = await write();

  expect(text).toMatch(/^([ -~]{94}\n){18}(9{94}\n){2}$/);
  expect(text.slice(0, 40)).toBe('101 02100002111234567892606121300A094101');
  expect(parsed.batches).toMatchObject([
    { serviceClassCode: 220, entryClassCode: 'CCD', num: 1 },
    { serviceClassCode: 220, entryClassCode: 'PPD', num: 2 },
    { serviceClassCode: 225, entryClassCode: 'CCD', num: 3 },
    { serviceClassCode: 225, entryClassCode: 'CCD', num: 4 },
  ]);
  expect(parsed.batches[0]).toMatchObject({
    companyName: 'MERCADO ANEJO +',
    companyId: '1123456789',
    effectiveDate: '260615',
  });
  const entries = parsed.batches.flatMap(batch => batch.entries);
  expect(entries).toMatchObject(
    transfers.map((transfer, index) => ({
      transactionCode: ['32', '22', '27', '37'][index],
      amount: transfer.amountMinor,
      identificationNumber: bankReferenceOf(transfer),
      traceNumber: 21_000_020_000_001 + index,
      addenda: { num: 1, entryNum: index + 1 },
    })),
  );
  expect(entries[0].receivingCompanyName).toBe('JOSE NUNEZ-MULLER WANG');
  expect(entries.map(entry => entry.dfiAccount).slice(2)).toEqual([
    '000123456789',
    '12345678901234567',
  ]);
  expect(parsed.file.footer).toMatchObject({
    batchCount: 4,
    blockCount: 2,
    entryAndAddendaCount: 8,
    entryHash: 3 * 11_000_000 + 2_100_002,
    totalCredit: 43_200,
    totalDebit: 400,
  });
});

test('the hash keeps its last ten digits, and a file that fills its blocks has no padding', async () => {
  const account = achAccount({ routingNumber: '322271627' });
  for (let count = 0; count < 313; count++) {
    await desk.wait('payout', 100, { account });
  }
  const { text, parsed, file } = await write();
  const entryHash = 313 * 32_227_162 - 10_000_000_000;
  expect([parsed.batches[0].footer, parsed.file.footer]).toMatchObject([
    { entryHash },
    { entryHash, blockCount: 63 },
  ]);
  expect(text).toMatch(/^(.{94}\n){629}9000001.{87}\n$/);
  expect((await readBankFile(desk.ctx, file)).transfers).toHaveLength(313);
});

test('personal accounts are paid as PPD, and debited as WEB', async () => {
  await waitForMixedDay();
  const { parsed } = await write('export', { originator: { ACH_VENDOR_ACCOUNTS: 'Personal' } });
  expect(
    parsed.batches.map(batch => [
      batch.entryClassCode,
      batch.entries[0].paymentTypeCode ?? batch.entries[0].discretionaryData,
    ]),
  ).toEqual([
    ['PPD', ''],
    ['PPD', ''],
    ['WEB', 'S'],
    ['WEB', 'R'],
  ]);
});

test('a reprint is the same file to a bank, and the next batch of the day is another', async () => {
  await desk.wait('payout', 100);
  const first = await write();
  await desk.bank('confirm', { subject: '1' });
  await desk.wait('payout', 100);
  const second = await write();
  await desk.advanceTo('2026-06-15T17:00:00Z');
  const again = await write('reprint', { subject: '2' });

  expect([first, second].map(({ parsed }) => parsed.file.idModifier)).toEqual(['A', 'B']);
  expect(again.text.slice(0, 94)).toBe(second.text.slice(0, 94));
  expect(again.parsed.batches[0].effectiveDate).toBe('260616');
});

test('what would overflow a field keeps waiting', async () => {
  const tooLarge = await desk.wait('payout', 100_000_000_00);
  for (let count = 0; count < 101; count++) {
    await desk.wait('payout', 99_999_999_99);
  }
  const { answer, parsed } = await write();
  expect(answer.leftOut).toMatchObject([
    { reference: bankReferenceOf(tooLarge), why: 'Its amount is more than NACHA takes.' },
    { why: 'The file is full.', remedy: 'It goes next time.' },
  ]);
  expect(parsed.file.footer.totalCredit).toBe(100 * 99_999_999_99);
});

test('it is read back, also with other line ends, and refused if it is cut off or changed', async () => {
  const transfers = await waitForMixedDay();
  const { text, file } = await write();
  const read = (content, ctx = desk.ctx) => {
    writeFileSync(file, content);
    return readBankFile(ctx, file);
  };

  for (const saved of [
    text,
    text.replace(/ *\n/g, '\r\n'),
    text.replaceAll('\n', ''),
    `\ufeff${text.trim()}`,
  ]) {
    expect(await read(saved)).toMatchObject({
      batchId: 1,
      part: 1,
      parts: 1,
      transfers: transfers.map(filed),
    });
  }
  expect((await read(text)).transfers[3].maskedReference).toBe('•••• 4567');

  for (let length = 0; length < text.indexOf('\n9') + 55; length += 19) {
    await expect(read(text.slice(0, length)), `${length}`).rejects.toThrow(file);
  }
  const lines = text.split('\n');
  for (const [cause, changed] of [
    ['line 5: The control totals', text.replace('0000042700P', '0000042800P')],
    ['line 14: The control totals', lines.toSpliced(1, 4).join('\n')],
    ['line 3: No addenda', lines.toSpliced(3, 1).join('\n')],
    ['line 21: More follows its end', text + text],
    ['line 1: Its header names no batch', text.replace('00000001\n', '\n')],
  ]) {
    await expect(read(changed)).rejects.toThrow(cause);
  }
  await expect(read(text, { settings: { currency: currencyFor('CAD') } })).rejects.toThrow(
    'The currency is “USD”',
  );
});
