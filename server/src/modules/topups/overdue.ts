/** Top-ups that no webhook has ended in time. */
import type { NotNull } from 'kysely';
import { DAY_MS, earlier, later, MINUTE_MS, SECOND_MS } from '../../platform/clock.ts';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/index.ts';
import { rowJob } from '../../platform/jobs/index.ts';
import { Refusal } from '../../platform/refusal.ts';
import { findOpenCase, openCase } from '../cases/index.ts';
import { ageMsOf, endTopUp, isAwaitingWebhook } from './end.ts';
import type { PaymentGateway } from './gateway/types.ts';
import { inquire, markGivenUp } from './inquire.ts';
import { lockTopUp } from './queries.ts';
import type { StartedTopUp } from './tables.ts';

const ASKED_AT_ONCE = 80;
const RETRY_MS = MINUTE_MS;
/** Longer than the slowest bank debit takes. */
const MAX_PROCESSING_DAYS = 30;

const flagAsStuck = (ctx: Context, { id, gatewayIntentId }: StartedTopUp, problem: string) =>
  transact(ctx, async tx => {
    const topUp = await lockTopUp(tx, id);
    if (topUp.status === 'pending' && !isAwaitingWebhook(topUp)) {
      await openCase(tx, {
        occasion: `topup:${id}:stuck`,
        kind: 'stuck_top_up',
        summary: `Intent ${gatewayIntentId} ${problem}. Look it up at the provider. If it was not paid, run "end-topup".`,
        userId: topUp.userId,
        topUpId: id,
      });
    }
  });

async function resolveOverdue(ctx: Context, gateway: PaymentGateway, topUp: StartedTopUp) {
  try {
    await inquire(ctx, gateway, 'cancel', topUp);
  } catch (error) {
    if ((topUp.answeredAt ?? topUp.createdAt) <= earlier(ctx.clock.now(), DAY_MS)) {
      await flagAsStuck(ctx, topUp, 'has had no answer from the gateway for a day');
    }
    throw error;
  }
  if (ageMsOf(ctx, topUp) >= MAX_PROCESSING_DAYS * DAY_MS) {
    await flagAsStuck(ctx, topUp, `is still being processed after ${MAX_PROCESSING_DAYS} days`);
  }
}

export const resolveOverdueTopUps = (gateway: PaymentGateway) =>
  rowJob({
    name: 'resolve-abandoned-top-ups',
    everyMs: 10 * SECOND_MS,
    batchesAtOnce: 1,
    due: ({ db, clock }) =>
      db
        .selectFrom('topUps')
        .selectAll()
        .where('checkAt', '<=', clock.now())
        .where('gatewayIntentId', 'is not', null)
        .orderBy('checkAt')
        .limit(ASKED_AT_ONCE)
        .$narrowType<{ gatewayIntentId: NotNull }>(),
    async handle(tx, due) {
      const checkAt = later(tx.clock.now(), RETRY_MS);
      const ids = due.map(({ id }) => id);
      await markGivenUp(tx, gateway, ids);
      await tx.db.updateTable('topUps').set({ checkAt }).where('id', '=', anyOf(ids)).execute();
      return due.map(topUp => ({
        id: topUp.id,
        bookedFor: checkAt,
        run: ctx => resolveOverdue(ctx, gateway, topUp),
      }));
    },
  });

/** On the operator's word. A charge that still comes goes back to its card. Gives false if it had ended. */
export async function endStuckTopUp(tx: Tx, topUpId: string): Promise<boolean> {
  const topUp = await lockTopUp(tx, topUpId);
  if (topUp.status !== 'pending') {
    return false;
  }
  if (isAwaitingWebhook(topUp)) {
    throw new Refusal('invalid_state', 'The gateway says that this top-up is paid. See its case.');
  }
  if (!(await findOpenCase(tx, { topUpId, kind: 'stuck_top_up' }))) {
    throw new Refusal('invalid_state', 'This top-up may still be paid, and will end by itself.');
  }
  await endTopUp(tx, topUp, 'abandoned');
  return true;
}
