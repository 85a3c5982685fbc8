/** Runs every check, after finding or installing the programs that some of them need. */
import { CHROMIUM, installMissing, POSTGRES } from './checks/programs.ts';
import { runSideBySide } from './checks/side-by-side.ts';

const SUITES = [
  { name: 'contract', project: 'contract' },
  { name: 'server on PGlite', project: 'embedded' },
  { name: 'server on PostgreSQL', project: 'postgres', needs: POSTGRES },
  { name: 'app in Chromium', project: 'e2e', needs: CHROMIUM },
];

installMissing([POSTGRES, CHROMIUM]);
const suites = SUITES.filter(({ needs }) => !needs || needs.find());

const build = { name: 'build', command: 'npm run prepare' };
const lint = { name: 'lint', command: 'npm run lint' };
const types = { name: 'types', command: 'npm run types' };
const boundaries = { name: 'module boundaries', command: 'npm run boundaries', after: types };
// One worker for each phone. More would only compile React Native again.
const jest = {
  name: 'app in Jest',
  command: 'npm test --workspace app -- --maxWorkers 2',
  after: build,
};
// In one run, so that no core idles between one suite's last file and the next one's first.
const vitest = {
  name: suites.map(({ name }) => name).join(', '),
  command: `vitest run ${suites.map(({ project }) => `--project ${project}`).join(' ')}`,
  after: build,
};

const checks = [build, types, boundaries, lint, jest, vitest];
const failed = await runSideBySide(checks);

console.log();
for (const check of checks) {
  console.log(`${failed.includes(check) ? 'FAILED' : 'passed'}    ${check.name}`);
}
for (const { name, needs } of SUITES) {
  if (needs && !needs.find()) {
    const advice = `install ${needs.debianPackage}, or say where it is in ${needs.setting}`;
    console.log(`left out  ${name}: ${advice}`);
  }
}
const incomplete = Boolean(process.env.CI) && suites.length < SUITES.length;
process.exitCode = failed.length > 0 || incomplete ? 1 : 0;
