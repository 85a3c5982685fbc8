import { z } from 'zod';
import { BankTransfer } from './bank-transfers.ts';
import { Id, KeyedPageQuery, LocalDate, Minor, pageOf, PageQuery, Timestamp } from './fields.ts';
import { ExpectedAccount } from './mandates.ts';
import { defineRoutes } from './route.ts';

export const UNPAID_FEES_TO_SUSPEND = 3;

export const FEE_RISE_NOTICE_DAYS = 7;

export const FeeStatus = z.enum(['active', 'arrears', 'suspended']);
export type FeeStatus = z.output<typeof FeeStatus>;

/** The fee statuses in which a merchant is listed and takes new orders. */
export const tradingStatuses = (rules: { tradeInArrears: boolean }): FeeStatus[] =>
  rules.tradeInArrears ? ['active', 'arrears'] : ['active'];

/** Suspension lasts until nothing is owed, so paying part of the debt does not lift it. */
export function feeStatusAfter(before: FeeStatus, unpaidCount: number): FeeStatus {
  if (unpaidCount === 0) {
    return 'active';
  }
  return before === 'suspended' || unpaidCount >= UNPAID_FEES_TO_SUSPEND ? 'suspended' : 'arrears';
}

/** How many whole daily fees an amount pays. */
export const daysCovered = (amountMinor: number, dailyFeeMinor: number): number =>
  Math.max(0, Math.floor(amountMinor / dailyFeeMinor));

export const DailyFee = z.object({
  id: Id,
  merchantId: Id,
  date: LocalDate,
  amountMinor: Minor,
  status: z.enum(['charged', 'unpaid']),
  paidLate: z.boolean(),
  /** Never paid, and no longer owed. */
  writtenOff: z.boolean(),
  /** Unpaid because the debit that had paid it was returned or cancelled. */
  owedAgain: z.boolean(),
});
export type DailyFee = z.output<typeof DailyFee>;

export const FeeRise = z.object({
  amountMinor: Minor,
  /** Fees that fall due after this cost the new amount. */
  startsAt: Timestamp,
  /** The first of their dates, in the stall's zone. */
  firstDate: LocalDate,
});
export type FeeRise = z.output<typeof FeeRise>;

const CardAllowance = z.object({
  /** The largest top-up that would be taken now, or zero. */
  maxMinor: Minor,
  /** A sentence that says why, if that is less than the top of the usual range. */
  reason: z.string().nullable(),
});
export type CardAllowance = z.output<typeof CardAllowance>;

export const FeeStatement = pageOf(DailyFee).extend({
  feeStatus: FeeStatus,
  owedMinor: Minor,
  unpaidCount: z.int(),
  /** Whether any unpaid fee is `owedAgain`. */
  owedAgain: z.boolean(),
  /** Of the first date that is not waived. While suspended, as if the debt were paid now. */
  nextChargeAt: Timestamp,
  dailyFeeMinor: Minor,
  feeRise: FeeRise.nullable(),
  /** The last date that is free, until it has ended. */
  waivedUntil: LocalDate.nullable(),
  card: CardAllowance,
});
export type FeeStatement = z.output<typeof FeeStatement>;

export const feeRoutes = defineRoutes({
  listFees: {
    method: 'GET',
    path: '/fees',
    summary: "The merchant's standing, and each daily fee, newest first",
    access: 'merchant',
    query: PageQuery,
    response: FeeStatement,
  },
  payFees: {
    method: 'POST',
    path: '/fees/pay',
    summary: 'Debits the payout account for exactly what is owed',
    access: 'merchant',
    keyed: true,
    body: ExpectedAccount.extend({
      /** The debt that the merchant saw. If it differs by now, the request is refused. */
      expectedAmountMinor: Minor.optional(),
    }),
    response: FeeStatement,
  },
  listFeeDebits: {
    method: 'GET',
    path: '/fees/debits',
    summary: 'Debits of the payout account, newest first',
    access: 'merchant',
    query: KeyedPageQuery,
    response: pageOf(BankTransfer),
  },
});
