import { z } from 'zod';
import { totalOf } from './cart.ts';
import { Id, Minor, Timestamp } from './fields.ts';
import { isUnfinished, Mover, OrderStatus } from './order-moves.ts';

export const NOTE_MAX_LENGTH = 200;
export const REASON_MAX_LENGTH = 200;
export const PROBLEM_MAX_LENGTH = 500;
export const ANSWER_WITHIN_MINUTES = 10;
export const EXPIRIES_TO_CLOSE = 3;

export const OrderLine = z.object({
  id: Id,
  orderId: Id,
  menuItemId: Id,
  nameSnapshot: z.string(),
  unitPriceMinor: Minor,
  /** As paid. */
  quantity: z.int(),
  /** How many of those the merchant has taken off, and refunded. */
  removedQuantity: z.int(),
  /** Why, as last given. */
  removedReason: z.string().nullable(),
});
export type OrderLine = z.output<typeof OrderLine>;

export const quantityLeftOf = (ordered: Pick<OrderLine, 'quantity' | 'removedQuantity'>): number =>
  ordered.quantity - ordered.removedQuantity;

/** What is to be cooked and handed over: the lines with something left, each at that quantity. */
export const linesLeftOf = ({ lines }: Pick<Order, 'lines'>): OrderLine[] =>
  lines
    .map(ordered => ({ ...ordered, quantity: quantityLeftOf(ordered), removedQuantity: 0 }))
    .filter(({ quantity }) => quantity > 0);

/** What the order costs without the items that were taken off, and so what collecting it earns. */
export const priceLeftMinorOf = (order: Pick<Order, 'lines'>): number =>
  totalOf(linesLeftOf(order));

/** What can happen to an order, in sight of both sides, without changing its status. */
export const AmendmentKind = z.enum([
  'items_removed',
  'estimate_changed',
  'pickup_moved',
  /** The pickup's address was reworded, and its pin stayed. */
  'address_corrected',
  'no_show',
  'refund_requested',
  'refund_declined',
  /** In whole or in part, after it was collected. */
  'refunded',
]);
export type AmendmentKind = z.output<typeof AmendmentKind>;

export const Amendment = z.object({
  kind: AmendmentKind,
  by: Mover,
  /** What it sent back to the consumer, if anything. */
  amountMinor: Minor.nullable(),
  at: Timestamp,
});
export type Amendment = z.output<typeof Amendment>;

export const OrderRefundRequest = z.object({
  by: Mover.extract(['consumer', 'merchant']),
  status: z.enum(['waiting', 'granted', 'declined']),
  amountMinor: Minor,
  reason: z.string().nullable(),
  requestedAt: Timestamp,
});
export type OrderRefundRequest = z.output<typeof OrderRefundRequest>;

export const Order = z.object({
  id: Id,
  /** Short enough to call out, such as `B42`. */
  number: z.string(),
  /** 1 when placed, and one more with every change. Of two copies, the higher is the newer. */
  version: z.int(),
  consumerId: Id,
  consumerName: z.string(),
  merchantId: Id,
  merchantName: z.string(),
  pickupAddress: z.string(),
  /** Null for an order from before pins were kept, and once its merchant's account is deleted. */
  pickupLat: z.number().nullable(),
  pickupLng: z.number().nullable(),
  status: OrderStatus,
  /** As paid. */
  totalMinor: Minor,
  /** How much of the total went back to the consumer. */
  refundedMinor: Minor,
  note: z.string().nullable(),
  /** Only in answers to the consumer. */
  pickupCode: z.string().optional(),
  /** Wrong codes that may still be entered before the lock. */
  attemptsLeft: z.int(),
  lockedUntil: Timestamp.nullable(),
  /** What the request that collected it sent as `handOverId`. */
  handOverId: Id.nullable(),
  /** When the order expires if it is still `placed`. */
  expiresAt: Timestamp,
  /** The merchant's estimate. */
  readyBy: Timestamp.nullable(),
  /** Why it was rejected. */
  reason: z.string().nullable(),
  /** Whether the caller has reported a problem with it. */
  problemReported: z.boolean(),
  /** The latest request to refund it. */
  refundRequest: OrderRefundRequest.nullable(),
  /** When the merchant noted that nobody came. Its code still collects it. */
  noShowAt: Timestamp.nullable(),
  lines: z.array(OrderLine),
  /** Its changes of status, oldest first. */
  events: z.array(z.object({ status: OrderStatus, at: Timestamp })),
  /** Its other changes, oldest first. */
  amendments: z.array(Amendment),
  placedAt: Timestamp,
  updatedAt: Timestamp,
});
export type Order = z.output<typeof Order>;

/** What a refund of the whole order would send back now. */
export const refundableMinorOf = (order: Pick<Order, 'totalMinor' | 'refundedMinor'>): number =>
  order.totalMinor - order.refundedMinor;

/** What the platform holds for an order: all that ending it now would refund, or pay its merchant. */
export const heldMinorOf = (
  order: Pick<Order, 'status' | 'totalMinor' | 'refundedMinor'>,
): number => (isUnfinished(order.status) ? refundableMinorOf(order) : 0);

/** Until the operator answers, such an order is neither cooked nor handed over. */
export const awaitsRefund = (order: Pick<Order, 'refundRequest'>): boolean =>
  order.refundRequest?.status === 'waiting';

/** Unfinished, and not set aside as a no-show or for a refund. */
export const isOnWorkingList = (order: Pick<Order, 'status' | 'noShowAt' | 'refundRequest'>) =>
  isUnfinished(order.status) && !order.noShowAt && !awaitsRefund(order);
