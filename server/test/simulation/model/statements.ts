import { dateOf, dayAt } from './calendar.ts';
import { sumOf } from './market.ts';

export const monthAt = (atMs, { town }) => dateOf(dayAt(atMs, town.timeZone)).slice(0, 7);

export function monthAfter(month) {
  const [year, number] = month.split('-').map(Number);
  return new Date(Date.UTC(year, number)).toISOString().slice(0, 7);
}

/** Every month from a merchant's first until now. What was undone counts against its own figure. */
export function* statementsOf(market, merchant) {
  const dated = merchant.entries.map(entry => ({ ...entry, month: monthAt(entry.atMs, merchant) }));
  const thisMonth = monthAt(market.nowMs, merchant);
  let month = monthAt(merchant.joinedMs, merchant);
  for (; month <= thisMonth; month = monthAfter(month)) {
    const total = figure => sumOf(dated.filter(e => e.month === month && e.figure === figure));
    yield {
      month,
      isFinal: month < thisMonth,
      salesMinor: total('sales'),
      paidInMinor: total('paidIn'),
      refundsMinor: 0 - total('refunds'),
      feesMinor: 0 - total('fees'),
      payoutsMinor: 0 - total('payouts'),
      coveredMinor: total('covered'),
    };
  }
}
