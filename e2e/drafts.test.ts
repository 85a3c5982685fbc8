/** What is half done outlasts a reload. */
import { expect, test } from 'vitest';
import { sharedMarket } from '../server/test/support/market.ts';
import { openApp, openTab, signIn, tap } from './support/browser.ts';
import { choosePhoto, field, fillIn, jpeg, profileOf, toggle } from './support/forms.ts';
import { openLink } from './support/links.ts';
import { recordRequests } from './support/mishaps.ts';
import { changeItem, soon } from './support/ordering.ts';

const market = sharedMarket();
const BANNER = 'Your unsaved changes are back.';

const stored = page => page.evaluate('JSON.stringify([sessionStorage, localStorage])');

async function beginSetup() {
  const merchant = await market.member('merchant', 'New Vendor');
  const page = await openApp(market, { as: merchant });
  await fillIn(page, { 'Business name': 'Corner Cart', Address: 'By the fountain' });
  return { merchant, page };
}

test('set-up comes back whole but for its photo, and saving drops the draft', async () => {
  const { merchant, page } = await beginSetup();
  await tap(page, 'Use current location');
  await expect(page).toShow('Pinned where you are standing');
  await toggle(page, 'Open on Monday').click();
  await choosePhoto(page, await jpeg());
  await expect(page).toShow('Change photo');

  await page.reload();
  await expect(page).toShow(`${BANNER} Choose your photo again.`);
  await fillIn(page, { Description: 'Since 1999' });
  await page.reload();
  await tap(page, 'Save business');
  await expect(page).toShow('First charge');
  expect(await profileOf(merchant)).toMatchObject({
    name: 'Corner Cart',
    description: 'Since 1999',
    addressText: 'By the fountain',
    hours: { mon: expect.any(Array) },
    photoUrl: null,
  });
  await soon(() => page.evaluate('sessionStorage["store:@@remember-drafts"]')).toBe('{}');
});

test('signing out drops the draft of set-up', async () => {
  const { merchant, page } = await beginSetup();
  await tap(page, 'Sign out');
  await tap(page.getByRole('dialog'), 'Sign out');
  await signIn(page, merchant.email);
  expect(await field(page, 'Business name').inputValue()).toBe('');
  expect(await stored(page)).not.toContain('Corner Cart');
});

test('a dish’s draft holds only what was changed, so another phone’s change stands', async () => {
  const merchant = await market.merchant();
  const [dish] = merchant.menu;
  const page = await openLink(market, `/app/menu/dish/${dish.id}`, { as: merchant });
  await fillIn(page, { Description: 'With lime' });
  await changeItem(merchant, dish, { priceMinor: 500 });
  await page.reload();
  await expect(page).toShow(BANNER);

  const saves = recordRequests(page, 'PATCH', new RegExp(dish.id));
  await tap(page, 'Save changes');
  await expect(page).toShow('Dish saved');
  expect(saves.map(save => save.postDataJSON())).toEqual([{ description: 'With lime' }]);
});

test('a new dish’s draft still counts as unsaved, and discarding drops it', async () => {
  const page = await openApp(market, { as: await market.merchant({ menu: [] }) });
  await openTab(page, 'Menu');
  await tap(page, 'Add a dish');
  await fillIn(page, { 'Dish name': 'Elote' });
  await page.reload();
  expect(await field(page, 'Dish name').inputValue()).toBe('Elote');

  await tap(page, 'Back');
  await tap(page, 'Discard changes');
  await expect(field(page, 'Dish name')).not.toBeVisible();
  await tap(page, 'Add a dish');
  expect(await field(page, 'Dish name').inputValue()).toBe('');
});

test('the step that asks for a code comes back for as long as the code works', async () => {
  const page = await openApp(market);
  await signIn(page, 'away@example.com', '');
  await page.reload();
  await expect(page).toShow('away@example.com');

  await page.clock.setSystemTime(Date.now() + 11 * 60_000);
  await page.reload();
  await expect(page).toShow('Continue with email');
  await expect(page).not.toShow('Check your email');
});
