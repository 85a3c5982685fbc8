/** The operator's word on a card payment that its provider has taken back. */
import { formatMoney } from '@vendor-wallet/contract';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import { entriesUnder, lockWallet, type Reversal } from '../ledger/index.ts';
import { heldFor } from '../orders/index.ts';
import {
  bookReversal,
  bookWin,
  forgiveShortfalls,
  lockTopUp,
  lockTotals,
  shortfallOf,
} from '../topups/index.ts';
import { refuseMoreThan } from './amounts.ts';

/** Gives nothing if `externalRef` has moved this top-up's money before. */
async function lockCredited(tx: Tx, topUpId: string, externalRef: string) {
  const topUp = await lockTopUp(tx, topUpId);
  if (topUp.status !== 'succeeded') {
    throw new Refusal(
      'invalid_state',
      `This top-up is ${topUp.status}, so it credited nothing. If you hold a charge for it, refund that at the gateway.`,
    );
  }
  const earlier = entriesUnder(tx, `topup:${topUpId}`).where('externalRef', '=', externalRef);
  return (await earlier.select('id').executeTakeFirst()) ? undefined : lockTotals(tx, topUp);
}

/**
 * Records that an amount was taken back, or all that is left. That takes from the wallet only what
 * the provider's webhooks have not. Gives nothing if there was nothing to record.
 */
export const chargeBack = (
  ctx: Context,
  topUpId: string,
  externalRef: string,
  partMinor?: number,
): Promise<Reversal | undefined> =>
  transact(ctx, async tx => {
    const totals = await lockCredited(tx, topUpId, externalRef);
    if (!totals) {
      return undefined;
    }
    const allMinor = totals.topUp.amountMinor + totals.wonMinor;
    const mostMinor = allMinor - totals.confirmedMinor;
    if (totals.bookedMinor >= mostMinor) {
      return undefined;
    }
    if (partMinor === undefined) {
      // Put as the provider would put it, so that it still holds if a refund of ours is refused.
      const reportedMinor = Math.max(totals.reportedMinor, allMinor + totals.strandedMinor);
      return bookReversal(tx, { ...totals, reportedMinor }, externalRef);
    }
    refuseMoreThan(mostMinor - totals.recordedMinor, partMinor, tx.settings.currency);
    const recordedMinor = totals.recordedMinor + partMinor;
    return bookReversal(tx, { ...totals, recordedMinor }, externalRef);
  });

/** Records that the provider has returned an amount, or all that it took. Gives nothing for a repeat. */
export const winDispute = (
  ctx: Context,
  topUpId: string,
  externalRef: string,
  partMinor?: number,
) =>
  transact(ctx, async tx => {
    const totals = await lockCredited(tx, topUpId, externalRef);
    const leftMinor = totals ? totals.bookedMinor - totals.wonMinor : 0;
    if (!totals || leftMinor === 0) {
      return undefined;
    }
    const amountMinor = partMinor ?? leftMinor;
    refuseMoreThan(leftMinor, amountMinor, tx.settings.currency);
    const toWalletMinor = await bookWin(tx, totals, amountMinor, externalRef);
    // A payment that was both refunded and disputed has had only one of the two booked.
    const retaken = await bookReversal(tx, await lockTotals(tx, totals.topUp), externalRef);
    return { amountMinor, toWalletMinor, retakenMinor: retaken.amountMinor };
  });

/** Gives up the shortfall that stops a wallet's top-ups, and gives its amount. */
export const allowTopUps = (ctx: Context, walletId: string): Promise<number> =>
  transact(ctx, async tx => {
    const { userId } = await lockWallet(tx, walletId);
    const shortfallMinor = await shortfallOf(tx, walletId);
    // They could cancel those orders afterwards, and be repaid by both us and the card's bank.
    const heldMinor = await heldFor(tx, { userId, role: 'consumer' });
    if (shortfallMinor > 0 && heldMinor > 0) {
      throw new Refusal(
        'invalid_state',
        `Unfinished orders hold ${formatMoney(heldMinor, tx.settings.currency)}, which goes towards the shortfall if they are refunded. Try again when they have ended.`,
      );
    }
    await forgiveShortfalls(tx, walletId);
    return shortfallMinor;
  });
