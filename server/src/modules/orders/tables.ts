import type { OrderLine, OrderStatus, Role } from '@vendor-wallet/contract';

export interface OrderRow {
  id: string;
  seq: number;
  /** Counts this merchant's orders from 1 to 99, and round again. */
  ticket: number;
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
  lines: Omit<OrderLine, 'orderId'>[];
  note: string | null;
  totalMinor: number;
  refundedMinor: number;
  pickupCode: string;
  wrongCodes: number;
  lockedUntil: Date | null;
  handOverId: string | null;
  status: OrderStatus;
  placedAt: Date;
  acceptedAt: Date | null;
  readyAt: Date | null;
  endedAt: Date | null;
  readyBy: Date | null;
  reason: string | null;
  reportedBy: Role[];
  /** Its 12-hour case has been opened. */
  overdue: boolean;
}

declare module '../../platform/database/index.ts' {
  interface Tables {
    orders: OrderRow;
  }
}
