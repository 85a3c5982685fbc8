/** The real side of a simulation: a server, which a restore replaces with one on another database. */
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { findPostgresBin } from '../../../scripts/lib/programs.ts';
import { operate, restore } from '../../src/modules/operator/index.ts';
import { readSettings } from '../../src/platform/settings.ts';
import { provider } from './gateway.mjs';

/** A week before a month ends, and two before clocks change. */
export const START_MS = Date.parse('2030-02-22T12:00:00.000Z');

const ENV = {
  PAYMENT_GATEWAY: fileURLToPath(new URL('gateway.mjs', import.meta.url)),
  // Each time that the provider does not answer would be logged as an error.
  LOG_LEVEL: 'silent',
  PORT: '0',
  RATE_LIMITS: 'off',
  COMPANY_NAME: 'Simulated Market',
  ACH_ROUTING_NUMBER: '021000021',
  ACH_COMPANY_ID: '1123456789',
};

/** For `pg_dump` and `pg_restore`. */
export const PATH = [findPostgresBin(), process.env.PATH].filter(Boolean).join(delimiter);

/**
 * `start` serves a new database, or the one that its `env` names, with real time stopped `at` an
 * instant. `newDatabaseEnv` names an empty one. Backups and bank files go in `folder`.
 */
export async function openSite({ start, newDatabaseEnv, folder }) {
  let realMs = START_MS;
  let backup;
  const serve = env => start({ env: { ...ENV, ...env }, at: new Date(realMs).toISOString() });
  const nowMs = () => site.server.ctx.clock.now().getTime();

  const site = {
    server: await serve(),
    close: () => site.server.close(),
    fileNamed: name => join(folder, name),

    async backUp(file) {
      backup = { file, shiftMs: nowMs() - realMs, intents: structuredClone(provider.intents) };
      await operate(site.server.ctx, { command: 'backup', file }, () => undefined);
    },

    /** What cards did since the backup is left to the operator, so the provider forgets it too. */
    async restore(feeMinor) {
      realMs = nowMs() - backup.shiftMs;
      provider.intents = backup.intents;
      const env = { ...(await newDatabaseEnv()), DAILY_FEE_MINOR: String(feeMinor) };
      await restore(readSettings('sandbox', { ...ENV, ...env }), backup.file);
      const lost = site.server;
      site.server = await serve(env);
      await lost.close();
    },
  };
  return site;
}
