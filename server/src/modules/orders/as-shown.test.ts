/** Nothing is charged unless the place and the dishes are those that the customer saw. */
import { randomUUID } from 'node:crypto';
import { routes } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';
import { onPostgres } from '../../../test/support/databases.ts';
import { AUSTIN, balanceOf, outcomesOf, sharedMarket } from '../../../test/support/market.ts';

const market = sharedMarket();

const HERE = { addressText: '600 Congress Ave, Austin', ...AUSTIN };
const THERE = { addressText: 'Main St, Bastrop', lat: 30.11, lng: -97.32 };

async function meet() {
  const consumer = await market.consumer({ balanceMinor: 20_000 });
  const merchant = await market.merchant(HERE);
  const { id } = merchant.profile;
  const menuItemId = merchant.menu[0].id;
  return {
    consumer,
    merchant,
    pay: ({ lines = [{}], ...expected } = {}, key = undefined) =>
      consumer.call(routes.placeOrder, {
        key,
        body: {
          merchantId: id,
          lines: lines.map(line => ({ menuItemId, quantity: 1, ...line })),
          expectedPickupAddress: HERE.addressText,
          ...expected,
        },
      }),
    move: () => merchant.call(routes.updateMerchant, { params: { id }, body: THERE }),
    rename: name =>
      merchant.call(routes.updateMenuItem, { params: { id, itemId: menuItemId }, body: { name } }),
  };
}

const problemOf = call => call.catch(error => error);

const pickupOf = order => ({
  addressText: order.pickupAddress,
  lat: order.pickupLat,
  lng: order.pickupLng,
});

describe('the place', () => {
  test('after a move it is refused with the new one, and the key can still pay there', async () => {
    const { consumer, pay, move } = await meet();
    const key = randomUUID();
    await move();
    expect(await problemOf(pay({}, key))).toMatchObject({
      status: 409,
      code: 'place_changed',
      pickupAddress: THERE.addressText,
    });
    expect(await balanceOf(consumer)).toBe(20_000);
    expect(pickupOf(await pay({ expectedPickupAddress: THERE.addressText }, key))).toEqual(THERE);
  });

  test('a request that expects none is placed wherever the merchant is', async () => {
    const { pay, move } = await meet();
    await move();
    expect(pickupOf(await pay({ expectedPickupAddress: undefined }))).toEqual(THERE);
  });

  test.runIf(onPostgres)('a move between pricing and paying charges nothing', async () => {
    const { consumer, pay, move } = await meet();
    let outcomes;
    await market.db.transaction().execute(async db => {
      // Pricing reads past this lock, and paying waits for it.
      await sql`lock table orders in exclusive mode`.execute(db);
      outcomes = outcomesOf([pay()]);
      const waiting = sql`select from pg_locks where relation = 'orders'::regclass and not granted
        and database = (select oid from pg_database where datname = current_database())`;
      await vi.waitUntil(async () => (await waiting.execute(db)).rows.length > 0, {
        timeout: 20_000,
        interval: 5,
      });
      await move();
    });
    expect(await outcomes).toEqual(['place_changed']);
    expect(await balanceOf(consumer)).toBe(20_000);
  });

  test('orders that race a move are at the old place or refused', async () => {
    const { consumer, pay, move } = await meet();
    const first = pay();
    const others = Array.from({ length: 12 }, () => pay());
    const [outcomes] = await Promise.all([outcomesOf([first, ...others]), first.then(move)]);
    const { items } = await consumer.call(routes.listOrders);
    expect(outcomes.filter(outcome => outcome !== 'place_changed')).toEqual(items.map(() => 'ok'));
    expect(items.map(pickupOf)).toEqual(items.map(() => HERE));
    expect(await balanceOf(consumer)).toBe(20_000 - 450 * items.length);
  });
});

describe('a dish’s name', () => {
  const tacos = { lines: [{ expectedName: 'Tacos' }] };

  test('after a rename at the same price it is refused with the new one', async () => {
    const { consumer, merchant, pay, rename } = await meet();
    await rename('Tripe');
    expect(await problemOf(pay({ ...tacos, expectedTotalMinor: 450 }))).toMatchObject({
      status: 409,
      code: 'item_renamed',
      items: [{ menuItemId: merchant.menu[0].id, name: 'Tripe' }],
    });
    expect(await balanceOf(consumer)).toBe(20_000);
    const order = await pay({ lines: [{ expectedName: 'Tripe' }] });
    expect(order.lines).toMatchObject([{ nameSnapshot: 'Tripe' }]);
  });

  test('is still expected once its line is merged with another', async () => {
    const { pay, rename } = await meet();
    await rename('Tripe');
    const [named, other] = [{ expectedName: 'Tacos' }, { expectedName: 'Tripe' }];
    expect(
      await outcomesOf([
        pay({ lines: [named, {}] }),
        pay({ lines: [{}, named] }),
        pay({ lines: [named, other] }),
      ]),
    ).toEqual(['item_renamed', 'item_renamed', 'invalid_request']);
  });

  test('a repeat after a lost reply gets its order, whatever has changed since', async () => {
    const { consumer, pay, rename, move } = await meet();
    const key = randomUUID();
    const order = await pay(tacos, key);
    await rename('Tripe');
    await move();
    expect(await pay(tacos, key)).toMatchObject({ id: order.id });
    expect(await balanceOf(consumer)).toBe(19_550);
  });
});

test('text that was stored untidily matches when it is sent back as shown', async () => {
  const { merchant, pay } = await meet();
  const [addressText, name] = ['Pier  9', 'Fish  tacos'];
  const { db } = market;
  await db
    .updateTable('merchants')
    .set({ addressText })
    .where('id', '=', merchant.profile.id)
    .execute();
  await db.updateTable('menuItems').set({ name }).where('id', '=', merchant.menu[0].id).execute();
  const order = await pay({ expectedPickupAddress: addressText, lines: [{ expectedName: name }] });
  expect(order.status).toBe('placed');
});
