/** Order mail through a real SMTP server. */
import { routes } from '@vendor-wallet/contract';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { Client } from '../../../../../scripts/lib/client.ts';
import { onPostgres } from '../../../../test/support/databases.ts';
import { startMarket } from '../../../../test/support/market.ts';
import { mixedOrder } from '../../../../test/support/removals.ts';
import { startSmtp } from '../../../../test/support/smtp.ts';

const NOON = '2027-06-01T17:00:00Z';
let smtp, market;

beforeAll(async () => {
  smtp = await startSmtp();
  const env = { SMTP_URL: smtp.url, PUBLIC_URL: 'https://market.example', LOG_LEVEL: 'silent' };
  market = await startMarket({ at: NOON, env });
});
afterAll(() => market.close().finally(smtp.close));

const fromQuotedPrintable = text =>
  decodeURIComponent(text.replaceAll('=\r\n', '').replaceAll('%', '%25').replaceAll('=', '%'));

const orderMailTo = ({ email }) =>
  smtp.inbox
    .filter(({ to, raw }) => to === email && /^Subject: (New order|Order) /m.test(raw))
    .map(({ raw }) => ({
      subject: raw.match(/^Subject: (.*)\r$/m)[1],
      text: fromQuotedPrintable(raw.slice(raw.indexOf('\r\n\r\n') + 4)).replaceAll('\r', ''),
    }));

const subjectsTo = person => orderMailTo(person).map(({ subject }) => subject);

test('news that nobody fetched is one mail, after a minute', async () => {
  const { consumer, merchant, order, params } = await mixedOrder(market, 'placed');
  const link = `https://market.example/app/orders/${order.id}`;
  await market.advance(59);
  expect(orderMailTo(merchant)).toEqual([]);
  await market.advance(1);
  const [toMerchant] = orderMailTo(merchant);
  expect(toMerchant.subject).toBe(`New order ${order.number}: answer by 12:10 CDT`);
  expect(toMerchant.text).toContain(
    `Order ${order.number} from Test Customer\n3 × Tacos, 1 × Horchata\nTotal: $16.50 (test money)\nAnswer by 12:10 CDT\n${link}\n`,
  );
  expect(toMerchant.text).not.toContain(order.pickupCode);
  expect(toMerchant.text).not.toContain(consumer.email);

  await market.advance(120);
  await merchant.call(routes.acceptOrder, { params });
  await merchant.call(routes.readyOrder, { params });
  await market.advance(60);
  await market.advance(600);
  expect(orderMailTo(merchant)).toHaveLength(1);
  expect(orderMailTo(consumer)).toEqual([
    {
      subject: `Order ${order.number} is ready`,
      text: expect.stringContaining(
        `Collect at: 600 Congress Ave, Austin\nPickup code: ${order.pickupCode}\n\n${link}\n`,
      ),
    },
  ]);
});

test('news that was fetched, or is out of date, is no mail', async () => {
  const [listed, cancelled, answered] = [
    await mixedOrder(market, 'placed'),
    await mixedOrder(market, 'placed'),
    await mixedOrder(market, 'accepted'),
  ];
  const [read, collected] = [await mixedOrder(market, 'ready'), await mixedOrder(market, 'ready')];
  await market.advance(59);
  await listed.merchant.call(routes.listOrders, { query: { stage: 'unfinished' } });
  await cancelled.consumer.call(routes.cancelOrder, { params: cancelled.params });
  await read.read();
  await collected.collect();
  await market.advance(120);
  for (const { consumer, merchant } of [listed, cancelled, answered, read, collected]) {
    expect([...orderMailTo(consumer), ...orderMailTo(merchant)]).toEqual([]);
  }
});

test('mail that waited for the mail server goes only if it is still news', async () => {
  const [waiting, read, collected] = [
    await mixedOrder(market, 'ready'),
    await mixedOrder(market, 'ready'),
    await mixedOrder(market, 'ready'),
  ];
  const expired = await mixedOrder(market, 'placed');
  smtp.down = true;
  await market.advance(60);
  await read.read();
  await collected.collect();
  smtp.down = false;
  await market.advance(540);
  await market.advance(60);

  expect(subjectsTo(waiting.consumer)).toEqual([`Order ${waiting.order.number} is ready`]);
  expect(subjectsTo(expired.consumer)).toEqual([`Order ${expired.order.number} has expired`]);
  expect([read.consumer, collected.consumer, expired.merchant].flatMap(subjectsTo)).toEqual([]);
});

test.runIf(onPostgres)(
  'two servers mail once, and a fetch on one counts for the other',
  async () => {
    const second = await startMarket({ at: NOON, env: market.env });
    onTestFinished(second.close);
    const unfetched = await Promise.all([1, 2, 3, 4].map(() => mixedOrder(market, 'ready')));
    const unanswered = await mixedOrder(market, 'placed');
    const fetched = await mixedOrder(market, 'ready');
    await new Client(second.url, fetched.consumer.tokens).call(routes.listOrders);
    const told = market.db.selectFrom('orderVersionsTold').where('orderId', '=', fetched.order.id);
    await expect.poll(() => told.selectAll().execute(), { timeout: 20_000 }).toHaveLength(1);

    await market.ctx.sandboxClock.advance(60_000);
    await expect.poll(second.ctx.clock.now, { timeout: 20_000 }).toEqual(market.ctx.clock.now());
    await Promise.all([market.jobs.runAll(), second.jobs.runAll()]);
    await second.advance(120);

    const people = [...unfetched.map(({ consumer }) => consumer), unanswered.merchant];
    expect(people.map(person => orderMailTo(person).length)).toEqual([1, 1, 1, 1, 1]);
    expect(orderMailTo(fetched.consumer)).toEqual([]);
  },
);
