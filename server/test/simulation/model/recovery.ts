/** A restore turns the market back to a copy. The bank, the phones and the clock go on. */
import { chargeFees, giveBack, settle } from './fees.ts';
import { enter, merchantsOf } from './market.ts';
import { changeFee } from './rates.ts';
import { undo } from './returns.ts';
import { confirmBatch, isUndone, isWaiting, toBankMinor } from './transfers.ts';

export function backUp(market) {
  market.backup = structuredClone({ ...market, bank: null, phones: null, lastRecovery: null });
}

/** The new server starts with today's setting for the fee. */
export function restore(market) {
  const { backup, bank, phones, nowMs, line, rates } = market;
  Object.assign(market, backup, { backup: null, bank, phones, nowMs, line, isPaused: true });
  [...market.orders, ...market.creditedTopUps].forEach(each => (each.isFromBackup = true));
  [...market.people, ...market.departed].forEach(person => (person.newMoneyMinor = 0));
  changeFee(market, rates.at(-1).feeMinor);
}

export const filesAfter = ({ bank }, number) => bank.files.filter(({ batch }) => batch > number);

/** Of someone who joined after the backup. */
function bookOwnerless(market, line) {
  const cameBack = market.bank.cameBack.has(line.number);
  market.ownerless.push({ ...line, status: cameBack ? 'returned' : 'sent' });
  market.lostMinor += cameBack ? 0 : toBankMinor(line);
  market.recoveryCases += 1;
}

/** Marks what waited in the backup as sent. Gives the transfers that were made since. */
function takeIn(market, { batch, lines }) {
  const made = [];
  for (const { name, ...line } of lines) {
    const known = market.transfers.find(({ number }) => number === line.number);
    const person = [...market.people, ...market.departed].find(owner => owner.name === name);
    if (known) {
      Object.assign(known, { batch, status: isUndone(known) ? known.status : 'sent' });
    } else if (person) {
      made.push({ ...line, person, batch, status: 'sent', isRecovered: true });
    } else {
      bookOwnerless(market, line);
    }
  }
  return made;
}

/** It counts as made to the linked account if the last digits fit. */
function record(market, transfer) {
  const { person, digits } = transfer;
  transfer.account = person.account?.digits === digits ? person.account : { digits };
  market.transfers.push(transfer);
}

function bookDebit(market, debit) {
  record(market, debit);
  (debit.person.deleted ? giveBack : enter)(market, debit.person, 'paidIn', debit.amountMinor);
}

/** What a person has earned or paid in since the restore stays theirs. */
function bookPayout(market, payout) {
  const { person, amountMinor } = payout;
  const oldMoneyMinor = Math.max(0, person.balanceMinor - Math.max(0, person.newMoneyMinor));
  payout.shortfallMinor = Math.max(0, amountMinor - oldMoneyMinor);
  record(market, payout);
  market.lostMinor += payout.shortfallMinor;
  enter(market, person, 'paidIn', payout.shortfallMinor);
  enter(market, person, 'payouts', -amountMinor);
}

/** Undoes those of them that are on record by now, and gives them. */
function undoWhatCameBack(market) {
  const standing = new Map(market.transfers.map(transfer => [transfer.number, transfer]));
  const named = [...market.bank.cameBack]
    .map(number => standing.get(number))
    .filter(transfer => transfer && !isUndone(transfer));
  named.forEach(transfer => undo(market, transfer, transfer.batch ? 'returned' : 'cancelled'));
  return named;
}

/** What still waits or is unfinished where a wallet fell short may have been in that shortfall. */
function flagDoubts(market, booked) {
  const short = booked.filter(payout => payout.shortfallMinor > 0).map(({ person }) => person);
  for (const order of market.unfinishedOrders) {
    if (order.isFromBackup && order.status !== 'placed' && short.includes(order.merchant)) {
      market.recoveryCases += order.isInDoubt ? 0 : 1;
      order.isInDoubt = true;
    }
  }
  for (const { kind, person } of market.transfers.filter(isWaiting)) {
    if (kind === 'payout' && short.includes(person)) {
      person.payoutsHeld = true;
      market.recoveryCases += 1;
    }
  }
}

const ofKind = (transfers, kind) => transfers.filter(transfer => transfer.kind === kind);

/**
 * A payout was what debits, fees and earlier returns had left, so those come before it. Gives the
 * transfers that the operator must name as returned.
 */
export function recover(market, given) {
  const missed = filesAfter(market, market.lastBatch.number);
  market.isPaused = false;
  if (given.some(({ batch }) => batch >= market.lastBatch.number)) {
    confirmBatch(market, market.lastBatch.number);
  }
  const made = missed.map(file => takeIn(market, file));
  missed.forEach(({ batch }) => (market.lastBatch = { number: batch, isConfirmed: true }));

  ofKind(made.flat(), 'debit').forEach(debit => bookDebit(market, debit));
  const returned = undoWhatCameBack(market);
  merchantsOf(market).forEach(merchant => settle(market, merchant));
  chargeFees(market);
  for (const transfers of made) {
    ofKind(transfers, 'payout').forEach(payout => bookPayout(market, payout));
    returned.push(...undoWhatCameBack(market));
  }
  flagDoubts(market, ofKind(made.flat(), 'payout'));
  return [...returned, ...market.ownerless.filter(isUndone)];
}
