import { sql } from 'kysely';
import { DAY_MS, earlier, HOUR_MS, later } from '../../platform/clock.ts';
import { rowJob, sweepJob } from '../../platform/jobs/index.ts';
import { REFRESH_MS } from './tokens.ts';
import { eraseUser } from './users.ts';

const BATCH_SIZE = 1000;
export const WITHOUT_ROLE_KEPT_MS = 30 * DAY_MS;

/** Expired rows are already refused when read; this only keeps the tables small. */
export const sweepExpired = sweepJob('sweep-sign-ins', [
  'signInCodes',
  'sessionTokens',
  'refreshTokens',
  'signIns',
  'knownDevices',
  'rateCounts',
]);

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
