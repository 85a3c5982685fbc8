import type { Tx } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import { readCase, resolveCases } from '../cases/index.ts';
import { endTopUp, lockTopUp } from './queries.ts';

/**
 * Closes the case of a charge that credited nothing. That money never entered the books, so no
 * entry is written. Gives false if the case was closed already.
 */
export async function recordGatewayRefund(tx: Tx, caseId: number, note: string) {
  const { kind, topUpId } = await readCase(tx, caseId);
  if (kind !== 'stranded_payment' && kind !== 'missing_webhook') {
    throw new Refusal('invalid_state', `Case ${caseId} is not about a card payment.`);
  }
  const topUp = topUpId ? await lockTopUp(tx, topUpId) : undefined;
  // Left pending, it would be credited if its webhook came after all.
  if (topUp?.status === 'pending') {
    await endTopUp(tx, topUp, 'abandoned');
  }
  return (await resolveCases(tx, { id: caseId }, `Refunded at the gateway: ${note}`)).length > 0;
}
