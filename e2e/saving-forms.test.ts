import { routes } from '@vendor-wallet/contract';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { LIMITS_ON } from '../server/test/support/limits.ts';
import { AUSTIN, sharedMarket } from '../server/test/support/market.ts';
import { holdReply, recordRequests, refuseWith } from './support/mishaps.ts';
import { openApp, openTab, tap } from './support/browser.ts';
import {
  choosePhoto,
  fillIn,
  jpeg,
  loseNextReply,
  openSetting,
  profileOf,
  toggle,
} from './support/forms.ts';
import { changeItem } from './support/ordering.ts';

const market = sharedMarket({ env: LIMITS_ON });
const LUNCH = ['11:00', '15:00'];
const SUPPER = ['18:00', '22:00'];
const QUEUE_FULL = { status: 503, code: 'unavailable', detail: 'Many photos are being sent.' };

const menuOf = async merchant => (await profileOf(merchant)).menu;
const question = page => page.getByRole('dialog');
const failNextUpload = (page, how = route => route.abort()) =>
  page.route('**/photo', how, { times: 1 });
const changeProfile = (merchant, body) =>
  merchant.call(routes.updateMerchant, { params: { id: merchant.profile.id }, body });

async function openDish(merchant, opener = 'Edit Tacos') {
  const page = await openApp(market, { as: merchant });
  await openTab(page, 'Menu');
  await tap(page, opener);
  return page;
}

async function draftDishWith(photo) {
  const merchant = await market.merchant({ menu: [] });
  const page = await openDish(merchant, 'Add a dish');
  await fillIn(page, { 'Dish name': 'Elote', Price: '3' });
  await choosePhoto(page, photo);
  return { merchant, page };
}

async function draftBusiness() {
  const merchant = await market.member('merchant', 'New Vendor');
  const page = await openApp(market, { as: merchant });
  await fillIn(page, { 'Business name': 'Corner Cart', Address: 'By the fountain' });
  await tap(page, 'Use current location');
  await expect(page).toShow('Pinned where you are standing');
  return { merchant, page };
}

describe('what another phone changed stands', () => {
  test('in a dish', async () => {
    const merchant = await market.merchant();
    const [phoneA, phoneB] = [await openDish(merchant), await openDish(merchant)];
    await fillIn(phoneA, { Description: 'With pineapple' });
    await fillIn(phoneB, { Price: '5' });
    await toggle(phoneB, 'Available').click();
    await choosePhoto(phoneB, await jpeg());
    for (const phone of [phoneB, phoneA]) {
      await tap(phone, 'Save changes');
      await expect(phone).toShow('Dish saved');
    }
    expect(await menuOf(merchant)).toMatchObject([
      {
        description: 'With pineapple',
        priceMinor: 500,
        available: false,
        photoUrl: expect.any(String),
      },
    ]);
  });

  test('in a profile, down to each day’s hours', async () => {
    const merchant = await market.merchant({ hours: { mon: LUNCH, tue: LUNCH, wed: LUNCH } });
    await market.order(await market.consumer({ balanceMinor: 2000 }), merchant);
    const page = await openApp(market, { as: merchant });
    await openSetting(page, 'Business profile');
    await fillIn(page, { Description: 'Cooked over oak' });
    await toggle(page, 'Open on Monday').click();
    await toggle(page, 'Open on Sunday').click();

    const moved = { lat: 30.5, lng: -97.68, addressText: 'Main St, Round Rock' };
    await changeProfile(merchant, { ...moved, hours: { mon: LUNCH, tue: SUPPER, fri: SUPPER } });
    await tap(page, 'Save changes');
    await expect(page).toShow('Profile saved');
    const saved = await profileOf(merchant);
    expect(saved).toMatchObject({ ...moved, description: 'Cooked over oak' });
    expect(saved.hours).toEqual({ tue: SUPPER, fri: SUPPER, sun: LUNCH });
  });

  test('in a set-up that it finished first', async () => {
    const { merchant, page } = await draftBusiness();
    const extras = { description: 'Since 1999', cuisineTags: ['Thai'], hours: { fri: SUPPER } };
    const body = { name: 'Cart', addressText: 'Main St', ...AUSTIN, ...extras };
    await merchant.call(routes.createMerchant, { body });
    await tap(page, 'Save business');
    await expect(page).toShow('First charge');
    expect(await profileOf(merchant)).toMatchObject({ name: 'Corner Cart', ...extras });
  });

  test('in a name and phone number', async () => {
    const consumer = await market.consumer();
    const page = await openApp(market, { as: consumer });
    await openSetting(page, 'Name and phone');
    await fillIn(page, { 'Your name': 'Ana' });
    await consumer.call(routes.updateMe, { body: { phone: '512 555 0100' } });
    await tap(page, 'Save changes');
    await expect(page).toShow('Details saved');
    expect(await consumer.call(routes.getMe)).toMatchObject({
      displayName: 'Ana',
      phone: '512 555 0100',
    });
  });
});

describe('a save that stops halfway', () => {
  test('says that a new dish is on sale without its photo, also on leaving', async () => {
    const { merchant, page } = await draftDishWith(await jpeg());
    await failNextUpload(page);
    await tap(page, 'Add to menu');
    const truth = 'The photo may not have gone through, but the dish is on your menu.';
    await expect(page).toShow(truth);
    await tap(page, 'Back');
    await expect(question(page)).toShow(truth);
    await tap(page, 'Leave anyway');
    await expect(page).toShow('$3.00');
    expect(await menuOf(merchant)).toMatchObject([{ name: 'Elote', photoUrl: null }]);
  });

  test('says so while the upload hangs, and stops asking once it ends', async () => {
    const { page } = await draftDishWith(await jpeg());
    const upload = await holdReply(page, 'PUT', '**/photo', () => tap(page, 'Add to menu'));
    await tap(page, 'Back');
    await expect(question(page)).toShow('the dish is on your menu');
    await upload.deliver();
    await expect(question(page)).not.toBeVisible();
    await expect(page).toShow('$3.00');
  });

  test('admits that it cannot tell after a lost reply, and a retry undoes nothing', async () => {
    const { merchant, page } = await draftDishWith(await jpeg());
    await loseNextReply(page, 'POST', '**/items');
    await tap(page, 'Add to menu');
    await expect(page).toShow('We can’t tell whether the dish is on your menu.');
    await tap(page, 'Back');
    await expect(question(page)).toShow('We can’t tell whether the dish is on your menu.');
    await tap(page, 'Keep editing');

    await changeItem(merchant, (await menuOf(merchant))[0], { available: false });
    await tap(page, 'Add to menu');
    await expect(page).toShow('Added to your menu');
    expect(await menuOf(merchant)).toMatchObject([
      { available: false, photoUrl: expect.any(String) },
    ]);
  });

  test('gives the server’s reason for refusing a photo', async () => {
    const vast = sharp({ create: { width: 5000, height: 5000, channels: 4, background: '#fff' } });
    const { page } = await draftDishWith(await vast.png({ progressive: true }).toBuffer());
    await tap(page, 'Add to menu');
    await expect(page).toShow(
      'The photo didn’t go through, but the dish is on your menu. This photo has too many pixels.',
    );
  });

  test('is finished without what went through, but with what was changed back', async () => {
    const merchant = await market.merchant();
    const page = await openDish(merchant);
    await fillIn(page, { Price: '5', Description: 'With pineapple' });
    await choosePhoto(page, await jpeg());
    await failNextUpload(page, refuseWith(QUEUE_FULL));
    await tap(page, 'Save changes');
    await expect(page).toShow(QUEUE_FULL.detail);

    await changeItem(merchant, merchant.menu[0], { description: 'With mango' });
    await fillIn(page, { Price: '4.50' });
    await tap(page, 'Save changes');
    await expect(page).toShow('Dish saved');
    expect(await menuOf(merchant)).toMatchObject([
      { priceMinor: 450, description: 'With mango', photoUrl: expect.any(String) },
    ]);
  });

  test('still sends a field or a photo that was changed back after its reply was lost', async () => {
    const merchant = await market.merchant();
    const page = await openDish(merchant);
    const sent = recordRequests(page, 'PATCH', /items/);
    await fillIn(page, { Price: '5' });
    await choosePhoto(page, await jpeg());
    await loseNextReply(page, 'PATCH', '**/items/*');
    await loseNextReply(page, 'PUT', '**/photo');
    await tap(page, 'Save changes');
    await expect(page).toShow('We can’t tell whether the dish is saved.');

    await fillIn(page, { Price: '4.50' });
    await tap(page, 'Save changes');
    await expect(page).toShow('The photo may not have gone through');
    await tap(page, 'Remove photo');
    await tap(page, 'Save changes');
    await expect(page).toShow('Dish saved');
    expect(sent.map(request => request.postDataJSON())).toEqual([
      { priceMinor: 500 },
      { priceMinor: 450 },
    ]);
    expect(await menuOf(merchant)).toMatchObject([{ priceMinor: 450, photoUrl: null }]);
  });

  test('says what was saved of a profile', async () => {
    const merchant = await market.merchant();
    const page = await openApp(market, { as: merchant });
    await openSetting(page, 'Business profile');
    await fillIn(page, { 'Business name': 'Torta Truck' });
    await choosePhoto(page, await jpeg());
    await failNextUpload(page);
    await tap(page, 'Save changes');
    await expect(page).toShow('but your profile is saved.');
    await tap(page, 'Back');
    await expect(question(page)).toShow('but your profile is saved.');
    expect(await profileOf(merchant)).toMatchObject({ name: 'Torta Truck', photoUrl: null });
  });

  test('says what was saved of a set-up, which can go on without its photo', async () => {
    const { merchant, page } = await draftBusiness();
    await choosePhoto(page, await jpeg());
    await failNextUpload(page, refuseWith(QUEUE_FULL));
    await tap(page, 'Save business');
    await expect(page).toShow('but your business is set up.');
    await tap(page, 'Sign out');
    await expect(question(page)).toShow('but your business is set up.');
    await tap(page, 'Not now');

    await tap(page, 'Remove photo');
    await tap(page, 'Save business');
    await expect(page).toShow('First charge');
    expect(await profileOf(merchant)).toMatchObject({ name: 'Corner Cart', photoUrl: null });
  });
});
