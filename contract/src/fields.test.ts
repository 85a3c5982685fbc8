import { expect, test } from 'vitest';
import { DisplayName, Email, Phone } from './accounts.ts';
import { SixDigits } from './fields.ts';
import { MerchantProfile } from './merchants.ts';
import { parseMoney } from './money.ts';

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

test.each([
  '\u3164\u3164',
  '\u2800\u2800',
  '\u200d \u200c',
  '\u00ad\ufe0f',
  '\u115f\u{e0041}',
  '\u0301\u0301',
])('the name %j is empty', typed => {
  expect(() => DisplayName.parse(typed)).toThrow('Fill this in.');
  expect(() => MerchantProfile.shape.name.parse(typed)).toThrow('at least 2');
});

test.each([
  '\u200ba@example.com\u200b',
  'a@exam\u00adple.com',
  'Name <a@example.com>',
  '"Name, Other" < A@Example.com >\u200e\n',
  'mailto:a@example.com',
])('the email %j is a@example.com', pasted => {
  expect(Email.parse(pasted)).toBe('a@example.com');
});

test('two addresses are not taken for one of them', () => {
  expect(() => Email.parse('A <a@example.com>, B <b@example.com>')).toThrow('Enter an email');
});

test('a zero-width space changes no code or amount', () => {
  expect(SixDigits.parse('\u200b004 217')).toBe('004217');
  expect(parseMoney('4.50\u200b', { code: 'USD', symbol: '$', minorDigits: 2 })).toEqual({
    ok: true,
    amountMinor: 450,
  });
});
