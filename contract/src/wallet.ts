import { z } from 'zod';
import { BankTransfer } from './bank-transfers.ts';
import { Id, LocalDate, Minor, NoFields, pageOf, PageQuery, Timestamp } from './fields.ts';
import { defineRoutes } from './route.ts';
import { TopUp } from './topups.ts';

export const EntryType = z.enum(['topup', 'purchase', 'sale', 'refund', 'daily_fee', 'payout']);
export type EntryType = z.output<typeof EntryType>;

export const LedgerEntry = z.object({
  id: Id,
  walletId: Id,
  type: EntryType,
  amountMinor: Minor,
  balanceAfterMinor: Minor,
  orderId: Id.nullable(),
  /** The number of that order, such as `B42`. */
  orderNumber: z.string().nullable(),
  externalRef: z.string().nullable(),
  /** What it was for: the merchant's name, an order's number or a fee's date. */
  memo: z.string().nullable(),
  /** On the entry of a daily fee, and on one that makes it owed again: the day that it is for. */
  feeDate: LocalDate.nullable(),
  /** On the entry of a payout or a debit, and on that of its return: how it stands now. */
  bankTransfer: BankTransfer.nullable(),
  createdAt: Timestamp,
});
export type LedgerEntry = z.output<typeof LedgerEntry>;

/** A consumer's request for their unspent balance. The balance stays spendable until it is granted. */
export const RefundRequest = z.object({
  /** `requested` while any of it waits for the operator, and `declined` if it ended with nothing sent. */
  status: z.enum(['requested', 'sending', 'sent', 'declined']),
  /** Has left the wallet for a card, and the provider has yet to confirm it. */
  sendingMinor: Minor,
  sentToCardsMinor: Minor,
  /** What no card could take, and the operator paid out. */
  sentToBankMinor: Minor,
  requestedAt: Timestamp,
});
export type RefundRequest = z.output<typeof RefundRequest>;

export const Wallet = z.object({
  id: Id,
  userId: Id,
  currency: z.string(),
  balanceMinor: Minor,
  /** Paid for the owner's unfinished orders, and in nobody's balance until they end. */
  heldMinor: Minor,
  pendingTopUps: z.array(TopUp),
  /** The latest, until 14 days after it has ended. */
  refundRequest: RefundRequest.nullable(),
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
  requestRefund: {
    method: 'POST',
    path: '/wallet/refund-request',
    summary: 'Asks for the unspent balance back; asking again meanwhile changes nothing',
    access: 'consumer',
    body: NoFields,
    response: Wallet,
  },
  withdrawRefundRequest: {
    method: 'DELETE',
    path: '/wallet/refund-request',
    summary: 'Withdraws that request, for whatever has not left the wallet yet',
    access: 'consumer',
    response: Wallet,
  },
});
