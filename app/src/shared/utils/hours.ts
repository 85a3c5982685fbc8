/** Opening hours are the merchant's own clock times, so no zone converts them. */
import { spansOf, WEEKDAYS, type Hours, type Weekday } from '@vendor-wallet/contract';
import { calendarDateOf, formatTime, onOneLine } from './time';

export const DAY_NAMES: Record<Weekday, string> = {
  mon: 'Monday',
  tue: 'Tuesday',
  wed: 'Wednesday',
  thu: 'Thursday',
  fri: 'Friday',
  sat: 'Saturday',
  sun: 'Sunday',
};

/** `18:00` as the device's locale writes it, kept on one line. The date means nothing. */
export const formatClockTime = (time: string) =>
  onOneLine(formatTime(`2024-01-15T${time}:00Z`, 'UTC'));

/** `11:00 AM–1:00 PM, 6:00 PM–2:00 AM`, `24 hours` or `Closed`, for `hours[day]`. */
export function formatDayHours(times: string[] | undefined, separator = ', ') {
  const spans = spansOf(times).map(({ open, close }) =>
    open === close ? '24 hours' : `${formatClockTime(open)}–${formatClockTime(close)}`,
  );
  return spans.join(separator) || 'Closed';
}

export const hasHours = (hours: Hours) => WEEKDAYS.some(day => hours[day]?.length);

/** The day of the week of a date, which is given as its midnight in UTC. */
export const weekdayOf = (dateMs: number): Weekday =>
  WEEKDAYS[(new Date(dateMs).getUTCDay() + 6) % 7] ?? 'mon';

/** The day of the week in a time zone. */
export const weekdayAt = (nowMs: number, timeZone: string) =>
  weekdayOf(calendarDateOf(nowMs, timeZone).getTime());

const LUNCH_HOURS = ['11:00', '15:00'];
export const EVENING_HOURS = ['18:00', '22:00'];

/** What a day starts with when it is switched on: the hours of the last open day before it. */
export function likelyHours(hours: Hours, day: Weekday) {
  const index = WEEKDAYS.indexOf(day);
  const backwards = [...WEEKDAYS.slice(index), ...WEEKDAYS.slice(0, index)].reverse();
  return backwards.map(other => hours[other]).find(times => times?.length) ?? LUNCH_HOURS;
}

/** All seven days. A closed one has no times. */
export const everyDayOf = (hours: Hours): Hours =>
  Object.fromEntries(WEEKDAYS.map(day => [day, hours[day] ?? []]));

/** The week with its closed days left out. */
export const openDaysOf = (hours: Hours): Hours =>
  Object.fromEntries(Object.entries(everyDayOf(hours)).filter(([, times]) => times.length > 0));

/** The week with these days set to `times`. */
export const withHours = (hours: Hours, days: readonly Weekday[], times: string[]) =>
  openDaysOf({ ...hours, ...Object.fromEntries(days.map(day => [day, times])) });
