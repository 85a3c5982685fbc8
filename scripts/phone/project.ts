/** The phone project's folders, and the tools that run in it. */
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '../..');
export const APP = join(ROOT, 'app');
export const MODULES = join(ROOT, 'node_modules');
export const SERVER_URL = 'https://wallet.example';
export const REACT_NATIVE = 'react-native/cli.js';

export type Platform = 'android' | 'ios';

export const readInApp = (...path: string[]) => readFileSync(join(APP, ...path), 'utf8');

export function run(script: string, ...args: string[]): string {
  return execFileSync(process.execPath, [join(MODULES, script), ...args], {
    cwd: APP,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      EXPO_PUBLIC_SERVER_URL: SERVER_URL,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
}

/** The text of every file under a folder whose path matches, as one. */
export function sourceIn(folder: string, paths: RegExp): string {
  if (!existsSync(folder)) return '';
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name))
    .filter(file => paths.test(file))
    .map(file => readFileSync(file, 'utf8'))
    .join('\n');
}

/** The first group of each match, once. */
export const namesIn = (text: string, pattern: RegExp) =>
  new Set([...text.matchAll(pattern)].map(([, name]) => String(name)));
