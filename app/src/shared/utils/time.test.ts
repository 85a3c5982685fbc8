import { weekdayAt } from './hours';
import { formatDay, wallClockOf } from './time';

test.each([
  ['America/Chicago', 'sun'],
  ['UTC', 'mon'],
  ['Pacific/Kiritimati', 'mon'],
])('at 02:00 UTC on a Monday, the weekday in %s is %s', (timeZone, weekday) => {
  expect(weekdayAt(Date.parse('2027-03-01T02:00:00Z'), timeZone)).toBe(weekday);
});

test.each([
  ['2027-01-01T00:00-06:00', '2027-01-01T23:59-06:00', 'Today'],
  ['2027-01-01T00:00-06:00', '2026-12-31T23:59-06:00', 'Yesterday'],
  ['2026-12-31T23:59-06:00', '2027-01-01T00:00-06:00', 'Tomorrow'],
  // The days on which the clocks change have 23 and 25 hours.
  ['2027-03-13T23:30-06:00', '2027-03-14T00:05-06:00', 'Tomorrow'],
  ['2027-11-07T00:30-05:00', '2027-11-08T00:05-06:00', 'Tomorrow'],
])('in Chicago at %s, %s is %s', (now, moment, day) => {
  expect(formatDay(moment, Date.parse(now), 'America/Chicago')).toBe(day);
});

describe('on a phone that lacks a stall’s zone', () => {
  const { DateTimeFormat } = Intl;
  afterEach(() => jest.restoreAllMocks());

  const lack = zone =>
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
      if (options.timeZone === zone) throw new RangeError('Invalid timezone name!');
      return new DateTimeFormat(locale, options);
    });

  test.each([
    ['Europe/Kyiv', '2027-07-02T01:30Z'],
    ['Asia/Kolkata', '2027-07-02T04:00Z'],
    ['America/Ciudad_Juarez', '2027-07-01T16:30Z'],
  ])('%s keeps its clock', (zone, wall) => {
    lack(zone);
    expect(wallClockOf('2027-07-01T22:30Z', zone)).toBe(Date.parse(wall));
  });

  test('a zone with no older name takes the phone’s own', () => {
    lack('Asia/Tomsk');
    expect(wallClockOf(0, 'Asia/Tomsk')).toBe(wallClockOf(0, undefined));
  });
});
