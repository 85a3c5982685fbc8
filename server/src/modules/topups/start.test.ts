import { randomUUID } from 'node:crypto';
import { routes } from '@vendor-wallet/contract';
import { describe, expect, onTestFinished, test } from 'vitest';
import { linkAccount, WEDNESDAY_NOON } from '../../../test/support/fees.ts';
import { balanceOf, outcomesOf, sharedMarket, startMarket } from '../../../test/support/market.ts';
import { holdGateway, startTopUp } from '../../../test/support/topups.ts';

const DAY_SECONDS = 86_400;
const market = sharedMarket({ at: WEDNESDAY_NOON });

const topUpsOf = async (person, query) => (await person.call(routes.listTopUps, { query })).items;

test('an amount out of range is refused with the range, and starts nothing', async () => {
  const person = await market.consumer();
  for (const amountMinor of [499, 50_001, 0, -2000]) {
    await expect(startTopUp(person, amountMinor)).rejects.toMatchObject({
      code: 'invalid_request',
      errors: [{ field: 'amountMinor', message: 'Enter an amount from $5.00 to $500.00.' }],
    });
  }
  const malformed = [1000.5, '2000', null, 1e30].map(amount => startTopUp(person, amount));
  expect(await outcomesOf(malformed)).toEqual(Array(4).fill('invalid_request'));
  expect([await balanceOf(person), await topUpsOf(person)]).toEqual([0, []]);
});

test.each([
  ['JPY', 5, 500, 13],
  ['KWD', 5000, 500_000, 13_000],
])(
  'in %s a top-up is %i to %i minor units, and %i is declined',
  async (CURRENCY, least, most, declined) => {
    const abroad = await startMarket({ env: { CURRENCY } });
    onTestFinished(abroad.close);
    const person = await abroad.consumer({ balanceMinor: least });
    await abroad.topUp(person, most);
    expect((await abroad.topUp(person, declined)).failure).toBe('declined');
    const outside = [least - 1, most + 1].map(amount => startTopUp(person, amount));
    expect(await outcomesOf(outside)).toEqual(['invalid_request', 'invalid_request']);
    expect(await balanceOf(person)).toBe(least + most);
  },
);

test('a top-up is seen by its owner alone: pending in the wallet, and listed by status', async () => {
  const [person, stranger] = [await market.consumer(), await market.consumer()];
  const declined = await market.topUp(person, 1313);
  await holdGateway(market);
  const pending = await startTopUp(person, 2000);
  expect(await person.call(routes.getWallet)).toMatchObject({
    balanceMinor: 0,
    pendingTopUps: [pending],
  });
  expect(await topUpsOf(person)).toEqual([pending, declined]);
  expect(await topUpsOf(person, { status: 'failed' })).toEqual([declined]);
  expect(await topUpsOf(stranger)).toEqual([]);
  expect((await stranger.send(routes.getTopUp, { params: { id: pending.id } })).status).toBe(404);
});

test('a key survives a refusal, finds its top-up, takes no other amount and is one person’s', async () => {
  const [person, other, key] = [await market.consumer(), await market.consumer(), randomUUID()];
  await expect(startTopUp(person, 1, key)).rejects.toMatchObject({ code: 'invalid_request' });
  expect(await topUpsOf(person, { key })).toEqual([]);
  const { id } = await startTopUp(person, 2000, key);
  expect(await startTopUp(person, 2000, key)).toMatchObject({ id });
  expect(await topUpsOf(person, { key })).toMatchObject([{ id }]);
  expect(await outcomesOf([startTopUp(person, 1000, key), startTopUp(other, 1000, key)])).toEqual([
    'idempotency_mismatch',
    'ok',
  ]);
});

test('after ten failures a wallet waits until the first is a day old', async () => {
  const person = await market.consumer();
  await market.topUp(person, 1313);
  await market.advance(3600);
  for (let failures = 1; failures < 10; failures++) {
    await market.topUp(person, 1313);
  }
  await expect(startTopUp(person, 2000)).rejects.toMatchObject({
    code: 'rate_limited',
    retryAfterSeconds: DAY_SECONDS - 3600,
  });
  await market.advance(DAY_SECONDS - 3600);
  expect((await market.topUp(person, 2000)).status).toBe('succeeded');
});

test('a wallet has at most ten top-ups pending, also when they start together', async () => {
  const limited = await startMarket({ env: { RATE_LIMITS: 'on' } });
  onTestFinished(limited.close);
  const person = await limited.consumer();
  await limited.anyone.call(routes.setGateway, { body: { hold: true } });
  const outcomes = await outcomesOf(Array.from({ length: 12 }, () => startTopUp(person, 1313)));
  expect(outcomes.sort()).toEqual([...Array(10).fill('ok'), 'rate_limited', 'rate_limited']);
});

describe('a merchant’s card payments', () => {
  test('total 60 fees and one least top-up in 30 days, and failures do not count', async () => {
    const merchant = await market.merchant();
    await market.topUp(merchant, 1313);
    await market.topUp(merchant, 5000);
    await expect(startTopUp(merchant, 1501)).rejects.toMatchObject({
      code: 'limit_reached',
      detail:
        'Card payments for fees are limited to $65.00 in 30 days. You can pay up to $15.00 now.',
    });
    await market.topUp(merchant, 1500);
    await market.advance(30 * DAY_SECONDS - 1);
    await expect(startTopUp(merchant, 500)).rejects.toMatchObject({ code: 'limit_reached' });
    await market.advance(1);
    expect((await market.topUp(merchant, 6500)).status).toBe('succeeded');
  });

  test('count while pending, also when they start together', async () => {
    const merchant = await market.merchant();
    await holdGateway(market);
    const outcomes = await outcomesOf(Array.from({ length: 5 }, () => startTopUp(merchant, 3000)));
    expect(outcomes.sort()).toEqual([...Array(3).fill('limit_reached'), 'ok', 'ok']);
  });

  test('can always clear a debt, with one payment of the least that does', async () => {
    const merchant = await market.merchant();
    await market.topUp(merchant, 6500);
    await linkAccount(merchant);
    await merchant.call(routes.requestPayout, { body: {} });
    await market.advance(3 * DAY_SECONDS);
    await expect(startTopUp(merchant, 501)).rejects.toMatchObject({ code: 'limit_reached' });
    await holdGateway(market);
    const outcomes = await outcomesOf([startTopUp(merchant, 500), startTopUp(merchant, 500)]);
    expect(outcomes.sort()).toEqual(['limit_reached', 'ok']);
  });
});
