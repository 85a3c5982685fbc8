/** `npm run simulate`: a long simulation on a throwaway PostgreSQL. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { InvalidArgumentError, program } from 'commander';
import { runPostgresTool, startPostgres } from '../../../scripts/lib/postgres.ts';
import { removedLater, runTidily } from '../../../scripts/lib/tidy.ts';
import { readSettings } from '../../src/platform/settings.ts';
import { startServer } from '../../src/server.ts';
import { oneSided } from './coverage.ts';
import { simulationOn } from './simulation.ts';
import { openSite, PATH } from './site.ts';

const STEPS_PER_AUDIT = 5000;

function wholeNumber(text) {
  if (!/^\d{1,9}$/.test(text)) {
    throw new InvalidArgumentError('Use a whole number, in digits only.');
  }
  return Number(text);
}

const { steps, seed } = program
  .name('npm run simulate --')
  .option('--steps <count>', 'how many steps to take', wholeNumber, 200_000)
  .option('--seed <number>', 'the same seed takes the same steps', wholeNumber, 1)
  .parse()
  .opts();

await runTidily(async defer => {
  const cluster = await removedLater(defer, startPostgres({ fsync: 'off' }));
  const folder = mkdtempSync(join(tmpdir(), 'vendor-wallet-simulation-'));
  defer(() => rmSync(folder, { recursive: true }));
  process.env.PATH = PATH;
  let restores = 0;
  const site = await openSite({
    folder,
    start: ({ env, at }) =>
      startServer(readSettings('sandbox', { DATABASE_URL: cluster.url(), ...env }), {
        realTimeMs: () => Date.parse(at),
        sendMail: async () => undefined,
      }),
    async newDatabaseEnv() {
      const name = `restored_${++restores}`;
      await runPostgresTool('createdb', [`--maintenance-db=${cluster.url()}`, name]);
      return { DATABASE_URL: cluster.url(name) };
    },
  });
  defer(site.close);

  console.log(`Taking ${steps} steps from seed ${seed}.`);
  const simulation = simulationOn(site);
  for (let taken = 0; taken < steps;) {
    const count = Math.min(STEPS_PER_AUDIT, steps - taken);
    await simulation.run(seed, count);
    await simulation.checkBooks();
    taken += count;
    const date = site.server.ctx.clock.now().toISOString().slice(0, 10);
    console.log(`${taken} steps, up to ${date}: audit clean (${process.uptime().toFixed()} s)`);
  }

  for (const [kind, outcomes] of Object.entries(simulation.tally)) {
    const counts = Object.entries(outcomes).sort(([, a], [, b]) => b - a);
    console.log(`  ${kind.padEnd(25)} ${counts.map(count => count.join(' ')).join(', ')}`);
  }
  const lacking = oneSided(simulation.tally);
  if (lacking.length > 0) {
    throw `Take more steps. These did not both succeed and fail: ${lacking.join(', ')}.`;
  }
  console.log(`All ${steps} steps from seed ${seed} agreed with the model.`);
});
