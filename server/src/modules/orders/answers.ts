import type { routes } from '@vendor-wallet/contract';
import type { z } from 'zod';
import { hint } from '../../platform/bus.ts';
import { invalidField } from '../../platform/refusal.ts';
import { markSoldOut, resetMissedOrders } from '../merchants/index.ts';
import { readyByIn } from './deadlines.ts';
import type { MoveStep } from './transition.ts';

export const accepting =
  ({ readyInMinutes }: z.output<typeof routes.acceptOrder.body>): MoveStep =>
  async (tx, order) => {
    const { prepMinutes } = await resetMissedOrders(tx, order.merchantId);
    const minutes = readyInMinutes ?? prepMinutes;
    return { readyBy: minutes ? readyByIn(minutes, tx.clock.now()) : null };
  };

export const rejecting =
  ({ reason, soldOutItemIds = [] }: z.output<typeof routes.rejectOrder.body>): MoveStep =>
  async (tx, order) => {
    if (!soldOutItemIds.every(id => order.lines.some(line => line.menuItemId === id))) {
      throw invalidField('soldOutItemIds', 'Name only items of this order.');
    }
    await resetMissedOrders(tx, order.merchantId);
    if (soldOutItemIds.length > 0) {
      await markSoldOut(tx, order.merchantId, soldOutItemIds);
      hint(tx, order.merchantUserId, 'stall');
    }
    return { reason: reason || null };
  };
