import { once } from 'node:events';
import { LIVE_BEAT_SECONDS, LIVE_PATH, routes } from '@vendor-wallet/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import WebSocket from 'ws';
import { Client } from '../../../../scripts/lib/client.ts';
import { newDatabaseEnv } from '../../../test/support/cli.ts';
import { onPostgres } from '../../../test/support/databases.ts';
import { sharedMarket, startMarket } from '../../../test/support/market.ts';
import { openRelease } from '../../../test/support/releases.ts';

const NOON = '2027-06-01T17:00:00Z';
const market = sharedMarket({ at: NOON });
const eventually = read => expect.poll(read, { timeout: 20_000 });

const pageOf = (merchant, viewer) =>
  viewer.call(routes.getMerchant, { params: { id: merchant.profile.id } });

/** Asks as a new customer, whose token the clock has not outrun. */
const isOutOfTouch = async (merchant, at = market) =>
  (await pageOf(merchant, await at.consumer())).outOfTouch;

/** Says hello and nothing more, as the app has since its first release. */
async function connect(merchant, { url = market.url, ...options } = {}) {
  const socket = new WebSocket(url.replace('http', 'ws') + LIVE_PATH, options);
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  socket.send(JSON.stringify({ token: merchant.tokens.sessionToken }));
  await once(socket, 'message');
  return socket;
}

test('five silent minutes change the page and its digest, and any request starts them anew', async () => {
  const [merchant, consumer] = [await market.merchant(), await market.consumer()];
  const inTouch = await pageOf(merchant, consumer);
  expect(inTouch.outOfTouch).toBe(false);
  await market.advance(200);
  await merchant.call(routes.listOrders);
  await market.advance(299);
  expect(await pageOf(merchant, consumer)).toEqual(inTouch);

  await market.advance(1);
  const silent = await pageOf(merchant, consumer);
  expect(silent).toEqual({ ...inTouch, outOfTouch: true, digest: expect.any(String) });
  expect(silent.digest).not.toBe(inTouch.digest);
  await market.advance(100);
  expect(await pageOf(merchant, consumer)).toEqual(silent);

  expect((await pageOf(merchant, merchant)).outOfTouch).toBe(false);
  await eventually(() => pageOf(merchant, consumer)).toEqual(inTouch);
});

test('nothing is told of a stall that takes no orders', async () => {
  const merchant = await market.merchant({ isOpen: false });
  await market.advance(600);
  expect(await isOutOfTouch(merchant)).toBe(false);
});

test('an idle socket is heard at each beat, and one that answers no ping is not', async () => {
  const intervals = vi.spyOn(globalThis, 'setInterval');
  let nowMs = Date.parse(NOON);
  const own = await startMarket({ realTimeMs: () => nowMs });
  onTestFinished(own.close);
  const [beat] = intervals.mock.calls.find(([, ms]) => ms === LIVE_BEAT_SECONDS * 1000);
  intervals.mockRestore();
  const [idle, suspended] = [await own.merchant(), await own.merchant()];
  await connect(idle, own);
  const mute = await connect(suspended, { url: own.url, autoPong: false });

  nowMs += 300_000;
  expect(await isOutOfTouch(idle, own)).toBe(true);
  beat();
  await once(mute, 'ping');
  await eventually(() => isOutOfTouch(idle, own)).toBe(false);
  expect([await isOutOfTouch(suspended, own), mute.readyState]).toEqual([true, WebSocket.OPEN]);
});

test('a connected merchant stays in touch when the sandbox’s clock is moved', async () => {
  const merchant = await market.merchant();
  await connect(merchant);
  await market.advance(600);
  await eventually(() => isOutOfTouch(merchant)).toBe(false);
});

test.runIf(onPostgres)('what one server hears, another knows', async () => {
  const merchant = await market.merchant();
  await market.advance(600);
  const second = await startMarket({ env: market.env, at: NOON });
  onTestFinished(second.close);
  expect([await isOutOfTouch(merchant), await isOutOfTouch(merchant, second)]).toEqual([
    true,
    true,
  ]);
  await new Client(second.url, merchant.tokens).call(routes.getMe);
  await eventually(() => isOutOfTouch(merchant)).toBe(false);
});

test('an outage is not held against a merchant, and does not excuse one who had gone', async () => {
  const env = await newDatabaseEnv();
  const before = await startMarket({ env, at: NOON });
  const [stayed, gone] = [await before.merchant(), await before.merchant()];
  await before.advance(600);
  await stayed.call(routes.getMe);
  await before.close();

  const after = await startMarket({ env, at: '2027-06-01T18:00:00Z' });
  onTestFinished(after.close);
  expect([await isOutOfTouch(stayed, after), await isOutOfTouch(gone, after)]).toEqual([
    false,
    true,
  ]);
  await after.advance(300);
  expect(await isOutOfTouch(stayed, after)).toBe(true);
});

test('an upgrade gives an open stall five minutes to be heard', async () => {
  const { market: upgraded } = await openRelease(
    '0.1.0.json.gz',
    `update merchants set is_open = true, fee_status = 'active' where deleted_at is null`,
  );
  onTestFinished(upgraded.close);
  const open = upgraded.db.selectFrom('merchants').select('id').where('isOpen', '=', true);
  const profile = await open.executeTakeFirstOrThrow();
  expect(await isOutOfTouch({ profile }, upgraded)).toBe(false);
  await upgraded.advance(300);
  expect(await isOutOfTouch({ profile }, upgraded)).toBe(true);
});

test('a deleted account leaves no trace of when it was heard', async () => {
  const [leaver, stayer] = [await market.merchant(), await market.merchant()];
  const heardOf = ({ user }) =>
    market.db.selectFrom('presence').selectAll().where('userId', '=', user.id).execute();
  await eventually(() => heardOf(leaver)).toHaveLength(1);
  await leaver.call(routes.deleteMe);
  await market.advance(1);
  await stayer.call(routes.getMe);
  const until = new Date(market.ctx.clock.now().getTime() + 300_000);
  await eventually(() => heardOf(stayer)).toMatchObject([{ expiresAt: until }]);
  expect(await heardOf(leaver)).toEqual([]);
});
