import { line, type Currency } from '@vendor-wallet/contract';
import {
  countrySpecs,
  isSEPACountry,
  isValidBIC,
  validateIBAN,
  ValidationErrorsIBAN,
} from 'ibantools';
import usBank from 'us-bank-account-validator';
import { z } from 'zod';
import { ACCOUNT_TYPES } from './account.ts';
import { compact, compactIban, grouped, startsLikeIban } from './tidy.ts';

const filledIn = () => z.string('Fill this in.').trim().min(1, 'Fill this in.');

export const Holder = line(2, 70).regex(/\p{L}/u, 'Enter the name on the account.');

/** The library means to check these first two digits, but reads only one. */
const ROUTING_PREFIX = /^(0[1-9]|1[0-2]|2[1-9]|3[0-2]|6[1-9]|7[0-2])/;

export const RoutingNumber = filledIn()
  .overwrite(compact)
  .regex(/^\d{9}$/, 'A routing number has 9 digits.')
  .refine(
    digits => ROUTING_PREFIX.test(digits) && usBank.routingNumber(digits).isValid,
    'This routing number has a typo. Check each digit.',
  );

const PHONE_NUMBER = /^(\+?1 ?)?\(?[2-9]\d\d(\) ?| )[2-9]\d\d \d{4}$/;

/** Only its grouping tells a phone number from other digits. */
const NumberAtBank = filledIn()
  .refine(
    typed => !PHONE_NUMBER.test(grouped(typed)),
    'This looks like a phone number. If it is not, enter it without spaces or dashes.',
  )
  .overwrite(compact)
  .refine(number => !/^0+$/.test(number), 'This cannot be all zeros.');

export const UsAccountNumber = NumberAtBank.refine(
  number => /^\d+$/.test(number) && usBank.accountNumber(number).isValid,
  'An account number has 4 to 17 digits, and no letters.',
);

export const AccountType = z
  .string('Choose checking or savings.')
  .trim()
  .toLowerCase()
  .pipe(z.enum(ACCOUNT_TYPES, 'Choose checking or savings.'));

/** Some countries' numbers have a letter or two, but none has a word. */
export const LocalAccountNumber = NumberAtBank.refine(
  number => /^[A-Z\d]{5,30}$/.test(number) && /\d{4}/.test(number) && !/[A-Z]{4}/.test(number),
  'An account number has 5 to 30 digits, and no words.',
);

const CLEARING_CODE = /^([A-Z]{0,2}\d{2,12}|[A-Z]{4}0[A-Z\d]{6})$/;

/** BARCLAYS has the form of a BIC too, but in Laos. A currency's code starts with its country's. */
export const bankCodeIn = ({ code: currency }: Currency) =>
  NumberAtBank.refine(
    code => CLEARING_CODE.test(code) || (isValidBIC(code) && currency.startsWith(code.slice(4, 6))),
    'Enter the code of the bank or branch, such as a sort code or BIC, and not its name.',
  );

const countries = new Intl.DisplayNames('en', { type: 'region' });

function faultOfIban(iban: string) {
  const { valid, errorCodes } = validateIBAN(iban);
  const country = iban.slice(0, 2);
  if (!startsLikeIban(iban) || errorCodes.includes(ValidationErrorsIBAN.NoIBANCountry)) {
    return 'An IBAN starts with two letters for its country, then two digits.';
  }
  if (errorCodes.includes(ValidationErrorsIBAN.WrongBBANLength)) {
    return `An IBAN that starts with ${country} has ${countrySpecs[country]?.chars} characters, and this has ${iban.length}.`;
  }
  return valid ? undefined : 'This IBAN has a typo. Check each character.';
}

/** They have joined since the library's list was made. */
const NEWER_SEPA_COUNTRIES = ['AL', 'MD', 'ME', 'MK', 'RS'];

function faultOfSepaIban(iban: string) {
  const country = iban.slice(0, 2);
  return isSEPACountry(country) || NEWER_SEPA_COUNTRIES.includes(country)
    ? undefined
    : `This account's country, ${countries.of(country)}, is outside SEPA, the euro payments area. Use an account inside it.`;
}

const ibanWithout = (faultOf: (iban: string) => string | undefined) =>
  filledIn()
    .overwrite(compactIban)
    .superRefine((iban, issues) => {
      const fault = faultOf(iban);
      if (fault) {
        issues.addIssue(fault);
      }
    });

export const Iban = ibanWithout(faultOfIban);
export const SepaIban = ibanWithout(iban => faultOfIban(iban) ?? faultOfSepaIban(iban));
