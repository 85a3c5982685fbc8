import { sql } from 'kysely';
import { HOUR_MS } from '../../platform/clock.ts';
import type { Job } from '../../platform/jobs.ts';

const BATCH_SIZE = 1000;
const EXPIRING = [
  'signInCodes',
  'sessionTokens',
  'refreshTokens',
  'signIns',
  'rateCounts',
] as const;

/** Expired rows are already refused when read; this only keeps the tables small. */
export const sweepExpired: Job = {
  name: 'sweep-sign-ins',
  everyMs: HOUR_MS,
  upkeep: true,
  async runBatch({ db, clock }) {
    let more = false;
    for (const table of EXPIRING) {
      const { numAffectedRows } = await sql`
        delete from ${sql.table(table)} where ctid = any(array(
          select ctid from ${sql.table(table)} where expires_at <= ${clock.now()}
          limit ${BATCH_SIZE} for update skip locked))`.execute(db);
      more ||= Number(numAffectedRows) === BATCH_SIZE;
    }
    return { more };
  },
};
