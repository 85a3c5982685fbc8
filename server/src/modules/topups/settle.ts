/** What a verified webhook does to its top-up. */
import type { Tx } from '../../platform/context.ts';
import { credit } from '../fees/index.ts';
import { legsOf } from '../ledger/index.ts';
import { ageMsOf, endTopUp, failureOf, isAwaitingWebhook, PAY_WITHIN_MS } from './end.ts';
import type { PaymentEvent } from './gateway/types.ts';
import { waitingFor } from './queries.ts';
import { flagSecondCharge, returnCharge } from './refunds/stranded.ts';
import { bookEarlyReversal, receiveReversal } from './reversals/reported.ts';
import type { EventOutcome, StartedTopUp } from './tables.ts';
import { tellPayer } from './tell.ts';

/** The only way in which a top-up credits. */
async function creditTopUp(tx: Tx, topUp: StartedTopUp) {
  const { id, walletId, amountMinor } = topUp;
  await endTopUp(tx, topUp, null);
  await tellPayer(tx, topUp, 'card_paid', amountMinor);
  await credit(tx, walletId, {
    name: `topup:${id}`,
    type: 'topup',
    reason: { code: 'card_payment' },
    externalRef: topUp.gatewayIntentId,
    legs: legsOf(amountMinor, { from: { account: 'card_clearing' }, to: { walletId } }),
  });
  await bookEarlyReversal(tx, topUp);
}

async function receiveSuccess(tx: Tx, topUp: StartedTopUp, charge: PaymentEvent) {
  const matches =
    charge.amountMinor === topUp.amountMinor && charge.currency === tx.settings.currency.code;
  switch (topUp.status) {
    case 'pending':
      if (matches) {
        await creditTopUp(tx, topUp);
        return 'credited';
      }
      await endTopUp(tx, topUp, 'mismatch');
      await returnCharge(tx, topUp, charge);
      return 'mismatch';
    case 'failed':
      await returnCharge(tx, topUp, charge);
      return matches ? 'success_after_failure' : 'mismatch';
    case 'succeeded':
      if (matches) {
        return 'duplicate';
      }
      await flagSecondCharge(tx, topUp, charge);
      return 'mismatch';
  }
}

async function receiveFailure(tx: Tx, topUp: StartedTopUp) {
  if (topUp.status === 'failed') {
    return 'duplicate';
  }
  if (topUp.status === 'succeeded' || isAwaitingWebhook(topUp)) {
    return 'failure_after_success';
  }
  // A provider that was given `expiresAt` may end the page just before we give it up.
  const hasExpired = waitingFor(topUp) === 'payer' && ageMsOf(tx, topUp) >= PAY_WITHIN_MS;
  await endTopUp(tx, topUp, hasExpired ? 'abandoned' : failureOf(topUp));
  return 'declined';
}

const RECEIVERS = { succeeded: receiveSuccess, failed: receiveFailure, reversed: receiveReversal };

/** Takes a locked top-up. `succeeded` and `failed` are final, whatever comes after them. */
export const settle = (tx: Tx, topUp: StartedTopUp, event: PaymentEvent): Promise<EventOutcome> =>
  RECEIVERS[event.status](tx, topUp, event);
