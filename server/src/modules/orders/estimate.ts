import { awaitsRefund, type routes } from '@vendor-wallet/contract';
import type { z } from 'zod';
import { MINUTE_MS } from '../../platform/clock.ts';
import type { Context } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import { refuseEndlessChanges } from './change-limit.ts';
import { readyByIn } from './deadlines.ts';
import { changeOrder, type OrderWithHistory } from './history.ts';
import { readOrder, type Party } from './queries.ts';
import { refundAwaited } from './refund-request.ts';
import { withLockedOrder } from './transition.ts';

const minuteOf = (moment: Date) => Math.floor(moment.getTime() / MINUTE_MS);

/** People see an estimate to the minute, so a repeat within that minute changes nothing. */
export const setEstimate = (
  ctx: Context,
  { by, id, body }: { by: Party; id: string; body: z.output<typeof routes.setEstimate.body> },
): Promise<OrderWithHistory> =>
  withLockedOrder<OrderWithHistory>(ctx, { by, id }, async (tx, order) => {
    if (order.status !== 'accepted') {
      return new Refusal(
        'invalid_state',
        `This order is ${order.status}. Only one that is being prepared has an estimate.`,
      );
    }
    if (awaitsRefund(order)) {
      return refundAwaited();
    }
    const readyBy = readyByIn(body.readyInMinutes, tx.clock.now());
    const current = await readOrder(tx, by, id);
    if (order.readyBy && minuteOf(order.readyBy) === minuteOf(readyBy)) {
      return current;
    }
    refuseEndlessChanges(current, 'estimate', ['estimate_changed']);
    return changeOrder(tx, order, { kind: 'estimate_changed', madeBy: 'merchant' }, { readyBy });
  });
