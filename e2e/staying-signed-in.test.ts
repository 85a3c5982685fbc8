import { expect, test } from 'vitest';
import { LIMITS_ON } from '../server/test/support/limits.ts';
import { sharedMarket } from '../server/test/support/market.ts';
import { holdReply, recordRequests, refuseWith } from './support/mishaps.ts';
import { openApp, openTab } from './support/browser.ts';
import { openCart, pair, soon, viewCart } from './support/ordering.ts';
import { figure } from './support/wallet.ts';

const market = sharedMarket({ env: LIMITS_ON });
const HOUR_SECONDS = 60 * 60;
const close = page => page.goto(`${market.url}/health`);

async function reopenHoursLater(page, hours) {
  await close(page);
  await market.advance(hours * HOUR_SECONDS);
  await page.goto(market.url);
}

/** Reopens the app with a lapsed token, and gives the status of its refresh. */
async function refreshHoursLater(page) {
  const [response] = await Promise.all([
    page.waitForResponse('**/auth/refresh'),
    reopenHoursLater(page, 5),
  ]);
  return response.status();
}

test('hours after the reply to a refresh was lost, the sign-in and the cart are there', async () => {
  // `openCart` stores two tokens and no key, as release 0.1.0 did.
  const page = await openCart(market, await pair(market));
  const refreshes = recordRequests(page, 'POST', /auth\/refresh/);
  await holdReply(page, 'POST', '**/auth/refresh', () => reopenHoursLater(page, 2));

  expect(await refreshHoursLater(page)).toBe(200);
  await viewCart(page);
  await expect(figure(page, 'Total')).toShow('$9.00');

  expect(await refreshHoursLater(page)).toBe(200);
  const [lost, repeated, next] = refreshes.map(request => request.headers()['idempotency-key']);
  expect(repeated).toBe(lost);
  expect(next).not.toBe(lost);
});

test.each([
  { status: 429, code: 'rate_limited' },
  { status: 503, code: 'unavailable' },
])('a refresh that is answered $status keeps the sign-in', async problem => {
  const page = await openApp(market, { as: await market.consumer({ balanceMinor: 2000 }) });
  await openTab(page, 'Wallet');
  await page.route('**/auth/refresh', refuseWith(problem));
  expect(await refreshHoursLater(page)).toBe(problem.status);
  await openTab(page, 'Settings');

  await close(page);
  await page.unroute('**/auth/refresh');
  expect(await refreshHoursLater(page)).toBe(200);
});

test('after a refused refresh, Welcome says why', async () => {
  const page = await openApp(market, { as: await market.consumer() });
  await openTab(page, 'Wallet');
  await reopenHoursLater(page, 61 * 24);
  await expect(page).toShow('You were signed out');
});

test('a signed-in phone asks for the config as a person', async () => {
  const page = await openApp(market, { as: await market.consumer() });
  await close(page);
  const asked = recordRequests(page, 'GET', /\/config$/);
  await page.goto(market.url);
  await soon(() => asked).not.toEqual([]);
  expect(asked[0].headers()).toHaveProperty('authorization');
});
