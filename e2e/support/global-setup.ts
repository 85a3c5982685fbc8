import { execFileSync } from 'node:child_process';

/** Brings the build that the test servers serve up to date, unless `WEB_DIR` names another. */
export default function buildApp() {
  if (process.env.WEB_DIR) return;
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/build.ts', 'app'], {
    // Vitest sets this to `test`, which would build React for development.
    env: { ...process.env, NODE_ENV: 'production' },
    stdio: 'inherit',
  });
}
