import { z } from 'zod';
import { BankTransfer } from './bank-transfers.ts';
import { Id, IdInput, KeyedPageQuery, NoFields, pageOf, Timestamp } from './fields.ts';
import { Creditor, ExpectedAccount } from './mandates.ts';
import { unitsToMinor, type Currency } from './money.ts';
import { defineRoutes } from './route.ts';

export const minimumPayoutMinor = (currency: Currency): number => unitsToMinor(10, currency);

/** For what only the operator can lift. An app may not know the address yet. */
const withHelp = (words: string) => (supportEmail: string) =>
  supportEmail ? `${words} For help, write to ${supportEmail}.` : words;

export const payoutsHeldWords = withHelp(
  'Payouts are on hold while we look into your account. Your balance is safe.',
);
export const debitsBlockedWords = withHelp(
  'Your bank returned a debit, so pay fees by card for now.',
);

const PAYOUT_BLOCKERS = ['no_account', 'below_minimum', 'fees_owed', 'on_hold', 'paused'] as const;
export type PayoutBlocker = (typeof PAYOUT_BLOCKERS)[number];

/** Everything that stops a merchant from requesting a payout. With none, it is possible. */
export function payoutBlockers(
  merchant: {
    hasAccount: boolean;
    balanceMinor: number;
    owedMinor: number;
    payoutsHeld: boolean;
    paused: boolean;
  },
  currency: Currency,
): PayoutBlocker[] {
  const applies: Record<PayoutBlocker, boolean> = {
    no_account: !merchant.hasAccount,
    below_minimum: merchant.balanceMinor < minimumPayoutMinor(currency),
    fees_owed: merchant.owedMinor > 0,
    on_hold: merchant.payoutsHeld,
    paused: merchant.paused,
  };
  return PAYOUT_BLOCKERS.filter(blocker => applies[blocker]);
}

/** Why there is no account, where the merchant did not remove it. */
export const UnlinkedAccount = z.object({
  cause: z.enum(['payout_returned', 'debit_returned', 'details_invalid']),
  maskedReference: z.string().nullable(),
  /** Automatic debit was on until then. */
  endedAutoDebit: z.boolean(),
  unlinkedAt: Timestamp,
});
export type UnlinkedAccount = z.output<typeof UnlinkedAccount>;

export const PayoutSetup = z.object({
  /** Only the last four characters of the reference ever leave the server. */
  account: z.object({ id: Id, holder: z.string(), maskedReference: z.string() }).nullable(),
  /** A debit came back unpaid, so fees are paid by card until the operator says otherwise. */
  debitsBlocked: z.boolean(),
  payoutsHeld: z.boolean(),
  /** No payout or debit can be made, by anyone, until the operator has checked a restored database. */
  paused: z.boolean(),
  /** Until another account is linked. */
  unlinked: UnlinkedAccount.nullable(),
  /** For the words of a mandate. */
  creditor: Creditor,
});
export type PayoutSetup = z.output<typeof PayoutSetup>;

export const payoutRoutes = defineRoutes({
  getPayoutSetup: {
    method: 'GET',
    path: '/payout-account',
    summary: 'The linked payout account, masked, and whether debits or payouts are stopped',
    access: 'merchant',
    response: PayoutSetup,
  },
  linkPayoutAccount: {
    method: 'POST',
    path: '/payout-account/link',
    summary: 'A short-lived, single-use address of the page that links a payout account',
    access: 'merchant',
    body: NoFields,
    response: z.object({ url: z.string() }),
  },
  removePayoutAccount: {
    method: 'DELETE',
    path: '/payout-account',
    summary: 'Unlinks the payout account and ends its mandates; with `accountId`, only that one',
    access: 'merchant',
    query: z.object({ accountId: IdInput.optional() }),
  },
  requestPayout: {
    method: 'POST',
    path: '/payouts',
    summary: 'Settles owed fees, then pays out the whole balance',
    access: 'merchant',
    keyed: true,
    creates: true,
    body: ExpectedAccount.extend({
      /** Also turns on automatic debit, which the emptied wallet needs for its next fee. */
      autoDebit: z.boolean().optional(),
    }),
    response: BankTransfer,
  },
  listPayouts: {
    method: 'GET',
    path: '/payouts',
    summary: "The merchant's payouts, newest first",
    access: 'merchant',
    query: KeyedPageQuery,
    response: pageOf(BankTransfer),
  },
});
