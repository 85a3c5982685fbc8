import { z } from 'zod';
import { Id, LocalDate, Minor, NoFields, Timestamp } from './fields.ts';
import { defineRoutes } from './route.ts';

/** The part of a refund that the merchant's balance lacked. The platform bore it, and it is not owed. */
export const CoveredRefund = z.object({
  orderId: Id,
  orderNumber: z.string(),
  amountMinor: Minor,
  createdAt: Timestamp,
});
export type CoveredRefund = z.output<typeof CoveredRefund>;

export const Takings = z.object({
  orderCount: z.int(),
  salesMinor: Minor,
  /** Taken back for collected orders that the operator refunded. */
  refundsMinor: Minor,
  /** A fee counts on the date that it pays for, whenever it is paid. */
  feesMinor: Minor,
  netMinor: Minor,
  /** Refunds that the platform bore. They are no part of the net. */
  coveredMinor: Minor,
});
export type Takings = z.output<typeof Takings>;

export const EARNINGS_DAYS = 14;

export const Earnings = z.object({
  today: Takings,
  /** Since Monday. */
  week: Takings,
  /** The last `EARNINGS_DAYS` dates, ending with today. */
  days: z.array(Takings.extend({ date: LocalDate })),
  /** Those of these dates, oldest first. */
  coveredRefunds: z.array(CoveredRefund),
});
export type Earnings = z.output<typeof Earnings>;

export const Month = z.string().regex(/^[1-9]\d{3}-(0[1-9]|1[0-2])$/, 'Give a month like 2030-01.');
const ByMonth = z.object({ month: Month });

/** `2030-02` for `2030-01` and 1. */
export function addMonths(month: string, count: number): string {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + count);
  return monthOf(first.toISOString());
}

/** `2030-01` for the date `2030-01-31`. */
export const monthOf = (date: string): string => date.slice(0, 'YYYY-MM'.length);

/** What leads from a month's opening balance to its closing one, and which way each moves it. */
export const STATEMENT_FIGURES = {
  salesMinor: { name: 'Sales', sign: 1 },
  paidInMinor: { name: 'Paid in', sign: 1 },
  refundsMinor: { name: 'Refunds', sign: -1 },
  feesMinor: { name: 'Fees', sign: -1 },
  payoutsMinor: { name: 'Payouts', sign: -1 },
} as const;
export type StatementFigure = keyof typeof STATEMENT_FIGURES;

/** A figure is net of what was undone in the month, so all but sales can be below zero. */
export const Statement = z.object({
  month: z.string(),
  /** The stall's present zone, in which all of its months are cut. */
  timeZone: z.string(),
  asOf: Timestamp,
  /** False until the month has ended. */
  isFinal: z.boolean(),
  entryCount: z.int(),
  openingMinor: Minor,
  salesMinor: Minor,
  /** By card or debit. */
  paidInMinor: Minor,
  refundsMinor: Minor,
  /** A fee counts when it is paid. */
  feesMinor: Minor,
  payoutsMinor: Minor,
  closingMinor: Minor,
  /** Refunds that the platform bore. They are no part of the sum. */
  coveredMinor: Minor,
  coveredRefunds: z.array(CoveredRefund),
});
export type Statement = z.output<typeof Statement>;

/** Each figure as a change to the balance. */
export const changesOf = (statement: Statement) =>
  (Object.keys(STATEMENT_FIGURES) as StatementFigure[]).map(figure => {
    const { name, sign } = STATEMENT_FIGURES[figure];
    return { figure, name, changeMinor: sign * statement[figure] };
  });

/** Asking for a statement by mail again within this time sends no second one. */
export const STATEMENT_REPEAT_MINUTES = 10;

export const earningsRoutes = defineRoutes({
  getEarnings: {
    method: 'GET',
    path: '/earnings',
    summary: "Sales, fees and net by day, in the merchant's time zone",
    access: 'merchant',
    response: Earnings,
  },
  getStatement: {
    method: 'GET',
    path: '/statements/:month',
    summary: "A month from opening to closing balance, in the merchant's time zone",
    access: 'merchant',
    params: ByMonth,
    response: Statement,
  },
  mailStatement: {
    method: 'POST',
    path: '/statements/:month/email',
    summary:
      'Mails that statement to the caller, with every entry as CSV; a repeat sends no second',
    access: 'merchant',
    params: ByMonth,
    body: NoFields,
    response: z.object({ isRepeat: z.boolean() }),
  },
});
