import { routes } from '@vendor-wallet/contract';
import { describe, expect, test } from 'vitest';
import { onPostgres } from '../../../test/support/databases.ts';
import { balanceOf, entriesOf, outcomesOf, sharedMarket } from '../../../test/support/market.ts';
import { orderWithParties } from '../../../test/support/order-parties.ts';
import { runToEnd } from '../../platform/jobs/index.ts';
import { refundOrder } from '../disputes/index.ts';
import { expireOrders } from './jobs.ts';

const market = sharedMarket({ at: '2030-03-04T08:00:00Z' });
const REFUNDED = [
  ['topup', 5000],
  ['purchase', -900],
  ['refund', 900],
];

async function anOrder(until) {
  const { consumer, merchant, order, by } = await orderWithParties(market, until);
  return {
    consumer,
    merchant,
    order,
    read: by(consumer, routes.getOrder),
    cancel: by(consumer, routes.cancelOrder),
    accept: by(merchant, routes.acceptOrder),
    reject: by(merchant, routes.rejectOrder),
    ready: by(merchant, routes.readyOrder),
    report: by(consumer, routes.reportProblem),
    collect: (code = order.pickupCode) => by(merchant, routes.collectOrder)({ code }),
    wrongCode: order.pickupCode === '111111' ? '222222' : '111111',
    cases: () =>
      market.db.selectFrom('cases').selectAll().where('orderId', '=', order.id).execute(),
  };
}

describe('moves', () => {
  test('the merchant is paid at collection, once, and never sees the code', async () => {
    const { consumer, merchant, order, accept, ready, collect } = await anOrder();
    await consumer.call(routes.updateMe, { body: { phone: '+1 512 555 0100' } });
    const answers = [await accept({ readyInMinutes: 5 }), await ready()];
    expect(Date.parse(answers[0].readyBy) - Date.parse(order.placedAt)).toBe(300_000);
    expect(await balanceOf(merchant)).toBe(0);

    answers.push(await collect(), await collect());
    expect(answers[3].events.map(event => event.status)).toEqual([
      'placed',
      'accepted',
      'ready',
      'collected',
    ]);
    expect(await entriesOf(merchant)).toEqual([['sale', 900]]);

    answers.push(await merchant.call(routes.listOrders), await merchant.call(routes.listEntries));
    for (const secret of ['pickupCode', `"${order.pickupCode}"`, consumer.email, '555 0100']) {
      expect(JSON.stringify(answers)).not.toContain(secret);
    }
  });

  test('rejecting twice refunds once, gives the reason and can mark the item sold out', async () => {
    const { consumer, merchant, reject } = await anOrder();
    await reject({ reason: 'Out of tortillas', soldOutItemIds: [merchant.menu[0].id] });
    expect(await reject()).toMatchObject({
      status: 'rejected',
      reason: 'Out of tortillas',
      refundedMinor: 900,
    });
    expect(await entriesOf(consumer)).toEqual(REFUNDED);
    expect(
      (await consumer.call(routes.getMerchant, { params: merchant.profile })).menu[0].available,
    ).toBe(false);
  });

  test('cancel, then accept, is refused with one refund', async () => {
    const { consumer, cancel, accept } = await anOrder();
    await cancel();
    await expect(accept()).rejects.toMatchObject({ code: 'invalid_state' });
    expect(await entriesOf(consumer)).toEqual(REFUNDED);
  });

  test('no step can be skipped or undone', async () => {
    const [placed, accepted] = [await anOrder(), await anOrder('accepted')];
    expect(
      await outcomesOf([
        placed.ready(),
        placed.collect(),
        accepted.collect(),
        accepted.cancel(),
        accepted.reject(),
      ]),
    ).toEqual(Array(5).fill('invalid_state'));
  });

  test('lists tell unfinished orders from finished ones', async () => {
    const { consumer, merchant, order } = await anOrder('collected');
    const open = await market.order(consumer, merchant, { until: 'ready' });
    const ids = async stage =>
      (await merchant.call(routes.listOrders, { query: { stage } })).items.map(({ id }) => id);
    expect([await ids(), await ids('unfinished'), await ids('finished')]).toEqual([
      [open.id, order.id],
      [open.id],
      [order.id],
    ]);
  });

  test.runIf(onPostgres)('accept, reject, cancel and expiry together have one winner', async () => {
    for (let round = 0; round < 12; round++) {
      const { consumer, order, accept, reject, cancel, read } = await anOrder();
      // A second server whose clock has just reached the deadline.
      const expire = () =>
        runToEnd({ ...market.ctx, clock: { now: () => new Date(order.expiresAt) } }, expireOrders);
      const [outcomes] = await Promise.all([
        outcomesOf([accept(), reject(), cancel()]),
        round % 2 ? expire() : read().then(expire),
      ]);

      const { status } = await read();
      expect(status).not.toBe('placed');
      expect(outcomes).toEqual(
        ['accepted', 'rejected', 'cancelled'].map(to => (to === status ? 'ok' : 'invalid_state')),
      );
      expect(await entriesOf(consumer)).toEqual(
        status === 'accepted' ? REFUNDED.slice(0, 2) : REFUNDED,
      );
    }
  });
});

describe('the pickup code', () => {
  test('is accepted as pasted, with its leading zeros', async () => {
    const { order, collect } = await anOrder('ready');
    await market.db
      .updateTable('orders')
      .set({ pickupCode: '004217' })
      .where('id', '=', order.id)
      .execute();
    expect(await collect('004 217')).toMatchObject({ status: 'collected' });
  });

  test('locks at the fifth wrong entry for ten minutes that do not grow, then counts anew', async () => {
    const { collect, wrongCode } = await anOrder('ready');
    for (const attemptsLeft of [4, 3, 2, 1]) {
      await expect(collect(wrongCode)).rejects.toMatchObject({ code: 'wrong_code', attemptsLeft });
    }
    const locked = {
      code: 'locked',
      lockedUntil: new Date(market.ctx.clock.now().getTime() + 600_000).toISOString(),
    };
    await expect(collect(wrongCode)).rejects.toMatchObject(locked);
    await market.advance(599);
    await expect(collect(wrongCode)).rejects.toMatchObject(locked);
    await expect(collect()).rejects.toMatchObject(locked);
    await market.advance(1);
    await expect(collect(wrongCode)).rejects.toMatchObject({ attemptsLeft: 4 });
    expect(await collect()).toMatchObject({ status: 'collected' });
  });

  test('20 wrong entries at once count as five', async () => {
    const { collect, wrongCode } = await anOrder('ready');
    const outcomes = await outcomesOf(Array.from({ length: 20 }, () => collect(wrongCode)));
    expect(outcomes.sort()).toEqual([...Array(16).fill('locked'), ...Array(4).fill('wrong_code')]);
  });
});

describe('time', () => {
  test('an unanswered order expires at ten minutes and is refunded', async () => {
    const { consumer, read } = await anOrder();
    await market.advance(599);
    expect((await read()).status).toBe('placed');
    await market.advance(1);
    expect((await read()).status).toBe('expired');
    expect(await entriesOf(consumer)).toEqual(REFUNDED);
  });

  test('a late accept expires the order, although the job has not run', async () => {
    const { consumer, accept } = await anOrder();
    await market.ctx.sandboxClock.advance(600_000);
    await expect(accept()).rejects.toMatchObject({ code: 'invalid_state' });
    expect(await entriesOf(consumer)).toEqual(REFUNDED);
  });

  test('three expiries in a row close the stall; answering or reopening resets the count', async () => {
    const { consumer, merchant } = await anOrder('accepted');
    const params = { id: merchant.profile.id };
    async function miss(count) {
      await Promise.all(Array.from({ length: count }, () => market.order(consumer, merchant)));
      await market.advance(600);
      return merchant.call(routes.getMerchant, { params });
    }
    await miss(2);
    await market.order(consumer, merchant, { until: 'accepted' });
    expect(await miss(2)).toMatchObject({ isOpen: true, closedReason: null });
    expect(await miss(1)).toMatchObject({ isOpen: false, closedReason: 'missed_orders' });
    await merchant.call(routes.updateMerchant, { params, body: { isOpen: true } });
    expect(await miss(2)).toMatchObject({ isOpen: true, closedReason: null });
  });

  test('an order opens one case 12 hours after acceptance, and stays held', async () => {
    const { read, cases } = await anOrder('ready');
    await market.advance(12 * 3600 - 1);
    expect(await cases()).toEqual([]);
    await market.advance(1);
    await market.advance(60);
    expect(await cases()).toMatchObject([{ kind: 'order_overdue' }]);
    expect((await read()).status).toBe('ready');
  });
});

test('a problem can be reported after acceptance, and opens one case', async () => {
  const { accept, report, cases } = await anOrder();
  const body = { text: 'The truck has left' };
  await expect(report(body)).rejects.toMatchObject({ code: 'invalid_state' });
  await accept();
  await report(body);
  expect(await report(body)).toMatchObject({ problemReported: true });
  expect(await cases()).toMatchObject([
    { kind: 'order_problem', summary: 'The consumer reports: The truck has left' },
  ]);
});

test('each further problem opens a case of its own, up to five', async () => {
  const { accept, report, cases } = await anOrder();
  await accept();
  for (const text of ['Slow', 'Cold', 'Raw', 'Small', 'Salty']) {
    await report({ text });
  }
  await expect(report({ text: 'Dry' })).rejects.toMatchObject({ code: 'limit_reached' });
  await report({ text: 'Salty' });
  expect(await cases()).toHaveLength(5);
});

test('a report sent again after its order was refunded still succeeds', async () => {
  const { order, accept, report } = await anOrder();
  await accept();
  await report({ text: 'Slow' });
  await refundOrder(market.ctx, order.id, 'case:1');
  expect(await report({ text: 'Slow' })).toMatchObject({ status: 'rejected' });
  await expect(report({ text: 'Cold' })).rejects.toMatchObject({ code: 'invalid_state' });
});
