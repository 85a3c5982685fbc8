import { readdirSync } from 'node:fs';
import { routes } from '@vendor-wallet/contract';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { audit, operate } from '../../src/modules/operator/index.ts';
import { balanceOf } from '../support/market.ts';
import { linesOf, newFile } from '../support/operator.ts';
import { openRelease, RELEASES } from '../support/releases.ts';

test.each(readdirSync(RELEASES))('the stored database %s opens whole', async name => {
  const { market, accounts, people } = await openRelease(name);
  onTestFinished(market.close);

  expect(await audit(market.ctx)).toMatchObject({ faults: [], accounts });
  for (const { email, ...recorded } of people) {
    const person = await market.signIn(email);
    expect({
      balanceMinor: await balanceOf(person),
      entries: (await person.call(routes.listEntries)).items,
      orders: (await person.call(routes.listOrders)).items,
    }).toMatchObject(recorded);
  }
  const file = newFile('bank.csv');
  await operate(market.ctx, {
    command: 'bank reprint',
    subject: '1',
    file,
    reason: 'Upgrade',
    by: 'test',
  });
  expect(linesOf(file)[1]).toContain('Test Account');
});

test('a batch that release 0.1.0 left unconfirmed needs no second copy to be confirmed', async () => {
  const { market } = await openRelease('0.1.0.json.gz');
  onTestFinished(market.close);
  const confirm = { command: 'bank confirm', subject: '1', reason: 'Upgrade', by: 'test' };
  expect((await operate(market.ctx, confirm)).report.outcome).toBe('done');
});

describe('in a database of release 0.1.0', () => {
  let market, people;
  beforeAll(async () => {
    ({ market, people } = await openRelease('0.1.0-every-ending.json.gz'));
  });
  afterAll(() => market.close());

  const ordersOf = name => people.find(({ email }) => email === `${name}@example.com`).orders;

  async function historyOf({ id }) {
    const { report } = await operate(market.ctx, { command: 'order', subject: id });
    return report.history.map(({ kind, madeBy, amountMinor }) =>
      [madeBy, kind, amountMinor].filter(Boolean).join(' '),
    );
  }

  test('each order has its history, rebuilt', async () => {
    const orders = [...ordersOf('merchant'), ...ordersOf('unlucky-merchant')].reverse();
    expect(await Promise.all(orders.map(historyOf))).toEqual([
      ['consumer cancelled 1350'],
      ['merchant accepted', 'consumer problem_reported', 'operator rejected 1350'],
      ['merchant accepted', 'clock overdue', 'operator collected 1350', 'consumer consumer_erased'],
      ['clock expired 1350'],
      ['merchant accepted', 'merchant ready', 'merchant collected 1350', 'operator refunded 200'],
      ['merchant accepted', 'merchant ready', 'clock overdue'],
      ['merchant rejected 1350'],
    ]);
  });

  test('an order’s key is still found, and sending it again charges nothing', async () => {
    const consumer = await market.signIn('consumer@example.com');
    const { id, merchantId, lines } = ordersOf('consumer')[0];
    const order = market.db.selectFrom('orders').where('id', '=', id);
    const { key } = await order.select('idempotencyKey as key').executeTakeFirst();
    const before = await balanceOf(consumer);

    const { items } = await consumer.call(routes.listOrders, { query: { key } });
    const again = await consumer.call(routes.placeOrder, { key, body: { merchantId, lines } });
    expect([...items, again]).toMatchObject([{ id }, { id }]);
    expect(await balanceOf(consumer)).toBe(before);
  });

  test('mail that was waiting goes out, in order', async () => {
    await market.advance(3600);
    const mails = market.mails.filter(({ to }) => to === 'merchant@example.com');
    expect(mails.map(({ subject }) => subject)).toEqual([
      'Your stall is in arrears: $1.00 to pay',
      'Your fees are settled, and your stall is active again',
      'Your stall is in arrears: $1.00 to pay',
    ]);
    expect(mails[0].text).toContain('Jalapeño Truck owes $1.00');
  });

  test('an order that was ready is collected with its code, and the books stay clean', async () => {
    const merchant = await market.signIn('merchant@example.com');
    const { id, pickupCode: code } = ordersOf('consumer').find(({ status }) => status === 'ready');
    const collected = await merchant.call(routes.collectOrder, { params: { id }, body: { code } });
    expect(collected).toMatchObject({ status: 'collected', version: 5 });
    expect(await balanceOf(merchant)).toBe(1250);
    expect((await audit(market.ctx)).faults).toEqual([]);
  });
});
