import { cardOffers } from './cardOffers';
import { describeFees } from './wording';

const NOON = Date.parse('2026-06-10T17:00:00Z');
const NEW_MERCHANT = {
  currency: { code: 'USD', symbol: '$', minorDigits: 2 },
  dailyFeeMinor: 100,
  balanceMinor: 0,
  owedMinor: 0,
  unpaidCount: 0,
  feeStatus: 'active',
  online: true,
  card: { maxMinor: 50_000, reason: null },
  nextChargeAt: '2026-06-11T05:05:00Z',
  timeZone: 'America/Chicago',
};
const BEHIND = { feeStatus: 'arrears', unpaidCount: 2, owedMinor: 200 };
const RISE = { feeRise: { amountMinor: 200, firstDate: '2026-06-14' } };
const WAIVER = { waivedUntil: '2026-06-15', nextChargeAt: '2026-06-16T05:05:00Z' };
const TWO_DAYS_OLD = { online: false, nextChargeAt: '2026-06-09T05:05:00Z' };

test.each([
  [{ balanceMinor: 99 }, 'warning', /isn’t covered.*Due tomorrow.*stall will be hidden/],
  [{ tradeInArrears: true }, 'warning', /isn’t covered.*fall into arrears/],
  [{ balanceMinor: 199 }, 'success', /covered for 1 day\b/],
  [{ autoDebit: true }, 'success', /automatic debit/],
  [{ ...BEHIND, autoDebit: true }, 'danger', /day 2 of 3: \$2\.00.*can’t find you/],
  [{ ...BEHIND, tradeInArrears: true }, 'warning', /can still trade/],
  [{ ...BEHIND, feeStatus: 'suspended', tradeInArrears: true }, 'danger', /can’t find you/],
  [{ ...BEHIND, cardWaitsFor: 'provider' }, 'danger', /waiting to be confirmed/],
  [{ ...BEHIND, cardWaitsFor: 'payer' }, 'danger', /isn’t finished.*can’t find you/],
  [{ ...BEHIND, owedAgain: true, debitsBlocked: true }, 'danger', /bank returned a debit/],
  [{ ...RISE, balanceMinor: 800 }, 'success', /for 5 days.*rises to \$2\.00 on Sun, Jun 14/],
  [WAIVER, 'success', /waived through Mon, Jun 15 Then \$1\.00 is due on Tue, Jun 16/],
  [{ ...WAIVER, ...RISE, balanceMinor: 500 }, 'success', /Then \$2\.00.*covered for 7 days/],
  [{ ...WAIVER, ...BEHIND }, 'danger', /can’t find you.*waived through Mon, Jun 15/],
  [{ waivedUntil: '2026-06-10' }, 'warning', /isn’t covered.*Due tomorrow/],
  [{ ...TWO_DAYS_OLD, balanceMinor: 100 }, 'warning', /yesterday.*was \$1\.00.*may be hidden/],
  [{ ...TWO_DAYS_OLD, balanceMinor: 200 }, 'neutral', /was \$2\.00\. We’ll check/],
  [{ ...TWO_DAYS_OLD, tradeInArrears: true }, 'warning', /may be in arrears/],
  [{ ...TWO_DAYS_OLD, ...BEHIND, cardWaitsFor: 'provider' }, 'warning', /you owed \$2\.00/],
  [{ ...TWO_DAYS_OLD, ...BEHIND, feeStatus: 'suspended' }, 'danger', /Suspended/],
  [{ ...TWO_DAYS_OLD, autoDebit: true, paused: true }, 'neutral', /out of date/],
  [{ ...TWO_DAYS_OLD, autoDebit: true, paused: true, online: true }, 'info', /are waiting/],
])('the banner for %j', (finances, tone, words) => {
  const news = describeFees({ ...NEW_MERCHANT, ...finances }, NOON);
  expect(news.tone).toBe(tone);
  expect(`${news.title} ${news.message}`.replace(/\s/g, ' ')).toMatch(words);
});

test.each([
  [{}, [500, 1400, 3000]],
  [{ owedMinor: 300 }, [500, 1700, 3300]],
  [{ owedMinor: 750, dailyFeeMinor: 250 }, [750, 4250, 8250]],
  [{ dailyFeeMinor: 25 }, [500, 750]],
  [{ dailyFeeMinor: 5000 }, [5000, 50_000]],
  [RISE, [500, 2500, 5700]],
  [{ ...RISE, balanceMinor: 300 }, [500, 2800, 6000]],
  [{ card: { maxMinor: 1000 } }, [500, 1000]],
  [{ card: { maxMinor: 0 } }, []],
])('card amounts for %j clear the debt and will be taken', (finances, amounts) => {
  expect(
    cardOffers({ ...NEW_MERCHANT, ...finances }).offers.map(offer => offer.amountMinor),
  ).toEqual(amounts);
});
