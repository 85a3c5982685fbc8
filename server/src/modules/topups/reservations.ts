import { sql } from 'kysely';
import { SECOND_MS } from '../../platform/clock.ts';
import { anyOf } from '../../platform/database/index.ts';
import { rowJob } from '../../platform/jobs/index.ts';

const BATCH_SIZE = 10;

/**
 * One is left by a process that died while asking the gateway. A reservation bounds a network
 * call, so it goes by the database's real clock and not by business time.
 */
export const IS_LAPSED_RESERVATION = sql<boolean>`reserved_until < statement_timestamp()`;

export const deleteLapsedReservations = rowJob({
  name: 'delete-lapsed-reservations',
  everyMs: 10 * SECOND_MS,
  batchesAtOnce: 1,
  due: ({ db }) =>
    db.selectFrom('topUps').select('id').where(IS_LAPSED_RESERVATION).limit(BATCH_SIZE),
  async handle({ db }, lapsed) {
    await db
      .deleteFrom('topUps')
      .where('id', '=', anyOf(lapsed.map(({ id }) => id)))
      .execute();
  },
});
