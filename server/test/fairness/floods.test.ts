import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { connect } from 'node:net';
import { LIVE_PATH, pathOf, routes } from '@vendor-wallet/contract';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import WebSocket from 'ws';
import { startCardProvider } from '../support/card-provider.ts';
import { startServe } from '../support/cli.ts';
import { onPostgres } from '../support/databases.ts';
import { from, LIMITS_ON, tally } from '../support/limits.ts';
import { balanceOf, sharedMarket, startMarket } from '../support/market.ts';
import { startTopUp } from '../support/topups.ts';

const at = '2030-03-04T16:00:00Z';
const market = sharedMarket({ at, env: LIMITS_ON });

/** Sends requests until the rate is used up, and gives the answer to one more. */
async function useUpRate(send) {
  const remainingAfter = async () => {
    const response = await send();
    await response.text();
    return response.headers.get('x-ratelimit-remaining');
  };
  let remaining = [];
  for (let waves = 0; waves < 100 && !remaining.includes('0'); waves++) {
    remaining = await Promise.all(Array.from({ length: 200 }, remainingAfter));
  }
  expect(remaining).toContain('0');
  return send();
}

// These rates are kept in memory, so one kind of database is enough.
describe.runIf(onPostgres)('requests', () => {
  test('from callers who have hung up are no fault of the server’s', async () => {
    const served = await startServe({ env: { ...LIMITS_ON, LOG_LEVEL: 'error' } });
    onTestFinished(() => served.stop());
    const { hostname, port } = new URL(served.url);
    // The line drops while a lapsed token is looked up, before anything has asked for the address.
    const asked = 'GET /me HTTP/1.1\r\nHost: market\r\nAuthorization: Bearer lapsed\r\n\r\n';
    await once(connect(port, hostname).end(asked).resume(), 'close');
    await served.signIn();
    expect((await served.stop()).stderr).toBe('');
  });

  test('from strangers at a merchant’s address stop no move, health check, sign-in, refresh or socket', async () => {
    const [consumer, merchant] = [
      await market.consumer({ balanceMinor: 900 }),
      await market.merchant(),
    ];
    const order = await market.order(consumer, merchant);
    const { email, tokens } = merchant;
    const socketRoute = { method: 'GET', path: LIVE_PATH };
    const flooded = [
      routes.getConfig,
      routes.getHealth,
      routes.verifyCode,
      routes.refreshTokens,
      socketRoute,
    ];
    // An address for each route, so that the floods run side by side.
    const atFlooded = (route, signIn) =>
      from(market, `198.51.100.${flooded.indexOf(route)}`, signIn);
    const lastAnswers = await Promise.all(
      flooded.map(route => useUpRate(() => atFlooded(route).send(route))),
    );
    expect(lastAnswers.map(({ status }) => status)).toEqual([429, 200, 400, 400, 404]);

    const phone = atFlooded(routes.getConfig, tokens);
    expect(await phone.call(routes.acceptOrder, { params: order })).toMatchObject({
      status: 'accepted',
    });
    expect((await phone.send(routes.getConfig)).status).toBe(200);
    await atFlooded(routes.verifyCode).call(routes.verifyCode, { body: { email, code: '000000' } });
    await atFlooded(routes.refreshTokens).call(routes.refreshTokens, { body: tokens });

    const { headers } = atFlooded(socketRoute);
    const socket = new WebSocket(market.url.replace('http', 'ws') + LIVE_PATH, { headers });
    onTestFinished(() => socket.terminate());
    await once(socket, 'open');
    socket.send(JSON.stringify({ token: tokens.sessionToken }));
    expect(JSON.parse((await once(socket, 'message'))[0])).toEqual({ type: 'ready' });
  });

  test('without a token do not hide from a lapsed one that it must be renewed', async () => {
    const phone = from(market, '192.0.2.2', (await market.consumer()).tokens);
    await market.advance(3600);
    await useUpRate(() => from(market, '192.0.2.2').send(routes.getWallet));
    expect(await balanceOf(phone)).toBe(0);
  });

  test('that forge webhooks stop no genuine one from the same address', async () => {
    const forge = () => fetch(`${market.url}/webhooks/payments`, { method: 'POST', body: '{}' });
    expect((await useUpRate(forge)).status).toBe(401);
    expect(await market.topUp(await market.consumer(), 500)).toMatchObject({ status: 'succeeded' });
  });

  test('of one person count together from every address and device, and for nobody else', async () => {
    const [person, neighbour] = [await market.consumer(), await market.consumer()];
    const tablet = await market.signIn(person.email);
    await useUpRate(() => from(market, '192.0.2.3', person.tokens).send(routes.listFees));
    expect((await from(market, '192.0.2.4', tablet.tokens).send(routes.getMe)).status).toBe(429);
    expect((await from(market, '192.0.2.3', neighbour.tokens).send(routes.getMe)).status).toBe(200);
  });
});

describe('one consumer’s orders', () => {
  const place = (consumer, merchant, key) =>
    consumer.call(routes.placeOrder, {
      key,
      body: {
        merchantId: merchant.profile.id,
        lines: [{ menuItemId: merchant.menu[0].id, quantity: 1 }],
      },
    });
  const setOpen = (merchant, isOpen) =>
    merchant.call(routes.updateMerchant, { params: merchant.profile, body: { isOpen } });

  test('stop at three unanswered at a merchant, of 300 sent to two servers', async () => {
    const [consumer, merchant] = [
      await market.consumer({ balanceMinor: 50_000 }),
      await market.merchant(),
    ];
    const other = onPostgres ? await startMarket({ at, env: market.env }) : null;
    onTestFinished(() => other?.close());
    const phones = [market, other ?? market].map(server =>
      from(server, '192.0.2.5', consumer.tokens),
    );

    expect(await tally(300, n => place(phones[n % 2], merchant), 30)).toEqual({
      ok: 3,
      rate_limited: 297,
    });
    expect(await balanceOf(consumer)).toBe(50_000 - 3 * 450);
  });

  test('have room again after an answer, and a retry at the limit still finds its order', async () => {
    const [consumer, merchant] = [
      await market.consumer({ balanceMinor: 5000 }),
      await market.merchant(),
    ];
    const key = randomUUID();
    const first = await place(consumer, merchant, key);
    await market.advance(60);
    await tally(2, () => place(consumer, merchant));
    await expect(place(consumer, merchant)).rejects.toMatchObject({
      status: 429,
      retryAfterSeconds: 540,
      detail: 'This vendor has yet to answer 3 of your orders. Wait for an answer, or cancel one.',
    });
    expect(await place(consumer, merchant, key)).toMatchObject({ id: first.id });
    await merchant.call(routes.acceptOrder, { params: first });
    expect(await tally(2, () => place(consumer, merchant))).toEqual({ ok: 1, rate_limited: 1 });
  });

  test('stop at ten unanswered in all', async () => {
    const consumer = await market.consumer({ balanceMinor: 10_000 });
    const merchants = await Promise.all([1, 2, 3, 4].map(() => market.merchant()));
    expect(await tally(12, n => place(consumer, merchants[n % 4]))).toEqual({
      ok: 10,
      rate_limited: 2,
    });
  });

  test('stop at twenty in ten minutes, also if each is cancelled', async () => {
    const [consumer, merchant] = [
      await market.consumer({ balanceMinor: 500 }),
      await market.merchant(),
    ];
    const tease = async () =>
      consumer.call(routes.cancelOrder, { params: await place(consumer, merchant) });
    expect(await tally(21, tease, 1)).toEqual({ ok: 20, rate_limited: 1 });
    await market.advance(600);
    expect(await tally(1, tease)).toEqual({ ok: 1 });
  });

  test('from before a merchant reopened do not close it again', async () => {
    const [consumer, merchant] = [
      await market.consumer({ balanceMinor: 5000 }),
      await market.merchant(),
    ];
    const profile = () => merchant.call(routes.getMerchant, { params: merchant.profile });
    await tally(3, () => place(consumer, merchant));
    await setOpen(merchant, false);
    await market.advance(60);
    await setOpen(merchant, true);
    await market.advance(540);
    expect(await balanceOf(consumer)).toBe(5000);
    expect(await profile()).toMatchObject({ isOpen: true });

    await tally(3, () => place(consumer, merchant));
    await market.advance(600);
    expect(await profile()).toMatchObject({ isOpen: false, closedReason: 'missed_orders' });
  });
});

describe('a photo', () => {
  const UPLOAD_BYTES = 8_000_000;
  const FORM_START =
    '--b\r\ncontent-disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nstart';

  /** An upload that begins and never ends, so any answer to it came before its body was read. */
  function merchantedUpload({ tokens }, params) {
    const upload = request(market.url + pathOf(routes.setMerchantPhoto, params), {
      method: 'PUT',
      agent: new Agent({ keepAlive: true }),
      headers: {
        authorization: `Bearer ${tokens.sessionToken}`,
        'content-type': 'multipart/form-data; boundary=b',
        'content-length': UPLOAD_BYTES,
      },
    });
    upload.write(FORM_START);
    const cut = () => void upload.on('error', () => undefined).destroy();
    onTestFinished(cut);
    return {
      upload,
      cut,
      status: new Promise(resolve => upload.on('response', answer => resolve(answer.statusCode))),
    };
  }

  const firstStatusOf = uploads => Promise.race(uploads.map(({ status }) => status));

  async function uploadWhole(merchant) {
    const body = new FormData();
    const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } });
    body.set('photo', new Blob([await picture.jpeg().toBuffer()]), 'photo.jpg');
    return (await merchant.send(routes.setMerchantPhoto, { params: merchant.profile, body }))
      .status;
  }

  test('for another’s profile is refused before it is read', async () => {
    const [stranger, merchant] = [
      await market.member('merchant', 'Stranger'),
      await market.merchant(),
    ];
    const uploads = Array.from({ length: 60 }, () => merchantedUpload(stranger, merchant.profile));
    expect(await Promise.all(uploads.map(({ status }) => status))).toEqual(Array(60).fill(403));
  });

  test('beyond a merchant’s three is refused before it is read, and others still upload', async () => {
    const [hog, other] = [await market.merchant(), await market.merchant()];
    const uploads = [1, 2, 3, 4].map(() => merchantedUpload(hog, hog.profile));
    expect(await firstStatusOf(uploads)).toBe(503);
    expect([await uploadWhole(hog), await uploadWhole(other)]).toEqual([503, 200]);

    uploads.forEach(({ cut }) => cut());
    await expect.poll(() => uploadWhole(hog), { timeout: 30_000 }).toBe(200);
  });

  test('that was refused is still taken to its end, for a sender who reads only then', async () => {
    const [stranger, merchant] = [await market.merchant(), await market.merchant()];
    const { upload, status } = merchantedUpload(stranger, merchant.profile);
    expect(await status).toBe(403);
    await once(upload.end(Buffer.alloc(UPLOAD_BYTES - FORM_START.length)), 'finish');
  });

  test('that is cut before the server comes to read it frees its place', async () => {
    const merchant = await market.merchant();
    const { pool } = market.ctx.engine;
    const taken = await Promise.all(Array.from({ length: pool.options.max }, () => pool.connect()));
    for (let waiting = 1; waiting <= 3; waiting++) {
      const { cut } = merchantedUpload(merchant, merchant.profile);
      await vi.waitUntil(() => pool.waitingCount >= waiting, { timeout: 30_000 });
      cut();
    }
    // A round trip that needs no database, by which the server has seen the cuts.
    await (await fetch(`${market.url}/openapi.json`)).text();
    taken.forEach(connection => connection.release());
    await merchant.call(routes.getMerchant, { params: merchant.profile });
    await expect.poll(() => uploadWhole(merchant), { timeout: 30_000 }).toBe(200);
  });

  test('beyond the 32 of all merchants is refused before it is read', async () => {
    const merchants = await Promise.all(Array.from({ length: 17 }, () => market.merchant()));
    const uploads = [...merchants, ...merchants].map(merchant =>
      merchantedUpload(merchant, merchant.profile),
    );
    expect(await firstStatusOf(uploads)).toBe(503);
  });
});

test('300 repeats of a top-up’s key while the gateway hangs cost what one request does', async () => {
  const provider = await startCardProvider();
  Object.entries(provider.env).forEach(([name, value]) => vi.stubEnv(name, value));
  const slow = await startMarket({ env: { ...LIMITS_ON, ...provider.env } });
  onTestFinished(() => Promise.all([slow.close(), provider.close(), vi.unstubAllEnvs()]));
  const [consumer, key] = [await slow.consumer(), randomUUID()];
  const requestsLeft = async () =>
    Number((await consumer.send(routes.getMe)).headers.get('x-ratelimit-remaining'));
  const leftBefore = await requestsLeft();
  const transactions = vi.spyOn(slow.db, 'transaction');
  let looks = 0;
  const allHaveArrived = async () => (await requestsLeft()) === leftBefore - 300 - ++looks;
  provider.beforeCall = () => vi.waitUntil(allHaveArrived, { timeout: 60_000 });

  const topUps = await Promise.all(
    Array.from({ length: 300 }, () => startTopUp(consumer, 2000, key)),
  );
  expect(topUps).toEqual(Array(300).fill(topUps[0]));
  expect([provider.charges.size, transactions.mock.calls.length]).toEqual([1, 2]);
});
