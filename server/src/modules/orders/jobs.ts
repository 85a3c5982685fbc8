import { sql } from 'kysely';
import { earlier, MINUTE_MS, SECOND_MS } from '../../platform/clock.ts';
import { rowJob } from '../../platform/jobs/index.ts';
import { ANSWER_WITHIN_MS, COLLECT_WITHIN_HOURS } from './deadlines.ts';
import { changeOrder } from './history.ts';
import { noteUncollected } from './order-case.ts';
import { overdueOrders } from './overdue.ts';
import { AWAITS_REFUND } from './refund-request.ts';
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
  due: ctx =>
    overdueOrders(ctx)
      .where('overdue', '=', false)
      // Such an order has a case already, and comes up here if its refund is declined.
      .where(sql<boolean>`(${AWAITS_REFUND}) is not true`)
      .limit(BATCH_SIZE),
  async handle(tx, orders) {
    for (const order of orders) {
      await changeOrder(tx, order, { kind: 'overdue', madeBy: 'clock' }, { overdue: true });
      await noteUncollected(
        tx,
        order,
        `Not collected within ${COLLECT_WITHIN_HOURS} hours of acceptance. Refund it or mark it collected.`,
      );
    }
  },
});
