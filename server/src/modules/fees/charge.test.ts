import fc from 'fast-check';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import {
  changeProfile,
  feesOf,
  nightsOf,
  passNights,
  WEDNESDAY_NOON,
} from '../../../test/support/fees.ts';
import { balanceOf, entriesOf, sharedMarket } from '../../../test/support/market.ts';
import { addDays, localDate } from './calendar.ts';
import { adoptFee } from './rate-changes.ts';

const HOUR = 3600;
const DAY = 24 * HOUR;

async function merchantWith(market, balanceMinor, profile) {
  const merchant = await market.merchant(profile);
  await market.topUp(merchant, balanceMinor);
  return merchant;
}

describe('on given dates', () => {
  const market = sharedMarket({ at: '2026-01-01T00:00:00Z' });
  const HAVANA = { lat: 23.13, lng: -82.38 };

  test('the fee falls at 00:05 where each stall stands, open or closed, and only once', async () => {
    await market.advanceTo('2026-02-10T12:00:00Z');
    const austin = await merchantWith(market, 500, { isOpen: false });
    const kathmandu = await merchantWith(market, 500, { lat: 27.7, lng: 85.32 });
    expect(await feesOf(kathmandu)).toMatchObject({ nextChargeAt: '2026-02-10T18:20:00.000Z' });

    await market.advanceTo('2026-02-11T00:04:59-06:00');
    expect(await nightsOf(kathmandu)).toEqual([['2026-02-11', 'charged']]);
    expect(await nightsOf(austin)).toEqual([]);

    await market.advance(1);
    await market.advance(0);
    expect(await nightsOf(austin)).toEqual([['2026-02-11', 'charged']]);
    expect(await entriesOf(austin)).toEqual([
      ['topup', 500],
      ['daily_fee', -100],
    ]);
  });

  test.each([
    ['does not exist', '2026-03-08', '2026-03-07T22:35:00-05:00'],
    ['comes twice', '2026-11-01', '2026-10-31T22:35:00-04:00'],
  ])('a night on which 00:05 %s has one fee', async (_, date, eveningBefore) => {
    await market.advanceTo(eveningBefore);
    const merchant = await merchantWith(market, 500, HAVANA);
    const counts = [];
    for (let step = 0; step < 7; step++) {
      await market.advance(HOUR / 2);
      counts.push((await nightsOf(merchant)).length);
    }
    expect(counts).toEqual([0, 0, 1, 1, 1, 1, 1]);
    expect(await nightsOf(merchant)).toEqual([[date, 'charged']]);
  });
});

describe('on any date', () => {
  const market = sharedMarket({ at: WEDNESDAY_NOON, env: { LOG_LEVEL: 'silent' } });
  const statusesOf = async merchant => (await nightsOf(merchant)).map(([, status]) => status);
  const datesOf = async merchant => (await nightsOf(merchant)).map(([date]) => date);
  const inARow = dates => dates.map((_, day) => addDays(dates[0], day));

  test('a truck that changes zone has no date charged twice or skipped', async () => {
    const place = fc.constantFrom(
      { lat: 1.87, lng: -157.43 }, // Kiritimati, UTC+14
      { lat: -14.28, lng: -170.7 }, // Pago Pago, UTC-11
      { lat: 31.76, lng: -106.49 },
      { lat: 30.27, lng: -97.74 },
    );
    const stops = fc.array(fc.tuple(place, fc.nat(30)), { minLength: 4, maxLength: 6 });
    const drive = async journey => {
      const truck = await merchantWith(market, 2000);
      const first = localDate(new Date((await feesOf(truck)).nextChargeAt), truck.profile.timeZone);
      let latest = addDays(first, -1);
      for (const [pin, hours] of journey) {
        const { timeZone } = await changeProfile(truck, pin);
        const { now } = await market.advance(hours * HOUR);
        const begun = localDate(new Date(Date.parse(now) - 5 * 60_000), timeZone);
        latest = begun > latest ? begun : latest;
        const dates = [addDays(first, -1), ...(await datesOf(truck))];
        expect(dates).toEqual(inARow(dates));
        expect(dates.at(-1)).toBe(latest);
        expect(await balanceOf(truck)).toBe(2000 - (dates.length - 1) * 100);
      }
    };
    await fc.assert(fc.asyncProperty(stops, drive), { seed: 4, numRuns: 6 });
  });

  test('dates missed in downtime are charged in order, and stop at suspension', async () => {
    const [solvent, short] = [await merchantWith(market, 2000), await merchantWith(market, 500)];

    await market.advance(10 * DAY);

    const dates = await datesOf(solvent);
    expect(dates).toHaveLength(10);
    expect(dates).toEqual(inARow(dates));
    expect(await balanceOf(solvent)).toBe(1000);
    expect(await statusesOf(short)).toEqual([
      ...Array(5).fill('charged'),
      ...Array(3).fill('unpaid'),
    ]);
  });

  test('one bad merchant holds up nobody, and is charged once mended', async () => {
    const merchants = await Promise.all([1, 2, 3].map(() => merchantWith(market, 500)));
    const setZone = timeZone =>
      market.db
        .updateTable('merchants')
        .set({ timeZone })
        .where('id', '=', merchants[1].profile.id)
        .execute();
    await setZone('Nowhere/Unknown');

    await passNights(market, merchants[0]);
    expect(await Promise.all(merchants.map(balanceOf))).toEqual([400, 500, 400]);

    await setZone('America/Chicago');
    await market.advance(5 * 60);
    expect(await Promise.all(merchants.map(balanceOf))).toEqual([400, 400, 400]);
    expect(await nightsOf(merchants[1])).toEqual(await nightsOf(merchants[0]));
  });

  test('a run that dies after moving the money leaves nothing behind, and the next one charges', async () => {
    const merchant = await merchantWith(market, 500);
    await sql`
      create function die() returns trigger language plpgsql
      as 'begin raise admin_shutdown; end'`.execute(market.db);
    await sql`create trigger die before update on fee_schedules execute function die()`.execute(
      market.db,
    );

    await passNights(market, merchant);
    await sql`drop function die cascade`.execute(market.db);
    expect([await balanceOf(merchant), await statusesOf(merchant)]).toEqual([500, []]);

    await market.advance(0);
    expect([await balanceOf(merchant), await statusesOf(merchant)]).toEqual([400, ['charged']]);
  });

  test('a fee that is owed keeps its amount when the fee changes', async () => {
    const merchant = await market.merchant();
    await passNights(market, merchant);
    await adoptFee(market.ctx, 50);
    await passNights(market, merchant);
    expect(await feesOf(merchant)).toMatchObject({ owedMinor: 150 });

    await market.topUp(merchant, 500);

    expect(await entriesOf(merchant)).toEqual([
      ['topup', 500],
      ['daily_fee', -100],
      ['daily_fee', -50],
    ]);
  });
});
