const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const { createInterface } = require('node:readline');

const SERVE = ['--import', 'tsx', 'server/src/cli/main.ts', 'serve', '--sandbox'];

/** Starts the real sandbox server, on a new database. */
exports.startSandbox = async () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'vendor-wallet-jest-'));
  const server = spawn(process.execPath, SERVE, {
    cwd: join(__dirname, '../..'),
    env: { PORT: '0', DATA_DIR: dataDir, DEMO_DATA: 'off', RATE_LIMITS: 'off', LOG_LEVEL: 'error' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(server, 'exit').then(() => rmSync(dataDir, { recursive: true }));
  const stop = () => {
    server.kill('SIGKILL');
    return ended;
  };

  for await (const line of createInterface({ input: server.stdout })) {
    const url = /running at (http\S+)/.exec(line)?.[1];
    if (url) return { url, stop };
  }
  throw new Error('The server ended before it was ready.');
};
