import { randomUUID } from 'node:crypto';
import { routes } from '@vendor-wallet/contract';
import { expect, onTestFinished, test } from 'vitest';
import { startCardProvider } from '../../../test/support/card-provider.ts';
import { startServe } from '../../../test/support/cli.ts';
import { onPostgres } from '../../../test/support/databases.ts';
import { entriesOf } from '../../../test/support/market.ts';
import { startTopUp } from '../../../test/support/topups.ts';

async function serve(env) {
  const server = await startServe({ env });
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

test('the local gateway keeps a pending intent when the server is killed', async () => {
  const first = await serve();
  const person = await first.consumer();
  await person.call(routes.setGateway, { body: { hold: true } });
  const topUp = await startTopUp(person, 2000);
  await first.stop('SIGKILL');

  person.url = (await serve(first.env)).url;
  expect((await person.call(routes.getWallet)).pendingTopUps).toEqual([topUp]);
  await person.call(routes.setGateway, { body: { hold: false } });
  await expect.poll(() => entriesOf(person), { timeout: 30_000 }).toEqual([['topup', 2000]]);
});

test.runIf(onPostgres)('a key still works after the server was killed at the gateway', async () => {
  const provider = await startCardProvider();
  onTestFinished(provider.close);
  const first = await serve(provider.env);
  const [person, key] = [await first.consumer(), randomUUID()];
  provider.afterCreating = () => first.stop('SIGKILL');
  await expect(startTopUp(person, 2000, key)).rejects.toThrow('fetch failed');

  provider.afterCreating = null;
  person.url = (await serve(first.env)).url;
  provider.webhookUrl = `${person.url}/webhooks/payments`;
  const { id, gatewayIntentId } = await startTopUp(person, 2000, key);
  await provider.pay(gatewayIntentId);
  expect((await person.call(routes.listTopUps)).items).toMatchObject([{ id, status: 'succeeded' }]);
  expect(await entriesOf(person)).toEqual([['topup', 2000]]);
});
