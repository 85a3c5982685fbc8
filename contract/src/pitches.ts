/** Where a merchant stands, and where its orders are collected. */
import { NoFields } from './fields.ts';
import { orderChange } from './orders.ts';
import { defineRoutes } from './route.ts';

export const pitchRoutes = defineRoutes({
  movePickup: {
    ...orderChange,
    path: '/orders/:id/move-pickup',
    summary: "Moves an unfinished order's pickup to where its merchant is now",
    access: 'merchant',
    body: NoFields,
  },
});
