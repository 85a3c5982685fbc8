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
  numberInQuery,
  PAGE_SIZE,
  pageOf,
  prose,
  SixDigits,
} from './fields.ts';
import { ADDRESS_MAX_LENGTH, ReadyInMinutes } from './merchants.ts';
import { ORDER_MOVES, OrderStatus } from './order-moves.ts';
import { NOTE_MAX_LENGTH, Order, PROBLEM_MAX_LENGTH, REASON_MAX_LENGTH } from './orders.ts';
import { defineRoutes } from './route.ts';
import { SEARCH_MAX_LENGTH } from './search.ts';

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
