/** The cart goes on changing while an order is in doubt. */
import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { balanceOf, sharedMarket } from '../server/test/support/market.ts';
import { openApp, tap } from './support/browser.ts';
import { leaveWhileChecking, noteField } from './support/late-orders.ts';
import { holdReply } from './support/mishaps.ts';
import {
  cardOf,
  LUNCHTIME,
  openCart,
  pair,
  payButton,
  tellServer,
  viewCart,
} from './support/ordering.ts';

const market = sharedMarket(LUNCHTIME);
const menu = [
  { name: 'Tacos', priceMinor: 450 },
  { name: 'Horchata', priceMinor: 300 },
];

const ordersOf = async person => (await person.call(routes.listOrders)).items;
const cartBar = (page, contents) => page.getByRole('button', { name: `View cart, ${contents}` });

async function startNoodles(page) {
  await tap(page, 'Back');
  await page.getByRole('button', { name: 'Noodle Cart' }).click();
  await tap(page, 'Add Ramen');
  await tap(page, 'Start new cart');
  await viewCart(page);
}

async function cartBesideNoodles() {
  const people = await pair(market);
  const { lat } = people.merchant.profile;
  await market.merchant({ name: 'Noodle Cart', lat, menu: [{ name: 'Ramen', priceMinor: 800 }] });
  return { ...people, page: await openCart(market, people) };
}

test('an emptied cart hears that nothing was charged, and the late request changes nothing', async () => {
  const people = await pair(market);
  const page = await openCart(market, people, ['Tacos']);
  await noteField(page).fill('No onions');
  const { arrive, findOut } = await leaveWhileChecking(page);
  await tap(page, 'Remove one Tacos');
  findOut();
  await expect(page).toShow('Your earlier order wasn’t placed. Nothing was charged.');
  expect(await arrive()).toMatchObject({ code: 'invalid_state' });
  expect(await balanceOf(people.consumer)).toBe(2000);

  await tap(page, 'Add Tacos');
  await viewCart(page);
  expect(await noteField(page).inputValue()).toBe('');
  await expect(page).not.toShow('didn’t get through');
});

test('a dish and a note added after a withdrawn order are what the vendor gets', async () => {
  const people = await pair(market, { menu });
  const vendor = await openApp(market, { as: people.merchant });
  const page = await openCart(market, people);
  const { arrive, findOut } = await leaveWhileChecking(page);
  await tap(page, 'Add Horchata');
  await viewCart(page);
  findOut();
  await noteField(page).fill('Nut allergy');
  await arrive();
  await payButton(page).click();
  await expect(page).toShow('Waiting for the vendor');

  const orders = await ordersOf(people.consumer);
  expect(orders).toMatchObject([{ totalMinor: 1200 }]);
  await expect(cardOf(vendor, orders[0])).toShow('Nut allergy');
});

test('only what was paid for leaves the cart, also after a restart, and the cart says so', async () => {
  const people = await pair(market, { menu });
  const page = await openCart(market, people);
  await noteField(page).fill('No onions');
  const { arrive, findOut } = await leaveWhileChecking(page);
  await tap(page, 'Add one Tacos');
  await tap(page, 'Add Horchata');
  await page.reload();
  await expect(cartBar(page, '4 items')).toBeVisible();

  const { number } = await arrive();
  findOut();
  await expect(page).toShow(`Your order ${number} at Taco Truck went through.`);
  await cartBar(page, '2 items, $7.50').click();
  await expect(page).toShow(`Your earlier order ${number} went through`);
  await tap(page, 'See order');
  await expect(page).toShow('No onions');
  await tap(page, 'Back');
  await payButton(page).click();
  await expect(page).toShow('Waiting for the vendor');
  expect(await ordersOf(people.consumer)).toMatchObject([
    { totalMinor: 750, note: null },
    { totalMinor: 900, note: 'No onions' },
  ]);
});

test('another stall’s cart does not take over a payment that was lost', async () => {
  const { page } = await cartBesideNoodles();
  await page.route('**/orders', route => route.abort(), { times: 1 });
  await payButton(page).click();
  await expect(page).toShow('didn’t get through');
  await tap(page, 'Back');
  await startNoodles(page);
  await expect(payButton(page)).not.toBeDisabled();
  await expect(page).not.toShow('didn’t get through');
});

test('a late confirmation leaves another stall’s cart on the screen, and whole', async () => {
  const { consumer, page } = await cartBesideNoodles();
  const reply = await holdReply(page, 'POST', '**/orders', () => payButton(page).click());
  await tap(page, 'Back');
  await startNoodles(page);
  await expect(page).toShow('You can pay once we know whether your earlier order went through.');
  await noteField(page).fill('Extra egg');

  await reply.lose();
  await expect(page).toShow('at Taco Truck went through.');
  await payButton(page).click();
  await expect(page).toShow('Waiting for the vendor');
  expect(await ordersOf(consumer)).toMatchObject([
    { merchantName: 'Noodle Cart', note: 'Extra egg' },
    { merchantName: 'Taco Truck' },
  ]);
});

test('a changed cart names the sum in doubt, and an order found rejected is not good news', async () => {
  const people = await pair(market, { menu });
  const page = await openCart(market, people);
  const { arrive, findOut } = await leaveWhileChecking(page);
  await tap(page, 'Add Horchata');
  await viewCart(page);
  await expect(page).toShow('It was for $9.00. Your changes since then are not part of it.');
  await tap(page, 'Back');

  const order = await arrive();
  await tellServer(people.merchant, routes.rejectOrder, order, { reason: 'Too busy' });
  findOut();
  await expect(page).toShow('at Taco Truck was placed, but has since been refunded.');
  await viewCart(page);
  await expect(page).toShow(
    `earlier order ${order.number} was placed, but has since been refunded`,
  );
});
