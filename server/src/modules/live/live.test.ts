import { once } from 'node:events';
import { LIVE_PATH, LIVE_UNAUTHORIZED, routes } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import WebSocket from 'ws';
import { onPostgres } from '../../../test/support/databases.ts';
import { sharedMarket, startMarket } from '../../../test/support/market.ts';

const market = sharedMarket();
const eventually = read => expect.poll(read, { timeout: 20_000 });

async function connect(url, token) {
  const socket = new WebSocket(url.replace('http', 'ws') + LIVE_PATH);
  const heard = [];
  socket.on('message', data => heard.push(JSON.parse(data)));
  const closed = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  await Promise.race([once(socket, 'message'), closed]);
  return { heard, closed };
}

const listen = (person, url = market.url) => connect(url, person.tokens.sessionToken);
const READY = { type: 'ready' };
const ORDER_HINT = { type: 'hint', topics: ['orders', 'wallet'] };

test('both sides hear of an order, as a bare hint, and nobody else does', async () => {
  const [consumer, merchant] = [
    await market.consumer({ balanceMinor: 2000 }),
    await market.merchant(),
  ];
  const [bystander, ...sides] = await Promise.all(
    [await market.consumer(), consumer, merchant].map(person => listen(person)),
  );
  await market.order(consumer, merchant);
  for (const side of sides) {
    await eventually(() => side.heard).toEqual([READY, ORDER_HINT]);
  }
  expect(bystander.heard).toEqual([READY]);
});

test('a top-up is one hint when it starts, and one when it is credited', async () => {
  const [consumer, merchant] = [await market.consumer(), await market.merchant()];
  const { heard } = await listen(consumer);
  await market.topUp(consumer, 2000);
  await market.order(consumer, merchant);
  await eventually(() => heard.at(-1)).toEqual(ORDER_HINT);
  const walletHint = { type: 'hint', topics: ['wallet'] };
  expect(heard).toEqual([READY, walletHint, walletHint, ORDER_HINT]);
});

test('an unknown token is turned away', async () => {
  const { heard, closed } = await connect(market.url, 'unknown');
  expect([await closed, heard]).toEqual([LIVE_UNAUTHORIZED, []]);
});

test('a socket ends with its sign-in, and when its token runs out', async () => {
  const [leaver, stayer] = [await market.consumer(), await market.consumer()];
  const [left, stayed] = [await listen(leaver), await listen(stayer)];
  await leaver.call(routes.signOut);
  expect(await left.closed).toBe(LIVE_UNAUTHORIZED);
  await market.advance(3600);
  expect(await stayed.closed).toBe(LIVE_UNAUTHORIZED);
});

test.runIf(onPostgres)('hints cross between servers, also after their link was cut', async () => {
  const second = await startMarket({ env: market.env });
  onTestFinished(second.close);
  const [consumer, merchant] = [
    await market.consumer({ balanceMinor: 2000 }),
    await market.merchant(),
  ];
  const before = [await listen(merchant, second.url), await listen(consumer)];

  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query ~ '^(listen|select pg_notify|select$)'`.execute(
    market.db,
  );
  expect(await Promise.all(before.map(socket => socket.closed))).toEqual([1013, 1013]);

  const after = await listen(merchant, second.url);
  await market.order(consumer, merchant);
  await eventually(() => after.heard).toContainEqual(ORDER_HINT);
  await merchant.call(routes.signOut);
  expect(await after.closed).toBe(LIVE_UNAUTHORIZED);
});
