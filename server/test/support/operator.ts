import { readFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { afterAll, beforeAll, expect } from 'vitest';
import { findPostgresBin } from '../../../scripts/lib/programs.ts';
import { newFolder, runCli, startServe } from './cli.ts';

const PATH = [findPostgresBin(), process.env.PATH].filter(Boolean).join(delimiter);

/** The command line of an operator who knows only where the database is. */
export function operatorAt({ DATABASE_URL, DATA_DIR }, more = {}) {
  const env = { DATABASE_URL, DATA_DIR, PATH, USER: 'back-office', ...more };
  const run = (...args) => runCli(args, { env });
  async function json(...args) {
    const { code, stdout, stderr } = await run(...args, '--json');
    expect(code, stderr).toBe(0);
    return JSON.parse(stdout);
  }
  const confirmed = args => [
    ...args,
    '--yes',
    ...(args.includes('--reason') ? [] : ['--reason', 'Agreed by phone']),
  ];
  return {
    env,
    run,
    json,
    change: (...args) => json(...confirmed(args)),
    /** What a change that must be refused says. */
    async refusal(...args) {
      const { code, stdout, stderr } = await run(...confirmed(args));
      expect({ code, stdout }).toEqual({ code: 1, stdout: '' });
      return stderr;
    },
  };
}

/** A real `serve` process for a whole file, with its operator. The books must end clean. */
export function servedMarket() {
  const [market, operator] = [{}, {}];
  beforeAll(async () => {
    Object.assign(market, await startServe());
    Object.assign(operator, operatorAt(market.env));
    // Morning in Austin, so that no fee falls unless a test moves the clock.
    const morning = new Date();
    morning.setUTCHours(24 + 15, 0);
    await market.advanceTo(morning.toISOString());
  });
  afterAll(() => operator.json('audit').finally(market.stop));
  return { market, operator };
}

export const newFile = name => join(newFolder(), name);

export const linesOf = file => readFileSync(file, 'utf8').trimEnd().split('\n');
