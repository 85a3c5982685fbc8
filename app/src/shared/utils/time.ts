/** Dates and times as text. Of `Intl`, this uses only `DateTimeFormat.format`, which Hermes has. */
import { knownZoneFor } from './timeZones';

/** An ISO timestamp, or milliseconds since 1970. */
type Moment = string | number;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Making a formatter is slow on Android, so each is kept. With no zone it uses the device's. */
function formatter(options: Intl.DateTimeFormatOptions, locale?: string) {
  const byZone = new Map<string | undefined, Intl.DateTimeFormat>();
  return (moment: Moment, timeZone?: string) => {
    const format =
      byZone.get(timeZone) ??
      new Intl.DateTimeFormat(locale, { ...options, timeZone: knownZoneFor(timeZone) });
    byZone.set(timeZone, format);
    return format.format(new Date(moment));
  };
}

/** `1:05 PM` */
export const formatTime = formatter({ hour: 'numeric', minute: '2-digit' });

/** Keeps a time from breaking before its AM or PM. */
export const onOneLine = (time: string) => time.replace(/\s/g, '\u00a0');

/** `Jan 6, 2027` */
export const formatDate = formatter({ year: 'numeric', month: 'short', day: 'numeric' });

/** `W` */
export const formatWeekdayInitial = formatter({ weekday: 'narrow' });

const formatWeekdayDate = formatter({ weekday: 'short', month: 'short', day: 'numeric' });

/** `Wed, Jan 6` for `2027-01-06`, a date that belongs to no zone. */
export const formatLocalDate = (date: string) => formatWeekdayDate(date, 'UTC');

const formatMonthYear = formatter({ year: 'numeric', month: 'long' });

/** `January 2027` for `2027-01`. */
export const formatMonth = (month: string) => formatMonthYear(`${month}-01`, 'UTC');

// Never shown. Hermes lacks `formatToParts`, so a fixed locale is the way to a zone's date.
const monthDayYear = formatter({ year: 'numeric', month: 'numeric', day: 'numeric' }, 'en-US');

/** The date that a zone's calendar shows at a moment, as midnight UTC of that date. */
export function calendarDateOf(moment: Moment, timeZone?: string) {
  const [month, day, year] = monthDayYear(moment, timeZone).match(/\d+/g) ?? [];
  return new Date(Date.UTC(Number(year), Number(month) - 1, Number(day)));
}

/** The same as `2027-01-06`. */
export const localDateOf = (moment: Moment, timeZone?: string) =>
  calendarDateOf(moment, timeZone).toISOString().slice(0, 'YYYY-MM-DD'.length);

const hourMinute = formatter({ hour: '2-digit', minute: '2-digit', hour12: false }, 'en-GB');

/** What a zone's clocks show at a moment, to the minute, as the moment when UTC's show the same. */
export function wallClockOf(moment: Moment, timeZone: string) {
  const [hour, minute] = hourMinute(moment, timeZone).match(/\d+/g) ?? [];
  // Some engines write midnight as 24:00.
  const sinceMidnightMs = (Number(hour) % 24) * HOUR_MS + Number(minute) * MINUTE_MS;
  return calendarDateOf(moment, timeZone).getTime() + sinceMidnightMs;
}

/**
 * When a zone's clocks next show `wallMs`, which they have yet to reach at `nowMs`. A time that they
 * skip falls as far after the jump.
 */
export function momentOf(wallMs: number, nowMs: number, timeZone: string) {
  const byOffsetAt = (nearMs: number) => wallMs - (wallClockOf(nearMs, timeZone) - nearMs);
  const byOldOffset = byOffsetAt(wallMs - DAY_MS);
  const readings = [byOldOffset, byOffsetAt(wallMs + DAY_MS)];
  return readings.find(ms => ms > nowMs && wallClockOf(ms, timeZone) === wallMs) ?? byOldOffset;
}

/** 0 for a moment today, 1 for tomorrow and -1 for yesterday. */
export const daysFromToday = (moment: Moment, nowMs: number, timeZone?: string) =>
  (calendarDateOf(moment, timeZone).getTime() - calendarDateOf(nowMs, timeZone).getTime()) / DAY_MS;

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** `Today`, `Yesterday`, `Tomorrow`, `Wed, Jan 6` or, half a year away, `Jan 6, 2026`. */
export function formatDay(moment: Moment, nowMs: number, timeZone?: string) {
  const isFar = Math.abs(new Date(moment).getTime() - nowMs) > 180 * DAY_MS;
  if (isFar) return formatDate(moment, timeZone);
  return NEAR_DAYS[daysFromToday(moment, nowMs, timeZone)] ?? formatWeekdayDate(moment, timeZone);
}

/** `today`, `yesterday`, `tomorrow` or `on Wed, Jan 6`. */
export function formatDayMidSentence(moment: Moment, nowMs: number, timeZone?: string) {
  const nearDay = NEAR_DAYS[daysFromToday(moment, nowMs, timeZone)];
  return nearDay?.toLowerCase() ?? `on ${formatDay(moment, nowMs, timeZone)}`;
}

/** `Today, 1:05 PM` */
export const formatDayAndTime = (moment: Moment, nowMs: number, timeZone?: string) =>
  `${formatDay(moment, nowMs, timeZone)}, ${formatTime(moment, timeZone)}`;

/** `2:00 PM`, or with its day, `2:00 PM tomorrow`, unless it is today or within half a day. */
export function formatNearTime(moment: Moment, nowMs: number, timeZone?: string) {
  const time = onOneLine(formatTime(moment, timeZone));
  const isNear = Math.abs(new Date(moment).getTime() - nowMs) <= DAY_MS / 2;
  return isNear || daysFromToday(moment, nowMs, timeZone) === 0
    ? time
    : `${time} ${formatDayMidSentence(moment, nowMs, timeZone)}`;
}

/** `9:05`, stopping at `0:00`. */
export function formatCountdown(remainingMs: number) {
  const seconds = Math.max(0, Math.ceil(remainingMs / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** `12 min`, `2 h` or `2 h 5 min`, and never less than a minute. */
export function formatDuration(durationMs: number) {
  const minutes = Math.max(1, Math.round(durationMs / MINUTE_MS));
  const hours = Math.floor(minutes / 60);
  return [hours && `${hours} h`, minutes % 60 && `${minutes % 60} min`].filter(Boolean).join(' ');
}
