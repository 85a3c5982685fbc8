import { Tinypool } from 'tinypool';
import { PHOTO_WORKER_FILE } from '../../paths.ts';
import { SECOND_MS } from '../../platform/clock.ts';
import { Refusal } from '../../platform/refusal.ts';
import type convert from './photo-worker.ts';

const MAX_MEGAPIXELS = 120;

// Told by their first bytes, so that no other kind of file ever reaches a decoder.
const JPEG_PNG_OR_WEBP = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

/**
 * Photos are decoded in short-lived processes. So a decoder's crash stops no payment, and the memory
 * that it would keep goes back to the system.
 */
const workers = new Tinypool({
  filename: PHOTO_WORKER_FILE,
  runtime: 'child_process',
  serialization: 'advanced',
  execArgv: [],
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 10 * SECOND_MS,
});
// A worker that dies with a photo fails that request. This is one that died idle.
workers.on('error', () => undefined);

export const badPhoto = (message: string, status = 400) =>
  new Refusal('invalid_request', message, { status, errors: [{ field: 'photo', message }] });

export async function copiesOf(upload: Buffer) {
  if (!JPEG_PNG_OR_WEBP.test(upload.toString('hex', 0, 12))) {
    throw badPhoto('Choose a JPEG, PNG or WebP photo.', 415);
  }
  const inWorker: typeof convert = task => workers.run(task);
  const copies = await inWorker({ upload, maxPixels: MAX_MEGAPIXELS * 1e6 });
  if (!copies) {
    throw badPhoto(`This photo is damaged or over ${MAX_MEGAPIXELS} megapixels. Choose another.`);
  }
  return { large: Buffer.from(copies.large), thumb: Buffer.from(copies.thumb) };
}
