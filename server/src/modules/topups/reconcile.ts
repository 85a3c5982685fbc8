/** What happens when the webhook that should end a top-up does not. Nothing here credits. */
import { sql, type NotNull } from 'kysely';
import { later, MINUTE_MS, SECOND_MS } from '../../platform/clock.ts';
import { transact, type Context } from '../../platform/context.ts';
import type { Job } from '../../platform/jobs.ts';
import { openCase } from '../cases/index.ts';
import { askStatus } from './gateway/calls.ts';
import type { PaymentGateway } from './gateway/types.ts';
import { endTopUp, lockByIntent } from './queries.ts';

export const CHECK_AFTER_MS = 30 * MINUTE_MS;
const ASK_AGAIN_MS = MINUTE_MS;
const BATCH_SIZE = 10;

/**
 * They are left by a process that died while asking the gateway. A reservation bounds a network
 * call, so it goes by the database's real clock and not by business time.
 */
export const deleteLapsedReservations = ({ db }: Context) =>
  db.deleteFrom('topUps').where('reservedUntil', '<', sql<Date>`statement_timestamp()`);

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

/** A batch is claimed by putting off its next check, so no lock is held while the gateway answers. */
export const resolveAbandonedTopUps = (gateway: PaymentGateway): Job => ({
  name: 'resolve-abandoned-top-ups',
  everyMs: 10 * SECOND_MS,
  async runBatch(ctx) {
    await deleteLapsedReservations(ctx).execute();
    const now = ctx.clock.now();
    const batch = ctx.db
      .selectFrom('topUps')
      .select('id')
      .where('checkAt', '<=', now)
      .where('gatewayIntentId', 'is not', null)
      .orderBy('checkAt')
      .limit(BATCH_SIZE);
    const due = await ctx.db
      .updateTable('topUps')
      .set({ checkAt: later(now, ASK_AGAIN_MS) })
      .where('id', '=', sql<string>`any(array${batch.forNoKeyUpdate().skipLocked()})`)
      .returning('gatewayIntentId as intentId')
      .$narrowType<{ intentId: NotNull }>()
      .execute();
    await Promise.all(
      due.map(({ intentId }) =>
        resolveOverdue(ctx, gateway, intentId).catch(err =>
          ctx.log.warn({ err, intentId }, 'could not resolve a top-up, and will try again'),
        ),
      ),
    );
    return { more: due.length === BATCH_SIZE };
  },
});
