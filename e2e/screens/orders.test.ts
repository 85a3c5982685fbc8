import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { sharedMarket } from '../../server/test/support/market.ts';
import { openApp, openTab, signIn, tap } from '../support/browser.ts';
import { payAcross } from '../support/late-orders.ts';
import { changeItem, LUNCHTIME, openCart, pair, track } from '../support/ordering.ts';
import { breakRoute, LONG_NAME, photograph } from '../support/photograph.ts';

const market = sharedMarket(LUNCHTIME);
const LONG_DISH = 'Slow-roasted pork shoulder tlayuda with charred spring onion';
const menu = [
  { name: 'Tacos', priceMinor: 450 },
  { name: LONG_DISH, priceMinor: 1250 },
];

test('cart', async () => {
  const { consumer, merchant } = await pair(market, { name: LONG_NAME, menu });
  const page = await openCart(market, { consumer, merchant }, ['Tacos', 'Tacos', LONG_DISH]);
  await expect(page).toShow('short');
  await photograph(page, 'cart-short');

  await tap(page, 'Remove one Tacos');
  await page.getByLabel('Note for the vendor').fill('No onions, please');
  await photograph(page, 'cart');

  await payAcross(page, async () => {
    await changeItem(merchant, merchant.menu[0], { priceMinor: 500 });
    await changeItem(merchant, merchant.menu[1], { available: false });
  });
  await expect(page).toShow('was $4.50');
  await photograph(page, 'cart-changed');

  await tap(page, 'Remove');
  await page.context().setOffline(true);
  await expect(page).toShow('Offline');
  await photograph(page, 'cart-offline');

  await tap(page, 'Remove Tacos');
  await photograph(page, 'cart-empty');
});

test('my orders and tracking', async () => {
  const { consumer, merchant } = await pair(market, {
    name: LONG_NAME,
    menu,
    consumer: { balanceMinor: 5000 },
  });
  const page = await openApp(market, { as: consumer });
  await openTab(page, 'Orders');
  await expect(page).toShow('No orders yet');
  await photograph(page, 'orders-empty');

  await page.goto(`${market.url}/health`);
  const move = (route, { id }, body = {}) => merchant.call(route, { params: { id }, body });
  await market.order(consumer, merchant, { until: 'collected' });
  const rejected = await move(routes.rejectOrder, await market.order(consumer, merchant), {
    reason: 'Sold out',
  });
  const order = await market.order(consumer, merchant, { note: 'No onions, please' });
  await page.goto(market.url);
  await track(page, order);
  await photograph(page, 'tracking-placed');

  await move(routes.acceptOrder, order, { readyInMinutes: 10 });
  await page.getByText('Report a problem').scrollIntoViewIfNeeded();
  await photograph(page, 'tracking-progress');
  await tap(page, 'Report a problem');
  await photograph(page, 'tracking-problem');
  await page.getByLabel('What went wrong?').fill('It is taking long');
  await tap(page, 'Send report');
  await page.getByText('Report another problem').scrollIntoViewIfNeeded();
  await photograph(page, 'tracking-reported');

  await move(routes.readyOrder, order);
  const wrongCode = () => move(routes.collectOrder, order, { code: '000000' });
  await Promise.allSettled([1, 2, 3, 4, 5].map(wrongCode));
  await page.getByText('Too many wrong codes').scrollIntoViewIfNeeded();
  await photograph(page, 'tracking-locked');
  await market.advance(600);
  await tap(page, 'Back');
  await photograph(page, 'orders');

  await track(page, rejected);
  await photograph(page, 'tracking-rejected');

  await tap(page, 'Back');
  await page.context().setOffline(true);
  await track(page, order);
  await photograph(page, 'tracking-ready-offline');
});

test('my orders when the server fails', async () => {
  const page = await openApp(market);
  await breakRoute(page, /^\/orders/);
  await signIn(page, (await market.consumer()).email);
  await openTab(page, 'Orders');
  await expect(page).toShow('This didn’t load');
  await photograph(page, 'orders-error');
});
