import { z } from 'zod';
import { MAX_ORDER_LINES, WantedLines } from './cart.ts';
import {
  ById,
  Id,
  IdInput,
  KeyedPageQuery,
  line,
  Minor,
  NoFields,
  pageOf,
  prose,
  SixDigits,
  Timestamp,
} from './fields.ts';
import { isUnfinished, ORDER_MOVES, OrderStatus } from './order-moves.ts';
import { defineRoutes } from './route.ts';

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
  quantity: z.int(),
});
export type OrderLine = z.output<typeof OrderLine>;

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
  status: OrderStatus,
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
  lines: z.array(OrderLine),
  events: z.array(z.object({ status: OrderStatus, at: Timestamp })),
  placedAt: Timestamp,
  updatedAt: Timestamp,
});
export type Order = z.output<typeof Order>;

/** What the platform holds for an order: all that ending it now would refund, or pay its merchant. */
export const heldMinorOf = (
  order: Pick<Order, 'status' | 'totalMinor' | 'refundedMinor'>,
): number => (isUnfinished(order.status) ? order.totalMinor - order.refundedMinor : 0);

export const OrderRequest = z.object({
  merchantId: IdInput,
  lines: WantedLines,
  note: prose(NOTE_MAX_LENGTH).nullish(),
  /** The total that the person saw. If today's differs, nothing is charged. */
  expectedTotalMinor: Minor.min(0).optional(),
});
export type OrderRequest = z.output<typeof OrderRequest>;

const move = { method: 'POST', params: ById, response: Order } as const;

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
    summary: "The caller's orders, newest first",
    access: 'member',
    query: KeyedPageQuery.extend({ stage: z.enum(['unfinished', 'finished']).optional() }),
    response: pageOf(Order),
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
    ...move,
    path: '/orders/:id/cancel',
    summary: 'Cancels an unanswered order and refunds it',
    access: ORDER_MOVES.cancel.by,
    body: NoFields,
  },
  acceptOrder: {
    ...move,
    path: '/orders/:id/accept',
    summary: 'Accepts an order, with an optional estimate',
    access: ORDER_MOVES.accept.by,
    body: z.object({ readyInMinutes: z.int().min(1).max(240).optional() }),
  },
  rejectOrder: {
    ...move,
    path: '/orders/:id/reject',
    summary: 'Rejects an order and refunds it, optionally marking its items sold out',
    access: ORDER_MOVES.reject.by,
    body: z.object({
      reason: line(0, REASON_MAX_LENGTH).optional(),
      soldOutItemIds: z.array(IdInput).max(MAX_ORDER_LINES).optional(),
    }),
  },
  readyOrder: {
    ...move,
    path: '/orders/:id/ready',
    summary: 'Marks an order ready for pickup',
    access: ORDER_MOVES.ready.by,
    body: NoFields,
  },
  collectOrder: {
    ...move,
    path: '/orders/:id/collect',
    summary: "Hands an order over against the consumer's code and pays the merchant",
    access: ORDER_MOVES.collect.by,
    body: z.object({
      code: SixDigits,
      /** A repeat succeeds too, so a device makes this up to tell its own retry from a used code. */
      handOverId: IdInput.optional(),
    }),
  },
  reportProblem: {
    ...move,
    path: '/orders/:id/problem',
    summary: 'Opens an operator case about an accepted order',
    access: 'member',
    body: z.object({ text: prose(PROBLEM_MAX_LENGTH, 1) }),
  },
});
