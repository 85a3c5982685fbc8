import type { OrderStatus } from '@vendor-wallet/contract';
import { noticeOf, storiesOf } from '@/view/features/Order/news';
import { minutesPastNoon, NOON, orderThrough, USD } from './samples';

const newsOf = (order, role, before = undefined) =>
  noticeOf(order, role, storiesOf(before, order, role, USD));

const amendment = (kind, by = 'merchant', amountMinor = null) => ({
  kind,
  by,
  amountMinor,
  at: NOON,
});

const request = status => ({ refundRequest: { status, amountMinor: 900 } });

const ACCEPTED: OrderStatus[] = ['accepted'];
const READY: OrderStatus[] = ['accepted', 'ready'];
const COLLECTED: OrderStatus[] = ['accepted', 'ready', 'collected'];
const readyBy = new Date(minutesPastNoon(15)).toISOString();

test.each<[OrderStatus[], string[]]>([
  [[], ['merchant']],
  [['accepted'], ['consumer']],
  [['accepted', 'ready'], ['consumer']],
  [['accepted', 'ready', 'collected'], []],
  [['rejected'], ['consumer']],
  [['cancelled'], ['merchant']],
  [['expired'], ['consumer', 'merchant']],
  [
    ['accepted', 'rejected'],
    ['consumer', 'merchant'],
  ],
])('placed and then %j is news to %j', (statuses, told) => {
  const roles = ['consumer', 'merchant'] as const;
  expect(roles.filter(role => newsOf(orderThrough(statuses), role))).toEqual(told);
});

test('a notice names the other side, and says where a refund went', () => {
  expect(newsOf(orderThrough(['cancelled'], { refundedMinor: 900 }), 'merchant')).toEqual({
    id: 'order',
    orderId: 'order',
    title: 'Order cancelled: B42',
    body: 'Test Customer · $9.00 was refunded to the customer.',
  });
});

const both = ['consumer', 'merchant'];

test.each([
  ['Items taken off', amendment('items_removed', 'merchant', 450), ACCEPTED, {}, ['consumer']],
  ['New pickup time', amendment('estimate_changed'), ACCEPTED, { readyBy }, ['consumer']],
  ['Pickup has moved', amendment('pickup_moved'), READY, {}, ['consumer']],
  ['Pickup address corrected', amendment('address_corrected'), READY, {}, ['consumer']],
  ['Your food is still waiting', amendment('no_show'), READY, { noShowAt: NOON }, ['consumer']],
  ['Refund requested', amendment('refund_requested'), COLLECTED, request('waiting'), ['consumer']],
  [
    'Refund requested',
    amendment('refund_requested', 'consumer'),
    ACCEPTED,
    request('waiting'),
    ['merchant'],
  ],
  ['Refund not made', amendment('refund_declined', 'operator'), READY, request('declined'), both],
  ['Refund made', amendment('refunded', 'operator', 450), COLLECTED, {}, both],
])('“%s” is told to whoever did not do it', (title, change, statuses, fields, told) => {
  const order = orderThrough(statuses, { ...fields, amendments: [change] });
  const titleFor = role => newsOf(order, role, orderThrough(statuses))?.title;
  expect(both.filter(titleFor)).toEqual(told);
  expect(titleFor(told[0])).toBe(`${title}: B42`);
  expect(newsOf(order, told[0], order)).toBeNull();
});

test('changes that arrive together make one notice, without those that are out of date', () => {
  const [tacos] = orderThrough([]).lines;
  const removal = amendment('items_removed', 'merchant', 450);
  const order = orderThrough(READY, {
    readyBy,
    pickupAddress: 'The pier',
    refundedMinor: 1350,
    lines: [{ ...tacos, quantity: 4, removedQuantity: 3 }],
    amendments: [
      removal,
      amendment('estimate_changed'),
      removal,
      amendment('pickup_moved'),
      removal,
    ],
  });
  expect(newsOf(order, 'consumer', orderThrough([], { amendments: [removal] }))).toEqual({
    id: 'order',
    orderId: 'order',
    title: 'Ready for pickup: B42',
    body: [
      'Taco Truck · 1 × Tacos',
      'Items taken off. $9.00 was refunded to your wallet. Left: 1 × Tacos.',
      'Pickup has moved. Collect it at The pier.',
    ].join('\n'),
  });
});

test('a request that is granted at once is told as a refund alone', () => {
  const order = orderThrough(['accepted', 'rejected'], {
    ...request('granted'),
    refundedMinor: 900,
    amendments: [amendment('items_removed', 'merchant', 450), amendment('refund_requested')],
  });
  expect(newsOf(order, 'consumer', orderThrough(ACCEPTED))).toMatchObject({
    title: 'Order refunded: B42',
    body: 'Taco Truck · $9.00 was refunded to your wallet.',
  });
});

test('nobody is called to an order that was put on hold since it was ready', () => {
  const order = orderThrough(READY, {
    ...request('waiting'),
    amendments: [amendment('refund_requested')],
  });
  expect(storiesOf(orderThrough(ACCEPTED), order, 'consumer', USD)).toMatchObject([
    { title: 'Refund requested' },
  ]);
});
