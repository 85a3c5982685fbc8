import { sql } from 'kysely';
import { hint } from '../../platform/bus.ts';
import { SECOND_MS } from '../../platform/clock.ts';
import { anyOf } from '../../platform/database/index.ts';
import { rowJob } from '../../platform/jobs/index.ts';
import { CLOSED } from './open-switch.ts';

const BATCH_SIZE = 200;

export const closeOnTime = rowJob({
  name: 'close-on-time',
  everyMs: SECOND_MS,
  batchesAtOnce: 1,
  due: ({ db, clock }) =>
    db
      .selectFrom('merchants')
      .select(['id', 'userId'])
      .where('openUntil', '<=', clock.now())
      .orderBy('openUntil')
      .limit(BATCH_SIZE),
  async handle(tx, merchants) {
    await tx.db
      .updateTable('merchants')
      .set({ ...CLOSED, closedAt: sql`open_until`, version: sql`version + 1` })
      .where('id', '=', anyOf(merchants.map(({ id }) => id)))
      .execute();
    merchants.forEach(({ userId }) => hint(tx, userId, 'stall'));
  },
});
