import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { sharedMarket } from '../../server/test/support/market.ts';
import { BREWERY, moveStall, PARK } from '../../server/test/support/pitches.ts';
import { openApp, tap } from '../support/browser.ts';
import { fillIn, openSetting, scrollTo } from '../support/forms.ts';
import { LUNCHTIME, openCart, stage, track } from '../support/ordering.ts';
import { LONG_NAME, photograph, photographAt } from '../support/photograph.ts';
import { pitchRow, recordNewTabs, standAt } from '../support/pitches.ts';
import { adjust, openSwitch } from '../support/trading.ts';

const market = sharedMarket(LUNCHTIME);

const FAIRGROUND = {
  ...BREWERY,
  addressText:
    'Behind the grandstand of the Williamson County Fairgrounds, gate 14, Georgetown, TX',
};

async function truck(details) {
  const merchant = await market.merchant({ ...FAIRGROUND, name: LONG_NAME, ...details });
  await moveStall(merchant, { addressText: 'Main St, Round Rock', lat: 30.5083012, lng: -97.678 });
  await moveStall(merchant, PARK);
  return merchant;
}

test('opening far from the pin', async () => {
  const page = await openApp(market, { as: await truck({ isOpen: false }), position: BREWERY });
  await photographAt(page, PARK.addressText, 'pitch-closed');
  await openSwitch(page).click();
  await photographAt(page, 'You are here', 'pitch-opening');
  await page.getByRole('button', { name: 'Open here' }).click();
  await fillIn(page, { Address: '12 Mill St, Dallas' });
  await photographAt(page, 'This address reads as', 'pitch-opening-here');
  await tap(page, 'Back to the list');
  await page.context().setOffline(true);
  await photographAt(page, 'Opening needs a signal', 'pitch-opening-offline');
});

test('moving with orders waiting', async () => {
  const merchant = await truck();
  const consumer = await market.consumer({ name: LONG_NAME, balanceMinor: 2000 });
  const order = await market.order(consumer, merchant, { until: 'ready' });
  await market.order(consumer, merchant, { until: 'accepted' });
  const page = await openApp(market, { as: merchant, position: BREWERY });
  await adjust(page);
  await expect(page).toShow('You are here');
  await pitchRow(page, FAIRGROUND).scrollIntoViewIfNeeded();
  await photograph(page, 'pitch-move');
  await pitchRow(page, FAIRGROUND).click();
  await photographAt(page, 'Move the pickup too?', 'pitch-move-pickups');
  await tap(page, 'Keep the old place');
  await stage(page, 'Ready').click();
  await expect(page).not.toShow('Stall moved');
  await photographAt(page, 'Pickup is still at', 'pitch-ticket');
  await tap(page, `More for ${order.number}`);
  await photographAt(page, 'Move pickup here', 'pitch-ticket-more');
  await tap(page, 'Move pickup here');

  const customer = await openApp(market, { as: consumer, position: PARK });
  await track(customer, order);
  await photographAt(customer, 'Moved here at', 'pitch-order-moved');
  await recordNewTabs(customer, { areBlocked: true });
  await tap(customer, 'Directions');
  await photographAt(customer, 'No maps app opened', 'pitch-no-maps-app');
});

test('the place in the Cart', async () => {
  const merchant = await market.merchant({ ...PARK, name: 'Park Cart' });
  const consumer = await market.consumer({ balanceMinor: 2000 });
  const profile = { ...merchant.profile, lat: PARK.lat + 0.01 };
  await photographAt(
    await openCart(market, { consumer, merchant: { profile } }),
    'km away',
    'pitch-cart',
  );
});

test('a pin and an address that have parted', async () => {
  const page = await openApp(market, { as: await market.merchant(PARK), position: BREWERY });
  await openSetting(page, 'Business profile');
  const show = async (text, name) => {
    await expect(page).toShow(text);
    await scrollTo(page, 'Where to find you');
    await photograph(page, name);
  };
  await fillIn(page, { Address: BREWERY.addressText });
  await show('Georgetown', 'pitch-pin-behind');
  await fillIn(page, { Address: PARK.addressText });
  await standAt(page, BREWERY, 2000);
  await tap(page, 'Use current location');
  await show('Your pin has moved', 'pitch-address-behind');
  await fillIn(page, { Address: BREWERY.addressText });
  await show('km off', 'pitch-rough');
});

test('looking back', async () => {
  const merchant = await market.merchant({ menu: [{ name: LONG_NAME, priceMinor: 1250 }] });
  const consumer = await market.consumer({ name: LONG_NAME, balanceMinor: 20_000 });
  const page = await openApp(market, { as: merchant });
  await tap(page, 'Past orders');
  await photographAt(page, 'No past orders', 'past-orders-empty');
  await market.order(await market.consumer({ name: 'José', balanceMinor: 2500 }), merchant, {
    until: 'collected',
  });
  await consumer.call(routes.cancelOrder, { params: await market.order(consumer, merchant) });
  await market.order(consumer, merchant);
  await market.order(consumer, merchant);
  await market.advance(600);
  await photographAt(page, 'Expired', 'past-orders');
  await page.context().setOffline(true);
  await fillIn(page, { 'Order number or name': 'jose' });
  await expect(page).not.toShow('Expired');
  await photograph(page, 'past-orders-offline');
  await page.context().setOffline(false);
  await tap(page, 'Back');
  await photographAt(page, 'You missed 2 orders', 'missed-orders');
});
