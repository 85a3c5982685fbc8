import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { balanceOf, sharedMarket } from '../server/test/support/market.ts';
import { button, openApp, openTab, signIn, tap } from './support/browser.ts';
import { fillIn, openSetting, toggle } from './support/forms.ts';
import { breakRoute } from './support/photograph.ts';

const market = sharedMarket({ at: '2031-03-03T12:00:00-06:00' });

test('acceptance 12: a consumer with a balance cannot delete the account, and is told why', async () => {
  const consumer = await market.consumer({ balanceMinor: 2000 });
  const page = await openApp(market, { as: consumer });
  await openSetting(page, 'Delete account');
  await expect(page).toShow('This account can’t be deleted yet');
  await expect(page).toShow('Your wallet still holds $20.00');
  await expect(button(page, 'Delete my account')).not.toBeVisible();
  await expect(consumer.call(routes.deleteMe)).rejects.toMatchObject({ blockers: ['balance'] });

  await tap(page, 'Get your balance back');
  await tap(page, 'Ask for $20.00 back');
  await expect(page).toShow('$20.00 requested');
  const cases = market.db.selectFrom('cases').select('kind').where('userId', '=', consumer.user.id);
  expect(await cases.execute()).toEqual([{ kind: 'balance_refund' }]);
  expect(await balanceOf(consumer)).toBe(2000);

  await tap(page, /^Your wallet still holds/);
  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('a name and a phone number are checked, saved and shown', async () => {
  const consumer = await market.consumer();
  const page = await openApp(market, { as: consumer });
  await openSetting(page, 'Name and phone');
  await fillIn(page, { 'Your name': 'Regular Customer', 'Phone (optional)': 'call me' });
  await tap(page, 'Save changes');
  await expect(page).toShow('Enter a phone number');

  await fillIn(page, { 'Phone (optional)': '(512) 555-0100' });
  await tap(page, 'Save changes');
  await expect(page).toShow('(512) 555-0100');
  await expect(page).toShow('Regular Customer');
  expect(await consumer.call(routes.getMe)).toMatchObject({ displayName: 'Regular Customer' });
});

test('the notification switch is saved, and says when the device refuses', async () => {
  const consumer = await market.consumer();
  const page = await openApp(market, { as: consumer });
  await openTab(page, 'Settings');
  for (const notificationsEnabled of [false, true]) {
    await Promise.all([
      page.waitForResponse(response => response.request().method() === 'PATCH'),
      toggle(page, 'Notifications').click(),
    ]);
    expect(await consumer.call(routes.getMe)).toMatchObject({ notificationsEnabled });
  }
  await expect(page).toShow('This device blocks notifications');
});

test('feedback reaches the operator', async () => {
  const page = await openApp(market, { as: await market.consumer() });
  await openSetting(page, 'Send feedback');
  await tap(page, 'Send');
  await expect(page).toShow('Fill this in.');
  await fillIn(page, { 'Your feedback': 'More dumplings, please.' });
  await tap(page, 'Send');
  await expect(page).toShow('Your feedback was sent');
  expect(await market.db.selectFrom('feedback').select(['text', 'contact']).execute()).toEqual([
    { text: 'More dumplings, please.', contact: null },
  ]);
});

test('signing out leaves no cart and no cached data for the next person', async () => {
  await market.merchant({ name: 'Shared Phone Stall' });
  const first = await market.consumer({ name: 'First Customer', balanceMinor: 3700 });
  const second = await market.consumer({ name: 'Second Customer' });
  const page = await openApp(market, { as: first });
  const stored = () => page.evaluate(() => JSON.stringify(sessionStorage));
  const startTrading = () => page.getByRole('button', { name: /^Shared Phone Stall/ }).click();
  await startTrading();
  await tap(page, 'Add Tacos');
  await expect(page).toShow('View cart');
  await tap(page, 'Back');
  await openTab(page, 'Wallet');
  await expect.poll(stored, { timeout: 30_000 }).toMatch(/balanceMinor\W+3700/);

  await openSetting(page, 'Sign out');
  await tap(page.getByRole('dialog'), 'Sign out');
  // With its reads failing, the wallet could show only what was left behind.
  await breakRoute(page, /^\/wallet/);
  await signIn(page, second.email);
  await startTrading();
  await expect(button(page, 'Add Tacos')).toBeVisible();
  await expect(page).not.toShow('View cart');
  await tap(page, 'Back');
  await openTab(page, 'Wallet');
  await expect(page).toShow('This didn’t load');
  await expect(page).not.toShow('$37.00');
  expect(await stored()).not.toMatch(new RegExp(`${first.user.id}|First Customer|unitPriceMinor`));
});

test('the test clock expires an order and brings the next fee', async () => {
  const merchant = await market.merchant();
  const consumer = await market.consumer({ balanceMinor: 2000 });
  const { id } = await market.order(consumer, merchant);
  const page = await openApp(market, { as: merchant });
  await openSetting(page, 'Skip 10 minutes');
  await expect(page).toShow('Clock moved to Mar 3, 2031, 12:10 PM');
  expect(await consumer.call(routes.getOrder, { params: { id } })).toMatchObject({
    status: 'expired',
  });

  for (const day of [4, 5]) {
    await page.getByRole('button', { name: 'Skip to the next fee' }).click();
    await expect(page).toShow(`Clock moved to Mar ${day}, 2031, 12:05 AM`);
  }
  expect(await merchant.call(routes.listFees)).toMatchObject({
    feeStatus: 'arrears',
    unpaidCount: 2,
  });
});
