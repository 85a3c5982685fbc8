import { expect, test } from 'vitest';
import { sharedMarket } from '../../server/test/support/market.ts';
import { openApp, openTab, signIn, tap } from '../support/browser.ts';
import { fillIn, openSetting, scrollTo } from '../support/forms.ts';
import { breakRoute, LONG_NAME, photograph } from '../support/photograph.ts';

const market = sharedMarket();

test("a consumer's settings", async () => {
  const consumer = await market.consumer({ name: LONG_NAME, balanceMinor: 2000 });
  await market.order(consumer, await market.merchant());
  const page = await openApp(market, { as: consumer });
  await openTab(page, 'Settings');
  await photograph(page, 'settings-consumer');

  await openSetting(page, 'Delete account');
  await expect(page).toShow('An order is unfinished');
  await photograph(page, 'delete-account-blocked');
  await tap(page, 'Back');
  await openSetting(page, 'Send feedback');
  await photograph(page, 'feedback');
  await tap(page, 'Back');

  await openSetting(page, 'Name and phone');
  await fillIn(page, { 'Phone (optional)': '12' });
  await tap(page, 'Save changes');
  await photograph(page, 'personal-details-error');
});

test("a merchant's settings", async () => {
  const page = await openApp(market, {
    as: await market.merchant({ email: 'vendor@example.com' }),
  });
  await openTab(page, 'Settings');
  await photograph(page, 'settings-merchant');
  await scrollTo(page, 'Test clock');
  await photograph(page, 'settings-end');

  await tap(page, 'Delete account');
  await expect(page).toShow('What happens');
  await photograph(page, 'delete-account');
  await tap(page, 'Back');

  await page.context().setOffline(true);
  await expect(page).toShow('Offline');
  await scrollTo(page, 'Account');
  await photograph(page, 'settings-offline');
});

test('deleting an account whose wallet does not load', async () => {
  const page = await openApp(market);
  await breakRoute(page, /^\/wallet/);
  await signIn(page, (await market.consumer()).email);
  await openSetting(page, 'Delete account');
  await expect(page).toShow('This didn’t load');
  await photograph(page, 'delete-account-error');
});
