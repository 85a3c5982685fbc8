/** Taking items off an order. */
import { z } from 'zod';
import { MAX_ORDER_LINES, MAX_QUANTITY } from './cart.ts';
import { IdInput, line } from './fields.ts';
import { isUnfinished } from './order-moves.ts';
import { orderChange } from './order-routes.ts';
import { awaitsRefund, REASON_MAX_LENGTH, type Order } from './orders.ts';
import { defineRoutes } from './route.ts';

export const canRemoveItems = (order: Pick<Order, 'status' | 'refundRequest'>): boolean =>
  isUnfinished(order.status) && !awaitsRefund(order);

const QUANTITY_RULE = `Use a whole number from 1 to ${MAX_QUANTITY}.`;
const Quantity = z.int(QUANTITY_RULE).min(1, QUANTITY_RULE).max(MAX_QUANTITY, QUANTITY_RULE);

const RemovedLine = z.object({
  lineId: IdInput,
  /** How many to take off. */
  quantity: Quantity,
  /** How many the sender saw left of this line. If that has changed, nothing is taken off. */
  expectedQuantityLeft: Quantity.optional(),
});

export const Removal = z.object({
  lines: z
    .array(RemovedLine)
    .min(1, 'Name something to take off.')
    .max(MAX_ORDER_LINES)
    .refine(
      lines => new Set(lines.map(({ lineId }) => lineId)).size === lines.length,
      'Name each line only once.',
    ),
  reason: line(0, REASON_MAX_LENGTH).optional(),
  /** Also marks these lines' dishes as sold out. */
  soldOut: z.boolean().optional(),
});
export type Removal = z.output<typeof Removal>;

export const removalRoutes = defineRoutes({
  removeItems: {
    ...orderChange,
    path: '/orders/:id/remove-items',
    summary: 'Takes items off an unfinished order and refunds them at once',
    access: 'merchant',
    keyed: true,
    body: Removal,
  },
});
