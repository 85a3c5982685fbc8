/**
 * A keyed request stores its key on the record that it makes, under a unique index with the owner.
 * The key therefore commits with the money or not at all, and a refusal never uses it up.
 */
import { sha256 } from './crypto.ts';
import { Refusal } from './refusal.ts';

/** Takes a parsed body, whose field order is the schema's and not the sender's. */
export const hashRequest = (body: object): Buffer => sha256(JSON.stringify(body));

/** The record that this key already made, provided that it was made from the same body. */
export function replay<T extends { requestHash: Buffer }>(record: T, requestHash: Buffer): T {
  if (!record.requestHash.equals(requestHash)) {
    throw new Refusal('idempotency_mismatch');
  }
  return record;
}
