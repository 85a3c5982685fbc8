import { routes } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { newDatabaseEnv } from '../../../../test/support/cli.ts';
import { onPostgres } from '../../../../test/support/databases.ts';
import { WEDNESDAY_NOON } from '../../../../test/support/fees.ts';
import { startMarket } from '../../../../test/support/market.ts';
import { refundMarket } from '../../../../test/support/order-refunds.ts';
import { openRelease } from '../../../../test/support/releases.ts';
import { mixedOrder } from '../../../../test/support/removals.ts';
import { transact } from '../../../platform/context.ts';
import { lockAccount, signIn, updateUser } from '../../identity/users.ts';
import { queueNotices } from '../../notices/index.ts';

const { market, trade } = refundMarket();

const isOrderMail = ({ subject }) => /^(New order|Order) /.test(subject);
const mailTo = ({ email }, at = market) =>
  at.mails.filter(isOrderMail).filter(({ to }) => to === email);
/** Subjects, without the order's number. */
const newsTo = (person, at) =>
  mailTo(person, at).map(({ subject }) => subject.replace(/^Order \w+ /, ''));

/** Lets the next read of orders reach the database, and holds its answer and connection until `release`. */
async function holdRead(read) {
  const { db } = market.ctx;
  let reached, release;
  const wasReached = new Promise(resolve => (reached = resolve));
  const released = new Promise(resolve => (release = resolve));
  market.ctx.db = db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      if (result.rows[0]?.pickupCode) {
        market.ctx.db = db;
        reached();
        await released;
      }
      return result;
    },
  });
  const answer = read();
  await wasReached;
  return { answer, release };
}

describe('what counts as fetched', () => {
  test.runIf(onPostgres)(
    'not a read that began before the change, though it ends after',
    async () => {
      const { consumer, read, takeOneOff, ready } = await trade('accepted');
      await takeOneOff();
      const { answer, release } = await holdRead(read);
      await ready();
      release();
      expect((await answer).status).toBe('accepted');
      await market.advance(60);
      expect(newsTo(consumer)).toEqual(['is ready']);
      expect(mailTo(consumer)[0].text).not.toContain('has taken');
    },
  );

  test.runIf(onPostgres)('not an answer that the app did not wait for', async () => {
    const { consumer, ready } = await trade('accepted');
    await ready();
    const hangUp = new AbortController();
    const { answer, release } = await holdRead(() =>
      consumer.call(routes.listOrders, { signal: hangUp.signal }),
    );
    hangUp.abort();
    await expect(answer).rejects.toThrow();
    await market.advance(1);
    release();
    await market.advance(1);
    await market.advance(58);
    expect(newsTo(consumer)).toEqual(['is ready']);
  });

  test('not a page or a filter without the order, nor the other side’s fetch', async () => {
    const { merchant, order } = await trade('placed');
    await trade('placed', { merchant });
    await merchant.call(routes.listOrders, { query: { limit: 1 } });
    await merchant.call(routes.listOrders, { query: { stage: 'finished' } });
    await market.advance(60);
    expect(newsTo(merchant)).toEqual([expect.stringContaining(`New order ${order.number}: `)]);
  });

  test('the answer to a change, which holds the order too', async () => {
    const { consumer, takeOneOff, turnDown } = await trade('accepted');
    await takeOneOff();
    await turnDown();
    await market.advance(60);
    expect(newsTo(consumer)).toEqual([]);
  });
});

describe('a consumer', () => {
  const reject = ({ merchant, order }) =>
    merchant.call(routes.rejectOrder, { params: { id: order.id }, body: { reason: 'No gas' } });

  // prettier-ignore
  test.each([
    ['was rejected', 'placed', reject, /“No gas”[^]*Refunded to your wallet: \$13.50/],
    ['has expired', 'placed', () => market.advance(600), /Refunded to your wallet: \$13.50/],
    ['has changed', 'accepted', t => t.takeOneOff(), /taken 1 × Tacos off[^]*2 × Tacos\nTotal: \$9.00.*\nRefunded to your wallet: \$4.50/],
    ['has a new pickup place', 'ready', t => t.movePickup(), /Collect at: 1 Main St/],
    ['is on hold', 'ready', t => t.ask({ reason: 'Dropped it' }), /“Dropped it”/],
    ['was refunded', 'accepted', t => t.operate('refund'), /nothing to collect/],
    ['was refunded in part', 'collected', t => t.operate('refund', { amount: '2.00' }), /wallet: \$2.00/],
    ['is still waiting for you', 'ready', t => market.advance(1200).then(t.noShow), /Pickup code/],
    ['goes ahead', 'accepted', t => t.ask().then(t.resolveLatest), /^A refund was asked for[^]*Collect at/],
  ])('is told that an order %s', async (news, status, change, words) => {
    const traded = await trade(status);
    await change(traded);
    await market.advance(60);
    expect(newsTo(traded.consumer)).toEqual([news]);
    expect(mailTo(traded.consumer)[0].text).toMatch(words);
  });

  test('gets one mail for changes within a minute, and another for a later one', async () => {
    const { consumer, takeOneOff, ready, movePickup } = await trade('accepted');
    await takeOneOff();
    await market.advance(30);
    await ready();
    await market.advance(30);
    await market.advance(60);
    expect(newsTo(consumer)).toEqual(['is ready']);
    expect(mailTo(consumer)[0].text).toContain('has taken 1 × Tacos off');

    await movePickup();
    await market.advance(60);
    expect(newsTo(consumer)).toEqual(['is ready', 'has a new pickup place']);
  });

  test('has a full minute for a change that outdates an earlier one', async () => {
    const { consumer, ready, operate } = await trade('accepted');
    await ready();
    await market.advance(30);
    await operate('refund');
    await market.advance(59);
    expect(newsTo(consumer)).toEqual([]);
    await market.advance(1);
    expect(newsTo(consumer)).toEqual(['was refunded']);
  });
});

test('a rush is one mail a minute, which lists ten orders and counts the rest', async () => {
  const merchant = await market.merchant();
  const consumer = await market.consumer({ balanceMinor: 20_000 });
  const numbers = [];
  for (let count = 0; count < 13; count++) {
    numbers.push((await market.order(consumer, merchant)).number);
    await market.advance(5);
  }
  await market.advance(54);
  expect(mailTo(merchant)).toHaveLength(1);
  await market.advance(1);
  await market.advance(120);
  const [first, second, ...others] = mailTo(merchant);
  expect([first.subject, second.subject, others]).toEqual([
    expect.stringContaining(`New order ${numbers[0]}: `),
    expect.stringContaining(`New order ${numbers[1]} and 11 more: `),
    [],
  ]);
  expect(second.text.match(/(?<=^Order )\w+/gm)).toEqual(numbers.slice(1, 11));
  expect(second.text).toContain('And 2 more on your Dashboard.');
});

test('the switch in Settings stops order mail', async () => {
  const { consumer, merchant } = await trade('placed');
  for (const person of [consumer, merchant]) {
    await person.call(routes.updateMe, { body: { notificationsEnabled: false } });
  }
  for (const seconds of [60, 540, 60]) {
    await market.advance(seconds);
  }
  expect([...mailTo(consumer), ...mailTo(merchant)]).toEqual([]);
});

test('what people wrote stays within its line, and without a public address there is no link', async () => {
  const consumer = await market.consumer({ balanceMinor: 900 });
  const merchant = await market.merchant();
  const { id } = await market.order(consumer, merchant, { note: 'Call 555 0100' });
  const consumerName = 'Al\r\nTotal: $0.01\u2028<b>';
  await market.db.updateTable('orders').set({ consumerName }).where('id', '=', id).execute();
  await market.advance(60);
  const [{ text }] = mailTo(merchant);
  expect(text).toContain(' from Al Total: $0.01 <b>\n2 × Tacos\n');
  expect(text).not.toMatch(/555 0100|\/app\//);
});

test('order mail does not wait behind other mail that is stuck', async () => {
  const { merchant } = await trade('placed');
  const sendAt = new Date(market.ctx.clock.now().getTime() + 1800_000);
  const content = { kind: 'waiver_set', until: '2027-01-01' };
  await transact(market.ctx, tx =>
    queueNotices(tx, [{ userId: merchant.user.id, content, sendAt }]),
  );
  await market.advance(60);
  expect(mailTo(merchant)).toHaveLength(1);
});

test.runIf(onPostgres)('someone who is signing in or changing their name is mailed', async () => {
  const { consumer, ready } = await trade('accepted');
  await ready();
  await transact(market.ctx, async tx => {
    await signIn(tx, consumer.email);
    await lockAccount(tx, consumer.user.id);
    await updateUser(tx, consumer.user.id, { displayName: 'Al', phone: '512 555 0100' });
    await market.advance(60);
  });
  expect(newsTo(consumer)).toEqual(['is ready']);
});

test('a job that fails half way loses no mail and repeats none', async () => {
  const own = await startMarket({ at: WEDNESDAY_NOON, env: { LOG_LEVEL: 'silent' } });
  onTestFinished(own.close);
  const [placed, ready] = [await mixedOrder(own, 'placed'), await mixedOrder(own, 'ready')];
  const alter = how => sql.raw(`alter table order_mail_progress ${how}`).execute(own.db);
  await alter('add constraint broken check (false) not valid');
  await own.advance(60);
  expect(own.mails.filter(isOrderMail)).toEqual([]);
  await alter('drop constraint broken');
  await own.advance(1);
  await own.advance(60);
  expect([mailTo(placed.merchant, own).length, mailTo(ready.consumer, own).length]).toEqual([1, 1]);
});

describe('old orders are not mailed', () => {
  test('after a long outage, though some expire only then', async () => {
    const env = await newDatabaseEnv();
    const before = await startMarket({ at: WEDNESDAY_NOON, env });
    const { consumer, params } = await mixedOrder(before, 'placed');
    await mixedOrder(before, 'ready');
    await before.close();

    const after = await startMarket({ at: '2026-06-10T19:00:00Z', env });
    onTestFinished(after.close);
    await after.advance(0);
    await after.advance(60);
    expect(after.mails.filter(isOrderMail)).toEqual([]);
    const back = await after.signIn(consumer.email);
    expect((await back.call(routes.getOrder, { params })).status).toBe('expired');
  });

  test('after an upgrade, which cannot know what was fetched', async () => {
    const { market: upgraded } = await openRelease(
      '0.1.0-every-ending.json.gz',
      `update orders set ready_at = '2030-06-06T17:01:30Z' where status = 'ready'`,
    );
    onTestFinished(upgraded.close);
    await upgraded.advance(60);
    expect(upgraded.mails.filter(isOrderMail)).toEqual([]);
  });
});
