import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { balanceOf, sharedMarket } from '../../../test/support/market.ts';
import { authenticate } from '../identity/index.ts';
import { placeOrder } from './place.ts';

const market = sharedMarket({ at: '2030-03-04T18:00:00Z' });

/** Past HTTP, so that the checkouts are certain to share their statements. */
async function payTogether(checkouts) {
  const consumers = await Promise.all(
    checkouts.map(([consumer]) => authenticate(market.ctx, consumer.tokens.sessionToken)),
  );
  return Promise.all(
    checkouts.map(([, { profile, menu }, key], index) => {
      const request = { merchantId: profile.id, lines: [{ menuItemId: menu[0].id, quantity: 2 }] };
      return placeOrder(market.ctx, { consumer: consumers[index], key, request }).catch(
        error => error.problem?.code ?? error,
      );
    }),
  );
}

test('tokens shown together each get their own answer', async () => {
  const [one, two] = [await market.consumer(), await market.consumer()];
  const tokens = [
    two.tokens.sessionToken,
    'made-up',
    one.tokens.sessionToken,
    two.tokens.sessionToken,
  ];
  const bearers = await Promise.all(tokens.map(token => authenticate(market.ctx, token)));
  expect(bearers.map(bearer => bearer?.userId)).toEqual([
    two.user.id,
    undefined,
    one.user.id,
    two.user.id,
  ]);
});

test('a repeated key among orders written together pays once, and the history adds up', async () => {
  const [consumer, merchant] = [
    await market.consumer({ balanceMinor: 5000 }),
    await market.merchant(),
  ];
  const [first, again, second] = await payTogether(
    ['a', 'a', 'b'].map(key => [consumer, merchant, key]),
  );
  expect(again.id).toBe(first.id);
  expect(second.ticket).toBeGreaterThan(first.ticket);
  const { items } = await consumer.call(routes.listEntries);
  expect(items.map(entry => entry.balanceAfterMinor)).toEqual([3200, 4100, 5000]);
});

test('one refusal spoils none of the orders beside it', async () => {
  const [rich, short] = [
    await market.consumer({ balanceMinor: 5000 }),
    await market.consumer({ balanceMinor: 500 }),
  ];
  const [tacos, soup, shut] = [
    await market.merchant(),
    await market.merchant({ menu: [{ name: 'Soup', priceMinor: 100 }] }),
    await market.merchant({ isOpen: false }),
  ];
  expect(
    await payTogether([
      [rich, tacos, 'a'],
      [short, tacos, 'b'],
      [rich, shut, 'c'],
      [short, soup, 'd'],
    ]),
  ).toMatchObject([
    { consumerId: rich.user.id, totalMinor: 900 },
    'insufficient_balance',
    'closed',
    { consumerId: short.user.id, totalMinor: 200 },
  ]);
  expect([await balanceOf(rich), await balanceOf(short)]).toEqual([4100, 300]);
});

test('a crowd that pays from the same few wallets in every order spends exactly what they hold', async () => {
  const consumers = await Promise.all(
    [1, 2, 3, 4, 5].map(() => market.consumer({ balanceMinor: 18_100 })),
  );
  const merchant = await market.merchant();
  const outcomes = await payTogether(
    Array.from({ length: 125 }, (_, n) => [consumers[n % 5], merchant, `k${n}`]),
  );
  expect(outcomes.filter(outcome => !outcome.id)).toEqual(Array(25).fill('insufficient_balance'));
  expect(await Promise.all(consumers.map(balanceOf))).toEqual(Array(5).fill(100));
});
