import { expect, test } from 'vitest';
import { AUSTIN, sharedMarket } from '../server/test/support/market.ts';
import { button, openApp, signIn, tap } from './support/browser.ts';
import {
  choosePhoto,
  field,
  fillIn,
  jpeg,
  loseNextReply,
  openSetting,
  profileOf,
  toggle,
} from './support/forms.ts';

const market = sharedMarket();
const LUNCH_AND_DINNER = ['11:00', '13:00', '18:00', '20:00'];

async function openSetup(device) {
  const merchant = await market.member('merchant', 'New Vendor');
  return { merchant, page: await openApp(market, { as: merchant, ...device }) };
}

async function pinHere(page) {
  await tap(page, 'Use current location');
  await expect(page).toShow('Pinned where you are standing');
}

async function finishSetup(page) {
  await tap(page, 'Save business');
  await expect(page.getByRole('heading', { name: 'Your daily fee' })).toBeVisible();
}

test('a business is set up by its address, and both spans of a day are saved and shown', async () => {
  const { merchant, page } = await openSetup({ position: null });
  await tap(page, 'Save business');
  await expect(page).toShow('Still to fix: business name, address, town or location.');
  await tap(page, 'Use current location');
  await expect(page).toShow('Location is off for this app');

  await fillIn(page, {
    'Business name': '  Red River  Smokehouse ',
    'Cuisine tags': 'BBQ,  Soul food, bbq,',
    Address: '12 Lamar Ave, paris tx',
  });
  await page.getByRole('button', { name: /^Paris Texas/ }).click();
  await toggle(page, 'Open on Monday').click();
  await tap(page, 'Add a second opening');
  await fillIn(page, { 'Monday closes': '19:00' });
  await expect(page).toShow('These hours overlap');
  await fillIn(page, { 'Monday closes': '13:00', 'Monday closes again': '20:00' });
  await tap(page, 'Copy to Mon–Fri');
  await toggle(page, 'Open on Saturday').click();
  await tap(page, 'Remove second opening');
  await fillIn(page, { 'Saturday opens': '18:00', 'Saturday closes': '02:00' });
  await expect(page).toShow('Runs past midnight');
  await toggle(page, 'Open on Wednesday').click();
  await finishSetup(page);

  const profile = await profileOf(merchant);
  expect(profile).toMatchObject({
    name: 'Red River Smokehouse',
    cuisineTags: ['BBQ', 'Soul food'],
    addressText: '12 Lamar Ave, paris tx',
    lat: expect.closeTo(33.66, 1),
    lng: expect.closeTo(-95.56, 1),
  });
  expect(profile.hours).toEqual({
    mon: LUNCH_AND_DINNER,
    tue: LUNCH_AND_DINNER,
    thu: LUNCH_AND_DINNER,
    fri: LUNCH_AND_DINNER,
    sat: ['18:00', '02:00'],
  });
  await page.reload();
  await openSetting(page, 'Business profile');
  await expect(page.getByRole('group', { name: 'Monday' })).toShow(
    '11:00 AM–1:00 PM, 6:00 PM–8:00 PM',
  );
});

test('set-up outlasts a lost reply and a refused photo, and keeps later changes', async () => {
  const { merchant, page } = await openSetup();
  await fillIn(page, { 'Business name': 'Corner Cart', Address: 'By the fountain' });
  await pinHere(page);
  await choosePhoto(page, Buffer.from('not a picture'));
  await loseNextReply(page, 'POST', '**/merchants');
  await tap(page, 'Save business');
  await expect(page).toShow('We couldn’t reach the server');

  await fillIn(page, { Description: 'Typed after the lost reply' });
  await tap(page, 'Save business');
  await expect(page).toShow('Choose a JPEG, PNG or WebP photo.');
  await choosePhoto(page, await jpeg());
  await finishSetup(page);

  expect(await profileOf(merchant)).toMatchObject({
    ...AUSTIN,
    name: 'Corner Cart',
    description: 'Typed after the lost reply',
    photoUrl: expect.stringMatching(/^\/photos\//),
  });
});

test('someone in set-up can sign out, or delete the account', async () => {
  const { merchant, page } = await openSetup();
  await tap(page, 'Sign out');
  await tap(page.getByRole('dialog'), 'Sign out');

  await signIn(page, merchant.email);
  await tap(page, 'Delete account');
  await tap(page, 'Delete my account');
  await tap(page, 'Delete for good');
  await expect(page).toShow('Continue with email');
  expect((await market.signIn(merchant.email)).user).toBeNull();
});

test('unsaved changes wait out a lost signal, and leaving them asks first', async () => {
  const merchant = await market.merchant();
  const page = await openApp(market, { as: merchant });
  await openSetting(page, 'Business profile');
  await tap(page, 'Back');
  await openSetting(page, 'Business profile');

  await fillIn(page, { 'Business name': 'Torta Truck' });
  await page.context().setOffline(true);
  await expect(button(page, 'Save changes')).toBeDisabled();
  await page.context().setOffline(false);
  await expect(button(page, 'Save changes')).not.toBeDisabled();
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  expect(await field(page, 'Business name').inputValue()).toBe('Torta Truck');

  await tap(page, 'Back');
  await tap(page, 'Discard changes');
  await expect(page).toShow('Send feedback');
  expect((await profileOf(merchant)).name).toBe('Taco Truck');
});
