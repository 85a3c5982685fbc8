import { endRequest } from './balance.ts';
import { feeDay, giveBack, unlink, writeOff } from './fees.ts';

export function join(market, person) {
  Object.assign(person, { balanceMinor: 0, topUps: [], shortfalls: new Map() });
  Object.assign(person, { walletIsClosed: false, hasClosureCase: false });
  if (person.role === 'merchant') {
    person.calendar = new Intl.DateTimeFormat('en-US', { timeZone: person.town.timeZone });
    Object.assign(person, { day: feeDay(market, person), unpaid: [], feeStatus: 'active' });
    Object.assign(person, { isOpen: false, missed: 0, autoDebit: false, debitCount: 0 });
  }
  market.people.push(person);
  return 'ok';
}

export function setOpen(merchant, isOpen) {
  if (isOpen) {
    merchant.missed = 0;
  }
  merchant.isOpen = isOpen;
  return 'ok';
}

export function link(merchant) {
  if (merchant.deleted) {
    return 'not_found';
  }
  merchant.account = Symbol('account');
  return 'ok';
}

export function changeDish({ dish }, changes) {
  if (changes.priceMinor < 1 || changes.priceMinor > 1_000_000) {
    return 'invalid_request';
  }
  Object.assign(dish, changes);
  return 'ok';
}

/** One of the operator's switches. */
export function setFlag(merchant, flag, on) {
  const was = Boolean(merchant[flag]);
  merchant[flag] = on;
  return was === on ? 'unchanged' : 'ok';
}

export function payOutAll(market, payout) {
  const { person } = payout;
  if (person.balanceMinor === 0) {
    return 'unchanged';
  }
  market.payouts.push(Object.assign(payout, { amountMinor: person.balanceMinor }));
  market.toBankMinor += person.balanceMinor;
  if (endRequest(market, person, { paidOutMinor: person.balanceMinor }) === 'ok') {
    payout.answers = person.request;
  }
  Object.assign(person, { balanceMinor: 0, hasClosureCase: false });
  return 'ok';
}

export function requestPayout(market, payout) {
  if (!payout.account) {
    return 'payout_account_required';
  }
  if (payout.person.balanceMinor < 1000) {
    return 'below_minimum';
  }
  return payout.person.payoutsHeld ? 'invalid_state' : payOutAll(market, payout);
}

export function returnPayout(market, payout) {
  if (payout.returned) {
    return 'unchanged';
  }
  payout.returned = true;
  market.toBankMinor -= payout.amountMinor;
  giveBack(payout.person, payout.amountMinor);
  unlink(payout.person, payout.account);
  if (payout.answers && payout.answers === payout.person.request) {
    payout.answers.paidOutMinor -= payout.amountMinor;
    payout.answers.isWaiting ||= !payout.person.deleted;
  }
  return 'ok';
}

export function deleteAccount(market, person) {
  const involved = [
    ...[...market.unfinishedOrders].flatMap(order => [order.consumer, order.merchant]),
    ...[...market.pendingTopUps].map(topUp => topUp.person),
  ];
  if (person.balanceMinor > 0 || involved.includes(person)) {
    return 'deletion_blocked';
  }
  if (person.role === 'merchant') {
    writeOff(market, person);
    unlink(person, person.account);
    person.isOpen = false;
  }
  endRequest(market, person);
  Object.assign(person, { deleted: true, walletIsClosed: true });
  market.departed.push(...market.people.splice(market.people.indexOf(person), 1));
  return 'ok';
}
