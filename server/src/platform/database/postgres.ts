import pg from 'pg';
import { SECOND_MS } from '../clock.ts';
import type { Log } from '../log.ts';
import { SetupError } from '../refusal.ts';
import { columnTypes, type Engine } from './engine.ts';
import { openRelay } from './relay.ts';
import { createWatchdog } from './watchdog.ts';

/**
 * A primary hides a commit until its synchronous standby has it, but forgets to after a restart. An
 * app that looks its key up could then be shown a payment that a failover loses. No connection
 * outlives a restart, so each new one first commits an empty message, which waits for all before it.
 */
export const awaitStandby = (client: pg.ClientBase) =>
  client.query(
    "select pg_logical_emit_message(true, 'vendor-wallet', '') where not pg_is_in_recovery()",
  );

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
    // A frozen process must not keep a wallet locked.
    idle_in_transaction_session_timeout: 60 * SECOND_MS,
  };
  const relayConfig = { ...config, query_timeout: 20 * SECOND_MS };
  const relay = await openRelay(relayConfig, log).catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(`Cannot connect to DATABASE_URL: ${error.message || error.code}`);
  });
  const pool = new pg.Pool({
    ...config,
    max: poolSize,
    idleTimeoutMillis: 300 * SECOND_MS,
    onConnect,
  });
  // pg reports a lost connection as an event too, which would end the process if nobody listened.
  pool.on('error', err => log.warn({ err }, 'lost an idle database connection'));
  pool.on('connect', client => client.on('error', () => undefined));
  const watching = watchdog.watch(relay.ping);
  // Having reconnected, the relay may be pinging another host than the one that the pool reached.
  relay.bus.subscribe(signal => signal.kind === 'signals-missed' && watchdog.retireAll());
  return {
    pool,
    bus: relay.bus,
    embedded: null,
    async close() {
      watchdog.retireAll();
      await Promise.all([relay.close(), pool.end()]);
      clearInterval(watching);
    },
  };
}
