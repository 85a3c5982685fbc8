import { MAX_MENU_ITEMS, routes } from '@vendor-wallet/contract';
import { beforeAll, expect, test } from 'vitest';
import { outcomesOf, sharedMarket } from '../../../test/support/market.ts';

const market = sharedMarket();
let buyer;
beforeAll(async () => void (buyer = await market.consumer({ balanceMinor: 2000 })));

const SOUP = { name: 'Soup', priceMinor: 600 };

const add = (vendor, body) =>
  vendor.call(routes.addMenuItem, { params: { id: vendor.stall.id }, body });
const firstItemOf = vendor => ({ id: vendor.stall.id, itemId: vendor.menu[0].id });
const publicMenu = async ({ stall: { id } }) =>
  (await buyer.call(routes.getMerchant, { params: { id } })).menu;

test('items show in the order that they were added, also after a change', async () => {
  const vendor = await market.merchant();
  await add(vendor, SOUP);
  const body = { priceMinor: 500, available: false };
  await vendor.call(routes.updateMenuItem, { params: firstItemOf(vendor), body });
  expect(await publicMenu(vendor)).toMatchObject([
    { name: 'Tacos', ...body },
    { ...SOUP, available: true },
  ]);
});

test('a deleted item is gone for good, and a past order keeps its name and price', async () => {
  const vendor = await market.merchant();
  const params = firstItemOf(vendor);
  const { id } = await market.order(buyer, vendor);
  await vendor.call(routes.updateMenuItem, { params, body: SOUP });
  await vendor.call(routes.deleteMenuItem, { params });

  const afterwards = [
    vendor.call(routes.updateMenuItem, { params, body: { available: true } }),
    market.order(buyer, vendor),
  ];
  expect(await outcomesOf(afterwards)).toEqual(['not_found', 'item_unavailable']);
  expect(await publicMenu(vendor)).toEqual([]);
  expect((await buyer.call(routes.getOrder, { params: { id } })).lines).toMatchObject([
    { menuItemId: params.itemId, nameSnapshot: 'Tacos', unitPriceMinor: 450 },
  ]);
});

test('a rival cannot touch a menu, even by naming the item under their own stall', async () => {
  const [vendor, rival] = [await market.merchant(), await market.merchant()];
  const params = firstItemOf(vendor);
  const asOwn = { ...params, id: rival.stall.id };
  expect(
    await outcomesOf([
      rival.call(routes.addMenuItem, { params, body: SOUP }),
      rival.call(routes.updateMenuItem, { params, body: SOUP }),
      rival.call(routes.deleteMenuItem, { params }),
      rival.call(routes.updateMenuItem, { params: asOwn, body: SOUP }),
      rival.call(routes.deleteMenuItem, { params: asOwn }),
    ]),
  ).toEqual(['forbidden', 'forbidden', 'forbidden', 'not_found', 'not_found']);
  expect(await publicMenu(vendor)).toEqual(vendor.menu);
});

test.each([1, 1_000_000])('a price of %i minor units is allowed', async priceMinor => {
  expect(await add(await market.merchant(), { ...SOUP, priceMinor })).toMatchObject({ priceMinor });
});

test.each([
  ['priceMinor', 0],
  ['priceMinor', 1_000_001],
  ['priceMinor', 4.5],
  ['name', ' '],
  ['name', 'x'.repeat(61)],
  ['description', 'x'.repeat(501)],
])('a bad %s is refused by name, in a new item and in a change', async (field, value) => {
  const vendor = await market.merchant();
  const input = { params: firstItemOf(vendor), body: { ...SOUP, [field]: value } };
  for (const route of [routes.addMenuItem, routes.updateMenuItem]) {
    await expect(vendor.call(route, input)).rejects.toMatchObject({ errors: [{ field }] });
  }
  expect(await publicMenu(vendor)).toEqual(vendor.menu);
});

test('the last place on a menu goes to one item, and deleting makes room', async () => {
  const vendor = await market.merchant();
  const filler = Array(MAX_MENU_ITEMS - 2).fill({ ...SOUP, merchantId: vendor.stall.id });
  await market.db.insertInto('menuItems').values(filler).execute();

  const outcomes = await outcomesOf([add(vendor, SOUP), add(vendor, SOUP)]);
  expect(outcomes.sort()).toEqual(['limit_reached', 'ok']);
  await vendor.call(routes.deleteMenuItem, { params: firstItemOf(vendor) });
  await add(vendor, SOUP);
  expect(await publicMenu(vendor)).toHaveLength(MAX_MENU_ITEMS);
});
