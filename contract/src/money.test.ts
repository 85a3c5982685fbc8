import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatAmount, formatMoney, parseMoney } from './money.ts';
import { typedAmount } from './typed-amount.ts';
import { suggestedTopUpMinor, topUpRange } from './topups.ts';

const CURRENCIES = {
  USD: { code: 'USD', symbol: '$', minorDigits: 2 },
  JPY: { code: 'JPY', symbol: '¥', minorDigits: 0 },
  KWD: { code: 'KWD', symbol: 'KWD', minorDigits: 3 },
};
const { USD } = CURRENCIES;
const anyCurrency = fc.constantFrom(...Object.values(CURRENCIES));

test.each([
  ['2,4', 'USD', 240],
  ['19.99', 'USD', 1999],
  [' $20 ', 'USD', 2000],
  ['20.', 'USD', 2000],
  ['.5', 'USD', 50],
  ['٢٠', 'USD', 2000],
  ['\u200f٢٠٫٥', 'USD', 2050],
  ['２０，５', 'USD', 2050],
  ['२०', 'USD', 2000],
  ['20 usd', 'USD', 2000],
  ['007', 'USD', 700],
  ['1,234.50', 'USD', 123_450],
  ['1.234,50', 'USD', 123_450],
  ['1\u202f234', 'USD', 123_400],
  ['¥1,500', 'JPY', 1500],
  ['1.500', 'JPY', 1500],
  ['20', 'KWD', 20_000],
  ['20.000', 'KWD', 20_000],
  ['5.125', 'KWD', 5125],
  ['0,125', 'KWD', 125],
  ['5,5', 'KWD', 5500],
])('“%s” typed in %s is %i minor units', (typed, code, amountMinor) => {
  expect(parseMoney(typed, CURRENCIES[code])).toEqual({ ok: true, amountMinor });
});

test.each([
  ['1,234', 'USD', 'could mean thousands or decimals'],
  ['4.505', 'USD', 'at most 2 decimal places'],
  ['0.505', 'USD', 'at most 2 decimal places'],
  ['1e2', 'USD', 'only digits'],
  ['-5', 'USD', 'cannot be negative'],
  ['−$5', 'USD', 'cannot be negative'],
  ['€20', 'USD', 'only digits'],
  ['2 0', 'USD', 'only digits'],
  ['1.2.3', 'USD', 'one decimal mark'],
  ['.', 'USD', 'only digits'],
  [' $ ', 'USD', 'Enter an amount'],
  ['9'.repeat(14), 'USD', 'too large'],
  ['20.5', 'JPY', 'JPY has no decimal places'],
  ['5,125', 'KWD', 'could mean thousands or decimals'],
  ['5.1255', 'KWD', 'at most 3 decimal places'],
])('“%s” typed in %s is refused: %s', (typed, code, cause) => {
  expect(parseMoney(typed, CURRENCIES[code]).message).toContain(cause);
});

test.each([
  [5, 'USD', '$0.05'],
  [-900, 'USD', '−$9.00'],
  [123_456_750, 'USD', '$1,234,567.50'],
  [1500, 'JPY', '¥1,500'],
  [1_234_500, 'KWD', 'KWD\u00a01,234.500'],
])('%i minor units of %s print as %s', (amountMinor, code, text) => {
  expect(formatMoney(amountMinor, CURRENCIES[code])).toBe(text);
});

test('a signed amount has a plus, unless it is zero', () => {
  const signed = [900, 0].map(amountMinor => formatMoney(amountMinor, USD, { signed: true }));
  expect(signed).toEqual(['+$9.00', '$0.00']);
});

test('whatever is printed reads back as the same amount', () => {
  const anyAmount = fc.oneof(fc.nat(2_000_000), fc.integer({ min: 0, max: 10 ** 15 - 1 }));
  const print = fc.constantFrom(formatAmount, formatMoney);
  fc.assert(
    fc.property(anyAmount, anyCurrency, print, (amountMinor, currency, format) => {
      expect(parseMoney(format(amountMinor, currency), currency).amountMinor).toBe(amountMinor);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('any typing gives whole minor units or a reason', () => {
  const keys = fc.string({ unit: fc.constantFrom(...'0019.,  -$e٢'), maxLength: 20 });
  fc.assert(
    fc.property(keys, anyCurrency, (typed, currency) => {
      const { ok, amountMinor, message } = parseMoney(typed, currency);
      return ok ? Number.isSafeInteger(amountMinor) && amountMinor >= 0 : message.length > 0;
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('a top-up field takes 5 to 500, and gives one reason for anything else', () => {
  const field = typedAmount(topUpRange(USD), USD);
  const faults = typed => field.safeParse(typed).error.issues.map(issue => issue.message);
  expect([field.parse('5'), field.parse('500,00')]).toEqual([500, 50_000]);
  expect(faults('4.99')).toEqual(['Enter an amount from $5.00 to $500.00.']);
  expect(faults('500.01')).toEqual(['Enter an amount from $5.00 to $500.00.']);
  expect(faults('')).toEqual(['Enter an amount.']);
});

test.each([
  [0, 2000],
  [150, 500],
  [725, 725],
  [60_000, 50_000],
])('for a shortfall of %i, a top-up of %i is suggested', (shortfallMinor, suggestedMinor) => {
  expect(suggestedTopUpMinor(shortfallMinor, USD)).toBe(suggestedMinor);
});
