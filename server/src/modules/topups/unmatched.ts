import type { NotNull } from 'kysely';
import { MINUTE_MS } from '../../platform/clock.ts';
import { rowJob } from '../../platform/jobs/index.ts';
import { openCase } from '../cases/index.ts';
import { describeCharge } from './refunds/stranded.ts';

const BATCH_SIZE = 10;

export const unmatchedOccasion = (intentId: string): string => `intent:${intentId}:unmatched`;

/** A success that no top-up has claimed by now may be another shop's sale, so it is not refunded. */
export const flagUnmatchedPayments = rowJob({
  name: 'flag-unmatched-payments',
  everyMs: MINUTE_MS,
  batchesAtOnce: 1,
  idColumn: 'seq',
  due: ({ db, clock }) =>
    db
      .selectFrom('paymentEvents')
      .select(['seq as id', 'intentId', 'amountMinor', 'currency'])
      .where('checkAt', '<=', clock.now())
      .limit(BATCH_SIZE)
      .$narrowType<{ intentId: NotNull; amountMinor: NotNull; currency: NotNull }>(),
  async handle(tx, events) {
    for (const { id, intentId, ...charge } of events) {
      await openCase(tx, {
        occasion: unmatchedOccasion(intentId),
        kind: 'stranded_payment',
        summary: `${describeCharge(tx, intentId, charge)} No top-up has that intent. Refund it at the gateway, unless it is for something else that you sell.`,
      });
      const checked = tx.db.updateTable('paymentEvents').set({ checkAt: null });
      await checked.where('seq', '=', id).execute();
    }
  },
});
