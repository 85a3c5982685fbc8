/** Takes photos in. An upload waits on disk, so a slow one costs no memory. */
import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MAX_PHOTO_BYTES } from '@vendor-wallet/contract';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../platform/context.ts';
import type { Member } from '../../platform/http/actor.ts';
import { MAX_BODY_BYTES } from '../../platform/http/json-body.ts';
import { Refusal } from '../../platform/refusal.ts';
import { findMerchant, refuseUnlessOwner } from './lookup.ts';
import { badPhoto } from './photo-copies.ts';

/** From its first byte until it is stored. */
const MAX_UNDER_WAY = 32;
const MAX_UNDER_WAY_PER_MERCHANT = 3;

/** The merchant of each upload that this process has under way, by its file. */
const underWay = new Map<string, string>();
// A shutdown does not wait for a stalled upload.
process.once('exit', () => underWay.forEach((_, path) => rmSync(path, { force: true })));

const tooLarge = () => badPhoto(`Choose a photo of at most ${MAX_PHOTO_BYTES / 2 ** 20} MB.`, 413);

const notAPhoto = () => badPhoto('Send the photo as the one file of a multipart form.');

async function saveToDisk(request: FastifyRequest, path: string): Promise<void> {
  // `file` would wait for ever on a request that was cut before it began to listen.
  const part = !request.raw.destroyed && (await request.file().catch(() => undefined));
  if (!part) {
    throw notAPhoto();
  }
  await writeFile(path, part.file, { flag: 'wx', mode: 0o600 }).catch(error => {
    // Only the disk's errors name a system call. Any other is a form that broke off.
    throw error.syscall ? error : notAPhoto();
  });
  if (part.file.truncated) {
    throw tooLarge();
  }
}

/** Reads the body only if its sender owns that merchant, and there is room in the queue. */
export async function withUpload<T>(
  ctx: Context,
  { actor, params, request }: { actor: Member; params: { id: string }; request: FastifyRequest },
  store: (path: string) => Promise<T>,
): Promise<T> {
  const { id } = refuseUnlessOwner(await findMerchant(ctx, { id: params.id }), actor);
  // The form around the file gets the room of an ordinary body.
  if (Number(request.headers['content-length']) > MAX_PHOTO_BYTES + MAX_BODY_BYTES) {
    throw tooLarge();
  }
  const ownCount = [...underWay.values()].filter(other => other === id).length;
  if (underWay.size >= MAX_UNDER_WAY || ownCount >= MAX_UNDER_WAY_PER_MERCHANT) {
    throw new Refusal(
      'unavailable',
      'Many photos are being sent right now. Try again in a moment.',
    );
  }
  const path = join(tmpdir(), `vendor-wallet-upload-${randomUUID()}`);
  underWay.set(path, id);
  try {
    await saveToDisk(request, path);
    return await store(path);
  } finally {
    underWay.delete(path);
    await rm(path, { force: true });
  }
}
