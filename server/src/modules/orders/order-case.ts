/**
 * An unfinished order has one case for its merchant's reports, a no-show and the 12 hours. Whichever
 * comes first opens it. A consumer's complaint has its own, which outlives the order.
 */
import type { Tx } from '../../platform/context.ts';
import { addToCase, findOpenCase, openCase, resolveCases, type NewCase } from '../cases/index.ts';
import type { OrderWithHistory } from './history.ts';
import type { ChangeKind, OrderRow } from './tables.ts';

const uncollected = (order: OrderRow) => ({ orderId: order.id, kind: 'order_overdue' }) as const;

const reportedByMerchant = (order: OrderRow) =>
  ({ orderId: order.id, kind: 'order_problem', userId: order.merchantUserId }) as const;

const findCaseOf = async (tx: Tx, order: OrderRow) =>
  (await findOpenCase(tx, uncollected(order))) ?? findOpenCase(tx, reportedByMerchant(order));

/** Takes a locked order. From here on its case cannot be resolved while the order holds money. */
export async function noteUncollected(tx: Tx, order: OrderRow, summary: string): Promise<void> {
  const standing = await findCaseOf(tx, order);
  const occasion = `order:${order.id}:overdue`;
  await (standing
    ? addToCase(tx, standing, summary, { kind: 'order_overdue' })
    : openCase(tx, { ...uncollected(order), occasion, summary, userId: order.consumerId }));
}

/** Takes a locked order. The case becomes the merchant's, so that their words go with their account. */
export async function noteMerchantReport(tx: Tx, order: OrderRow, report: NewCase): Promise<void> {
  const standing = await findCaseOf(tx, order);
  await (standing
    ? addToCase(tx, standing, report.summary, { userId: order.merchantUserId })
    : openCase(tx, report));
}

const OPENS_A_CASE: ChangeKind[] = ['no_show', 'overdue', 'refund_requested'];

/**
 * Takes an order that has just ended, and closes the cases about what it held. A report alone still
 * wants reading. Most orders never had a case, and cost no statement.
 */
export async function closeCasesOf(tx: Tx, { id, status, history }: OrderWithHistory) {
  if (history.some(({ kind }) => OPENS_A_CASE.includes(kind))) {
    const resolution = status === 'collected' ? 'It was collected.' : 'It was refunded.';
    await resolveCases(tx, { orderId: id, kinds: ['order_overdue', 'order_refund'] }, resolution);
  }
}
