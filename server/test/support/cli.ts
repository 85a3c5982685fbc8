import { cpSync, mkdtempSync } from 'node:fs';
import { join } from 'node:path';
import { inject } from 'vitest';
import { launchCli, launchServer } from '../../../scripts/lib/cli.ts';
import { newPostgresDatabase, onPostgres } from './databases.ts';
import { peopleAt } from './market.ts';

/** An empty folder that is removed after the run. */
export const newFolder = () => mkdtempSync(join(inject('cli').scratch, 't'));

/** The setting that names a new, empty database of this project's kind. */
export const newDatabaseEnv = async () =>
  onPostgres ? { DATABASE_URL: await newPostgresDatabase() } : { DATA_DIR: newFolder() };

/** A migrated folder spares a new process PGlite's initdb, which takes longer than most tests. */
function newServeEnv() {
  if (onPostgres) return newDatabaseEnv();
  const DATA_DIR = newFolder();
  cpSync(inject('embedded').migratedFolder, DATA_DIR, { recursive: true });
  return { DATA_DIR };
}

const inScratch = ({ env, cwd = inject('cli').scratch } = {}) => ({
  env,
  cwd,
  file: inject('cli').file,
});

/** Starts `vendor-wallet` with only the given settings. */
export const spawnCli = (args, options) => launchCli(args, inScratch(options));

/** Runs `vendor-wallet` to its end, typing `input`. Gives `{ code, stdout, stderr }`. */
export function runCli(args, { input, ...options } = {}) {
  const { child, ended } = spawnCli(args, options);
  child.stdin.end(input);
  return ended;
}

/**
 * A real `serve` process on a free port, with the people of `startMarket`. It gets a new database
 * unless `env` names one, so passing an earlier one's `env` is a restart. `stop('SIGKILL')` is a crash.
 */
export async function startServe({ env = {}, mode = 'sandbox', cwd } = {}) {
  const fullEnv = {
    PORT: '0',
    DEMO_DATA: 'off',
    RATE_LIMITS: 'off',
    ...(env.DATABASE_URL || env.DATA_DIR ? {} : await newServeEnv()),
    ...env,
  };
  const running = await launchServer(mode, inScratch({ env: fullEnv, cwd }));
  return { ...running, ...peopleAt(running.url), env: fullEnv };
}
