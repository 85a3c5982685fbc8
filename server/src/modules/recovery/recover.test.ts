import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { routes } from '@vendor-wallet/contract';
import { describe, expect, test } from 'vitest';
import { ACH_SETTINGS, SEPA_SETTINGS } from '../../../test/support/bank-files.ts';
import { onPostgres } from '../../../test/support/databases.ts';
import { changeProfile, feesOf, nightsOf, passNights } from '../../../test/support/fees.ts';
import { balanceOf, entriesOf, outcomesOf } from '../../../test/support/market.ts';
import { linesOf, newFile } from '../../../test/support/operator.ts';
import { again, restorableMarket } from '../../../test/support/restore.ts';

const payOut = (merchant, body = {}) => merchant.call(routes.requestPayout, { body });

const payoutsOf = async merchant =>
  (await merchant.call(routes.listPayouts)).items.map(p => [p.amountMinor, p.status]).reverse();

const casesOf = async market => (await market.run('cases')).cases.map(({ summary }) => summary);

function edited(file, edit) {
  const copy = newFile('edited.csv');
  writeFileSync(copy, edit(readFileSync(file, 'utf8')));
  return copy;
}

/** Only the first nine columns, so with no wallet and no control total. */
const asRelease010 = text => text.replace(/^.+$/gm, line => line.split(',').slice(0, 9).join(','));

test('trade goes on after a restore, and no money leaves until it is recovered', async () => {
  const before = await restorableMarket({ env: { GRANT_REFUND_REQUESTS: 'on' } });
  const [stall, waiting, debtor] = [
    await before.earner(2),
    await before.earner(2),
    await before.earner(0),
  ];
  await passNights(before, debtor);
  const { id: waitingId } = await payOut(waiting);
  const [asked, asking] = [
    await before.consumer({ balanceMinor: 500 }),
    await before.consumer({ balanceMinor: 700 }),
  ];
  await asked.call(routes.requestRefund);
  const market = await (await before.backUp())();
  const refundOf = async person =>
    (await again(market, person).call(routes.getWallet)).refundRequest.status;

  await market.sell(again(market, stall), 1);
  await again(market, asking).call(routes.requestRefund);
  await market.advance(60);
  expect([await refundOf(asked), await refundOf(asking)]).toEqual(['sending', 'requested']);
  expect(
    await outcomesOf([payOut(again(market, stall)), again(market, debtor).call(routes.payFees)]),
  ).toEqual(['invalid_state', 'invalid_state']);
  for (const [command, subject] of [
    ['payout', stall.email],
    ['refund-balance', asking.email],
    ['bank export'],
    ['bank reprint', '1'],
    ['bank cancel', waitingId],
  ]) {
    await expect(market.run(command, { subject, file: newFile('bank') })).rejects.toThrow(
      'run "recover"',
    );
  }

  expect((await market.recover([], { preview: true })).outcome).toBe('preview');
  expect((await market.run('audit')).note).toContain('run "recover"');
  expect((await market.recover([])).summary).toBe(
    'Record that no bank file was written since the backup. Let money go to banks and cards again.',
  );
  expect((await market.recover([])).outcome).toBe('unchanged');
  await market.advance(0);
  expect(await refundOf(asked)).toBe('sent');
  expect((await payOut(again(market, stall))).amountMinor).toBe(2900);
  expect(linesOf(await market.settle())).toHaveLength(3);
});

test('each transfer is booked once, whether the backup had it waiting, exported or not at all', async () => {
  const before = await restorableMarket();
  const stalls = [await before.earner(1), await before.earner(2), await before.earner(3)];
  await payOut(stalls[0]);
  const first = newFile('bank');
  await before.run('bank export', { file: first });
  await payOut(stalls[1]);
  const restore = await before.backUp();
  await before.run('bank confirm', { subject: '1' });
  const second = await before.settle();
  const { id } = await payOut(stalls[2]);
  const third = await before.settle();

  const market = await restore();
  await expect(market.recover([third])).rejects.toThrow('Batch 2 is missing.');
  expect((await market.recover([third, second, third])).summary).toBe(
    'Record that the bank has batch 1, 2, 3. Book payouts of $30.00 and debits of $0.00 (transfers: 1). Waiting transfers that were sent: 1. Let money go to banks and cards again.',
  );
  expect((await market.recover([first, second, third])).outcome).toBe('unchanged');

  const [, , last] = stalls.map(stall => again(market, stall));
  for (const [index, stall] of stalls.entries()) {
    expect(await payoutsOf(again(market, stall))).toEqual([[1000 * (index + 1), 'sent']]);
  }
  expect([await market.totalOf('wallets'), await market.totalOf('bank')]).toEqual([0, 6000]);

  await market.run('bank returned', { subject: id });
  expect(await balanceOf(last)).toBe(3000);
  expect((await last.call(routes.getPayoutSetup)).account).toBeNull();
  await market.run('payout', {
    subject: last.email,
    holder: 'Owner',
    account: '021000021 1234567',
  });
  expect(linesOf(await market.settle())[1]).toMatch(/^4,/);
});

test('the platform bears sales that the restore lost, and later earnings stay the merchant’s', async () => {
  const before = await restorableMarket();
  const stall = await before.earner(2);
  const consumer = await before.consumer({ balanceMinor: 1000 });
  const order = await before.order(consumer, stall, { until: 'ready', quantity: 1 });
  const collect = { params: { id: order.id }, body: { code: order.pickupCode } };
  const restore = await before.backUp();
  await stall.call(routes.collectOrder, collect);
  await before.sell(stall, 4);
  await payOut(stall);
  const file = await before.settle();

  const market = await restore();
  const merchant = again(market, stall);
  await merchant.call(routes.collectOrder, collect);
  await market.sell(merchant, 5);
  const { summary, shortfalls } = await market.recover([file]);

  expect(summary).toContain('The platform bears a shortfall of $40.00.');
  expect(shortfalls).toMatchObject([{ email: stall.email, shortfallMinor: 4000 }]);
  expect((await entriesOf(merchant)).slice(-2)).toEqual([
    ['refund', 4000],
    ['payout', -7000],
  ]);
  expect([await balanceOf(merchant), await market.totalOf('losses')]).toEqual([5000, -4000]);
});

/** A stall that pays one night from its balance, pays out, and pays two more by automatic debit. */
async function afterTwoDebits() {
  const before = await restorableMarket();
  const stall = await before.earner(2);
  await changeProfile(stall, { autoDebit: true });
  const restore = await before.backUp();
  await passNights(before, stall);
  await before.sell(stall, 1);
  await payOut(stall);
  await passNights(before, stall, 2);
  const files = [await before.settle()];
  const { items: debits } = await stall.call(routes.listFeeDebits);
  const market = await restore();
  return { market, merchant: again(market, stall), files, debits };
}

test('fees that debits paid are paid once, and the stall is never hidden', async () => {
  const { market, merchant, files } = await afterTwoDebits();
  expect((await feesOf(merchant)).feeStatus).toBe('active');

  await market.recover(files);
  await market.advance(60);

  expect((await nightsOf(merchant)).map(([, status]) => status)).toEqual(Array(3).fill('charged'));
  expect((await merchant.call(routes.listFeeDebits)).items).toHaveLength(2);
  expect([await balanceOf(merchant), await market.totalOf('losses')]).toEqual([0, -1000]);
});

// The embedded database takes seconds to restore, and the tests above show that it recovers.
describe.runIf(onPostgres)('rarer cases', () => {
  test('a recovered debit that bounces makes a fee owed again', async () => {
    const { market, merchant, files, debits } = await afterTwoDebits();
    await market.recover(files);

    await market.run('bank returned', { subject: debits[0].id });

    expect(await feesOf(merchant)).toMatchObject({ feeStatus: 'arrears', owedMinor: 100 });
    expect([await balanceOf(merchant), await market.totalOf('losses')]).toEqual([0, -1000]);
  });

  test('a recovered debit can bounce after its owner has left, whatever fees it paid', async () => {
    const before = await restorableMarket();
    const stall = await before.earner(0);
    await passNights(before, stall);
    const restore = await before.backUp();
    await stall.call(routes.payFees);
    const file = await before.settle();
    const [debit] = (await stall.call(routes.listFeeDebits)).items;
    const market = await restore();
    await market.run('write-off', { subject: stall.email });
    await market.recover([file]);
    await market.run('payout', { subject: stall.email });
    await again(market, stall).call(routes.deleteMe);

    await market.run('bank returned', { subject: debit.id });

    expect([await market.totalOf('wallets'), await market.totalOf('bank')]).toEqual([0, 100]);
  });

  test('a bounce in the pause withdraws no debit, since the bank may have made it', async () => {
    const before = await restorableMarket();
    const stall = await before.earner(0);
    await changeProfile(stall, { autoDebit: true });
    await passNights(before, stall);
    await before.settle();
    await passNights(before, stall);
    const restore = await before.backUp();
    const file = await before.settle();
    const [, bounced] = (await stall.call(routes.listFeeDebits)).items;

    const market = await restore();
    await market.run('bank returned', { subject: bounced.id });
    await market.recover([file]);

    expect((await feesOf(again(market, stall))).owedMinor).toBe(100);
    expect(await market.totalOf('bank')).toBe(-100);
    expect(await casesOf(market)).toEqual([]);
  });

  test('the return of a payout to someone who joined after the backup is booked once', async () => {
    const before = await restorableMarket();
    const restore = await before.backUp();
    const { reference } = await payOut(await before.earner(2));
    const file = await before.settle();
    const market = await restore();
    const returned = reference.toLowerCase();

    await market.recover([file], { returned });

    expect((await market.recover([file], { returned })).outcome).toBe('unchanged');
    expect([await market.totalOf('bank'), await market.totalOf('losses')]).toEqual([0, 0]);
  });

  test('such a payout can bounce after the recovery too', async () => {
    const before = await restorableMarket();
    const restore = await before.backUp();
    const { reference } = await payOut(await before.earner(2));
    const file = await before.settle();
    const market = await restore();
    await market.recover([file]);

    const bounce = async () => (await market.run('bank returned', { subject: reference })).outcome;

    expect([await bounce(), await bounce()]).toEqual(['done', 'unchanged']);
    expect([await market.totalOf('bank'), await market.totalOf('losses')]).toEqual([0, 0]);
  });

  test('a debit has a case also if its deleted owner’s wallet was opened again', async () => {
    const before = await restorableMarket();
    const stall = await before.earner(1);
    const payout = await payOut(stall);
    await before.settle();
    await passNights(before, stall);
    const restore = await before.backUp();
    await stall.call(routes.payFees);
    const file = await before.settle();

    const market = await restore();
    await again(market, stall).call(routes.deleteMe);
    await market.run('bank returned', { subject: payout.id });
    await market.recover([file]);

    expect(await casesOf(market)).toContainEqual(expect.stringContaining('A debit of $1.00'));
  });

  test('a payout that came back and was requested again is paid once', async () => {
    const before = await restorableMarket();
    const [bounced, cancelled] = [await before.earner(2), await before.earner(3)];
    const waiting = await payOut(cancelled);
    const restore = await before.backUp();
    await before.run('bank cancel', { subject: waiting.id });
    const first = await payOut(bounced);
    const files = [await before.settle()];
    await before.run('bank returned', { subject: first.id });
    await before.run('payout', {
      subject: bounced.email,
      holder: 'Owner',
      account: '021000021 1234567',
    });
    await payOut(cancelled);
    files.push(await before.settle());

    const market = await restore();
    await expect(market.recover(files, { returned: 'P0123456789ABCD' })).rejects.toThrow(
      'Neither the backup nor these files have P0123456789ABCD',
    );
    await market.recover(files, { returned: `${first.reference.toLowerCase()}, ${waiting.id}` });
    expect(await payoutsOf(again(market, bounced))).toEqual([
      [2000, 'returned'],
      [2000, 'sent'],
    ]);
    expect([await market.totalOf('bank'), await market.totalOf('losses')]).toEqual([5000, 0]);

    const untold = await restore();
    await untold.recover(files);
    expect(await casesOf(untold)).toEqual([
      expect.stringContaining('cancelled and requested again'),
    ]);
    expect((await untold.run('bank export', { file: newFile('bank') })).outcome).toBe('unchanged');
  });

  test('a payout to someone who joined after the backup is on the books, with a case', async () => {
    const before = await restorableMarket();
    const restore = await before.backUp();
    await payOut(await before.earner(2));
    const file = await before.settle();

    const market = await restore();
    await market.recover([file]);

    expect((await market.recover([file])).outcome).toBe('unchanged');
    expect([await market.totalOf('bank'), await market.totalOf('losses')]).toEqual([2000, -2000]);
    expect(await casesOf(market)).toEqual([expect.stringContaining('joined after the backup')]);
  });

  test('another market’s file is doubted, and refused if the backup has a batch of its number', async () => {
    const elsewhere = await restorableMarket();
    await payOut(await elsewhere.earner(2));
    const file = await elsewhere.settle();
    const before = await restorableMarket();
    const restoreWithNoBatch = await before.backUp();
    await payOut(await before.earner(1));
    await before.settle();
    const restore = await before.backUp();

    await expect((await restore()).recover([file])).rejects.toThrow('is another market’s');
    const { summary } = await (await restoreWithNoBatch()).recover([file], { preview: true });
    expect(summary).toContain('payouts of $20.00');
    expect(summary).toContain('Nobody in batch 1 is known here');
  });

  test('a file that turns up late is booked, and what was paid twice meanwhile has a case', async () => {
    const before = await restorableMarket();
    const stalls = [await before.earner(1), await before.earner(2), await before.earner(3)];
    const restore = await before.backUp();
    await payOut(stalls[0]);
    const first = await before.settle();
    await payOut(stalls[1]);
    const second = await before.settle();

    const market = await restore();
    await market.recover([second], { incomplete: true });
    await market.recover([first]);
    expect([await market.totalOf('bank'), await market.totalOf('losses')]).toEqual([3000, 0]);

    const { reference } = await payOut(stalls[2]);
    const restoreLater = await before.backUp();
    const third = await before.settle();
    const later = await restoreLater();
    await later.recover([]);
    await later.settle();
    const renumbered = edited(third, text => text.replace(/^3,/m, '4,'));
    await later.recover([renumbered]);
    expect(await casesOf(later)).toEqual([
      expect.stringMatching(new RegExp(`${reference} of .30.00 .* may have moved twice`)),
    ]);
  });

  test('a changed amount is refused, and nothing is booked', async () => {
    const before = await restorableMarket();
    await payOut(await before.earner(2));
    const restore = await before.backUp();
    const file = edited(await before.settle(), text => asRelease010(text).replace('20.00', '2.00'));

    const market = await restore();
    await expect(market.recover([file])).rejects.toThrow(
      'as a payout of $2.00, but it is a payout',
    );
    expect((await market.run('bank list')).batches).toEqual([]);
  });

  test('the CSV of release 0.1.0 goes by the business, unless two have its name', async () => {
    const before = await restorableMarket();
    const stall = await before.earner(2, { name: '=Café Olé' });
    const restore = await before.backUp();
    await before.earner(0, { name: '=Café Olé' });
    const restoreWithNamesake = await before.backUp();
    await payOut(stall);
    const file = edited(await before.settle(), asRelease010);

    await expect((await restoreWithNamesake()).recover([file])).rejects.toThrow('Add a column');
    const market = await restore();
    await market.recover([file]);
    expect(await balanceOf(again(market, stall))).toBe(0);
  });

  test('a debit of an account that was deleted since is still owed to its owner', async () => {
    const before = await restorableMarket();
    const stall = await before.earner(0);
    await passNights(before, stall);
    const restore = await before.backUp();
    await stall.call(routes.payFees);
    const file = await before.settle();

    const market = await restore();
    await again(market, stall).call(routes.deleteMe);
    await market.recover([file]);

    expect(await market.totalOf('wallets')).toBe(100);
    expect(await casesOf(market)).toEqual([expect.stringContaining('A debit of $1.00')]);
  });

  test.each([
    ['nacha', ACH_SETTINGS],
    ['sepa', SEPA_SETTINGS],
  ])('%s files are recovered, and only all of a batch', async (format, env) => {
    const before = await restorableMarket({ env });
    const [earner, debtor] = [await before.earner(2), await before.earner(0)];
    await passNights(before, debtor);
    const restore = await before.backUp();
    await payOut(earner);
    await debtor.call(routes.payFees);
    const folder = dirname(await before.settle({ format }));
    const files = readdirSync(folder).map(name => join(folder, name));

    const market = await restore();
    if (format === 'sepa') {
      await expect(market.recover(files.slice(1))).rejects.toThrow('Batch 1 has a second file.');
    }
    await market.recover(files);

    expect(await payoutsOf(again(market, earner))).toEqual([[1900, 'sent']]);
    expect((await feesOf(again(market, debtor))).feeStatus).toBe('active');
    expect([await market.totalOf('wallets'), await market.totalOf('bank')]).toEqual([0, 1800]);
  });

  test('fees are caught up on a backup of release 0.1.0, on which no server has stored the fee', async () => {
    const before = await restorableMarket();
    const stall = await before.earner(2);
    await changeProfile(stall, { autoDebit: true });
    await passNights(before, stall);
    const restore = await before.backUp();
    await passNights(before, stall);
    await payOut(stall);
    const file = await before.settle();

    const market = await restore();
    await market.db.deleteFrom('feeRates').execute();
    await market.recover([file]);

    expect([await market.totalOf('wallets'), await market.totalOf('fee_income')]).toEqual([0, 200]);
  });
});
