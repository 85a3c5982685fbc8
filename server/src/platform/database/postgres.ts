import pg from 'pg';
import { SECOND_MS } from '../clock.ts';
import type { Log } from '../log.ts';
import { SetupError } from '../refusal.ts';
import { columnTypes, type Engine } from './engine.ts';
import { limitLockWaits } from './lock-waits.ts';
import { openRelay } from './relay.ts';
import { createWatchdog } from './watchdog.ts';

/**
 * Waits until the synchronous standby has every commit so far, by committing an empty message.
 *
 * A primary that has just restarted shows commits that its standby may lack, so an app could be told
 * of a payment that a failover then loses. A restart closes every connection, so it is enough to
 * wait once on each new one.
 */
export const awaitStandby = (client: pg.ClientBase) =>
  client.query(
    "select pg_logical_emit_message(true, 'vendor-wallet', '') where not pg_is_in_recovery()",
  );

/**
 * A frozen process must not keep a wallet locked. This is a statement because PgBouncer refuses the
 * same setting as a start-up parameter.
 */
const limitIdleTransactions = (client: pg.ClientBase) =>
  client.query("set idle_in_transaction_session_timeout = '60s'");

export async function openPostgres(
  url: string,
  poolSize: number,
  log: Log,
  onConnect?: typeof awaitStandby,
): Promise<Engine> {
  const watchdog = createWatchdog(log);
  const config: pg.ClientConfig = {
    connectionString: url,
    application_name: 'vendor-wallet',
    types: columnTypes,
    stream: watchdog.newSocket,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND_MS,
    connectionTimeoutMillis: 5 * SECOND_MS,
  };
  const relayConfig = { ...config, query_timeout: 20 * SECOND_MS };
  const relay = await openRelay(relayConfig, log).catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(`Cannot connect to DATABASE_URL: ${error.message || error.code}`);
  });
  const pool = new pg.Pool({
    ...config,
    max: poolSize,
    idleTimeoutMillis: 300 * SECOND_MS,
    async onConnect(client) {
      await limitIdleTransactions(client);
      await limitLockWaits(client);
      await onConnect?.(client);
    },
  });
  // pg reports a lost connection as an event too, which would end the process if nobody listened.
  pool.on('error', err => log.warn({ err }, 'lost an idle database connection'));
  pool.on('connect', client => client.on('error', () => undefined));
  const watching = watchdog.watch(relay.ping);
  // After the relay reconnects, its pings may reach a new host while the pool is still on a dead one.
  relay.bus.subscribe(signal => signal.kind === 'signals-missed' && watchdog.dropWhenQuiet());
  return {
    pool,
    bus: relay.bus,
    embedded: null,
    async close() {
      // The pings end with the relay, and a dead host must not hold up the rest.
      watchdog.dropWhenQuiet();
      await Promise.all([relay.close(), pool.end()]);
      clearInterval(watching);
    },
  };
}
