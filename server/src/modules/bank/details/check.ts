import type { Currency } from '@vendor-wallet/contract';
import { z } from 'zod';
import type { BankAccount, Scheme } from './account.ts';
import { CARD_FAULT, CARD_OR_ACCOUNT_FAULT, holdsCard } from './cards.ts';
import {
  AccountType,
  bankCodeIn,
  Holder,
  Iban,
  LocalAccountNumber,
  RoutingNumber,
  SepaIban,
  UsAccountNumber,
} from './fields.ts';

export const FIELDS_OF = {
  ach: ['holder', 'routingNumber', 'accountNumber', 'accountType'],
  iban: ['holder', 'iban'],
  local: ['holder', 'bankCode', 'accountNumber'],
} as const;
export type FieldName = (typeof FIELDS_OF)[Scheme][number];
export type ByField = Partial<Record<FieldName, string>>;

export type Typed = ByField & { scheme: Scheme };
export type Checked =
  { account: BankAccount; faults?: never } | { account?: never; faults: ByField };

const accountIn = (currency: Currency): z.ZodType<BankAccount> =>
  z.discriminatedUnion('scheme', [
    z
      .object({
        scheme: z.literal('ach'),
        holder: Holder,
        routingNumber: RoutingNumber,
        accountNumber: UsAccountNumber,
        accountType: AccountType,
      })
      .refine(({ routingNumber, accountNumber }) => accountNumber !== routingNumber, {
        path: ['accountNumber'],
        error: 'This is the routing number again. Enter the account number.',
      }),
    z.object({
      scheme: z.literal('iban'),
      holder: Holder,
      iban: currency.code === 'EUR' ? SepaIban : Iban,
    }),
    z.object({
      scheme: z.literal('local'),
      holder: Holder,
      bankCode: bankCodeIn(currency),
      accountNumber: LocalAccountNumber,
    }),
  ]);

/** Building a schema takes far longer than using it, and an upgrade checks every account. */
const schemas: Record<string, z.ZodType<BankAccount>> = {};

const isRoutingNumber = (typed?: string) => RoutingNumber.safeParse(typed).success;

const looksSwapped = ({ scheme, routingNumber, accountNumber }: Typed) =>
  scheme === 'ach' &&
  isRoutingNumber(accountNumber) &&
  !isRoutingNumber(routingNumber) &&
  UsAccountNumber.safeParse(routingNumber).success;

/** Gives the clean account, or each wrong field's first fault. No fault repeats a number. */
export function checkDetails(currency: Currency, typed: Typed): Checked {
  const schema = (schemas[currency.code] ??= accountIn(currency));
  const { data: account, error } = schema.safeParse(typed);
  const faults: ByField = {};
  for (const { path, message } of error?.issues ?? []) {
    faults[path[0] as FieldName] ??= message;
  }
  if (error && looksSwapped(typed)) {
    faults.routingNumber = 'The routing and account numbers look swapped.';
  }
  for (const name of FIELDS_OF[typed.scheme].filter(field => holdsCard(typed[field] ?? ''))) {
    faults[name] = name === 'accountNumber' ? CARD_OR_ACCOUNT_FAULT : CARD_FAULT;
  }
  return account && Object.keys(faults).length === 0 ? { account } : { faults };
}
