/** What a merchant's weekly hours mean at a given moment. */
import { closesNextDay, MAX_OPEN_DAYS, spansOf, type Merchant } from '@vendor-wallet/contract';
import { formatDayHours, weekdayOf } from './hours';
import {
  calendarDateOf,
  DAY_MS,
  formatTime,
  HOUR_MS,
  MINUTE_MS,
  momentOf,
  onOneLine,
  wallClockOf,
} from './time';

type Schedule = Pick<Merchant, 'hours' | 'timeZone'>;

/** Its ends are readings of the merchant's clock, as `wallClockOf` gives them. */
interface Stretch {
  from: number;
  until: number;
}

const WEEK_MS = 7 * DAY_MS;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** Opening this long before the usual hours still counts as opening for them. */
const EARLY_START_MS = 2 * HOUR_MS;
/** Opening with less than a quarter of an hour of them left gives this long. */
const LATE_START_MS = 30 * MINUTE_MS;
/** How long an opening lasts when no usual hours apply. */
const UNPLANNED_MS = 3 * HOUR_MS;

const sinceMidnight = (time: string) => Date.parse(`1970-01-01T${time}:00Z`);

/** The spans that start on a date, of which the last may end on the next. */
const stretchesOn = (dateMs: number, { hours }: Schedule): Stretch[] =>
  spansOf(hours[weekdayOf(dateMs)])
    .map(span => ({
      from: dateMs + sinceMidnight(span.open),
      until: dateMs + sinceMidnight(span.close) + (closesNextDay(span) ? DAY_MS : 0),
    }))
    .sort((a, b) => a.from - b.from);

const todayOf = ({ timeZone }: Schedule, nowMs: number) =>
  calendarDateOf(nowMs, timeZone).getTime();

/** The usual hours that are under way or come next, joined with those that follow without a break. */
function nextStretch(schedule: Schedule, nowMs: number): Stretch | undefined {
  const wallMs = wallClockOf(nowMs, schedule.timeZone);
  const yesterday = todayOf(schedule, nowMs) - DAY_MS;
  const [first, ...later] = Array.from({ length: 9 }, (_, day) => yesterday + day * DAY_MS)
    .flatMap(dateMs => stretchesOn(dateMs, schedule))
    .filter(({ until }) => until > wallMs);
  return (
    first &&
    later.reduce(
      (joined, { from, until }) =>
        from <= joined.until ? { ...joined, until: Math.max(until, joined.until) } : joined,
      first,
    )
  );
}

/** False for a merchant that has given no hours. */
export function isOutsideHours(schedule: Schedule, nowMs: number) {
  const stretch = nextStretch(schedule, nowMs);
  return !!stretch && stretch.from > wallClockOf(nowMs, schedule.timeZone);
}

/** Today's hours, after what is left of yesterday's: `Since yesterday, until 2:00 AM`. */
export function formatHoursToday(schedule: Schedule, nowMs: number, separator = ', ') {
  const today = todayOf(schedule, nowMs);
  const times = schedule.hours[weekdayOf(today)];
  const own = formatDayHours(times, separator);
  const last = stretchesOn(today - DAY_MS, schedule).pop();
  if (!last || last.until <= wallClockOf(nowMs, schedule.timeZone)) return own;
  const rest = `Since yesterday, until ${onOneLine(formatTime(last.until, 'UTC'))}`;
  return times?.length ? rest + separator + own : rest;
}

/** When a merchant that opens at `nowMs` closes, or null if its hours never end. */
export function usualClosingTime(schedule: Schedule, nowMs: number): string | null {
  const after = (ms: number) =>
    new Date(Math.ceil((nowMs + ms) / QUARTER_HOUR_MS) * QUARTER_HOUR_MS).toISOString();
  const stretch = nextStretch(schedule, nowMs);
  if (!stretch || stretch.from - wallClockOf(nowMs, schedule.timeZone) > EARLY_START_MS) {
    return after(UNPLANNED_MS);
  }
  if (stretch.until - stretch.from >= WEEK_MS) return null;
  const endMs = momentOf(stretch.until, nowMs, schedule.timeZone);
  if (endMs - nowMs < QUARTER_HOUR_MS) return after(LATE_START_MS);
  return new Date(Math.min(endMs, nowMs + MAX_OPEN_DAYS * DAY_MS - HOUR_MS)).toISOString();
}

/** A moment as `HH:MM` on a zone's clocks. */
export const clockTimeOf = (moment: string | number, timeZone: string) =>
  new Date(wallClockOf(moment, timeZone)).toISOString().slice(11, 16);

/** When a zone's clocks next show `HH:MM`. */
export function nextClockTime(time: string, nowMs: number, timeZone: string) {
  const today = calendarDateOf(nowMs, timeZone).getTime() + sinceMidnight(time);
  const wallMs = today > wallClockOf(nowMs, timeZone) ? today : today + DAY_MS;
  return new Date(momentOf(wallMs, nowMs, timeZone)).toISOString();
}
