import { earlier, MINUTE_MS, SECOND_MS } from '../../platform/clock.ts';
import { rowJob } from '../../platform/jobs/index.ts';
import { openCase } from '../cases/index.ts';
import { ANSWER_WITHIN_MS, COLLECT_WITHIN_HOURS, COLLECT_WITHIN_MS } from './deadlines.ts';
import { changeOrder } from './history.ts';
import { expireIfDue } from './transition.ts';

const BATCH_SIZE = 50;

export const expireOrders = rowJob({
  name: 'expire-orders',
  everyMs: SECOND_MS,
  // Several orders in one transaction would lock merchants and wallets out of order.
  batchesAtOnce: 0,
  due: ({ db, clock }) =>
    db
      .selectFrom('orders')
      .selectAll()
      .where('status', '=', 'placed')
      .where('placedAt', '<=', earlier(clock.now(), ANSWER_WITHIN_MS))
      .orderBy('placedAt')
      .limit(BATCH_SIZE),
  async handle(tx, orders) {
    for (const order of orders) {
      await expireIfDue(tx, order);
    }
  },
});

export const flagOverdueOrders = rowJob({
  name: 'flag-overdue-orders',
  everyMs: MINUTE_MS,
  batchesAtOnce: 1,
  due: ({ db, clock }) =>
    db
      .selectFrom('orders')
      .selectAll()
      .where('acceptedAt', '<=', earlier(clock.now(), COLLECT_WITHIN_MS))
      .where('endedAt', 'is', null)
      .where('overdue', '=', false)
      .limit(BATCH_SIZE),
  async handle(tx, orders) {
    for (const order of orders) {
      await changeOrder(tx, order, { kind: 'overdue', madeBy: 'clock' }, { overdue: true });
      await openCase(tx, {
        occasion: `order:${order.id}:overdue`,
        kind: 'order_overdue',
        summary: `Not collected within ${COLLECT_WITHIN_HOURS} hours of acceptance. Refund it or mark it collected.`,
        userId: order.consumerId,
        orderId: order.id,
      });
    }
  },
});
