import { describe, expect, test } from 'vitest';
import { currencyFor } from '../../../platform/settings.ts';
import { numbersOf } from './account.ts';
import { checkDetails } from './check.ts';
import { checkOneLine } from './one-line.ts';

const holder = 'Taco Truck LLC';
const ACH = {
  scheme: 'ach',
  holder,
  routingNumber: '021000021',
  accountNumber: '12345678',
  accountType: 'checking',
};
const IBAN = { scheme: 'iban', holder, iban: 'DE89370400440532013000' };
const LOCAL = { scheme: 'local', holder, bankCode: '200000', accountNumber: '55779911' };
const VALID = { USD: ACH, EUR: IBAN, GBP: LOCAL };

const check = (code, typed) => checkDetails(currencyFor(code), { ...VALID[code], ...typed });

test.each([
  ['USD', { routingNumber: ' 0210-0002-1 ', accountNumber: '1234 5678', accountType: 'Checking' }],
  ['USD', { routingNumber: '٠٢١٠٠٠٠٢١', accountNumber: '\u202a１２３４\u200b5678\u202c' }],
  ['USD', { holder: ' Taco\u00a0 Truck LLC', accountNumber: '1234\u20115678' }],
  ['EUR', { iban: 'IBAN DE89 3704 0044 0532 0130 00' }],
  ['EUR', { iban: 'iban: de89-3704-0044.0532\u00a00130\u200e00\n' }],
  ['EUR', { iban: 'ＤＥ８９ 3704 0044 0532 0130 00' }],
  ['GBP', { bankCode: '20-00-00', accountNumber: '५५७७ ९९११' }],
])('in %s, %j gives the clean account', (code, typed) => {
  expect(check(code, typed)).toEqual({ account: VALID[code] });
});

test.each([
  ['USD', 'routingNumber', '021000022', 'typo'],
  ['USD', 'routingNumber', '02100002', '9 digits'],
  ['USD', 'routingNumber', '000000000', 'typo'],
  ['USD', 'routingNumber', '990000000', 'typo'],
  ['USD', 'routingNumber', 'Chase 1234', '9 digits'],
  ['USD', 'routingNumber', '512-555-0100', '9 digits'],
  ['USD', 'accountNumber', 'Chase 1234', 'no letters'],
  ['USD', 'accountNumber', '512-555-0100', 'phone number'],
  ['USD', 'accountNumber', '+1 (512) 555-0100', 'phone number'],
  ['USD', 'accountNumber', '123456789012345678', '4 to 17'],
  ['USD', 'accountNumber', '021000021', 'routing number again'],
  ['USD', 'accountNumber', '0000', 'zeros'],
  ['USD', 'accountNumber', ' ', 'Fill this in'],
  ['USD', 'accountType', 'credit', 'checking or savings'],
  ['USD', 'holder', '12345678', 'name on the account'],
  ['EUR', 'iban', 'IBAN DE89 3704 0044 0532 0130 01', 'typo'],
  ['EUR', 'iban', 'DE89 3704 0044 0532 0130', 'has 22 characters, and this has 20'],
  ['EUR', 'iban', 'Chase 1234', 'two letters for its country'],
  ['EUR', 'iban', '512-555-0100', 'two letters for its country'],
  ['EUR', 'iban', 'US12 3456 7890 1234', 'two letters for its country'],
  ['EUR', 'iban', 'BR15 0000 0000 0000 1093 2840 814P 2', 'Brazil, is outside SEPA'],
  ['GBP', 'bankCode', 'Chase', 'not its name'],
  ['GBP', 'bankCode', 'Barclays', 'not its name'],
  ['GBP', 'bankCode', 'Citi 1234', 'not its name'],
  ['GBP', 'bankCode', '512-555-0100', 'phone number'],
  ['GBP', 'accountNumber', 'Chase 1234', 'no words'],
  ['GBP', 'accountNumber', '512-555-0100', 'phone number'],
])('in %s, the %s %j is refused', (code, field, typed, cause) => {
  expect(check(code, { [field]: typed })).toEqual({
    faults: { [field]: expect.stringContaining(cause) },
  });
});

test.each(['12345678', '123456789', '000123456789'])(
  '%s swapped with the routing number is named',
  number => {
    expect(check('USD', { routingNumber: number, accountNumber: '021000021' }).faults).toEqual({
      routingNumber: expect.stringContaining('swapped'),
    });
  },
);

test('outside the euro, an IBAN of any country is taken', () => {
  const iban = 'BR1500000000000010932840814P2';
  expect(check('BRL', { ...IBAN, iban }).account).toMatchObject({ iban });
});

test('an IBAN of a country that joined SEPA lately is taken', () => {
  expect(check('EUR', { iban: 'ME25 5050 0001 2345 6789 51' }).faults).toBeUndefined();
});

describe('a card number', () => {
  test.each([
    '4242424242424242',
    '5555-5555-5555-4444',
    '3782 822463 10005',
    '3056 930902 5904',
    '6200 0000 0000 0005',
    '42 42 42 42 42 42 42 42',
    '٤٢٤٢٤٢٤٢٤٢٤٢٤٢٤٢',
    'Visa 4242 4242 4242 4242 12/29 123',
  ])('such as %s is refused in every field', card => {
    for (const [code, { scheme: _, ...fields }] of Object.entries(VALID)) {
      for (const field of Object.keys(fields)) {
        expect(check(code, { [field]: card }).faults[field]).toContain('card number');
      }
    }
  });

  test.each([
    ['of 12 digits with Maestro’s prefix and check digit', 'USD', '586012345672'],
    ['of 14 digits with Maestro’s prefix and check digit', 'GBP', '50100123456789'],
    ['with UnionPay’s prefix and no check digit', 'USD', '6200000000000001'],
    ['with Visa’s prefix and no check digit', 'USD', '4242424242424241'],
    ['of 17 digits', 'USD', '42424242424242426'],
  ])('is not seen in an account number %s', (_, code, accountNumber) => {
    expect(check(code, { accountNumber }).account).toMatchObject({ accountNumber });
  });

  test('is not seen among an IBAN’s digits', () => {
    expect(check('EUR', { iban: 'DE93 5001 0517 5407 3246 31' }).faults).toBeUndefined();
  });
});

describe('on one line', () => {
  const read = (code, numbers) => checkOneLine(currencyFor(code), numbers, { holder });

  test.each([
    ['USD', '021000021-1234 5678', '021000021 12345678'],
    ['USD', '021 000 021 12345678', '021000021 12345678'],
    ['EUR', 'iban de89370400440532013000', 'DE89 3704 0044 0532 0130 00'],
    ['GBP', 'gb29-nwbk-6016-1331-9268-19', 'GB29 NWBK 6016 1331 9268 19'],
    ['GBP', '20-00-00 55779911', '200000 55779911'],
    ['INR', 'hdfc0001234 5010 0123 4567 81', 'HDFC0001234 50100123456781'],
    ['KES', 'KCBLKENX 1100223344', 'KCBLKENX 1100223344'],
  ])('in %s, %s is read', (code, numbers, clean) => {
    expect(numbersOf(read(code, numbers).account)).toBe(clean);
  });

  test.each([
    ['USD', '12345678', 'Give the routing number'],
    ['USD', '12345678 021000021', 'swapped'],
    ['USD', 'DE89 3704 0044 0532 0130 00', 'no IBAN'],
    ['USD', '021000021 4242 4242 4242 4242', 'card number'],
    ['EUR', '021000021 12345678', 'An IBAN starts'],
    ['GBP', '062 000 1234 5678', 'one space'],
  ])('in %s, %s is refused', (code, numbers, cause) => {
    expect(Object.values(read(code, numbers).faults)).toEqual([expect.stringContaining(cause)]);
  });

  test.each(['USD', 'EUR', 'GBP'])('in %s, what names no account is refused', code => {
    for (const numbers of [
      '4242 4242 4242 4242',
      '4242 424242424242',
      'Chase 1234',
      'Citi 123456',
      '512-555-0100',
      '',
    ]) {
      expect(read(code, numbers).account, numbers).toBeUndefined();
    }
  });
});
