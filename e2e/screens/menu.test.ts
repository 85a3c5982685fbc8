import { expect, test } from 'vitest';
import { sharedMarket } from '../../server/test/support/market.ts';
import { openApp, openTab, signIn, tap } from '../support/browser.ts';
import { choosePhoto, fillIn, jpeg } from '../support/forms.ts';
import { breakRoute, LONG_NAME, photograph } from '../support/photograph.ts';

const market = sharedMarket();

test('the menu editor and a dish', async () => {
  const menu = [
    { name: 'Tacos', priceMinor: 450, description: 'Pork, pineapple, onion and coriander.' },
    { name: 'Horchata', priceMinor: 300, available: false },
    { name: LONG_NAME, priceMinor: 1_000_000 },
  ];
  const page = await openApp(market, { as: await market.merchant({ menu }) });
  await openTab(page, 'Menu');
  await expect(page).toShow('3 dishes');
  await photograph(page, 'menu');

  await tap(page, 'Edit Tacos');
  await choosePhoto(page, await jpeg());
  await photograph(page, 'dish');
  await page.context().setOffline(true);
  await expect(page).toShow('Offline');
  await photograph(page, 'dish-offline');
  await tap(page, 'Back');
  await tap(page, 'Discard changes');
  await photograph(page, 'menu-offline');
});

test('a menu that does not load, an empty one and a new dish', async () => {
  const page = await openApp(market);
  await breakRoute(page, /^\/merchants\//);
  await signIn(page, (await market.merchant({ menu: [] })).email);
  await openTab(page, 'Menu');
  await expect(page).toShow('This didn’t load');
  await photograph(page, 'menu-error');

  await page.unrouteAll();
  await page.reload();
  await openTab(page, 'Menu');
  await expect(page).toShow('Your menu is empty');
  await photograph(page, 'menu-empty');

  await tap(page, 'Add a dish');
  await fillIn(page, { Price: '4.5.0' });
  await tap(page, 'Add to menu');
  await expect(page).toShow('Fill this in.');
  await photograph(page, 'dish-error');
});
