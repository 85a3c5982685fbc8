import { routes } from '@vendor-wallet/contract';
import { describe, expect, test } from 'vitest';
import { onPostgres } from '../../../test/support/databases.ts';
import { balanceOf, sharedMarket } from '../../../test/support/market.ts';
import { mixedOrder } from '../../../test/support/removals.ts';
import { transact } from '../../platform/context.ts';
import { legsOf, post } from '../ledger/index.ts';

const market = sharedMarket({ at: '2030-06-03T15:00:00Z' });
const REFUSED = { constraint: 'order_releases_what_it_holds' };

/** An order that holds 12.00, and a way to release its money past the services. */
async function heldOrder() {
  const trade = await mixedOrder(market, 'ready');
  await trade.remove([trade.tacos(1)]);
  const release = async (step, amountMinor, to = trade.consumer) => {
    const { id: walletId } = await to.call(routes.getWallet);
    const transfer = {
      name: `order:${trade.order.id}:${step}`,
      type: 'refund',
      reason: { code: 'items_removed', merchantName: 'Taco Truck' },
      legs: legsOf(amountMinor, { from: { account: 'held_orders' }, to: { walletId } }),
      orderId: trade.order.id,
    };
    return transact(market.ctx, tx => post(tx, [transfer]));
  };
  return { ...trade, release };
}

describe('the database refuses', () => {
  test.each([
    ['settling the total that was paid', 'settle', 1650],
    ['settling a cent more than is held', 'settle', 1201],
    ['settling a cent less', 'settle', 1199],
    ['a removal of more than is held', 'removal:9', 1201],
    ['a removal that leaves nothing', 'removal:9', 1200],
    ['a release under any other name', 'gift', 1],
  ])('%s', async (_name, step, amountMinor) => {
    const { merchant, release, collect } = await heldOrder();
    await expect(release(step, amountMinor)).rejects.toMatchObject(REFUSED);
    await collect();
    expect(await balanceOf(merchant)).toBe(1200);
  });

  test('a removal from an order that is settled', async () => {
    const { release, collect } = await heldOrder();
    await collect();
    await expect(release('removal:9', 1)).rejects.toMatchObject(REFUSED);
  });

  test.runIf(onPostgres)('one of two releases that race without the order’s lock', async () => {
    for (let round = 0; round < 10; round++) {
      const { merchant, release } = await heldOrder();
      const ends = await Promise.allSettled([
        release('removal:9', 450),
        release('settle', 1200, merchant),
      ]);
      expect(ends.flatMap(end => end.reason ?? [])).toMatchObject([REFUSED]);
    }
  });
});
