import { expectsNews } from '@/view/features/Order/expectsNews';
import { minutesPastNoon, NOON, orderThrough } from './samples';

const at = minutes => new Date(minutesPastNoon(minutes)).toISOString();

test.each([
  ['a slow dish', ['accepted'], { readyBy: at(180) }, 240],
  ['a dish with no estimate', ['accepted'], {}, 60],
  ['a late dish that was changed', ['accepted'], { readyBy: at(10), updatedAt: at(50) }, 110],
  ['food that was ready early', ['accepted', 'ready'], { readyBy: at(180) }, 60],
])('%s is listened for until an hour after it was due or changed', (_, statuses, more, minutes) => {
  const order = orderThrough(statuses, { updatedAt: NOON, ...more });
  expect(expectsNews(order, minutesPastNoon(minutes - 1))).toBe(true);
  expect(expectsNews(order, minutesPastNoon(minutes))).toBe(false);
});

test('an order that waits for support is not', () => {
  const order = orderThrough(['accepted'], {
    updatedAt: NOON,
    refundRequest: { status: 'waiting' },
  });
  expect(expectsNews(order, minutesPastNoon(1))).toBe(false);
});
