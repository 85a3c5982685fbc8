import { once } from 'node:events';
import { LIVE_PATH } from '@vendor-wallet/contract';
import { expect, onTestFinished, test } from 'vitest';
import WebSocket from 'ws';
import { findPgBouncer } from '../../scripts/lib/programs.ts';
import { attachContext } from '../src/platform/attach.ts';
import { newPostgresDatabase, onPostgres } from './support/databases.ts';
import { startMarket } from './support/market.ts';
import { operatorAt } from './support/operator.ts';
import { behindPgBouncer } from './support/pgbouncer.ts';

/** The time-out on each of three connections, all held at once. */
async function idleTimeouts({ engine }) {
  const clients = await Promise.all([1, 2, 3].map(() => engine.pool.connect()));
  const results = await Promise.all(
    clients.map(client =>
      client.query('show idle_in_transaction_session_timeout').finally(client.release),
    ),
  );
  return results.map(({ rows }) => rows[0].idle_in_transaction_session_timeout);
}

async function messagesFor(person, { url }) {
  const socket = new WebSocket(url.replace('http', 'ws') + LIVE_PATH);
  const messages = [];
  socket.on('message', data => messages.push(JSON.parse(data)));
  await once(socket, 'open');
  socket.send(JSON.stringify({ token: person.tokens.sessionToken }));
  await once(socket, 'message');
  return messages;
}

test.runIf(onPostgres && (findPgBouncer() || process.env.CI))(
  'servers and commands work through PgBouncer, and idle transactions still time out',
  async () => {
    const env = { DATABASE_URL: await behindPgBouncer(await newPostgresDatabase()) };
    const market = await startMarket({ env });
    onTestFinished(market.close);
    const other = await startMarket({ env });
    onTestFinished(other.close);

    const consumer = await market.consumer({ balanceMinor: 2000 });
    const merchant = await market.merchant();
    const heard = await messagesFor(merchant, other);
    await market.order(consumer, merchant, { until: 'collected' });
    await expect
      .poll(() => heard.flatMap(({ topics }) => topics), { timeout: 20_000 })
      .toContain('orders');
    expect(await operatorAt(env).json('audit')).toMatchObject({ clean: true });

    const command = await attachContext(market.ctx.settings);
    onTestFinished(command.close);
    for (const ctx of [market.ctx, command]) {
      expect(await idleTimeouts(ctx)).toEqual(['1min', '1min', '1min']);
    }
  },
);
