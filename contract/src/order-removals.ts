/** Taking items off an order. */
import { z } from 'zod';
import { MAX_ORDER_LINES, MAX_QUANTITY } from './cart.ts';
import { IdInput, line } from './fields.ts';
import { orderChange, REASON_MAX_LENGTH } from './orders.ts';
import { defineRoutes } from './route.ts';

export const removalRoutes = defineRoutes({
  removeItems: {
    ...orderChange,
    path: '/orders/:id/remove-items',
    summary: 'Takes items off an unfinished order and refunds them at once',
    access: 'merchant',
    keyed: true,
    body: z.object({
      lines: z
        .array(z.object({ lineId: IdInput, quantity: z.int().min(1).max(MAX_QUANTITY) }))
        .min(1)
        .max(MAX_ORDER_LINES),
      reason: line(0, REASON_MAX_LENGTH).optional(),
      soldOut: z.boolean().optional(),
    }),
  },
});
