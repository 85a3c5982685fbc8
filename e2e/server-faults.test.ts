import { expect, test } from 'vitest';
import { WEDNESDAY_NOON } from '../server/test/support/fees.ts';
import { AUSTIN, entriesOf, sharedMarket } from '../server/test/support/market.ts';
import { button, openApp, openTab, tap } from './support/browser.ts';
import { openEarnings } from './support/fees.ts';
import { recordRequests, refuseWith } from './support/mishaps.ts';
import { openCart, payButton } from './support/ordering.ts';

const market = sharedMarket({ at: WEDNESDAY_NOON });

const fromProxy = status => route => route.fulfill({ status, body: 'Not from our server' });
const DATABASE_AWAY = refuseWith({
  status: 503,
  code: 'unavailable',
  detail: 'The service is busy.',
});
const ALL_BUT_THE_APP = url => !/^\/($|app\/|assets)/.test(url.pathname);

test.each([
  ['the server’s 500', refuseWith({ status: 500, code: 'internal' })],
  ['a proxy’s 500', fromProxy(500)],
  ['a proxy’s 502', fromProxy(502)],
])('%s for takings alone shows there, and the rest works', async (_fault, answer) => {
  const merchant = await market.merchant();
  await market.topUp(merchant, 500);
  const page = await openApp(market, { as: merchant });
  await page.route('**/earnings', answer);
  await openTab(page, 'Earnings');

  await expect(page).toShow('Something went wrong on our side');
  await expect(page).toShow('+$5.00');
  expect(await page.getByText('Offline').count()).toBe(0);

  await page.unrouteAll();
  await tap(page, 'Try again');
  await expect(page).toShow('No sales in the last');
});

test('figures that could not be fetched again say that they may be out of date', async () => {
  const merchant = await market.merchant();
  const page = await openEarnings(market, merchant);
  await expect(page).toShow('No sales in the last');
  await page.route('**/earnings', fromProxy(500));
  await market.order(await market.consumer({ balanceMinor: 2000 }), merchant, {
    until: 'collected',
  });
  await expect(page).toShow('This may be out of date');
  await expect(button(page, 'Try again')).toBeVisible();

  await page.unrouteAll();
  await market.topUp(merchant, 500);
  await expect(page).toShow('Best day: $9.00');
  await expect(page).not.toShow('This may be out of date');
});

test.each([502, 200])(
  'a %i from elsewhere for every request is offline, until it ends',
  async status => {
    const page = await openApp(market, { as: await market.merchant() });
    await page.getByRole('tab', { name: 'Earnings' }).waitFor();
    await page.route(ALL_BUT_THE_APP, fromProxy(status));
    await openTab(page, 'Earnings');
    await expect(page).toShow('Offline');
    await expect(page).toShow('This will load by itself');

    await page.unrouteAll();
    await expect(page).toShow('No sales in the last');
    await expect(page).not.toShow('Offline');
  },
);

test('a server that is back without its database is busy, and not offline', async () => {
  const page = await openApp(market, { as: await market.merchant() });
  await page.getByRole('tab', { name: 'Earnings' }).waitFor();
  await page.route(ALL_BUT_THE_APP, fromProxy(502));
  await openTab(page, 'Earnings');
  await expect(page).toShow('Offline');

  await page.route(ALL_BUT_THE_APP, DATABASE_AWAY);
  await expect(page).toShow('The service is busy.');
  await expect(page).not.toShow('Offline');
  await expect(button(page, 'Try again')).toBeVisible();
});

test('an order whose answer a proxy turns into a 502 is found, and paid once', async () => {
  const consumer = await market.consumer({ balanceMinor: 2000 });
  // Away from the other tests' stalls, behind which Discover might not draw it.
  const merchant = await market.merchant({ name: 'Corner Cart', lat: AUSTIN.lat + 1 });
  const page = await openCart(market, { consumer, merchant });
  const sent = recordRequests(page, 'POST', /\/orders$/);
  await page.route('**/orders', route => route.fetch().then(() => fromProxy(502)(route)));

  await payButton(page).click();
  await expect(page).toShow('Waiting for the vendor');
  expect(sent).toHaveLength(1);
  expect((await entriesOf(consumer)).map(([type]) => type)).toEqual(['topup', 'purchase']);
});
