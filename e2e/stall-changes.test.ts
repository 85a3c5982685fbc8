/** What a customer sees of a stall keeps up with it, and nothing changed is bought unawares. */
import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { balanceOf, sharedMarket } from '../server/test/support/market.ts';
import { button, openApp, tap } from './support/browser.ts';
import { changeMerchant, payAcross } from './support/late-orders.ts';
import { holdReply, refuseWith } from './support/mishaps.ts';
import { changeItem, LUNCHTIME, openCart, pair, payButton, track } from './support/ordering.ts';

const market = sharedMarket(LUNCHTIME);
const menu = [
  { name: 'Tacos', priceMinor: 450 },
  { name: 'Horchata', priceMinor: 300 },
];
const NEW_ADDRESS = 'Main St, Bastrop';

const pickup = page => page.getByRole('group', { name: 'Pickup' });
const pageOf = merchant => new RegExp(`/merchants/${merchant.profile.id}`);

const move = merchant =>
  changeMerchant(merchant, {
    addressText: NEW_ADDRESS,
    lat: merchant.profile.lat,
    lng: merchant.profile.lng + 0.65,
  });

test('an open page follows a price, a dish that comes back, a pause and its end', async () => {
  const { consumer, merchant } = await pair(market, {
    menu: [menu[0], { ...menu[1], available: false }],
  });
  const page = await openCart(market, { consumer, merchant });
  const pausedUntil = new Date(market.ctx.clock.now().getTime() + 10 * 60_000).toISOString();
  await changeMerchant(merchant, { pausedUntil, prepMinutes: 15 });
  await tap(page, 'Back');
  await expect(page).toShow('This vendor has paused orders until 12:10');
  await expect(page).toShow('Usually ready in 15');
  await expect(page).toShow('Sold out');

  await changeItem(merchant, merchant.menu[0], { priceMinor: 500 });
  await changeItem(merchant, merchant.menu[1], { available: true });
  await expect(page.getByRole('button', { name: 'View cart, 2 items, $10.00' })).toBeVisible();
  await expect(page).not.toShow('Sold out');

  // From here on the page learns only the time.
  await page.route(pageOf(merchant), route => void route);
  await market.advance(10 * 60);
  await market.topUp(consumer, 500);
  await expect(button(page, 'Add Horchata')).toBeVisible();
});

test('a dish renamed as Pay is tapped is named, and bought only once that is confirmed', async () => {
  const { consumer, merchant } = await pair(market);
  const page = await openCart(market, { consumer, merchant });
  await changeMerchant(merchant, { name: 'Tripe Truck' });
  await payAcross(page, () => changeItem(merchant, merchant.menu[0], { name: 'Tripe' }));
  await expect(page).toShow('Tripe Truck');
  await expect(page).toShow('“Tacos” is now “Tripe”.');
  await expect(payButton(page)).toBeDisabled();
  expect(await balanceOf(consumer)).toBe(2000);

  await tap(page, 'Confirm change');
  await payButton(page).click();
  await expect(page).toShow('Waiting for the vendor');
});

test('a truck that moves as Pay is tapped is paid only once its new place is confirmed', async () => {
  const { consumer, merchant } = await pair(market);
  const page = await openCart(market, { consumer, merchant });
  await expect(pickup(page)).toShow(merchant.profile.addressText);
  await payAcross(page, () => move(merchant));
  await expect(page).toShow(`This vendor has moved to ${NEW_ADDRESS}.`);
  await expect(pickup(page)).toShow(`Was at ${merchant.profile.addressText}`);
  await expect(payButton(page)).toBeDisabled();
  expect(await balanceOf(consumer)).toBe(2000);

  await tap(page, 'Confirm place');
  const reply = await holdReply(page, 'POST', '**/orders', () => payButton(page).click());
  await reply.lose();
  await expect(page).toShow('Waiting for the vendor');
  const { items } = await consumer.call(routes.listOrders);
  expect(items).toMatchObject([{ pickupAddress: NEW_ADDRESS }]);
});

test('Order again waits for the place, and points out a move and what has sold out', async () => {
  const { consumer, merchant } = await pair(market, { menu });
  const lines = merchant.menu.map(({ id }) => ({ menuItemId: id, quantity: 2 }));
  const order = await consumer.call(routes.placeOrder, {
    body: { merchantId: merchant.profile.id, lines },
  });
  const params = { id: order.id };
  await merchant.call(routes.removeItems, {
    params,
    body: { lines: [{ lineId: order.lines[1].id, quantity: 2 }], soldOut: true },
  });
  await consumer.call(routes.cancelOrder, { params, body: {} });
  await move(merchant);

  const page = await openApp(market, { as: consumer, position: merchant.profile });
  await page.route(pageOf(merchant), refuseWith({ status: 500, code: 'internal' }));
  await track(page, order);
  await tap(page, 'Order again');
  await expect(page).toShow('The pickup place didn’t load.');
  await expect(payButton(page)).toBeDisabled();

  await page.unroute(pageOf(merchant));
  await tap(page, 'Try again');
  await expect(pickup(page)).toShow(/6\d km/);
  await tap(page, 'Confirm place');
  await expect(page).toShow('No longer available: Horchata.');
  await tap(page, 'Remove');
  await payButton(page).click();
  await expect(page).toShow('Waiting for the vendor');
  expect(await balanceOf(consumer)).toBe(1100);
});

test('the radius slider lands under the thumb after Back from a stall', async () => {
  const { consumer, merchant } = await pair(market);
  const device = { position: merchant.profile, reducedMotion: 'no-preference' };
  const page = await openApp(market, { as: consumer, ...device });
  const slider = page.getByRole('slider');
  await page.getByRole('button', { name: 'Taco Truck' }).click();
  await button(page, 'Add Tacos').click({ trial: true });
  await page.getByText('vendor open').waitFor({ state: 'hidden' });
  await tap(page, 'Back');
  await page.getByText('Tacos', { exact: true }).waitFor({ state: 'detached' });
  expect((await slider.boundingBox()).height).toBeGreaterThanOrEqual(44);
  await slider.click();
  await expect(page).toShow(/Within 5[01] km/);
});
