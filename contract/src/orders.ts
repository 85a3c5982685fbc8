import { z } from 'zod';
import { MAX_ORDER_LINES, totalOf, WantedLines } from './cart.ts';
import {
  ById,
  Id,
  IdInput,
  KeyedPageQuery,
  line,
  Minor,
  NoFields,
  numberInQuery,
  PAGE_SIZE,
  pageOf,
  prose,
  SixDigits,
  Timestamp,
} from './fields.ts';
import { ADDRESS_MAX_LENGTH, ReadyInMinutes } from './merchants.ts';
import { isUnfinished, Mover, ORDER_MOVES, OrderStatus } from './order-moves.ts';
import { defineRoutes } from './route.ts';
import { SEARCH_MAX_LENGTH } from './search.ts';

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

/** What the platform holds for an order: all that ending it now would refund, or pay its merchant. */
export const heldMinorOf = (
  order: Pick<Order, 'status' | 'totalMinor' | 'refundedMinor'>,
): number => (isUnfinished(order.status) ? order.totalMinor - order.refundedMinor : 0);

/** Until the operator answers, such an order is neither cooked nor handed over. */
export const awaitsRefund = (order: Pick<Order, 'refundRequest'>): boolean =>
  order.refundRequest?.status === 'waiting';

/** Unfinished, and not set aside as a no-show or for a refund. */
export const isOnWorkingList = (order: Pick<Order, 'status' | 'noShowAt' | 'refundRequest'>) =>
  isUnfinished(order.status) && !order.noShowAt && !awaitsRefund(order);

export const OrderRequest = z.object({
  merchantId: IdInput,
  lines: WantedLines,
  note: prose(NOTE_MAX_LENGTH).nullish(),
  /** The total that the person saw. If today's differs, nothing is charged. */
  expectedTotalMinor: Minor.min(0).optional(),
  /** The same for the place. */
  expectedPickupAddress: line(1, ADDRESS_MAX_LENGTH).optional(),
});
export type OrderRequest = z.output<typeof OrderRequest>;

export const MISSED_ORDERS_DAYS = 7;

export const MissedOrders = z.object({ count: z.int(), latestId: Id.nullable() });
export type MissedOrders = z.output<typeof MissedOrders>;

/** What every route that changes an order has in common. */
export const orderChange = { method: 'POST', params: ById, response: Order } as const;

export const orderRoutes = defineRoutes({
  placeOrder: {
    method: 'POST',
    path: '/orders',
    summary: 'Pays for an order from the wallet and holds the money',
    access: 'consumer',
    keyed: true,
    creates: true,
    body: OrderRequest,
    response: Order,
  },
  listOrders: {
    method: 'GET',
    path: '/orders',
    summary:
      "The caller's orders, newest first; with `key`, the one that it placed or took items off",
    access: 'member',
    query: KeyedPageQuery.extend({
      stage: z.enum(['unfinished', 'finished']).optional(),
      status: OrderStatus.optional(),
      /** An order's number, with or without its letter, or part of the other side's name. */
      q: line(0, SEARCH_MAX_LENGTH).optional(),
      /** For a page of fewer orders than usual. */
      limit: numberInQuery(z.number().int().min(1).max(PAGE_SIZE)).optional(),
    }),
    response: pageOf(Order),
  },
  getMissedOrders: {
    method: 'GET',
    path: '/missed-orders',
    summary: `The caller's orders that expired in the last ${MISSED_ORDERS_DAYS} days and were not dismissed`,
    access: 'merchant',
    response: MissedOrders,
  },
  dismissMissedOrders: {
    method: 'POST',
    path: '/orders/:id/dismiss-missed',
    summary: 'Stops counting an expired order, and those before it, as missed',
    access: 'merchant',
    params: ById,
    body: NoFields,
    response: MissedOrders,
  },
  getOrder: {
    method: 'GET',
    path: '/orders/:id',
    summary: "One of the caller's orders",
    access: 'member',
    params: ById,
    response: Order,
  },
  cancelOrder: {
    ...orderChange,
    path: '/orders/:id/cancel',
    summary: 'Cancels an unanswered order and refunds it',
    access: ORDER_MOVES.cancel.by,
    body: NoFields,
  },
  acceptOrder: {
    ...orderChange,
    path: '/orders/:id/accept',
    summary: 'Accepts an order, with an optional estimate',
    access: ORDER_MOVES.accept.by,
    body: z.object({ readyInMinutes: ReadyInMinutes.optional() }),
  },
  rejectOrder: {
    ...orderChange,
    path: '/orders/:id/reject',
    summary: 'Rejects an order and refunds it, optionally marking its items sold out',
    access: ORDER_MOVES.reject.by,
    body: z.object({
      reason: line(0, REASON_MAX_LENGTH).optional(),
      soldOutItemIds: z.array(IdInput).max(MAX_ORDER_LINES).optional(),
    }),
  },
  readyOrder: {
    ...orderChange,
    path: '/orders/:id/ready',
    summary: 'Marks an order ready for pickup',
    access: ORDER_MOVES.ready.by,
    body: NoFields,
  },
  collectOrder: {
    ...orderChange,
    path: '/orders/:id/collect',
    summary: "Hands an order over against the consumer's code and pays the merchant",
    access: ORDER_MOVES.collect.by,
    body: z.object({
      code: SixDigits,
      /** A repeat succeeds too, so a device makes this up to tell its own retry from a used code. */
      handOverId: IdInput.optional(),
    }),
  },
  setEstimate: {
    ...orderChange,
    path: '/orders/:id/estimate',
    summary: 'Says when an accepted order will be ready, in minutes from now',
    access: 'merchant',
    body: z.object({ readyInMinutes: ReadyInMinutes }),
  },
  reportProblem: {
    ...orderChange,
    path: '/orders/:id/problem',
    summary: 'Opens an operator case about an accepted order',
    access: 'member',
    body: z.object({ text: prose(PROBLEM_MAX_LENGTH, 1) }),
  },
});
