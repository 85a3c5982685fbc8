/** One person leaves with something still on its way, and another signs in on the same phone. */
import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { Client } from '../scripts/lib/client.ts';
import { LIMITS_ON } from '../server/test/support/limits.ts';
import { outcomesOf, sharedMarket } from '../server/test/support/market.ts';
import { holdReply } from './support/mishaps.ts';
import { openApp, openTab, signIn, tap } from './support/browser.ts';
import { openSetting, toggle } from './support/forms.ts';
import { pair, recordAlerts, soon } from './support/ordering.ts';
import { addMoney } from './support/wallet.ts';

const market = sharedMarket({ env: LIMITS_ON });
const shown = page => page.locator('body').innerText();
const stored = page => page.evaluate(() => JSON.stringify(sessionStorage));

/** A client that shares the app's sign-in. */
const twinOf = async page =>
  new Client(market.url, await page.evaluate(() => JSON.parse(sessionStorage.tokens)));

async function openAsFirst(person) {
  const page = await openApp(market, {
    as: await market.consumer({ name: 'First Customer', ...person }),
  });
  await openTab(page, 'Settings');
  return page;
}

async function signOut(page) {
  await openSetting(page, 'Sign out');
  await tap(page.getByRole('dialog'), 'Sign out');
}

async function signInSecond(page) {
  await signIn(page, (await market.consumer({ name: 'Second Customer' })).email);
  await openTab(page, 'Settings');
  await expect(page).toShow('Second Customer');
}

async function expectOnlySecond(page) {
  expect(await shown(page)).toContain('Second Customer');
  expect(await shown(page)).not.toMatch(/First Customer|Offline|was deleted/);
  expect(await stored(page)).not.toMatch(/First Customer|attempt:/);
}

test.each([
  ['PATCH', page => toggle(page, 'Notifications').click()],
  ['GET', page => page.reload()],
])('a late reply to %s /me is not shown to the next person', async (method, ask) => {
  const page = await openAsFirst();
  const reply = await holdReply(page, method, '**/me', () => ask(page));
  await signOut(page);
  await signInSecond(page);
  await reply.deliver();
  await expectOnlySecond(page);
});

test.each(['deliver', 'lose'])('a late top-up leaves the next person alone: %s', async fate => {
  const page = await openAsFirst();
  await openTab(page, 'Wallet');
  const reply = await holdReply(page, 'POST', '**/topups', () => addMoney(page, '37'));
  await tap(page, 'Close');
  await signOut(page);
  await signInSecond(page);
  await openTab(page, 'Wallet');
  await expect(page).toShow('$0.00');
  // With no answer to a refetch, whatever reached the cache stays in sight.
  await page.route('**/wallet', () => {});
  await reply[fate]();
  expect(await shown(page)).not.toMatch(/\$37\.00|Offline/);
  await openTab(page, 'Settings');
  await expectOnlySecond(page);
});

async function deleteAccount(page) {
  await openSetting(page, 'Delete account');
  await tap(page, 'Delete my account');
  await tap(page, 'Delete for good');
}

test.each([
  ['POST', '**/auth/sign-out', signOut],
  ['DELETE', '**/me', deleteAccount],
])('a late reply to %s %s does not sign the next person out', async (method, path, leave) => {
  const page = await openAsFirst();
  const reply = await holdReply(page, method, path, () => leave(page));
  await signInSecond(page);
  await reply.deliver();
  await expectOnlySecond(page);
});

test('a late reply to one person’s code does not replace the next person', async () => {
  const { email } = await market.consumer({ name: 'First Customer' });
  const page = await openApp(market);
  const reply = await holdReply(page, 'POST', '**/auth/verify', () => signIn(page, email));
  await tap(page, 'Change email');
  await tap(page, 'Close');
  await signInSecond(page);
  await reply.deliver();
  await expectOnlySecond(page);
});

test('a refresh that is never answered does not hold up the next person’s', async () => {
  const page = await openAsFirst();
  async function sendLapsedToken() {
    await market.advance(2 * 60 * 60);
    await toggle(page, 'Notifications').click();
  }
  const reply = await holdReply(page, 'POST', '**/auth/refresh', sendLapsedToken);
  await signOut(page);
  await signInSecond(page);
  await Promise.all([page.waitForResponse('**/auth/refresh'), sendLapsedToken()]);
  await reply.deliver();
  expect(await shown(page)).not.toContain('We couldn’t reach the server');
  await expectOnlySecond(page);
});

test('a read of the config that signing in cuts off is made again', async () => {
  const page = await openApp(market);
  await page.addInitScript(() => sessionStorage.clear());
  await holdReply(page, 'GET', '**/config', () => page.reload());
  await signInSecond(page);
});

test('signing out with a lapsed token ends the sign-in on the server too', async () => {
  const page = await openAsFirst();
  const twin = await twinOf(page);
  await market.advance(2 * 60 * 60);
  await Promise.all([
    page.waitForResponse(response => response.url().endsWith('/sign-out') && response.ok()),
    signOut(page),
  ]);
  await expect(page).toShow('Continue with email');
  expect(await shown(page)).not.toContain('You were signed out');
  expect(await outcomesOf([twin.call(routes.getMe)])).toEqual(['unauthorized']);
});

test.each([
  ['here', signOut],
  ['by the server', async page => (await twinOf(page)).call(routes.signOut)],
])('nothing private is written to the device after a sign-in is ended %s', async (_, end) => {
  const page = await openAsFirst({ balanceMinor: 3700 });
  await page.clock.install();
  await page.reload();
  await openTab(page, 'Wallet');
  await soon(() => stored(page)).toMatch(/balanceMinor\W+3700/);
  // Time passes until no write is waiting, so that the next one starts at once.
  await page.clock.runFor(2000);
  await page.evaluate(() => {
    const { setItem, removeItem } = Storage.prototype;
    let isEmptied = false;
    window.lateWrites = [];
    // A save that began before signing out may land just before the store is emptied, and goes with it.
    Storage.prototype.removeItem = function (key) {
      isEmptied ||= key === 'store:queries';
      removeItem.call(this, key);
    };
    Storage.prototype.setItem = function (key, value) {
      if (isEmptied && key === 'store:queries') window.lateWrites.push(value);
      setItem.call(this, key, value);
    };
  });
  await end(page);
  const lateWrites = () => page.evaluate(() => window.lateWrites.join());
  await soon(lateWrites).toContain('config');
  expect(await lateWrites()).not.toContain('balanceMinor');
});

test('a dialog, a toast, the chime and notifications end with a sign-in that is refused', async () => {
  const { consumer, merchant } = await pair(market);
  const page = await openApp(market, { as: merchant });
  const alerts = await recordAlerts(page);
  await page.evaluate(() => {
    window.Notification.prototype.close = () => window.alerts.notices.pop();
  });
  await openSetting(page, 'Sign out');
  const twin = await twinOf(page);
  const { number } = await market.order(consumer, merchant);
  await soon(alerts).toEqual({ ringing: true, notices: [expect.stringContaining(number)] });

  await twin.call(routes.signOut);
  await expect(page).toShow('Continue with email');
  expect.soft(await shown(page)).not.toContain('Sign out?');
  expect.soft(await shown(page)).not.toContain(number);
  expect(await alerts()).toEqual({ ringing: false, notices: [] });
});
