import { MAX_MENU_ITEMS, routes } from '@vendor-wallet/contract';
import { beforeAll, expect, test } from 'vitest';
import { outcomesOf, sharedMarket } from '../../../test/support/market.ts';

const market = sharedMarket();
let consumer;
beforeAll(async () => void (consumer = await market.consumer({ balanceMinor: 2000 })));

const SOUP = { name: 'Soup', priceMinor: 600 };

const add = (merchant, body) =>
  merchant.call(routes.addMenuItem, { params: { id: merchant.profile.id }, body });
const firstItemOf = merchant => ({ id: merchant.profile.id, itemId: merchant.menu[0].id });
const publicMenu = async ({ profile: { id } }) =>
  (await consumer.call(routes.getMerchant, { params: { id } })).menu;

test('items show in the order that they were added, also after a change', async () => {
  const merchant = await market.merchant();
  await add(merchant, SOUP);
  const body = { priceMinor: 500, available: false };
  await merchant.call(routes.updateMenuItem, { params: firstItemOf(merchant), body });
  expect(await publicMenu(merchant)).toMatchObject([
    { name: 'Tacos', ...body },
    { ...SOUP, available: true },
  ]);
});

test('a deleted item is gone for good, and a past order keeps its name and price', async () => {
  const merchant = await market.merchant();
  const params = firstItemOf(merchant);
  const { id } = await market.order(consumer, merchant);
  await merchant.call(routes.updateMenuItem, { params, body: SOUP });
  await merchant.call(routes.deleteMenuItem, { params });

  const afterwards = [
    merchant.call(routes.updateMenuItem, { params, body: { available: true } }),
    market.order(consumer, merchant),
  ];
  expect(await outcomesOf(afterwards)).toEqual(['not_found', 'item_unavailable']);
  expect(await publicMenu(merchant)).toEqual([]);
  expect((await consumer.call(routes.getOrder, { params: { id } })).lines).toMatchObject([
    { menuItemId: params.itemId, nameSnapshot: 'Tacos', unitPriceMinor: 450 },
  ]);
});

test('a rival cannot touch a menu, even by naming the item under their own stall', async () => {
  const [merchant, rival] = [await market.merchant(), await market.merchant()];
  const params = firstItemOf(merchant);
  const asOwn = { ...params, id: rival.profile.id };
  expect(
    await outcomesOf([
      rival.call(routes.addMenuItem, { params, body: SOUP }),
      rival.call(routes.updateMenuItem, { params, body: SOUP }),
      rival.call(routes.deleteMenuItem, { params }),
      rival.call(routes.updateMenuItem, { params: asOwn, body: SOUP }),
      rival.call(routes.deleteMenuItem, { params: asOwn }),
    ]),
  ).toEqual(['forbidden', 'forbidden', 'forbidden', 'not_found', 'not_found']);
  expect(await publicMenu(merchant)).toEqual(merchant.menu);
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
  const merchant = await market.merchant();
  const input = { params: firstItemOf(merchant), body: { ...SOUP, [field]: value } };
  for (const route of [routes.addMenuItem, routes.updateMenuItem]) {
    await expect(merchant.call(route, input)).rejects.toMatchObject({ errors: [{ field }] });
  }
  expect(await publicMenu(merchant)).toEqual(merchant.menu);
});

test('the last place on a menu goes to one item, and deleting makes room', async () => {
  const merchant = await market.merchant();
  const filler = Array(MAX_MENU_ITEMS - 2).fill({ ...SOUP, merchantId: merchant.profile.id });
  await market.db.insertInto('menuItems').values(filler).execute();

  const outcomes = await outcomesOf([add(merchant, SOUP), add(merchant, SOUP)]);
  expect(outcomes.sort()).toEqual(['limit_reached', 'ok']);
  await merchant.call(routes.deleteMenuItem, { params: firstItemOf(merchant) });
  await add(merchant, SOUP);
  expect(await publicMenu(merchant)).toHaveLength(MAX_MENU_ITEMS);
});
