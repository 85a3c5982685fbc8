import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { WEDNESDAY_NOON } from '../../../test/support/fees.ts';
import { sharedMarket } from '../../../test/support/market.ts';

const market = sharedMarket({ at: WEDNESDAY_NOON });

test("days and the week follow the merchant's clocks, and count only collected orders", async () => {
  const merchant = await market.merchant();
  const consumer = await market.consumer({ balanceMinor: 10_000 });
  const sellAt = async (localTime, quantity) => {
    await market.advanceTo(`2026-06-${localTime}:00-05:00`);
    await market.order(consumer, merchant, { until: 'collected', quantity });
  };
  await market.topUp(merchant, 3000);
  await sellAt('10T12:00', 4);
  await sellAt('21T23:58', 1);
  await sellAt('22T00:02', 2);
  await sellAt('24T11:00', 1);
  await sellAt('24T23:00', 2);
  await market.order(consumer, merchant, { until: 'ready' });

  const { today, week, days } = await merchant.call(routes.getEarnings);

  expect(today).toEqual({
    orderCount: 2,
    salesMinor: 1350,
    refundsMinor: 0,
    feesMinor: 100,
    netMinor: 1250,
    coveredMinor: 0,
  });
  expect(week).toMatchObject({ orderCount: 3, salesMinor: 2250, feesMinor: 300, netMinor: 1950 });
  expect(days).toHaveLength(14);
  expect(days[0]).toMatchObject({ date: '2026-06-11', salesMinor: 0, netMinor: -100 });
  expect(days.filter(day => day.salesMinor).map(day => [day.date, day.salesMinor])).toEqual([
    ['2026-06-21', 450],
    ['2026-06-22', 900],
    ['2026-06-24', 1350],
  ]);

  await market.advanceTo('2026-06-28T23:59:00-05:00');
  expect((await merchant.call(routes.getEarnings)).week).toMatchObject({ feesMinor: 700 });
});

test('a merchant with no business is told to set one up', async () => {
  const newcomer = await market.member('merchant', 'Test Vendor');
  await expect(newcomer.call(routes.getEarnings)).rejects.toThrow('Set up your business first.');
});
