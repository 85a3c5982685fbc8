/** A file that holds account numbers appears whole or not at all, whatever happens to its writer. */
import { spawn } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { describe, expect, inject, test, vi } from 'vitest';
import { observe } from '../../scripts/lib/cli.ts';
import { writeNewTexts } from '../src/platform/files.ts';
import { ACH_SETTINGS, bankDesk } from './support/bank-files.ts';
import { onPostgres } from './support/databases.ts';
import { newFile } from './support/operator.ts';

const namesBeside = file => readdirSync(dirname(file));

async function* text(then = () => {}) {
  yield 'Account numbers';
  then();
}

test.each(['SIGINT', 'SIGTERM', 'SIGKILL'])('no draft outlives %s', async signal => {
  const file = newFile('bank.csv');
  const program = `
    import { writeNewTexts } from '${new URL('../src/platform/files.ts', import.meta.url)}';
    async function* stalling() {
      yield 'Account numbers';
      console.log('Half done');
      await new Promise(() => setInterval(() => {}, 1000));
    }
    await writeNewTexts([[process.argv[1], stalling()]]);`;
  const args = ['--import', 'tsx', '--input-type=module', '--eval', program, file];
  const writer = observe(spawn(process.execPath, args, { detached: true }));
  await writer.printed(/Half done/);
  expect(namesBeside(file)).toEqual([expect.stringMatching(/\.partial$/)]);

  // To its whole group, as a terminal sends Ctrl-C.
  process.kill(-writer.child.pid, signal);
  await vi.waitFor(() => expect(namesBeside(file)).toEqual([]), { timeout: 20_000 });
});

test('a draft that a power cut left goes with the next try', async () => {
  const file = newFile('bank.csv');
  writeFileSync(`${file}.0123abcd.partial`, 'Account numbers');
  await writeNewTexts([[file, text()]]);
  expect(namesBeside(file)).toEqual(['bank.csv']);
});

test('of two files, neither appears if the second fails or its name is taken meanwhile', async () => {
  const file = newFile('first');
  const write = then =>
    writeNewTexts([
      [file, text()],
      [`${file}-second`, text(then)],
    ]);

  await expect(write(() => JSON.parse('broken'))).rejects.toThrow(SyntaxError);
  expect(namesBeside(file)).toEqual([]);
  await expect(write(() => writeFileSync(`${file}-second`, ''))).rejects.toThrow('exists already');
  expect(namesBeside(file)).toEqual(['first-second']);
});

// The embedded database would meet the limit before the file does.
describe.runIf(onPostgres)('with no room for it', () => {
  const desk = bankDesk(ACH_SETTINGS);

  test.each(['csv', 'nacha'])(
    'a %s file leaves nothing behind, and its batch is not confirmed',
    async format => {
      for (let count = 0; count < 20; count++) {
        await desk.wait('payout', 100);
      }
      const file = newFile('bank');
      const command = [
        process.execPath,
        inject('cli').file,
        'bank',
        'export',
        file,
        `--format=${format}`,
        '--reason=Daily run',
        '--yes',
      ];
      const limited = ['-c', 'ulimit -f 1 && exec "$@"', 'sh', ...command];
      const env = { ...ACH_SETTINGS, DATABASE_URL: desk.env.DATABASE_URL };
      const { code, stderr } = await observe(spawn('/bin/sh', limited, { env })).ended;

      expect({ code, stderr }).toEqual({
        code: 1,
        stderr: expect.stringMatching(/so nothing was written to .* Run "bank reprint 1 <file>"/),
      });
      expect(namesBeside(file)).toEqual([]);
      await expect(desk.bank('confirm', { subject: '1' })).rejects.toThrow('never finished');
      await desk.bank('reprint', { subject: '1', file, format });
      expect(await desk.bank('confirm', { subject: '1' })).toMatchObject({ outcome: 'done' });
    },
  );
});
