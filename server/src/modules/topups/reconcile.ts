/** What happens when the webhook that should end a top-up does not. Nothing here credits. */
import { sql, type NotNull } from 'kysely';
import { later, MINUTE_MS, SECOND_MS } from '../../platform/clock.ts';
import { transact, type Context } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/index.ts';
import { rowJob } from '../../platform/jobs/index.ts';
import { openCase } from '../cases/index.ts';
import { askStatus } from './gateway/calls.ts';
import type { PaymentGateway } from './gateway/types.ts';
import { endTopUp, lockByIntent } from './queries.ts';

export const CHECK_AFTER_MS = 30 * MINUTE_MS;
const ASK_AGAIN_MS = MINUTE_MS;
const BATCH_SIZE = 10;

/**
 * One is left by a process that died while asking the gateway. A reservation bounds a network
 * call, so it goes by the database's real clock and not by business time.
 */
export const IS_LAPSED_RESERVATION = sql<boolean>`reserved_until < statement_timestamp()`;

async function resolveOverdue(ctx: Context, gateway: PaymentGateway, intentId: string) {
  const status = await askStatus(gateway, intentId);
  await transact(ctx, async tx => {
    const topUp = await lockByIntent(tx, intentId);
    if (topUp?.status !== 'pending') {
      return;
    }
    if (status !== 'succeeded') {
      return endTopUp(tx, topUp, status === 'failed' ? 'declined' : 'abandoned');
    }
    await tx.db.updateTable('topUps').set({ checkAt: null }).where('id', '=', topUp.id).execute();
    await openCase(tx, {
      occasion: `topup:${topUp.id}:missing-webhook`,
      kind: 'missing_webhook',
      summary: `The gateway says that intent ${intentId} was paid, but its webhook has not come. Have the gateway send it again.`,
      userId: topUp.userId,
      topUpId: topUp.id,
    });
  });
}

export const resolveAbandonedTopUps = (gateway: PaymentGateway) =>
  rowJob({
    name: 'resolve-abandoned-top-ups',
    everyMs: 10 * SECOND_MS,
    batchesAtOnce: 1,
    due: ({ db, clock }) =>
      db
        .selectFrom('topUps')
        .select(['id', 'gatewayIntentId'])
        .where('checkAt', '<=', clock.now())
        .where('gatewayIntentId', 'is not', null)
        .orderBy('checkAt')
        .limit(BATCH_SIZE)
        .$narrowType<{ gatewayIntentId: NotNull }>(),
    async handle({ db, clock }, due) {
      const checkAt = later(clock.now(), ASK_AGAIN_MS);
      const ids = due.map(({ id }) => id);
      await db.updateTable('topUps').set({ checkAt }).where('id', '=', anyOf(ids)).execute();
      return due.map(({ id, gatewayIntentId }) => ({
        id,
        bookedFor: checkAt,
        run: ctx => resolveOverdue(ctx, gateway, gatewayIntentId),
      }));
    },
  });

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
