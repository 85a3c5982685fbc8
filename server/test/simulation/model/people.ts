import { unlink } from './accounts.ts';
import { endRequest } from './balance.ts';
import { feeDayAt } from './calendar.ts';
import { writeOff } from './fees.ts';
import { askedMinorOf, declineRequest, ordersAwaitingRefundOf } from './refund-requests.ts';
import { close } from './trading.ts';

export function join(market, person) {
  Object.assign(person, { joinedMs: market.nowMs, balanceMinor: 0, newMoneyMinor: 0, entries: [] });
  Object.assign(person, { topUps: [], shortfalls: new Map(), refundRequests: [] });
  Object.assign(person, { walletIsClosed: false, hasClosureCase: false });
  if (person.role === 'merchant') {
    Object.assign(person, { day: feeDayAt(market.nowMs, person), waivedThrough: 0 });
    Object.assign(person, { unpaid: [], paidFromBalance: [], feeStatus: 'active' });
    Object.assign(person, { missed: 0, prepMinutes: null, account: null, mandate: null });
    Object.assign(person, { usedKeys: new Map(), withdrawnKeys: new Set() });
    close(person);
  }
  market.people.push(person);
  return 'ok';
}

export function changeDish(dish, changes) {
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

/** Refund requests that wait are withdrawn, if the person has agreed to their total. */
export function deleteAccount(market, person, agreedMinor) {
  const involved = [
    ...[...market.unfinishedOrders].flatMap(order => [order.consumer, order.merchant]),
    ...[...market.pendingTopUps].map(topUp => topUp.person),
  ];
  if (person.balanceMinor > 0 || involved.includes(person)) {
    return 'deletion_blocked';
  }
  const asked = ordersAwaitingRefundOf(market, person);
  if (asked.length > 0 && askedMinorOf(market, person) !== agreedMinor) {
    return 'deletion_blocked: by a request';
  }
  asked.forEach(order => declineRequest(market, order));
  if (person.role === 'merchant') {
    writeOff(market, person);
    unlink(person, person.account);
    close(person);
  }
  endRequest(market, person);
  Object.assign(person, { deleted: true, walletIsClosed: true });
  market.departed.push(...market.people.splice(market.people.indexOf(person), 1));
  return asked.length > 0 ? 'ok: withdraws a request' : 'ok';
}
