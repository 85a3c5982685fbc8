import { pickupPitchOf, routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { AUSTIN, outcomesOf, sharedMarket } from '../../../test/support/market.ts';
import { BREWERY, moveStall, PARK } from '../../../test/support/pitches.ts';
import { MAX_CHANGES_OF_A_DETAIL } from './change-limit.ts';

const market = sharedMarket({ at: '2030-06-03T17:00:00Z' });

async function orderAt(pitch, until = 'ready') {
  const consumer = await market.consumer({ balanceMinor: 900 });
  const merchant = await market.merchant(pitch);
  const order = await market.order(consumer, merchant, { until });
  return {
    merchant,
    order,
    move: expectedPitch =>
      merchant.call(routes.movePickup, { params: order, body: { expectedPitch } }),
    read: () => consumer.call(routes.getOrder, { params: order }),
  };
}

const kindsOf = order => order.amendments.map(({ kind }) => kind);

test.each(['placed', 'accepted', 'ready'])(
  'a %s order stays put until it is moved',
  async until => {
    const { merchant, order, move, read } = await orderAt(PARK, until);
    await moveStall(merchant, BREWERY);
    expect(await read()).toEqual(order);

    await move();
    const moved = await read();
    expect(pickupPitchOf(moved)).toEqual(BREWERY);
    expect(moved).toMatchObject({ status: until, pickupCode: order.pickupCode, refundedMinor: 0 });
    expect(kindsOf(moved)).toEqual(['pickup_moved']);
  },
);

test('a move to the same place changes nothing, and two phones at once move it once', async () => {
  const { merchant, order, move, read } = await orderAt(PARK);
  await moveStall(merchant, { lat: PARK.lat + 0.0001 });
  expect((await move()).version).toBe(order.version);

  await moveStall(merchant, BREWERY);
  expect(await outcomesOf([move(), move(BREWERY), move()])).toEqual(['ok', 'ok', 'ok']);
  expect((await read()).version).toBe(order.version + 1);
});

test('a late request moves it to no place but the one that was chosen', async () => {
  const { merchant, order, move, read } = await orderAt(PARK);
  await moveStall(merchant, { addressText: 'The depot', lat: 31, lng: -97 });
  await expect(move(BREWERY)).rejects.toMatchObject({ code: 'place_changed' });
  expect(await read()).toEqual(order);

  await moveStall(merchant, BREWERY);
  const moved = await move(BREWERY);
  await moveStall(merchant, PARK);
  expect(await move(BREWERY)).toEqual(moved);
});

test('a mended address is no move, unless the pin is only a town’s centre', async () => {
  const exact = await orderAt({ ...PARK, addressText: 'Zilkr Park, Austin' });
  await moveStall(exact.merchant, PARK);
  const mended = await exact.move();
  expect(mended.pickupAddress).toBe(PARK.addressText);
  expect(kindsOf(mended)).toEqual(['address_corrected']);

  const inTown = await orderAt({ ...AUSTIN, addressText: '1 Main St, Austin' });
  await moveStall(inTown.merchant, { addressText: '900 Lamar Blvd, Austin' });
  expect(kindsOf(await inTown.move())).toEqual(['pickup_moved']);
});

test('an order from before pins were kept goes by its address', async () => {
  const { merchant, order, move } = await orderAt(PARK);
  const withoutPin = market.db.updateTable('orders').set({ pickupLat: null, pickupLng: null });
  await withoutPin.where('id', '=', order.id).execute();
  expect(kindsOf(await move())).toEqual([]);
  await moveStall(merchant, BREWERY);
  expect(pickupPitchOf(await move())).toEqual(BREWERY);
});

test('a no-show does not outlive a move', async () => {
  const { merchant, order, move } = await orderAt(PARK);
  await market.advance(21 * 60);
  expect((await merchant.call(routes.markNoShow, { params: order })).noShowAt).not.toBeNull();
  await moveStall(merchant, BREWERY);
  expect((await move()).noShowAt).toBeNull();
});

test('an order that waits for a refund, or has run out of time, is not moved', async () => {
  const waiting = await orderAt(PARK);
  await waiting.merchant.call(routes.requestOrderRefund, { params: waiting.order, body: {} });
  const expired = await orderAt(PARK, 'placed');
  await market.advance(10 * 60);
  for (const { merchant, move, read } of [waiting, expired]) {
    await moveStall(merchant, BREWERY);
    expect(await outcomesOf([move()])).toEqual(['invalid_state']);
    expect(pickupPitchOf(await read())).toEqual(PARK);
  }
});

test('a pickup cannot be moved without end, and the last move can still be repeated', async () => {
  const { merchant, move } = await orderAt(PARK);
  for (let moves = 0; moves < MAX_CHANGES_OF_A_DETAIL; moves++) {
    await moveStall(merchant, moves % 2 ? PARK : BREWERY);
    await move();
  }
  await move();
  await moveStall(merchant, BREWERY);
  await expect(move()).rejects.toThrow('at most 20 times');
});

test('a move that races with collecting comes first, or is refused', async () => {
  for (let round = 0; round < 5; round++) {
    const { merchant, order, move, read } = await orderAt(PARK);
    await moveStall(merchant, BREWERY);
    const collect = () =>
      merchant.call(routes.collectOrder, { params: order, body: { code: order.pickupCode } });
    const [moved, collected] =
      round % 2
        ? await outcomesOf([move(), collect()])
        : (await outcomesOf([collect(), move()])).reverse();
    expect(collected).toBe('ok');
    expect([moved, pickupPitchOf(await read())]).toBeOneOf([
      ['ok', BREWERY],
      ['invalid_state', PARK],
    ]);
  }
});
