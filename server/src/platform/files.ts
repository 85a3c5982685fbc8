import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, renameSync } from 'node:fs';
import { access, constants, open, readdir, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { Refusal } from './refusal.ts';

type Fill = (draft: string) => Promise<unknown>;

const DRAFT_ENDING = /\.[\da-f]{8}\.partial$/;

const DISK_FAULTS: Record<string, string> = {
  ENOSPC: 'The disk is full',
  EDQUOT: 'Your disk quota is used up',
  EFBIG: 'The system allows no file so large',
};

export async function refuseUnlessNew(file: string): Promise<void> {
  if (existsSync(file)) {
    throw new Refusal('invalid_request', `${file} exists already. Choose another name.`);
  }
  await access(dirname(file), constants.W_OK).catch(() => {
    throw new Refusal('invalid_request', `The folder ${dirname(file)} is missing or not writable.`);
  });
}

const removeAll = (files: string[]) => Promise.all(files.map(file => rm(file, { force: true })));

/** Those that a power cut left of an earlier try. */
async function removeOldDrafts(file: string): Promise<void> {
  const names = await readdir(dirname(file)).catch(() => []);
  const drafts = names.filter(
    name => DRAFT_ENDING.test(name) && name.replace(DRAFT_ENDING, '') === basename(file),
  );
  await removeAll(drafts.map(name => join(dirname(file), name)));
}

const JANITOR = `process.stdin.resume().on('close', () =>
  process.argv.slice(1).forEach(draft => fs.rmSync(draft, { force: true })))`;

/** A killed process cannot tidy up. So another does, which sees its input close when this one ends. */
async function startJanitor(drafts: string[]) {
  const janitor = spawn(process.execPath, ['--eval', JANITOR, '--', ...drafts], {
    detached: true,
    env: {},
    stdio: ['pipe', 'ignore', 'ignore'],
    windowsHide: true,
  });
  await once(janitor, 'spawn');
  return janitor;
}

async function fillDraft(draft: string, fill: Fill): Promise<void> {
  const handle = await open(draft, 'wx', 0o600);
  try {
    await fill(draft);
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** The files appear whole and synced, or none of them does. Only their owner can read them. */
async function writeNewFiles(wanted: [file: string, fill: Fill][]): Promise<void> {
  const ending = `.${randomUUID().slice(0, 8)}.partial`;
  const files = wanted.map(([file]) => file);
  const drafts = files.map(file => file + ending);
  await Promise.all(files.map(refuseUnlessNew));
  await Promise.all(files.map(removeOldDrafts));
  const janitor = await startJanitor(drafts);
  const placed: string[] = [];
  try {
    for (const [file, fill] of wanted) {
      await fillDraft(file + ending, fill);
    }
    await Promise.all(files.map(refuseUnlessNew));
    for (const file of files) {
      renameSync(file + ending, file);
      placed.push(file);
    }
  } catch (error) {
    await removeAll([...drafts, ...placed]);
    const fault = DISK_FAULTS[String((error as NodeJS.ErrnoException).code)];
    throw fault
      ? new Refusal('invalid_state', `${fault}, so nothing was written to ${files.join(' or ')}.`)
      : error;
  } finally {
    janitor.kill();
  }
}

export const writeNewFile = (file: string, fill: Fill): Promise<void> =>
  writeNewFiles([[file, fill]]);

export const writeNewTexts = (
  texts: [file: string, text: AsyncIterable<string>][],
): Promise<void> =>
  writeNewFiles(texts.map(([file, text]) => [file, draft => writeFile(draft, text)]));
