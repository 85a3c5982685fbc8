import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Builds the app for the browser, unless `WEB_DIR` names a build. The test servers serve it. */
export default function buildApp() {
  if (process.env.WEB_DIR) return;
  const outDir = mkdtempSync(join(tmpdir(), 'vendor-wallet-web-'));
  execFileSync('npx', ['vite', 'build', '--outDir', outDir, '--logLevel', 'error'], {
    cwd: new URL('../../app', import.meta.url),
    // Vitest sets this to `test`, which would build React for development.
    env: { ...process.env, NODE_ENV: 'production' },
    stdio: 'inherit',
  });
  process.env.WEB_DIR = outDir;
  return () => rmSync(outDir, { recursive: true });
}
