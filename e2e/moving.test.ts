import { pickupPitchOf } from '@vendor-wallet/contract';
import { describe, expect, test } from 'vitest';
import { AUSTIN, sharedMarket } from '../server/test/support/market.ts';
import { BREWERY, moveStall, PARK } from '../server/test/support/pitches.ts';
import { button, openApp, tap } from './support/browser.ts';
import { field, fillIn, loseNextReply, openSetting, profileOf } from './support/forms.ts';
import { recordRequests } from './support/mishaps.ts';
import {
  cardOf,
  LUNCHTIME,
  openCart,
  readOrder,
  setOpen,
  soon,
  stage,
  track,
} from './support/ordering.ts';
import { loseTheSky, pitchRow, recordNewTabs, standAt } from './support/pitches.ts';
import { adjust, openSwitch } from './support/trading.ts';

const market = sharedMarket(LUNCHTIME);
const QUESTION = 'Where are you today?';

/** A truck at the park that has been at the brewery. */
async function roamingTruck(details) {
  const merchant = await market.merchant({ ...BREWERY, ...details });
  await moveStall(merchant, PARK);
  return merchant;
}

describe('opening', () => {
  test('far from the pin asks, and opens and moves as one, also with a lost reply', async () => {
    const merchant = await market.merchant({ ...PARK, isOpen: false, name: 'Rolling Tacos' });
    const page = await openApp(market, { as: merchant, position: BREWERY });
    const changes = recordRequests(page, 'PATCH', /merchants/);
    await expect(page).toShow(PARK.addressText);
    await openSwitch(page).click();
    await expect(page).toShow('You are 42 km from your pin');
    await page.getByRole('button', { name: 'Open here' }).click();
    await tap(page, 'Open at this address');
    await expect(page).toShow('Fill this in.');
    expect(changes).toEqual([]);

    await fillIn(page, { Address: BREWERY.addressText });
    await loseNextReply(page, 'PATCH', '**/merchants/*');
    await tap(page, 'Open at this address');
    await soon(() => openSwitch(page).isChecked()).toBe(true);
    expect(changes.map(request => request.postDataJSON())).toMatchObject([
      { ...BREWERY, isOpen: true },
    ]);
    const customer = await openApp(market, { as: await market.consumer(), position: BREWERY });
    await customer.getByRole('button', { name: 'Rolling Tacos' }).click();
    await expect(customer).toShow(BREWERY.addressText);

    await setOpen(merchant, false);
    await standAt(page, PARK);
    await soon(() => openSwitch(page).isChecked()).toBe(false);
    await openSwitch(page).click();
    await expect(page.getByRole('dialog').getByRole('button').nth(1)).toShow(
      'Recent · You are here',
    );
    await pitchRow(page, PARK).click();
    await soon(() => profileOf(merchant)).toMatchObject({ ...PARK, isOpen: true });
  });

  test('is one tap at the pin, and with no usable fix for a stall that stays put', async () => {
    const merchant = await market.merchant({ ...PARK, isOpen: false });
    const page = await openApp(market, { as: merchant, position: PARK });
    const situations = [
      () => standAt(page, PARK, 20),
      () => standAt(page, { ...PARK, lat: PARK.lat + 0.02 }, 3000),
      () => page.context().clearPermissions(),
    ];
    for (const arrange of situations) {
      await arrange();
      await openSwitch(page).click();
      await soon(() => openSwitch(page).isChecked()).toBe(true);
      await setOpen(merchant, false);
      await soon(() => openSwitch(page).isChecked()).toBe(false);
    }
  });

  test('asks a truck that cannot be found, and stops asking once another phone has opened', async () => {
    const merchant = await roamingTruck({ isOpen: false });
    const page = await openApp(market, { as: merchant, position: null });
    await page.waitForResponse('**/pitches');
    await openSwitch(page).click();
    await expect(page).toShow('This phone can’t tell where you are');
    await setOpen(merchant, true);
    await expect(page).not.toShow(QUESTION);

    await setOpen(merchant, false);
    await soon(() => openSwitch(page).isChecked()).toBe(false);
    await loseTheSky(page);
    await openSwitch(page).click();
    await expect(page).toShow('Still finding where you are');
    expect((await profileOf(merchant)).isOpen).toBe(false);
    await pitchRow(page, PARK).click();
    await soon(() => profileOf(merchant)).toMatchObject({ ...PARK, isOpen: true });
  });

  test('that never got through offers the typed address again', async () => {
    const merchant = await market.merchant({ ...PARK, isOpen: false });
    const page = await openApp(market, { as: merchant, position: BREWERY });
    await openSwitch(page).click();
    await page.getByRole('button', { name: 'Open here' }).click();
    await fillIn(page, { Address: BREWERY.addressText });
    await page.route('**/merchants/*', route => route.abort(), { times: 1 });
    await tap(page, 'Open at this address');
    await expect(page).toShow('We couldn’t reach the server');
    await openSwitch(page).click();
    await pitchRow(page, BREWERY).click();
    await soon(() => profileOf(merchant)).toMatchObject({ ...BREWERY, isOpen: true });
  });
});

describe('moving with orders waiting', () => {
  async function withOrders(count) {
    const merchant = await roamingTruck();
    const consumer = await market.consumer({ balanceMinor: 2000 });
    const orders = [];
    while (orders.length < count) {
      orders.push(await market.order(consumer, merchant, { until: 'ready' }));
    }
    const vendor = await openApp(market, { as: merchant, position: BREWERY });
    const customer = await openApp(market, { as: consumer, position: PARK });
    await track(customer, orders[0]);
    await adjust(vendor);
    return { consumer, orders, vendor, customer };
  }

  test('the pickups follow in three taps, through lost replies, and the customer sees the way', async () => {
    const { consumer, orders, vendor, customer } = await withOrders(2);
    await loseNextReply(vendor, 'PATCH', '**/merchants/*');
    await pitchRow(vendor, BREWERY).click();
    await loseNextReply(vendor, 'POST', '**/move-pickup');
    await tap(vendor, 'Move 2 pickups');
    await tap(vendor, 'Move the pickup');
    await expect(vendor).not.toShow('Move the pickup too?');
    for (const order of orders) {
      const moved = await readOrder(consumer, order);
      expect(pickupPitchOf(moved)).toEqual(BREWERY);
      expect(moved.amendments).toHaveLength(1);
    }

    await expect(customer).toShow('Moved here at');
    await expect(customer).toShow('42 km away');
    const newTabs = await recordNewTabs(customer);
    await tap(customer, 'Directions');
    expect(await newTabs()).toEqual([
      'https://www.google.com/maps/dir/?api=1&destination=30.636212%2C-97.677189',
    ]);
  });

  test('a pickup that is kept is flagged, and can be moved from its ticket', async () => {
    const { consumer, orders, vendor, customer } = await withOrders(1);
    const [order] = orders;
    await pitchRow(vendor, BREWERY).click();
    await tap(vendor, 'Keep the old place');
    await stage(vendor, 'Ready').click();
    await expect(cardOf(vendor, order)).toShow(`Pickup is still at ${PARK.addressText}`);
    expect(await readOrder(consumer, order)).toEqual(order);

    await tap(vendor, `More for ${order.number}`);
    await loseNextReply(vendor, 'POST', '**/move-pickup');
    await tap(vendor, 'Move pickup here');
    await expect(vendor).toShow(`Pickup of ${order.number} moved`);
    await expect(vendor).not.toShow('Pickup is still at');
    await expect(customer).toShow(BREWERY.addressText);
  });
});

describe('the profile', () => {
  async function openProfile(merchant, position) {
    const page = await openApp(market, { as: merchant, position });
    await openSetting(page, 'Business profile');
    return page;
  }

  test('saves neither half alone unasked, and two phones cannot mix theirs', async () => {
    const merchant = await market.merchant(PARK);
    const [pinning, typing] = [await openProfile(merchant, BREWERY), await openProfile(merchant)];
    await tap(pinning, 'Use current location');
    await expect(pinning).toShow('Your pin has moved 42 km');
    await tap(pinning, 'Save changes');
    await expect(pinning).toShow('Still to fix: address.');
    await fillIn(typing, { Address: 'Zilker Park, north gate' });
    await tap(typing, 'Save changes');
    await expect(typing).toShow('Move the pin, or say that it is the same spot.');
    expect(await profileOf(merchant)).toMatchObject(PARK);

    await tap(pinning, 'The address is still right');
    await tap(pinning, 'Save changes');
    await expect(pinning).toShow('Profile saved');
    expect(await profileOf(merchant)).toMatchObject({ ...BREWERY, addressText: PARK.addressText });
    await tap(typing, 'It’s the same spot');
    await tap(typing, 'Save changes');
    await expect(typing).toShow('Profile saved');
    expect(await profileOf(merchant)).toMatchObject({
      ...PARK,
      addressText: 'Zilker Park, north gate',
    });
  });

  test('warns of an address in another town, and asks about orders once it has moved', async () => {
    const merchant = await market.merchant(PARK);
    const consumer = await market.consumer({ balanceMinor: 900 });
    const order = await market.order(consumer, merchant, { until: 'accepted' });
    const page = await openProfile(merchant, BREWERY);
    await tap(page, 'Use current location');
    await field(page, 'Address').fill('12 Mill St, Dallas, TX');
    await expect(page).toShow('This address reads as Dallas, Texas');
    await field(page, 'Address').fill(BREWERY.addressText);
    await expect(page).not.toShow('This address reads as');
    await tap(page, 'Save changes');
    await tap(page, 'Move the pickup');
    await expect(page).toShow('1 pickup moved');
    expect(pickupPitchOf(await readOrder(consumer, order))).toEqual(BREWERY);
  });
});

test('the Cart shows the place, and a pin that is only a town leads to the address', async () => {
  const addressText = 'Stall #4 & 5, Main St, Austin';
  const merchant = await market.merchant({ ...AUSTIN, addressText, name: 'Town Cart' });
  const consumer = await market.consumer({ balanceMinor: 2000 });
  const page = await openCart(market, {
    consumer,
    merchant: { profile: { ...merchant.profile, ...PARK } },
  });
  await expect(page).toShow(addressText);
  await expect(page).toShow('2.9 km away · pin marks only the town');
  const newTabs = await recordNewTabs(page, { areBlocked: true });
  await button(page, 'Directions').click();
  await expect(page).toShow('No maps app opened');
  const [link] = await newTabs();
  expect([...new URL(link).searchParams]).toEqual([
    ['api', '1'],
    ['destination', addressText],
  ]);
});

test('with no position, the distance is from the chosen town, and says so', async () => {
  await market.merchant({ ...PARK, name: 'Park Cart' });
  const page = await openApp(market, { as: await market.consumer(), position: null });
  await fillIn(page, { Town: 'Austin, TX' });
  await page.getByRole('button', { name: /^Austin Texas/ }).click();
  await page.getByRole('button', { name: 'Park Cart' }).click();
  await expect(page).toShow('2.9 km from Austin');
});
