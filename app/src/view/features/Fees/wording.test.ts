import { cardOffers } from './cardOffers';
import { describeFees } from './wording';

const NOON = Date.parse('2026-06-10T17:00:00Z');
const NEW_MERCHANT = {
  currency: { code: 'USD', symbol: '$', minorDigits: 2 },
  dailyFeeMinor: 100,
  balanceMinor: 0,
  owedMinor: 0,
  nextChargeAt: '2026-06-11T05:05:00Z',
  timeZone: 'America/Chicago',
};
const BEHIND = { feeStatus: 'arrears', unpaidCount: 2, owedMinor: 200 };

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
])('the banner for %j', (finances, tone, words) => {
  const news = describeFees({ ...NEW_MERCHANT, ...finances }, NOON);
  expect(news.tone).toBe(tone);
  expect(`${news.title} ${news.message}`).toMatch(words);
});

test.each([
  [{}, [500, 1400, 3000]],
  [{ owedMinor: 300 }, [500, 1700, 3300]],
  [{ owedMinor: 750, dailyFeeMinor: 250 }, [750, 4250, 8250]],
  [{ dailyFeeMinor: 25 }, [500, 750]],
  [{ dailyFeeMinor: 5000 }, [5000, 50_000]],
])('card amounts for %j clear the debt and stay within the top-up range', (finances, amounts) => {
  expect(cardOffers({ ...NEW_MERCHANT, ...finances }).map(offer => offer.amountMinor)).toEqual(
    amounts,
  );
});
