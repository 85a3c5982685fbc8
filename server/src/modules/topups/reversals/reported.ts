/** A provider's reports that it has taken money back: a dispute, or a refund, which may be ours. */
import { formatMoney } from '@vendor-wallet/contract';
import type { Tx } from '../../../platform/context.ts';
import { describeAmount } from '../../notices/index.ts';
import type { PaymentEvent } from '../gateway/types.ts';
import { reviewStrandedRefund } from '../refunds/stranded.ts';
import type { EventOutcome, StartedTopUp } from '../tables.ts';
import { bookReversal } from './book.ts';
import { flagExcess, flagReversal } from './cases.ts';
import { lockTotals, readTotals, storeTotals, takenByOthers } from './totals.ts';

/** Books what is reported of a locked and credited top-up, as far as it is news. */
export async function bookReported(tx: Tx, topUp: StartedTopUp): Promise<void> {
  const totals = await lockTotals(tx, topUp);
  const { amountMinor, shortfallMinor } = await bookReversal(tx, totals, topUp.gatewayIntentId);
  const bookedMinor = totals.bookedMinor + amountMinor;
  await flagExcess(tx, topUp, takenByOthers(totals) - bookedMinor);
  if (amountMinor === 0) {
    return;
  }
  const money = (minor: number) => formatMoney(minor, tx.settings.currency);
  const effect =
    shortfallMinor > 0
      ? `The wallet was ${money(shortfallMinor)} short, so its top-ups are stopped.`
      : 'It has left the wallet.';
  await flagReversal(
    tx,
    topUp,
    String(bookedMinor),
    `The provider took back ${money(amountMinor)} of intent ${topUp.gatewayIntentId}. ${effect} If it is a dispute, answer it at the provider.`,
  );
}

/** Webhooks come in any order, so a reversal may have been waiting for the top-up to be credited. */
export async function bookEarlyReversal(tx: Tx, topUp: StartedTopUp): Promise<void> {
  if ((await readTotals(tx, topUp.id)).reportedMinor > 0) {
    await bookReported(tx, topUp);
  }
}

export async function receiveReversal(
  tx: Tx,
  topUp: StartedTopUp,
  report: PaymentEvent,
): Promise<EventOutcome> {
  const { currency } = tx.settings;
  // A failed top-up may have been charged in another currency, and then it goes back in that one.
  if (report.currency !== currency.code && topUp.status !== 'failed') {
    await flagReversal(
      tx,
      topUp,
      `${report.amountMinor}:${report.currency}`,
      `The provider took back ${describeAmount(report, currency)} of intent ${topUp.gatewayIntentId}. That is not our currency, so nothing was booked. If it was credited, run "chargeback".`,
    );
    return 'mismatch';
  }
  if (report.amountMinor <= (await readTotals(tx, topUp.id)).reportedMinor) {
    return 'duplicate';
  }
  await storeTotals(tx, topUp, { reportedMinor: report.amountMinor });
  if (topUp.status === 'succeeded') {
    await bookReported(tx, topUp);
  } else {
    await reviewStrandedRefund(tx, topUp);
  }
  return 'reversal';
}
