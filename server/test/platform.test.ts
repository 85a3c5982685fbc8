import { routes } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { transact } from '../src/platform/context.ts';
import { readSettings } from '../src/platform/settings.ts';
import { newPostgresDatabase, onPostgres } from './support/databases.ts';
import { sharedMarket, startMarket } from './support/market.ts';

describe('settings', () => {
  test('a sandbox needs none, and listens on loopback', () => {
    expect(readSettings('sandbox', {})).toMatchObject({
      host: '127.0.0.1',
      port: 3000,
      dailyFeeMinor: 100,
      currency: { code: 'USD', symbol: '$', minorDigits: 2 },
    });
  });

  test('are read whatever their case and surrounding spaces', () => {
    const env = { CURRENCY: ' kwd', TRADE_IN_ARREARS: 'ON ', PORT: '', DAILY_FEE_MINOR: ' 250\r' };
    expect(readSettings('sandbox', env)).toMatchObject({
      currency: { code: 'KWD', minorDigits: 3 },
      tradeInArrears: true,
      port: 3000,
      dailyFeeMinor: 250,
    });
  });

  test('that are wrong or missing are all named at once', () => {
    expect(() => readSettings('live', { DAILY_FEE_MINOR: '1.50', CURRENCY: 'dollars' })).toThrow(
      /DATABASE_URL.*SMTP_URL.*MAIL_FROM.*PAYMENT_GATEWAY.*PUBLIC_URL.*CURRENCY.*DAILY_FEE_MINOR/s,
    );
  });
});

describe('every answer', () => {
  const market = sharedMarket();

  test.each(['/health', '/wallet', '/nowhere'])(
    'to %s has security headers and the time',
    async path => {
      const { headers } = await fetch(market.url + path);
      expect(Object.fromEntries(headers)).toMatchObject({
        'content-security-policy': expect.stringMatching(/default-src '(self|none)'/),
        'strict-transport-security': expect.stringContaining('max-age'),
        'x-content-type-options': 'nosniff',
        'cache-control': 'no-store',
        'server-time': expect.stringMatching(/Z$/),
      });
    },
  );

  test('is described in the OpenAPI document', async () => {
    const { paths } = await (await fetch(`${market.url}/openapi.json`)).json();
    const described = Object.values(paths).flatMap(Object.values);
    expect(described.map(({ operationId }) => operationId)).toEqual(
      expect.arrayContaining(Object.entries(routes).map(([id, route]) => route.releasedAs ?? id)),
    );
    expect(paths['/orders'].post.requestBody.content['application/json'].schema.required).toEqual([
      'merchantId',
      'lines',
    ]);
  });
});

test('behind a trusted proxy, each forwarded address has a request rate of its own', async () => {
  const market = await startMarket({ env: { RATE_LIMITS: 'on', TRUSTED_PROXIES: '127.0.0.1' } });
  onTestFinished(market.close);
  const from = address =>
    fetch(`${market.url}/config`, { headers: { 'x-forwarded-for': address } });

  let served = -1;
  let response;
  do {
    await response?.text();
    response = await from('192.0.2.1');
  } while (++served < 5000 && response.ok);
  expect(served).toBeGreaterThanOrEqual(1200);
  expect(await response.json()).toMatchObject({ status: 429, code: 'rate_limited' });
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await from('192.0.2.2')).status).toBe(200);
});

describe.runIf(onPostgres)('on one PostgreSQL', () => {
  test('servers that start together share the schema, the sign-ins and the clock', async () => {
    const options = {
      at: '2030-03-04T12:00:00Z',
      env: { DATABASE_URL: await newPostgresDatabase() },
    };
    const servers = await Promise.all([1, 2, 3].map(() => startMarket(options)));
    onTestFinished(() => Promise.all(servers.map(server => server.close())));
    const [first, second, third] = servers;

    const person = await first.consumer();
    person.url = second.url;
    expect((await person.call(routes.getMe)).id).toBe(person.user.id);
    await second.advance(60);
    await expect
      .poll(() => third.anyone.call(routes.getConfig), { timeout: 20_000 })
      .toMatchObject({ now: '2030-03-04T12:01:00.000Z' });
  });

  test('a database refuses another currency or mode', async () => {
    const market = await startMarket();
    await market.close();
    await expect(startMarket({ env: { ...market.env, CURRENCY: 'EUR' } })).rejects.toThrow(
      'holds sandbox money in USD',
    );
    const live = {
      SMTP_URL: 'smtp://127.0.0.1',
      MAIL_FROM: 'market@example.com',
      PAYMENT_GATEWAY: 'gateway.js',
      PUBLIC_URL: 'https://market.example',
      WEBHOOK_SECRET: `whsec_${'A'.repeat(32)}`,
      ENCRYPTION_KEY: 'B'.repeat(32),
      TRUSTED_PROXIES: 'none',
    };
    await expect(startMarket({ mode: 'live', env: { ...market.env, ...live } })).rejects.toThrow(
      'cannot be opened in live mode',
    );
  });
});

test.runIf(onPostgres)('a transaction that loses a deadlock runs again', async () => {
  const market = await startMarket();
  onTestFinished(market.close);
  let runs = 0;
  const lockBoth = (first, second) =>
    transact(market.ctx, async ({ db }) => {
      // Or the wait would time out before the database saw the deadlock.
      await sql`set local lock_timeout = 0`.execute(db);
      await sql`select pg_advisory_xact_lock(${first})`.execute(db);
      runs++;
      await vi.waitUntil(() => runs >= 2, { timeout: 30_000 });
      await sql`select pg_advisory_xact_lock(${second})`.execute(db);
    });
  await Promise.all([lockBoth(1, 2), lockBoth(2, 1)]);
  expect(runs).toBe(3);
});
