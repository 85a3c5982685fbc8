import { formatMoney, type Currency } from '@vendor-wallet/contract';
import { later } from '../../platform/clock.ts';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { openCase, resolveCases } from '../cases/index.ts';
import { credit } from '../fees/index.ts';
import { legsOf } from '../ledger/index.ts';
import type { PaymentEvent } from './gateway/types.ts';
import { endTopUp, lockByIntent } from './queries.ts';
import { CHECK_AFTER_MS } from './reconcile.ts';
import type { EventOutcome, StartedTopUp } from './tables.ts';
import { describeCharge } from './unmatched.ts';

/** What an event means for a top-up as it stands. `succeeded` and `failed` are final. */
function outcomeOf(event: PaymentEvent, topUp: StartedTopUp, currencyCode: string): EventOutcome {
  const matches = event.amountMinor === topUp.amountMinor && event.currency === currencyCode;
  if (event.status === 'succeeded' && !matches) {
    return 'mismatch';
  }
  if (event.status === topUp.status) {
    return 'duplicate';
  }
  if (topUp.status === 'pending') {
    return event.status === 'succeeded' ? 'credited' : 'declined';
  }
  return event.status === 'succeeded' ? 'success_after_failure' : 'failure_after_success';
}

/** The gateway has said that it is paid, and the operator has a case about its webhook. */
const isAwaitingWebhook = (topUp: StartedTopUp) =>
  topUp.status === 'pending' && topUp.checkAt === null;

/** Why a card may have been charged with nothing credited, if it may. */
function whyStranded(outcome: EventOutcome, topUp: StartedTopUp, currency: Currency) {
  if (outcome === 'mismatch') {
    return `was for ${formatMoney(topUp.amountMinor, currency)}`;
  }
  if (outcome === 'declined' && isAwaitingWebhook(topUp)) {
    return 'was then reported as failed';
  }
  return outcome === 'success_after_failure' ? 'had already failed' : null;
}

async function apply(tx: Tx, event: PaymentEvent, topUp: StartedTopUp): Promise<EventOutcome> {
  const { currency } = tx.settings;
  const { id, userId, walletId, amountMinor } = topUp;
  const outcome = outcomeOf(event, topUp, currency.code);
  if (outcome === 'credited') {
    await endTopUp(tx, topUp, null);
    await credit(tx, walletId, {
      name: `topup:${id}`,
      type: 'topup',
      reason: { code: 'card_payment' },
      externalRef: topUp.gatewayIntentId,
      legs: legsOf(amountMinor, { from: { account: 'card_clearing' }, to: { walletId } }),
    });
  } else if (topUp.status === 'pending') {
    await endTopUp(tx, topUp, outcome === 'mismatch' ? 'mismatch' : 'declined');
  }
  const stranded = whyStranded(outcome, topUp, currency);
  if (stranded) {
    await openCase(tx, {
      occasion: `topup:${id}:stranded`,
      kind: 'stranded_payment',
      summary: `${describeCharge(event, currency)} The top-up ${stranded}, so that was not credited. Refund it at the gateway, and record the refund.`,
      userId,
      topUpId: id,
    });
  }
  if (isAwaitingWebhook(topUp)) {
    await resolveCases(tx, { topUpId: id, kind: 'missing_webhook' }, 'The webhook arrived.');
  }
  return outcome;
}

/** The only way in which a top-up credits. The event and its effect commit together. */
export const receiveEvent = (ctx: Context, event: PaymentEvent): Promise<EventOutcome> =>
  transact(ctx, async tx => {
    const topUp = await lockByIntent(tx, event.intentId);
    const outcome = topUp ? await apply(tx, event, topUp) : 'unknown_intent';
    const receivedAt = tx.clock.now();
    const mayBeStranded = !topUp && event.status === 'succeeded';
    const checkAt = mayBeStranded ? later(receivedAt, CHECK_AFTER_MS) : null;
    await tx.db
      .insertInto('paymentEvents')
      .values({ ...event, outcome, receivedAt, checkAt })
      .execute();
    return outcome;
  });
