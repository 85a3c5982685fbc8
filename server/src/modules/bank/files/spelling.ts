/** How ids, names and dates are put for a bank, whose fields are short and take few characters. */
import anyAscii from 'any-ascii';
import type { DateTime } from 'luxon';

/** 32 characters, where 36 would not fit. */
export const compactId = (id: string): string => id.replaceAll('-', '').toUpperCase();

export const expandId = (compact: string): string =>
  compact.toLowerCase().replace(/^(.{8})(.{4})(.{4})(.{4})(.{12})$/, '$1-$2-$3-$4-$5');

/** In SEPA's Latin characters, which NACHA takes too, and none of which XML needs escaped. */
export const plainName = (name: string): string =>
  anyAscii(name)
    .replaceAll('&', '+')
    .replace(/[^A-Za-z\d?:().,'+-]+/g, ' ')
    .trim();

export const NAMELESS = 'Its holder’s name has no spelling in Latin letters.';

const FRIDAY = 5;

/** Banks move a date that is a holiday to their next working day. */
export function weekdaysAfter(day: DateTime, count: number): DateTime {
  if (day.weekday > FRIDAY) {
    return weekdaysAfter(day.plus({ days: 1 }), count);
  }
  return count === 0 ? day : weekdaysAfter(day.plus({ days: 1 }), count - 1);
}
