/** Generated from the contract, so a new route is covered as soon as it is declared. */
import { Problem, routes } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import sharp from 'sharp';
import { afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { Client } from '../../scripts/lib/client.ts';
import { AUSTIN, sharedMarket } from './support/market.ts';

const market = sharedMarket({ at: '2030-03-04T18:00:00Z' });
const ANY_ID = '00000000-0000-4000-8000-000000000000';
const PROFILE = {
  name: 'Stall',
  description: 'Food',
  cuisineTags: ['Thai'],
  addressText: 'Main St',
  ...AUSTIN,
};
const ITEM = { name: 'Soup', description: 'Hot', priceMinor: 300 };

/** A valid body or query for each route that needs one, with every text field filled. */
const SAMPLES = {
  moveClock: { advanceSeconds: 1 },
  setGateway: { hold: true, checkout: true },
  linkTestPayoutAccount: { merchantId: ANY_ID },
  requestCode: { email: 'a@example.com' },
  verifyCode: { email: 'a@example.com', code: '000000' },
  refreshTokens: { refreshToken: 'token' },
  chooseRole: { role: 'consumer', displayName: 'Name' },
  updateMe: { displayName: 'Name', phone: '512 555 0100' },
  sendFeedback: { text: 'Hello', contact: 'a@example.com' },
  startTopUp: { amountMinor: 2000 },
  createMerchant: PROFILE,
  updateMerchant: PROFILE,
  addMenuItem: ITEM,
  updateMenuItem: ITEM,
  reportMerchant: { reason: 'offensive', note: 'Rude', photoUrl: `/photos/${ANY_ID}` },
  searchMerchants: { ...AUSTIN, q: 'soup' },
  findPlaces: { q: 'Austin' },
  placeOrder: { merchantId: ANY_ID, lines: [{ menuItemId: ANY_ID, quantity: 1 }], note: 'Mild' },
  rejectOrder: { reason: 'Sold out' },
  collectOrder: { code: '123456' },
  removeItems: { lines: [{ lineId: ANY_ID, quantity: 1 }], reason: 'Sold out' },
  setEstimate: { readyInMinutes: 5 },
  requestOrderRefund: { reason: 'Out of gas' },
  reportProblem: { text: 'Cold' },
  withdrawKey: { path: '/topups', key: 'first-top-up' },
};

const ABOUT_ANY_STALL = [routes.getMerchant, routes.getMerchantDigest, routes.reportMerchant];

let owners, strangers, newcomer, ids, before;

async function everythingStored() {
  // A merchant whose request is refused has still been heard from.
  const tables = (await market.db.introspection.getTables()).filter(
    ({ name }) => name !== 'presence',
  );
  const digest = ({ name }) =>
    sql`select ${name}::text, md5(string_agg(t::text, '' order by t::text)) from ${sql.table(name)} t`;
  return (await sql.join(tables.map(digest), sql` union all `).execute(market.db)).rows;
}

beforeAll(async () => {
  owners = { consumer: await market.consumer(), merchant: await market.merchant() };
  strangers = { consumer: await market.consumer(), merchant: await market.merchant() };
  newcomer = await market.signIn();
  ids = {
    topups: (await market.topUp(owners.consumer, 2000)).id,
    orders: (await market.order(owners.consumer, owners.merchant)).id,
    merchants: owners.merchant.profile.id,
  };
  // The local gateway notes its webhook as delivered a moment after the top-up has succeeded.
  const undelivered = market.db.selectFrom('localWebhooks').select('id');
  await vi.waitFor(async () => expect(await undelivered.execute()).toEqual([]), 20_000);
  before = await everythingStored();
});
afterEach(async () => expect(await everythingStored()).toEqual(before));

async function expectRefusal(sent, ...codes) {
  const response = await sent;
  expect(response.headers.get('content-type')).toContain('application/problem+json');
  const problem = Problem.parse(await response.json());
  expect(problem.status).toBe(response.status);
  expect(codes, problem.detail).toContain(problem.code);
}

/** Copies of a value, each with a NUL in another of its strings. */
function withNuls(value) {
  if (typeof value !== 'object') {
    return typeof value === 'string' ? [`${value[0]}\0${value.slice(1)}`] : [];
  }
  return Object.entries(value).flatMap(([field, inner]) =>
    withNuls(inner).map(spoiled => Object.assign(structuredClone(value), { [field]: spoiled })),
  );
}

const PICTURE = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
  .jpeg()
  .toBuffer();

function photoForm(bytes = PICTURE) {
  const form = new FormData();
  form.set('photo', new Blob([bytes]), 'photo.jpg');
  return form;
}

describe.each(Object.entries(routes))('%s', (name, route) => {
  const sample = SAMPLES[name] ?? {};
  const role = route.access === 'merchant' ? 'merchant' : 'consumer';
  const send = (person, changes) =>
    person.send(route, {
      params: {
        id: ids[route.path.split('/')[1]],
        itemId: owners.merchant.menu[0].id,
        month: '2030-03',
      },
      query: route.query && sample,
      body: route.upload ? photoForm() : route.body && sample,
      ...changes,
    });
  const expectInvalid = changes => expectRefusal(send(owners[role], changes), 'invalid_request');
  const testIf = condition => (condition ? test : () => undefined);

  test('has a valid sample', () => {
    expect((route.body ?? route.query)?.safeParse(sample).error).toBeUndefined();
  });

  testIf(route.access !== 'public')('refuses no token and a made-up one', async () => {
    await expectRefusal(send(market.anyone), 'unauthorized');
    await expectRefusal(send(new Client(market.url, { sessionToken: 'made-up' })), 'unauthorized');
  });

  testIf(!['public', 'signed-in'].includes(route.access))('refuses a wrong role', async () => {
    const otherRole = { consumer: owners.merchant, merchant: owners.consumer }[route.access];
    for (const person of [newcomer, otherRole].filter(Boolean)) {
      await expectRefusal(send(person), 'forbidden');
    }
  });

  testIf(route.params?.shape.id && !ABOUT_ANY_STALL.includes(route))(
    'refuses another person’s id',
    async () => {
      const code = route.path.startsWith('/merchants') ? 'forbidden' : 'not_found';
      for (const stranger of route.access === 'member'
        ? Object.values(strangers)
        : [strangers[role]]) {
        await expectRefusal(send(stranger), code);
      }
    },
  );

  testIf(route.params)('refuses what is not an id', async () => {
    for (const id of ['1', "' or 1=1 --", 'a\0b', 'x'.repeat(5000)]) {
      const sent = send(owners[role], { params: { id, itemId: id, month: id } });
      await expectRefusal(sent, 'invalid_request', 'not_found');
    }
  });

  testIf(route.keyed)('refuses a missing or oversized key', async () => {
    await expectInvalid({ key: '' });
    await expectInvalid({ key: 'k'.repeat(201) });
  });

  testIf(route.query)('refuses a NUL or an oversized value in any query field', async () => {
    for (const field of Object.keys(route.query.shape)) {
      await expectInvalid({ query: { ...sample, [field]: 'a\0b' } });
      await expectInvalid({ query: { ...sample, [field]: '9'.repeat(5000) } });
    }
  });

  testIf(route.body || route.upload)('refuses a malformed, oversized or deep body', async () => {
    const deep = depth => `{"extra":${'['.repeat(depth)}${']'.repeat(depth)}}`;
    const oversized = { ...sample, extra: 'x'.repeat(70_000) };
    const poisoned = '{"__proto__":{"role":"merchant"}}';
    for (const body of [
      '{"',
      '[]',
      'null',
      '7',
      poisoned,
      oversized,
      deep(9),
      deep(30_000),
      photoForm('not a picture'),
    ]) {
      await expectInvalid({ body });
    }
  });

  testIf(route.body && SAMPLES[name])('refuses a NUL or a wrong type in any field', async () => {
    for (const field of Object.keys(route.body.shape)) {
      await expectInvalid({ body: { ...sample, [field]: [{ not: 'this' }] } });
    }
    for (const body of withNuls(sample)) {
      await expectRefusal(send(owners[role], { body }), 'invalid_request', 'unauthorized');
    }
  });
});
