import { describe, expect, test } from 'vitest';
import { onPostgres } from '../../../test/support/databases.ts';
import { outcomesOf } from '../../../test/support/market.ts';
import { refundMarket } from '../../../test/support/order-refunds.ts';

describe.runIf(onPostgres).each(['off', 'on'])('races, with standing approval %s', setting => {
  const { trade } = refundMarket({ GRANT_REFUND_REQUESTS: setting });

  /** Either may start first. */
  const race = async (round, one, other) =>
    round % 2 ? outcomesOf([one(), other()]) : (await outcomesOf([other(), one()])).reverse();

  test('against collecting: the food or the money, never both', async () => {
    for (let round = 0; round < 8; round++) {
      const { ask, collect, operate, balances } = await trade('ready');
      const outcomes = await race(round, () => ask({ expectedCollected: false }), collect);
      if (outcomes[0] === 'ok') await operate('refund');
      expect([outcomes, await balances()]).toBeOneOf([
        [
          ['ok', 'invalid_state'],
          [1350, 0],
        ],
        [
          ['invalid_state', 'ok'],
          [0, 1350],
        ],
      ]);
    }
  });

  test('against ready: a customer turns the rest down, or it is ready', async () => {
    for (let round = 0; round < 8; round++) {
      const { takeOneOff, turnDown, ready } = await trade('accepted');
      await takeOneOff();
      expect((await race(round, turnDown, ready)).toSorted()).toEqual(['invalid_state', 'ok']);
    }
  });

  test('against taking off: the request is for what is left', async () => {
    for (let round = 0; round < 8; round++) {
      const { ask, takeOneOff, operate, read, balances } = await trade('accepted');
      const [asked, takenOff] = await race(round, ask, takeOneOff);
      expect([asked, takenOff, (await read()).refundRequest.amountMinor]).toBeOneOf([
        ['ok', 'ok', 900],
        ['ok', 'invalid_state', 1350],
      ]);
      await operate('refund');
      expect(await balances()).toEqual([1350, 0]);
    }
  });
});
