import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';

const pathDirs = () => (process.env.PATH ?? '').split(delimiter);

/** The folder of PostgreSQL's server programs. Debian keeps them off the PATH. */
export function findPostgresBin(): string | undefined {
  const debian = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES).reverse() : [];
  const initdb = [
    process.env.POSTGRES_BIN ?? '',
    ...pathDirs(),
    ...debian.map(major => join(DEBIAN_POSTGRES, major, 'bin')),
  ]
    .map(dir => join(dir, 'initdb'))
    .find(existsSync);
  return initdb && dirname(realpathSync(initdb));
}

export function findChromium(): string | undefined {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].flatMap(name =>
    pathDirs().map(dir => join(dir, name)),
  );
  return [
    process.env.CHROMIUM_PATH,
    ...onPath,
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  ].find(file => file && existsSync(file));
}

export const chromiumOptions = () => ({
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic'],
});
