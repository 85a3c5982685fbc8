import { existsSync, rmSync, statSync } from 'node:fs';
import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { changeProfile } from './support/fees.ts';
import { balanceOf } from './support/market.ts';
import { linesOf, newFile, servedMarket } from './support/operator.ts';

const { market, operator } = servedMarket();
const DAY_SECONDS = 86_400;

async function linkedMerchant(profile) {
  const merchant = await market.merchant(profile);
  const { url } = await merchant.call(routes.linkPayoutAccount);
  const body = new URLSearchParams({
    holder: '@Holder',
    routingNumber: '021000021',
    accountNumber: '12345678',
    accountType: 'checking',
    step: 'link',
  });
  await fetch(url, { method: 'POST', body });
  return merchant;
}

/** A merchant who has asked for a payout of 18.00. */
async function paidOut(profile) {
  const merchant = await linkedMerchant(profile);
  const consumer = await market.consumer({ balanceMinor: 2000 });
  await market.order(consumer, merchant, { until: 'collected', quantity: 4 });
  return { merchant, payout: await merchant.call(routes.requestPayout) };
}

/** Exports and confirms the next batch, and gives its lines. */
async function settle() {
  const file = newFile('bank.csv');
  await operator.change('bank', 'export', file);
  const lines = linesOf(file).slice(1);
  await operator.change('bank', 'confirm', lines[0].split(',')[0]);
  return lines;
}

test('a payout is in one batch, a lost file is written again, and =SUM(A1) stays text', async () => {
  const { payout } = await paidOut({ name: '=SUM(A1)' });
  const file = newFile('bank.csv');
  expect(await operator.refusal('bank', 'export', `${file}/nowhere`)).toContain(
    'missing or not writable',
  );
  await operator.change('bank', 'export', file, '--dry-run');
  expect(existsSync(file)).toBe(false);

  await operator.change('bank', 'export', file);
  const lines = linesOf(file);
  expect(lines).toEqual([
    'batch,id,kind,amount,currency,holder,account,business,created_at,reference,wallet,account_type,mandate,mandate_date,batch_control',
    expect.stringContaining(
      `1,${payout.id},payout,18.00,USD,'@Holder,021000021 12345678,'=SUM(A1),${payout.createdAt},P`,
    ),
  ]);
  expect(statSync(file).mode.toString(8)).toMatch(/600$/);

  // As after a crash between the commit and the file.
  rmSync(file);
  const next = await paidOut();
  expect(await operator.refusal('bank', 'export', file)).toContain('Batch 1 is not confirmed');
  await operator.change('bank', 'reprint', '1', file);
  expect(linesOf(file)).toEqual(lines);
  await operator.change('bank', 'confirm', '1');
  expect(await operator.refusal('bank', 'reprint', '1', newFile('b.csv'))).toContain(
    'The bank has batch 1',
  );

  expect(await settle()).toEqual([expect.stringContaining(`2,${next.payout.id},`)]);
  expect(await operator.change('bank', 'export', newFile('c.csv'))).toMatchObject({
    outcome: 'unchanged',
  });
});

test('the ledger export sums to zero, keeps names as text and overwrites nothing', async () => {
  const file = newFile('ledger.csv');
  const { exported } = await operator.json('export', file);
  const [columns, ...rows] = linesOf(file).map(line => line.split(','));
  const column = name => rows.map(row => row[columns.indexOf(name)]);
  expect([exported.entries, rows.length]).toEqual([16, 16]);
  expect(column('amount').slice(0, 2)).toEqual(['-20.00', '20.00']);
  expect(column('amount').reduce((sum, amount) => sum + Number(amount), 0)).toBe(0);
  expect(column('memo')).toContain("'=SUM(A1)");
  expect((await operator.run('export', file)).stderr).toContain('exists already');

  const day = column('created_at')[0].slice(0, 10);
  const count = async (...range) =>
    (await operator.json('export', newFile('d.csv'), ...range)).exported.entries;
  expect([await count('--from', day, '--to', day), await count('--to', '2020-01-01')]).toEqual([
    16, 0,
  ]);
});

test('a hold keeps a payout from the bank until its release, and a return restores the balance', async () => {
  const { merchant, payout } = await paidOut();
  await operator.change('hold', merchant.profile.id);
  expect(await merchant.call(routes.getPayoutSetup)).toMatchObject({ payoutsHeld: true });
  expect(await operator.change('bank', 'export', newFile('e.csv'))).toMatchObject({
    outcome: 'unchanged',
  });
  expect((await operator.json('bank', 'list')).waiting).toMatchObject([
    { onHold: true, payoutsMinor: 1800 },
  ]);
  await operator.change('release', merchant.user.id);
  expect(await settle()).toEqual([expect.stringContaining(payout.id)]);

  await operator.change('bank', 'returned', payout.reference.toLowerCase().replace(/.{5}/g, '$& '));
  expect(await operator.change('bank', 'returned', payout.id)).toMatchObject({
    outcome: 'unchanged',
  });
  expect(await balanceOf(merchant)).toBe(1800);
  expect((await operator.json('bank', 'list')).batches[0]).toMatchObject({ payoutsMinor: 1800 });
});

test('a payout can be cancelled until its export, and the account stays linked', async () => {
  const { merchant, payout } = await paidOut();
  await operator.change('bank', 'cancel', payout.reference);
  expect((await merchant.call(routes.listEntries)).items[0]).toMatchObject({
    memo: 'Payout cancelled by support',
    balanceAfterMinor: 1800,
  });

  const second = await merchant.call(routes.requestPayout);
  expect(await settle()).toEqual([expect.stringContaining(second.id)]);
  expect(await operator.refusal('bank', 'cancel', second.id)).toContain('awaits export');
});

test('deleting the account neither ends a hold nor gets ahead of one', async () => {
  const [first, second] = [await paidOut(), await paidOut()];
  await operator.change('hold', first.merchant.email);
  await first.merchant.call(routes.deleteMe);
  await second.merchant.call(routes.deleteMe);
  await operator.change('hold', second.merchant.profile.id);

  const { heldPayouts } = await operator.json('bank', 'list');
  expect(heldPayouts).toMatchObject(
    [first, second].map(({ payout: { id, reference } }) => ({ id, reference })),
  );
  await operator.change('release', heldPayouts[1].walletId);
  expect(await settle()).toEqual([expect.stringContaining(second.payout.id)]);
});

test('a remainder is paid out once, so that the account can be deleted', async () => {
  const consumer = await market.consumer({ balanceMinor: 500 });
  await consumer.call(routes.askForClosure);
  expect(await operator.refusal('payout', consumer.email)).toContain('--holder and --account');
  const payout = [
    'payout',
    consumer.email,
    '--holder',
    'Test Customer',
    '--account',
    '021000021-3192-6819',
  ];
  expect((await operator.change(...payout)).resolvedCases).toMatchObject([
    { kind: 'account_closure' },
  ]);
  expect(await operator.change(...payout)).toMatchObject({ outcome: 'unchanged' });
  await consumer.call(routes.deleteMe);
  expect(await settle()).toEqual([
    expect.stringContaining('payout,5.00,USD,Test Customer,021000021 31926819'),
  ]);
});

test('a payout to a given account has the linking page’s checks, and repeats no card number', async () => {
  const { email } = await market.consumer({ balanceMinor: 500 });
  const card = '4242 4242 4242 4242';
  const valid = ['payout', email, '--holder=Customer', '--account=021000021 12345678'];

  for (const [mistake, cause] of [
    [['--account=021000022 12345678'], 'account: This routing number has a typo'],
    [['--account-type=credit'], 'account-type: Choose checking or savings'],
    [['--account', card], 'account: This looks like a card number'],
    [['--holder', card], 'holder: This looks like a card number'],
  ]) {
    const refusal = await operator.refusal(...valid, ...mistake);
    expect(refusal).toContain(cause);
    expect(refusal).not.toContain('4242');
  }
  const unquoted = await operator.run(...valid, '--reason=Asked', '--account', ...card.split(' '));
  expect(unquoted.stderr).toMatch(/^\D*too many arguments(?!.*4242)/s);

  await operator.change(...valid, '--account-type=Savings');
  expect(await settle()).toEqual([expect.stringMatching(/021000021 12345678,.*,savings,/)]);
});

test('a payout that bounces after deletion stays owed, under a case, until it is paid again', async () => {
  const consumer = await market.consumer({ balanceMinor: 2000 });
  const order = await market.order(consumer, await market.merchant(), { until: 'collected' });
  const payOutTo = account =>
    operator.change(
      'payout',
      consumer.user.id,
      '--holder=Customer',
      `--account=${account}`,
      '--reason',
      `To ${account}`,
    );
  await payOutTo('021000021 1111');
  await consumer.call(routes.deleteMe);

  await operator.change('bank', 'returned', (await settle())[0].split(',')[1]);

  expect((await operator.json('cases')).cases).toMatchObject([
    { about: `user ${consumer.user.id}`, summary: expect.stringContaining('$11.00') },
  ]);
  expect(await operator.refusal('refund', order.id)).toContain('deleted the account');
  expect((await payOutTo('021000021 2222')).resolvedCases).toHaveLength(1);
  expect(await settle()).toEqual([
    expect.stringContaining('payout,11.00,USD,Customer,021000021 2222'),
  ]);
});

test('a returned debit puts a merchant in arrears, which can be written off', async () => {
  const merchant = await linkedMerchant();
  await market.advance(2 * DAY_SECONDS);
  await merchant.call(routes.payFees);
  const [, id, kind, amount] = (await settle())[0].split(',');
  expect([kind, amount]).toEqual(['debit', '2.00']);

  await operator.change('bank', 'returned', id);
  expect((await operator.json('arrears')).arrears).toContainEqual(
    expect.objectContaining({
      merchantId: merchant.profile.id,
      feeStatus: 'arrears',
      owedMinor: 200,
    }),
  );
  expect((await operator.change('write-off', merchant.email)).summary).toContain('$2.00');
  await market.advance(DAY_SECONDS);
  expect(await operator.change('write-off', merchant.email)).toMatchObject({
    outcome: 'unchanged',
  });
  expect((await operator.json('user', merchant.email)).business).toMatchObject({
    owedMinor: 100,
    debitsBlocked: true,
  });
  await operator.change('allow-debits', merchant.email);
  expect(await merchant.call(routes.getPayoutSetup)).toMatchObject({ debitsBlocked: false });
});

test('an account whose debit bounced is in no later export', async () => {
  const merchant = await linkedMerchant();
  await changeProfile(merchant, { autoDebit: true });
  await market.advance(DAY_SECONDS);
  const [, id] = (await settle())[0].split(',');
  await market.advance(DAY_SECONDS);

  expect((await operator.change('bank', 'returned', id)).summary).toContain('debits of $1.00');
  expect(await operator.change('bank', 'export', newFile('f.csv'))).toMatchObject({
    outcome: 'unchanged',
  });
  expect(await merchant.call(routes.listFees)).toMatchObject({ owedMinor: 200 });
});
