import { defineConfig, type TestUserConfig } from 'vitest/config';
import { findPostgresBin } from './scripts/lib/programs.ts';

const EMBEDDED = 'server/test/support/setup-embedded.ts';
const POSTGRES = 'server/test/support/setup-postgres.ts';
const CLI = 'server/test/support/setup-cli.ts';
const BROWSER = {
  globalSetup: [EMBEDDED, 'e2e/support/global-setup.ts', CLI],
  setupFiles: 'e2e/support/each-file.ts',
};

const SERVER = { include: ['server/{src,test}/**/*.test.ts'] };
const ALL_FILES = { embedded: SERVER, postgres: SERVER, e2e: { include: ['e2e/*.test.ts'] } };

/** Leaves out the files that start many processes, or try thousands of cases. */
const QUICK_SERVER = {
  ...SERVER,
  exclude: [
    '**/operator-{bank,cli,orders}.test.ts',
    '**/{backup,calendar,crash,demo,durability,failover,live-mode,simulation}.test.ts',
    '**/*.property.test.ts',
  ],
};
const QUICK_FILES = {
  embedded: findPostgresBin() ? { include: ['server/test/platform.test.ts'] } : QUICK_SERVER,
  postgres: QUICK_SERVER,
  e2e: { include: ['e2e/story.test.ts'] },
};

const project = (name: string, options: TestUserConfig) => ({
  test: {
    name,
    // A worker keeps its modules and compiled PGlite between files. Each file has its own database.
    isolate: false,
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
      projects: [
        project('contract', { include: ['contract/src/**/*.test.ts'] }),
        project('embedded', { ...files.embedded, globalSetup: [EMBEDDED, CLI] }),
        project('postgres', { ...files.postgres, globalSetup: [POSTGRES, CLI] }),
        project('e2e', { ...files.e2e, ...BROWSER }),
        project('screens', { include: ['e2e/screens/*.test.ts'], ...BROWSER }),
      ],
    },
  };
});
