import { randomUUID } from 'node:crypto';
import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { sharedMarket } from '../../../test/support/market.ts';

const market = sharedMarket();

const add = (vendor, id, name) =>
  vendor.call(routes.addMenuItem, {
    params: { id: vendor.stall.id },
    body: { id, name, priceMinor: 300 },
  });

async function namesOnMenu(vendor) {
  const { menu } = await vendor.call(routes.getMerchant, { params: { id: vendor.stall.id } });
  return menu.map(({ name }) => name);
}

test('a dish sent again under its id is changed, not doubled', async () => {
  const vendor = await market.merchant();
  const id = randomUUID();
  await Promise.all([add(vendor, id, 'Elote'), add(vendor, id, 'Elote')]);
  await add(vendor, id, 'Esquites');
  expect(await namesOnMenu(vendor)).toEqual(['Tacos', 'Esquites']);
});

test("the id of another's dish, or of a deleted one, changes nothing", async () => {
  const [owner, other] = [await market.merchant(), await market.merchant({ menu: [] })];
  const itemId = owner.menu[0].id;
  await expect(add(other, itemId, 'Elote')).rejects.toMatchObject({ code: 'not_found' });
  expect([await namesOnMenu(owner), await namesOnMenu(other)]).toEqual([['Tacos'], []]);

  await owner.call(routes.deleteMenuItem, { params: { id: owner.stall.id, itemId } });
  await expect(add(owner, itemId, 'Tacos')).rejects.toMatchObject({ code: 'not_found' });
  expect(await namesOnMenu(owner)).toEqual([]);
});
