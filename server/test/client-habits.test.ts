/** What everyday HTTP clients send without being asked to. */
import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { HOUR_MS } from '../src/platform/clock.ts';
import { sharedMarket } from './support/market.ts';

const market = sharedMarket({ at: '2030-03-04T18:00:00Z' });

test('an empty body of any type counts as none, and only JSON may hold anything', async () => {
  const consumer = await market.consumer({ balanceMinor: 900 });
  const { id } = await market.order(consumer, await market.merchant());
  const { sessionToken } = await consumer.call(routes.verifyCode, {
    body: { email: consumer.email, code: '000000' },
  });
  const headers = {
    authorization: `Bearer ${sessionToken}`,
    'content-type': 'application/x-www-form-urlencoded',
  };
  const cancel = body =>
    fetch(`${market.url}/orders/${id}/cancel`, { method: 'POST', headers, body });
  expect([(await cancel('a=1')).status, (await cancel('')).status]).toEqual([415, 200]);
});

test('null leaves an optional field out of a POST, and is never ignored in a PATCH', async () => {
  const merchant = await market.merchant({
    hours: null,
    menu: [{ name: 'Soup', description: null, priceMinor: 300 }],
  });
  expect(merchant.menu).toMatchObject([{ description: '' }]);
  const params = { id: merchant.profile.id };
  await expect(
    merchant.call(routes.addMenuItem, { params, body: { name: 'Tea', priceMinor: null } }),
  ).rejects.toMatchObject({ errors: [{ field: 'priceMinor' }] });
  await expect(
    merchant.call(routes.updateMerchant, { params, body: { name: null } }),
  ).rejects.toMatchObject({ errors: [{ field: 'name' }] });
});

test('null leaves an optional field out of a line too', async () => {
  const [consumer, merchant] = [
    await market.consumer({ balanceMinor: 900 }),
    await market.merchant(),
  ];
  const wanted = { menuItemId: merchant.menu[0].id, quantity: 2, expectedName: null };
  const order = await consumer.call(routes.placeOrder, {
    body: { merchantId: merchant.profile.id, lines: [wanted] },
  });
  const lines = [{ lineId: order.lines[0].id, quantity: 1, expectedQuantityLeft: null }];
  expect(await merchant.call(routes.removeItems, { params: order, body: { lines } })).toMatchObject(
    {
      refundedMinor: 450,
    },
  );
});

test.each([
  ['Z', 0],
  ['-06:00', -6],
  [':00.000+0100', 1],
])('a time whose minutes are followed by %s is read', async (ending, hoursAhead) => {
  const merchant = await market.merchant();
  const closing = new Date(market.ctx.clock.now().getTime() + 2 * HOUR_MS);
  closing.setUTCSeconds(0, 0);
  const local = new Date(closing.getTime() + hoursAhead * HOUR_MS).toISOString().slice(0, 16);
  const { openUntil } = await merchant.call(routes.updateMerchant, {
    params: merchant.profile,
    body: { openUntil: local + ending },
  });
  expect(openUntil).toBe(closing.toISOString());
});

test('an empty page is the first, and a path with no id in it is not found', async () => {
  const person = await market.consumer({ balanceMinor: 500 });
  expect((await person.call(routes.listEntries, { query: { page: '' } })).items).toHaveLength(1);
  expect((await person.send(routes.getOrder, { params: { id: 'B42' } })).status).toBe(404);
});

test('a cursor beyond every fee gives the first page', async () => {
  const merchant = await market.merchant();
  const query = { page: '99999999999' };
  expect(await merchant.call(routes.listFees, { query })).toMatchObject({ items: [], next: null });
});
