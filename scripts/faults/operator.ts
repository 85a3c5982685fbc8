import assert from 'node:assert/strict';
import { launchCli } from '../lib/cli.ts';
import type { Cluster } from '../lib/postgres.ts';

/** Runs one of the operator's commands, which must succeed. */
export async function operate(cluster: Cluster, ...args: string[]): Promise<void> {
  const env = { DATABASE_URL: cluster.url(), USER: 'operator' };
  const { code, stdout, stderr } = await launchCli(args, { env }).ended;
  assert.equal(code, 0, `vendor-wallet ${args[0]} failed:\n${stdout}${stderr}`);
}
