import { expect, test } from 'vitest';
import { DisplayName, Phone } from './accounts.ts';
import { BankAccount } from './payouts.ts';

test.each([
  ['٠٥٠١٢٣٤٥٦٧', '0501234567'],
  ['\u202a+1 512 555 0100\u202c', '+1 512 555 0100'],
  ['512\u2011555\u20110100', '512-555-0100'],
])('the phone number %j is %s', (pasted, clean) => {
  expect(Phone.parse(pasted)).toBe(clean);
});

test('a name that nobody could see is empty, and joined emoji stay joined', () => {
  expect(() => DisplayName.parse('\u200b')).toThrow('Fill this in.');
  expect(DisplayName.parse('👩\u200d🍳')).toBe('👩\u200d🍳');
});

test('an IBAN must fit its check digits, which other account numbers lack', () => {
  const { reference } = BankAccount.shape;
  expect(reference.parse('de89 3704 0044 0532 0130 00')).toBe('DE89 3704 0044 0532 0130 00');
  expect(() => reference.parse('DE89 3704 0044 0532 0130 01')).toThrow('has a typo');
  expect(reference.parse('021000021-12345678')).toBe('021000021 12345678');
});

test('an account number that names no bank is refused', () => {
  expect(() => BankAccount.shape.reference.parse('12345678')).toThrow('routing number');
});
