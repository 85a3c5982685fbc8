import { defineConfig } from 'vitest/config';

const SERVER_TESTS = ['server/src/**/*.test.ts', 'server/test/**/*.test.ts'];
const EMBEDDED = 'server/test/support/setup-embedded.ts';
const POSTGRES = 'server/test/support/setup-postgres.ts';
const CLI = 'server/test/support/setup-cli.ts';
const BROWSER = [EMBEDDED, 'e2e/support/global-setup.ts'];
const EACH_BROWSER_FILE = ['e2e/support/each-file.ts'];

const project = (
  name: string,
  include: string[],
  globalSetup: string[] = [],
  setupFiles: string[] = [],
) => ({
  test: {
    name,
    include,
    globalSetup,
    setupFiles,
    // A worker keeps its modules and compiled PGlite between files. Each file has its own database.
    isolate: false,
    testTimeout: 240_000,
    hookTimeout: 120_000,
  },
});

export default defineConfig({
  test: {
    globalSetup: 'server/test/support/setup-built-files.ts',
    maxWorkers: '100%',
    projects: [
      project('contract', ['contract/src/**/*.test.ts']),
      project('embedded', SERVER_TESTS, [EMBEDDED, CLI]),
      project('postgres', SERVER_TESTS, [POSTGRES, CLI]),
      project('e2e', ['e2e/*.test.ts'], [...BROWSER, CLI], EACH_BROWSER_FILE),
      project('screens', ['e2e/screens/*.test.ts'], BROWSER, EACH_BROWSER_FILE),
    ],
  },
});
