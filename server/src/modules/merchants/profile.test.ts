import { randomUUID } from 'node:crypto';
import { routes } from '@vendor-wallet/contract';
import { beforeAll, expect, test } from 'vitest';
import { AUSTIN, outcomesOf, sharedMarket } from '../../../test/support/market.ts';

const market = sharedMarket();
let merchant, consumer, params;
beforeAll(async () => {
  [merchant, consumer] = [await market.merchant(), await market.consumer()];
  params = { id: merchant.profile.id };
});

const change = (body, by = merchant) => by.call(routes.updateMerchant, { params, body });
const publicPage = () => consumer.call(routes.getMerchant, { params });

test('an account has one business, which starts closed, however often Save is tapped', async () => {
  const owner = await market.member('merchant', 'New Vendor');
  const body = { name: 'Pie Porch', addressText: 'Austin', ...AUSTIN };
  const saves = [1, 2, 3].map(() => owner.call(routes.createMerchant, { body }));
  expect((await outcomesOf(saves)).sort()).toEqual(['invalid_state', 'invalid_state', 'ok']);

  const { merchantId: id } = await owner.call(routes.getMe);
  expect(await consumer.call(routes.getMerchant, { params: { id } })).toMatchObject({
    ...body,
    timeZone: 'America/Chicago',
    isOpen: false,
    acceptingOrders: false,
  });
});

test('a change tidies what was typed and leaves the other fields alone', async () => {
  const before = await publicPage();
  await change({ name: '  Cafe\u0301   <b>Sol</b> ', description: 'One\r\nTwo ' });
  await change({});
  expect(await publicPage()).toEqual({
    ...before,
    name: 'Café <b>Sol</b>',
    description: 'One\nTwo',
    digest: expect.any(String),
  });
});

test('hours keep two spans in a day, and a close after midnight', async () => {
  const hours = { mon: ['11:00', '13:00', '18:00', '20:00'], sat: ['18:00', '02:00'] };
  await change({ hours: { sun: ['09:00', '12:00'] } });
  await change({ hours });
  expect((await publicPage()).hours).toEqual(hours);
});

test('the time zone follows the pin', async () => {
  expect(await change({ lat: 48.14, lng: 11.58 })).toMatchObject({ timeZone: 'Europe/Berlin' });
});

test('the longest name and description are taken whole', async () => {
  const longest = { name: 'ñ'.repeat(60), description: 'é'.repeat(500) };
  expect(await change(longest)).toMatchObject(longest);
});

test.each([
  ['name', 'X'],
  ['name', 'x'.repeat(61)],
  ['description', 'x'.repeat(501)],
  ['cuisineTags', [...'abcdefghijk']],
  ['addressText', ' '],
  ['lat', 90.1],
  ['hours', { mon: ['11:00'] }],
  ['hours', { mon: ['11:00', '25:00'] }],
  ['hours', { someday: ['11:00', '12:00'] }],
])('a bad %s is refused by name, and nothing changes', async (field, value) => {
  const before = await publicPage();
  await expect(change({ isOpen: false, [field]: value })).rejects.toMatchObject({
    code: 'invalid_request',
    errors: [{ field: expect.stringContaining(field) }],
  });
  expect(await publicPage()).toEqual(before);
});

test('only the owner changes a business', async () => {
  const others = [await market.merchant(), consumer, market.anyone];
  expect(await outcomesOf(others.map(other => change({ isOpen: false }, other)))).toEqual([
    'forbidden',
    'forbidden',
    'unauthorized',
  ]);
  expect((await publicPage()).isOpen).toBe(true);
});

test('only the owner sees fee status and payout account', async () => {
  const rival = await market.merchant();
  for (const field of ['feeStatus', 'payoutAccountId', 'autoDebit', 'userId']) {
    expect(await merchant.call(routes.getMerchant, { params })).toHaveProperty(field);
    expect(await rival.call(routes.getMerchant, { params })).not.toHaveProperty(field);
    expect(await publicPage()).not.toHaveProperty(field);
  }
});

test('an unknown vendor is not found', async () => {
  const unknown = consumer.call(routes.getMerchant, { params: { id: randomUUID() } });
  await expect(unknown).rejects.toMatchObject({ code: 'not_found' });
});
