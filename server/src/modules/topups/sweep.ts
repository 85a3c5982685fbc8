import { sql } from 'kysely';
import { DAY_MS, earlier, HOUR_MS } from '../../platform/clock.ts';
import { anyOf } from '../../platform/database/index.ts';
import { rowJob } from '../../platform/jobs/index.ts';

const KEPT_FOR_MS = 30 * DAY_MS;
const BATCH_SIZE = 1000;

const SAYS_NOTHING_NEW = sql<boolean>`outcome not in ('credited', 'declined') and (
  intent_id is null or exists (
    select from payment_events earlier
    where earlier.intent_id = event.intent_id and earlier.seq < event.seq
      and (earlier.status, earlier.amount_minor, earlier.currency)
        = (event.status, event.amount_minor, event.currency)
  ))`;

/** Removes old webhooks that only repeated another, or were about no payment. The rest stay for good. */
export const sweepRepeatedWebhooks = rowJob({
  name: 'sweep-repeated-webhooks',
  everyMs: HOUR_MS,
  batchesAtOnce: 1,
  idColumn: 'seq',
  due: ({ db, clock }) =>
    db
      .selectFrom('paymentEvents as event')
      .select('seq as id')
      .where('receivedAt', '<=', earlier(clock.now(), KEPT_FOR_MS))
      .where(SAYS_NOTHING_NEW)
      .limit(BATCH_SIZE),
  async handle({ db }, events) {
    const seqs = events.map(({ id }) => id);
    await db.deleteFrom('paymentEvents').where('seq', '=', anyOf(seqs)).execute();
  },
});
