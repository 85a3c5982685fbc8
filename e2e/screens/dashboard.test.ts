import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { sharedMarket } from '../../server/test/support/market.ts';
import { openApp, signIn, tap } from '../support/browser.ts';
import { changeItem, holdUpToCamera, LUNCHTIME, pair, stage, TABLET } from '../support/ordering.ts';
import { breakRoute, LONG_NAME, photograph } from '../support/photograph.ts';

const market = sharedMarket(LUNCHTIME);

async function lunchRush(device) {
  const { consumer, merchant } = await pair(market, {
    consumer: { name: LONG_NAME, balanceMinor: 20_000 },
  });
  const regular = await market.consumer({ name: 'Demo Customer', balanceMinor: 20_000 });
  await market.topUp(merchant, 1000);
  const orders = {};
  for (const until of ['placed', 'accepted', 'ready']) {
    await market.order(regular, merchant, { until });
    orders[until] = await market.order(consumer, merchant, {
      until,
      quantity: 12,
      note: 'No onions on two of them, and extra salsa verde please',
    });
  }
  const page = await openApp(market, { as: merchant, ...device });
  await expect(page).toShow('2 orders ready');
  return { page, ...orders };
}

test('dashboard', async () => {
  const { page, placed, accepted } = await lunchRush();
  await photograph(page, 'dashboard');

  await tap(page, `Reject ${placed.number}`);
  await page.getByRole('radio', { name: 'Sold out' }).click();
  await page.getByRole('checkbox', { name: 'Tacos' }).click();
  await photograph(page, 'dashboard-reject');
  await tap(page, 'Close');

  await tap(page, `More for ${placed.number}`);
  await photograph(page, 'dashboard-estimate');
  await tap(page, '10 min');
  await stage(page, 'Preparing, 3').click();
  await photograph(page, 'dashboard-preparing');

  await tap(page, `More for ${accepted.number}`);
  await tap(page, `Details of ${accepted.number}`);
  await photograph(page, 'tracking-merchant');
  await tap(page, 'Back');

  await stage(page, 'Ready').click();
  await page.context().setOffline(true);
  await expect(page).toShow('Offline');
  await photograph(page, 'dashboard-offline');
});

test('a sold-out dish on a waiting order, and news from customers', async () => {
  const { consumer, merchant } = await pair(market, { consumer: { balanceMinor: 5000 } });
  const [, ...cancelled] = await Promise.all([1, 2, 3].map(() => market.order(consumer, merchant)));
  await changeItem(merchant, merchant.menu[0], { available: false });
  const page = await openApp(market, { as: merchant });
  await expect(page).toShow('Sold out');
  await Promise.all(cancelled.map(params => consumer.call(routes.cancelOrder, { params })));
  await expect(page).toShow('Order cancelled');
  await photograph(page, 'dashboard-news');
});

test('dashboard on a tablet', async () => {
  const { page } = await lunchRush(TABLET);
  await photograph(page, 'dashboard-tablet', [
    { suffix: '1024', viewport: TABLET.viewport, colorScheme: 'light' },
    { suffix: '768', viewport: { width: 768, height: 1024 }, colorScheme: 'dark' },
  ]);
});

test('scanning', async () => {
  const { page, ready } = await lunchRush();
  const scanAny = () => page.getByRole('button', { name: 'Scan any' }).click();
  async function enterWrongCode() {
    await page.getByRole('textbox').fill('000000');
    await expect(page.getByRole('alert')).toBeVisible();
  }
  await scanAny();
  await page.getByRole('radio').first().click();
  for (let tries = 0; tries < 5; tries++) await enterWrongCode();
  await photograph(page, 'scan-locked');

  await tap(page, 'Back');
  await holdUpToCamera(page, await page.screenshot({ clip: { x: 0, y: 0, width: 1, height: 1 } }));
  await scanAny();
  await page.getByRole('radio', { name: ready.number }).click();
  await enterWrongCode();
  await photograph(page, 'scan');

  await page.getByRole('textbox').fill(ready.pickupCode);
  await expect(page).toShow('Hand over');
  await photograph(page, 'scan-collected');
});

test('dashboard that fails to load, and one closed by missed orders', async () => {
  const { consumer, merchant } = await pair(market, { consumer: { balanceMinor: 5000 } });
  await Promise.all([1, 2, 3].map(() => market.order(consumer, merchant)));
  await market.advance(600);
  const page = await openApp(market);
  await breakRoute(page, /^\/orders/);
  await signIn(page, merchant.email);
  await expect(page).toShow('This didn’t load');
  await photograph(page, 'dashboard-error');

  await page.unrouteAll();
  await tap(page, 'Try again');
  await expect(page).toShow('No new orders');
  await photograph(page, 'dashboard-empty');
});
