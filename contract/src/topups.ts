import { z } from 'zod';
import { ById, Id, KeyedPageQuery, Minor, NoFields, pageOf, Timestamp } from './fields.ts';
import { unitsToMinor, type AmountRange, type Currency } from './money.ts';
import { defineRoutes } from './route.ts';

export const TOP_UP_PRESET_UNITS = [10, 20, 50] as const;
export const TOP_UP_POLL_MS = 3000;

export const topUpRange = (currency: Currency): AmountRange => ({
  minMinor: unitsToMinor(5, currency),
  maxMinor: unitsToMinor(500, currency),
});

/** The smallest top-up that covers a shortfall, as far as one can. With none, the middle preset. */
export function suggestedTopUpMinor(shortfallMinor: number, currency: Currency): number {
  const { minMinor, maxMinor } = topUpRange(currency);
  return shortfallMinor > 0
    ? Math.min(Math.max(shortfallMinor, minMinor), maxMinor)
    : unitsToMinor(TOP_UP_PRESET_UNITS[1], currency);
}

/** The amount that the local gateway declines. */
export const testDeclineMinor = (currency: Currency): number =>
  currency.minorDigits === 2 ? 1313 : unitsToMinor(13, currency);

/** Which app the payer set out from, and so where the page after checkout leads. */
export const ReturnTo = z.enum(['browser', 'phone']);
export type ReturnTo = z.output<typeof ReturnTo>;

/** The server's page to which a provider sends the payer after checkout, whatever the outcome. */
export const checkoutReturnPath = (topUpId: string, returnTo?: ReturnTo): string =>
  `/checkout/return/${topUpId}${returnTo ? `/${returnTo}` : ''}`;

const TopUpStatus = z.enum(['pending', 'succeeded', 'failed']);

export const TopUp = z.object({
  id: Id,
  walletId: Id,
  amountMinor: Minor,
  status: TopUpStatus,
  gatewayIntentId: z.string(),
  /** The gateway's page for entering the card, while the payer can still use it. */
  checkoutUrl: z.string().nullable(),
  /**
   * While pending: for the `payer` to finish on that page, for the `provider` to confirm a payment,
   * or for the `expiry` of one that was given up and that the gateway has not ended.
   */
  waitingFor: z.enum(['payer', 'provider', 'expiry']).nullable(),
  /** `abandoned` is cancelled, or not finished in time. */
  failure: z.enum(['declined', 'abandoned', 'mismatch']).nullable(),
  /** If it failed and the card was charged all the same: how far that charge's way back is. */
  cardRefund: z.enum(['pending', 'sent']).nullable(),
  createdAt: Timestamp,
});
export type TopUp = z.output<typeof TopUp>;

export const topUpRoutes = defineRoutes({
  startTopUp: {
    method: 'POST',
    path: '/topups',
    summary: "Starts a card top-up, which the gateway's webhook settles",
    access: 'member',
    keyed: true,
    creates: true,
    body: z.object({ amountMinor: Minor, returnTo: ReturnTo.optional() }),
    response: TopUp,
  },
  listTopUps: {
    method: 'GET',
    path: '/topups',
    summary: "The caller's top-ups, newest first",
    access: 'member',
    query: KeyedPageQuery.extend({ status: TopUpStatus.optional() }),
    response: pageOf(TopUp),
  },
  getTopUp: {
    method: 'GET',
    path: '/topups/:id',
    summary: 'One top-up; reading it never credits',
    access: 'member',
    params: ById,
    response: TopUp,
  },
  checkTopUp: {
    method: 'POST',
    path: '/topups/:id/check',
    summary: 'Asks the gateway whether a top-up still waits for its payer; this never credits',
    access: 'member',
    params: ById,
    body: NoFields,
    response: TopUp,
  },
  cancelTopUp: {
    method: 'POST',
    path: '/topups/:id/cancel',
    summary: 'Gives a top-up up; it fails only if the gateway confirms that it cannot be paid',
    access: 'member',
    params: ById,
    body: NoFields,
    response: TopUp,
  },
});
