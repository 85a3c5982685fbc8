import { routes } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { sharedMarket } from '../../../test/support/market.ts';
import { relist } from './listings.ts';
import { MAX_WALK } from './search.ts';

const CENTER = { lat: -16.8, lng: 179.99 };

const market = sharedMarket();
let consumer, profiles;

// A spiral across the date line, with more merchants than search will walk through.
beforeAll(async () => {
  consumer = await market.consumer();
  ({ rows: profiles } = await sql`
    with owners as (
      insert into users (email, role, created_at)
      select n || '@example.com', 'merchant', now() from generate_series(1, ${MAX_WALK + 500}) n
      returning id
    ), purses as (
      insert into wallets (user_id, updated_at) select id, now() from owners returning id, user_id
    )
    insert into merchants
      (user_id, wallet_id, name, lat, lng, is_open, address_text, time_zone, created_at)
    select user_id, id, 'Stall ' || n || '.', -16.8 + n * sin(n) / 5000,
      mod((360 + n * cos(n) / 5000)::numeric, 360) - 180, n % 3 > 0, 'Taveuni', 'UTC', now()
    from (select *, row_number() over () as n from purses) numbered
    returning *`.execute(market.db));
  await relist(
    market.ctx,
    profiles.map(({ id }) => id),
  );
});

function haversineKm(a, b) {
  const radians = degrees => (degrees * Math.PI) / 180;
  const hav = degrees => Math.sin(radians(degrees) / 2) ** 2;
  const squeeze = Math.cos(radians(a.lat)) * Math.cos(radians(b.lat));
  return 2 * 6371.0088 * Math.asin(Math.sqrt(hav(a.lat - b.lat) + squeeze * hav(a.lng - b.lng)));
}

async function everyPage(query, page) {
  const { items, next } = await consumer.call(routes.searchMerchants, {
    query: { ...query, page },
  });
  return [...items, ...(next ? await everyPage(query, next) : [])];
}

test.each([
  ['no text', '', 100],
  ['common text', '7', 100],
  ['rare text', '77.', 100],
  ['text found only far out', `l ${MAX_WALK + 400}`, 100],
  ['a rare phrase of common words', 'Stall 149', 100],
  ['text in a small area', '7', 5],
  ['text in an area that cuts the crowd', '9.', 28],
])('%s gives what measuring every stall gives', async (_, q, radius) => {
  const expected = profiles
    .map(profile => ({ ...profile, km: haversineKm(CENTER, profile) }))
    .filter(({ isOpen, name, km }) => isOpen && name.includes(q) && km <= radius)
    .sort((a, b) => a.km - b.km);
  const hits = await everyPage({ ...CENTER, q, radius });
  expect(hits).not.toEqual([]);
  expect(hits.map(hit => [hit.name, hit.distanceMeters])).toEqual(
    expected.map(({ name, km }) => [name, Math.round(km * 1000)]),
  );
});
