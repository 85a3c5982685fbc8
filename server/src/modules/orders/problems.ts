import { canReportProblem } from '@vendor-wallet/contract';
import { transact, type Context } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import { openCase } from '../cases/index.ts';
import { lockOrder, updateOrder, type Party } from './queries.ts';
import type { OrderRow } from './tables.ts';

/** Opens one operator case for each side that reports. Reporting again changes nothing. */
export const reportProblem = (
  ctx: Context,
  by: Party,
  id: string,
  text: string,
): Promise<OrderRow> =>
  transact(ctx, async tx => {
    const order = await lockOrder(tx, by, id);
    if (order.reportedBy.includes(by.role)) {
      return order;
    }
    if (!canReportProblem(order.status)) {
      throw new Refusal(
        'invalid_state',
        `This order is ${order.status}, so there is nothing to dispute.`,
      );
    }
    await openCase(tx, {
      occasion: `order:${id}:problem:${by.role}`,
      kind: 'order_problem',
      summary: `The ${by.role} reports: ${text}`,
      userId: by.userId,
      orderId: id,
    });
    return updateOrder(tx, id, { reportedBy: [...order.reportedBy, by.role] });
  });
