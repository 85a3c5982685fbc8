import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openEmbedded } from '../../src/platform/database/embedded.ts';

/** Runs initdb once, so that each test server only has to unpack the result. */
export default async function setUp(project) {
  const dir = await mkdtemp(join(tmpdir(), 'vendor-wallet-test-'));
  const engine = await openEmbedded();
  const image = await engine.embedded.dumpDataDir('none');
  await engine.close();
  await writeFile(join(dir, 'empty.tar'), image.stream());
  project.provide('embeddedImage', join(dir, 'empty.tar'));
  return () => rm(dir, { recursive: true });
}
