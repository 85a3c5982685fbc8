import { test } from 'vitest';
import { sharedMarket } from '../../server/test/support/market.ts';
import { tap } from '../support/browser.ts';
import { changeMerchant, leaveWhileChecking } from '../support/late-orders.ts';
import { changeItem, LUNCHTIME, openCart, pair, viewCart } from '../support/ordering.ts';
import { LONG_NAME, photographAt } from '../support/photograph.ts';

const market = sharedMarket(LUNCHTIME);
const LONG_DISH = 'Slow-Cooked Tripe Tlayuda with Quesillo and Chapulines Extra';
const LONG_ADDRESS =
  'Behind the old feed store, 1200 Chestnut Street at Highway 71, Bastrop, Texas';

test('a stall that changes under its cart', async () => {
  const people = await pair(market, { name: LONG_NAME });
  const { merchant } = people;
  await changeMerchant(merchant, { prepMinutes: 15 });
  const page = await openCart(market, people);
  await photographAt(page, 'Usually ready', 'cart-with-place');

  const { lat, lng } = merchant.profile;
  await changeMerchant(merchant, { addressText: LONG_ADDRESS, lat, lng: lng + 0.65 });
  await photographAt(page, 'has moved to', 'cart-moved');
  await tap(page, 'Confirm place');

  await changeItem(merchant, merchant.menu[0], { name: LONG_DISH });
  await photographAt(page, 'is now', 'cart-renamed');
  await tap(page, 'Confirm change');

  await changeMerchant(merchant, { hours: { tue: ['18:00', '22:00'] } });
  await photographAt(page, 'Outside their usual hours', 'cart-outside-hours');

  const pausedUntil = new Date(market.ctx.clock.now().getTime() + 20 * 60_000).toISOString();
  await changeMerchant(merchant, { pausedUntil });
  await photographAt(page, 'has paused', 'cart-paused');
  await changeItem(merchant, merchant.menu[0], { available: false });
  await tap(page, 'Back');
  await photographAt(page, '2 sold out', 'stall-paused');

  await viewCart(page);
  await page.context().setOffline(true);
  await photographAt(page, 'signal is back', 'cart-with-place-offline');
});

test('a cart that is started again while an order is in doubt', async () => {
  const page = await openCart(market, await pair(market, { name: LONG_NAME }), ['Tacos']);
  const { arrive, findOut } = await leaveWhileChecking(page);
  await tap(page, 'Remove one Tacos');
  await tap(page, 'Add Tacos');
  await viewCart(page);
  await photographAt(page, 'once we know', 'cart-awaits-earlier-order');

  await arrive();
  findOut();
  await photographAt(page, 'went through', 'cart-earlier-order');
});
