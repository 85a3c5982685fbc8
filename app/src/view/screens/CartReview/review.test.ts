import type { MenuItem } from '@vendor-wallet/contract';
import { dish, USD } from '@/view/features/Order/test/samples';
import { obstacleToPaying, reviewCart } from './review';

const against = (menu?: MenuItem[]) =>
  reviewCart(
    [
      { menuItemId: 'Tacos', name: 'Tacos', unitPriceMinor: 450, quantity: 2 },
      { menuItemId: 'Elote', name: 'Elote', unitPriceMinor: 300, quantity: 1 },
    ],
    menu,
  );

const fine = {
  ...against(),
  note: '',
  online: true,
  merchant: undefined,
  hasMerchantLeft: false,
  shortfallMinor: 0,
  currency: USD,
};

test('the total is at today’s prices, without what is sold out or deleted', () => {
  expect(against().totalMinor).toBe(1200);
  expect(against([dish('Tacos', 500), dish('Elote', 300, false)]).totalMinor).toBe(1000);
  expect(against([dish('Elote', 300)]).totalMinor).toBe(300);
});

test('a menu that has not loaded leaves the decision to the server', () => {
  expect(obstacleToPaying(fine)).toBeNull();
});

test.each([
  ['You can pay as soon as the signal is back.', { online: false }],
  ['This vendor is closed right now.', { merchant: { isOpen: false, acceptingOrders: false } }],
  [
    'This vendor is not taking orders at the moment.',
    { merchant: { isOpen: true, acceptingOrders: false } },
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
