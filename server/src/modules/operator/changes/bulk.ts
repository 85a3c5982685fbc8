/**
 * A change to many orders. Its preview only reads, and each order then has a short transaction and a
 * line on the trail of its own. So it holds up no trade, and a run that is cut short can be run again.
 */
import pLimit, { type LimitFunction } from 'p-limit';
import { transact, type Context, type Tx } from '../../../platform/context.ts';
import { isUnreachable } from '../../../platform/database/index.ts';
import { Refusal } from '../../../platform/refusal.ts';
import { inSnapshot } from '../../../platform/snapshot.ts';
import { lockOrder, numberOf, type OrderRow } from '../../orders/index.ts';
import type { Input } from '../input.ts';
import type { Progress } from '../progress.ts';
import { actionOf, carryOut, refuseIfFiguresMoved, type Outcome } from './perform.ts';
import type { Plan } from './plan.ts';

/** What is to happen to one order. */
export interface Step {
  order: OrderRow;
  amountMinor: number;
  shortfallMinor?: number;
  /** Why it is left alone, if it is. */
  whySkipped?: string;
  /** The error that undid it, if one did. */
  whyFailed?: string;
}

export interface BulkChange {
  /** The command for one order, under which the trail files each. */
  command: string;
  survey(snapshot: Tx): Promise<Step[]>;
  /** Takes the order as it is under its lock, and refuses if the step no longer fits. */
  plan(tx: Tx, order: OrderRow, step: Step): Promise<Plan>;
  /** Sums up one step or more. */
  summarize(ctx: Context, steps: Step[]): string;
  ifNone: string;
}

const MERCHANTS_AT_ONCE = 3;

export const countOrders = (count: number) => `${count} ${count === 1 ? 'order' : 'orders'}`;

const rowOf = ({ order, amountMinor }: Step) => ({
  id: order.id,
  number: numberOf(order),
  merchant: order.merchantName,
  status: order.status,
  amountMinor,
});

function reportOn(ctx: Context, bulk: BulkChange, steps: Step[], outcome: Outcome['outcome']) {
  const taken = steps.filter(step => !step.whySkipped && !step.whyFailed);
  const skipped = steps.filter(step => step.whySkipped);
  const failed = steps.filter(step => step.whyFailed);
  const sentences = [
    taken.length > 0 ? bulk.summarize(ctx, taken) : failed.length === 0 && bulk.ifNone,
    skipped.length > 0 && `Skip ${countOrders(skipped.length)}.`,
    failed.length > 0 && `An error left ${countOrders(failed.length)} unchanged.`,
  ];
  return {
    outcome: failed.length > 0 ? 'incomplete' : taken.length > 0 ? outcome : 'unchanged',
    summary: sentences.filter(Boolean).join(' '),
    orders: taken.map(step => ({ ...rowOf(step), shortfallMinor: step.shortfallMinor || null })),
    skipped: skipped.map(step => ({ ...rowOf(step), why: step.whySkipped })),
    failed: failed.map(step => ({ ...rowOf(step), why: step.whyFailed })),
  };
}

function stoppedBy(ctx: Context, step: Step, err: unknown): Step {
  if (err instanceof Refusal) {
    return { ...step, whySkipped: err.message };
  }
  if (err instanceof Error && isUnreachable(err)) {
    throw err;
  }
  ctx.log.error({ err, orderId: step.order.id }, 'an order was left out of a bulk change');
  return { ...step, whyFailed: String(err) };
}

/** One merchant's orders share a wallet, so they go one by one, as the preview counted on. */
function inTurns(take: (step: Step) => Promise<Step>) {
  const overall = pLimit(MERCHANTS_AT_ONCE);
  const byMerchant = new Map<string, LimitFunction>();
  return (step: Step) => {
    const ofItsMerchant = byMerchant.get(step.order.merchantId) ?? pLimit(1);
    byMerchant.set(step.order.merchantId, ofItsMerchant);
    return ofItsMerchant(() => overall(take, step));
  };
}

export async function performBulk(
  ctx: Context,
  bulk: BulkChange,
  input: Input,
  progress: Progress,
) {
  const action = actionOf(bulk.command, input);
  const steps = await inSnapshot(ctx, snapshot => bulk.survey(snapshot));
  const preview = reportOn(ctx, bulk, steps, 'preview');
  if (input.preview || preview.outcome === 'unchanged') {
    return preview;
  }
  refuseIfFiguresMoved(input, preview.summary);

  let tried = 0;
  async function take(step: Step): Promise<Step> {
    if (step.whySkipped) {
      return step;
    }
    progress(`Order ${++tried} of ${preview.orders.length}`);
    try {
      await transact(ctx, async tx => {
        const order = await lockOrder(tx, 'operator', step.order.id);
        await carryOut(tx, await bulk.plan(tx, order, step), action);
      });
      return step;
    } catch (err) {
      return stoppedBy(ctx, step, err);
    }
  }
  const results = await Promise.all(steps.map(inTurns(take)));
  return reportOn(ctx, bulk, results, 'done');
}
