import { earlier, MINUTE_MS, SECOND_MS } from '../../platform/clock.ts';
import { transact } from '../../platform/context.ts';
import type { Job } from '../../platform/jobs.ts';
import { openCase } from '../cases/index.ts';
import { ANSWER_WITHIN_MS, COLLECT_WITHIN_HOURS, COLLECT_WITHIN_MS } from './deadlines.ts';
import { changeOrder } from './history.ts';
import { expireIfDue } from './transition.ts';

const BATCH_SIZE = 50;

/** Each order expires in a transaction of its own, so one that fails holds up no other refund. */
export const expireOrders: Job = {
  name: 'expire-orders',
  everyMs: SECOND_MS,
  async runBatch(ctx) {
    const due = await ctx.db
      .selectFrom('orders')
      .select('id')
      .where('status', '=', 'placed')
      .where('placedAt', '<=', earlier(ctx.clock.now(), ANSWER_WITHIN_MS))
      .orderBy('placedAt')
      .limit(BATCH_SIZE)
      .execute();
    let progressed = false;
    for (const { id } of due) {
      const handled = await transact(ctx, async tx => {
        const order = await tx.db
          .selectFrom('orders')
          .selectAll()
          .where('id', '=', id)
          .forNoKeyUpdate()
          .skipLocked()
          .executeTakeFirst();
        return order && expireIfDue(tx, order);
      }).catch(err => ctx.log.error({ err, orderId: id }, 'could not expire an order'));
      progressed ||= Boolean(handled);
    }
    return { more: progressed && due.length === BATCH_SIZE };
  },
};

export const flagOverdueOrders: Job = {
  name: 'flag-overdue-orders',
  everyMs: MINUTE_MS,
  runBatch: ctx =>
    transact(ctx, async tx => {
      const due = await tx.db
        .selectFrom('orders')
        .selectAll()
        .where('acceptedAt', '<=', earlier(tx.clock.now(), COLLECT_WITHIN_MS))
        .where('endedAt', 'is', null)
        .where('overdue', '=', false)
        .limit(BATCH_SIZE)
        .forNoKeyUpdate()
        .skipLocked()
        .execute();
      for (const order of due) {
        await changeOrder(tx, order, { kind: 'overdue', madeBy: 'clock' }, { overdue: true });
        await openCase(tx, {
          occasion: `order:${order.id}:overdue`,
          kind: 'order_overdue',
          summary: `Not collected within ${COLLECT_WITHIN_HOURS} hours of acceptance. Refund it or mark it collected.`,
          userId: order.consumerId,
          orderId: order.id,
        });
      }
      return { more: due.length === BATCH_SIZE };
    }),
};
