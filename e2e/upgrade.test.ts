/** Today's app, started on what the released app had stored. */
import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import released from '../app/src/shared/services/storage/test/0.1.0.json' with { type: 'json' };
import { entriesOf, sharedMarket } from '../server/test/support/market.ts';
import { openTab, tap } from './support/browser.ts';
import { cardOf, LUNCHTIME, pair, payButton, stage, viewCart } from './support/ordering.ts';
import { openReleasedTab, placeWaitingOrder } from './support/released-tab.ts';

const market = sharedMarket(LUNCHTIME);

// The consumer has two orders, and a cart of two tacos whose payment got no answer.
const { 'attempt:/orders': _attempt, ...withNoKey } = released.consumer;

const PAID_ONCE = [
  ['topup', 2000],
  ['purchase', -900],
];

const cachedList = name =>
  JSON.parse(released.consumer.queries).clientState.queries.find(
    ({ queryKey }) => queryKey[1] === name,
  ).state.data;
const [readyOrder] = Object.values(cachedList('unfinished'));
const [collectedOrder] = cachedList('past').pages[0].items;

const upgrade = (store, options) => openReleasedTab(market, store, options);

test('a saved cart opens with its note, and pays', async () => {
  const { consumer, merchant } = await pair(market);
  const page = await upgrade(withNoKey, { as: consumer, merchant });
  await tap(page, 'View cart, 2 items, $9.00');
  expect(await page.getByLabel('Note for the vendor').inputValue()).toBe('No onions');

  await payButton(page).click();
  await expect(page).toShow('Waiting for the vendor');
  expect((await consumer.call(routes.listOrders)).items).toMatchObject([{ note: 'No onions' }]);
  expect(await entriesOf(consumer)).toEqual(PAID_ONCE);
});

test('a waiting key whose order did arrive tells of that order, and charges once', async () => {
  const { consumer, merchant } = await pair(market);
  const order = await placeWaitingOrder(consumer, merchant);

  const page = await upgrade(released.consumer, { as: consumer, merchant });
  await expect(page).toShow(`Your order ${order.number} at Taco Truck went through.`);
  await expect(page.getByRole('searchbox')).toBeVisible();
  await expect(page).not.toShow('View cart');
  expect(await entriesOf(consumer)).toEqual(PAID_ONCE);
});

test('a waiting key that never arrived is withdrawn, and the next tap pays', async () => {
  const { consumer, merchant } = await pair(market);
  const page = await upgrade(released.consumer, { as: consumer, merchant });
  await viewCart(page);
  await expect(page).toShow('Your order didn’t get through');
  expect(await entriesOf(consumer)).toEqual([['topup', 2000]]);

  await payButton(page).click();
  await expect(page).toShow('Waiting for the vendor');
  await expect(placeWaitingOrder(consumer, merchant)).rejects.toThrow('was withdrawn');
  expect(await entriesOf(consumer)).toEqual(PAID_ONCE);
});

test('with no server, a consumer still has their lists and their pickup code', async () => {
  const { consumer, merchant } = await pair(market);
  const page = await upgrade(withNoKey, { as: consumer, merchant, offline: true });
  await expect(page).toShow('Offline');
  await expect(page).toShow('Taco Truck');
  await openTab(page, 'Wallet');
  await expect(page).toShow('+$50.00');

  await openTab(page, 'Orders');
  await expect(cardOf(page, collectedOrder)).toShow('Collected');
  await tap(page, 'Show pickup code');
  await expect(page).toShow(readyOrder.pickupCode);
});

test('with no server, a merchant still has their tickets and their menu', async () => {
  const { merchant } = await pair(market);
  const page = await upgrade(released.merchant, { as: merchant, merchant, offline: true });
  await expect(page).toShow('Offline');
  await stage(page, 'Ready, 1').click();
  await expect(cardOf(page, readyOrder)).toShow('Tacos');
  await openTab(page, 'Menu');
  await expect(page).toShow('1 dish');
});
