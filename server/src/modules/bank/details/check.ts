import type { Currency } from '@vendor-wallet/contract';
import { z } from 'zod';
import type { BankAccount, Scheme } from './account.ts';
import { CARD_FAULT, CARD_OR_ACCOUNT_FAULT, holdsCard } from './cards.ts';
import {
  AccountType,
  BankCode,
  Holder,
  Iban,
  LocalAccountNumber,
  RoutingNumber,
  SepaIban,
  UsAccountNumber,
} from './fields.ts';

export const FIELD_NAMES = [
  'holder',
  'routingNumber',
  'bankCode',
  'accountNumber',
  'accountType',
  'iban',
] as const;
export type FieldName = (typeof FIELD_NAMES)[number];
export type ByField = Partial<Record<FieldName, string>>;

export type Typed = ByField & { scheme: Scheme };
export type Checked =
  { account: BankAccount; faults?: never } | { account?: never; faults: ByField };

const IbanAccount = z.object({ scheme: z.literal('iban'), holder: Holder, iban: Iban });
const SepaAccount = IbanAccount.extend({ iban: SepaIban });

const SCHEMAS = {
  ach: z
    .object({
      scheme: z.literal('ach'),
      holder: Holder,
      routingNumber: RoutingNumber,
      accountNumber: UsAccountNumber,
      accountType: AccountType,
    })
    .refine(account => account.accountNumber !== account.routingNumber, {
      path: ['accountNumber'],
      error: 'This is the routing number again. Enter the account number.',
    }),
  iban: IbanAccount,
  local: z.object({
    scheme: z.literal('local'),
    holder: Holder,
    bankCode: BankCode,
    accountNumber: LocalAccountNumber,
  }),
};

export const fieldsOf = (scheme: Scheme): FieldName[] =>
  FIELD_NAMES.filter(name => name in SCHEMAS[scheme].shape);

const isRoutingNumber = (typed?: string) => RoutingNumber.safeParse(typed).success;

const looksSwapped = ({ scheme, routingNumber, accountNumber }: Typed) =>
  scheme === 'ach' &&
  isRoutingNumber(accountNumber) &&
  !isRoutingNumber(routingNumber) &&
  UsAccountNumber.safeParse(routingNumber).success;

/** Gives the clean account, or each wrong field's first fault. No fault repeats a number. */
export function checkDetails(currency: Currency, typed: Typed): Checked {
  const isSepa = typed.scheme === 'iban' && currency.code === 'EUR';
  const { data: account, error } = (isSepa ? SepaAccount : SCHEMAS[typed.scheme]).safeParse(typed);
  const faults: ByField = {};
  for (const { path, message } of error?.issues ?? []) {
    faults[path[0] as FieldName] ??= message;
  }
  if (error && looksSwapped(typed)) {
    faults.routingNumber =
      'The two numbers look swapped. The routing number is the one that you gave as the account number.';
  }
  for (const name of fieldsOf(typed.scheme).filter(field => holdsCard(typed[field] ?? ''))) {
    faults[name] = name === 'accountNumber' ? CARD_OR_ACCOUNT_FAULT : CARD_FAULT;
  }
  return account && Object.keys(faults).length === 0 ? { account } : { faults };
}
