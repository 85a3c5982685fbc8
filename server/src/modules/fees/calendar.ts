import { DateTime, type DateTimeMaybeValid } from 'luxon';
import { DAY_MS } from '../../platform/clock.ts';

export const addDays = (date: string, days: number): string =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

/** Left alone, an unknown zone would give no due time, and so end a merchant's fees in silence. */
function valid(reading: DateTimeMaybeValid) {
  if (!reading.isValid) {
    throw new RangeError(`Cannot tell the local time: ${reading.invalidExplanation}`);
  }
  return reading;
}

export const localDate = (at: Date, zone: string): string =>
  valid(DateTime.fromJSDate(at, { zone })).toISODate();

/** A time that clocks skip falls as far after the jump, and one that comes twice counts the first time. */
export function instantOf(date: string, time: string, zone: string): Date {
  const readings = valid(DateTime.fromISO(`${date}T${time}`, { zone })).getPossibleOffsets();
  return new Date(Math.min(...readings.map(reading => reading.toMillis())));
}

export const chargeTimeOf = (date: string, zone: string): Date => instantOf(date, '00:05', zone);

/** When the fee for a date is warned of and charged. */
export const scheduleFor = (date: string, zone: string) => ({
  nextDate: date,
  warnAt: instantOf(addDays(date, -1), '18:00', zone),
  chargeAt: chargeTimeOf(date, zone),
});

/** The date that starts with the first local 00:05 after `at`. */
export function firstFeeDateAfter(at: Date, zone: string): string {
  const today = localDate(at, zone);
  return chargeTimeOf(today, zone) > at ? today : addDays(today, 1);
}
