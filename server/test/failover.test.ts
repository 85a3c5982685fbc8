import { routes } from '@vendor-wallet/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startReplicatedDatabase } from '../../scripts/faults/database.ts';
import { until } from '../../scripts/faults/until.ts';
import { onPostgres } from './support/databases.ts';
import { entriesOf, outcomesOf, startMarket } from './support/market.ts';

test.runIf(onPostgres)(
  'a key is not found in a commit that the standby lacks, and can be used after a failover',
  async () => {
    const database = await startReplicatedDatabase(onTestFinished);
    const market = await startMarket({ env: { DATABASE_URL: database.url, LOG_LEVEL: 'silent' } });
    onTestFinished(market.close);
    const [consumer, merchant] = [
      await market.consumer({ balanceMinor: 2000 }),
      await market.merchant(),
    ];
    const body = {
      merchantId: merchant.profile.id,
      lines: [{ menuItemId: merchant.menu[0].id, quantity: 2 }],
    };
    const pay = () => consumer.call(routes.placeOrder, { key: 'lunch', body });

    database.cutOffStandby();
    const first = outcomesOf([pay()]);
    await until('the order waits for the standby', database.isWaitingForStandby);
    await database.restart('immediate');
    expect(await first).toEqual(['unavailable']);

    let answered = false;
    const lookUp = outcomesOf([
      consumer.call(routes.listOrders, { query: { key: 'lunch' } }),
    ]).finally(() => (answered = true));
    await until(
      'the look-up is answered or waits',
      () => answered || database.isWaitingForStandby(),
    );
    // Nothing tells the look-up's connection of this, so the server has to notice the silence.
    database.killPrimary();
    await database.promoteStandby();
    expect(await lookUp).toEqual(['unavailable']);

    await vi.waitFor(pay, { timeout: 60_000 });
    expect(await entriesOf(consumer)).toEqual([
      ['topup', 2000],
      ['purchase', -900],
    ]);
  },
);
