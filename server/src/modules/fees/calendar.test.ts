import { expect, test } from 'vitest';
import { onPostgres } from '../../../test/support/databases.ts';
import { addDays, chargeTimeOf, firstFeeDateAfter } from './calendar.ts';

const YEAR = Array.from({ length: 365 }, (_, day) => addDays('2026-01-01', day));

// It needs no database, so one of the two runs is enough.
test.skipIf(onPostgres)(
  'in every IANA zone, each date of a year falls due once, on that date',
  () => {
    const zones = Intl.supportedValuesOf('timeZone');
    const faults = zones.flatMap(timeZone => {
      const wall = new Intl.DateTimeFormat('sv', {
        timeZone,
        dateStyle: 'short',
        timeStyle: 'short',
      });
      return YEAR.filter(date => {
        const dueMs = chargeTimeOf(date, timeZone).getTime();
        const dateAt = minutesBefore => wall.format(dueMs - minutesBefore * 60_000).slice(0, 10);
        // Five minutes after the date first begins, whatever the clocks show then.
        return dateAt(5) !== date || dateAt(6) !== addDays(date, -1);
      }).map(date => `${timeZone} ${date}`);
    });
    expect(zones.length).toBeGreaterThan(400);
    expect(faults).toEqual([]);
  },
);

test.each([
  ['2026-06-10T00:04:59-05:00', '2026-06-10'],
  ['2026-06-10T00:05:00-05:00', '2026-06-11'],
  ['2026-06-10T23:59:00-05:00', '2026-06-11'],
])('a stall set up at %s first pays for %s', (at, date) => {
  expect(firstFeeDateAfter(new Date(at), 'America/Chicago')).toBe(date);
});
