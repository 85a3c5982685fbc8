import { once } from 'node:events';
import { readdirSync, statSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { LIVE_PATH, routes } from '@vendor-wallet/contract';
import { expect, onTestFinished, test } from 'vitest';
import WebSocket from 'ws';
import { freePort } from '../../scripts/lib/postgres.ts';
import { DECLINED_CARD, startCardProvider } from './support/card-provider.ts';
import { newDatabaseEnv, startServe } from './support/cli.ts';
import { onPostgres } from './support/databases.ts';
import { balanceOf, startMarket } from './support/market.ts';
import { newFile, operatorAt, servedMarket } from './support/operator.ts';

const { market, operator } = servedMarket();

test('wrong usage exits with 2, and a refusal with 1 and its cause', async () => {
  const answers = await Promise.all(
    [
      ['--help'],
      ['refnud'],
      ['hold', 'vendor@example.com'],
      ['refund', '--reason', 'No order'],
      ['hold', 'vendor@example.com', '--reason', ' '],
      ['user', 'nobody@example.com'],
      ['order', 'B42'],
      ['cases', '--limit', '0'],
      ['export', newFile('ledger.csv'), '--from', '2030-02-30'],
    ].map(args => operator.run(...args)),
  );
  expect(answers.map(({ code, stdout, stderr }) => `${code} ${stdout}${stderr}`)).toEqual(
    [
      /^0 Usage: vendor-wallet.*write-off <person>.*Exit codes/s,
      /^2 .*Did you mean refund/s,
      /^2 .*--reason/,
      /^2 .*'order', or --requested/,
      /^1 reason: Use at least/,
      /^1 We could not find that user/,
      /^1 order: Give the order’s id/,
      /^1 limit: Use 1 to/,
      /^1 from: Use a date/,
    ].map(pattern => expect.stringMatching(pattern)),
  );
});

test("a person is found by email in any case, and users' text cannot drive the terminal", async () => {
  const name = 'Tacos';
  const consumer = await market.consumer({ name, balanceMinor: 2000 });
  const shown = await operator.run('user', ` ${consumer.email.toUpperCase()} `);
  expect(shown.stdout).toMatch(/Display name +Tacos\n.*Balance +\$20.00/s);
  expect((await operator.json('user', consumer.user.id)).user.displayName).toBe(name);

  await consumer.call(routes.sendFeedback, { body: { text: 'Nice.\nDone: \u202eRefund $500.00' } });
  expect((await operator.run('feedback')).stdout).toContain('Nice. Done: \\u202eRefund');
});

test("a change reaches the person's open app", async () => {
  const merchant = await market.merchant();
  const socket = new WebSocket(market.url.replace('http', 'ws') + LIVE_PATH);
  onTestFinished(() => socket.close());
  await once(socket, 'open');
  socket.send(JSON.stringify({ token: merchant.tokens.sessionToken }));
  await once(socket, 'message');
  const [[heard]] = await Promise.all([
    once(socket, 'message'),
    operator.change('hold', merchant.email),
  ]);
  expect(JSON.parse(heard)).toEqual({ type: 'hint', topics: ['stall'] });
});

test('a case is resolved once, and keeps its reason', async () => {
  await (await market.consumer()).call(routes.askForClosure);
  const id = String((await operator.json('cases')).cases[0].id);
  await operator.change('resolve', id, '--reason', 'Explained how to delete it');
  expect(await operator.change('resolve', id)).toMatchObject({ outcome: 'unchanged' });
  expect(await operator.refusal('gateway-refund', id)).toContain('not about a card payment');
  expect((await operator.json('cases', '--all', '--limit', '1')).cases).toMatchObject([
    { resolution: 'Explained how to delete it' },
  ]);
});

test('metrics, off the public port, count a stranded payment until its refund is recorded', async () => {
  const [provider, port] = [await startCardProvider(), await freePort()];
  const served = await startServe({ env: { ...provider.env, METRICS_PORT: String(port) } });
  onTestFinished(() => Promise.all([served.stop(), provider.close()]));
  const scrape = async url => (await fetch(`${url}/metrics`)).text();
  const metrics = () => scrape(`http://127.0.0.1:${port}`);

  const consumer = await served.consumer();
  const start = () => consumer.call(routes.startTopUp, { body: { amountMinor: 2000 } });
  const [unheard, late] = [await start(), await start()];
  await provider.pay(unheard.gatewayIntentId);
  await provider.pay(late.gatewayIntentId, DECLINED_CARD);
  // Its page is left open, which is no sign of trouble.
  await start();
  await served.advance(36 * 60);
  provider.webhookUrl = `${served.url}/webhooks/payments`;
  await provider.pay(late.gatewayIntentId);
  expect(await metrics()).toMatch(
    /job_lag_seconds\{name="expire-orders"\} \d.*_open_cases 2\n.*_old_pending_top_ups 1\n/s,
  );
  expect(await scrape(served.url)).not.toContain('open_cases');

  const desk = operatorAt(served.env);
  const [stranded] = (await desk.json('topup', late.id)).cases;
  await desk.change('gateway-refund', String(stranded.id));
  expect(await metrics()).toContain('vendor_wallet_open_cases 1\n');
  expect(await balanceOf(consumer)).toBe(0);
});

test('a command never creates a database', async () => {
  const env = await newDatabaseEnv();
  const { code, stderr } = await operatorAt(env).run('audit');
  expect(code).toBe(1);
  expect(stderr).toMatch(onPostgres ? 'This database is empty' : 'There is no database');
  expect(env.DATA_DIR ? readdirSync(env.DATA_DIR) : []).toEqual([]);
});

test("with no server, the audit names an edited balance in the database's currency and exits with 3", async () => {
  const stopped = await startMarket({ env: { ...(await newDatabaseEnv()), CURRENCY: 'JPY' } });
  const wallet = await (await stopped.consumer({ balanceMinor: 200 })).call(routes.getWallet);
  await stopped.db.updateTable('wallets').set({ balanceMinor: 201 }).execute();
  await stopped.close();
  const { code, stdout } = await operatorAt(stopped.env).run('audit');
  expect(code).toBe(3);
  expect(stdout).toMatch(new RegExp(`wallet:${wallet.id} .* ¥200 +¥201`));
});

test.runIf(onPostgres)(
  'a live database needs only its address, and for bank accounts its secret',
  async () => {
    const provider = await startCardProvider();
    onTestFinished(provider.close);
    const secret = { ENCRYPTION_KEY: 'B'.repeat(32) };
    const mail = {
      SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
      MAIL_FROM: 'market@example.com',
    };
    const env = {
      ...provider.env,
      ...secret,
      ...mail,
      PUBLIC_URL: 'https://market.example.com',
      WEBHOOK_SECRET: `whsec_${'A'.repeat(32)}`,
      TRUSTED_PROXIES: 'none',
    };
    const live = await startServe({ mode: 'live', env });
    await live.stop();

    expect((await operatorAt(live.env).run('cases')).stdout).toBe('Nothing to show.\n');
    const exporting = ['bank', 'export', newFile('bank.csv')];
    expect(await operatorAt(live.env).refusal(...exporting)).toContain('ENCRYPTION_KEY');
    expect(await operatorAt(live.env, secret).change(...exporting)).toMatchObject({
      outcome: 'unchanged',
    });
  },
);

test.skipIf(onPostgres)("only the folder's owner can reach a sandbox's socket", () => {
  expect(statSync(join(market.env.DATA_DIR, 'operator')).mode.toString(8)).toMatch(/700$/);
});

test.skipIf(onPostgres)('a sandbox outlives a command that is interrupted', async () => {
  const socket = connect(join(market.env.DATA_DIR, 'operator/socket'));
  socket.write('{"command":"audit"}\n', () => socket.destroy());
  await once(socket, 'close');
  await operator.json('audit');
  expect(await market.anyone.call(routes.getHealth)).toEqual({ status: 'ok' });
});
