/**
 * What a wallet lacked when a top-up was taken back. The platform has lost it, and claims it until
 * it is recovered, won back or forgiven. A person's `shortfalls` hold those claims, oldest first.
 */
import { countIfNew, enter, takeBack } from './market.ts';

export function takeBackTopUp(market, topUp, amountMinor) {
  const { shortfalls } = topUp.person;
  const lackingMinor = takeBack(market, topUp.person, 'paidIn', amountMinor);
  countIfNew(topUp, topUp.person, lackingMinor - amountMinor);
  if (lackingMinor > 0) {
    topUp.lostMinor += lackingMinor;
    shortfalls.set(topUp, (shortfalls.get(topUp) ?? 0) + lackingMinor);
  }
}

export function repayLoss(market, topUp, amountMinor) {
  const { shortfalls } = topUp.person;
  market.lostMinor -= amountMinor;
  topUp.lostMinor -= amountMinor;
  if (shortfalls.get(topUp) > amountMinor) {
    shortfalls.set(topUp, shortfalls.get(topUp) - amountMinor);
  } else {
    shortfalls.delete(topUp);
  }
}

/** Pays shortfalls from the wallet, with no more than an amount that has just come into it. */
export function makeGood(market, person, amountMinor) {
  const keptMinor = Math.max(0, person.balanceMinor - amountMinor);
  for (const [topUp, owedMinor] of person.shortfalls) {
    const paidMinor = Math.min(owedMinor, person.balanceMinor - keptMinor);
    enter(market, person, 'paidIn', -paidMinor);
    countIfNew(topUp, person, -paidMinor);
    repayLoss(market, topUp, paidMinor);
  }
}

export function allowTopUps(market, person) {
  if (person.shortfalls.size === 0) {
    return 'unchanged';
  }
  if ([...market.unfinishedOrders].some(order => order.consumer === person)) {
    return 'invalid_state';
  }
  person.shortfalls.clear();
  return 'ok';
}
