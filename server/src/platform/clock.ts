export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The one source of business time. Nothing else reads `Date.now()` or SQL's `now()` for a rule. */
export interface Clock {
  now(): Date;
}

export const later = (time: Date, ms: number): Date => new Date(time.getTime() + ms);
export const earlier = (time: Date, ms: number): Date => later(time, -ms);
