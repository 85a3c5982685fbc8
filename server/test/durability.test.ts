import fs from 'node:fs';
import { routes } from '@vendor-wallet/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openEmbeddedFolder } from '../src/platform/database/embedded.ts';
import { newFolder, runCli, startServe } from './support/cli.ts';
import { onPostgres } from './support/databases.ts';

async function serve(options) {
  const server = await startServe(options);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

test('every acknowledged order survives kill -9', async () => {
  let server = await serve();
  const [consumer, merchant] = [
    await server.consumer({ balanceMinor: 50_000 }),
    await server.merchant({ menu: [{ name: 'Gum', priceMinor: 5 }] }),
  ];
  const acknowledged = [];

  for (const killAfter of [20, 45, 70]) {
    async function orderUntilKilled() {
      while (acknowledged.length < killAfter) {
        const body = {
          merchantId: merchant.profile.id,
          lines: [{ menuItemId: merchant.menu[0].id, quantity: 1 }],
        };
        acknowledged.push(await consumer.call(routes.placeOrder, { body }));
      }
      await server.stop('SIGKILL');
    }
    await Promise.allSettled([1, 2, 3, 4].map(orderUntilKilled));
    server = await serve({ env: server.env });
    consumer.url = server.url;
  }

  expect(acknowledged.length).toBeGreaterThanOrEqual(70);
  for (const order of acknowledged) {
    expect(await consumer.call(routes.getOrder, { params: { id: order.id } })).toEqual(order);
  }
  const { balanceMinor, heldMinor } = await consumer.call(routes.getWallet);
  expect(balanceMinor + heldMinor).toBe(50_000);
});

test.skipIf(onPostgres)(
  'a second process on the same folder is refused, and the first goes on',
  async () => {
    const first = await serve();
    const second = await runCli(['serve', '--sandbox'], { env: first.env });
    expect(second.code).not.toBe(0);
    expect(second.stderr).toContain(
      `The folder ${first.env.DATA_DIR} is in use by another process.`,
    );
    expect(await first.anyone.call(routes.getHealth)).toEqual({ status: 'ok' });
  },
);

// A killed process loses nothing that the system has cached, so only this shows what a power cut would.
test.skipIf(onPostgres)(
  'the embedded database syncs to disk before it acknowledges a commit',
  async () => {
    const { pool, close } = await openEmbeddedFolder(newFolder());
    onTestFinished(close);
    await pool.query('create table marks (n integer)');

    const sync = vi.spyOn(fs, 'fsyncSync');
    onTestFinished(() => sync.mockRestore());
    for (const n of [1, 2, 3]) {
      sync.mockClear();
      await pool.query('insert into marks values ($1)', [n]);
      expect(sync).toHaveBeenCalled();
    }
  },
);

const onDisk = kind => ({
  NODE_OPTIONS: `--import=${new URL('support/imitate-disk.mjs', import.meta.url)}`,
  IMITATE_DISK: kind,
  LOG_LEVEL: 'error',
});

test.skipIf(onPostgres)(
  'the embedded database starts and recovers under the rules of Windows, but ends if a disk fails',
  async () => {
    const first = await serve({ env: onDisk('windows') });
    const consumer = await first.consumer({ balanceMinor: 2000 });
    await first.stop('SIGKILL');
    const second = await serve({ env: first.env });
    consumer.url = second.url;
    expect(await consumer.call(routes.getWallet)).toMatchObject({ balanceMinor: 2000 });
    expect(await second.stop('SIGKILL')).toMatchObject({ stderr: '' });

    for (const kind of ['broken-folders', 'forbidden-files']) {
      await expect(serve({ env: { ...first.env, ...onDisk(kind) } })).rejects.toThrow(
        'Ended with code 1: The embedded database cannot write to DATA_DIR.',
      );
    }
  },
);
