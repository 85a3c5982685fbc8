/** A throwaway PostgreSQL on loopback, for tests, benchmarks and fault runs. */
import { execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { findPostgresBin } from './programs.ts';

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** PostgreSQL and PgBouncer refuse to run as root. */
export function unprivileged(): { uid: number; gid: number } | undefined {
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return process.getuid?.() === 0 ? { uid: id('-u'), gid: id('-g') } : undefined;
}

/** A new temporary folder that belongs to the user whom they run as. */
export function unprivilegedFolder(): string {
  const dir = mkdtempSync(join(tmpdir(), 'vendor-wallet-pg-'));
  const owner = unprivileged();
  if (owner) {
    chownSync(dir, owner.uid, owner.gid);
  }
  return dir;
}

/** On Windows, Node.js adds `.exe` as it starts the program. */
function pathOf(tool: string): string {
  const bin = findPostgresBin();
  if (!bin) {
    throw new Error(
      'PostgreSQL is not installed. Install it, or set POSTGRES_BIN to its bin folder.',
    );
  }
  return join(bin, tool);
}

const toolOptions = () => ({ cwd: tmpdir(), ...unprivileged() });

/** Runs one of PostgreSQL's programs, such as `pg_ctl` or `pgbench`, and gives what it printed. */
export async function runPostgresTool(tool: string, args: string[]): Promise<string> {
  return (await promisify(execFile)(pathOf(tool), args, toolOptions())).stdout;
}

async function startOn(dir: string, settings: Record<string, string | number>): Promise<void> {
  const log = join(dir, 'log');
  // pg_ctl passes these through a shell, and cmd.exe knows only double quotes.
  const flags = Object.entries(settings).map(([name, value]) => `-c "${name}=${value}"`);
  const args = ['start', '-D', dir, '-l', log, '-o', flags.join(' ')];
  // No pipes, because on Windows the server inherits them and holds them open for as long as it runs.
  const starting = spawn(pathOf('pg_ctl'), args, { ...toolOptions(), stdio: 'ignore' });
  const [code] = await once(starting, 'exit');
  if (code !== 0) {
    throw new Error(`PostgreSQL did not start. ${existsSync(log) ? readFileSync(log) : ''}`);
  }
}

export interface Cluster {
  dir: string;
  port: number;
  url(database?: string): string;
  start(): Promise<void>;
  /** Stops it and deletes its files. */
  remove(): Promise<void>;
}

const initdb = (dir: string) =>
  runPostgresTool('initdb', [
    '-D',
    dir,
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  ]);

/** Starts a cluster with the given settings, on a folder that `fill` lays out. */
export async function startPostgres(
  settings: Record<string, string> = {},
  fill: (dir: string) => Promise<unknown> = initdb,
): Promise<Cluster> {
  const dir = unprivilegedFolder();
  await fill(dir).catch(error => {
    rmSync(dir, { recursive: true, force: true });
    throw error;
  });
  const port = await freePort();
  const all = { port, listen_addresses: '127.0.0.1', unix_socket_directories: '', ...settings };
  const cluster: Cluster = {
    dir,
    port,
    url: (database = 'postgres') => `postgres://postgres@127.0.0.1:${port}/${database}`,
    start: () => startOn(dir, all),
    async remove() {
      // It may be down already: fault runs kill it.
      await runPostgresTool('pg_ctl', ['stop', '-D', dir, '-m', 'immediate']).catch(
        () => undefined,
      );
      rmSync(dir, { recursive: true, force: true });
    },
  };
  await cluster.start().catch(async error => {
    await cluster.remove();
    throw error;
  });
  return cluster;
}
