/**
 * A charge that credited nothing goes back to its card. That money never entered the books, so no
 * entry is written. Everything here takes a locked top-up.
 */
import { hint } from '../../../platform/bus.ts';
import type { Context, Tx } from '../../../platform/context.ts';
import { openCase, resolveCases } from '../../cases/index.ts';
import { describeAmount } from '../../notices/index.ts';
import { endTopUp } from '../end.ts';
import { canRefund } from '../gateway/abilities.ts';
import { flagExcess } from '../reversals/cases.ts';
import { readTotals } from '../reversals/totals.ts';
import type { CardRefund, StartedTopUp } from '../tables.ts';
import { tellPayer } from '../tell.ts';
import { recordRefund, refundsOf, setRefundStatus } from './records.ts';

type Charge = Pick<CardRefund, 'amountMinor' | 'currency'>;

const occasionOf = (topUp: StartedTopUp) => `topup:${topUp.id}:stranded`;

const findRefund = (tx: Tx, topUp: StartedTopUp) =>
  refundsOf(tx, topUp.id).where('requestId', 'is', null).executeTakeFirst();

const record = (tx: Tx, topUp: StartedTopUp, { amountMinor, currency }: Charge) =>
  recordRefund(tx, { topUpId: topUp.id, requestId: null, amountMinor, currency });

export const describeCharge = ({ settings }: Context, intentId: string, charge: Charge): string =>
  `The gateway reports a charge of ${describeAmount(charge, settings.currency)} for intent ${intentId}.`;

/** Opens the one case that a charge ever has. */
async function flagStrandedCharge(tx: Tx, topUp: StartedTopUp, charge: Charge) {
  await openCase(tx, {
    occasion: occasionOf(topUp),
    kind: 'stranded_payment',
    summary: `${describeCharge(tx, topUp.gatewayIntentId, charge)} It was not credited, and we could not send it back. Refund it at the gateway, and run "gateway-refund".`,
    userId: topUp.userId,
    topUpId: topUp.id,
  });
}

export async function leaveToOperator(tx: Tx, topUp: StartedTopUp, refund: CardRefund) {
  await setRefundStatus(tx, refund, 'with_operator');
  await flagStrandedCharge(tx, topUp, refund);
}

export async function markChargeReturned(tx: Tx, topUp: StartedTopUp, refund: CardRefund) {
  await setRefundStatus(tx, refund, 'sent');
  await resolveCases(tx, { occasion: occasionOf(topUp) }, 'The charge went back to the card.');
  await tellPayer(tx, topUp, 'card_charge_returned', refund.amountMinor, refund.currency);
}

/**
 * For when the provider has taken back more of the charge. If that is all of it, the card has its
 * money. Otherwise the gateway is asked afresh, since it will have refused the larger amount.
 */
export async function reviewStrandedRefund(tx: Tx, topUp: StartedTopUp): Promise<void> {
  const refund = await findRefund(tx, topUp);
  if (!refund) {
    return;
  }
  const { reportedMinor } = await readTotals(tx, topUp.id);
  await flagExcess(tx, topUp, reportedMinor - refund.amountMinor, refund.currency);
  if (refund.endedAt) {
    return;
  }
  if (reportedMinor >= refund.amountMinor) {
    return markChargeReturned(tx, topUp, refund);
  }
  return (await canRefund(tx))
    ? setRefundStatus(tx, refund, 'sending')
    : leaveToOperator(tx, topUp, refund);
}

/** Starts the refund of a failed top-up's charge, unless it has one. */
export async function returnCharge(tx: Tx, topUp: StartedTopUp, charge: Charge): Promise<void> {
  if (await findRefund(tx, topUp)) {
    return;
  }
  if (charge.amountMinor <= 0) {
    return flagStrandedCharge(tx, topUp, charge);
  }
  await record(tx, topUp, charge);
  await reviewStrandedRefund(tx, topUp);
  hint(tx, topUp.userId, 'wallet');
}

/** A second charge on a credited intent. A refund might undo the first, so a person must look. */
export async function flagSecondCharge(tx: Tx, topUp: StartedTopUp, charge: Charge): Promise<void> {
  const isCountable = charge.amountMinor > 0 && charge.currency === tx.settings.currency.code;
  return isCountable && !(await findRefund(tx, topUp))
    ? leaveToOperator(tx, topUp, await record(tx, topUp, charge))
    : flagStrandedCharge(tx, topUp, charge);
}

/** The operator has refunded a charge that was not credited. A webhook for it now changes nothing. */
export async function recordRefundByHand(tx: Tx, topUp: StartedTopUp): Promise<void> {
  if (topUp.status === 'pending') {
    await endTopUp(tx, topUp, 'abandoned');
  }
  const charge = { amountMinor: topUp.amountMinor, currency: tx.settings.currency.code };
  const known = await findRefund(tx, topUp);
  if (known || topUp.status !== 'succeeded') {
    await markChargeReturned(tx, topUp, known ?? (await record(tx, topUp, charge)));
  }
}
