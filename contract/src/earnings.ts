import { z } from 'zod';
import { LocalDate, Minor } from './fields.ts';
import { defineRoutes } from './route.ts';

export const Takings = z.object({
  orderCount: z.int(),
  salesMinor: Minor,
  /** Taken back for collected orders that the operator refunded. */
  refundsMinor: Minor,
  /** A fee counts on the date that it pays for, whenever it is paid. */
  feesMinor: Minor,
  netMinor: Minor,
});
export type Takings = z.output<typeof Takings>;

export const EARNINGS_DAYS = 14;

export const Earnings = z.object({
  today: Takings,
  /** Since Monday. */
  week: Takings,
  /** The last `EARNINGS_DAYS` dates, ending with today. */
  days: z.array(Takings.extend({ date: LocalDate })),
});
export type Earnings = z.output<typeof Earnings>;

export const earningsRoutes = defineRoutes({
  getEarnings: {
    method: 'GET',
    path: '/earnings',
    summary: "Sales, fees and net by day, in the merchant's time zone",
    access: 'merchant',
    response: Earnings,
  },
});
