import type { Currency } from '@vendor-wallet/contract';
import { friendlyFormatIBAN } from 'ibantools';

export const ACCOUNT_TYPES = ['checking', 'savings'] as const;
export type AccountType = (typeof ACCOUNT_TYPES)[number];

/** Numbers are in upper case, without spaces. */
export type BankAccount = { holder: string } & (
  | { scheme: 'ach'; routingNumber: string; accountNumber: string; accountType: AccountType }
  | { scheme: 'iban'; iban: string }
  | { scheme: 'local'; bankCode: string; accountNumber: string }
);
export type Scheme = BankAccount['scheme'];

/** The kinds of account that a market can pay, the usual one first. */
export function schemesOf({ code }: Currency): [Scheme, ...Scheme[]] {
  switch (code) {
    case 'USD':
      return ['ach'];
    case 'EUR':
      return ['iban'];
    default:
      return ['iban', 'local'];
  }
}

/** On one line, as `payout --account` takes them. */
export function numbersOf(account: BankAccount): string {
  switch (account.scheme) {
    case 'ach':
      return `${account.routingNumber} ${account.accountNumber}`;
    case 'iban':
      return friendlyFormatIBAN(account.iban) as string;
    case 'local':
      return `${account.bankCode} ${account.accountNumber}`;
  }
}

export const maskReference = (numbers: string): string =>
  `•••• ${numbers.replaceAll(' ', '').slice(-4)}`;

export const maskedReferenceOf = (account: BankAccount): string =>
  maskReference(numbersOf(account));
