import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { ACH_SETTINGS, SEPA_SETTINGS } from '../../../test/support/bank-files.ts';
import { onPostgres } from '../../../test/support/databases.ts';
import { balanceOf } from '../../../test/support/market.ts';
import { again, restorableMarket } from '../../../test/support/restore.ts';

const payOut = merchant => merchant.call(routes.requestPayout, { body: {} });

test('a sale that was made and refunded since the restore leaves the merchant nothing', async () => {
  const before = await restorableMarket();
  const stall = await before.earner(2);
  const restore = await before.backUp();
  await payOut(stall);
  const file = await before.settle();

  const market = await restore();
  const merchant = again(market, stall);
  const consumer = await market.consumer({ balanceMinor: 1000 });
  const order = await market.order(consumer, merchant, { until: 'collected', quantity: 1 });
  await market.run('refund', { subject: order.id });
  await market.recover([file]);

  expect([await balanceOf(merchant), await market.totalOf('losses')]).toEqual([0, 0]);
});

test('a top-up since the restore that was spent or taken back is not kept as well', async () => {
  const before = await restorableMarket();
  const [stall, customer] = [await before.earner(0), await before.consumer({ balanceMinor: 5000 })];
  const restore = await before.backUp();
  await before.run('payout', {
    subject: customer.email,
    holder: 'Owner',
    account: '021000021 1234567',
  });
  const file = await before.settle();

  const market = await restore();
  const consumer = again(market, customer);
  await market.topUp(consumer, 3000);
  await market.order(consumer, again(market, stall), { quantity: 1 });
  await market.run('chargeback', { subject: (await market.topUp(consumer, 1500)).id });
  await market.recover([file]);

  expect([await balanceOf(consumer), await market.totalOf('losses')]).toEqual([2000, 0]);
});

test.runIf(onPostgres).each([
  ['csv', {}],
  ['nacha', ACH_SETTINGS],
  ['sepa', SEPA_SETTINGS],
])('what a backup made in the pause holds is paid once, by %s files', async (format, env) => {
  const first = await restorableMarket({ env });
  const [paidAgain, notYet] = [await first.earner(2), await first.earner(2)];
  const restore = await first.backUp();
  await first.sell(notYet, 1);
  await Promise.all([paidAgain, notYet].map(payOut));
  const files = [await first.settle({ format })];
  await first.advance(600);

  const second = await restore();
  await second.sell(again(second, paidAgain), 4);
  await second.sell(again(second, notYet), 5);
  const restoreThePause = await second.backUp();
  await second.recover(files);
  await payOut(again(second, paidAgain));
  files.push(await second.settle({ format }));

  const third = await restoreThePause();
  await third.recover(files);

  expect(await balanceOf(again(third, paidAgain))).toBe(0);
  expect(await balanceOf(again(third, notYet))).toBe(5000);
  expect(await third.totalOf('losses')).toBe(-1000);
});

/** An order that is ready in the backup, and was collected and paid out since. */
async function afterLostCollection() {
  const before = await restorableMarket();
  const [stall, other] = [await before.earner(2), await before.earner(0)];
  const consumer = await before.consumer({ balanceMinor: 3000 });
  const order = await before.order(consumer, stall, { until: 'ready', quantity: 1 });
  await before.order(consumer, other, { until: 'ready', quantity: 1 });
  const restore = await before.backUp();
  const collect = { params: { id: order.id }, body: { code: order.pickupCode } };
  await stall.call(routes.collectOrder, collect);
  await payOut(stall);
  const file = await before.settle();

  const market = await restore();
  return { market, merchant: again(market, stall), consumer, order, collect, file };
}

test('an unfinished order that a shortfall may have paid for is named', async () => {
  const { market, merchant, consumer, order, collect, file } = await afterLostCollection();
  await market.order(again(market, consumer), merchant, { until: 'ready', quantity: 1 });
  const preview = await market.recover([file], { preview: true });
  expect(preview.summary).toContain('orders which are unfinished here (1)');
  expect(preview.unfinishedOrders).toMatchObject([{ id: order.id, totalMinor: 1000 }]);

  await merchant.call(routes.collectOrder, collect);
  expect((await market.recover([file])).summary).not.toMatch(/shortfall|twice/);
});

test('once it is made good, the operator collects it only after resolving its case', async () => {
  const { market, order, file } = await afterLostCollection();
  await market.recover([file]);
  await market.advance(12 * 3600);
  const collect = () => market.run('collect', { subject: order.id });

  await expect(collect()).rejects.toThrow('would pay the merchant twice');

  const { id } = (await market.run('cases')).cases.find(({ kind }) => kind === 'recovery');
  await market.run('resolve', { subject: String(id) });
  expect((await collect()).outcome).toBe('done');
});
