import { sql, type NotNull } from 'kysely';
import { DAY_MS, earlier, SECOND_MS } from '../../../platform/clock.ts';
import type { Context } from '../../../platform/context.ts';
import { anyOf } from '../../../platform/database/index.ts';
import { nextAttempt, rowJob } from '../../../platform/jobs/index.ts';
import { IS_PAUSED } from '../../bank/index.ts';
import { askToRefund } from '../gateway/calls.ts';
import type { PaymentGateway } from '../gateway/types.ts';
import type { CardRefund } from '../tables.ts';
import { recordOutcome } from './outcomes.ts';

const SENT_AT_ONCE = 20;

/**
 * Of a stranded charge, only what the provider has not taken back can go. Each such rest has an id
 * of its own, which cannot send twice, since no provider refunds more than it charged.
 */
async function callFor({ db }: Context, { id, topUpId, requestId, amountMinor }: CardRefund) {
  const { intentId, reportedMinor } = await db
    .selectFrom('topUps')
    .leftJoin('cardReversals', 'topUpId', 'id')
    .select([
      'gatewayIntentId as intentId',
      sql<number>`coalesce(reported_minor, 0)`.as('reportedMinor'),
    ])
    .where('id', '=', topUpId)
    .$narrowType<{ intentId: NotNull }>()
    .executeTakeFirstOrThrow();
  return requestId === null && reportedMinor > 0
    ? { intentId, amountMinor: amountMinor - reportedMinor, refundId: `${id}-${reportedMinor}` }
    : { intentId, amountMinor, refundId: id };
}

async function send(ctx: Context, gateway: PaymentGateway, refund: CardRefund) {
  // The module has been changed since a try that may have sent it.
  if (!gateway.refund && refund.attempts > 1) {
    return recordOutcome(ctx, refund, 'unknown');
  }
  const { intentId, amountMinor, refundId } = await callFor(ctx, refund);
  if (amountMinor <= 0) {
    return;
  }
  const outcome = await askToRefund(gateway, intentId, amountMinor, { refundId }).catch(err => {
    if (refund.attempts === 1 || refund.createdAt > earlier(ctx.clock.now(), DAY_MS)) {
      throw err;
    }
    ctx.log.error({ err, refundId }, 'a card refund has failed for a day');
    return 'unknown' as const;
  });
  await recordOutcome(ctx, refund, outcome);
}

export const sendCardRefunds = (gateway: PaymentGateway) =>
  rowJob({
    name: 'send-card-refunds',
    everyMs: SECOND_MS,
    batchesAtOnce: 1,
    due: ({ db, clock }) =>
      db
        .selectFrom('cardRefunds')
        .select('id')
        .where('sendAt', '<=', clock.now())
        .where(eb => eb.not(IS_PAUSED))
        .orderBy('sendAt')
        .limit(SENT_AT_ONCE),
    async handle({ db, clock }, due) {
      const refunds = await db
        .updateTable('cardRefunds')
        .set(nextAttempt(clock))
        .where('id', '=', anyOf(due.map(({ id }) => id)))
        .returningAll()
        .$narrowType<{ sendAt: NotNull }>()
        .execute();
      return refunds.map(refund => ({
        id: refund.id,
        bookedFor: refund.sendAt,
        run: ctx => send(ctx, gateway, refund),
      }));
    },
  });
