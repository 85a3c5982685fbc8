import { readFileSync, writeFileSync } from 'node:fs';
import { routes } from '@vendor-wallet/contract';
import { expect, onTestFinished, test } from 'vitest';
import { Client } from '../../scripts/lib/client.ts';
import { newDatabaseEnv, startServe } from './support/cli.ts';
import { balanceOf } from './support/market.ts';
import { newFile, operatorAt } from './support/operator.ts';

test('a backup of a running market restores whole, and only into an empty database', async () => {
  const market = await startServe();
  onTestFinished(() => market.stop());
  const [consumer, merchant] = [
    await market.consumer({ balanceMinor: 2000 }),
    await market.merchant(),
  ];
  const order = await market.order(consumer, merchant, { until: 'ready' });
  const [file, cutShort] = [newFile('backup'), newFile('backup')];
  await operatorAt(market.env).json('backup', file);
  await market.topUp(consumer, 5000);
  await market.stop('SIGKILL');
  expect((await operatorAt(market.env).run('restore', file)).stderr).toContain('Restore into an');
  expect((await operatorAt(market.env).json('user', consumer.email)).wallet.balanceMinor).toBe(
    6100,
  );

  const env = await newDatabaseEnv();
  writeFileSync(cutShort, readFileSync(file).subarray(0, -2000));
  expect(await operatorAt(env).run('restore', cutShort)).toMatchObject({
    code: 1,
    stderr: expect.not.stringContaining('node:internal'),
  });
  expect(await operatorAt(env).json('restore', file)).toMatchObject({ clean: true });

  const restored = await startServe({ env });
  onTestFinished(() => restored.stop());
  const [sameConsumer, sameMerchant] = [consumer, merchant].map(
    ({ tokens }) => new Client(restored.url, tokens),
  );
  await sameMerchant.call(routes.collectOrder, {
    params: { id: order.id },
    body: { code: order.pickupCode },
  });
  expect([await balanceOf(sameConsumer), await balanceOf(sameMerchant)]).toEqual([1100, 900]);
});
