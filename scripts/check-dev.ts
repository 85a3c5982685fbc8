/** Runs `npm run dev`'s loop on a copy of the source, and saves good and bad files into it. */
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { observe } from './lib/cli.ts';
import { runTidily, type Defer } from './lib/tidy.ts';

const PATIENCE_MS = 300_000;
const COPIED = [
  'package.json',
  'scripts',
  'server/src',
  'server/migrations',
  'server/data',
  'app/package.json',
  'app/vite.config.mts',
  'app/web',
];

async function check(defer: Defer, cwd: string): Promise<void> {
  const file = join(cwd, 'server/src/server.ts');
  const source = readFileSync(file, 'utf8');
  const saveWith = (line: string) => writeFileSync(file, source + line);

  saveWith('const = ;');
  const env = { PATH: process.env.PATH, PORT: '0', DEMO_DATA: 'off' };
  const dev = observe(spawn(process.execPath, ['--import', 'tsx', 'scripts/dev.ts'], { cwd, env }));
  defer(() => dev.stop('SIGINT'));
  void sleep(PATIENCE_MS).then(() =>
    assert.fail(`It hangs:\n${dev.output.stdout}${dev.output.stderr}`),
  );
  const [, url = ''] = await dev.printed(/Open (http\S+) /);
  await dev.printed(/does not compile/);
  for (const path of ['', 'app/orders/1']) {
    const page = await (await fetch(url + path)).text();
    assert.match(page, /@react-refresh/);
    assert.match(page, /src="\/main.ts/);
  }

  saveWith("throw new Error('A crash at start');");
  await dev.printed(/The server has ended/);

  for (const mark of ['First good save', 'Second good save']) {
    saveWith(`console.log('${mark}');`);
    await dev.printed(new RegExp(mark));
    assert.deepEqual(await (await fetch(`${url}health`)).json(), { status: 'ok' });
  }

  // Every server process holds its output open, so this also waits for all of those to end.
  await dev.stop('SIGINT');
}

await runTidily(async defer => {
  // Inside the checkout, so that the copy finds node_modules.
  mkdirSync('.cache', { recursive: true });
  const copy = mkdtempSync(resolve('.cache/dev-'));
  defer(() => rmSync(copy, { recursive: true }));
  COPIED.forEach(path => cpSync(path, join(copy, path), { recursive: true }));
  // An empty app spares Vite from preparing the libraries.
  writeFileSync(join(copy, 'app/web/main.ts'), '');
  await check(defer, copy);
  console.log('dev: outlives a syntax error and a crash, restarts on a save, and stops cleanly.');
});
