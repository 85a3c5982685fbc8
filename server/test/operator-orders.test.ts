import { routes } from '@vendor-wallet/contract';
import { expect, onTestFinished, test } from 'vitest';
import { openPostgres } from '../src/platform/database/postgres.ts';
import { runCli, spawnCli } from './support/cli.ts';
import { onPostgres } from './support/databases.ts';
import { balanceOf, entriesOf } from './support/market.ts';
import { servedMarket } from './support/operator.ts';

const { market, operator } = servedMarket();
const ACCOUNT = ['--holder', 'Test Vendor', '--account', '110000000 12345678'];

/** An order of 9.00 from a wallet of 20.00. */
async function trade(until) {
  const [consumer, merchant] = [await market.consumer(), await market.merchant()];
  const topUp = await market.topUp(consumer, 2000);
  const { id } = await market.order(consumer, merchant, { until });
  const balances = async () => [await balanceOf(consumer), await balanceOf(merchant)];
  return { consumer, merchant, topUp, id, params: { id }, balances };
}

test('a dispute: the case is read, the refund previewed, agreed to and recorded', async () => {
  const { consumer, id, params, balances } = await trade('collected');
  await consumer.call(routes.reportProblem, { params, body: { text: 'One taco was missing.' } });
  expect((await operator.run('cases')).stdout).toMatch(new RegExp(`order ${id} .*was missing`));

  const refund = ['refund', id, '--amount', '4,5', '--reason', 'Missing taco'];
  const declined = await runCli(refund, { env: operator.env, input: 'n\n' });
  expect(declined.code).toBe(4);
  expect(declined.stderr).toContain('Refund $4.50 of an order of $9.00.');
  expect(declined.stderr).toMatch(new RegExp(`${consumer.email} +refund +\\$4.50 +\\$15.50`));
  expect((await operator.run(...refund)).code).toBe(4);
  expect(await operator.change(...refund, '--dry-run')).toMatchObject({ outcome: 'preview' });
  expect(await balances()).toEqual([1100, 900]);

  const agreed = await runCli([...refund, '--json'], { env: operator.env, input: 'y\n' });
  const { caseId } = JSON.parse(agreed.stdout);
  expect(await balances()).toEqual([1550, 450]);
  expect((await operator.json('cases')).cases).toEqual([]);
  expect((await operator.json('trail')).trail).toMatchObject([
    {
      operator: 'back-office',
      command: 'refund',
      subject: `order ${id}`,
      reason: 'Missing taco',
      caseId,
    },
  ]);
  const { order, entries } = await operator.json('order', id.toUpperCase());
  expect(order).toMatchObject({ status: 'collected', refundedMinor: 450 });
  expect(entries.map(entry => entry.amountMinor)).toEqual([-900, 900, -900, 900, -450, 450]);
  expect(entries.at(-1)).toMatchObject({ account: consumer.email, externalRef: `case:${caseId}` });
});

test('an order is found from the number that a caller quotes, with a way to reach each side', async () => {
  const { consumer, merchant, id, params } = await trade('collected');
  const { number } = await consumer.call(routes.getOrder, { params });
  expect((await operator.run('order', number)).stderr).toContain('"user <person>"');
  expect((await operator.json('user', consumer.email)).latestOrders).toMatchObject([
    { number, id },
  ]);
  expect((await operator.json('order', id)).parties).toMatchObject({
    consumerEmail: consumer.email,
    merchantEmail: merchant.email,
  });
});

test('a partial refund sent twice at once happens once, and refunds never pass the total', async () => {
  const { id, balances } = await trade('collected');
  const both = await Promise.all(
    ['4', '$4.00'].map(amount => operator.change('refund', id, '--amount', amount)),
  );
  expect(both.map(result => result.outcome).sort()).toEqual(['done', 'unchanged']);
  expect(await operator.refusal('refund', id, '--amount', '5.01')).toContain('the $5.00 left');
  await operator.change('refund', id, '--amount', '4', '--reason', 'The other taco too');
  expect(await balances()).toEqual([1900, 100]);
});

test('a change whose figures moved after the preview is refused, and the platform bears a shortfall', async () => {
  const { merchant, id, balances } = await trade('collected');
  const asking = spawnCli(['refund', id, '--reason', 'Cold food'], { env: operator.env });
  await asking.printed(/Go ahead/);
  await operator.change('payout', merchant.email, ...ACCOUNT);
  asking.child.stdin.write('y\n');
  expect(await asking.ended).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('figures moved'),
  });

  expect((await operator.change('refund', id)).summary).toContain('shortfall of $9.00');
  expect(await balances()).toEqual([2000, 0]);
});

test('rejected twice and then refunded by the operator is one refund', async () => {
  const { consumer, merchant, id, params } = await trade('placed');
  expect(await operator.refusal('refund', id)).toContain('has not been accepted');
  await merchant.call(routes.rejectOrder, { params });
  await merchant.call(routes.rejectOrder, { params });
  expect(await operator.change('refund', id)).toMatchObject({ outcome: 'unchanged' });
  expect((await entriesOf(consumer)).slice(2)).toEqual([['refund', 900]]);
});

test('an uncollected order is refunded only in whole, and becomes rejected', async () => {
  const { consumer, id, params, balances } = await trade('ready');
  expect(await operator.refusal('refund', id, '--amount', '1')).toContain('only in whole');
  expect(await operator.refusal('refund', id, '--amount', '0')).toContain('above zero');
  expect(await operator.refusal('refund', id, '--amount', '1,234')).toContain(
    'thousands or decimals',
  );
  await operator.change('refund', id);
  expect(await consumer.call(routes.getOrder, { params })).toMatchObject({ status: 'rejected' });
  expect(await balances()).toEqual([2000, 0]);
});

test('a chargeback empties the wallet, the platform bears the rest, and it happens once', async () => {
  const { consumer, topUp } = await trade('collected');
  await operator.change('chargeback', topUp.gatewayIntentId, '--amount', '5');
  expect((await operator.change('chargeback', topUp.id)).summary).toMatch(
    /\$15.00 .* shortfall of \$9.00/,
  );
  expect(await operator.change('chargeback', topUp.id, '--reason', 'Again')).toMatchObject({
    outcome: 'unchanged',
  });
  expect((await entriesOf(consumer)).slice(2).flat()).toEqual(['refund', -500, 'refund', -600]);
  const { webhooks, entries } = await operator.json('topup', topUp.id);
  expect(webhooks).toMatchObject([{ outcome: 'credited' }]);
  expect(entries).toContainEqual(expect.objectContaining({ account: 'losses', amountMinor: -900 }));

  await expect(market.topUp(consumer, 1313)).rejects.toThrow('left it $9.00 short');
  expect((await operator.change('allow-topups', consumer.email)).summary).toContain('$9.00');
  const declined = await market.topUp(consumer, 1313);
  expect(await operator.refusal('chargeback', declined.id)).toContain('credited nothing');
});

test('an order is marked collected only after 12 hours, which resolves its case', async () => {
  const { merchant, id } = await trade('accepted');
  await market.advance(11 * 3600);
  expect(await operator.refusal('collect', id)).toContain('12 hours');
  await market.advance(3600);
  const [overdue] = (await operator.json('cases')).cases;
  expect(await operator.refusal('resolve', String(overdue.id))).toContain('still holds money');
  expect((await operator.change('collect', id)).resolvedCases).toMatchObject([{ id: overdue.id }]);
  expect(await operator.change('collect', id)).toMatchObject({ outcome: 'unchanged' });
  expect(await entriesOf(merchant)).toEqual([['sale', 900]]);
});

test('what a chargeback cannot take while an order holds it is taken when that is refunded', async () => {
  const [consumer, merchant] = [await market.consumer(), await market.merchant()];
  const topUp = await market.topUp(consumer, 1800);
  const order = await market.order(consumer, merchant);
  expect((await operator.change('chargeback', topUp.id)).summary).toContain('shortfall of $9.00');
  expect(await operator.refusal('allow-topups', consumer.email)).toContain('orders hold $9.00');

  await consumer.call(routes.cancelOrder, { params: order });
  expect((await operator.json('user', consumer.email)).wallet).toMatchObject({
    balanceMinor: 0,
    shortfallMinor: 0,
  });
});

test.runIf(onPostgres)('a bulk command that meets an error says so, and exits 1', async () => {
  const { merchant, id, params } = await trade('ready');
  await merchant.call(routes.requestOrderRefund, { params });
  const engine = await openPostgres(market.env.DATABASE_URL, 1, console);
  onTestFinished(engine.close);
  const refundAll = ['refund', '--requested', '--reason', 'As asked', '--yes'];

  await engine.pool.query(
    'alter table order_changes add constraint broken check (false) not valid',
  );
  const [text, json] = [
    await operator.run(...refundAll),
    await operator.run(...refundAll, '--json'),
  ];
  await engine.pool.query('alter table order_changes drop constraint broken');
  expect([text.code, json.code]).toEqual([1, 1]);
  expect(text.stdout).toContain('NOT ALL DONE. An error left 1 order unchanged.');
  expect(JSON.parse(json.stdout).failed).toMatchObject([{ id }]);
  expect(await operator.json(...refundAll)).toMatchObject({ outcome: 'done' });
});
