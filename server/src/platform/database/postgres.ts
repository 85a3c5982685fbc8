import pg from 'pg';
import { SECOND_MS } from '../clock.ts';
import type { Log } from '../log.ts';
import { SetupError } from '../refusal.ts';
import { columnTypes, type Engine } from './engine.ts';
import { openRelay } from './relay.ts';

export async function openPostgres(url: string, poolSize: number, log: Log): Promise<Engine> {
  const config: pg.ClientConfig = {
    connectionString: url,
    application_name: 'vendor-wallet',
    types: columnTypes,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND_MS,
    connectionTimeoutMillis: 5 * SECOND_MS,
    // A frozen process must not keep a wallet locked.
    idle_in_transaction_session_timeout: 60 * SECOND_MS,
  };
  const relay = await openRelay(config, log).catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(`Cannot connect to DATABASE_URL: ${error.message || error.code}`);
  });
  const pool = new pg.Pool({ ...config, max: poolSize, idleTimeoutMillis: 300 * SECOND_MS });
  // pg reports a lost connection as an event too, which would end the process if nobody listened.
  pool.on('error', err => log.warn({ err }, 'lost an idle database connection'));
  pool.on('connect', client => client.on('error', () => undefined));
  return {
    pool,
    bus: relay.bus,
    embedded: null,
    async close() {
      await Promise.all([relay.close(), pool.end()]);
    },
  };
}
