/** Orders that the operator may have to end: a request for a refund, and a customer who did not come. */
import { z } from 'zod';
import { line, Minor, NoFields } from './fields.ts';
import { orderChange, REASON_MAX_LENGTH } from './orders.ts';
import { defineRoutes } from './route.ts';

export const orderRefundRoutes = defineRoutes({
  requestOrderRefund: {
    ...orderChange,
    path: '/orders/:id/refund-request',
    summary: 'Asks the operator to refund an accepted or collected order',
    access: 'member',
    takesKey: true,
    body: z.object({
      reason: line(0, REASON_MAX_LENGTH).optional(),
      amountMinor: Minor.optional(),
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
