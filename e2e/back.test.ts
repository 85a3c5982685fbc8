/** The browser's Back, Forward and reload. */
import { appLinks, routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { sharedMarket } from '../server/test/support/market.ts';
import { openApp, openTab, tap } from './support/browser.ts';
import { sheetOf } from './support/fees.ts';
import { field, openSetting } from './support/forms.ts';
import { expectAt } from './support/links.ts';
import { LUNCHTIME, openCart, pair, payButton } from './support/ordering.ts';

const market = sharedMarket(LUNCHTIME);

test('Back and Forward retrace tabs and screens, also after a reload', async () => {
  const page = await openApp(market, { as: await market.consumer() });
  await openTab(page, 'Wallet');
  await openSetting(page, 'Send feedback');
  const steps = [
    ['/app/discover', 'Discover'],
    ['/app/wallet', 'Wallet'],
    ['/app/settings', 'Settings'],
    ['/app/feedback', 'Feedback'],
  ];

  async function retrace() {
    await expectAt(page, ...steps.at(-1));
    for (const step of steps.toReversed().slice(1)) {
      await page.goBack();
      await expectAt(page, ...step);
    }
    for (const step of steps.slice(1)) {
      await page.goForward();
      await expectAt(page, ...step);
    }
  }
  await retrace();
  await page.reload();
  await retrace();
});

test('after paying, neither Back nor Forward finds a cart that could pay again', async () => {
  const people = await pair(market);
  const page = await openCart(market, people);
  await payButton(page).click();
  await expect(page).toShow('Waiting for the vendor');
  const [order] = (await people.consumer.call(routes.listOrders)).items;
  await expectAt(page, appLinks.order(order.id), `Order ${order.number}`);

  await page.goBack();
  await expectAt(page, '/app/orders', 'My orders');
  await page.goForward();
  await expectAt(page, appLinks.order(order.id), `Order ${order.number}`);
  await page.goForward();
  await expect(page).toShow('Your cart is empty');
});

test.each([
  ['', () => {}],
  [', also after a reload', page => page.reload()],
])('Back from unsaved changes asks first, and the address stays true%s', async (_, before) => {
  const page = await openApp(market, { as: await market.consumer() });
  await openTab(page, 'Wallet');
  await openSetting(page, 'Send feedback');
  await expectAt(page, '/app/feedback', 'Feedback');
  await before(page);
  await field(page, 'Your feedback').fill('More salsa');

  await page.goBack();
  await tap(page, 'Keep editing');
  await expectAt(page, '/app/feedback', 'Feedback');
  expect(await field(page, 'Your feedback').inputValue()).toBe('More salsa');

  await page.goBack();
  await tap(page, 'Discard changes');
  await page.waitForURL(/settings|wallet/);
  await expect(page.getByRole('tablist')).toBeVisible();
});

test('the browser asks before unsaved changes are reloaded away', async () => {
  const page = await openApp(market, { as: await market.consumer() });
  await openSetting(page, 'Send feedback');
  await field(page, 'Your feedback').fill('More salsa');
  const asked = page.waitForEvent('dialog');
  await page.evaluate('setTimeout(() => location.reload())');
  await (await asked).dismiss();
  expect(await field(page, 'Your feedback').inputValue()).toBe('More salsa');
});

test('Back leaves no sheet or dialog over another screen', async () => {
  const page = await openApp(market, { as: await market.consumer({ balanceMinor: 2000 }) });
  await openTab(page, 'Wallet');
  await page.getByTestId('ledger-entry').click();
  await expect(sheetOf(page)).toShow('Receipt');
  await page.goBack();
  await expectAt(page, '/app/discover', 'Discover');
  await expect(sheetOf(page)).not.toBeVisible();

  await openSetting(page, 'Sign out');
  await expect(page).toShow('Sign out?');
  await page.goBack();
  await expect(page).not.toShow('Sign out?');
  await expectAt(page, '/app/discover', 'Discover');
});

// A browser hands Android's Back and a keyboard's Escape to the page as the same request.
test('Android’s Back closes a sheet or a dialog, and leaves its screen in place', async () => {
  const page = await openApp(market, { as: await market.consumer({ balanceMinor: 2000 }) });
  await openTab(page, 'Wallet');
  await page.getByTestId('ledger-entry').click();
  await expect(sheetOf(page)).toShow('Receipt');
  await page.keyboard.press('Escape');
  await expect(sheetOf(page)).not.toBeVisible();
  await expectAt(page, '/app/wallet', 'Wallet');

  await openSetting(page, 'Sign out');
  await expect(page).toShow('Sign out?');
  // The modal by itself would wait for the key to come up.
  await page.keyboard.down('Escape');
  await expect(page).not.toShow('Sign out?');
  await expectAt(page, '/app/settings', 'Settings');
});
