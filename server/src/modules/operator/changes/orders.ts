import { heldMinorOf, totalMinorOf } from '@vendor-wallet/contract';
import type { Tx } from '../../../platform/context.ts';
import { invalidField, Refusal } from '../../../platform/refusal.ts';
import { foreseeRequestedRefunds, refundOrder } from '../../disputes/index.ts';
import {
  listOverdueOrders,
  lockOrder,
  markCollected,
  waitingRequestOf,
  type OrderRow,
} from '../../orders/index.ts';
import { findOrder } from '../find.ts';
import { parseAmount, type Input } from '../input.ts';
import { countOrders, type BulkChange } from './bulk.ts';
import { money, nothingToDoUnless, shortfall, type Change } from './plan.ts';

const aboutOrder = (order: OrderRow) => ({
  subject: `order ${order.id}`,
  about: { orderId: order.id, userId: order.consumerId },
});

const lockNamedOrder = async (tx: Tx, typed: string) =>
  lockOrder(tx, 'operator', (await findOrder(tx, typed)).id);

/** Whether a command is for many orders, as its flag says, or for the one that it names. */
export function isForMany(input: Input, flag: 'requested' | 'overdue'): boolean {
  if (Boolean(input[flag]) === Boolean(input.subject)) {
    throw invalidField('order', `Give either an order or --${flag}.`);
  }
  if (input[flag] && input.amount !== undefined) {
    throw invalidField('amount', 'An amount is for one order.');
  }
  return Boolean(input[flag]);
}

async function refundOne(tx: Tx, order: OrderRow, externalRef: string, partMinor?: number) {
  const { amountMinor, shortfallMinor } = await refundOrder(tx, order.id, externalRef, partMinor);
  nothingToDoUnless(amountMinor, 'This order has been refunded in full already.');
  const before =
    order.refundedMinor > 0 ? `, on top of ${money(tx, order.refundedMinor)} refunded earlier` : '';
  const request = waitingRequestOf(order);
  const answer = request
    ? ` That answers the ${request.by}’s request for ${money(tx, request.amountMinor)}.`
    : '';
  const summary = `Refund ${money(tx, amountMinor)} of an order of ${money(tx, order.totalMinor)}${before}.${answer}${shortfall(tx, shortfallMinor)}`;
  return { summary, shortfallMinor };
}

export const refund: Change = async (tx, { subject, amount }) => {
  const partMinor = parseAmount(tx, amount);
  const order = await lockNamedOrder(tx, subject);
  return {
    ...aboutOrder(order),
    resolves: { orderId: order.id },
    repeatKey: [partMinor],
    apply: async externalRef => (await refundOne(tx, order, externalRef, partMinor)).summary,
  };
};

const changedMeanwhile = (what = 'It') =>
  new Refusal('invalid_state', `${what} changed while this ran.`);

/** Unlike `refund`, it leaves complaints open, since nobody has read them. */
export const refundRequested: BulkChange = {
  command: 'refund',
  ifNone: 'No request can be granted.',
  survey: foreseeRequestedRefunds,
  async plan(tx, order, step) {
    if (waitingRequestOf(order)?.amountMinor !== step.amountMinor) {
      throw changedMeanwhile('Its request');
    }
    return {
      ...aboutOrder(order),
      async apply(externalRef) {
        const { summary, shortfallMinor } = await refundOne(tx, order, externalRef);
        if (shortfallMinor !== step.shortfallMinor) {
          throw changedMeanwhile('Its shortfall');
        }
        return summary;
      },
    };
  },
  summarize(ctx, steps) {
    const shortfallMinor = steps.reduce((sum, step) => sum + (step.shortfallMinor ?? 0), 0);
    return `Refund ${money(ctx, totalMinorOf(steps))} of ${countOrders(steps.length)}, as asked.${shortfall(ctx, shortfallMinor)}`;
  },
};

const collecting = (tx: Tx, order: OrderRow) => ({
  ...aboutOrder(order),
  async apply(externalRef: string) {
    nothingToDoUnless(order.status !== 'collected', 'This order is collected already.');
    await markCollected(tx, order.id, externalRef);
    return `Mark the order collected, and pay the merchant ${money(tx, heldMinorOf(order))}.`;
  },
});

export const collect: Change = async (tx, { subject }) => {
  const order = await lockNamedOrder(tx, subject);
  return { ...collecting(tx, order), resolves: { orderId: order.id } };
};

export const collectOverdue: BulkChange = {
  command: 'collect',
  ifNone: 'No overdue order can be collected.',
  survey: async snapshot =>
    (await listOverdueOrders(snapshot)).map(({ order, doubt }) => ({
      order,
      amountMinor: heldMinorOf(order),
      whySkipped: doubt,
    })),
  async plan(tx, order, step) {
    if (heldMinorOf(order) !== step.amountMinor) {
      throw changedMeanwhile();
    }
    const [overdue] = await listOverdueOrders(tx, order.id);
    if (overdue?.doubt) {
      throw new Refusal('invalid_state', overdue.doubt);
    }
    return collecting(tx, order);
  },
  summarize(ctx, steps) {
    const whom = steps.length === 1 ? 'its merchant' : 'their merchants';
    const unready = steps.filter(({ order }) => order.status !== 'ready').length;
    const caution = unready > 0 ? ` That includes ${countOrders(unready)} never marked ready.` : '';
    return `Mark ${countOrders(steps.length)} collected, and pay ${money(ctx, totalMinorOf(steps))} to ${whom}.${caution}`;
  },
};
