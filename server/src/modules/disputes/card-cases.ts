/** The operator's answers to cases about a card, after looking at the provider's own records. */
import type { Tx } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import { readCase, resolveCase } from '../cases/index.ts';
import { NO_REVERSAL, type Reversal } from '../ledger/index.ts';
import { endStuckRefund, lockTopUp, recordRefundByHand } from '../topups/index.ts';
import { chargeBack } from './chargeback.ts';

/** The money of a case went back to its card. Gives what that takes from a wallet, or nothing for a repeat. */
export async function recordGatewayRefund(
  tx: Tx,
  caseId: number,
  note: string,
): Promise<Reversal | undefined> {
  const { kind, occasion, topUpId } = await readCase(tx, caseId);
  const wasPending = kind === 'missing_webhook' || kind === 'stuck_top_up';
  if (!wasPending && kind !== 'stranded_payment' && kind !== 'stuck_refund') {
    throw new Refusal('invalid_state', `Case ${caseId} is not about a card payment to refund.`);
  }
  const topUp = topUpId ? await lockTopUp(tx, topUpId) : undefined;
  // Its webhook came after all, while the operator was at the gateway.
  if (wasPending && topUp?.status === 'succeeded') {
    return chargeBack(tx, topUp.id, `case:${caseId}`);
  }
  if (!(await resolveCase(tx, caseId, `Refunded at the gateway: ${note}`))) {
    return undefined;
  }
  if (topUp && kind === 'stuck_refund') {
    await endStuckRefund(tx, topUp, occasion, 'sent');
  } else if (topUp) {
    await recordRefundByHand(tx, topUp);
  }
  return NO_REVERSAL;
}

/** The refund of a case never reached its card. Gives false for a repeat. */
export async function recordFailedRefund(tx: Tx, caseId: number, note: string): Promise<boolean> {
  const { kind, occasion, topUpId } = await readCase(tx, caseId);
  if (kind !== 'stuck_refund' || !topUpId) {
    throw new Refusal('invalid_state', `Case ${caseId} is not about an unconfirmed refund.`);
  }
  const topUp = await lockTopUp(tx, topUpId);
  const isNews = await resolveCase(tx, caseId, `It did not reach the card: ${note}`);
  if (isNews) {
    await endStuckRefund(tx, topUp, occasion, 'refused');
  }
  return isNews;
}
