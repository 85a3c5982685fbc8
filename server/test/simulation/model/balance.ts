/** A consumer's unspent balance on its way back to them. A person's `request` is their latest. */
import { giveBack } from './fees.ts';
import { DAY_MS, enter, queueRefund, sumOf } from './market.ts';
import { book, ownRefundsOf } from './reversals.ts';
import { makeGood } from './shortfalls.ts';

/** What the consumer sees of their request. */
export function progressOf(market, { request }) {
  if (!request) {
    return null;
  }
  const sumIn = (...statuses) =>
    sumOf(request.refunds.filter(({ status }) => statuses.includes(status)));
  const amounts = {
    sendingMinor: sumIn('sending', 'with_operator'),
    sentToCardsMinor: sumIn('sent'),
    sentToBankMinor: request.paidOutMinor,
  };
  const isRecent = market.nowMs < request.changedMs + 14 * DAY_MS;
  const fits = {
    requested: request.isWaiting,
    sending: amounts.sendingMinor > 0,
    sent: isRecent && amounts.sentToCardsMinor + amounts.sentToBankMinor > 0,
    declined: isRecent && !request.withdrawn,
  };
  const status = Object.keys(fits).find(name => fits[name]);
  return status ? { status, ...amounts } : null;
}

function openRequest(person) {
  if (!person.request?.isWaiting) {
    person.request = { isWaiting: true, refunds: [], paidOutMinor: 0 };
  }
}

export function endRequest(market, { request }, { withdrawn = false, paidOutMinor = 0 } = {}) {
  if (!request?.isWaiting) {
    return 'unchanged';
  }
  Object.assign(request, { isWaiting: false, changedMs: market.nowMs });
  request.withdrawn ||= withdrawn;
  request.paidOutMinor += paidOutMinor;
  return 'ok';
}

const roomOn = topUp =>
  topUp.status !== 'succeeded' || topUp.refunds.some(({ status }) => status === 'refused')
    ? 0
    : topUp.amountMinor - ownRefundsOf(topUp) - (topUp.bookedMinor - topUp.wonMinor);

/** Newest first. Gives what no card could take, which stays in the wallet. */
function sendToCards(market, person, request, amountMinor) {
  let leftMinor = amountMinor;
  for (const topUp of person.topUps.toReversed()) {
    const shareMinor = Math.min(leftMinor, roomOn(topUp));
    if (shareMinor > 0) {
      leftMinor -= shareMinor;
      enter(market, person, 'paidIn', -shareMinor);
      market.fromCardsMinor -= shareMinor;
      request.refunds.push(queueRefund(market, { topUp, request, amountMinor: shareMinor }));
    }
  }
  return leftMinor;
}

export function refundBalance(market, person) {
  if (person.role !== 'consumer' || market.isPaused) {
    return 'invalid_state';
  }
  if (person.balanceMinor === 0) {
    return 'unchanged';
  }
  if (person.shortfalls.size === 0 && !person.topUps.some(topUp => roomOn(topUp) > 0)) {
    return 'invalid_state';
  }
  openRequest(person);
  makeGood(market, person, person.balanceMinor);
  if (sendToCards(market, person, person.request, person.balanceMinor) === 0) {
    endRequest(market, person);
    person.hasClosureCase = false;
  }
  return 'ok';
}

export function requestBalance(market, person) {
  const status = progressOf(market, person)?.status;
  if (status === 'requested') {
    return 'ok';
  }
  if (person.balanceMinor === 0) {
    // It may be a repeat of the request that emptied the wallet.
    return status === 'sending' || status === 'sent' ? 'ok' : 'invalid_state';
  }
  openRequest(person);
  if (market.hasStandingApproval && person.shortfalls.size === 0) {
    refundBalance(market, person);
  }
  return 'ok';
}

/** What follows once a balance's refund is marked as refused. */
export function takeBackRefund(market, { topUp, request, amountMinor }) {
  const { person } = topUp;
  const beforeMinor = person.balanceMinor;
  market.fromCardsMinor += amountMinor;
  giveBack(market, person, 'paidIn', amountMinor);
  book(market, topUp);
  makeGood(market, person, amountMinor);
  const leftMinor = person.balanceMinor - beforeMinor;
  if (!person.deleted && sendToCards(market, person, request, leftMinor) > 0) {
    person.request.isWaiting = true;
  }
}
