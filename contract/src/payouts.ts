import { z } from 'zod';
import { Id, KeyedPageQuery, Minor, NoFields, pageOf, Timestamp } from './fields.ts';
import { unitsToMinor, type Currency } from './money.ts';
import { defineRoutes } from './route.ts';

export const minimumPayoutMinor = (currency: Currency): number => unitsToMinor(10, currency);

export const Payout = z.object({ id: Id, amountMinor: Minor, createdAt: Timestamp });
export type Payout = z.output<typeof Payout>;

export const payoutRoutes = defineRoutes({
  linkPayoutAccount: {
    method: 'POST',
    path: '/payout-account/link',
    summary: 'A short-lived, single-use address of the page that links a payout account',
    access: 'merchant',
    body: NoFields,
    response: z.object({ url: z.string() }),
  },
  requestPayout: {
    method: 'POST',
    path: '/payouts',
    summary: 'Settles owed fees, then pays out the whole balance',
    access: 'merchant',
    keyed: true,
    creates: true,
    body: NoFields,
    response: Payout,
  },
  listPayouts: {
    method: 'GET',
    path: '/payouts',
    summary: "The merchant's payouts, newest first",
    access: 'merchant',
    query: KeyedPageQuery,
    response: pageOf(Payout),
  },
});
