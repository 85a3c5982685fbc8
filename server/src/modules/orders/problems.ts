import { canReportProblem, isUnfinished } from '@vendor-wallet/contract';
import { transact, type Context } from '../../platform/context.ts';
import { sha256 } from '../../platform/crypto.ts';
import { Refusal } from '../../platform/refusal.ts';
import { hasReported, openCase } from '../cases/index.ts';
import { changeOrder, type OrderWithHistory } from './history.ts';
import { noteMerchantReport } from './order-case.ts';
import { lockOrder, readOrder, type Party } from './queries.ts';

const MAX_REPORTS_A_SIDE = 5;

/** Each report reaches the operator. The same words again change nothing, so a retry is safe. */
export const reportProblem = (
  ctx: Context,
  by: Party,
  id: string,
  text: string,
): Promise<OrderWithHistory> =>
  transact(ctx, async tx => {
    const order = await lockOrder(tx, by, id);
    const report = {
      occasion: `order:${order.id}:problem:${by.role}:${sha256(text).toString('hex')}`,
      kind: 'order_problem',
      summary: `The ${by.role} reports: ${text}`,
      userId: by.userId,
      orderId: order.id,
    } as const;
    if (await hasReported(tx, report)) {
      return readOrder(tx, by, id);
    }
    if (!canReportProblem(order.status)) {
      throw new Refusal(
        'invalid_state',
        `This order is ${order.status}, so there is nothing to dispute.`,
      );
    }
    if (order.reportedBy.filter(role => role === by.role).length >= MAX_REPORTS_A_SIDE) {
      throw new Refusal(
        'limit_reached',
        `An order takes at most ${MAX_REPORTS_A_SIDE} reports from you.`,
      );
    }
    const joinsOrderCase = by.role === 'merchant' && isUnfinished(order.status);
    await (joinsOrderCase ? noteMerchantReport(tx, order, report) : openCase(tx, report));
    const reportedBy = [...order.reportedBy, by.role];
    return changeOrder(tx, order, { kind: 'problem_reported', madeBy: by.role }, { reportedBy });
  });
