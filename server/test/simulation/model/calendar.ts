/** A local date is a number here: the days since 1970. */
import { DAY_MS, MINUTE_MS } from './market.ts';

const calendars = new Map();

export function dayAt(atMs, timeZone) {
  if (!calendars.has(timeZone)) {
    calendars.set(timeZone, new Intl.DateTimeFormat('en-US', { timeZone }));
  }
  return Date.parse(`${calendars.get(timeZone).format(atMs)} UTC`) / DAY_MS;
}

/** The last date whose 00:05 has come by then. */
export const feeDayAt = (atMs, { town }) => dayAt(atMs - 5 * MINUTE_MS, town.timeZone);

export const dateOf = day => new Date(day * DAY_MS).toISOString().slice(0, 10);
