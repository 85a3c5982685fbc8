import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { access, constants, open, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { Refusal } from './refusal.ts';

export async function refuseUnlessNew(file: string): Promise<void> {
  if (existsSync(file)) {
    throw new Refusal('invalid_request', `${file} exists already. Choose another name.`);
  }
  await access(dirname(file), constants.W_OK).catch(() => {
    throw new Refusal('invalid_request', `The folder ${dirname(file)} is missing or not writable.`);
  });
}

/** The file appears whole and synced, or not at all. Only its owner can read it. */
export async function writeNewFile(file: string, fill: (draft: string) => Promise<unknown>) {
  await refuseUnlessNew(file);
  const draft = `${file}.${randomUUID().slice(0, 8)}.partial`;
  const handle = await open(draft, 'wx', 0o600);
  try {
    await fill(draft);
    await handle.sync();
    await rename(draft, file);
  } finally {
    await handle.close();
    await rm(draft, { force: true });
  }
}
