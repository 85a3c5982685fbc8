/** Opening hours as text. They are the stall's own clock times, so no zone converts them. */
import { spansOf, WEEKDAYS, type Weekday } from '@vendor-wallet/contract';

export const DAY_NAMES: Record<Weekday, string> = {
  mon: 'Monday',
  tue: 'Tuesday',
  wed: 'Wednesday',
  thu: 'Thursday',
  fri: 'Friday',
  sat: 'Saturday',
  sun: 'Sunday',
};

/** `11:00–13:00, 18:00–02:00`, `24 hours` or `Closed`, for `hours[day]`. */
export function formatDayHours(times: string[] | undefined) {
  const spans = spansOf(times).map(({ open, close }) =>
    open === close ? '24 hours' : `${open}–${close}`,
  );
  return spans.join(', ') || 'Closed';
}

/** The day of the week where a stall stands. */
export function weekdayAt(nowMs: number, timeZone: string): Weekday {
  const name = new Intl.DateTimeFormat('en-US', { weekday: 'long', timeZone }).format(nowMs);
  return WEEKDAYS.find(day => DAY_NAMES[day] === name) ?? 'mon';
}
