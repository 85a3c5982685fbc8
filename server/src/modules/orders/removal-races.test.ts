import { randomUUID } from 'node:crypto';
import { routes } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import { afterEach, describe, expect, test } from 'vitest';
import { onPostgres } from '../../../test/support/databases.ts';
import { balanceOf, outcomesOf, sharedMarket } from '../../../test/support/market.ts';
import { MENU, mixedOrder } from '../../../test/support/removals.ts';
import { runToEnd } from '../../platform/jobs/index.ts';
import { refundOrder } from '../disputes/index.ts';
import { audit } from '../operator/index.ts';
import { expireOrders } from './jobs.ts';
import { markCollected } from './operator-moves.ts';

const ROUNDS = 12;
const PAID_MINOR = 1650;

describe.runIf(onPostgres)('taking off races with', () => {
  const market = sharedMarket({ at: '2030-06-03T15:00:00Z' });
  afterEach(async () => expect((await audit(market.ctx)).faults).toEqual([]));

  /** A context whose clock is ahead, so that only the rival finds the order due. */
  const after = seconds => ({
    ...market.ctx,
    clock: { now: () => new Date(market.ctx.clock.now().getTime() + seconds * 1000) },
  });

  async function delayed(queries, act) {
    for (let n = 0; n < queries; n++) await sql`select`.execute(market.db);
    return act();
  }

  /** Whichever wins starts later in the next round, until each has won a few times. */
  async function race(until, rival, check) {
    const people = {
      consumer: await market.consumer({ balanceMinor: 50_000 }),
      merchant: await market.merchant({ menu: MENU }),
    };
    const wins = { removal: 0, rival: 0 };
    for (let lead = 0, round = 0; round < ROUNDS || !wins.removal || !wins.rival; round++) {
      // Or three expiries in a row would close the stall.
      await market.db.updateTable('merchants').set({ missedOrders: 0 }).execute();
      if ((await balanceOf(people.consumer)) < PAID_MINOR) {
        await market.topUp(people.consumer, 50_000);
      }
      const before = await Promise.all(Object.values(people).map(balanceOf));
      const trade = await mixedOrder(market, until, people);
      const key = randomUUID();
      const [[removal], answer] = await Promise.all([
        delayed(lead, () => outcomesOf([trade.remove([trade.tacos(2)], { key })])),
        delayed(-lead, () => rival({ ...trade, key })),
      ]);
      const cameOff = removal === 'ok';
      wins[cameOff ? 'removal' : 'rival'] += 1;
      lead += cameOff ? 3 : -3;
      const [consumer, merchant] = await Promise.all(Object.values(people).map(balanceOf));
      const refundedMinor = consumer - before[0] + PAID_MINOR;
      const order = await trade.read();
      expect(order.refundedMinor).toBe(refundedMinor);
      expect(order.lines[0].removedQuantity > 0).toBe(cameOff || answer === 'took two');
      check({ removal, answer, order, refundedMinor, saleMinor: merchant - before[1] });
    }
  }

  test.each([
    ['cancelling', 'placed', t => t.consumer.call(routes.cancelOrder, { params: t.params })],
    ['rejecting', 'placed', t => t.merchant.call(routes.rejectOrder, { params: t.params })],
    ['expiring', 'placed', () => runToEnd(after(600), expireOrders)],
    ['the operator’s refund', 'accepted', t => refundOrder(market.ctx, t.order.id, 'case:1')],
  ])('%s, and all that was paid goes back', async (name, until, rival) => {
    // The job passes over an order that is locked, and meets it at its next run.
    const end = name === 'expiring' ? trade => rival().then(trade.read).then(rival) : rival;
    await race(until, end, ({ removal, order, refundedMinor, saleMinor }) => {
      expect(['ok', 'invalid_state']).toContain(removal);
      expect([order.status === until, refundedMinor, saleMinor]).toEqual([false, PAID_MINOR, 0]);
    });
  });

  test.each([
    ['collecting', trade => trade.collect()],
    ['the operator’s collect', ({ order }) => markCollected(after(12 * 3600), order.id, 'case:1')],
  ])('%s, and the refund and the sale add up to what was paid', async (_name, rival) => {
    await race('ready', rival, ({ removal, refundedMinor, saleMinor }) => {
      expect([removal, refundedMinor, saleMinor]).toEqual(
        removal === 'ok' ? ['ok', 900, 750] : ['invalid_state', 0, PAID_MINOR],
      );
    });
  });

  test('another removal, and only one of the two fits', async () => {
    const rival = ({ remove, tacos }) =>
      remove([tacos(2)]).then(
        () => 'took two',
        error => error.code,
      );
    await race('accepted', rival, ({ removal, answer, refundedMinor }) => {
      expect([removal, answer, refundedMinor]).toEqual(
        removal === 'ok' ? ['ok', 'invalid_request', 900] : ['invalid_request', 'took two', 900],
      );
    });
  });

  test('the withdrawal of its key, whose answer is true', async () => {
    const rival = ({ merchant, key }) =>
      merchant.call(routes.withdrawKey, { body: { path: routes.removeItems.path, key } });
    await race('accepted', rival, ({ removal, answer, refundedMinor }) => {
      expect([removal, refundedMinor]).toEqual(
        answer.outcome === 'used' ? ['ok', 900] : ['invalid_state', 0],
      );
    });
  });
});
