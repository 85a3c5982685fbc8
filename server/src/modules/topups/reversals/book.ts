/** Moves the money of a credited top-up that its provider has taken back, or has given back since. */
import { formatMoney } from '@vendor-wallet/contract';
import type { Tx } from '../../../platform/context.ts';
import { giveBack } from '../../fees/index.ts';
import { clawBack, NO_REVERSAL, post, type Reversal, type Transfer } from '../../ledger/index.ts';
import { tellPayer } from '../tell.ts';
import { queueShortfall, recoverShortfalls } from './shortfalls.ts';
import { storeTotals, takenByOthers, type LockedTotals } from './totals.ts';

/**
 * The provider and the operator each keep a running total of the same reversals. The books follow
 * the higher one, so it does not matter who is first, or how often either repeats itself.
 */
function totalDue(totals: LockedTotals) {
  const highestMinor = Math.max(takenByOthers(totals), totals.recordedMinor);
  return Math.min(highestMinor, totals.topUp.amountMinor + totals.wonMinor);
}

/** Stores the two running totals as given, and takes from the wallet whatever is newly due. */
export async function bookReversal(
  tx: Tx,
  totals: LockedTotals,
  externalRef: string,
): Promise<Reversal> {
  const { topUp, wallet, reportedMinor, recordedMinor } = totals;
  const bookedMinor = Math.max(totalDue(totals), totals.bookedMinor);
  const amountMinor = bookedMinor - totals.bookedMinor;
  const { legs, shortfallMinor } = clawBack(wallet, amountMinor);
  await storeTotals(tx, topUp, {
    reportedMinor,
    recordedMinor,
    bookedMinor,
    lostMinor: totals.lostMinor + shortfallMinor,
    owedMinor: totals.owedMinor + shortfallMinor,
  });
  if (amountMinor === 0) {
    return NO_REVERSAL;
  }
  if (shortfallMinor > 0 && totals.owedMinor === 0) {
    await queueShortfall(tx, topUp.id);
  }
  await post(tx, [
    {
      name: `topup:${topUp.id}:chargeback:${bookedMinor}`,
      type: 'refund',
      reason: { code: 'chargeback' },
      legs: [...legs, { account: 'card_clearing', amountMinor }],
      externalRef,
    },
  ]);
  const kind = shortfallMinor > 0 ? 'card_reversed_short' : 'card_reversed';
  await tellPayer(tx, topUp, kind, amountMinor);
  return { amountMinor, shortfallMinor };
}

/** Makes good the platform's loss first, and the wallet's with the rest. Gives the wallet's part. */
export async function bookWin(
  tx: Tx,
  totals: LockedTotals,
  amountMinor: number,
  externalRef: string,
): Promise<number> {
  const { topUp, wallet } = totals;
  const toPlatformMinor = Math.min(amountMinor, totals.lostMinor);
  const toWalletMinor = amountMinor - toPlatformMinor;
  const wonMinor = totals.wonMinor + amountMinor;
  await storeTotals(tx, topUp, {
    // The operator has seen all that is booked, so their next chargeback is a new one.
    recordedMinor: totals.bookedMinor,
    wonMinor,
    lostMinor: totals.lostMinor - toPlatformMinor,
    owedMinor: Math.max(totals.owedMinor - toPlatformMinor, 0),
  });
  const transfer: Transfer = {
    name: `topup:${topUp.id}:won:${wonMinor}`,
    type: 'refund',
    reason: { code: 'dispute_won' },
    legs: [
      { account: 'card_clearing', amountMinor: -amountMinor },
      { account: 'losses', amountMinor: toPlatformMinor },
      { walletId: wallet.id, amountMinor: toWalletMinor },
    ],
    externalRef,
  };
  await tellPayer(tx, topUp, 'card_restored', amountMinor);
  if (toWalletMinor > 0) {
    const what = `A disputed ${formatMoney(toWalletMinor, tx.settings.currency)}`;
    await giveBack(tx, wallet.id, what, transfer);
    await recoverShortfalls(tx, wallet.id, toWalletMinor, transfer.name);
  } else {
    await post(tx, [transfer]);
  }
  return toWalletMinor;
}
