import { routes } from '@vendor-wallet/contract';
import { describe, expect, test } from 'vitest';
import { onPostgres } from '../../../test/support/databases.ts';
import { changeProfile, feesOf, passNights } from '../../../test/support/fees.ts';
import { balanceOf } from '../../../test/support/market.ts';
import { newFile } from '../../../test/support/operator.ts';
import {
  afterTwoDebits,
  again,
  casesOf,
  payOut,
  payoutsOf,
  restorableMarket,
} from '../../../test/support/restore.ts';

// The embedded database takes seconds to restore, so only the main cases run on it.
describe.runIf(onPostgres)('transfers that come back', () => {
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
});
