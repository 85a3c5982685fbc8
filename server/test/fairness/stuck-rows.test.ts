import { routes } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { freePort } from '../../../scripts/lib/postgres.ts';
import { serveMetrics } from '../../src/cli/metrics.ts';
import { lockMerchant } from '../../src/modules/merchants/index.ts';
import { transact } from '../../src/platform/context.ts';
import { withoutLockLimit } from '../../src/platform/database/index.ts';
import { onPostgres } from '../support/databases.ts';
import { feesOf } from '../support/fees.ts';
import { holdLock, LIMITS_ON, tally } from '../support/limits.ts';
import { balanceOf, outcomesOf, sharedMarket } from '../support/market.ts';
import { operatorAt } from '../support/operator.ts';
import {
  chooseAtCheckout,
  holdGateway,
  newTopUp,
  sendWebhook,
  showCheckout,
  webhookBody,
} from '../support/topups.ts';

const log = [];
const market = sharedMarket({
  at: '2030-06-03T15:00:00Z',
  env: { ...LIMITS_ON, LOG_LEVEL: 'error' },
  logTo: { write: line => log.push(JSON.parse(line)) },
});

const walletIdOf = async person => (await person.call(routes.getWallet)).id;
const figuresOf = job => market.jobs.figures().find(({ name }) => name === job);

async function anOrder(until) {
  const [consumer, merchant] = [
    await market.consumer({ balanceMinor: 1800 }),
    await market.merchant(),
  ];
  return { consumer, merchant, ...(await market.order(consumer, merchant, { until })) };
}

/** Makes every write to one row fail, until the test ends or calls the function that this gives. */
async function spoil(table, column, value) {
  const run = statement => withoutLockLimit(market.db, db => sql.raw(statement).execute(db));
  await run(
    `create function spoil() returns trigger language plpgsql as 'begin raise data_corrupted; end'`,
  );
  await run(`create trigger spoil before update or delete on ${table}
    for each row when (old.${column} = '${value}') execute function spoil()`);
  const mend = () => run('drop function if exists spoil cascade');
  onTestFinished(mend);
  return mend;
}

describe.runIf(onPostgres)('while a row stays locked', () => {
  const waitingForLocks = async () =>
    (
      await sql`select from pg_stat_activity where wait_event_type = 'Lock' and datname = current_database()`.execute(
        market.db,
      )
    ).rows.length;

  test('its merchant alone is refused, and everyone else is served and refunded', async () => {
    const [stuck, other] = [await anOrder(), await anOrder()];
    const crowd = await Promise.all(
      Array.from({ length: 20 }, () => market.consumer({ balanceMinor: 900 })),
    );
    const release = await holdLock(market, 'merchants', stuck.merchantId);

    const edit = () =>
      stuck.merchant.call(routes.updateMerchant, {
        params: stuck.merchant.profile,
        body: { name: 'Renamed' },
      });
    const waiting = Promise.all([
      tally(20, edit),
      tally(20, n => market.order(crowd[n], stuck.merchant)),
    ]);
    await vi.waitUntil(waitingForLocks, { timeout: 30_000 });
    expect(await waitingForLocks()).toBeLessThanOrEqual(2);
    expect((await market.anyone.send(routes.getHealth)).status).toBe(200);
    await market.order(other.consumer, other.merchant, { until: 'collected' });
    await market.advance(600);
    expect([await balanceOf(stuck.consumer), await balanceOf(other.consumer)]).toEqual([900, 900]);
    expect(await other.consumer.call(routes.getOrder, { params: other })).toMatchObject({
      status: 'expired',
    });
    expect(await waiting).toEqual([{ unavailable: 20 }, { unavailable: 20 }]);

    await release();
    await market.advance(0);
    expect([await balanceOf(stuck.consumer), await balanceOf(crowd[0])]).toEqual([1800, 900]);
  });

  test('a crowd that keeps trying for it takes four connections at most', async () => {
    const { merchantId } = await anOrder();
    await holdLock(market, 'merchants', merchantId);
    let [retrying, most] = [0, 0];
    function tryForIt() {
      let tries = 0;
      return transact(market.ctx, tx => {
        const isRetry = Number(tries++ > 0);
        most = Math.max(most, (retrying += isRetry));
        return lockMerchant(tx, { id: merchantId }).finally(() => (retrying -= isRetry));
      }).catch(refusal => Promise.reject(refusal.problem));
    }
    expect([await tally(40, tryForIt), most]).toEqual([{ unavailable: 40 }, 4]);
  });

  test('an operator’s command that needs it gives up, and says why', async () => {
    const { id, consumer } = await anOrder('collected');
    await holdLock(market, 'wallets', await walletIdOf(consumer));
    expect(await operatorAt(market.env).refusal('refund', id)).toContain(
      'A record that this needs is busy.',
    );
  });

  test('its wallet’s order is refused, and those that arrive with it are placed', async () => {
    const merchant = await market.merchant();
    const consumers = await Promise.all(
      [1, 2, 3, 4].map(() => market.consumer({ balanceMinor: 900 })),
    );
    await holdLock(market, 'wallets', await walletIdOf(consumers[0]));
    const orders = consumers.map(consumer =>
      market.order(consumer, merchant, { until: 'collected' }),
    );
    expect(await outcomesOf(orders)).toEqual(['unavailable', 'ok', 'ok', 'ok']);
  });
});

test('a wallet that cannot be written, with 50 due orders, holds up no other refund and shows in the metrics', async () => {
  const [unlucky, merchant] = [
    await market.consumer({ balanceMinor: 45_000 }),
    await market.merchant(),
  ];
  // As many as could be placed before there were limits.
  market.ctx.settings.rateLimits = false;
  await tally(50, () => market.order(unlucky, merchant), 10);
  Object.assign(market.ctx.settings, { rateLimits: true, metricsPort: await freePort() });
  onTestFinished(await serveMetrics(market));
  await market.advance(1);
  const other = await anOrder();
  const mend = await spoil('wallets', 'id', await walletIdOf(unlucky));
  const caughtUpAt = () => Date.now() - figuresOf('expire-orders').lagMs;
  const spoiledAt = Date.now();

  await market.advance(600);
  expect([await balanceOf(unlucky), await balanceOf(other.consumer)]).toEqual([0, 1800]);
  const metrics = await fetch(`http://127.0.0.1:${market.ctx.settings.metricsPort}/metrics`);
  expect(await metrics.text()).toContain(
    'vendor_wallet_job_rows_set_aside{name="expire-orders"} 50',
  );
  expect(caughtUpAt()).toBeLessThanOrEqual(spoiledAt);

  await mend();
  await market.advance(60);
  expect(await balanceOf(unlucky)).toBe(45_000);
  expect(caughtUpAt()).toBeGreaterThan(spoiledAt);
});

const hasRow = async (table, which) =>
  (
    await market.db
      .selectFrom(table)
      .selectAll()
      .where(eb => eb.and(which))
      .execute()
  ).length > 0;
const wasMailed = ({ email }, subject) =>
  market.mails.some(mail => mail.to === email && mail.subject.includes(subject));
const toNextCharge = async (merchant, hoursEarly = 0) =>
  market.advanceTo(
    new Date(Date.parse((await feesOf(merchant)).nextChargeAt) - hoursEarly * 3600_000),
  );

/** For each job: how to make a row for it, which to spoil, what makes it due, and how to tell it is done. */
const JOBS = {
  'warn-of-uncovered-fees': {
    make: () => market.merchant(),
    row: merchant => ['fee_schedules', 'merchant_id', merchant.profile.id],
    wait: merchant => toNextCharge(merchant, 3),
    isDone: merchant => wasMailed(merchant, 'not covered'),
  },
  'charge-daily-fees': {
    make: () => market.merchant(),
    row: merchant => ['fee_schedules', 'merchant_id', merchant.profile.id],
    wait: merchant => toNextCharge(merchant),
    isDone: merchant => hasRow('dailyFees', { merchantId: merchant.profile.id }),
  },
  'send-notices': {
    make: () => market.merchant(),
    row: merchant => ['notices', 'user_id', merchant.user.id],
    wait: merchant => toNextCharge(merchant),
    isDone: merchant => wasMailed(merchant, 'arrears'),
  },
  'flag-overdue-orders': {
    make: () => anOrder('accepted'),
    row: order => ['orders', 'id', order.id],
    wait: () => market.advance(12 * 3600),
    isDone: order => hasRow('cases', { orderId: order.id }),
  },
  'resolve-abandoned-top-ups': {
    make: () => holdGateway(market).then(() => newTopUp(market)),
    row: topUp => ['top_ups', 'id', topUp.id],
    wait: () => market.advance(1800),
    isDone: ({ id }) => hasRow('topUps', { id, status: 'failed' }),
  },
  'redeliver-local-webhooks': {
    async make() {
      const topUp = await showCheckout(market).then(() => newTopUp(market));
      await chooseAtCheckout(topUp, 'slow');
      return topUp;
    },
    row: topUp => ['local_webhooks', 'intent_id', topUp.gatewayIntentId],
    wait: () => market.advance(20),
    isDone: ({ id }) => hasRow('topUps', { id, status: 'succeeded' }),
  },
  'flag-unmatched-payments': {
    async make(n) {
      const gatewayIntentId = `unknown-${n}`;
      await sendWebhook(market, webhookBody('succeeded', { gatewayIntentId, amountMinor: 500 }));
      return gatewayIntentId;
    },
    row: intentId => ['payment_events', 'intent_id', intentId],
    wait: () => market.advance(1800),
    isDone: intentId => hasRow('cases', { occasion: `intent:${intentId}:unmatched` }),
  },
  'sweep-accounts-without-role': {
    make: () => market.signIn(),
    row: ({ email }) => ['users', 'email', email],
    wait: () => market.advance(30 * 86_400),
    isDone: async ({ email }) => !(await hasRow('users', { email })),
  },
};

test.each(Object.keys(JOBS))(
  '%s sets a bad row aside, reports it and tries it again',
  async job => {
    const { make, row, wait, isDone } = JOBS[job];
    const [bad, good] = [await make(1), await make(2)];
    const mend = await spoil(...(await row(bad)));

    await wait(bad);
    expect([await isDone(bad), await isDone(good), figuresOf(job).rowsSetAside]).toEqual([
      false,
      true,
      1,
    ]);
    expect(log).toContainEqual(expect.objectContaining({ job, msg: 'a job set a row aside' }));

    await mend();
    await market.advance(60);
    expect([await isDone(bad), figuresOf(job).rowsSetAside]).toEqual([true, 0]);
  },
);
