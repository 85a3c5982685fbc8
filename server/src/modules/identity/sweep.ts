import { sql } from 'kysely';
import { DAY_MS, earlier, HOUR_MS, later } from '../../platform/clock.ts';
import { rowJob, type Job } from '../../platform/jobs/index.ts';
import { REFRESH_MS } from './tokens.ts';
import { eraseUser } from './users.ts';

const BATCH_SIZE = 1000;
const WITHOUT_ROLE_KEPT_MS = 30 * DAY_MS;
const EXPIRING = [
  'signInCodes',
  'sessionTokens',
  'refreshTokens',
  'signIns',
  'knownDevices',
  'rateCounts',
] as const;

/** Expired rows are already refused when read; this only keeps the tables small. */
export const sweepExpired: Job = {
  name: 'sweep-sign-ins',
  everyMs: HOUR_MS,
  upkeep: true,
  async runBatch({ db, clock }, setAside) {
    let more = false;
    for (const table of EXPIRING) {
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
};

/** Someone who signed in, chose no role and never came back leaves no email address with us. */
export const sweepAccountsWithoutRole = rowJob({
  name: 'sweep-accounts-without-role',
  everyMs: HOUR_MS,
  batchesAtOnce: 0,
  due({ db, clock }) {
    const since = earlier(clock.now(), WITHOUT_ROLE_KEPT_MS);
    // A sign-in's end moves on each time it is used.
    const usedSince = sql<boolean>`exists (
      select from sign_ins where user_id = users.id and expires_at > ${later(since, REFRESH_MS)})`;
    return db
      .selectFrom('users')
      .select('id')
      .where('role', 'is', null)
      .where('deletedAt', 'is', null)
      .where('createdAt', '<=', since)
      .where(eb => eb.not(usedSince))
      .limit(BATCH_SIZE);
  },
  async handle(tx, users) {
    for (const { id } of users) {
      await eraseUser(tx, id);
    }
  },
});
