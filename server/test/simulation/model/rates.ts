/** What a night costs. `rates` are oldest first, and only the last can still be to come. */
import { dayAt, feeDayAt } from './calendar.ts';
import { DAY_MS, merchantsOf } from './market.ts';

const hasBegun = (market, rate) => rate.afterMs < market.nowMs;

export const feeInForce = market => market.rates.findLast(rate => hasBegun(market, rate)).feeMinor;
export const comingRise = market => market.rates.find(rate => !hasBegun(market, rate));

/** A night that is charged late costs what it would have on time, or less after a cut. */
export function feeFor(market, merchant, day) {
  const isWaived = day <= merchant.waivedThrough || day <= market.waivedThrough;
  return isWaived
    ? 0
    : market.rates.findLast(rate => day > feeDayAt(rate.afterMs, merchant)).feeMinor;
}

/** A server starts with this fee. Nobody pays more than they were told of a week before. */
export function changeFee(market, feeMinor) {
  if (feeMinor === market.rates.at(-1).feeMinor) {
    return 'unchanged';
  }
  const announced = comingRise(market);
  market.rates = market.rates.filter(rate => rate !== announced);
  if (merchantsOf(market).length === 0) {
    market.rates = [{ afterMs: 0, feeMinor }];
  } else if (feeMinor <= feeInForce(market)) {
    market.rates.forEach(rate => (rate.feeMinor = Math.min(rate.feeMinor, feeMinor)));
  } else {
    const afterMs = feeMinor < announced?.feeMinor ? announced.afterMs : market.nowMs + 7 * DAY_MS;
    market.rates.push({ afterMs, feeMinor });
  }
  return 'ok';
}

/** `whose` is a merchant, or the market for all. A new date replaces the last, also a later one. */
export function waive(market, whose, lastDay) {
  const covered = whose === market ? merchantsOf(market) : [whose];
  const today = Math.min(...covered.map(({ town }) => dayAt(market.nowMs, town.timeZone)));
  if (lastDay < today || lastDay > today + 366) {
    return 'invalid_request';
  }
  if (lastDay === whose.waivedThrough) {
    return 'unchanged';
  }
  whose.waivedThrough = lastDay;
  return 'ok';
}
