import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openEmbedded, openEmbeddedFolder } from '../../src/platform/database/embedded.ts';
import { queryBuilder } from '../../src/platform/database/index.ts';
import { migrate } from '../../src/platform/database/migrate.ts';

/** Runs initdb and the migrations once for all projects, so that a test server only takes a copy. */
export default async function setUp({ vitest }) {
  if (vitest.getProvidedContext().embedded) return;
  const dir = await mkdtemp(join(tmpdir(), 'vendor-wallet-test-'));
  const made = {
    emptyImage: join(dir, 'empty.tar'),
    migratedImage: join(dir, 'migrated.tar'),
    migratedFolder: join(dir, 'migrated'),
  };

  const engine = await openEmbedded();
  const empty = await engine.embedded.dumpDataDir('none');
  await migrate(queryBuilder(engine));
  // Otherwise each copy would replay the migrations from the write-ahead log.
  await engine.pool.query('checkpoint');
  const migrated = await engine.embedded.dumpDataDir('none');
  await engine.close();

  await writeFile(made.emptyImage, empty.stream());
  await writeFile(made.migratedImage, migrated.stream());
  await (await openEmbeddedFolder(made.migratedFolder, migrated)).close();
  vitest.provide('embedded', made);
  return () => rm(dir, { recursive: true });
}
