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

const openImage = async file => openEmbedded(file ? { loadDataDir: await openAsBlob(file) } : {});

/** A new, empty PGlite in memory. */
export const newMemoryEngine = () => openImage(inject('embedded')?.emptyImage);

/** A new PGlite in memory that has been through the migrations. */
export const newMigratedEngine = () => openImage(inject('embedded')?.migratedImage);
