/** Orders that the operator may have to end: a request for a refund, and a customer who did not come. */
import { z } from 'zod';
import type { Role } from './accounts.ts';
import { line, Minor, NoFields } from './fields.ts';
import { canMove } from './order-moves.ts';
import { orderChange } from './order-routes.ts';
import {
  awaitsRefund,
  REASON_MAX_LENGTH,
  refundableMinorOf,
  type AmendmentKind,
  type Order,
} from './orders.ts';
import { defineRoutes } from './route.ts';

export const NO_SHOW_AFTER_MINUTES = 20;

export type TurnDownGround = Extract<AmendmentKind, 'items_removed' | 'pickup_moved'>;

/**
 * The changes for which the consumer may ask for their money back now. Each counts for one request,
 * so after a declined one it takes a new change. Before acceptance they simply cancel.
 */
export function groundsToTurnDown(order: Order): TurnDownGround[] {
  if (!canMove('forceRefund', order.status) || awaitsRefund(order)) {
    return [];
  }
  const grounds: TurnDownGround[] =
    order.status === 'ready' ? ['pickup_moved'] : ['items_removed', 'pickup_moved'];
  const lastAsked = order.amendments
    .map(({ kind, by }) => kind === 'refund_requested' && by === 'consumer')
    .lastIndexOf(true);
  const since = order.amendments.slice(lastAsked + 1);
  return grounds.filter(ground => since.some(({ kind }) => kind === ground));
}

/** A merchant may ask for an order that they have accepted, or to repay one that was collected. */
export const canAskRefund = (order: Order, role: Role): boolean =>
  role === 'consumer'
    ? groundsToTurnDown(order).length > 0
    : (canMove('forceRefund', order.status) || order.status === 'collected') &&
      refundableMinorOf(order) > 0 &&
      !awaitsRefund(order);

/**
 * From when a ready order can be marked as a no-show, or null if it cannot be. The consumer's time
 * starts anew when the pickup moves, and when a refund request has kept them from collecting.
 */
export function noShowAllowedFromMs(order: Order): number | null {
  if (order.status !== 'ready' || order.noShowAt || awaitsRefund(order)) {
    return null;
  }
  const starts = [
    ...order.events.filter(({ status }) => status === 'ready'),
    ...order.amendments.filter(({ kind }) => kind === 'pickup_moved' || kind === 'refund_declined'),
  ];
  return Math.max(...starts.map(({ at }) => Date.parse(at))) + NO_SHOW_AFTER_MINUTES * 60_000;
}

export const orderRefundRoutes = defineRoutes({
  requestOrderRefund: {
    ...orderChange,
    path: '/orders/:id/refund-request',
    summary: 'Asks the operator to refund an accepted or collected order',
    access: 'member',
    takesKey: true,
    body: z.object({
      reason: line(0, REASON_MAX_LENGTH).optional(),
      /** A part of a collected order. Without it, all that is left. */
      amountMinor: Minor.min(1, 'Give an amount above zero.').optional(),
      /** Whether the person saw the order as collected. If that has changed, nothing is asked. */
      expectedCollected: z.boolean().optional(),
    }),
  },
  markNoShow: {
    ...orderChange,
    path: '/orders/:id/no-show',
    summary: 'Notes that nobody came for a ready order',
    access: 'merchant',
    body: NoFields,
  },
});
