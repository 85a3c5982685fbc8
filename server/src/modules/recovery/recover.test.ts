import { routes } from '@vendor-wallet/contract';
import { describe, expect, test } from 'vitest';
import { onPostgres } from '../../../test/support/databases.ts';
import { changeProfile, feesOf, nightsOf, passNights } from '../../../test/support/fees.ts';
import { balanceOf, entriesOf, outcomesOf } from '../../../test/support/market.ts';
import { linesOf, newFile } from '../../../test/support/operator.ts';
import {
  afterTwoDebits,
  again,
  casesOf,
  payOut,
  payoutsOf,
  restorableMarket,
} from '../../../test/support/restore.ts';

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

test('fees that debits paid are paid once, and the stall is never hidden', async () => {
  const { market, merchant, files } = await afterTwoDebits();
  expect((await feesOf(merchant)).feeStatus).toBe('active');

  await market.recover(files);
  await market.advance(60);

  expect((await nightsOf(merchant)).map(([, status]) => status)).toEqual(Array(3).fill('charged'));
  expect((await merchant.call(routes.listFeeDebits)).items).toHaveLength(2);
  expect([await balanceOf(merchant), await market.totalOf('losses')]).toEqual([0, -1000]);
});

// The embedded database takes seconds to restore, so only the main cases run on it.
describe.runIf(onPostgres)('rarer cases', () => {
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
