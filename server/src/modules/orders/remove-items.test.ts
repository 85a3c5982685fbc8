import { readFileSync } from 'node:fs';
import { routes } from '@vendor-wallet/contract';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { balanceOf, entriesOf, outcomesOf, sharedMarket } from '../../../test/support/market.ts';
import { newFile } from '../../../test/support/operator.ts';
import { mixedOrder } from '../../../test/support/removals.ts';
import { chargeBack, refundOrder } from '../disputes/index.ts';
import { audit, operate } from '../operator/index.ts';
import { markCollected } from './operator-moves.ts';

const market = sharedMarket({ at: '2030-06-03T15:00:00Z' });
afterEach(async () => expect((await audit(market.ctx)).faults).toEqual([]));

const availabilityOf = async merchant =>
  (await merchant.call(routes.getMerchant, { params: merchant.profile })).menu.map(
    ({ available }) => available,
  );

const withdraw = async (merchant, key) =>
  (await merchant.call(routes.withdrawKey, { body: { path: routes.removeItems.path, key } }))
    .outcome;

async function threeTacos() {
  const consumer = await market.consumer({ balanceMinor: 2000 });
  const merchant = await market.merchant();
  const order = await market.order(consumer, merchant, { until: 'accepted', quantity: 3 });
  const lines = [{ lineId: order.lines[0].id, quantity: 1 }];
  await merchant.call(routes.removeItems, { params: order, body: { lines } });
  return { consumer, merchant, order };
}

test('one of three tacos comes off: 4.50 goes back at once, and the merchant gets 9.00', async () => {
  const { consumer, merchant, order } = await threeTacos();
  expect(await consumer.call(routes.getWallet)).toMatchObject({
    balanceMinor: 1100,
    heldMinor: 900,
  });
  expect((await consumer.call(routes.listEntries)).items[0]).toMatchObject({
    type: 'refund',
    amountMinor: 450,
    orderId: order.id,
    memo: 'Taco Truck, items taken off',
  });
  expect(await consumer.call(routes.getOrder, { params: order })).toMatchObject({
    status: 'accepted',
    version: order.version + 1,
    totalMinor: 1350,
    refundedMinor: 450,
    lines: [{ quantity: 3, removedQuantity: 1, removedReason: null }],
    events: order.events,
    amendments: [{ kind: 'items_removed', by: 'merchant', amountMinor: 450 }],
  });

  await merchant.call(routes.readyOrder, { params: order });
  await merchant.call(routes.collectOrder, { params: order, body: { code: order.pickupCode } });
  expect(await entriesOf(merchant)).toEqual([['sale', 900]]);
  const figures = { salesMinor: 900, refundsMinor: 0 };
  expect((await merchant.call(routes.getEarnings)).today).toMatchObject(figures);
  const statement = await merchant.call(routes.getStatement, { params: { month: '2030-06' } });
  expect(statement).toMatchObject({ ...figures, closingMinor: 900 });
});

test('one comes off, then the operator refunds the order: 13.50 goes back in all', async () => {
  const { consumer, merchant, order } = await threeTacos();
  await refundOrder(market.ctx, order.id, 'case:1');
  expect((await entriesOf(consumer)).slice(1)).toEqual([
    ['purchase', -1350],
    ['refund', 450],
    ['refund', 900],
  ]);
  expect(await entriesOf(merchant)).toEqual([]);
});

test('after collection, the operator can refund only what the merchant was paid', async () => {
  const { consumer, merchant, order, remove, tacos, collect } = await mixedOrder(market, 'ready');
  await remove([tacos(2)]);
  await collect();
  await expect(refundOrder(market.ctx, order.id, 'case:1', 751)).rejects.toThrow('$7.50');
  await refundOrder(market.ctx, order.id, 'case:2');
  expect([await balanceOf(consumer), await balanceOf(merchant)]).toEqual([2000, 0]);
});

test.each([
  ['cancelled', ({ consumer, params }) => consumer.call(routes.cancelOrder, { params })],
  ['rejected', ({ merchant, params }) => merchant.call(routes.rejectOrder, { params })],
  ['expired', () => market.advance(600)],
])('a new order loses items, and gives back the rest when it is %s', async (status, end) => {
  const trade = await mixedOrder(market, 'placed');
  const { consumer, remove, tacos, horchata, read } = trade;
  expect(await remove([tacos(1), horchata(1)])).toMatchObject({ status: 'placed' });
  await end(trade);
  expect(await read()).toMatchObject({ status, refundedMinor: 1650 });
  await expect(remove([tacos(1)])).rejects.toMatchObject({
    code: 'invalid_state',
    detail: `This order is ${status}, so nothing can be taken off it.`,
  });
  expect(await balanceOf(consumer)).toBe(2000);
});

test('only `soldOut` marks a dish, and a line keeps the reason that was last given', async () => {
  const { merchant, remove, tacos } = await mixedOrder(market);
  await remove([tacos(1)], { reason: ' Dropped it ' });
  expect(await availabilityOf(merchant)).toEqual([true, true]);
  const { lines } = await remove([tacos(1)], { soldOut: true });
  expect(await availabilityOf(merchant)).toEqual([false, true]);
  expect(lines).toMatchObject([
    { removedQuantity: 2, removedReason: 'Dropped it' },
    { removedQuantity: 0, removedReason: null },
  ]);
});

test('both sides are told of the order and of their wallets', async () => {
  const { consumer, merchant, remove, tacos } = await mixedOrder(market);
  const publish = vi.spyOn(market.ctx.bus, 'publish');
  onTestFinished(() => publish.mockRestore());
  await remove([tacos(1)], { soldOut: true });
  const topicsOf = ({ user }) =>
    publish.mock.calls.flatMap(([signal]) => (signal.userId === user.id ? signal.topics : []));
  expect(topicsOf(consumer).sort()).toEqual(['orders', 'wallet']);
  expect(topicsOf(merchant).sort()).toEqual(['orders', 'stall', 'wallet']);
});

test('what does not fit the order is refused with its cause, and moves nothing', async () => {
  const { consumer, merchant, remove, tacos, horchata, read } = await mixedOrder(market);
  await market.topUp(consumer, 2000);
  const other = await mixedOrder(market, 'accepted', { consumer, merchant });
  await remove([tacos(1)]);
  const before = [await read(), await entriesOf(consumer), await availabilityOf(merchant)];

  const refusals = [
    ...[0, -1, 1.5, '1', 21, null].map(n => [[tacos(n)], 'invalid_request', 'from 1 to 20']),
    [[], 'invalid_request', 'Name something'],
    [[tacos(3)], 'invalid_request', 'has 2 left of Tacos'],
    [[tacos(1), horchata(2)], 'invalid_request', 'has 1 left of Horchata'],
    [[tacos(1), tacos(1)], 'invalid_request', 'only once'],
    [[tacos(1), { lineId: tacos().lineId.toUpperCase(), quantity: 1 }], 'invalid_request', 'once'],
    [[tacos(1), other.horchata(1)], 'invalid_request', 'lines of this order'],
    [[tacos(2), horchata(1)], 'invalid_state', 'At least one item must stay'],
    [[tacos(1, { expectedQuantityLeft: 3 })], 'invalid_state', 'taken off already'],
  ];
  for (const [lines, code, cause] of refusals) {
    await expect(remove(lines, { soldOut: true })).rejects.toMatchObject({
      code,
      detail: expect.stringContaining(cause),
    });
  }
  expect([await read(), await entriesOf(consumer), await availabilityOf(merchant)]).toEqual(before);
});

test('nothing comes off an order that awaits a refund', async () => {
  const { merchant, params, remove, tacos, read } = await mixedOrder(market);
  await merchant.call(routes.requestOrderRefund, { params });
  await expect(remove([tacos(1)])).rejects.toMatchObject({ code: 'invalid_state' });
  expect(await read()).toMatchObject({ refundedMinor: 0, refundRequest: { amountMinor: 1650 } });
});

test('two phones that take the same taco off one copy refund it once', async () => {
  const { remove, tacos, horchata, read } = await mixedOrder(market);
  const theTaco = [tacos(1, { expectedQuantityLeft: 3 })];
  const theDrink = [horchata(1, { expectedQuantityLeft: 1 })];
  const outcomes = await outcomesOf([remove(theTaco), remove(theTaco), remove(theDrink)]);
  expect(outcomes.sort()).toEqual(['invalid_state', 'ok', 'ok']);
  expect(await read()).toMatchObject({ refundedMinor: 750 });
});

test('the refund meets what its customer owes for a reversed card payment', async () => {
  const consumer = await market.consumer();
  const topUp = await market.topUp(consumer, 1650);
  const { remove, tacos } = await mixedOrder(market, 'accepted', { consumer });
  await chargeBack(market.ctx, topUp.id, 'case:1', 600);
  await remove([tacos(1)]);
  expect(await balanceOf(consumer)).toBe(0);
  await remove([tacos(1)]);
  expect(await balanceOf(consumer)).toBe(300);
});

describe('a key', () => {
  test('takes items off once, also after the order has ended, and marks a dish only then', async () => {
    const { merchant, order, remove, tacos, collect, read } = await mixedOrder(market, 'ready');
    const send = () => remove([tacos(1, { expectedQuantityLeft: 3 })], { key: 'k', soldOut: true });
    await Promise.all([send(), send(), send()]);
    const params = { id: merchant.profile.id, itemId: merchant.menu[0].id };
    await merchant.call(routes.updateMenuItem, { params, body: { available: true } });
    await collect();

    expect(await send()).toMatchObject({ status: 'collected', refundedMinor: 450 });
    expect((await read()).amendments).toHaveLength(1);
    expect(await availabilityOf(merchant)).toEqual([true, true]);
    expect(await withdraw(merchant, 'k')).toBe('used');
    const foundBy = async person =>
      (await person.call(routes.listOrders, { query: { key: 'k' } })).items;
    expect(await foundBy(merchant)).toMatchObject([{ id: order.id }]);
    expect(await foundBy(await market.merchant())).toEqual([]);
  });

  test('serves no other body, and no other order', async () => {
    const { consumer, merchant, remove, tacos } = await mixedOrder(market);
    await market.topUp(consumer, 2000);
    const other = await mixedOrder(market, 'accepted', { consumer, merchant });
    const [here, there] = await outcomesOf([
      remove([tacos(1)], { key: 'k' }),
      other.remove([other.tacos(1)], { key: 'k' }),
    ]);
    expect([here, there].sort()).toEqual(['idempotency_mismatch', 'ok']);
    expect(await outcomesOf([remove([tacos(2)], { key: 'k' })])).toEqual(['idempotency_mismatch']);
    expect(await balanceOf(consumer)).toBe(4000 - 2 * 1650 + 450);
  });

  test('that was withdrawn takes nothing off, and marks no dish', async () => {
    const { merchant, remove, tacos, read } = await mixedOrder(market);
    expect(await withdraw(merchant, 'late')).toBe('withdrawn');
    await expect(remove([tacos(1)], { key: 'late', soldOut: true })).rejects.toThrow('withdrawn');
    expect(await read()).toMatchObject({ refundedMinor: 0 });
    expect(await availabilityOf(merchant)).toEqual([true, true]);
  });
});

test('the operator sees what came off, in the look-up and in the export', async () => {
  const { merchant, order, remove, tacos } = await mixedOrder(market);
  await remove([tacos(2)], { reason: 'Sold out' });
  const { report } = await operate(market.ctx, { command: 'order', subject: order.id });
  expect(report).toMatchObject({
    order: { totalMinor: 1650, refundedMinor: 900, heldMinor: 750 },
    pickup: { address: merchant.profile.addressText, lat: merchant.profile.lat },
    lines: [{ quantity: 3, removedQuantity: 2, removedReason: 'Sold out' }, { removedQuantity: 0 }],
    history: [{ kind: 'accepted' }, { kind: 'items_removed', amountMinor: 900 }],
    entries: [-1650, 1650, -900, 900].map(amountMinor => ({ amountMinor })),
  });

  const file = newFile('ledger.csv');
  await operate(market.ctx, { command: 'export', file });
  expect(readFileSync(file, 'utf8')).toMatch(
    new RegExp(`order:${order.id}:removal:3,refund,wallets,.*,9.00,.*items taken off`),
  );

  await market.advance(12 * 3600);
  await markCollected(market.ctx, order.id, 'case:1');
  expect(await entriesOf(merchant)).toEqual([['sale', 750]]);
});
