import { HOUR_MS } from '../../platform/clock.ts';
import { transact, type Context } from '../../platform/context.ts';
import { hashRequest } from '../../platform/idempotency.ts';
import { countAttempt, type RateLimit } from '../identity/index.ts';

const PER_PERSON: RateLimit = { name: 'feedback', max: 20, windowMs: HOUR_MS };

/** The same words under the same key are stored once. The sender is only counted, for an hour. */
export const storeFeedback = (
  ctx: Context,
  userId: string,
  { text, contact }: { text: string; contact?: string },
  key?: string,
) =>
  transact(ctx, async tx => {
    const stored = await tx.db
      .insertInto('feedback')
      .values({
        text,
        contact: contact || null,
        receivedOn: tx.clock.now().toISOString().slice(0, 10),
        requestHash: key === undefined ? null : hashRequest({ key, text, contact }),
      })
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (stored) {
      await countAttempt(tx, [PER_PERSON, userId]);
    }
  });
