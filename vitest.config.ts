import { basename } from 'node:path';
import { defineConfig, type TestUserConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';
import { findPostgresBin } from './scripts/lib/programs.ts';

const EMBEDDED = 'server/test/support/setup-embedded.ts';
const POSTGRES = 'server/test/support/setup-postgres.ts';
const CLI = 'server/test/support/setup-cli.ts';
const APP = 'e2e/support/global-setup.ts';
const EACH_FILE = 'server/test/support/each-file.ts';
const BROWSER = {
  globalSetup: [EMBEDDED, APP, CLI],
  setupFiles: [EACH_FILE, 'e2e/support/each-file.ts'],
};

/** The server's tests that start many processes, or try thousands of cases. */
const SLOW_FILES = [
  'any-order',
  'backup',
  'calendar',
  'crash',
  'demo',
  'durability',
  'failover',
  'floods',
  'given-files',
  'live-mode',
  'new-money',
  'operator-bank',
  'operator-cli',
  'operator-orders',
  'pgbouncer',
  'recover',
  'restore',
  'returns-after-restore',
  'safe-defaults',
  'sign-in',
  'simulation',
  'stuck-rows',
].map(name => `${name}.test.ts`);

/** With no timings from an earlier run, vitest goes by size, and would start most of them last. */
class SlowFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]) {
    const rank = (file: TestSpecification) =>
      SLOW_FILES.includes(basename(file.moduleId)) ? 0 : 1;
    // A worker is reused only within a project, so each project's files stay together.
    return (await super.sort(files)).sort(
      (a, b) => a.project.name.localeCompare(b.project.name) || rank(a) - rank(b),
    );
  }
}

const SERVER = { include: ['server/{src,test}/**/*.test.ts'] };
const ALL_FILES = {
  embedded: SERVER,
  postgres: SERVER,
  e2e: { include: ['e2e/*.test.ts'] },
  live: { include: ['e2e/live/*.test.ts'] },
};

const QUICK_SERVER = { ...SERVER, exclude: SLOW_FILES.map(name => `**/${name}`) };
const QUICK_FILES = {
  embedded: findPostgresBin() ? { include: ['server/test/platform.test.ts'] } : QUICK_SERVER,
  postgres: QUICK_SERVER,
  e2e: { include: ['e2e/story.test.ts'] },
  live: { include: [] },
};

const project = (name: string, options: TestUserConfig) => ({
  test: {
    name,
    // A worker keeps its modules and compiled PGlite between files. Each file has its own database.
    isolate: false,
    setupFiles: EACH_FILE,
    testTimeout: 240_000,
    hookTimeout: 120_000,
    ...options,
  },
});

export default defineConfig(({ mode }) => {
  const files = mode === 'quick' ? QUICK_FILES : ALL_FILES;
  return {
    test: {
      globalSetup: 'server/test/support/setup-built-files.ts',
      maxWorkers: '100%',
      sequence: { sequencer: SlowFirst },
      projects: [
        project('contract', { include: ['contract/src/**/*.test.ts'] }),
        project('embedded', { ...files.embedded, globalSetup: [EMBEDDED, CLI] }),
        project('postgres', { ...files.postgres, globalSetup: [POSTGRES, CLI] }),
        project('e2e', { ...files.e2e, ...BROWSER }),
        project('live', { ...files.live, ...BROWSER, globalSetup: [POSTGRES, APP, CLI] }),
        project('screens', { include: ['e2e/screens/*.test.ts'], ...BROWSER }),
      ],
    },
  };
});
