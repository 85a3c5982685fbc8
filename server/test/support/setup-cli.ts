import { mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { bundleServer } from '../../../scripts/lib/bundle.ts';

/** Bundles the command line once, laid out like the package and within reach of node_modules. */
export default async function setUp(project) {
  await mkdir('.cache', { recursive: true });
  const root = await mkdtemp(resolve('.cache/cli-'));
  await bundleServer(join(root, 'server/dist'));
  for (const path of ['server/migrations', 'server/data', 'app']) {
    await symlink(resolve(path), join(root, path), 'junction');
  }
  const scratch = await mkdtemp(join(tmpdir(), 'vendor-wallet-'));
  project.provide('cli', { file: join(root, 'server/dist/cli.js'), scratch });
  return async () => {
    await Promise.all([root, scratch].map(dir => rm(dir, { recursive: true })));
  };
}
