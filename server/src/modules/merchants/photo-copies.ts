import { Tinypool } from 'tinypool';
import { PHOTO_WORKER_FILE } from '../../paths.ts';
import { SECOND_MS } from '../../platform/clock.ts';
import { Refusal } from '../../platform/refusal.ts';
import type { default as convert, PhotoFault } from './photo-worker.ts';

/** A picture's bytes, or the path of its file. */
export type Upload = Buffer | string;

/**
 * Photos are decoded one at a time, in a short-lived process. So a decoder's crash stops no payment,
 * and the memory that it would keep goes back to the system.
 */
const workers = new Tinypool({
  filename: PHOTO_WORKER_FILE,
  runtime: 'child_process',
  serialization: 'advanced',
  execArgv: [],
  // Left alone, glibc keeps large blocks that were freed, and the process doubles in size.
  env: { MALLOC_MMAP_THRESHOLD_: '65536' },
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 10 * SECOND_MS,
});
// A worker that dies with a photo fails that request. This is one that died idle.
workers.on('error', () => undefined);

export const badPhoto = (message: string, status = 400) =>
  new Refusal('invalid_request', message, { status, errors: [{ field: 'photo', message }] });

const FAULTS: Record<PhotoFault, Parameters<typeof badPhoto>> = {
  wrong_kind: ['Choose a JPEG, PNG or WebP photo.', 415],
  too_many_pixels: ['This photo has too many pixels. Choose a smaller copy of it.'],
  damaged: ['This photo is damaged. Choose another.'],
};

export async function copiesOf(upload: Upload) {
  const inWorker: typeof convert = task => workers.run(task);
  const copies = await inWorker(upload);
  if (typeof copies === 'string') {
    throw badPhoto(...FAULTS[copies]);
  }
  return { large: Buffer.from(copies.large), thumb: Buffer.from(copies.thumb) };
}
