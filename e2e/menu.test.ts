import { MAX_PHOTO_BYTES } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { sharedMarket } from '../server/test/support/market.ts';
import { openApp, openTab, tap } from './support/browser.ts';
import {
  choosePhoto,
  field,
  fillIn,
  jpeg,
  loseNextReply,
  profileOf,
  toggle,
} from './support/forms.ts';
import { breakRoute } from './support/photograph.ts';

const market = sharedMarket();
const dish = (page, name) => page.getByRole('group', { name, exact: true });
const menuOf = async merchant => (await profileOf(merchant)).menu;

async function openMenu(profile) {
  const merchant = await market.merchant(profile);
  const page = await openApp(market, { as: merchant });
  await openTab(page, 'Menu');
  return { merchant, page };
}

test('acceptance 2: Tacos at 4.50 appear in the menu and on the public Merchant Page', async () => {
  const { page } = await openMenu({ name: 'First Stall', menu: [] });
  await expect(page).toShow('Your menu is empty');
  await tap(page, 'Add a dish');
  await fillIn(page, { 'Dish name': 'Tacos', Price: '4.50' });
  await tap(page, 'Add to menu');
  await expect(dish(page, 'Tacos')).toShow('$4.50');

  const publicPage = await openApp(market, { as: await market.consumer() });
  await publicPage.getByRole('button', { name: 'First Stall' }).click();
  await expect(dish(publicPage, 'Tacos')).toShow('$4.50');
});

test('a price is read as people type it, or the field says what is wrong', async () => {
  const { merchant, page } = await openMenu();
  await tap(page, 'Edit Tacos');
  await fillIn(page, { Price: '0' });
  await tap(page, 'Save changes');
  await expect(page).toShow('Enter an amount from $0.01 to $10,000.00.');
  await fillIn(page, { Price: '5,250' });
  await expect(page).toShow('could mean thousands or decimals');

  await fillIn(page, { Price: ' $5,25 ' });
  await tap(page, 'Save changes');
  await expect(dish(page, 'Tacos')).toShow('$5.25');
  expect(await menuOf(merchant)).toMatchObject([{ id: merchant.menu[0].id, priceMinor: 525 }]);
});

test('one tap marks a dish sold out, and a switch that fails goes back and says so', async () => {
  const { merchant, page } = await openMenu();
  await Promise.all([page.waitForResponse('**/items/*'), toggle(page, 'Tacos available').click()]);
  await expect(dish(page, 'Tacos')).toShow('Sold out');
  expect(await menuOf(merchant)).toMatchObject([{ available: false }]);

  await breakRoute(page, /\/items\//);
  await toggle(page, 'Tacos available').click();
  await expect(page).toShow('Something went wrong on our side');
  await expect(dish(page, 'Tacos')).toShow('Sold out');
});

test('lost replies make no second dish, and do not stop a deletion', async () => {
  const { merchant, page } = await openMenu({ menu: [] });
  await tap(page, 'Add a dish');
  await fillIn(page, { 'Dish name': 'Elote', Price: '3' });
  await loseNextReply(page, 'POST', '**/items');
  await tap(page, 'Add to menu');
  await expect(page).toShow('We couldn’t reach the server');
  await fillIn(page, { Price: '3.50' });
  await tap(page, 'Add to menu');
  await expect(dish(page, 'Elote')).toShow('$3.50');
  expect(await menuOf(merchant)).toMatchObject([{ name: 'Elote', priceMinor: 350 }]);

  await tap(page, 'Edit Elote');
  await loseNextReply(page, 'DELETE', '**/items/*');
  for (const outcome of ['We couldn’t reach the server', 'Your menu is empty']) {
    await tap(page, 'Delete this dish');
    await tap(page, 'Delete dish');
    await expect(page).toShow(outcome);
  }
  expect(await menuOf(merchant)).toEqual([]);
});

test('a refused photo leaves the form as it was, and a good one is shown until removed', async () => {
  const { merchant, page } = await openMenu({ menu: [] });
  await tap(page, 'Add a dish');
  await fillIn(page, { 'Dish name': 'Elote', Price: '3' });
  await choosePhoto(page, Buffer.alloc(MAX_PHOTO_BYTES + 1));
  await expect(page).toShow('Choose a photo of at most 15 MB.');
  await choosePhoto(page, Buffer.from('not a picture'));
  await tap(page, 'Add to menu');
  await expect(page).toShow('Choose a JPEG, PNG or WebP photo.');
  expect(await field(page, 'Dish name').inputValue()).toBe('Elote');

  await choosePhoto(page, await jpeg());
  const [thumb] = await Promise.all([
    page.waitForResponse(/\/photos\//),
    tap(page, 'Save changes'),
  ]);
  expect(thumb.headers()['content-type']).toBe('image/webp');
  expect(await menuOf(merchant)).toMatchObject([{ photoUrl: new URL(thumb.url()).pathname }]);

  await tap(page, 'Edit Elote');
  await tap(page, 'Remove photo');
  await tap(page, 'Save changes');
  await expect(page).toShow('Dish saved');
  expect(await menuOf(merchant)).toMatchObject([{ photoUrl: null }]);
});
