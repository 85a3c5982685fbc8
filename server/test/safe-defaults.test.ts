import { randomBytes } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { routes } from '@vendor-wallet/contract';
import { describe, expect, onTestFinished, test } from 'vitest';
import { seal, sha256 } from '../src/platform/crypto.ts';
import { readSettings } from '../src/platform/settings.ts';
import { newDatabaseEnv, startServe } from './support/cli.ts';
import { onPostgres } from './support/databases.ts';
import { startMarket } from './support/market.ts';
import { newFile, operatorAt } from './support/operator.ts';
import { newSecret, startTopUp } from './support/topups.ts';

const PAYMENT_GATEWAY = fileURLToPath(new URL('simulation/gateway.mjs', import.meta.url));
const newKey = () => randomBytes(32).toString('base64');

const LIVE = {
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'market@example.com',
  PAYMENT_GATEWAY,
  PUBLIC_URL: 'https://market.example',
  WEBHOOK_SECRET: newSecret(),
  ENCRYPTION_KEY: newKey(),
  TRUSTED_PROXIES: 'none',
};

describe('a currency', () => {
  test.each([
    ['HUF', 2],
    ['IDR', 2],
    ['PKR', 2],
    ['IQD', 3],
    ['JPY', 0],
  ])('%s has the %i minor digits of ISO 4217', (CURRENCY, minorDigits) => {
    expect(readSettings('sandbox', { CURRENCY }).currency).toMatchObject({ minorDigits });
  });

  test.runIf(onPostgres)(
    'keeps the digits that its database has, and no gateway starts unaware of them',
    async () => {
      const first = await startMarket({ env: { CURRENCY: 'HUF', PAYMENT_GATEWAY } });
      expect(await first.anyone.call(routes.getConfig)).toMatchObject({ minorDigits: 2 });
      // As release 0.1.0 made it.
      await first.db.updateTable('deployment').set({ minorDigits: 0 }).execute();
      await first.close();

      for (const GATEWAY_MINOR_DIGITS of [undefined, '2']) {
        await expect(startMarket({ env: { ...first.env, GATEWAY_MINOR_DIGITS } })).rejects.toThrow(
          /counts HUF with 0 decimal places.*GATEWAY_MINOR_DIGITS=0/,
        );
      }
      const confirmed = await startMarket({ env: { ...first.env, GATEWAY_MINOR_DIGITS: '0' } });
      onTestFinished(confirmed.close);
      expect(await confirmed.anyone.call(routes.getConfig)).toMatchObject({ minorDigits: 0 });
    },
  );
});

describe('live mode', () => {
  const read = changes =>
    readSettings('live', { ...LIVE, DATABASE_URL: 'postgres://', ...changes });

  test.each([
    [' None ', []],
    ['127.0.0.1, 10.0.0.0/8 ::1 loopback', ['127.0.0.1', '10.0.0.0/8', '::1', 'loopback']],
  ])('reads TRUSTED_PROXIES=%s', (TRUSTED_PROXIES, trustedProxies) => {
    expect(read({ TRUSTED_PROXIES })).toMatchObject({ trustedProxies });
  });

  test.each([
    [{ TRUSTED_PROXIES: 'yes' }, 'TRUSTED_PROXIES: List addresses or ranges'],
    [{ ENCRYPTION_KEY: LIVE.WEBHOOK_SECRET }, 'ENCRYPTION_KEY: Use a key of its own'],
  ])('refuses a setting that is no answer: %#', (changes, fault) => {
    expect(() => read(changes)).toThrow(fault);
  });
});

describe.runIf(onPostgres)('a live backup', () => {
  async function backUp(prepare) {
    const market = await startMarket({ mode: 'live', env: LIVE });
    await prepare?.(market);
    await market.close();
    const file = newFile('backup');
    await operatorAt(market.env).json('backup', file);
    return { file, target: await newDatabaseEnv(), dataKey: market.ctx.dataKey };
  }

  async function dataKeyWhenServed(env) {
    const market = await startMarket({ mode: 'live', env: { ...LIVE, ...env } });
    await market.close();
    return market.ctx.dataKey;
  }

  test('is restored only with a key that opens it, whatever the webhook secret has become', async () => {
    const { file, target, dataKey } = await backUp();
    const rotated = { ENCRYPTION_KEY: newKey(), WEBHOOK_SECRET: newSecret() };
    expect(await operatorAt(target, rotated).run('restore', file)).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('ENCRYPTION_KEY does not open this backup'),
    });

    const both = { ENCRYPTION_KEY: `${rotated.ENCRYPTION_KEY},${LIVE.ENCRYPTION_KEY}` };
    expect(await operatorAt(target, both).json('restore', file)).toMatchObject({ clean: true });
    expect(await dataKeyWhenServed({ ...target, ...rotated })).toEqual(dataKey);
  });

  test('of release 0.1.0, sealed with its webhook secret, moves to the key at the first start', async () => {
    const { file, target, dataKey } = await backUp(({ db, ctx }) => {
      const sealedDataKey = seal(sha256(LIVE.WEBHOOK_SECRET), ctx.dataKey);
      return db.updateTable('deployment').set({ sealedDataKey }).execute();
    });
    expect(await operatorAt(target, LIVE).json('restore', file)).toMatchObject({ clean: true });
    expect(await dataKeyWhenServed(target)).toEqual(dataKey);
    expect(await dataKeyWhenServed({ ...target, WEBHOOK_SECRET: newSecret() })).toEqual(dataKey);
  });
});

test('a stray rejection in the gateway module is logged, and the server goes on', async () => {
  const careless = newFile('gateway.mjs');
  writeFileSync(
    careless,
    `const stray = when => void Promise.reject(new Error('Stray ' + when));
    stray('on loading');
    export default () => ({
      createTopUp: async () => stray('on paying') ?? { intentId: crypto.randomUUID() },
      status: async () => 'pending',
    });`,
  );
  const server = await startServe({ env: { PAYMENT_GATEWAY: careless, RATE_LIMITS: 'on' } });
  onTestFinished(() => server.stop());
  const consumer = await server.consumer();
  await startTopUp(consumer, 500);
  await server.printed(/Stray on loading.*Stray on paying/s);
  expect(await startTopUp(consumer, 500)).toMatchObject({ status: 'pending' });
  expect(await server.stop()).toMatchObject({ code: 0 });
});
