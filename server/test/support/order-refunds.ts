import { routes } from '@vendor-wallet/contract';
import { afterAll, expect } from 'vitest';
import { runCommand, WEDNESDAY_NOON } from './fees.ts';
import { balanceOf, sharedMarket } from './market.ts';

/** A market with an operator, whose books must end clean. No daily fee changes a balance. */
export function refundMarket(env = {}) {
  const market = sharedMarket({ at: WEDNESDAY_NOON, env });
  const run = (command, input) => runCommand(market, command, input);
  afterAll(async () => expect(await run('audit')).toMatchObject({ clean: true }));

  /** Three tacos for 13.50, from a wallet of just that. */
  async function trade(until, { merchant: given } = {}) {
    const consumer = await market.consumer({ balanceMinor: 1350 });
    const merchant = given ?? (await market.merchant());
    await run('waive', { subject: merchant.email, until: '2027-01-01' });
    const order = await market.order(consumer, merchant, { until, quantity: 3 });
    const params = { id: order.id };
    const sell = (route, body) => merchant.call(route, { params, body });
    const openCases = () =>
      market.db
        .selectFrom('cases')
        .selectAll()
        .where('orderId', '=', order.id)
        .where('resolvedAt', 'is', null)
        .orderBy('id')
        .execute();
    let moves = 0;
    return {
      consumer,
      merchant,
      order,
      openCases,
      read: (viewer = consumer) => viewer.call(routes.getOrder, { params }),
      balances: async () => [await balanceOf(consumer), await balanceOf(merchant)],
      ask: (body, key) => merchant.call(routes.requestOrderRefund, { params, body, key }),
      turnDown: body => consumer.call(routes.requestOrderRefund, { params, body }),
      report: (person, text) => person.call(routes.reportProblem, { params, body: { text } }),
      ready: () => sell(routes.readyOrder),
      collect: () => sell(routes.collectOrder, { code: order.pickupCode }),
      noShow: () => sell(routes.markNoShow),
      takeOneOff: () =>
        sell(routes.removeItems, { lines: [{ lineId: order.lines[0].id, quantity: 1 }] }),
      async movePickup() {
        moves += 1;
        await merchant.call(routes.updateMerchant, {
          params: { id: merchant.profile.id },
          body: { addressText: `${moves} Main St`, lat: 30.5 + moves / 10, lng: -97.6 },
        });
        return sell(routes.movePickup);
      },
      operate: (command, input) => run(command, { subject: order.id, ...input }),
      resolveLatest: async () => run('resolve', { subject: `${(await openCases()).at(-1).id}` }),
    };
  }

  return { market, run, trade };
}

export const refusal = (code, words = '') => ({
  code,
  detail: expect.stringContaining(words),
});
