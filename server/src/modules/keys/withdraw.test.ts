import { randomUUID } from 'node:crypto';
import { routes } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { sharedMarketWithProvider } from '../../../test/support/card-provider.ts';
import { onPostgres } from '../../../test/support/databases.ts';
import { linkAccount, passNights, WEDNESDAY_NOON } from '../../../test/support/fees.ts';
import { LIMITS_ON, tally } from '../../../test/support/limits.ts';
import { entriesOf, outcomesOf, sharedMarket, startMarket } from '../../../test/support/market.ts';
import { holdAtProvider } from '../../../test/support/slow-provider.ts';
import { startTopUp } from '../../../test/support/topups.ts';
import { runToEnd } from '../../platform/jobs/index.ts';
import { sweepWithdrawnKeys } from './sweep.ts';
import { withdrawKey } from './withdraw.ts';

const DAY_SECONDS = 86_400;
const REFUSED = { code: 'invalid_state', detail: expect.stringContaining('was withdrawn') };

const withdraw = async (person, { path }, key) =>
  (await person.call(routes.withdrawKey, { body: { path, key } })).outcome;

const many = (count, make) => Promise.all(Array.from({ length: count }, make));

async function linkedMerchant(market) {
  const merchant = await market.merchant({ menu: [] });
  await linkAccount(merchant);
  return merchant;
}

/** `prepare` gives people who can each send one request, and its body. */
const KEYED = [
  {
    route: routes.placeOrder,
    lookUp: routes.listOrders,
    async prepare(market, count) {
      const { profile, menu } = await market.merchant();
      return {
        people: await many(count, () => market.consumer({ balanceMinor: 2000 })),
        body: { merchantId: profile.id, lines: [{ menuItemId: menu[0].id, quantity: 1 }] },
      };
    },
  },
  {
    route: routes.startTopUp,
    lookUp: routes.listTopUps,
    prepare: async (market, count) => ({
      people: await many(count, () => market.consumer()),
      body: { amountMinor: 2000 },
    }),
  },
  {
    route: routes.requestPayout,
    lookUp: routes.listPayouts,
    async prepare(market, count) {
      const people = await many(count, () => linkedMerchant(market));
      await Promise.all(people.map(merchant => market.topUp(merchant, 2000)));
      return { people };
    },
  },
  {
    route: routes.payFees,
    lookUp: routes.listFeeDebits,
    async prepare(market, count) {
      const people = await many(count, () => linkedMerchant(market));
      await passNights(market, people[0]);
      await Promise.all(people.map(merchant => merchant.call(routes.getMe)));
      return { people };
    },
  },
];

test('the key of every route that needs one can be withdrawn', () => {
  const paths = Object.values(routes).flatMap(route => (route.keyed ? [route.path] : []));
  expect(routes.withdrawKey.body.shape.path.options.toSorted()).toEqual(paths.toSorted());
});

describe('with the local gateway', () => {
  const market = sharedMarket({ at: WEDNESDAY_NOON });

  describe.each(KEYED)('$route.path', ({ route, lookUp, prepare }) => {
    const recordsOf = async (person, key) => (await person.call(lookUp, { query: { key } })).items;

    test('a request under a withdrawn key is refused, and a new key works', async () => {
      const { people, body } = await prepare(market, 1);
      const [person, before] = [people[0], await entriesOf(people[0])];
      expect(await many(2, () => withdraw(person, route, 'late'))).toEqual(
        Array(2).fill('withdrawn'),
      );
      await expect(person.call(route, { body, key: 'late' })).rejects.toMatchObject(REFUSED);
      expect([await recordsOf(person, 'late'), await entriesOf(person)]).toEqual([[], before]);

      await person.call(route, { body, key: 'new' });
      expect(await withdraw(person, route, 'new')).toBe('used');
      await person.call(route, { body, key: 'new' });
      expect(await recordsOf(person, 'new')).toHaveLength(1);
      await expect(person.call(route, { body, key: 'late' })).rejects.toMatchObject(REFUSED);
    });

    test('another person or another route has keys of its own', async () => {
      const { people, body } = await prepare(market, 2);
      const [person, stranger] = people;
      const elsewhere = () =>
        Promise.all(
          KEYED.map(other => withdraw(other.route === route ? stranger : person, other.route, 'k')),
        );
      await elsewhere();
      await person.call(route, { body, key: 'k' });
      expect(await elsewhere()).toEqual(Array(4).fill('withdrawn'));
    });

    test.runIf(onPostgres)('a withdrawal races the request on another server', async () => {
      const other = await startMarket({ at: WEDNESDAY_NOON, env: market.env });
      onTestFinished(other.close);
      const { people, body } = await prepare(market, 25);
      const wins = { withdrawn: 0, used: 0 };
      // Whichever wins starts later in the next round, which keeps the two neck and neck.
      let lead = 0;
      async function after(queries, act) {
        for (let n = 0; n < queries; n++) await sql`select`.execute(market.db);
        return act();
      }
      for (const person of people) {
        const elsewhere = Object.assign(Object.create(person), { url: other.url });
        for (let outcome; outcome !== 'used';) {
          const key = randomUUID();
          const [[sent], answer] = await Promise.all([
            after(lead, () => outcomesOf([person.call(route, { body, key })])),
            after(-lead, () => withdraw(elsewhere, route, key)),
          ]);
          outcome = answer === 'under_way' ? await withdraw(elsewhere, route, key) : answer;
          expect([outcome, sent, (await recordsOf(person, key)).length]).toBeOneOf([
            ['withdrawn', 'invalid_state', 0],
            ['used', 'ok', 1],
          ]);
          wins[outcome] += 1;
          lead += outcome === 'used' ? 1 : -1;
        }
      }
      expect(wins.withdrawn).toBeGreaterThan(0);
    });

    test.runIf(onPostgres)('a request that waits behind its withdrawal sees it', async () => {
      const { people, body } = await prepare(market, 1);
      const { id: walletId } = await people[0].call(routes.getWallet);
      const waiting = sql`select from pg_stat_activity
        where wait_event_type = 'Lock' and datname = current_database()`;
      let sent;
      await withdrawKey(market.ctx, { walletId, path: route.path, key: 'k' }, async () => {
        sent = people[0].call(route, { body, key: 'k' }).catch(error => error);
        const isWaiting = async () => (await waiting.execute(market.db)).rows.length;
        await vi.waitUntil(isWaiting, { timeout: 30_000, interval: 1 });
      });
      expect(await sent).toMatchObject(REFUSED);
    });
  });

  test('a withdrawn order takes none with it that arrive together', async () => {
    const { people, body } = await KEYED[0].prepare(market, 6);
    await withdraw(people[3], routes.placeOrder, 'k');
    const sent = people.map(person => person.call(routes.placeOrder, { body, key: 'k' }));
    expect(await outcomesOf(sent)).toEqual(['ok', 'ok', 'ok', 'invalid_state', 'ok', 'ok']);
  });

  const stored = key => market.db.selectFrom('withdrawnKeys').selectAll().where('key', '=', key);

  test('a withdrawn key is kept for 30 days', async () => {
    const [person, key] = [await market.consumer(), randomUUID()];
    await withdraw(person, routes.startTopUp, key);
    await market.advance(30 * DAY_SECONDS - 1);
    await runToEnd(market.ctx, sweepWithdrawnKeys);
    await expect(startTopUp(person, 2000, key)).rejects.toMatchObject(REFUSED);
    await market.advance(1);
    await runToEnd(market.ctx, sweepWithdrawnKeys);
    expect(await stored(key).execute()).toEqual([]);
  });

  test('withdrawn keys are erased with the account', async () => {
    const [person, key] = [await market.consumer(), randomUUID()];
    await withdraw(person, routes.placeOrder, key);
    expect(await stored(key).execute()).toHaveLength(1);
    await person.call(routes.deleteMe);
    expect(await stored(key).execute()).toEqual([]);
  });
});

test('a person withdraws 100 keys in 15 minutes, and can always ask about one again', async () => {
  const market = await startMarket({ at: WEDNESDAY_NOON, env: LIMITS_ON });
  onTestFinished(market.close);
  const person = await market.consumer();
  const withdrawNth = n => withdraw(person, routes.startTopUp, `key ${n}`);
  expect(await tally(101, withdrawNth, 2)).toEqual({ ok: 100, rate_limited: 1 });
  await startTopUp(person, 2000, 'key 200');
  expect([await withdrawNth(0), await withdrawNth(200)]).toEqual(['withdrawn', 'used']);
  await market.advance(15 * 60);
  expect(await withdrawNth(100)).toBe('withdrawn');
});

describe('a top-up that is at the gateway', () => {
  const market = sharedMarketWithProvider();

  async function atTheGateway() {
    const person = await market.consumer();
    let sent;
    const call = await holdAtProvider(market, () => {
      sent = outcomesOf([startTopUp(person, 5000, 'slow')]);
    });
    const ask = () => withdraw(person, routes.startTopUp, 'slow');
    expect(await ask()).toBe('under_way');
    return { person, sent, call, ask };
  }

  test('is under way until it has started', async () => {
    const { sent, call, ask } = await atTheGateway();
    call.answer();
    expect([await sent, await ask()]).toEqual([['ok'], 'used']);
  });

  test('can be withdrawn once the gateway has failed', async () => {
    const { sent, call, ask } = await atTheGateway();
    call.fail();
    expect([await sent, await ask()]).toEqual([['unavailable'], 'withdrawn']);
  });

  test('can be withdrawn once its reservation has lapsed, and then never starts', async () => {
    const { person, sent, call, ask } = await atTheGateway();
    await sql`update top_ups set reserved_until = now() where reserved_until is not null`.execute(
      market.db,
    );
    expect(await ask()).toBe('withdrawn');
    call.answer();
    expect(await sent).toEqual(['unavailable']);
    expect((await person.call(routes.listTopUps)).items).toEqual([]);
  });
});
