import { sql } from 'kysely';
import type { Clock } from '../clock.ts';

/** For a row that is about to be sent somewhere: counts this try, and books one 1 to 32 minutes on. */
export const nextAttempt = (clock: Clock) => ({
  attempts: sql<number>`attempts + 1`,
  sendAt: sql<Date>`${clock.now()}::timestamptz + interval '1 minute' * 2 ^ least(attempts, 5)`,
});
