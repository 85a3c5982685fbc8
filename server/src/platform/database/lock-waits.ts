/**
 * A statement that waits for a lock keeps a connection from everyone else. So the server waits only
 * briefly, gives the connection back, and tries again.
 */
import { sql, type Kysely } from 'kysely';
import type pg from 'pg';

export const LOCK_WAIT_MS = 250;
/** About three seconds in all. */
export const LOCK_ATTEMPTS = 12;

export const limitLockWaits = (client: pg.ClientBase) =>
  client.query(`set lock_timeout = ${LOCK_WAIT_MS}`);

/** Runs `work` on one connection, which waits for locks as long as it takes. */
export const withoutLockLimit = <Tables, T>(
  database: Kysely<Tables>,
  work: (db: Kysely<Tables>) => Promise<T>,
): Promise<T> =>
  database.connection().execute(async db => {
    const { rows } = await sql<{ usual: string }>`
      select current_setting('lock_timeout') as usual`.execute(db);
    await sql`set lock_timeout = 0`.execute(db);
    return work(db).finally(() =>
      sql`select set_config('lock_timeout', ${rows[0]?.usual}, false)`.execute(db),
    );
  });
