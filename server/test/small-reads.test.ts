/** What an app reads again and again has a small answer. */
import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { sharedMarket } from './support/market.ts';

const market = sharedMarket({ at: '2027-06-01T17:00:00Z' });

test('a page’s digest changes with a dish, a pause and the pause’s end, and not otherwise', async () => {
  const consumer = await market.consumer();
  const merchant = await market.merchant();
  const params = { id: merchant.profile.id };
  const digestNow = async () => (await consumer.call(routes.getMerchantDigest, { params })).digest;
  const changes = [
    () =>
      merchant.call(routes.updateMenuItem, {
        params: { ...params, itemId: merchant.menu[0].id },
        body: { available: false },
      }),
    () =>
      merchant.call(routes.updateMerchant, {
        params,
        body: { pausedUntil: '2027-06-01T17:10:00Z' },
      }),
    () => market.advance(10 * 60),
  ];
  for (const change of changes) {
    const { digest } = await consumer.call(routes.getMerchant, { params });
    expect(await digestNow()).toBe(digest);
    await change();
    expect(await digestNow()).not.toBe(digest);
  }
});

test('a page of orders can be made shorter, and leads on to the rest', async () => {
  const consumer = await market.consumer({ balanceMinor: 2000 });
  const merchant = await market.merchant();
  const older = await market.order(consumer, merchant);
  const newer = await market.order(consumer, merchant);
  const list = query => consumer.call(routes.listOrders, { query });

  const first = await list({ limit: 1 });
  expect(first.items).toMatchObject([{ id: newer.id }]);
  expect(await list({ limit: 1, page: first.next })).toMatchObject({
    items: [{ id: older.id }],
    next: null,
  });
  for (const limit of [0, 51, 1.5]) {
    await expect(list({ limit })).rejects.toMatchObject({ code: 'invalid_request' });
  }
});
