/** What everyday HTTP clients send without being asked to. */
import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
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
