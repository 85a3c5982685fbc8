import { expect, test } from 'vitest';
import { sharedMarket } from '../../server/test/support/market.ts';
import { openApp, signIn, tap } from '../support/browser.ts';
import { choosePhoto, fillIn, openSetting, scrollTo, toggle } from '../support/forms.ts';
import { breakRoute, LONG_NAME, photograph } from '../support/photograph.ts';

const market = sharedMarket();

test('merchant set-up', async () => {
  const page = await openApp(market, { as: await market.member('merchant', 'New Vendor') });
  await expect(page).toShow('About your business');
  await photograph(page, 'setup');
  await tap(page, 'Save business');
  await expect(page).toShow('Still to fix');
  await photograph(page, 'setup-error');

  await fillIn(page, { 'Business name': LONG_NAME, Address: '600 Congress Ave, Austin, TX' });
  const town = page.getByRole('button', { name: /^Austin Texas/ });
  await expect(town).toBeVisible();
  await scrollTo(page, 'Where to find you');
  await photograph(page, 'setup-towns');

  await town.click();
  await toggle(page, 'Open on Monday').click();
  await tap(page, 'Add a second opening');
  await fillIn(page, { 'Monday closes again': '01:00' });
  await scrollTo(page, 'Opening hours');
  await photograph(page, 'setup-hours');

  await tap(page, 'Copy to Mon–Fri');
  await choosePhoto(page, Buffer.from('not a picture'));
  await tap(page, 'Save business');
  await expect(page).toShow('The photo didn’t go through, but your business is set up.');
  await scrollTo(page, 'Photo');
  await photograph(page, 'setup-photo-refused');
});

test('business profile', async () => {
  const merchant = await market.merchant({
    name: LONG_NAME,
    description: 'Corn pressed by hand every morning, and cooked over oak.',
    cuisineTags: ['Mexican', 'Oaxacan'],
  });
  const page = await openApp(market, { as: merchant });
  await openSetting(page, 'Business profile');
  await expect(page).toShow('Your pin is set');
  await photograph(page, 'profile');

  await fillIn(page, { 'Cuisine tags': 'Mexican' });
  await page.context().setOffline(true);
  await expect(page).toShow('Offline');
  await scrollTo(page, 'Where to find you');
  await photograph(page, 'profile-offline');
  await tap(page, 'Back');
  await photograph(page, 'discard-changes');
});

test('a business profile that does not load', async () => {
  const page = await openApp(market);
  await breakRoute(page, /^\/merchants\//);
  await signIn(page, (await market.merchant()).email);
  await openSetting(page, 'Business profile');
  await expect(page).toShow('This didn’t load');
  await photograph(page, 'profile-error');
});
