/**
 * A statement that waits for a lock keeps a connection from everyone else. So it waits only briefly,
 * gives the connection back, and tries again on one of the few that are allowed for that.
 */
import { sql, type Kysely, type Transaction } from 'kysely';
import type pg from 'pg';
import { SECOND_MS } from '../clock.ts';
import type { Log } from '../log.ts';
import { Refusal } from '../refusal.ts';
import { takingTurns } from '../turns.ts';
import { isLockBusy } from './errors.ts';

const LOCK_WAIT_MS = 100;
const RETRIES_AT_ONCE = 4;
const RETRY_FOR_MS = 3 * SECOND_MS;
/** However long their turns took to come. */
const MIN_RETRIES = 2;

const inRetryTurn = takingTurns(RETRIES_AT_ONCE);

export const limitLockWaits = (client: pg.ClientBase) =>
  client.query(`set lock_timeout = ${LOCK_WAIT_MS}`);

/** Runs `attempt` again for as long as it fails on a lock, and in the end refuses. */
export async function retryingLocks<T>(log: Log, attempt: () => Promise<T>): Promise<T> {
  const deadlineMs = performance.now() + RETRY_FOR_MS;
  for (let retries = 0; ; retries++) {
    try {
      return await (retries === 0 ? attempt() : inRetryTurn('locks', attempt));
    } catch (err) {
      if (!isLockBusy(err)) {
        throw err;
      }
      if (retries >= MIN_RETRIES && performance.now() > deadlineMs) {
        log.error({ err }, 'gave up waiting for a lock');
        throw new Refusal(
          'unavailable',
          'A record that this needs is busy. Try again in a moment.',
        );
      }
    }
  }
}

/** Runs `work` on one connection, which waits for locks as long as it takes. */
export const withoutLockLimit = <Tables, T>(
  database: Kysely<Tables>,
  work: (db: Kysely<Tables>) => Promise<T>,
): Promise<T> =>
  database.connection().execute(async db => {
    await sql`set lock_timeout = 0`.execute(db);
    return work(db).finally(() => sql`set lock_timeout = ${sql.lit(LOCK_WAIT_MS)}`.execute(db));
  });

/** The same for one step of a transaction. */
export async function waitingForLocks<Tables, T>(tx: Transaction<Tables>, step: () => Promise<T>) {
  await sql`set local lock_timeout = 0`.execute(tx);
  const result = await step();
  await sql`set local lock_timeout = ${sql.lit(LOCK_WAIT_MS)}`.execute(tx);
  return result;
}
