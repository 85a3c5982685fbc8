/** What the operator records about card payments. The money has moved at the gateway already. */
import { hint } from '../../platform/bus.ts';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import { readCase, resolveCases } from '../cases/index.ts';
import {
  clawBack,
  entriesUnder,
  lockWallet,
  NO_REVERSAL,
  post,
  refuseBeyond,
  type Reversal,
} from '../ledger/index.ts';
import { endTopUp, lockTopUp } from './queries.ts';

/** Takes back an amount, or all that is left. A repeat with the same `externalRef` moves nothing. */
export const chargeBack = (
  ctx: Context,
  topUpId: string,
  externalRef: string,
  partMinor?: number,
): Promise<Reversal> =>
  transact(ctx, async tx => {
    const topUp = await lockTopUp(tx, topUpId);
    if (topUp.status !== 'succeeded') {
      throw new Refusal('invalid_state', `This top-up is ${topUp.status}, so it credited nothing.`);
    }
    const name = `topup:${topUp.id}:chargeback:${externalRef}`;
    const cardEntries = await entriesUnder(tx, `topup:${topUp.id}`)
      .select(['transfer', 'amountMinor'])
      .where('account', '=', 'card_clearing')
      .execute();
    const leftMinor = cardEntries.reduce((left, entry) => left - entry.amountMinor, 0);
    if (leftMinor === 0 || cardEntries.some(entry => entry.transfer === name)) {
      return NO_REVERSAL;
    }
    const amountMinor = partMinor ?? leftMinor;
    refuseBeyond(leftMinor, amountMinor, tx.settings.currency);
    const { legs, shortfallMinor } = clawBack(await lockWallet(tx, topUp.walletId), amountMinor);
    legs.push({ account: 'card_clearing', amountMinor });
    await post(tx, [{ name, type: 'refund', legs, externalRef, memo: 'Card payment reversed' }]);
    hint(tx, topUp.userId, 'wallet');
    return { amountMinor, shortfallMinor };
  });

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
