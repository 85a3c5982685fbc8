import { unlink } from './accounts.ts';
import { endRequest } from './balance.ts';
import { feeDayAt } from './calendar.ts';
import { writeOff } from './fees.ts';

export function join(market, person) {
  Object.assign(person, { joinedMs: market.nowMs, balanceMinor: 0, newMoneyMinor: 0, entries: [] });
  Object.assign(person, { topUps: [], shortfalls: new Map() });
  Object.assign(person, { walletIsClosed: false, hasClosureCase: false });
  if (person.role === 'merchant') {
    Object.assign(person, { day: feeDayAt(market.nowMs, person), waivedThrough: 0 });
    Object.assign(person, { unpaid: [], paidFromBalance: [], feeStatus: 'active' });
    Object.assign(person, { isOpen: false, missed: 0, account: null, mandate: null });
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
