import { randomUUID } from 'node:crypto';
import { routes, SANDBOX_SIGN_IN_CODE } from '@vendor-wallet/contract';
import { afterAll, beforeAll, expect, vi } from 'vitest';
import { Client } from '../../../scripts/lib/client.ts';
import { DEMO_PLACE } from '../../src/demo/place.ts';
import { readSettings } from '../../src/platform/settings.ts';
import { startServer } from '../../src/server.ts';
import { newMigratedEngine, newPostgresDatabase, onPostgres } from './databases.ts';

export const AUSTIN = { lat: DEMO_PLACE.lat, lng: DEMO_PLACE.lng };

/** Two of the merchant's first item, taken as far as the status `until`. Gives the consumer's view. */
async function order(consumer, merchant, { until = 'placed', quantity = 2, note } = {}) {
  const lines = [{ menuItemId: merchant.menu[0].id, quantity }];
  const placed = await consumer.call(routes.placeOrder, {
    body: { merchantId: merchant.profile.id, lines, note },
  });
  const params = { id: placed.id };
  const moves = [routes.acceptOrder, routes.readyOrder, routes.collectOrder];
  for (const move of moves.slice(0, ['placed', 'accepted', 'ready', 'collected'].indexOf(until))) {
    await merchant.call(move, { params, body: { code: placed.pickupCode } });
  }
  return consumer.call(routes.getOrder, { params });
}

/**
 * The people of a server at `url`, each made through the API and each a `Client`. A live one needs
 * `codeFor`, which gets a code mailed, and `pay`, which pays a top-up at the provider.
 */
export function peopleAt(url, { codeFor = () => SANDBOX_SIGN_IN_CODE, pay } = {}) {
  const anyone = new Client(url);

  /** Signed in, and with no role unless this email already has one. */
  async function signIn(email = `${randomUUID()}@example.com`) {
    const body = { email, code: await codeFor(email) };
    const { user, ...tokens } = await anyone.call(routes.verifyCode, { body });
    return Object.assign(new Client(url, tokens), { email, user });
  }

  async function member(role, displayName, email) {
    const person = await signIn(email);
    person.user = await person.call(routes.chooseRole, { body: { role, displayName } });
    return person;
  }

  /** Tops up, and waits for the gateway's webhook. */
  async function topUp(person, amountMinor) {
    const { id, gatewayIntentId } = await person.call(routes.startTopUp, { body: { amountMinor } });
    await pay?.(gatewayIntentId);
    const settled = async () => {
      const current = await person.call(routes.getTopUp, { params: { id } });
      expect(current.status).not.toBe('pending');
      return current;
    };
    return vi.waitFor(settled, { timeout: 20_000, interval: 20 });
  }

  async function consumer({ name = 'Test Customer', email, balanceMinor = 0 } = {}) {
    const person = await member('consumer', name, email);
    if (balanceMinor > 0) {
      await topUp(person, balanceMinor);
    }
    return person;
  }

  /** An open merchant in Austin that sells Tacos at 4.50, unless told otherwise. */
  async function merchant({
    email,
    isOpen = true,
    menu = [{ name: 'Tacos', priceMinor: 450 }],
    ...details
  } = {}) {
    const person = await member('merchant', 'Test Vendor', email);
    const body = {
      name: 'Taco Truck',
      addressText: '600 Congress Ave, Austin',
      ...AUSTIN,
      ...details,
    };
    const params = { id: (await person.call(routes.createMerchant, { body })).id };
    const items = [];
    for (const item of menu) {
      items.push(await person.call(routes.addMenuItem, { params, body: item }));
    }
    const profile = await person.call(routes.updateMerchant, { params, body: { isOpen } });
    return Object.assign(person, { user: await person.call(routes.getMe), profile, menu: items });
  }

  /** Moves the clock, and runs every job that is then due. */
  const advance = advanceSeconds => anyone.call(routes.moveClock, { body: { advanceSeconds } });
  const advanceTo = now => anyone.call(routes.moveClock, { body: { now } });

  return { anyone, signIn, member, consumer, merchant, topUp, order, advance, advanceTo };
}

/**
 * The real server on a loopback port and a new database. Jobs run only when the clock is moved,
 * unless the test calls `jobs.start()`. `at` stops real time at that instant. Mail lands in `mails`
 * unless `env` names an SMTP server. For a second server, pass the first one's `env`.
 */
export async function startMarket({ env = {}, mode = 'sandbox', at, ...world } = {}) {
  const fullEnv = {
    PORT: '0',
    DEMO_DATA: 'off',
    RATE_LIMITS: 'off',
    LOG_LEVEL: 'error',
    WEB_DIR: process.env.WEB_DIR,
    DATABASE_URL: env.DATABASE_URL ?? (onPostgres ? await newPostgresDatabase() : undefined),
    ...env,
  };
  const mails = [];
  const server = await startServer(readSettings(mode, fullEnv), {
    engine: fullEnv.DATABASE_URL || fullEnv.DATA_DIR ? undefined : await newMigratedEngine(),
    realTimeMs: at && (() => Date.parse(at)),
    sendMail: fullEnv.SMTP_URL ? undefined : async mail => void mails.push(mail),
    ...world,
  });
  return { ...server, ...peopleAt(server.url), db: server.ctx.db, env: fullEnv, mails };
}

/** One market for a whole file or `describe`, filled in before its first test. */
export function sharedMarket(options) {
  const market = {};
  beforeAll(async () => void Object.assign(market, await startMarket(options)));
  afterAll(() => market.close());
  return market;
}

export const balanceOf = async person => (await person.call(routes.getWallet)).balanceMinor;

/** A person's ledger as `[type, amountMinor]`, oldest first. */
export async function entriesOf(person) {
  const { items } = await person.call(routes.listEntries);
  return items.map(entry => [entry.type, entry.amountMinor]).reverse();
}

/** What became of calls made at once: `ok`, or the refusal's code. */
export const outcomesOf = calls =>
  Promise.all(
    calls.map(call =>
      call.then(
        () => 'ok',
        error => error.code ?? error,
      ),
    ),
  );
