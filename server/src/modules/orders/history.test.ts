import { routes } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { outcomesOf, sharedMarket } from '../../../test/support/market.ts';
import { transact } from '../../platform/context.ts';
import { refundOrder } from '../disputes/index.ts';
import { changeOrder } from './history.ts';
import { readOrder } from './queries.ts';
import { moveOrder } from './transition.ts';

const market = sharedMarket({ at: '2030-06-03T17:00:00Z' });

async function newOrder(until) {
  const consumer = await market.consumer({ balanceMinor: 900 });
  const merchant = await market.merchant();
  const order = await market.order(consumer, merchant, { until });
  const wrongCode = order.pickupCode.replace(/\d/, digit => 9 - digit);
  const collect = code => merchant.call(routes.collectOrder, { params: order, body: { code } });
  return { consumer, merchant, order, wrongCode, collect };
}

test('every change raises the version and records what, who, how much and when', async () => {
  const { consumer, merchant, order, wrongCode, collect } = await newOrder('placed');
  const params = { id: order.id };
  const steps = [
    () => merchant.call(routes.acceptOrder, { params }),
    () => consumer.call(routes.reportProblem, { params, body: { text: 'It is late.' } }),
    () => merchant.call(routes.readyOrder, { params }),
    () => outcomesOf([collect(wrongCode)]),
    () => collect(order.pickupCode),
    () => refundOrder(market.ctx, order.id, 'case:1', 200),
  ];
  const versions = [order.version];
  for (const step of steps) {
    await market.advance(60);
    await step();
    versions.push((await consumer.call(routes.getOrder, { params })).version);
  }

  expect(versions).toEqual([1, 2, 3, 4, 5, 6, 7]);
  const minuteOf = time => (Date.parse(time) - Date.parse(order.placedAt)) / 60_000;
  const { history } = await readOrder(market.ctx, 'operator', order.id);
  expect(history.map(row => [row.kind, row.madeBy, row.amountMinor, minuteOf(row.madeAt)])).toEqual(
    [
      ['accepted', 'merchant', null, 1],
      ['problem_reported', 'consumer', null, 2],
      ['ready', 'merchant', null, 3],
      ['wrong_code', 'merchant', null, 4],
      ['collected', 'merchant', 900, 5],
      ['refunded', 'operator', 200, 6],
    ],
  );
  const [{ events }] = (await merchant.call(routes.listOrders)).items;
  expect(events.map(({ status, at }) => [status, minuteOf(at)])).toEqual([
    ['placed', 0],
    ['accepted', 1],
    ['ready', 3],
    ['collected', 5],
  ]);
});

test('a move sent five times at once is one change, and each answer is the order as it then is', async () => {
  const { merchant, order } = await newOrder('placed');
  const accept = () => merchant.call(routes.acceptOrder, { params: order });
  const answers = await Promise.all(Array.from({ length: 5 }, accept));
  const afterwards = await merchant.call(routes.getOrder, { params: order });
  expect(afterwards).toMatchObject({ version: 2, events: { length: 2 } });
  expect(answers).toEqual(Array(5).fill(afterwards));
});

test('only the one whom the table of moves names can make a move, whatever the way in', async () => {
  const { consumer, order } = await newOrder('ready');
  const by = { userId: consumer.user.id, role: 'consumer' };
  for (const attempt of [
    { by, move: 'forceRefund' },
    { by: 'operator', move: 'collect' },
  ]) {
    await expect(moveOrder(market.ctx, { id: order.id, ...attempt })).rejects.toMatchObject({
      problem: { code: 'forbidden' },
    });
  }
  expect(await consumer.call(routes.getOrder, { params: order })).toEqual(order);
});

test('the database refuses a change to an out-of-date copy, and any edit of the history', async () => {
  const { merchant, order } = await newOrder('accepted');
  const stale = await readOrder(market.ctx, 'operator', order.id);
  await merchant.call(routes.readyOrder, { params: order });
  const flag = tx =>
    changeOrder(tx, stale, { kind: 'overdue', madeBy: 'clock' }, { overdue: true });
  await expect(transact(market.ctx, flag)).rejects.toThrow('one_change_per_version');
  await expect(sql`delete from order_changes`.execute(market.db)).rejects.toThrow('append-only');
});
