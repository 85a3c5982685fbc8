import pg from 'pg';
import { onTestFinished } from 'vitest';
import { Client } from '../../../scripts/lib/client.ts';
import { outcomesOf } from './market.ts';

/** A market with its limits on, behind a proxy that the tests stand in for. */
export const LIMITS_ON = { RATE_LIMITS: 'on', TRUSTED_PROXIES: '127.0.0.1', LOG_LEVEL: 'silent' };

/** A client whose requests the proxy says come from this address. */
export const from = (market, address, tokens) =>
  new Client(market.url, tokens, { 'x-forwarded-for': address });

/** Makes `count` calls, so many at a time, and counts each outcome: `{ ok: 3, rate_limited: 7 }`. */
export async function tally(count, call, atOnce = count) {
  const counts = {};
  for (let first = 0; first < count; first += atOnce) {
    const wave = Array.from({ length: Math.min(atOnce, count - first) }, (_, n) => call(first + n));
    for (const outcome of await outcomesOf(wave)) {
      counts[outcome] = (counts[outcome] ?? 0) + 1;
    }
  }
  return counts;
}

/** Locks a row from outside the server, until the test ends or calls the function that this gives. */
export async function holdLock(market, table, id) {
  const holder = new pg.Client(market.env.DATABASE_URL);
  await holder.connect();
  onTestFinished(() => holder.end());
  await holder.query('begin');
  await holder.query(`select from ${table} where id = $1 for update`, [id]);
  return () => holder.query('rollback');
}
