/** Refunds on their way to a card: of a balance if they have a `request`, or else of a stray charge. */
import { takeBackRefund } from './balance.ts';
import { DAY_MS, MINUTE_MS, queueRefund } from './market.ts';

/** Of a stray charge, only what the provider has not taken back is still to go. */
export const askedOfGateway = ({ topUp, request, amountMinor }) =>
  request ? amountMinor : amountMinor - topUp.reportedMinor;

function end(market, refund, status) {
  refund.status = status;
  market.unfinishedRefunds.delete(refund);
  if (refund.request) {
    refund.request.changedMs = market.nowMs;
  }
  if (status === 'refused') {
    takeBackRefund(market, refund);
  }
}

/** For when a failed top-up has been charged, or more of that charge has been taken back. */
export function reviewStrayCharge(market, { refunds: [refund] }) {
  if (market.unfinishedRefunds.has(refund)) {
    Object.assign(refund, { status: 'sending', startedMs: market.nowMs, dueMs: market.nowMs });
    if (askedOfGateway(refund) <= 0) {
      end(market, refund, 'sent');
    }
  }
}

export function returnChargeOnce(market, topUp, amountMinor) {
  if (topUp.refunds.length === 0) {
    queueRefund(market, { topUp, amountMinor });
    reviewStrayCharge(market, topUp);
  }
}

function handOver(market, refund) {
  refund.status = 'with_operator';
  market.refundsWithCase.push(refund);
}

/** The waits double from 1 minute to 32. After a day, a second failure is the operator's. */
function tryLater(market, refund) {
  refund.dueMs = market.nowMs + Math.min(2 ** (refund.tries - 1), 32) * MINUTE_MS;
  if (refund.tries > 1 && market.nowMs >= refund.startedMs + DAY_MS) {
    handOver(market, refund);
  }
}

function send(market, refund) {
  const isRefused = refund === market.refundToRefuse && refund.reachedCardMinor === 0;
  refund.tries += 1;
  if (market.line !== 'down' && !isRefused) {
    refund.reachedCardMinor = askedOfGateway(refund);
  }
  if (market.line !== 'up') {
    tryLater(market, refund);
  } else if (isRefused && !refund.request) {
    handOver(market, refund);
  } else {
    end(market, refund, isRefused ? 'refused' : 'sent');
  }
}

export function sendRefunds(market) {
  for (const refund of market.isPaused ? [] : market.unfinishedRefunds) {
    if (refund.status === 'sending' && refund.dueMs <= market.nowMs) {
      send(market, refund);
    }
  }
}

/** The operator's word on a refund that has a case. A stray charge has no wallet to go back to. */
export function settleByHand(market, refund, status) {
  if (status === 'refused' && !refund.request) {
    return 'invalid_state';
  }
  if (!market.unfinishedRefunds.has(refund)) {
    return 'unchanged';
  }
  end(market, refund, status);
  return 'ok';
}
