import { z } from 'zod';
import {
  Id,
  KeyedPageQuery,
  LocalDate,
  Minor,
  NoFields,
  pageOf,
  PageQuery,
  Timestamp,
} from './fields.ts';
import { defineRoutes } from './route.ts';

export const UNPAID_FEES_TO_SUSPEND = 3;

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
});
export type DailyFee = z.output<typeof DailyFee>;

export const FeeStatement = pageOf(DailyFee).extend({
  feeStatus: FeeStatus,
  owedMinor: Minor,
  unpaidCount: z.int(),
  /** While suspended, when fees would start again if the debt were paid now. */
  nextChargeAt: Timestamp,
});
export type FeeStatement = z.output<typeof FeeStatement>;

const FeeDebit = z.object({ id: Id, amountMinor: Minor, createdAt: Timestamp });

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
    body: NoFields,
    response: FeeStatement,
  },
  listFeeDebits: {
    method: 'GET',
    path: '/fees/debits',
    summary: 'Debits of the payout account, newest first',
    access: 'merchant',
    query: KeyedPageQuery,
    response: pageOf(FeeDebit),
  },
});
