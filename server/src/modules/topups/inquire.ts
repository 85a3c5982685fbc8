/** Asks the gateway about a pending top-up, under no lock, and acts on its answer. It never credits. */
import type { TopUp } from '@vendor-wallet/contract';
import { hint } from '../../platform/bus.ts';
import { DAY_MS, later, MINUTE_MS } from '../../platform/clock.ts';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/index.ts';
import { within } from '../../platform/deadline.ts';
import { sharingOutcomes } from '../../platform/turns.ts';
import { openCase } from '../cases/index.ts';
import { ageMsOf, endTopUp, failureOf, isAwaitingWebhook, PAY_WITHIN_MS } from './end.ts';
import {
  askIfProcessing,
  askStatus,
  askToCancel,
  GATEWAY_TIMEOUT_MS,
  gatewayDown,
} from './gateway/calls.ts';
import type { PaymentGateway } from './gateway/types.ts';
import { lockTopUp, readTopUp } from './queries.ts';
import type { StartedTopUp } from './tables.ts';

const ASK_AGAIN_MS = 5 * MINUTE_MS;
/** No provider's page stays payable for this long. */
const UNPAID_FOR_GOOD_MS = 4 * DAY_MS;

type Question = 'status' | 'cancel';
type Answer = 'paid' | 'processing' | 'payable' | 'cancelled' | 'failed';

async function ask(gateway: PaymentGateway, question: Question, intentId: string): Promise<Answer> {
  const cancels = question === 'cancel' && gateway.cancel !== undefined;
  switch (await (question === 'cancel' ? askToCancel : askStatus)(gateway, intentId)) {
    case 'succeeded':
      return 'paid';
    case 'failed':
      return cancels ? 'cancelled' : 'failed';
    case 'pending':
      // What a gateway fails to cancel is being processed, unless it says otherwise.
      return ((await askIfProcessing(gateway, intentId)) ?? cancels) ? 'processing' : 'payable';
  }
}

async function keepPending(tx: Tx, topUp: StartedTopUp, question: Question, answer: Answer) {
  const { id, userId, gatewayIntentId } = topUp;
  const now = tx.clock.now();
  const isOverdue = ageMsOf(tx, topUp) >= PAY_WITHIN_MS;
  const withProvider = answer !== 'payable';
  const givenUp = !withProvider && (topUp.givenUp || question === 'cancel');
  const nextCheckAt = answer === 'paid' ? null : later(now, ASK_AGAIN_MS);
  await tx.db
    .updateTable('topUps')
    .set({ givenUp, withProvider, answeredAt: now, checkAt: isOverdue ? nextCheckAt : undefined })
    .where('id', '=', id)
    .execute();
  if (givenUp !== topUp.givenUp || withProvider !== topUp.withProvider) {
    hint(tx, userId, 'wallet');
  }
  if (isOverdue && answer === 'paid') {
    await openCase(tx, {
      occasion: `topup:${id}:missing-webhook`,
      kind: 'missing_webhook',
      summary: `The gateway says that intent ${gatewayIntentId} was paid, but its webhook has not come. Have the gateway send it again.`,
      userId,
      topUpId: id,
    });
  }
}

async function actOn(tx: Tx, topUp: StartedTopUp, question: Question, answer: Answer) {
  if (answer === 'failed') {
    return endTopUp(tx, topUp, failureOf(topUp));
  }
  const hasLapsed = answer === 'payable' && ageMsOf(tx, topUp) >= UNPAID_FOR_GOOD_MS;
  return answer === 'cancelled' || hasLapsed
    ? endTopUp(tx, topUp, 'abandoned')
    : keepPending(tx, topUp, question, answer);
}

/** Comes before a `cancel`, because the provider's webhook may beat its answer, and is no decline. */
export async function markGivenUp(tx: Tx, gateway: PaymentGateway, ids: string[]): Promise<void> {
  if (!gateway.cancel) {
    return;
  }
  const marked = await tx.db
    .updateTable('topUps')
    .set({ givenUp: true })
    .where('id', '=', anyOf(ids))
    .where(eb => eb.and({ status: 'pending', givenUp: false, withProvider: false }))
    .where('checkoutUrl', 'is not', null)
    .returning('userId')
    .execute();
  marked.forEach(({ userId }) => hint(tx, userId, 'wallet'));
}

/** Rejects if the gateway gives no answer. */
export async function inquire(
  ctx: Context,
  gateway: PaymentGateway,
  question: Question,
  { id, gatewayIntentId }: Pick<TopUp, 'id' | 'gatewayIntentId'>,
): Promise<void> {
  const answer = await within(GATEWAY_TIMEOUT_MS, ask(gateway, question, gatewayIntentId));
  await transact(ctx, async tx => {
    const topUp = await lockTopUp(tx, id);
    if (topUp.status === 'pending' && !isAwaitingWebhook(topUp)) {
      await actOn(tx, topUp, question, answer);
    }
  });
}

const onceForRepeats = sharingOutcomes<TopUp>();

const payerAsks =
  (question: Question) => (ctx: Context, gateway: PaymentGateway, walletId: string, id: string) =>
    onceForRepeats(`${question} ${walletId} ${id}`, async () => {
      const topUp = await readTopUp(ctx, walletId, id);
      if (topUp.status !== 'pending') {
        return topUp;
      }
      if (question === 'cancel') {
        await transact(ctx, tx => markGivenUp(tx, gateway, [id]));
      }
      await inquire(ctx, gateway, question, topUp).catch(err => {
        ctx.log.error({ err, topUpId: id }, 'the gateway did not answer about a top-up');
        throw gatewayDown();
      });
      return readTopUp(ctx, walletId, id);
    });

export const checkTopUp = payerAsks('status');
export const cancelTopUp = payerAsks('cancel');
