/** Opening the app at a screen's address. */
import { randomUUID } from 'node:crypto';
import { appLinks } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { sharedMarket } from '../server/test/support/market.ts';
import { openApp, openTab, signIn, signUp, tap } from './support/browser.ts';
import { field, fillIn } from './support/forms.ts';
import { expectAt, openLink } from './support/links.ts';
import { LUNCHTIME, pair } from './support/ordering.ts';

const market = sharedMarket({ ...LUNCHTIME, env: { MARKET_NAME: 'Night Market' } });

async function withOrder() {
  const people = await pair(market);
  return { ...people, order: await market.order(people.consumer, people.merchant) };
}

async function expectWelcomeAt(page, path) {
  await expect(page).toShow('Continue with email');
  await page.waitForURL(market.url + path);
}

async function signOut(page) {
  await tap(page, 'Sign out');
  await tap(page.getByRole('dialog'), 'Sign out');
  await expectWelcomeAt(page, '/app/welcome');
}

test('a customer’s screens open at their addresses, over a tab', async () => {
  const { consumer, merchant, order } = await withOrder();
  const page = await openApp(market, { as: consumer });
  await expectAt(page, '/app/discover', 'Discover');
  expect(await page.title()).toBe('Discover · Night Market');

  for (const [path, heading, ...beneath] of [
    [appLinks.order(order.id), `Order ${order.number}`, '/app/orders', 'My orders'],
    [appLinks.stall(merchant.profile.id), 'Taco Truck', '/app/discover', 'Discover'],
    [appLinks.deleteAccount, 'Delete account', appLinks.settings, 'Settings'],
  ]) {
    await page.goto(market.url + path);
    await expectAt(page, path, heading);
    await tap(page, 'Back');
    await expectAt(page, ...beneath);
  }
});

test('a vendor’s screens open at their addresses', async () => {
  const { merchant, order } = await withOrder();
  const dish = `/app/menu/dish/${merchant.menu[0].id}`;
  const page = await openLink(market, dish, { as: merchant });
  await expectAt(page, dish, 'Edit dish');
  expect(await field(page, 'Dish name').inputValue()).toBe('Tacos');

  for (const [path, heading] of [
    [appLinks.order(order.id), `Order ${order.number}`],
    ['/app/past-orders?onlyMissed=true', 'Past orders'],
    ['/app/statements/2027-06', 'Statement'],
    [appLinks.settings, 'Settings'],
  ]) {
    await page.goto(market.url + path);
    await expectAt(page, path, heading);
  }
});

test('a link that is broken, or not theirs, is explained', async () => {
  const [{ merchant }, stranger] = [await pair(market), await withOrder()];
  const page = await openApp(market, { as: merchant });
  await expect(page).toShow('Dashboard');
  for (const [path, words] of [
    ['/app/orders/42', 'leads nowhere'],
    ['/app/statements/2027-13', 'leads nowhere'],
    ['/app/orders/%E0%A', 'leads nowhere'],
    ['/app/wallet', 'This link is for customers'],
    [appLinks.order(stranger.order.id), 'This order isn’t in your account'],
    [`/app/scan/${stranger.order.id}`, 'This order isn’t in your account'],
    [`/app/menu/dish/${stranger.merchant.menu[0].id}`, 'This dish isn’t on your menu'],
  ]) {
    await page.goto(market.url + path);
    await expect(page).toShow(words);
  }
  await tap(page, 'Go back');
  await expectAt(page, '/app/menu', 'Menu');
});

test('a link cannot choose the page that the app frames', async () => {
  const path = `/app/page?title=Pay&url=${market.url}/health`;
  const page = await openLink(market, path, { as: await market.merchant() });
  await expectAt(page, '/app/dashboard', 'Dashboard');
  expect(page.frames()).toHaveLength(1);
});

test('a link waits through a sign-in and a reload, and is not the next person’s', async () => {
  const { consumer, order } = await withOrder();
  const path = appLinks.order(order.id);
  const page = await openLink(market, path);
  await expectWelcomeAt(page, path);
  await page.reload();
  await signIn(page, consumer.email);
  await expectAt(page, path, `Order ${order.number}`);

  await tap(page, 'Back');
  await openTab(page, 'Settings');
  await signOut(page);
  await page.goBack();
  await expectWelcomeAt(page, '/app/welcome');
  await signIn(page, (await market.consumer()).email);
  await expectAt(page, '/app/discover', 'Discover');
});

test('a link waits through role choice, set-up and the word on fees', async () => {
  const page = await openLink(market, '/app/earnings');
  await signUp(page, { email: `${randomUUID()}@example.com`, role: 'Merchant', name: 'Vi' });
  await fillIn(page, { 'Business name': 'Corner Cart', Address: 'By the fountain' });
  await tap(page, 'Use current location');
  await expect(page).toShow('Pinned where you are standing');
  await tap(page, 'Save business');
  await tap(page, 'Not now');
  await expectAt(page, '/app/earnings', 'Earnings');
});

test('before set-up an account can be deleted, and signing out drops a link that waits', async () => {
  const as = await market.member('merchant', 'New Vendor');
  const page = await openLink(market, appLinks.deleteAccount, { as });
  await expectAt(page, appLinks.deleteAccount, 'Delete account');
  await tap(page, 'Back');
  await expectAt(page, '/app/set-up', 'Set up your business');

  await page.goto(`${market.url}/app/earnings`);
  await signOut(page);
  await signIn(page, (await market.merchant()).email);
  await expectAt(page, '/app/dashboard', 'Dashboard');
});
