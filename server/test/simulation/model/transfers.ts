/** Payouts and debits on their way to the bank. One that has a `batch` has been exported. */
import { mandateRefusal, setAutoDebit } from './accounts.ts';
import { endRequest } from './balance.ts';
import { enter } from './market.ts';

export const toBankMinor = ({ kind, amountMinor }) =>
  kind === 'payout' ? amountMinor : -amountMinor;

export const isUndone = ({ status }) => status === 'returned' || status === 'cancelled';
export const isWaiting = transfer => !transfer.batch && !isUndone(transfer);

/** Its `number` is never given again, not even after a restore. */
export function queueTransfer(market, transfer) {
  Object.assign(transfer, { number: ++market.bank.lastNumber, status: 'requested' });
  market.transfers.push(transfer);
}

export function payOutAll(market, person, account, { byOperator = false } = {}) {
  const amountMinor = person.balanceMinor;
  if (market.isPaused || amountMinor === 0) {
    return market.isPaused ? 'invalid_state' : 'unchanged';
  }
  const payout = { kind: 'payout', person, amountMinor, account, byOperator };
  queueTransfer(market, payout);
  enter(market, person, 'payouts', -amountMinor);
  if (endRequest(market, person, { paidOutMinor: amountMinor }) === 'ok') {
    payout.answers = person.request;
  }
  person.hasClosureCase = false;
  return 'ok';
}

/** One that also turns automatic debit on does both or neither. */
export function requestPayout(market, merchant, autoDebit) {
  if (!merchant.account) {
    return 'payout_account_required';
  }
  if (merchant.balanceMinor < 1000) {
    return 'below_minimum';
  }
  if (merchant.payoutsHeld || market.isPaused || (autoDebit && mandateRefusal(merchant))) {
    return 'invalid_state';
  }
  if (autoDebit) {
    setAutoDebit(market, merchant, true);
  }
  return payOutAll(market, merchant, merchant.account);
}

const isHeld = ({ kind, person, byOperator }) =>
  kind === 'payout' && person.payoutsHeld && !byOperator;

/** All that a file tells of a transfer. */
const lineOf = ({ number, kind, amountMinor, person, account, real }) => ({
  number,
  kind,
  amountMinor,
  name: person.name,
  digits: account.digits,
  real,
});

/** The bank has the file at once, whenever the operator gets round to confirming that. */
export function exportBatch(market) {
  if (market.isPaused || !market.lastBatch.isConfirmed) {
    return 'invalid_state';
  }
  const due = market.transfers.filter(transfer => isWaiting(transfer) && !isHeld(transfer));
  if (due.length === 0) {
    return 'unchanged';
  }
  const batch = market.lastBatch.number + 1;
  market.lastBatch = { number: batch, isConfirmed: false };
  due.forEach(transfer => (transfer.batch = batch));
  market.bank.files.push({ batch, lines: due.map(lineOf) });
  return 'ok';
}

export function confirmBatch(market, batch) {
  const { lastBatch } = market;
  if (batch > lastBatch.number) {
    return 'not_found';
  }
  if (batch < lastBatch.number || lastBatch.isConfirmed) {
    return 'unchanged';
  }
  lastBatch.isConfirmed = true;
  market.transfers
    .filter(transfer => transfer.batch === batch && !isUndone(transfer))
    .forEach(transfer => (transfer.status = 'sent'));
  return 'ok';
}
