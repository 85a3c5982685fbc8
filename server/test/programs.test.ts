import { mkdirSync, realpathSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { beforeEach, expect, test, vi } from 'vitest';
import { findChromium, findPgBouncer, findPostgresBin } from '../../scripts/lib/programs.ts';
import { newFolder } from './support/cli.ts';

let drive;

beforeEach(() => {
  drive = realpathSync(newFolder());
  for (const setting of ['POSTGRES_BIN', 'CHROMIUM_PATH', 'PGBOUNCER_PATH']) {
    vi.stubEnv(setting, undefined);
  }
  vi.stubEnv('PATH', join(drive, 'tools'));
  vi.stubEnv('ProgramFiles', join(drive, 'Program Files'));
  const platform = vi.spyOn(process, 'platform', 'get').mockReturnValue('win32');
  return () => {
    platform.mockRestore();
    vi.unstubAllEnvs();
  };
});

function install(path) {
  const file = join(drive, path);
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, '');
  return file;
}

test('on Windows, programs on the PATH are found with the ending .exe', () => {
  const installed = [
    dirname(install('tools/initdb.exe')),
    install('tools/chromium.exe'),
    install('tools/pgbouncer.exe'),
  ];
  expect([findPostgresBin(), findChromium(), findPgBouncer()]).toEqual(installed);
});

test('the newest PostgreSQL and Chrome are found where Windows installs them', () => {
  install('Program Files/PostgreSQL/9.6/bin/initdb.exe');
  const installed = [
    dirname(install('Program Files/PostgreSQL/17/bin/initdb.exe')),
    install('Program Files/Google/Chrome/Application/chrome.exe'),
  ];
  expect([findPostgresBin(), findChromium()]).toEqual(installed);
});
