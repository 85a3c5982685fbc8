import { randomUUID } from 'node:crypto';
import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { sharedMarket } from '../../../test/support/market.ts';

const market = sharedMarket();

const add = (merchant, id, name) =>
  merchant.call(routes.addMenuItem, {
    params: { id: merchant.profile.id },
    body: { id, name, priceMinor: 300 },
  });

async function namesOnMenu(merchant) {
  const { menu } = await merchant.call(routes.getMerchant, { params: { id: merchant.profile.id } });
  return menu.map(({ name }) => name);
}

test('a dish sent again under its id is changed, not doubled', async () => {
  const merchant = await market.merchant();
  const id = randomUUID();
  await Promise.all([add(merchant, id, 'Elote'), add(merchant, id, 'Elote')]);
  await add(merchant, id, 'Esquites');
  expect(await namesOnMenu(merchant)).toEqual(['Tacos', 'Esquites']);
});

test("the id of another's dish, or of a deleted one, changes nothing", async () => {
  const [owner, other] = [await market.merchant(), await market.merchant({ menu: [] })];
  const itemId = owner.menu[0].id;
  await expect(add(other, itemId, 'Elote')).rejects.toMatchObject({ code: 'not_found' });
  expect([await namesOnMenu(owner), await namesOnMenu(other)]).toEqual([['Tacos'], []]);

  await owner.call(routes.deleteMenuItem, { params: { id: owner.profile.id, itemId } });
  await expect(add(owner, itemId, 'Tacos')).rejects.toMatchObject({ code: 'not_found' });
  expect(await namesOnMenu(owner)).toEqual([]);
});
