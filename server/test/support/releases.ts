import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { openPostgres } from '../../src/platform/database/postgres.ts';
import { newDatabaseEnv } from './cli.ts';
import { newMemoryEngine, newPostgresDatabase, onPostgres } from './databases.ts';
import { startMarket } from './market.ts';

export const RELEASES = new URL('../releases/', import.meta.url);

export const readRelease = name => JSON.parse(gunzipSync(readFileSync(new URL(name, RELEASES))));

/** Starts today's server on a database that a release left behind, with `moreRows` in its schema. */
export async function openRelease(name, moreRows = '', settings = {}) {
  const { dump, at, ...recorded } = readRelease(name);
  const engine = onPostgres
    ? await openPostgres(await newPostgresDatabase(), 4, console)
    : await newMemoryEngine();
  await engine.pool.query(`${dump}; reset all; ${moreRows}`);
  return {
    market: await startMarket({ engine, at, env: { ...(await newDatabaseEnv()), ...settings } }),
    ...recorded,
  };
}
