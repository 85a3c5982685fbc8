import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { balanceOf } from '../../../test/support/market.ts';
import { mixedOrder } from '../../../test/support/removals.ts';
import { again, restorableMarket } from '../../../test/support/restore.ts';

test('after a restore a removal is not made twice, and standing approval waits for recover', async () => {
  const before = await restorableMarket({ env: { GRANT_REFUND_REQUESTS: 'on' } });
  const [early, late] = [await mixedOrder(before), await mixedOrder(before)];
  const removal = { params: early.params, key: 'once', body: { lines: [early.tacos(1)] } };
  await early.merchant.call(routes.removeItems, removal);
  const market = await (await before.backUp())();
  const ask = ({ merchant, params }) =>
    again(market, merchant).call(routes.requestOrderRefund, { params });

  await again(market, early.merchant).call(routes.removeItems, removal);
  expect((await ask(early)).refundRequest).toMatchObject({ status: 'waiting', amountMinor: 1200 });
  expect(await balanceOf(again(market, early.consumer))).toBe(800);

  await market.recover([]);
  expect((await ask(late)).refundRequest.status).toBe('granted');
  expect((await market.run('refund', { requested: true })).orders).toMatchObject([early.params]);
  expect(await balanceOf(again(market, early.consumer))).toBe(2000);
});
