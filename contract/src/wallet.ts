import { z } from 'zod';
import { ById, Id, KeyedPageQuery, Minor, pageOf, PageQuery, Timestamp } from './fields.ts';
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

export const EntryType = z.enum(['topup', 'purchase', 'sale', 'refund', 'daily_fee', 'payout']);
export type EntryType = z.output<typeof EntryType>;

export const LedgerEntry = z.object({
  id: Id,
  walletId: Id,
  type: EntryType,
  amountMinor: Minor,
  balanceAfterMinor: Minor,
  orderId: Id.nullable(),
  externalRef: z.string().nullable(),
  /** What it was for: the merchant's name, an order's number or a fee's date. */
  memo: z.string().nullable(),
  createdAt: Timestamp,
});
export type LedgerEntry = z.output<typeof LedgerEntry>;

const TopUpStatus = z.enum(['pending', 'succeeded', 'failed']);

export const TopUp = z.object({
  id: Id,
  walletId: Id,
  amountMinor: Minor,
  status: TopUpStatus,
  gatewayIntentId: z.string(),
  /** The gateway's page for entering the card, while the top-up is pending. */
  checkoutUrl: z.string().nullable(),
  failure: z.enum(['declined', 'abandoned', 'mismatch']).nullable(),
  createdAt: Timestamp,
});
export type TopUp = z.output<typeof TopUp>;

export const Wallet = z.object({
  id: Id,
  userId: Id,
  currency: z.string(),
  balanceMinor: Minor,
  /** Paid for the owner's unfinished orders, and in nobody's balance until they end. */
  heldMinor: Minor,
  pendingTopUps: z.array(TopUp),
  updatedAt: Timestamp,
});
export type Wallet = z.output<typeof Wallet>;

export const walletRoutes = defineRoutes({
  getWallet: {
    method: 'GET',
    path: '/wallet',
    summary: "The caller's wallet",
    access: 'member',
    response: Wallet,
  },
  listEntries: {
    method: 'GET',
    path: '/wallet/ledger',
    summary: "The wallet's entries, newest first",
    access: 'member',
    query: PageQuery.extend({ type: EntryType.optional() }),
    response: pageOf(LedgerEntry),
  },
  startTopUp: {
    method: 'POST',
    path: '/topups',
    summary: "Starts a card top-up, which the gateway's webhook settles",
    access: 'member',
    keyed: true,
    creates: true,
    body: z.object({ amountMinor: Minor }),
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
});
