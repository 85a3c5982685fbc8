/** A card payment that its bank has taken back. The money has moved at the gateway already. */
import { formatMoney } from '@vendor-wallet/contract';
import { hint } from '../../platform/bus.ts';
import { transact, type Context } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import { entriesUnder, lockWallet, post } from '../ledger/index.ts';
import { heldFor } from '../orders/index.ts';
import { lockTopUp } from '../topups/index.ts';
import { clawBack, NO_REVERSAL, refuseMoreThan, type Reversal } from './claw-back.ts';

/** The consumer could cancel those orders afterwards, and be repaid by both us and the card's bank. */
async function refuseIfMoneyIsHeld(ctx: Context, userId: string) {
  const heldMinor = await heldFor(ctx, { userId, role: 'consumer' });
  if (heldMinor > 0) {
    throw new Refusal(
      'invalid_state',
      `The wallet is short, and ${formatMoney(heldMinor, ctx.settings.currency)} in unfinished orders may yet return to it. Take its balance now with --amount, and the rest when those orders have ended.`,
    );
  }
}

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
    refuseMoreThan(leftMinor, amountMinor, tx.settings.currency);
    const { legs, shortfallMinor } = clawBack(await lockWallet(tx, topUp.walletId), amountMinor);
    if (shortfallMinor > 0) {
      await refuseIfMoneyIsHeld(tx, topUp.userId);
    }
    legs.push({ account: 'card_clearing', amountMinor });
    await post(tx, [{ name, type: 'refund', reason: { code: 'chargeback' }, legs, externalRef }]);
    hint(tx, topUp.userId, 'wallet');
    return { amountMinor, shortfallMinor };
  });
