import type { MenuItem } from '@vendor-wallet/contract';
import { reviewCart } from '@/view/features/Cart/reviewCart';
import { dish, USD } from '@/view/features/Order/test/samples';
import { obstacleToPaying } from './obstacles';

const against = (menu?: MenuItem[]) =>
  reviewCart(
    [
      { menuItemId: 'Tacos', name: 'Tacos', unitPriceMinor: 450, quantity: 2 },
      { menuItemId: 'Elote', name: 'Elote', unitPriceMinor: 300, quantity: 1 },
    ],
    menu,
  );

const tripe = { ...dish('Tacos', 450), name: 'Tripe' };

const fine = {
  ...against(),
  note: '',
  online: true,
  awaitsEarlierOrder: false,
  merchant: 'known' as const,
  shortfallMinor: 0,
  currency: USD,
};

test('the total is at today’s prices, without what is sold out or deleted', () => {
  expect(against().totalMinor).toBe(1200);
  expect(against([dish('Tacos', 500), dish('Elote', 300, false)]).totalMinor).toBe(1000);
  expect(against([dish('Elote', 300)]).totalMinor).toBe(300);
});

test('nothing is paid before the place is known', () => {
  expect(obstacleToPaying(fine)).toBeNull();
  expect(obstacleToPaying({ ...fine, merchant: 'loading' })).not.toBeNull();
  expect(obstacleToPaying({ ...fine, merchant: 'failed' })).toMatchObject({ remedy: 'reload' });
});

test.each([
  ['You can pay as soon as the signal is back.', { online: false }],
  ['Closed.', { whyNoOrders: 'Closed.', movedTo: 'Pier 9' }],
  ['This vendor has moved to Pier 9.', { movedTo: 'Pier 9', ...against([]) }],
  ['No longer available: Tacos.', against([{ ...tripe, available: false }, dish('Elote', 300)])],
  ['“Tacos” is now “Tripe”.', against([tripe, dish('Elote', 350)])],
  [
    'Renamed on the menu: Tacos and 1 more.',
    against([tripe, { ...dish('Elote', 300), name: 'Corn' }]),
  ],
  ['No longer available: Tacos and 1 more.', against([])],
  [
    'Prices have changed. The total is now $11.00.',
    against([dish('Tacos', 400), dish('Elote', 300)]),
  ],
  ['Check your note. Use at most 200 characters.', { note: 'x'.repeat(201) }],
  ['Your wallet is $1.50 short.', {}],
  ['Your wallet is $1.50 short. A top-up is pending.', { topUpWaitsFor: 'provider' }],
  ['Your wallet is $1.50 short. A top-up is not paid yet.', { topUpWaitsFor: 'payer' }],
])('a short wallet first hears “%s”', (message, trouble) => {
  expect(obstacleToPaying({ ...fine, shortfallMinor: 150, ...trouble })?.message).toBe(message);
});
