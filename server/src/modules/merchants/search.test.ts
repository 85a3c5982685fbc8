import { routes } from '@vendor-wallet/contract';
import { beforeAll, describe, expect, test } from 'vitest';
import { sharedMarket } from '../../../test/support/market.ts';

const market = sharedMarket();
let consumer;
beforeAll(async () => void (consumer = await market.consumer()));

let spots = 0;
/** A place far from that of every other test. */
const newSpot = () => ({ lat: 10, lng: 3 * spots++ });
const search = query => consumer.call(routes.searchMerchants, { query });
const namesFound = async query => (await search(query)).items.map(hit => hit.name);

describe('text', () => {
  const spot = newSpot();
  const menuOf = (...names) => names.map(name => ({ name, priceMinor: 450 }));
  beforeAll(async () => {
    const menu = menuOf('Tacos', 'Jalapeño', '100% Juice', 'Smørrebrød', 'Борщ', '拉面');
    await market.merchant({ ...spot, name: 'Río’s Grill', cuisineTags: ['Tex-Mex'], menu });
    await market.merchant({
      ...spot,
      name: 'Other',
      menu: menuOf('100 Dumplings', 'Snake_case', 'Mac & Cheese'),
    });
  });

  test.each([
    ['jalapeno', 'Río’s Grill', 'Jalapeño'],
    ['JALAPEN\u0303O', 'Río’s Grill', 'Jalapeño'],
    ['TACOS ', 'Río’s Grill', 'Tacos'],
    ['100%', 'Río’s Grill', '100% Juice'],
    ['_', 'Other', 'Snake_case'],
    ['smorre', 'Río’s Grill', 'Smørrebrød'],
    ['борщ', 'Río’s Grill', 'Борщ'],
    ['面', 'Río’s Grill', '拉面'],
    ["rio's   grill", 'Río’s Grill', null],
    ['rios grill', 'Río’s Grill', null],
    ['mac and cheese', 'Other', 'Mac & Cheese'],
    ['mac &', 'Other', 'Mac & Cheese'],
    ['tex-mex', 'Río’s Grill', null],
  ])('%j finds %s, by the dish %s', async (q, name, matchedItem) => {
    expect((await search({ ...spot, q })).items).toMatchObject([{ name, matchedItem }]);
  });

  test.each(['sushi', '\\', "'; --", 'tacos jalapeno'])('%j finds nothing', async q => {
    expect(await namesFound({ ...spot, q })).toEqual([]);
  });

  test('blank text finds everyone and names no dish', async () => {
    const { items } = await search({ ...spot, q: '  ' });
    expect(items.map(hit => hit.matchedItem)).toEqual([null, null]);
  });
});

test('a dish is found while sold out, under its new name, and not once deleted', async () => {
  const spot = newSpot();
  const merchant = await market.merchant({ ...spot, name: 'Stall' });
  const params = { id: merchant.profile.id, itemId: merchant.menu[0].id };

  await merchant.call(routes.updateMenuItem, {
    params,
    body: { name: 'Tamales', available: false },
  });
  expect(await namesFound({ ...spot, q: 'tamales' })).toEqual(['Stall']);
  expect(await namesFound({ ...spot, q: 'tacos' })).toEqual([]);

  await merchant.call(routes.deleteMenuItem, { params });
  expect(await namesFound({ ...spot, q: 'tamales' })).toEqual([]);
});

test('a truck is found where it is now, by what it is called now', async () => {
  const [before, after] = [newSpot(), newSpot()];
  const merchant = await market.merchant(before);
  for (const body of [after, { name: 'Rover' }, { cuisineTags: ['Vegan'] }]) {
    await merchant.call(routes.updateMerchant, { params: { id: merchant.profile.id }, body });
  }
  expect(await namesFound(before)).toEqual([]);
  expect(await namesFound({ ...after, q: 'rover' })).toEqual(['Rover']);
  expect(await namesFound({ ...after, q: 'vegan' })).toEqual(['Rover']);
});

test('only open stalls in good standing are listed, without their private fields', async () => {
  const spot = newSpot();
  await market.merchant({ ...spot, name: 'closed', isOpen: false });
  for (const feeStatus of ['active', 'arrears', 'suspended']) {
    const { profile } = await market.merchant({ ...spot, name: feeStatus });
    await market.db
      .updateTable('merchants')
      .set({ feeStatus })
      .where('id', '=', profile.id)
      .execute();
  }
  const { items } = await search(spot);
  expect(items).toMatchObject([{ name: 'active', acceptingOrders: true, distanceMeters: 0 }]);
  expect(items[0]).not.toHaveProperty('feeStatus');
});

test('stalls at the very same pin are paged with none lost or repeated', async () => {
  const spot = newSpot();
  const ids = [];
  while (ids.length < 55) {
    ids.push((await market.merchant({ ...spot, menu: [] })).profile.id);
  }
  const first = await search(spot);
  const second = await search({ ...spot, page: first.next });
  expect([first.items.length, first.next, second.next]).toEqual([50, '2', null]);
  expect(await search({ ...spot, page: '1' })).toEqual(first);
  expect([...first.items, ...second.items].map(hit => hit.id)).toEqual(ids.sort());
  expect(await search({ ...spot, page: '9'.repeat(15) })).toEqual({ items: [], next: null });
});

test.each([
  ['radius', 0.5],
  ['radius', 101],
  ['lat', 91],
  ['lng', ''],
  ['page', 'two'],
  ['q', 'x'.repeat(101)],
  ['q', 'a\u0000'],
])('a bad %s is refused by name', async (field, value) => {
  await expect(search({ lat: 0, lng: 0, [field]: value })).rejects.toMatchObject({
    code: 'invalid_request',
    errors: [{ field }],
  });
});
