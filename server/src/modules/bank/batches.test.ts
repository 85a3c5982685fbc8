import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { expect, test } from 'vitest';
import { bankDesk, filed } from '../../../test/support/bank-files.ts';
import { newFile } from '../../../test/support/operator.ts';
import { transact } from '../../platform/context.ts';
import { bankReferenceOf, findByReference, readBankFile, startBatch } from './index.ts';

const desk = bankDesk({});
const ORIGINATOR = {
  COMPANY_NAME: 'Market',
  ACH_ROUTING_NUMBER: '021000021',
  ACH_COMPANY_ID: '1123456789',
};

const contentsOf = async file => (await readBankFile(desk.ctx, file)).transfers.map(filed);
const countWaiting = async () => (await desk.bank('list')).waiting[0]?.transfers ?? 0;

test('a format that does not suit, or lacks settings, is refused before a batch is made', async () => {
  await desk.wait('payout', 100);
  const file = newFile('bank');
  const refusalOf = input => desk.bank('export', { file, ...input }).catch(error => error.message);

  expect(await refusalOf({ format: 'sepa' })).toBe(
    'format: sepa pays only in EUR. For this market in USD, use csv or nacha.',
  );
  expect(await refusalOf({ format: 'xlsx' })).toContain('use csv or nacha');
  expect(
    await refusalOf({ format: 'nacha', originator: { ACH_ROUTING_NUMBER: '021000022' } }),
  ).toBe(
    [
      'Check these settings:',
      'COMPANY_NAME: This format needs it.',
      'ACH_ROUTING_NUMBER: This routing number has a typo. Check each digit.',
      'ACH_COMPANY_ID: This format needs it.',
    ].join('\n  '),
  );
  expect(await desk.bank('list')).toMatchObject({ batches: [], waiting: [{ transfers: 1 }] });
  expect(existsSync(file)).toBe(false);
});

test('an unreadable account is named and keeps waiting, and the rest goes', async () => {
  const damaged = await desk.wait('payout', 700, { sealedAccount: randomBytes(60) });
  const good = await desk.wait('payout', 100);
  const unchecked = await desk.wait('debit', 200, {
    account: { holder: 'Test Vendor', reference: 'Chase 1234' },
  });
  const [payout, debit] = [damaged, unchecked].map(bankReferenceOf);
  const leftOut = [
    {
      reference: payout,
      business: 'Taco Truck',
      remedy: expect.stringContaining(`bank cancel ${payout}`),
    },
    {
      reference: debit,
      amountMinor: 200,
      remedy: expect.stringContaining(`bank cancel ${debit}`),
    },
  ];
  const file = newFile('bank.csv');

  expect(await desk.bank('export', { file, preview: true })).toMatchObject({ leftOut });
  expect(await desk.bank('export', { file })).toMatchObject({
    leftOut,
    summary: expect.stringContaining('keep waiting: 2'),
  });
  expect(await contentsOf(file)).toEqual([filed(good)]);

  await desk.bank('confirm', { subject: '1' });
  expect(await desk.bank('export', { file: newFile('next.csv') })).toMatchObject({
    outcome: 'unchanged',
    leftOut,
  });
  expect(await countWaiting()).toBe(2);
});

test('a batch with no file cannot be confirmed until it is reprinted', async () => {
  const payout = await desk.wait('payout', 100);
  // As after a crash between the commit and the file.
  await transact(desk.ctx, tx => startBatch(tx, 1));
  const file = newFile('bank.csv');

  await expect(desk.bank('confirm', { subject: '1' })).rejects.toThrow('Run "bank reprint 1');
  await expect(desk.bank('export', { file })).rejects.toThrow('never finished');
  await desk.bank('reprint', { subject: '1', file, preview: true });
  await expect(desk.bank('confirm', { subject: '1' })).rejects.toThrow('never finished');

  await desk.bank('reprint', { subject: '1', file });
  expect(await contentsOf(file)).toEqual([filed(payout)]);
  expect(await desk.bank('confirm', { subject: '1' })).toMatchObject({ outcome: 'done' });
});

const damageLineOf = ({ id }) =>
  desk.db
    .updateTable('bankBatchLines')
    .set({ sealedAccount: randomBytes(60) })
    .where('transferId', '=', id)
    .execute();

test('a reprint sends an unreadable account back to waiting, but none that a CSV has paid', async () => {
  const [damaged, large] = [
    await desk.wait('payout', 700),
    await desk.wait('payout', 100_000_000_00),
  ];
  await desk.bank('export', { file: newFile('lost.csv') });
  await damageLineOf(damaged);
  const again = { subject: '1', file: newFile('again'), originator: ORIGINATOR };

  await expect(desk.bank('reprint', { ...again, format: 'nacha' })).rejects.toThrow(
    `cannot hold ${bankReferenceOf(large)}`,
  );
  expect(await countWaiting()).toBe(0);
  expect((await desk.bank('reprint', again)).leftOut).toMatchObject([{ amountMinor: 700 }]);
  expect(await contentsOf(again.file)).toEqual([filed(large)]);
  expect(await countWaiting()).toBe(1);
});

test('a batch with nothing left in it needs no file to be closed', async () => {
  const payout = await desk.wait('payout', 700);
  await transact(desk.ctx, tx => startBatch(tx, 1));
  await damageLineOf(payout);
  const file = newFile('bank.csv');

  expect((await desk.bank('reprint', { subject: '1', file })).summary).toContain('Write no file');
  expect(existsSync(file)).toBe(false);
  expect(await desk.bank('confirm', { subject: '1' })).toMatchObject({ outcome: 'done' });
  expect(await countWaiting()).toBe(1);
});

test('a reference is found as people type it, unless two transfers have it', async () => {
  const { id } = await desk.wait('payout', 100, { id: '0b1f6c1e-2a3d-4e5f-8a7b-9c0d1e2f3a4b' });
  const debit = await desk.wait('debit', 100, { id: '0b1f6c1e-2a3d-4e00-8000-000000000000' });
  const find = async typed => (await findByReference(desk.ctx, typed)).id;

  for (const typed of [
    'P0B1F6C1E2A3D4E',
    ' p0b1f 6c1e-2a3d 4e ',
    'POBlF6CIE2A3D4E',
    id,
    id.toUpperCase().replaceAll('-', ''),
  ]) {
    expect(await find(typed)).toBe(id);
  }
  expect(await find('D0B1F6C1E2A3D4E')).toBe(debit.id);
  await expect(find('P0B1F6C1E2A3D4F')).rejects.toThrow('could not find');
  await expect(find('P0B1F6C1E')).rejects.toThrow('a P or D and 14 more characters');

  const twin = await desk.wait('payout', 100, { id: '0b1f6c1e-2a3d-4eff-bfff-ffffffffffff' });
  await expect(find('P0B1F6C1E2A3D4E')).rejects.toThrow(twin.id);
  expect(await find(id)).toBe(id);
});
