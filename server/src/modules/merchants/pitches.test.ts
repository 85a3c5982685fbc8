import { MAX_RECENT_PITCHES, routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { AUSTIN, sharedMarket } from '../../../test/support/market.ts';
import { BREWERY, moveStall, PARK } from '../../../test/support/pitches.ts';

const market = sharedMarket({ at: '2030-06-03T17:00:00Z' });

const addressesOf = async merchant =>
  (await merchant.call(routes.listPitches)).items.map(pitch => pitch.addressText);

test('a place is kept as it is left, for its owner alone, until the stall goes back', async () => {
  const [merchant, neighbour] = [await market.merchant(PARK), await market.merchant(PARK)];
  expect(await addressesOf(merchant)).toEqual([]);

  await moveStall(merchant, BREWERY);
  await moveStall(merchant, BREWERY);
  expect((await merchant.call(routes.listPitches)).items).toEqual([
    { ...PARK, leftAt: '2030-06-03T17:00:00.000Z' },
  ]);
  expect(await addressesOf(neighbour)).toEqual([]);

  await moveStall(merchant, PARK);
  expect(await addressesOf(merchant)).toEqual([BREWERY.addressText]);
});

test('a mended address and a mended pin leave nothing behind', async () => {
  const merchant = await market.merchant({ ...PARK, addressText: 'Zilkr Park, Austin' });
  await moveStall(merchant, { addressText: PARK.addressText });
  await moveStall(merchant, { lat: PARK.lat + 0.01 });
  expect(await addressesOf(merchant)).toEqual([]);
});

test('two addresses that are pinned to one town’s centre are two places', async () => {
  const merchant = await market.merchant({ ...AUSTIN, addressText: '1 Main St, Austin' });
  await moveStall(merchant, { addressText: '900 Lamar Blvd, Austin' });
  expect(await addressesOf(merchant)).toEqual(['1 Main St, Austin']);
});

test('only the latest are kept, each once, also when phones move the stall at once', async () => {
  const merchant = await market.merchant(PARK);
  const lot = number => ({ addressText: `Lot ${number}`, lat: 31 + number / 10, lng: -97 });
  await Promise.all([1, 2, 1, 2, 3, 3].map(number => moveStall(merchant, lot(number))));
  const afterRace = await addressesOf(merchant);
  expect(new Set(afterRace).size).toBe(3);
  expect(afterRace).toHaveLength(3);

  for (let number = 1; number <= 9; number++) {
    await moveStall(merchant, lot(number));
  }
  const latest = Array.from({ length: MAX_RECENT_PITCHES }, (_, back) => `Lot ${8 - back}`);
  expect(await addressesOf(merchant)).toEqual(latest);
});

test('they are erased with the account', async () => {
  const merchant = await market.merchant(PARK);
  await moveStall(merchant, BREWERY);
  await merchant.call(routes.deleteMe);
  const kept = market.db.selectFrom('pitches').selectAll();
  expect(await kept.where('merchantId', '=', merchant.profile.id).execute()).toEqual([]);
});
