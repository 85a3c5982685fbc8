import { routes } from '@vendor-wallet/contract';
import { describe, expect, test } from 'vitest';
import {
  feesOf,
  isListed,
  nightsOf,
  passNights,
  WEDNESDAY_NOON,
} from '../../../test/support/fees.ts';
import { balanceOf, entriesOf, outcomesOf, sharedMarket } from '../../../test/support/market.ts';
import { addDays, writeOffFees } from './index.ts';

describe.each([
  ['off', [false, false, false]],
  ['on', [true, true, false]],
])('with TRADE_IN_ARREARS=%s', (TRADE_IN_ARREARS, trades) => {
  const market = sharedMarket({ at: WEDNESDAY_NOON, env: { TRADE_IN_ARREARS } });

  test('search and ordering agree after each unpaid night', async () => {
    const merchant = await market.merchant();
    const consumer = await market.consumer({ balanceMinor: 2000 });
    expect(await isListed(consumer, merchant)).toBe(true);

    for (const [night, feeStatus] of ['arrears', 'arrears', 'suspended'].entries()) {
      await passNights(market, merchant);
      expect(await feesOf(merchant)).toMatchObject({ feeStatus, owedMinor: 100 * (night + 1) });
      expect(await isListed(consumer, merchant)).toBe(trades[night]);
      expect(await outcomesOf([market.order(consumer, merchant)])).toEqual([
        trades[night] ? 'ok' : 'suspended',
      ]);
    }
  });
});

describe('a suspended merchant', () => {
  const market = sharedMarket({ at: WEDNESDAY_NOON });

  /** Owes 3.00, and has an order from before that is ready to collect. */
  async function suspended(orderMinor = 900) {
    const merchant = await market.merchant({ menu: [{ name: 'Tacos', priceMinor: orderMinor }] });
    const consumer = await market.consumer({ balanceMinor: 2000 });
    const order = await market.order(consumer, merchant, { until: 'ready', quantity: 1 });
    await passNights(market, merchant, 3);
    const collect = () =>
      merchant.call(routes.collectOrder, { params: order, body: { code: order.pickupCode } });
    return { merchant, consumer, collect };
  }

  test('is listed again as soon as an earlier order is collected', async () => {
    const { merchant, consumer, collect } = await suspended();

    await collect();

    expect(await balanceOf(merchant)).toBe(600);
    expect(await entriesOf(merchant)).toEqual([
      ['sale', 900],
      ...Array(3).fill(['daily_fee', -100]),
    ]);
    expect(await feesOf(merchant)).toMatchObject({ feeStatus: 'active', owedMinor: 0 });
    expect(await isListed(consumer, merchant)).toBe(true);
  });

  test('pays whole fees, oldest first, and stays suspended until none is left', async () => {
    const { merchant, collect } = await suspended(250);

    await collect();

    const statuses = (await nightsOf(merchant)).map(([, status]) => status);
    expect(statuses).toEqual(['late', 'late', 'unpaid']);
    expect(await balanceOf(merchant)).toBe(50);
    expect(await feesOf(merchant)).toMatchObject({ feeStatus: 'suspended', owedMinor: 100 });
  });

  test('is never charged for suspended days, then or after paying by card', async () => {
    const { merchant } = await suspended();
    await passNights(market, merchant, 4);
    expect(await feesOf(merchant)).toMatchObject({ owedMinor: 300, unpaidCount: 3 });

    await market.topUp(merchant, 500);
    await market.advance(60);
    expect(await balanceOf(merchant)).toBe(200);

    await passNights(market, merchant);
    const [, , [third], ...since] = await nightsOf(merchant);
    expect(since).toEqual([[addDays(third, 5), 'charged']]);
  });

  test('owes until the operator writes the debt off, once', async () => {
    const { merchant } = await suspended();
    const { id } = merchant.profile;
    expect(await feesOf(merchant)).toMatchObject({ owedMinor: 300, unpaidCount: 3 });

    expect(await writeOffFees(market.ctx, id, 'case:1')).toBe(300);
    expect(await feesOf(merchant)).toMatchObject({
      owedMinor: 0,
      feeStatus: 'active',
      items: Array(3).fill({ writtenOff: true }),
    });

    await passNights(market, merchant);
    expect(await writeOffFees(market.ctx, id, 'case:1')).toBe(0);
  });
});
