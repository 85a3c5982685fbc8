import { WEEKDAYS } from '@vendor-wallet/contract';
import { formatHoursToday, isOutsideHours, nextClockTime, usualClosingTime } from './schedule';
import { formatNearTime, formatTime } from './time';

const timeZone = 'America/Chicago';
const daily = (...times: string[]) => Object.fromEntries(WEEKDAYS.map(day => [day, times]));
const plain = (text: string) => text.replace(/\s/g, ' ');
const iso = (time: string) => new Date(time).toISOString();

const DAYS = { fri: '04', sat: '05', sun: '06' };
/** `fri 18:00`, in a week of June. */
function at(dayAndTime: string) {
  const [day, time] = dayAndTime.split(' ');
  return Date.parse(`2027-06-${DAYS[day]}T${time}-05:00`);
}

const LUNCH = daily('11:00', '14:00');
const TWO_SPANS = daily('17:00', '22:00', '07:00', '14:00');
const FRIDAY_NIGHT = { fri: ['18:00', '02:00'] };

test.each([
  ['within the hours', LUNCH, 'fri 11:30', 'fri 14:00'],
  ['two hours early', LUNCH, 'fri 09:00', 'fri 14:00'],
  ['earlier still', LUNCH, 'fri 06:05', 'fri 09:15'],
  ['a quarter of an hour before the end', LUNCH, 'fri 13:45', 'fri 14:00'],
  ['minutes before the end', LUNCH, 'fri 13:55', 'fri 14:30'],
  ['after the hours', LUNCH, 'fri 14:00', 'fri 17:00'],
  ['with no hours', {}, 'fri 22:31', 'sat 01:45'],
  ['in the first span', TWO_SPANS, 'fri 08:00', 'fri 14:00'],
  ['just before the second span', TWO_SPANS, 'fri 16:30', 'fri 22:00'],
  ['for a night', FRIDAY_NIGHT, 'fri 18:00', 'sat 02:00'],
  ['past midnight', FRIDAY_NIGHT, 'sat 01:00', 'sat 02:00'],
  ['just before tomorrow’s hours', { sat: ['00:30', '04:00'] }, 'fri 23:45', 'sat 04:00'],
  ['for 24 hours', { fri: ['06:00', '06:00'] }, 'fri 07:00', 'sat 06:00'],
  [
    'for spans that meet at midnight',
    { fri: ['18:00', '00:00'], sat: ['00:00', '03:00'] },
    'fri 19:00',
    'sat 03:00',
  ],
])('opening %s', (_, hours, now, closing) => {
  expect(usualClosingTime({ hours, timeZone }, at(now))).toBe(new Date(at(closing)).toISOString());
});

test('hours that never end give no closing time, and are never over', () => {
  const schedule = { hours: daily('00:00', '00:00'), timeZone };
  expect(usualClosingTime(schedule, at('fri 23:55'))).toBeNull();
  expect(isOutsideHours(schedule, at('sat 00:00'))).toBe(false);
});

test.each([
  ['clocks go forward', '04:00', '2027-03-13T20:00-06:00', '2027-03-14T04:00-05:00'],
  ['clocks skip it', '02:30', '2027-03-13T20:00-06:00', '2027-03-14T03:30-05:00'],
  ['clocks go back', '04:00', '2027-11-06T20:00-05:00', '2027-11-07T04:00-06:00'],
  ['it comes twice', '01:30', '2027-11-06T20:00-05:00', '2027-11-07T01:30-05:00'],
  ['it has come once already', '01:30', '2027-11-07T01:05-06:00', '2027-11-07T01:30-06:00'],
])('the closing time on a night when %s', (_, close, now, closing) => {
  const schedule = { hours: { sat: ['18:00', close] }, timeZone };
  expect(usualClosingTime(schedule, Date.parse(now))).toBe(iso(closing));
});

test('the hours are read on the stall’s clock', () => {
  const schedule = { hours: { sat: ['00:00', '14:00'] }, timeZone: 'Asia/Kathmandu' };
  const closing = usualClosingTime(schedule, Date.parse('2027-06-05T00:10+05:45'));
  expect(closing).toBe(iso('2027-06-05T14:00+05:45'));
});

test.each([
  [FRIDAY_NIGHT, 'fri 17:59', '6:00 PM–2:00 AM', true],
  [FRIDAY_NIGHT, 'fri 18:00', '6:00 PM–2:00 AM', false],
  [FRIDAY_NIGHT, 'sat 01:00', 'Since yesterday, until 2:00 AM', false],
  [FRIDAY_NIGHT, 'sat 02:00', 'Closed', true],
  [daily('18:00', '03:00'), 'sun 01:00', 'Since yesterday, until 3:00 AM, 6:00 PM–3:00 AM', false],
  [daily('18:00', '00:00'), 'sun 00:00', '6:00 PM–12:00 AM', true],
  [{}, 'sat 03:00', 'Closed', false],
])('%j on %s reads “%s”', (hours, now, words, isOutside) => {
  expect(plain(formatHoursToday({ hours, timeZone }, at(now)))).toBe(words);
  expect(isOutsideHours({ hours, timeZone }, at(now))).toBe(isOutside);
});

test.each([
  ['22:00', '10:00 PM'],
  ['01:00', '1:00 AM'],
  ['13:00', '1:00 PM tomorrow'],
])('%s, picked at 1:30 PM, is %s', (picked, words) => {
  const nowMs = at('fri 13:30');
  expect(plain(formatNearTime(nextClockTime(picked, nowMs, timeZone), nowMs, timeZone))).toBe(
    words,
  );
});

test('a zone that the phone does not know stands for its own', () => {
  expect(formatTime(at('fri 12:00'), 'Europe/Atlantis')).toBe(formatTime(at('fri 12:00')));
});
