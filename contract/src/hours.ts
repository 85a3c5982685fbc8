import { z } from 'zod';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** Times are `HH:MM`, so they compare as text. */
export interface Span {
  open: string;
  close: string;
}

export const spansOf = (times: string[] = []): Span[] =>
  times.flatMap((open, index) => {
    const close = times[index + 1];
    return index % 2 === 0 && close ? [{ open, close }] : [];
  });

/** A span that closes when it opens lasts 24 hours. */
export const closesNextDay = ({ open, close }: Span) => close <= open;

function overlaps(times: string[]) {
  const [first, second] = spansOf(times);
  const closesAfter = (span: Span, time: string) => closesNextDay(span) || span.close > time;
  return first && second && closesAfter(first, second.open) && closesAfter(second, first.open);
}

const ClockTime = z
  .string()
  .overwrite(typed => typed.trim().replace(/^\d:/, '0$&'))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Give a time from 00:00 to 23:59.');

/** `[open, close]`, or two such spans in a row. A close before its open runs past midnight. */
export const DayHours = z
  .array(ClockTime)
  .refine(times => [0, 2, 4].includes(times.length), 'Give one or two pairs of open and close.')
  .refine(times => !overlaps(times), 'These hours overlap. Close before you open again.');

export const Hours = z.partialRecord(z.enum(WEEKDAYS), DayHours);
export type Hours = z.output<typeof Hours>;
