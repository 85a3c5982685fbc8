import { minutesUntilLater } from '@/view/features/Order/estimate';
import { minutesPastNoon } from './samples';

test.each([
  [11.1, 4.9, 5, 12],
  [11.9, 4.1, 5, 12],
  [11, 35, 10, 10],
  [null, 3, 20, 20],
  [235, 0, 20, 240],
])('due at %s past, at %s past, %s more is %s from now', (due, now, extra, minutes) => {
  const readyBy = due && new Date(minutesPastNoon(due)).toISOString();
  expect(minutesUntilLater(readyBy, extra, minutesPastNoon(now))).toBe(minutes);
});
