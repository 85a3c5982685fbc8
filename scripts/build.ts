/** Builds whichever parts of the product are missing or out of date. Arguments choose among them. */
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

const run = (command: string, cwd = '.') => execSync(command, { cwd, stdio: ['ignore', 2, 2] });

async function buildServer(): Promise<void> {
  await (await import('./lib/bundle.ts')).bundleServer('server/dist');
  run('tsc -p server/tsconfig.gateway.json');
}

const PARTS = [
  {
    name: 'server',
    output: 'server/dist',
    inputs: ['server/src', 'contract/src', 'scripts/lib/bundle.ts'],
    // The tests and `npm run dev` also bundle into this folder, perhaps from other source.
    isOutputShared: true,
    build: buildServer,
  },
  {
    name: 'gazetteer',
    output: 'server/data',
    inputs: ['scripts/lib/gazetteer.ts', 'server/src/modules/places'],
    build: async () => (await import('./lib/gazetteer.ts')).buildGazetteer(),
  },
  {
    name: 'app',
    output: 'app/dist',
    inputs: ['app/src', 'app/web', 'app/vite.config.mts', 'app/tsconfig.json', 'contract/src'],
    build: () => run('vite build --logLevel error', 'app'),
  },
];

const filesIn = (path: string): string[] =>
  statSync(path).isDirectory()
    ? readdirSync(path).flatMap(name => filesIn(join(path, name)))
    : [path];

function fingerprint(inputs: string[]): string {
  const hash = createHash('sha256');
  for (const file of ['package-lock.json', ...inputs].flatMap(filesIn)) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

mkdirSync('.cache', { recursive: true });
const names = process.argv.slice(2);
const chosen = PARTS.filter(({ name }) => names.length === 0 || names.includes(name));
for (const { name, output, inputs, isOutputShared, build } of chosen) {
  const stamp = join('.cache', `${name}.built`);
  const source = fingerprint(inputs);
  const current = () => source + (isOutputShared ? fingerprint([output]) : '');
  if (!existsSync(output) || !existsSync(stamp) || readFileSync(stamp, 'utf8') !== current()) {
    console.error(`Building the ${name}…`);
    [stamp, output].forEach(path => rmSync(path, { recursive: true, force: true }));
    await build();
    writeFileSync(stamp, current());
  }
}
