import { MISSED_ORDERS_DAYS, PAGE_SIZE, routes } from '@vendor-wallet/contract';
import { beforeAll, describe, expect, test } from 'vitest';
import { outcomesOf, sharedMarket } from '../../../test/support/market.ts';

const market = sharedMarket({ at: '2030-06-03T17:00:00Z' });

const idsOf = orders => orders.map(({ id }) => id);
const list = (person, query) => person.call(routes.listOrders, { query });

describe('finding past orders', () => {
  const NAMES = ['José García', 'Siobhán O’Brien', '100% Hungry', 'Unit 2', 'Łukasz', '王芳'];
  let merchant, orders;
  const namesFor = async q =>
    (await list(merchant, { stage: 'finished', q })).items.map(order => order.consumerName);

  beforeAll(async () => {
    merchant = await market.merchant();
    const neighbour = await market.merchant();
    orders = [];
    for (const name of NAMES) {
      const consumer = await market.consumer({ name, balanceMinor: 5000 });
      orders.push(await market.order(consumer, merchant, { until: 'collected' }));
      await market.order(consumer, neighbour, { until: 'collected' });
    }
    const waiting = await market.consumer({ name: 'José Waiting', balanceMinor: 900 });
    await market.order(waiting, merchant, { until: 'accepted' });
  });

  test.each([
    ['jose', ['José García']],
    ['  GARCIA  José ', ['José García']],
    ['obrien', ['Siobhán O’Brien']],
    ["o'brien", ['Siobhán O’Brien']],
    ['lukasz', ['Łukasz']],
    ['王', ['王芳']],
    ['%', ['100% Hungry']],
    ['_', []],
    ['\\', []],
    ["'", []],
    ['jose brien', []],
    ['2', ['Unit 2', 'Siobhán O’Brien']],
    ['', NAMES.toReversed()],
  ])('%j finds %j', async (q, names) => {
    expect(await namesFor(q)).toEqual(names);
  });

  test('a number is found however it is typed, and not under another letter', async () => {
    const [letter] = orders[4].number;
    for (const q of [
      '5',
      '#5',
      '05',
      '٥',
      `${letter.toLowerCase()}5`,
      `#${letter} 5`,
      `${letter}-5`,
    ]) {
      expect(await namesFor(q), q).toEqual(['Łukasz']);
    }
    expect(await namesFor(`${letter === 'A' ? 'B' : 'A'}5`)).toEqual([]);
  });

  test('with no stage, unfinished orders are found too', async () => {
    expect((await list(merchant, { q: 'jose' })).items).toHaveLength(2);
  });

  test('a regular’s orders come in pages, and are not found once the account is deleted', async () => {
    const stall = await market.merchant();
    const count = PAGE_SIZE + 2;
    const regular = await market.consumer({ name: 'Zoë', balanceMinor: count * 450 });
    const placed = [];
    while (placed.length < count) {
      placed.unshift(await market.order(regular, stall, { until: 'collected', quantity: 1 }));
    }
    const first = await list(stall, { q: 'zoe' });
    const second = await list(stall, { q: 'zoe', page: first.next });
    expect(idsOf([...first.items, ...second.items])).toEqual(idsOf(placed));
    expect(second.next).toBeNull();
    expect((await list(regular, { q: 'taco' })).items).toHaveLength(PAGE_SIZE);

    await regular.call(routes.deleteMe);
    expect((await list(stall, { q: 'zoe' })).items).toEqual([]);
  });
});

describe('missed orders', () => {
  async function stall() {
    const merchant = await market.merchant();
    const consumer = await market.consumer({ balanceMinor: 5000 });
    async function miss() {
      await merchant.call(routes.updateMerchant, {
        params: merchant.profile,
        body: { isOpen: true },
      });
      const order = await market.order(consumer, merchant);
      await market.advance(10 * 60);
      return order;
    }
    return {
      merchant,
      consumer,
      miss,
      missed: () => merchant.call(routes.getMissedOrders),
      dismiss: order => merchant.call(routes.dismissMissedOrders, { params: order }),
    };
  }

  test('only orders that expired count, and only for some days', async () => {
    const { merchant, consumer, miss, missed, dismiss } = await stall();
    const cancelled = await market.order(consumer, merchant);
    await consumer.call(routes.cancelOrder, { params: cancelled });
    const [first, second] = [await miss(), await miss()];
    expect(await missed()).toEqual({ count: 2, latestId: second.id });
    expect(await outcomesOf([dismiss(cancelled)])).toEqual(['invalid_state']);

    await market.advance(MISSED_ORDERS_DAYS * 24 * 3600);
    expect(await missed()).toEqual({ count: 0, latestId: null });
    expect(idsOf((await list(merchant, { status: 'expired' })).items)).toEqual([
      second.id,
      first.id,
    ]);
  });

  test('a late dismissal hides no newer order, and brings back no older one', async () => {
    const { miss, missed, dismiss } = await stall();
    const [first, second, third] = [await miss(), await miss(), await miss()];
    await Promise.all([dismiss(second), dismiss(second)]);
    expect(await dismiss(first)).toEqual({ count: 1, latestId: third.id });
    await dismiss(third);
    expect(await missed()).toEqual({ count: 0, latestId: null });
  });
});
