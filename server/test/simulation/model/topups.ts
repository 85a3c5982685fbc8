import { credit } from './fees.ts';
import { DAY_MS, MINUTE_MS, sumOf } from './market.ts';
import { feeInForce } from './rates.ts';
import { returnChargeOnce, reviewStrayCharge } from './refunds.ts';
import { book } from './reversals.ts';

const [MIN_MINOR, MAX_MINOR] = [500, 50_000];

function overMerchantCap(market, merchant, amountMinor) {
  const counted = merchant.topUps.filter(
    ({ status, startedMs }) => status !== 'failed' && startedMs > market.nowMs - 30 * DAY_MS,
  );
  const owedMinor = sumOf(merchant.unpaid);
  const roomMinor = 60 * feeInForce(market) + MIN_MINOR - sumOf(counted);
  // Beyond the cap a debt may still be cleared, by one payment at a time.
  const isForDebt = minor => owedMinor > 0 && minor <= Math.max(MIN_MINOR, owedMinor);
  const underWay = counted.some(
    other =>
      other.status === 'pending' && other.waitingFor !== 'expiry' && isForDebt(other.amountMinor),
  );
  return amountMinor > roomMinor && (!isForDebt(amountMinor) || (underWay && roomMinor < 0));
}

export function startTopUp(market, topUp) {
  const { person, amountMinor } = topUp;
  if (amountMinor < MIN_MINOR || amountMinor > MAX_MINOR) {
    return 'invalid_request';
  }
  if (person.shortfalls.size > 0) {
    return 'invalid_state';
  }
  const declinedToday = person.topUps.filter(
    ({ failure, endedMs }) => failure === 'declined' && endedMs > market.nowMs - DAY_MS,
  );
  if (declinedToday.length >= 10) {
    return 'rate_limited';
  }
  if (person.role === 'merchant' && overMerchantCap(market, person, amountMinor)) {
    return 'limit_reached';
  }
  Object.assign(topUp, {
    status: 'pending',
    waitingFor: 'payer',
    failure: null,
    startedMs: market.nowMs,
    cancelAtMs: market.nowMs + 30 * MINUTE_MS,
    refunds: [],
    reportedMinor: 0,
    recordedMinor: 0,
    secondChargeMinor: 0,
    bookedMinor: 0,
    timesBooked: 0,
    wonMinor: 0,
    lostMinor: 0,
  });
  person.topUps.push(topUp);
  market.topUps.push(topUp);
  market.pendingTopUps.add(topUp);
  return 'ok';
}

function end(market, topUp, failure) {
  Object.assign(topUp, {
    status: failure ? 'failed' : 'succeeded',
    failure,
    endedMs: market.nowMs,
  });
  topUp.waitingFor = null;
  market.pendingTopUps.delete(topUp);
}

/** The end of a payment that we had asked to cancel is no decline. */
const fail = (market, topUp) =>
  end(market, topUp, topUp.waitingFor === 'expiry' ? 'abandoned' : 'declined');

/** Only an exact success credits, and only while the top-up is pending. */
function receiveSuccess(market, topUp, { amountMinor, currency }) {
  if (topUp.status === 'succeeded' && currency === 'USD' && amountMinor !== topUp.amountMinor) {
    topUp.secondChargeMinor ||= amountMinor;
  }
  if (topUp.status === 'pending') {
    const isExact = amountMinor === topUp.amountMinor && currency === 'USD';
    end(market, topUp, isExact ? null : 'mismatch');
    if (isExact) {
      market.fromCardsMinor += amountMinor;
      market.creditedTopUps.push(topUp);
      credit(market, topUp.person, 'paidIn', amountMinor);
      topUp.person.newMoneyMinor += amountMinor;
      book(market, topUp);
    }
  }
  if (topUp.status === 'failed') {
    returnChargeOnce(market, topUp, amountMinor);
  }
}

/** The provider is asked first, since the page may take another card. */
function receiveFailure(market, topUp) {
  const isDenied = market.line === 'up' && topUp.atProvider !== 'dead';
  if (topUp.status === 'pending' && !topUp.webhookIsMissed && !isDenied) {
    fail(market, topUp);
  }
}

/** The highest total counts. That of a pending top-up waits for its success. */
function receiveReversal(market, topUp, { amountMinor }) {
  if (amountMinor > topUp.reportedMinor) {
    topUp.reportedMinor = amountMinor;
    (topUp.status === 'succeeded' ? book : reviewStrayCharge)(market, topUp);
  }
}

const RECEIVERS = { succeeded: receiveSuccess, failed: receiveFailure, reversed: receiveReversal };

export function receiveWebhook(market, topUp, webhook) {
  if (webhook.forged || webhook.stale) {
    return 'unauthorized';
  }
  if (!webhook.unknownIntent) {
    RECEIVERS[webhook.status](market, topUp, webhook);
  }
  return 'ok';
}

/** Asking never credits, and fails a top-up only if the provider answers that it is dead. */
function ask(market, topUp, onDead) {
  if (market.line !== 'up') {
    return 'unavailable';
  }
  if (topUp.atProvider === 'dead') {
    onDead();
  } else if (topUp.atProvider !== 'payable') {
    topUp.waitingFor = 'provider';
  }
  return 'ok';
}

export const checkTopUp = (market, topUp) =>
  topUp.status === 'pending' ? ask(market, topUp, () => fail(market, topUp)) : 'ok';

export function cancelTopUp(market, topUp) {
  if (topUp.status !== 'pending') {
    return 'ok';
  }
  if (topUp.waitingFor === 'payer') {
    topUp.waitingFor = 'expiry';
  }
  if (topUp.atProvider === 'payable' && market.line !== 'down') {
    topUp.atProvider = 'dead';
  }
  return ask(market, topUp, () => end(market, topUp, 'abandoned'));
}

/** With no answer, it is tried again after a minute. */
export function cancelOverdueTopUps(market) {
  for (const topUp of market.pendingTopUps) {
    if (market.nowMs >= topUp.cancelAtMs) {
      topUp.cancelAtMs = market.nowMs + MINUTE_MS;
      const isAnswered = cancelTopUp(market, topUp) === 'ok';
      topUp.webhookIsMissed ||= isAnswered && topUp.atProvider === 'paid';
    }
  }
}
