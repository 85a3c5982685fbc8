/** How far money goes in daily fees, which may be waived for a while or about to rise. */
import { daysCovered, feeStatusAfter, tradingStatuses } from '@vendor-wallet/contract';
import { daysFromToday, DAY_MS, localDateOf } from '@/shared/utils/time';
import type { Finances } from './useFinances';

const daysBetween = (first: string, second: string) =>
  (Date.parse(second) - Date.parse(first)) / DAY_MS;

/** How many of the coming fees are at today's price, and the price of the rest. */
function pricesOf({ dailyFeeMinor, feeRise, nextChargeAt, timeZone }: Finances) {
  if (!feeRise) return { daysBeforeRise: 0, laterMinor: dailyFeeMinor };
  const days = daysBetween(localDateOf(nextChargeAt, timeZone), feeRise.firstDate);
  return { daysBeforeRise: Math.max(0, days), laterMinor: feeRise.amountMinor };
}

/** What the next so many fees come to. */
export function costOfFees(count: number, finances: Finances) {
  const { daysBeforeRise, laterMinor } = pricesOf(finances);
  const cheap = Math.min(count, daysBeforeRise);
  return cheap * finances.dailyFeeMinor + (count - cheap) * laterMinor;
}

/** How many of the next fees an amount pays in full. */
export function feesCovered(amountMinor: number, finances: Finances) {
  const { daysBeforeRise, laterMinor } = pricesOf(finances);
  const cheap = Math.min(daysCovered(amountMinor, finances.dailyFeeMinor), daysBeforeRise);
  return cheap + daysCovered(amountMinor - cheap * finances.dailyFeeMinor, laterMinor);
}

/** The days after today that a waiver makes free. */
export const freeDaysAhead = ({ waivedUntil, timeZone }: Finances, nowMs: number) =>
  waivedUntil ? Math.max(0, daysBetween(localDateOf(nowMs, timeZone), waivedUntil)) : 0;

/** The next fee's time has passed. None falls on a suspended stall. */
export const isOverdue = ({ feeStatus, nextChargeAt }: Finances, nowMs: number) =>
  feeStatus !== 'suspended' && Date.parse(nextChargeAt) <= nowMs;

/** What became of an overdue fee is unknown, unless the server says that it waits for the bank. */
export const isInDoubt = (finances: Finances, nowMs: number) =>
  isOverdue(finances, nowMs) && !(finances.online && finances.paused && finances.autoDebit);

/** Where a standing in doubt would be by now, had no money come in. */
export function likelyByNow(finances: Finances, nowMs: number) {
  const { autoDebit, balanceMinor, feeStatus, nextChargeAt, timeZone, unpaidCount } = finances;
  const fallenDue = 1 - daysFromToday(nextChargeAt, nowMs, timeZone);
  const missed = Math.max(0, fallenDue - feesCovered(balanceMinor, finances));
  const status = feeStatusAfter(feeStatus, autoDebit ? 0 : unpaidCount + missed);
  return { owes: status !== 'active', isHidden: !tradingStatuses(finances).includes(status) };
}
