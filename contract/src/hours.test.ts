import { expect, test } from 'vitest';
import { DayHours } from './hours.ts';

const faultOf = times => DayHours.safeParse(times.split(' ')).error?.issues[0].message;

test.each([
  '11:00 13:00 18:00 20:00',
  '18:00 20:00 11:00 13:00',
  '11:00 13:00 13:00 20:00',
  '11:00 14:00 18:00 02:00',
  '00:00 00:00',
  '9:00 10:00 11:00 12:00',
])('%s is a day of trading', times => {
  expect(faultOf(times)).toBeUndefined();
});

test.each([
  ['11:00 19:00 18:00 20:00', 'overlap'],
  ['11:00 02:00 18:00 20:00', 'overlap'],
  ['11:00 13:00 18:00', 'pairs'],
  ['11:00 24:00', '23:59'],
])('%s is refused', (times, cause) => {
  expect(faultOf(times)).toContain(cause);
});
