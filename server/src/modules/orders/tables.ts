import type {
  AmendmentKind,
  Mover,
  OrderLine,
  OrderRefundRequest,
  OrderStatus,
  Role,
} from '@vendor-wallet/contract';
import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../platform/database/index.ts';

/** The status that an order moved to, or what else happened to it. */
export type ChangeKind =
  | Exclude<OrderStatus, 'placed'>
  | AmendmentKind
  | 'wrong_code'
  | 'problem_reported'
  | 'overdue'
  | `${Role}_erased`;

/** An answer to that side's app, or a mail to the consumer. */
export type ToldBy = Role | 'mail';

type Removal = 'removedQuantity' | 'removedReason';

/** A line has those two fields only once something has been taken off it. */
export type StoredLine = Omit<OrderLine, 'orderId' | Removal> & Partial<Pick<OrderLine, Removal>>;

declare module '../../platform/database/index.ts' {
  interface Tables {
    orders: {
      id: string;
      seq: Generated<number>;
      version: Generated<number>;
      /** Counts this merchant's orders from 1 to 99, and round again. */
      ticket: number;
      /** The consumer's latest order when this one was counted against their limits, if it was. */
      previousSeq: number | null;
      idempotencyKey: string;
      requestHash: Buffer;
      consumerId: string;
      consumerWalletId: string;
      consumerName: string;
      merchantId: string;
      merchantUserId: string;
      merchantWalletId: string;
      merchantName: string;
      pickupAddress: string;
      pickupLat: number | null;
      pickupLng: number | null;
      lines: StoredLine[];
      note: string | null;
      totalMinor: number;
      refundedMinor: Generated<number>;
      pickupCode: string;
      wrongCodes: Generated<number>;
      lockedUntil: Date | null;
      handOverId: string | null;
      status: Generated<OrderStatus>;
      placedAt: Date;
      /** The 12 hours for collecting count from here. */
      acceptedAt: Date | null;
      endedAt: Date | null;
      readyBy: Date | null;
      reason: string | null;
      noShowAt: Date | null;
      refundRequest: OrderRefundRequest | null;
      reportedBy: Generated<Role[]>;
      /** Its 12-hour case has been opened. */
      overdue: Generated<boolean>;
    };
    orderChanges: {
      orderId: string;
      /** The order's version after this change. */
      version: number;
      kind: ChangeKind;
      madeBy: Mover;
      /** The money that this change moved, if any. */
      amountMinor: number | null;
      madeAt: Date;
    };
    orderVersionsTold: { orderId: string; toldBy: ToldBy; version: number; expiresAt: Date };
    newOrderMails: { merchantUserId: string; placedThrough: Date; expiresAt: Date };
    orderMailProgress: { doneThrough: Date };
    dismissedMisses: { merchantUserId: string; throughSeq: number };
    orderRemovals: {
      orderId: string;
      /** The order's version after this removal, which also names its transfer. */
      version: number;
      merchantWalletId: string;
      idempotencyKey: string;
      requestHash: Buffer;
      /** How many it took off each line. */
      lines: { lineId: string; quantity: number }[];
      amountMinor: number;
    };
  }
}

export type OrderRow = Selectable<Tables['orders']>;
export type RemovalRow = Selectable<Tables['orderRemovals']>;
