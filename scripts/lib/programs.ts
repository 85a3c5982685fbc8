/** Finds the programs that tests need: by a setting, on the PATH, or where installers put them. */
import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';

/** The path under each of the folders that is set. */
const under = (dirs: (string | undefined)[], path: string) =>
  dirs.flatMap(dir => (dir ? [join(dir, path)] : []));

const onPath = (name: string) => under((process.env.PATH ?? '').split(delimiter), name);

function inWindowsPrograms(path: string): string[] {
  const { env } = process;
  return under([env.ProgramFiles, env['ProgramFiles(x86)'], env.LOCALAPPDATA], path);
}

function firstProgram(files: (string | undefined)[]): string | undefined {
  const endings = process.platform === 'win32' ? ['.exe', ''] : [''];
  return files.flatMap(file => (file ? endings.map(ending => file + ending) : [])).find(existsSync);
}

function newestFirst(dir: string): string[] {
  const versions = existsSync(dir) ? readdirSync(dir) : [];
  return versions
    .sort((a, b) => b.localeCompare(a, 'en', { numeric: true }))
    .map(version => join(dir, version));
}

/** The folder of PostgreSQL's server programs. Debian and Windows keep them off the PATH. */
export function findPostgresBin(): string | undefined {
  const installed = [...inWindowsPrograms('PostgreSQL'), '/usr/lib/postgresql'];
  const initdb = firstProgram([
    ...under([process.env.POSTGRES_BIN], 'initdb'),
    ...onPath('initdb'),
    ...under(installed.flatMap(newestFirst), 'bin/initdb'),
  ]);
  return initdb && dirname(realpathSync(initdb));
}

export const findPgBouncer = (): string | undefined =>
  firstProgram([process.env.PGBOUNCER_PATH, ...onPath('pgbouncer'), '/usr/sbin/pgbouncer']);

/** The full Chromium draws a hidden window for each page, so its headless shell comes first. */
export const findChromium = (): string | undefined =>
  firstProgram([
    process.env.CHROMIUM_PATH,
    ...['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'].flatMap(onPath),
    ...inWindowsPrograms('Google/Chrome/Application/chrome'),
    ...inWindowsPrograms('Microsoft/Edge/Application/msedge'),
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  ]);

export const chromiumOptions = () => ({
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic'],
});
