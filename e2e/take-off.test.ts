import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { balanceOf, sharedMarket } from '../server/test/support/market.ts';
import { mixedOrder } from '../server/test/support/removals.ts';
import { button, openApp, openTab, tap } from './support/browser.ts';
import { loseNextReply, toggle } from './support/forms.ts';
import { holdWithdrawals, interceptNext } from './support/late-requests.ts';
import { cardOf, changeItem, LUNCHTIME, stage, track } from './support/ordering.ts';
import { codeField, deafen } from './support/pickup.ts';

const market = sharedMarket(LUNCHTIME);

const REFUND_A_TACO = 'Take off and refund $4.50';
const sheetOf = (page, order) => page.getByRole('dialog', { name: `Order ${order.number}` });

const availabilityOf = async merchant =>
  (await merchant.call(routes.getMerchant, { params: merchant.profile })).menu.map(
    ({ available }) => available,
  );

async function choose(page, order, dish) {
  await tap(page, `More for ${order.number}`);
  await tap(page, dish);
}

test('a dish runs out after Accept: three taps, and everything shows what is left', async () => {
  const { consumer, merchant, order } = await mixedOrder(market);
  const [stall, phone] = await Promise.all([merchant, consumer].map(as => openApp(market, { as })));
  await track(phone, order);
  await stage(stall, 'Preparing').click();

  await choose(stall, order, 'Take off: Horchata');
  await tap(stall, 'Take off and refund $3.00');
  await expect(stall).toShow(`Took 1 × Horchata off ${order.number}. $3.00 refunded`);
  await expect(cardOf(stall, order)).not.toShow('Horchata');
  await expect(cardOf(stall, order)).toShow('$13.50');
  await expect(phone).toShow('1 taken off: Sold out');
  expect([await balanceOf(consumer), await availabilityOf(merchant)]).toEqual([650, [true, false]]);

  await tap(stall, `More for ${order.number}`);
  await expect(button(stall, 'Just 1: Tacos')).toBeVisible();
  await expect(button(stall, 'All 3: Tacos')).not.toBeVisible();
  await tap(stall, 'Just 1: Tacos');
  await expect(stall).toShow('Take off 1 of 3 × Tacos?');
  await toggle(stall, 'Mark it sold out').click();
  await loseNextReply(stall, 'POST', '**/remove-items');
  await tap(stall, REFUND_A_TACO);
  await expect(stall).toShow(`Took 1 × Tacos off ${order.number}`);
  await expect(sheetOf(stall, order)).not.toBeVisible();
  await expect(phone).toShow('−$4.50');
  expect(await availabilityOf(merchant)).toEqual([true, false]);

  await merchant.call(routes.readyOrder, { params: order });
  await stage(stall, 'Ready').click();
  await tap(stall, `Scan code ${order.number}`);
  await codeField(stall).fill(order.pickupCode);
  await expect(stall).toShow('You earned $9.00.');
  await expect(stall).toShow('2×');
  await expect(stall).not.toShow(/^Horchata$/);
  await tap(stall, 'Done');
  await openTab(stall, 'Earnings');
  await expect(stall).toShow('+$9.00');
});

test('a new ticket flags a deleted dish, and a lost reply to taking it off is followed up', async () => {
  const { consumer, merchant, order } = await mixedOrder(market, 'placed');
  const stall = await openApp(market, { as: merchant });
  await changeItem(merchant, merchant.menu[1], { available: false });
  const params = { id: merchant.profile.id, itemId: merchant.menu[0].id };
  await merchant.call(routes.deleteMenuItem, { params });
  await expect(cardOf(stall, order)).toShow('Off the menu');
  await expect(cardOf(stall, order)).toShow('Sold out');

  await loseNextReply(stall, 'POST', '**/remove-items');
  const release = await holdWithdrawals(stall);
  await choose(stall, order, 'All 3: Tacos');
  await tap(stall, 'Take off and refund $13.50');
  await expect(sheetOf(stall, order)).toShow(`Checking order ${order.number}`);
  await expect(stall).not.toShow('Another phone');

  await stall.reload();
  await expect(stall).toShow('whether 3 × Tacos came off');
  release();
  await expect(stall).toShow(`Took 3 × Tacos off ${order.number}. $13.50 refunded`);
  expect(await balanceOf(consumer)).toBe(1700);
});

test('a request that is said not to have got through takes nothing off when it arrives', async () => {
  const { consumer, merchant, order } = await mixedOrder(market, 'placed');
  const stall = await openApp(market, { as: merchant });
  await choose(stall, order, 'Just 1: Tacos');
  const late = await interceptNext(stall, '/remove-items', () => tap(stall, REFUND_A_TACO));
  await late.drop();
  await expect(sheetOf(stall, order)).toShow('didn’t take 1 × Tacos off, and refunded nothing');
  expect(await late.send()).toMatchObject({ code: 'invalid_state' });

  await button(stall, REFUND_A_TACO).dblclick();
  await expect(stall).toShow('$4.50 refunded');
  await expect(stall).not.toShow('refunded nothing');
  expect(await balanceOf(consumer)).toBe(800);
});

test('a phone that has not heard of another’s take-off does not repeat it', async () => {
  const { consumer, merchant, order, remove, tacos } = await mixedOrder(market, 'placed');
  const stall = await openApp(market, { as: merchant });
  await deafen(stall);
  await choose(stall, order, 'Just 1: Tacos');
  await stall.route('**/remove-items', route => remove([tacos(1)]).then(() => route.fallback()));
  await tap(stall, REFUND_A_TACO);
  await expect(stall).toShow('Another phone has just taken off 1 × Tacos, which leaves 2.');
  expect(await balanceOf(consumer)).toBe(800);
});
