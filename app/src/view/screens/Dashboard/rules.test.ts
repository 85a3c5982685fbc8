import { act, renderHook } from '@testing-library/react-native';
import { minutesPastNoon, orderThrough } from '@/view/features/Order/test/samples';
import { urgencyOf } from './urgency';
import { useIsSettling } from './useIsSettling';

const tenPast = new Date(minutesPastNoon(10)).toISOString();

test.each([
  [1, '9:00 left', 'warning', orderThrough([])],
  [8.5, '1:30 left', 'danger', orderThrough([])],
  [11, 'Time is up', 'neutral', orderThrough([])],
  [4, 'Due in 6 min', 'info', orderThrough(['accepted'], { readyBy: tenPast })],
  [13, '3 min late', 'danger', orderThrough(['accepted'], { readyBy: tenPast })],
  [9, 'Locked', 'danger', orderThrough(['accepted', 'ready'], { lockedUntil: tenPast })],
  [10, '10 min ago', 'success', orderThrough(['accepted', 'ready'], { lockedUntil: tenPast })],
])('%d minutes on, a ticket reads “%s”', (minutes, label, tone, order) => {
  expect(urgencyOf(order, minutesPastNoon(minutes))).toEqual({ label, tone });
});

test.each([
  ['abc', false],
  ['abcd', false],
  ['bc', true],
  ['ab', true],
  ['axbc', true],
])('when the rows abc become %s, taps are held back: %s', (ids, held) => {
  jest.useFakeTimers();
  const rows = (letters: string) => [...letters].map(id => ({ id }));
  const { result, rerender } = renderHook(useIsSettling, { initialProps: rows('abc') });
  rerender(rows(ids));
  expect(result.current).toBe(held);
  act(() => jest.advanceTimersByTime(1000));
  expect(result.current).toBe(false);
});
