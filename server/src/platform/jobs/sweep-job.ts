import { sql } from 'kysely';
import { HOUR_MS } from '../clock.ts';
import type { Tables } from '../database/index.ts';
import type { Job } from './runner.ts';

export const SWEEP_EVERY_MS = HOUR_MS;
const BATCH_SIZE = 1000;

/** A job that removes the rows of these tables whose `expires_at` has passed. */
export const sweepJob = (name: string, tables: (keyof Tables)[]): Job => ({
  name,
  everyMs: SWEEP_EVERY_MS,
  upkeep: true,
  async runBatch({ db, clock }, setAside) {
    let more = false;
    for (const table of tables) {
      const swept = await sql`
        delete from ${sql.table(table)} where ctid = any(array(
          select ctid from ${sql.table(table)} where expires_at <= ${clock.now()}
          limit ${BATCH_SIZE} for update skip locked))`
        .execute(db)
        .catch(err => setAside.add(table, err));
      more ||= Number(swept?.numAffectedRows) === BATCH_SIZE;
    }
    return { more };
  },
});
