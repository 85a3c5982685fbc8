/** Money that a provider takes back from a top-up, by its own word or by the operator's. */
import { giveBack } from './fees.ts';
import { countIfNew, sumOf } from './market.ts';
import { makeGood, repayLoss, takeBackTopUp } from './shortfalls.ts';

export const ownRefundsOf = topUp =>
  sumOf(topUp.refunds.filter(({ status }) => status !== 'refused'));

/** What is booked of a credited top-up only grows. */
export function book(market, topUp) {
  const { amountMinor, reportedMinor, recordedMinor, bookedMinor, wonMinor } = topUp;
  const claimedMinor = Math.max(
    reportedMinor - ownRefundsOf(topUp) - topUp.secondChargeMinor,
    recordedMinor,
  );
  const moreMinor = Math.min(claimedMinor, amountMinor + wonMinor) - bookedMinor;
  if (moreMinor > 0) {
    topUp.bookedMinor += moreMinor;
    topUp.timesBooked += 1;
    market.fromCardsMinor -= moreMinor;
    market.reversedTopUps.push(topUp);
    takeBackTopUp(market, topUp, moreMinor);
  }
}

/** With no part, it counts as a report that the whole payment has gone back. */
export function chargeBack(market, topUp, partMinor) {
  if (topUp.status !== 'succeeded') {
    return 'invalid_state';
  }
  const allMinor = topUp.amountMinor + topUp.wonMinor;
  const limitMinor = allMinor - sumOf(topUp.refunds.filter(({ status }) => status === 'sent'));
  if (topUp.bookedMinor >= limitMinor) {
    return 'unchanged';
  }
  if (topUp.recordedMinor + partMinor > limitMinor) {
    return 'limit_reached';
  }
  if (partMinor) {
    topUp.recordedMinor += partMinor;
  } else {
    topUp.reportedMinor = Math.max(topUp.reportedMinor, allMinor + topUp.secondChargeMinor);
  }
  book(market, topUp);
  return 'ok';
}

export function winDispute(market, topUp, partMinor) {
  if (topUp.status !== 'succeeded') {
    return 'invalid_state';
  }
  const leftMinor = topUp.bookedMinor - topUp.wonMinor;
  const amountMinor = partMinor ?? leftMinor;
  if (leftMinor === 0 || amountMinor > leftMinor) {
    return leftMinor === 0 ? 'unchanged' : 'limit_reached';
  }
  if (!partMinor && topUp.timesBooked > 1) {
    return 'invalid_state';
  }
  topUp.wonMinor += amountMinor;
  topUp.recordedMinor = topUp.bookedMinor;
  market.fromCardsMinor += amountMinor;
  const restMinor = Math.max(0, amountMinor - topUp.lostMinor);
  repayLoss(market, topUp, amountMinor - restMinor);
  if (restMinor > 0) {
    giveBack(market, topUp.person, 'paidIn', restMinor);
    countIfNew(topUp, topUp.person, restMinor);
    makeGood(market, topUp.person, restMinor);
  }
  book(market, topUp);
  return 'ok';
}
