import { randomUUID } from 'node:crypto';
import { routes, SANDBOX_SIGN_IN_CODE } from '@vendor-wallet/contract';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { Client } from '../../scripts/lib/client.ts';
import { DECLINED_CARD, GOOD_CARD, startCardProvider } from './support/card-provider.ts';
import { runCli, startServe } from './support/cli.ts';
import { onPostgres } from './support/databases.ts';
import { liveEnv } from './support/live.ts';
import { AUSTIN, balanceOf, entriesOf, outcomesOf } from './support/market.ts';
import { startSmtp } from './support/smtp.ts';

const PHONE = '+1 512 555 0177';
const PATIENTLY = { timeout: 60_000 };

// Stands in for overload: from one SIGWINCH to the next, each turn of the event loop takes 1.2 s.
const OVERLOAD_SWITCH = `
  let timer;
  const block = () => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 1200);
  process.on('SIGWINCH', () => (timer = timer ? clearInterval(timer) : setInterval(block)));`;

test('live mode names every setting that it lacks', async () => {
  const { code, stderr } = await runCli(['serve']);
  expect(code).toBe(1);
  expect(stderr.match(/\w+(?=: Live mode needs it)/g)).toEqual([
    'DATABASE_URL',
    'SMTP_URL',
    'MAIL_FROM',
    'PAYMENT_GATEWAY',
    'PUBLIC_URL',
    'WEBHOOK_SECRET',
    'ENCRYPTION_KEY',
    'TRUSTED_PROXIES',
  ]);
});

// One server's life from start to end, so these run in order.
describe.runIf(onPostgres)('a live server', () => {
  let smtp, provider, server, consumer;
  const secrets = [PHONE];

  beforeAll(async () => {
    [smtp, provider] = await Promise.all([startSmtp(), startCardProvider()]);
    const env = {
      ...liveEnv({ provider, smtp }),
      RATE_LIMITS: 'off',
      DEMO_DATA: 'on',
      LOG_LEVEL: 'debug',
      NODE_OPTIONS: `--import=data:text/javascript;base64,${btoa(OVERLOAD_SWITCH)}`,
    };
    server = await startServe({ mode: 'live', env });
    provider.webhookUrl = `${server.url}/webhooks/payments`;
    secrets.push(env.WEBHOOK_SECRET, env.ENCRYPTION_KEY, env.CARD_PROVIDER_KEY);
  });
  afterAll(() => Promise.all([server.stop('SIGKILL'), smtp.close(), provider.close()]));

  const newEmail = () => `${randomUUID()}@example.com`;
  const requestCode = email => server.anyone.call(routes.requestCode, { body: { email } });
  const verify = (email, code) => server.anyone.call(routes.verifyCode, { body: { email, code } });

  async function joinByMail(role) {
    const email = newEmail();
    await requestCode(email);
    const tokens = await verify(email, smtp.codeFor(email));
    secrets.push(email, smtp.codeFor(email), tokens.sessionToken, tokens.refreshToken);
    const person = new Client(server.url, tokens);
    await person.call(routes.chooseRole, { body: { role, displayName: `Test ${role}` } });
    await person.call(routes.updateMe, { body: { phone: PHONE } });
    return person;
  }

  async function payAtCheckout(amountMinor, card) {
    const { id, checkoutUrl } = await consumer.call(routes.startTopUp, { body: { amountMinor } });
    expect(await (await fetch(checkoutUrl)).text()).toContain('Card number');
    expect(await balanceOf(consumer)).toBe(0);
    await fetch(checkoutUrl, { method: 'POST', body: new URLSearchParams({ card }) });
    return (await consumer.call(routes.getTopUp, { params: { id } })).status;
  }

  test('signs people in with a mailed code, to a market with no demo vendors', async () => {
    consumer = await joinByMail('consumer');
    expect(smtp.inbox).toMatchObject([{ from: 'market@example.com' }]);
    expect(await consumer.call(routes.getConfig)).toMatchObject({ mode: 'live', demoPlace: null });
    expect((await consumer.call(routes.searchMerchants, { query: AUSTIN })).items).toEqual([]);
  });

  test("refuses the sandbox's code, whether or not one was mailed", async () => {
    const emails = [newEmail(), newEmail()];
    await requestCode(emails[0]);
    const tries = emails.map(email => verify(email, SANDBOX_SIGN_IN_CODE));
    expect(await outcomesOf(tries)).toEqual(['unauthorized', 'unauthorized']);
  });

  test.each(Object.values(routes).filter(route => route.path.startsWith('/sandbox')))(
    'has no $method $path',
    route =>
      expect(consumer.call(route, { body: route.body && {} })).rejects.toMatchObject({
        code: 'not_found',
      }),
  );

  test("credits a top-up once it is paid on the provider's page, the test decline amount too", async () => {
    expect(await payAtCheckout(2000, DECLINED_CARD)).toBe('failed');
    expect(await payAtCheckout(1313, GOOD_CARD)).toBe('succeeded');
    expect(await entriesOf(consumer)).toEqual([['topup', 1313]]);
  });

  test('takes an order to its collection', async () => {
    const merchant = await joinByMail('merchant');
    const profile = { name: 'Taco Truck', addressText: 'Austin', ...AUSTIN };
    merchant.profile = await merchant.call(routes.createMerchant, { body: profile });
    const params = { id: merchant.profile.id };
    const dish = { name: 'Tacos', priceMinor: 450 };
    merchant.menu = [await merchant.call(routes.addMenuItem, { params, body: dish })];
    await merchant.call(routes.updateMerchant, { params, body: { isOpen: true } });

    const order = await server.order(consumer, merchant, { until: 'collected' });
    expect(order.status).toBe('collected');
    expect([await balanceOf(consumer), await balanceOf(merchant)]).toEqual([413, 900]);

    const link = new URL((await merchant.call(routes.linkPayoutAccount)).url);
    expect(link.origin).toBe('https://market.example.com');
    expect((await fetch(server.url + link.pathname + link.search)).status).toBe(200);
    secrets.push(order.pickupCode, link.href.slice(-30));
  });

  test('keeps its rate limits despite RATE_LIMITS=off, and sends security headers', async () => {
    const email = newEmail();
    const outcomes = await outcomesOf(Array.from({ length: 6 }, () => requestCode(email)));
    expect(outcomes.filter(outcome => outcome !== 'ok')).toEqual(['rate_limited']);
    expect([...(await consumer.send(routes.getWallet)).headers.keys()]).toEqual(
      expect.arrayContaining([
        'x-ratelimit-limit',
        'strict-transport-security',
        'content-security-policy',
      ]),
    );
  });

  test('sheds load with a typed 503, and serves again once it has passed', async () => {
    server.child.kill('SIGWINCH');
    await vi.waitFor(async () => {
      const response = await consumer.send(routes.getWallet);
      expect(await response.json()).toMatchObject({ status: 503, code: 'unavailable' });
      expect([response.status, response.headers.get('retry-after')]).toEqual([503, '1']);
      expect(response.headers.get('content-type')).toContain('application/problem+json');
    }, PATIENTLY);
    server.child.kill('SIGWINCH');
    await expect.poll(() => balanceOf(consumer), PATIENTLY).toBe(413);
  });

  test('says that it cannot send a code while the mail server is down', async () => {
    smtp.down = true;
    await expect(requestCode(newEmail())).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('on SIGTERM takes no new request, finishes the one in flight, and ends cleanly', async () => {
    provider.beforeCall = async () => {
      server.child.kill('SIGTERM');
      await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), PATIENTLY);
    };
    const topUp = await consumer.call(routes.startTopUp, { body: { amountMinor: 500 } });
    expect(provider.charges.has(topUp.gatewayIntentId)).toBe(true);
    expect((await server.ended).code).toBe(0);
  });

  test('has logged no token, code or contact detail, even at the debug level', () => {
    // A process id may look like a code, and so may a part of a longer number.
    const log = (server.output.stdout + server.output.stderr).replace(
      /"pid":\d+|\b\d[\d.]{6,}/g,
      '',
    );
    expect(log).toContain('/orders/:id/collect');
    expect(log).toContain('could not send a sign-in code');
    expect([...secrets, '@example.com'].filter(secret => log.includes(secret))).toEqual([]);
  });
});
