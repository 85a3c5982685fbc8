import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import pg from 'pg';
import { inject } from 'vitest';
import { openEmbedded } from '../../src/platform/database/embedded.ts';

/** PGlite has one connection, so races and second servers need `test.runIf(onPostgres)`. */
export const onPostgres = Boolean(inject('postgresUrl'));

/** The URL of a new, empty database on the throwaway PostgreSQL. */
export async function newPostgresDatabase() {
  const url = new URL(inject('postgresUrl'));
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(url.href);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  url.pathname = name;
  return url.href;
}

export async function newMemoryEngine() {
  const image = inject('embeddedImage');
  return openEmbedded(image ? { loadDataDir: await openAsBlob(image) } : {});
}
