import { routes } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { sharedMarket } from '../../../../test/support/market.ts';
import { legsOf, post } from '../../ledger/index.ts';
import { perform } from './perform.ts';

const market = sharedMarket();

test('a change shows exactly the entries that it leaves, also those made under a savepoint', async () => {
  const consumer = await market.consumer({ balanceMinor: 2000 });
  const { id: walletId } = await consumer.call(routes.getWallet);
  const gift = amountMinor => ({
    name: `gift:${amountMinor}`,
    type: 'refund',
    legs: legsOf(amountMinor, { from: { account: 'losses' }, to: { walletId } }),
  });
  const change = async tx => ({
    subject: 'gifts',
    async apply() {
      await post(tx, [gift(1)]);
      for (const [amountMinor, ending] of [
        [20, 'release'],
        [300, 'rollback to'],
      ]) {
        await sql`savepoint attempt`.execute(tx.db);
        await post(tx, [gift(amountMinor)]);
        await sql.raw(`${ending} savepoint attempt`).execute(tx.db);
      }
      return 'Give gifts.';
    },
  });

  const { entries } = await perform(market.ctx, 'gift', change, { reason: 'A test', by: 'test' });
  expect(entries.map(entry => entry.balanceAfterMinor)).toEqual([2001, 2021]);
});
