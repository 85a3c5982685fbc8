/** Runs every check, or with `--quick` those that are worth the wait between commits. */
import { parseArgs } from 'node:util';
import { CHROMIUM, installMissing, PGBOUNCER, POSTGRES, type Program } from './checks/programs.ts';
import { runSideBySide } from './checks/side-by-side.ts';

const { quick } = parseArgs({ options: { quick: { type: 'boolean' } } }).values;

/** A suite with no project of its own in vitest.config.ts is part of another's. */
const SUITES: { name: string; project?: string; needs?: Program[] }[] = [
  { name: 'contract', project: 'contract' },
  { name: 'server on PGlite', project: 'embedded' },
  { name: 'server on PostgreSQL', project: 'postgres', needs: [POSTGRES] },
  { name: 'server through PgBouncer', needs: [PGBOUNCER] },
  { name: 'app in Chromium', project: 'e2e', needs: [CHROMIUM] },
  { name: 'app in live mode', project: 'live', needs: [CHROMIUM, POSTGRES] },
];

const LINT_WHAT_CHANGED = [
  'eslint --max-warnings 0 --cache --cache-location .cache/eslint .',
  'prettier --check --cache --cache-location .cache/prettier .',
].join(' && ');

installMissing([POSTGRES, PGBOUNCER, CHROMIUM]);
const suites = SUITES.filter(({ needs = [] }) => needs.every(({ find }) => find()));
const projects = suites.flatMap(({ project }) => (project ? ['--project', project] : [])).join(' ');

const build = { name: 'build', command: 'npm run prepare' };
const lint = { name: 'lint', command: quick ? LINT_WHAT_CHANGED : 'npm run lint' };
const types = { name: 'types', command: 'npm run types' };
const boundaries = { name: 'module boundaries', command: 'npm run boundaries', after: types };
// One worker for each phone. More would only compile React Native again.
const jest = {
  name: 'app in Jest',
  command: `npm test --workspace app -- --maxWorkers 2 ${quick ? '--selectProjects ios' : ''}`,
  after: build,
};
// In one run, so that no core idles between one suite's last file and the next one's first.
const vitest = {
  name: suites.flatMap(({ name, project }) => (project ? name : [])).join(', '),
  command: `vitest run ${projects} ${quick ? '--mode quick' : ''}`,
  after: build,
};

const checks = [build, lint, types, boundaries, jest, vitest];
const failed = await runSideBySide(checks);

console.log();
for (const check of checks) {
  console.log(`${failed.includes(check) ? 'FAILED' : 'passed'}    ${check.name}`);
}
for (const { name, needs = [] } of SUITES) {
  for (const { debianPackage, setting } of needs.filter(({ find }) => !find())) {
    const advice = `install ${debianPackage}, or say where it is in ${setting}`;
    console.log(`left out  ${name}: ${advice}`);
  }
}
if (quick) {
  console.log('left out  the slow tests, which `npm test` runs: see docs/testing.md');
}
const incomplete = Boolean(process.env.CI) && suites.length < SUITES.length;
process.exitCode = failed.length > 0 || incomplete ? 1 : 0;
