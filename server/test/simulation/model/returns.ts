/** Transfers that the bank sends back, or that the operator stops before export. */
import { unlink } from './accounts.ts';
import { giveBack, settle, writeOff } from './fees.ts';
import { enter, sumOf } from './market.ts';
import { isUndone, isWaiting } from './transfers.ts';

const byDay = (a, b) => a.day - b.day;

function undoPayout(market, { person, amountMinor, answers }) {
  giveBack(market, person, 'payouts', amountMinor);
  if (answers && answers === person.request) {
    answers.paidOutMinor -= amountMinor;
    answers.isWaiting ||= !person.deleted;
  }
}

/** A recovered debit names no fees. What the balance lacks of it went on the latest ones. */
function feesOfRecovered({ person, amountMinor }) {
  const fees = [];
  const paid = person.deleted ? [] : person.paidFromBalance.sort(byDay);
  while (person.balanceMinor + sumOf(fees) < amountMinor && paid.length > 0) {
    fees.push(paid.pop());
  }
  return fees;
}

function undoDebit(market, debit) {
  const { person, amountMinor, fees = feesOfRecovered(debit) } = debit;
  enter(market, person, 'fees', sumOf(fees));
  person.unpaid = [...person.unpaid, ...fees].sort(byDay);
  debit.shortfallMinor = Math.max(0, amountMinor - person.balanceMinor);
  market.lostMinor += debit.shortfallMinor;
  enter(market, person, 'paidIn', debit.shortfallMinor - amountMinor);
}

/** The account's other debits would only bounce too. In a pause, the bank may have them already. */
function stopDebits(market, { person, account }) {
  Object.assign(person, { debitsBlocked: true, mandate: null });
  for (const other of market.isPaused ? [] : market.transfers.filter(isWaiting)) {
    if (other.kind === 'debit' && other.account === account) {
      other.status = 'cancelled';
      undoDebit(market, other);
    }
  }
}

export function undo(market, transfer, status) {
  const { kind, person, account } = transfer;
  if (isUndone(transfer)) {
    return 'unchanged';
  }
  transfer.status = status;
  market.bank.cameBack.add(transfer.number);
  if (status === 'returned') {
    unlink(person, account);
  }
  if (kind === 'payout') {
    undoPayout(market, transfer);
    return 'ok';
  }
  undoDebit(market, transfer);
  if (status === 'returned') {
    stopDebits(market, transfer);
  }
  (person.deleted ? writeOff : settle)(market, person);
  return 'ok';
}

export const cancel = (market, transfer) =>
  market.isPaused || transfer.batch ? 'invalid_state' : undo(market, transfer, 'cancelled');
