import { routes } from '@vendor-wallet/contract';
import { beforeAll, expect, test } from 'vitest';
import { seedDemo } from '../../server/src/demo/index.ts';
import { sharedMarket } from '../../server/test/support/market.ts';
import { openApp, tap } from '../support/browser.ts';
import { breakRoute, LONG_NAME, photograph } from '../support/photograph.ts';

const market = sharedMarket({ env: { DEMO_DATA: 'on' } });
beforeAll(() => seedDemo(market.ctx));

const open = async options => openApp(market, { as: await market.consumer(), ...options });
const choose = (page, name) => page.getByRole('button', { name }).click();

async function photographWith(page, text, name) {
  await expect(page).toShow(text);
  await photograph(page, name);
}

test('discover', async () => {
  const page = await open();
  await photographWith(page, '7 vendors open', 'discover');
  await page.getByRole('searchbox').fill('chicken');
  await photographWith(page, 'Serves Butter Chicken', 'discover-search');

  await breakRoute(page, /^\/merchants$/);
  await page.getByRole('searchbox').fill('pie');
  await photographWith(page, 'This didn’t load', 'discover-error');

  await page.unrouteAll();
  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('ramen');
  await photographWith(page, 'Your last results', 'discover-offline');
});

test('the town prompt, and a town with no vendors', async () => {
  const page = await open({ position: null });
  const town = page.getByRole('textbox', { name: 'Town' });
  await photographWith(page, 'Where are you?', 'town-prompt');
  await town.fill('springfield');
  await photographWith(page, 'Missouri, United States', 'town-prompt-choices');
  await town.fill('xyzzyqq');
  await tap(page, 'Use my current location');
  await photographWith(page, 'No town found', 'town-prompt-error');

  await page.context().setOffline(true);
  await town.fill('San Fernando del Valle de Catamarca');
  await photographWith(page, 'Towns will show', 'town-prompt-offline');
  await page.context().setOffline(false);
  await choose(page, 'Argentina');
  await photographWith(page, 'No vendors open', 'discover-empty');
});

test('a vendor’s page', async () => {
  const page = await open();
  await choose(page, 'Taquería');
  await photographWith(page, 'Burrito Bowl', 'vendor');
  await choose(page, 'Usual hours today');
  await tap(page, 'Add Tacos');
  await page.context().setOffline(true);
  await photographWith(page, 'Offline', 'vendor-offline');

  await page.context().setOffline(false);
  await tap(page, 'Back');
  await breakRoute(page, /^\/merchants\/./);
  await choose(page, 'Ember & Crust');
  await photographWith(page, 'This didn’t load', 'vendor-error');
});

test('long names, no photos, and a closed vendor with no menu', async () => {
  const position = { lat: 17.06, lng: -96.72 };
  const cuisineTags = ['Oaxacan street food', 'Vegetarian friendly', 'Late night', 'Drinks'];
  const menu = [true, false].map(available => ({ name: LONG_NAME, priceMinor: 1e6, available }));
  await market.merchant({ ...position, name: LONG_NAME, cuisineTags, menu });
  const bare = await market.merchant({ ...position, lat: 17.07, name: 'New Stall', menu: [] });

  const page = await open({ position });
  await page.getByRole('searchbox').fill('tlayudas');
  await photographWith(page, 'Serves', 'discover-long-names');
  await choose(page, LONG_NAME);
  await page.getByText('Sold out').evaluate(pill => pill.scrollIntoView());
  await photograph(page, 'vendor-long-names');

  await tap(page, 'Back');
  await page.getByRole('searchbox').fill('new stall');
  await expect(page).toShow('New Stall');
  const params = { id: bare.profile.id };
  await bare.call(routes.updateMerchant, { params, body: { isOpen: false } });
  await choose(page, 'New Stall');
  await photographWith(page, 'No menu yet', 'vendor-closed-empty');
});
