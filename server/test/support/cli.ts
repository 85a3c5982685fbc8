import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync } from 'node:fs';
import { join } from 'node:path';
import { inject } from 'vitest';
import { newPostgresDatabase, onPostgres } from './databases.ts';
import { peopleAt } from './market.ts';

/** An empty folder that is removed after the run. */
export const newFolder = () => mkdtempSync(join(inject('cli').scratch, 't'));

/** The setting that names a new, empty database of this project's kind. */
export const newDatabaseEnv = async () =>
  onPostgres ? { DATABASE_URL: await newPostgresDatabase() } : { DATA_DIR: newFolder() };

/** Starts `vendor-wallet` with only the given settings. `output` grows as it prints. */
export function spawnCli(args, { env, cwd = inject('cli').scratch } = {}) {
  const child = spawn(process.execPath, [inject('cli').file, ...args], {
    cwd,
    env: { PATH: process.env.PATH, ...env },
  });
  const output = { stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr']) {
    child[stream].setEncoding('utf8').on('data', text => (output[stream] += text));
  }
  const ended = once(child, 'close').then(([code, signal]) => ({ code, signal, ...output }));

  /** Gives the match once it is printed, and fails if the process ends first. */
  const printed = pattern =>
    new Promise((resolve, reject) => {
      const look = () => {
        const match = pattern.exec(output.stdout) ?? pattern.exec(output.stderr);
        return match && resolve(match);
      };
      look();
      [child.stdout, child.stderr].forEach(stream => stream.on('data', look));
      ended.then(({ code, stderr }) => reject(new Error(`Ended with code ${code}: ${stderr}`)));
    });
  return { child, output, ended, printed };
}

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
    ...(env.DATABASE_URL || env.DATA_DIR ? {} : await newDatabaseEnv()),
    ...env,
  };
  const args = mode === 'sandbox' ? ['serve', '--sandbox'] : ['serve'];
  const running = spawnCli(args, { env: fullEnv, cwd });
  const [, url] = await running.printed(/running at (http\S+)\s/);
  const stop = (signal = 'SIGTERM') => {
    running.child.kill(signal);
    return running.ended;
  };
  return { ...running, ...peopleAt(url), url, env: fullEnv, stop };
}
