import { spawn } from 'node:child_process';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { observe } from '../../../scripts/lib/cli.ts';
import { freePort, unprivileged, unprivilegedFolder } from '../../../scripts/lib/postgres.ts';
import { findPgBouncer } from '../../../scripts/lib/programs.ts';

/**
 * A real PgBouncer in front of a database, for one test. Gives the URL that leads through it. Only
 * addresses and sign-in are set, so it is in session mode and ignores no start-up parameter.
 */
export async function behindPgBouncer(databaseUrl) {
  const program = findPgBouncer();
  if (!program) {
    throw new Error('PgBouncer is not installed. Install it, or set PGBOUNCER_PATH.');
  }
  const [url, port, dir] = [new URL(databaseUrl), await freePort(), unprivilegedFolder()];
  const settings = [
    '[databases]',
    `* = host=${url.hostname} port=${url.port} user=${url.username}`,
    '[pgbouncer]',
    'listen_addr = 127.0.0.1',
    `listen_port = ${port}`,
    'unix_socket_dir =',
    'auth_type = any',
  ];
  writeFileSync(join(dir, 'pgbouncer.ini'), settings.join('\n'));
  const pooler = observe(spawn(program, ['pgbouncer.ini'], { cwd: dir, ...unprivileged() }));
  onTestFinished(async () => {
    await pooler.stop('SIGKILL');
    rmSync(dir, { recursive: true });
  });
  await pooler.printed(/process up/);
  url.port = port;
  return url.href;
}
