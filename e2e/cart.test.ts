import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { balanceOf, entriesOf, sharedMarket } from '../server/test/support/market.ts';
import { tap } from './support/browser.ts';
import { loseNextReply } from './support/forms.ts';
import { noteField, payAcross } from './support/late-orders.ts';
import { changeItem, LUNCHTIME, openCart, pair, payButton, setOpen } from './support/ordering.ts';

const market = sharedMarket(LUNCHTIME);
const menu = [
  { name: 'Tacos', priceMinor: 450 },
  { name: 'Horchata', priceMinor: 300 },
];
const PAID_ONCE = [
  ['topup', 2000],
  ['purchase', -900],
];
const total = page => page.getByRole('group', { name: 'Total' });

test('acceptance 5: 3.00 cannot pay 4.50, and a top-up comes back ready to pay', async () => {
  const { consumer, merchant } = await pair(market, {
    consumer: { balanceMinor: 1200 },
  });
  await market.order(consumer, merchant, { until: 'collected' });
  const page = await openCart(market, { consumer, merchant }, ['Tacos']);
  await expect(page).toShow('$3.00');
  await expect(page).toShow('Your wallet is $1.50 short.');
  await expect(payButton(page)).toBeDisabled();

  await tap(page, 'Top up');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Add \$/ })
    .click();
  await payButton(page).click();
  await expect(page).toShow('Waiting for the vendor');
});

test('acceptance 10: offline, Pay is disabled under the banner, and recovers by itself', async () => {
  const page = await openCart(market, await pair(market));
  await page.context().setOffline(true);
  await expect(page).toShow('Offline');
  await expect(page).toShow('You can pay as soon as the signal is back.');
  await expect(payButton(page)).toBeDisabled();

  await page.context().setOffline(false);
  await expect(payButton(page)).not.toBeDisabled();
  await expect(page).not.toShow('Offline');
});

test('three taps on Pay make one order', async () => {
  const people = await pair(market);
  const page = await openCart(market, people);
  await payButton(page).click({ trial: true });
  await payButton(page).evaluate(pay => [1, 2, 3].forEach(() => pay.click()));
  await expect(page).toShow('Waiting for the vendor');
  expect(await entriesOf(people.consumer)).toEqual(PAID_ONCE);
});

test('a cart and its note survive a restart, and a note that is too long says so', async () => {
  const people = await pair(market);
  const page = await openCart(market, people);
  await noteField(page).fill('x'.repeat(201));
  await expect(page).toShow('201/200');
  await expect(page).toShow('Check your note. Use at most 200 characters.');
  await expect(payButton(page)).toBeDisabled();

  await noteField(page).fill('No <b>onions</b>');
  await expect(payButton(page)).not.toBeDisabled();
  await page.reload();
  await payButton(page).click();
  await expect(page).toShow('Waiting for the vendor');
  await expect(page).toShow('No <b>onions</b>');
  expect(await entriesOf(people.consumer)).toEqual(PAID_ONCE);
});

test('another vendor’s dish replaces the cart only after a question', async () => {
  const people = await pair(market);
  const { lat } = people.merchant.profile;
  await market.merchant({ name: 'Noodle Cart', lat, menu: [{ name: 'Ramen', priceMinor: 800 }] });
  const page = await openCart(market, people);
  await page.goto(market.url);
  await page.getByRole('button', { name: 'Noodle Cart' }).click();
  await tap(page, 'Add Ramen');
  await tap(page, 'Keep my cart');
  await expect(page.getByRole('button', { name: 'View cart, 2 items, $9.00' })).toBeVisible();

  await tap(page, 'Add Ramen');
  await tap(page, 'Start new cart');
  await expect(page.getByRole('button', { name: 'View cart, 1 item, $8.00' })).toBeVisible();
});

test('a price that rises in the cart charges nothing until the new total is confirmed', async () => {
  const { consumer, merchant } = await pair(market);
  const page = await openCart(market, { consumer, merchant }, ['Tacos']);
  await payAcross(page, () => changeItem(merchant, merchant.menu[0], { priceMinor: 500 }));
  await expect(page).toShow('$5.00 each, was $4.50');
  await expect(total(page)).toShow('$5.00');
  await expect(payButton(page)).toBeDisabled();
  expect(await balanceOf(consumer)).toBe(2000);

  await tap(page, 'Confirm total');
  await expect(page).not.toShow('Prices have changed');
  await payButton(page).click();
  await expect(page).toShow('Waiting for the vendor');
  expect(await balanceOf(consumer)).toBe(1500);
});

test('a dish that sells out in the cart is named and removed, and the rest is ordered', async () => {
  const { consumer, merchant } = await pair(market, { menu });
  const page = await openCart(market, { consumer, merchant }, ['Tacos', 'Horchata']);
  await payAcross(page, () => changeItem(merchant, merchant.menu[1], { available: false }));
  await expect(page).toShow('No longer available: Horchata.');
  await expect(page.getByRole('group', { name: 'Horchata', exact: true })).toShow('Sold out');

  await tap(page, 'Remove');
  await payButton(page).click();
  await expect(page).toShow('Waiting for the vendor');
  expect(await balanceOf(consumer)).toBe(1550);
});

test('a vendor who has closed refuses the order, and the cart waits for them to reopen', async () => {
  const people = await pair(market);
  const page = await openCart(market, people);
  await payAcross(page, () => setOpen(people.merchant, false));
  await expect(page).toShow('This vendor is closed right now.');
  await expect(payButton(page)).toBeDisabled();
  await expect(total(page)).toShow('$9.00');

  await setOpen(people.merchant, true);
  await expect(payButton(page)).not.toBeDisabled();
  await expect(page).not.toShow('This vendor is closed right now.');
});

test('the reply to Pay is dropped and the page reloaded: one debit, and a toast tells of it', async () => {
  const people = await pair(market);
  const page = await openCart(market, people);
  const lookUp = url => url.searchParams.has('key');
  await page.route(lookUp, route => route.abort());
  await loseNextReply(page, 'POST', '**/orders');
  await payButton(page).click();
  await expect(page).toShow('Checking your order');
  await expect(payButton(page)).toBeDisabled();

  const { items } = await people.consumer.call(routes.listOrders);
  await page.goto(`${market.url}/health`);
  await page.unroute(lookUp);
  await page.goto(market.url);
  await expect(page).toShow(`Your order ${items[0].number} at Taco Truck went through.`);
  expect(await entriesOf(people.consumer)).toEqual(PAID_ONCE);

  await page.reload();
  await expect(page).toShow('Taco Truck');
  await expect(page).not.toShow('View cart');
});

test('a payment that never arrived is sent again only by another tap', async () => {
  const people = await pair(market);
  const page = await openCart(market, people);
  await page.route('**/orders', route => route.abort(), { times: 1 });
  await payButton(page).click();
  await expect(page).toShow('Your order didn’t get through');
  expect(await balanceOf(people.consumer)).toBe(2000);

  await payButton(page).click();
  await expect(page).toShow('Waiting for the vendor');
  expect(await entriesOf(people.consumer)).toEqual(PAID_ONCE);
});

test('a cart whose vendor has left offers no top-up', async () => {
  const people = await pair(market, { consumer: { balanceMinor: 500 } });
  const page = await openCart(market, people);
  await expect(page).toShow('Your wallet is $4.00 short.');
  await people.merchant.call(routes.deleteMe);
  await page.reload();
  await expect(page).toShow('This vendor has left the market.');
  await expect(page).not.toShow('short.');
  await expect(payButton(page)).toBeDisabled();
});
