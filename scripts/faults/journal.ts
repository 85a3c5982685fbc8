/** What the run sets and does. A server's answer adds no more than that it happened, and under what id. */
import type { OrderStatus } from '@vendor-wallet/contract';

/** Not the default, and no divisor of the price. */
export const FEE_MINOR = 137;
export const PRICE_MINOR = 450;
/** What a stall repays of a collected order. A few sales cover all that it can come to owe. */
export const REPAID_MINOR = 7;
export const DECLINED_MINOR = 1313;

export interface Stall {
  merchantId: string;
  walletId: string;
}

export interface OrderEntry {
  id: string;
  walletId: string;
  to: Stall;
  amountMinor: number;
  /** What collecting it earns, once items were taken off. */
  saleMinor: number;
  repaidMinor: number;
  /** As it will be once the market is at rest. */
  status: OrderStatus;
}

/** Each map goes by idempotency key. */
export const newJournal = (payingStalls: Stall[], idleStalls: Stall[]) => ({
  topUps: new Map<string, { id: string; walletId: string; amountMinor: number }>(),
  orders: new Map<string, OrderEntry>(),
  removals: new Map<string, { orderId: string; amountMinor: number }>(),
  refundRequests: new Map<string, { orderId: string }>(),
  /** Only the server knows a busy wallet's balance. The last payout, at rest, checks the sum. */
  payouts: new Map<string, { id: string; walletId: string; amountMinor: number }>(),
  /** A night passes only once the last one is paid, so each debit is for one fee. */
  debits: new Map<string, { walletId: string; amountMinor: number }>(),
  /** The date of each night that has passed since the stalls were set up. */
  nights: [] as string[],
  payingStalls,
  /** These have no money, and never pay. */
  idleStalls,
});
export type Journal = ReturnType<typeof newJournal>;
