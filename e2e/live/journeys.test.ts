/** Addresses, a shared sign-in and the service worker together, as a live market's people meet them. */
import { appLinks, routes } from '@vendor-wallet/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { GOOD_CARD } from '../../server/test/support/card-provider.ts';
import { entriesOf } from '../../server/test/support/market.ts';
import { openBeside, openInstalled, openTab, tap } from '../support/browser.ts';
import { openSetting } from '../support/forms.ts';
import { expectAt } from '../support/links.ts';
import { startLiveMarket } from '../support/live-market.ts';
import { pair, soon } from '../support/ordering.ts';
import { addMoney, figure } from '../support/wallet.ts';

let market;
beforeAll(async () => void (market = await startLiveMarket()));
afterAll(() => market.close());

/** A customer with an order, and the app open in one tab. */
async function withOrder() {
  const { consumer, merchant } = await pair(market, { consumer: { name: 'Ana Ruiz' } });
  const order = await market.order(consumer, merchant, { until: 'ready' });
  const page = await openInstalled(market, { as: consumer });
  await expectAt(page, '/app/discover', 'Discover');
  const link = appLinks.order(order.id);
  const expectOrder = tab => expectAt(tab, link, `Order ${order.number}`);
  return { consumer, order, page, link, expectOrder };
}

const endSignIns = ({ user }) =>
  market.db.deleteFrom('signIns').where('userId', '=', user.id).execute();

async function signOut(page) {
  await openSetting(page, 'Sign out');
  await tap(page.getByRole('dialog'), 'Sign out');
  await page.waitForURL('**/app/welcome');
}

test('a mailed link outlasts a sign-in that proves lapsed, a reload, and a code from another tab', async () => {
  const { consumer, page, link, expectOrder } = await withOrder();
  await page.goto(`${market.url}/health`);
  await endSignIns(consumer);
  const linked = await openBeside(page, link);
  await expect(linked).toShow('You were signed out');
  await linked.reload();
  await expect(linked).toShow('Continue with email');
  await linked.goto(`${market.url}/privacy`);
  await linked.goBack();
  await expect(linked).toShow('Continue with email');

  await page.goto(market.url);
  await market.signInAt(page, consumer);
  await expectAt(page, '/app/discover', 'Discover');
  await expectOrder(linked);
});

test('a mailed link outlasts a lapse that another tab finds first', async () => {
  const { consumer, page, link, expectOrder } = await withOrder();
  const linked = await openBeside(page, '/health');
  await endSignIns(consumer);
  // It asks nothing of the server, so it cannot find out for itself.
  await linked.route(/\/(me|orders|wallet|topups|merchants|auth)\b/, (route, request) =>
    request.isNavigationRequest() ? route.fallback() : undefined,
  );
  await linked.routeWebSocket(/./, () => {});
  await linked.goto(market.url + link);
  await expect(linked.getByRole('heading', { name: /^Order/ })).toBeVisible();
  await page.reload();
  await expect(linked).toShow('You were signed out');
  await linked.unrouteAll({ behavior: 'ignoreErrors' });
  await market.signInAt(linked, consumer);
  await expectOrder(linked);
});

test('a sign-in that ends long after a link was followed leaves no link for the next person', async () => {
  const { consumer, page, link, expectOrder } = await withOrder();
  await Promise.all([page.waitForResponse('**/me'), page.goto(market.url + link)]);
  await expectOrder(page);
  await endSignIns(consumer);
  await openBeside(page);
  await page.waitForURL('**/app/welcome');
});

test('on a shared computer, Back shows the next person nothing and leads them nowhere', async () => {
  const { order, page, link, expectOrder } = await withOrder();
  await page.goto(market.url + link);
  await expectOrder(page);
  await page.goto(market.url + appLinks.settings);
  await signOut(page);

  await page.goBack();
  await expect(page).toShow('Continue with email');
  await soon(() => page.url()).toBe(`${market.url}/app/welcome`);
  await market.signInAt(page, await market.consumer());
  await expectAt(page, '/app/discover', 'Discover');

  const linked = await openBeside(page, link);
  await expect(linked).toShow('This order isn’t in your account');
  const stored = await linked.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  expect(stored).not.toMatch(new RegExp(`Ana Ruiz|"${order.pickupCode}`));
});

// Playwright switches that cache off, so the page is sent its event and kept from reloading.
test('a page from the back/forward cache shows nothing while it reloads', async () => {
  const page = await openInstalled(market, { as: await market.consumer() });
  await openSetting(page, 'Send feedback');
  await page.getByLabel('Your feedback').fill('Private words');
  const left = await page.evaluate(() => {
    window.dispatchEvent(new window.PageTransitionEvent('pageshow', { persisted: true }));
    return document.body.innerText;
  });
  expect(left).toBe('');
});

async function atCheckout() {
  const consumer = await market.consumer();
  const paying = await openInstalled(market, { as: consumer });
  await openTab(paying, 'Wallet');
  const other = await openBeside(paying, '/app/wallet');
  await expect(figure(other, 'Balance')).toShow('$0.00');
  await addMoney(paying, '20');
  await paying.getByLabel('Card number').fill(GOOD_CARD);
  const [topUp] = (await consumer.call(routes.listTopUps)).items;
  return { consumer, paying, other, returnLink: `/?topup=${topUp.id}` };
}

test('a checkout comes back to its own tab, though another has seen the money first', async () => {
  const { consumer, paying, other, returnLink } = await atCheckout();
  await tap(paying, 'Pay');
  await expect(figure(other, 'Balance')).toShow('$20.00');
  await paying.goto(market.url + returnLink);
  await expect(figure(paying, 'New balance')).toShow('$20.00');
  expect(await entriesOf(consumer)).toEqual([['topup', 2000]]);
});

test('a checkout whose tab was closed is finished from the other', async () => {
  const { consumer, paying, other } = await atCheckout();
  const checkoutUrl = paying.url();
  await paying.close();
  await tap(other, /^Finish paying/);
  await tap(other, 'Continue');
  await other.waitForURL(checkoutUrl);
  await other.getByLabel('Card number').fill(GOOD_CARD);
  await tap(other, 'Pay');
  await expect(other).toShow('Payment captured');
  await other.goto(market.url);
  await expect(figure(other, 'New balance')).toShow('$20.00');
  expect(await entriesOf(consumer)).toEqual([['topup', 2000]]);
});

test('the privacy page leads through a sign-in to deleting the account, in every tab', async () => {
  const person = await market.consumer({ name: 'Ana Ruiz' });
  const other = await openInstalled(market);
  const page = await openBeside(other, '/privacy');
  await page.getByRole('link', { name: 'Go to Delete account' }).click();
  await market.signInAt(page, person);
  await expectAt(other, '/app/discover', 'Discover');
  await tap(page, 'Delete my account');
  await tap(page, 'Delete for good');
  for (const tab of [page, other]) await tab.waitForURL('**/app/welcome');

  await market.signInAt(page, await market.consumer());
  await expectAt(page, '/app/discover', 'Discover');
});
