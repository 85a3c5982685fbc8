import { randomUUID } from 'node:crypto';
import { routes } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { balanceOf, entriesOf, outcomesOf, sharedMarket } from '../../../test/support/market.ts';

const market = sharedMarket({ at: '2030-03-04T18:00:00Z', env: { LOG_LEVEL: 'silent' } });
const MENU = [
  { name: 'Tacos', priceMinor: 450 },
  { name: 'Horchata', priceMinor: 300 },
];

async function atTheCounter(balanceMinor = 2000) {
  const consumer = await market.consumer({ balanceMinor, name: 'Table Four' });
  const merchant = await market.merchant({ menu: MENU });
  const [tacos, horchata] = merchant.menu.map(item => quantity => ({
    menuItemId: item.id,
    quantity,
  }));
  const id = merchant.profile.id;
  return {
    consumer,
    merchant,
    tacos,
    horchata,
    pay: (body, key) =>
      consumer.call(routes.placeOrder, {
        body: { merchantId: id, lines: [tacos(2)], ...body },
        key,
      }),
    changeTacos: (route, body) =>
      merchant.call(route, { params: { id, itemId: merchant.menu[0].id }, body }),
    close: () => merchant.call(routes.updateMerchant, { params: { id }, body: { isOpen: false } }),
  };
}

describe('placing an order', () => {
  test('debits the wallet, holds the money and pays the merchant nothing yet', async () => {
    const { consumer, merchant, pay, tacos, horchata } = await atTheCounter();
    const order = await pay({
      lines: [tacos(1), horchata(1), tacos(1)],
      note: ' No onion ',
      expectedTotalMinor: 1200,
    });
    expect(order).toMatchObject({
      status: 'placed',
      totalMinor: 1200,
      note: 'No onion',
      consumerName: 'Table Four',
      pickupCode: expect.stringMatching(/^\d{6}$/),
      expiresAt: '2030-03-04T18:10:00.000Z',
      lines: [
        { nameSnapshot: 'Tacos', unitPriceMinor: 450, quantity: 2 },
        { nameSnapshot: 'Horchata', unitPriceMinor: 300, quantity: 1 },
      ],
    });
    expect(await consumer.call(routes.getWallet)).toMatchObject({
      balanceMinor: 800,
      heldMinor: 1200,
    });
    expect((await consumer.call(routes.listEntries)).items[0]).toMatchObject({
      type: 'purchase',
      amountMinor: -1200,
      orderId: order.id,
      memo: 'Taco Truck',
    });
    expect(await balanceOf(merchant)).toBe(0);
  });

  test('keeps its own copy of the names, prices and address', async () => {
    const { consumer, merchant, pay, changeTacos } = await atTheCounter();
    const order = await pay();
    await changeTacos(routes.updateMenuItem, { name: 'Tostadas', priceMinor: 999 });
    await changeTacos(routes.deleteMenuItem);
    await merchant.call(routes.updateMerchant, {
      params: { id: merchant.profile.id },
      body: { addressText: 'Elsewhere' },
    });
    expect(await consumer.call(routes.getOrder, { params: { id: order.id } })).toEqual(order);
  });

  test("counts each stall's tickets from one", async () => {
    const { pay } = await atTheCounter();
    expect([(await pay()).number, (await pay()).number].join()).toMatch(/^[A-Z]1,[A-Z]2$/);
  });

  test('with 10.00, two orders of 9.00 at once make one order and leave 1.00', async () => {
    const { consumer, pay } = await atTheCounter(1000);
    expect((await outcomesOf([pay(), pay()])).sort()).toEqual(['insufficient_balance', 'ok']);
    expect(await balanceOf(consumer)).toBe(100);
    expect((await consumer.call(routes.listOrders)).items).toHaveLength(1);
  });

  test('leaves no order and no debit if its entries cannot be written', async () => {
    const { consumer, pay } = await atTheCounter();
    await sql`alter table ledger_entries add constraint broken check (false) not valid`.execute(
      market.db,
    );
    onTestFinished(() => sql`alter table ledger_entries drop constraint broken`.execute(market.db));
    await expect(pay()).rejects.toMatchObject({ code: 'internal' });
    expect([await balanceOf(consumer), (await consumer.call(routes.listOrders)).items]).toEqual([
      2000,
      [],
    ]);
  });
});

describe('a refused order charges nothing', () => {
  test('and gives the first reason that applies', async () => {
    const { consumer, merchant, pay, changeTacos, close, horchata } = await atTheCounter(500);
    const attempt = () => expect(pay({ expectedTotalMinor: 900 })).rejects;
    await attempt().toMatchObject({ status: 409, code: 'insufficient_balance' });
    await changeTacos(routes.updateMenuItem, { priceMinor: 500 });
    await attempt().toMatchObject({ code: 'price_changed', totalMinor: 1000 });
    await changeTacos(routes.updateMenuItem, { available: false });
    await attempt().toMatchObject({
      code: 'item_unavailable',
      items: [{ menuItemId: merchant.menu[0].id, name: 'Tacos' }],
    });
    expect(await balanceOf(consumer)).toBe(500);

    expect(await pay({ lines: [horchata(1)] })).toMatchObject({ totalMinor: 300 });
    await close();
    await attempt().toMatchObject({ code: 'closed' });
  });

  test("for a deleted item, another stall's item or an unknown stall", async () => {
    const [here, there] = [await atTheCounter(), await atTheCounter()];
    await here.changeTacos(routes.deleteMenuItem);
    expect(
      await outcomesOf([
        here.pay(),
        here.pay({ lines: [there.tacos(1)] }),
        here.pay({ merchantId: randomUUID() }),
      ]),
    ).toEqual(['item_unavailable', 'item_unavailable', 'not_found']);
    expect(await balanceOf(here.consumer)).toBe(2000);
  });

  test('past the limits of quantity, lines and note', async () => {
    const { pay, tacos } = await atTheCounter(50_000);
    const manyLines = Array.from({ length: 51 }, () => ({ menuItemId: randomUUID(), quantity: 1 }));
    const carts = [
      [],
      [tacos(0)],
      [tacos(1.5)],
      [tacos(21)],
      [tacos(11), tacos(10)],
      [tacos(3), tacos(-1)],
      manyLines,
    ];
    const outcomes = await outcomesOf([
      ...carts.map(lines => pay({ lines })),
      pay({ note: 'x'.repeat(201) }),
    ]);
    expect(new Set(outcomes)).toEqual(new Set(['invalid_request']));
    expect(await pay({ lines: [tacos(20)], note: 'x'.repeat(200) })).toMatchObject({
      totalMinor: 9000,
    });
  });
});

describe('an idempotency key', () => {
  test('makes one order of three taps at once, even with money for only one', async () => {
    const { consumer, pay } = await atTheCounter(900);
    const orders = await Promise.all([1, 2, 3].map(() => pay({}, 'tap')));
    expect(new Set(orders.map(order => order.id)).size).toBe(1);
    expect(await entriesOf(consumer)).toEqual([
      ['topup', 900],
      ['purchase', -900],
    ]);
  });

  test('still returns its order after the stall has closed, and refuses another body', async () => {
    const { pay, close, tacos } = await atTheCounter();
    const order = await pay({}, 'lunch');
    await expect(pay({ lines: [tacos(1)] }, 'lunch')).rejects.toMatchObject({
      status: 422,
      code: 'idempotency_mismatch',
    });
    await close();
    expect(await pay({}, 'lunch')).toEqual(order);
  });

  test('is not used up by a refusal or a look-up, and belongs to one person', async () => {
    const { consumer, merchant, pay } = await atTheCounter(500);
    const lookUp = async person =>
      (await person.call(routes.listOrders, { query: { key: 'lunch' } })).items;
    await expect(pay({}, 'lunch')).rejects.toMatchObject({ code: 'insufficient_balance' });
    await market.topUp(consumer, 500);
    expect(await lookUp(consumer)).toEqual([]);
    const order = await pay({}, 'lunch');
    expect([await lookUp(consumer), await lookUp(merchant)]).toEqual([[order], []]);
  });
});
