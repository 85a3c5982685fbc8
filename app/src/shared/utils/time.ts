/** Dates and times as text. Of `Intl`, this uses only `DateTimeFormat.format`, which Hermes has. */

/** An ISO timestamp, or milliseconds since 1970. */
type Moment = string | number;

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** Making a formatter is slow on Android, so each is kept. With no zone it uses the device's. */
function formatter(options: Intl.DateTimeFormatOptions) {
  const byZone = new Map<string | undefined, Intl.DateTimeFormat>();
  return (moment: Moment, timeZone?: string) => {
    const format =
      byZone.get(timeZone) ?? new Intl.DateTimeFormat(undefined, { ...options, timeZone });
    byZone.set(timeZone, format);
    return format.format(new Date(moment));
  };
}

/** `1:05 PM` */
export const formatTime = formatter({ hour: 'numeric', minute: '2-digit' });

/** `Jan 6, 2027` */
export const formatDate = formatter({ year: 'numeric', month: 'short', day: 'numeric' });

/** `W` */
export const formatWeekdayInitial = formatter({ weekday: 'narrow' });

const formatWeekdayDate = formatter({ weekday: 'short', month: 'short', day: 'numeric' });

/** `Wed, Jan 6` for `2027-01-06`, a date that belongs to no zone. */
export const formatLocalDate = (date: string) => formatWeekdayDate(date, 'UTC');

const NEAR_DAYS = [
  ['Today', 0],
  ['Yesterday', -DAY_MS],
  ['Tomorrow', DAY_MS],
] as const;

/** `Today`, `Yesterday`, `Tomorrow`, `Wed, Jan 6` or, half a year away, `Jan 6, 2026`. */
export function formatDay(moment: Moment, nowMs: number, timeZone?: string) {
  const date = formatDate(moment, timeZone);
  if (Math.abs(new Date(moment).getTime() - nowMs) > 180 * DAY_MS) return date;
  const near = NEAR_DAYS.find(([, shiftMs]) => formatDate(nowMs + shiftMs, timeZone) === date);
  return near?.[0] ?? formatWeekdayDate(moment, timeZone);
}

/** `Today, 1:05 PM` */
export const formatDayAndTime = (moment: Moment, nowMs: number, timeZone?: string) =>
  `${formatDay(moment, nowMs, timeZone)}, ${formatTime(moment, timeZone)}`;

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
