import { minutesPastNoon, NOON, orderThrough, USD } from '@/view/features/Order/test/samples';
import { headlineOf } from './headline';
import { stepsOf } from './steps';

const past = minutes => new Date(minutesPastNoon(minutes)).toISOString();

const PLACED = orderThrough([]);
const DUE = orderThrough(['accepted'], { readyBy: past(10) });

test.each([
  [9, true, /^Expires in 1:00$/, PLACED],
  [10, true, /^Checking what happened/, PLACED],
  [10, false, /^Reconnect to see what happened/, PLACED],
  [9, true, /^Ready at about/, DUE],
  [10, true, /^Running late/, DUE],
  [10, false, /^It was due at about .* Reconnect/, DUE],
])('%d minutes on, online %s, the timer reads %s', (minutes, online, words, order) => {
  const viewer = { role: 'consumer', currency: USD, nowMs: minutesPastNoon(minutes), online };
  expect(headlineOf(order, viewer).timer).toMatch(words);
});

const labelsOf = order => stepsOf(order).map(({ label }) => label);

test('the timeline puts each change among the moves by its time', () => {
  const order = orderThrough(['accepted'], {
    events: [
      { status: 'placed', at: NOON },
      { status: 'accepted', at: past(2) },
    ],
    amendments: [
      { kind: 'items_removed', at: past(1) },
      { kind: 'estimate_changed', at: past(3) },
    ],
  });
  expect(labelsOf(order).join()).toBe(
    'Placed,Items taken off,Accepted,Estimate changed,Ready,Collected',
  );
});

test.each([
  ['waiting', ['accepted'], 'Placed,Accepted,Refund requested'],
  ['granted', ['accepted', 'rejected'], 'Placed,Accepted,Refund requested,Refunded'],
])('with a %s request, the timeline promises no pickup', (status, statuses, labels) => {
  const amendments = [{ kind: 'refund_requested', at: NOON }];
  const order = orderThrough(statuses, { refundRequest: { status }, amendments });
  expect(labelsOf(order).join()).toBe(labels);
});

test.each([
  ['a customer whose order is unanswered', PLACED, {}, true],
  ['a customer whose order is cooking', DUE, {}, true],
  ['a customer whose order is ready', orderThrough(['accepted', 'ready']), {}, false],
  ['a customer with no signal', DUE, { online: false }, false],
  ['a merchant', DUE, { role: 'merchant' }, false],
])('whether %s is told how news will come', (_, order, more, isTold) => {
  const viewer = { role: 'consumer', currency: USD, nowMs: minutesPastNoon(1), online: true };
  const { detail } = headlineOf(order, { ...viewer, wait: 'Stay here.', ...more });
  expect(detail.includes('Stay here.')).toBe(isTold);
});
