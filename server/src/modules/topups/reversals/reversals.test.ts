import { routes } from '@vendor-wallet/contract';
import { describe, expect, test } from 'vitest';
import { onPostgres } from '../../../../test/support/databases.ts';
import { balanceOf, entriesOf } from '../../../../test/support/market.ts';
import { scriptedMarket } from '../../../../test/support/scripted-gateway.ts';
import { CREDITED, newTopUp, standingOf, startTopUp } from '../../../../test/support/topups.ts';

const market = scriptedMarket();

const shortfallOf = async ({ email }) => (await market.run('user', email)).wallet.shortfallMinor;

test('5.00 of 20.00, refunded on the dashboard and reported twice, leaves 15.00', async () => {
  const topUp = await market.paid();
  await topUp.owner.call(routes.updateMe, { body: { notificationsEnabled: false } });
  await market.reverse(topUp, 500);
  await market.reverse(topUp, 500);
  expect(await standingOf(market, topUp)).toEqual({
    ...CREDITED,
    balanceMinor: 1500,
    cases: ['reversal'],
  });
  expect(await market.mailsTo(topUp.owner)).toEqual([
    'Receipt: $20.00 added to your wallet',
    'A card payment of $5.00 was reversed',
  ]);
  expect(market.mails[0].text).toContain(
    `Amount: $20.00 (test money)\nDate: 10 June 2026, 17:00 UTC\nReference: ${topUp.id}`,
  );
});

const STEPS = {
  webhook: (topUp, units) => market.reverse(topUp, units * 100),
  chargeback: (topUp, units) => market.run('chargeback', topUp.id, { amount: units }),
  won: (topUp, units) => market.run('dispute-won', topUp.id, { amount: units }),
};

test.each([
  ['webhook 8, webhook 5, webhook 0', 1200],
  ['webhook 5, chargeback 5', 1500],
  ['chargeback 5, webhook 5', 1500],
  ['webhook 5, chargeback 5, chargeback 3, webhook 8', 1200],
  ['chargeback 5, webhook 8, chargeback 3', 1200],
  ['webhook 5, chargeback, webhook 20', 0],
  ['webhook 99', 0],
  ['webhook 20, won, webhook 20', 2000],
  ['chargeback, won, webhook 20', 2000],
  ['webhook 20, won, won', 2000],
  ['webhook 20, won, webhook 25', 1500],
  ['webhook 20, won, chargeback 5, webhook 25', 1500],
  ['webhook 5, webhook 20, won 15', 1500],
  ['webhook 20, webhook 40, won', 0],
])('after %s, a top-up of 20.00 leaves %i', async (story, balanceMinor) => {
  const topUp = await market.paid();
  await market.paid(5000, topUp.owner);
  for (const [step, units] of story.split(', ').map(words => words.split(' '))) {
    await STEPS[step](topUp, units);
  }
  expect(await balanceOf(topUp.owner)).toBe(5000 + balanceMinor);
});

test('a win needs its amount if money was taken back more than once', async () => {
  const topUp = await market.paid();
  await market.reverse(topUp, 500);
  await market.reverse(topUp, 2000);
  await expect(market.run('dispute-won', topUp.id)).rejects.toThrow(/\$5\.00, \$15\.00/);
  expect(await balanceOf(topUp.owner)).toBe(0);
});

test('a reversal that comes before its success is booked with it', async () => {
  const topUp = await newTopUp(market);
  await market.reverse(topUp, 2000);
  await market.report('succeeded', topUp);
  expect((await entriesOf(topUp.owner)).flat()).toEqual(['topup', 2000, 'refund', -2000]);
});

test.each([
  ['credited', ['succeeded']],
  ['charged too late', ['failed', 'succeeded']],
])('a dispute of a payment that was %s, and then refunded, opens a case', async (_, reports) => {
  const topUp = await newTopUp(market);
  for (const status of reports) await market.report(status, topUp);
  await market.reverse(topUp, 2000);
  const before = await market.casesOf(topUp.owner);
  await market.reverse(topUp, 3500);
  await market.reverse(topUp, 3500);
  expect((await market.casesOf(topUp.owner)).slice(before.length)).toMatchObject([
    { kind: 'reversal', summary: expect.stringMatching(/\$15\.00 of intent \S+ twice/) },
  ]);
});

test('a reversal in another currency is left to the operator', async () => {
  const topUp = await market.paid();
  await market.report('reversed', topUp, { currency: 'JPY' });
  expect(await standingOf(market, topUp)).toEqual({ ...CREDITED, cases: ['reversal'] });
});

test.runIf(onPostgres)(
  'webhooks, a chargeback and a cancelled order at once take it once',
  async () => {
    const merchant = await market.merchant();
    for (let round = 0; round < 5; round++) {
      const topUp = await market.paid();
      const order = await market.order(topUp.owner, merchant);
      await Promise.all([
        market.reverse(topUp, 2000),
        topUp.owner.call(routes.cancelOrder, { params: order }),
        market.run('chargeback', topUp.id),
        market.reverse(topUp, 2000),
      ]);
      expect([await balanceOf(topUp.owner), await shortfallOf(topUp.owner)]).toEqual([0, 0]);
    }
  },
);

describe('a dispute of 20.00, of which 9.00 is eaten and 4.50 is on order', () => {
  async function disputed() {
    const [topUp, merchant] = [await market.paid(), await market.merchant()];
    const { owner } = topUp;
    await market.order(owner, merchant, { until: 'collected' });
    const order = await market.order(owner, merchant, { quantity: 1 });
    await market.reverse(topUp, 2000);
    return { topUp, owner, merchant, order };
  }

  test('takes the order’s money when it is refunded, and stops top-ups until the operator says', async () => {
    const { owner, merchant, order } = await disputed();
    expect([await balanceOf(owner), await shortfallOf(owner)]).toEqual([0, 1350]);
    await merchant.call(routes.rejectOrder, { params: order });
    expect([await balanceOf(owner), await shortfallOf(owner)]).toEqual([0, 900]);
    await expect(startTopUp(owner, 500)).rejects.toThrow('left it $9.00 short');

    await market.run('allow-topups', owner.email);
    expect(await market.run('allow-topups', owner.email)).toMatchObject({ outcome: 'unchanged' });
    await market.paid(1000, owner);
    await owner.call(routes.cancelOrder, { params: await market.order(owner, merchant) });
    expect(await balanceOf(owner)).toBe(1000);
  });

  test('is undone for wallet and platform alike if it is won', async () => {
    const { topUp, owner } = await disputed();
    await market.advance(600);
    const { summary } = await market.run('dispute-won', topUp.gatewayIntentId);
    expect(summary).toContain('The wallet gets $11.00, and the platform $9.00.');
    expect(await standingOf(market, topUp)).toEqual({ ...CREDITED, balanceMinor: 1100 });
    expect(await startTopUp(owner, 500)).toMatchObject({ status: 'pending' });
  });
});

test('the oldest shortfall is made good first, whichever top-up was reversed first', async () => {
  const first = await market.paid(500);
  const { owner } = first;
  const second = await market.paid(500, owner);
  await market.reverse(first, 100);
  const merchant = await market.merchant();
  await market.order(owner, merchant, { quantity: 1, until: 'collected' });
  const order = await market.order(owner, merchant, { quantity: 1 });
  await market.reverse(second, 500);
  await market.reverse(first, 500);
  await owner.call(routes.cancelOrder, { params: order });
  const shortfalls = market.ctx.db.selectFrom('cardReversals').select(['topUpId', 'owedMinor']);
  expect(await shortfalls.execute()).toEqual(
    expect.arrayContaining([
      { topUpId: second.id, owedMinor: 50 },
      { topUpId: first.id, owedMinor: 400 },
    ]),
  );
});

test('what is won for a deleted account waits under a case', async () => {
  const topUp = await market.paid();
  await market.reverse(topUp, 2000);
  await topUp.owner.call(routes.deleteMe);
  await market.run('dispute-won', topUp.id);
  expect(await market.casesOf(topUp.owner)).toMatchObject([{ kind: 'account_closure' }]);

  await market.run('refund-balance', topUp.walletId);
  await market.advance(0);
  expect(market.refundsOf(topUp)).toMatchObject([{ amountMinor: 2000 }]);
  expect(await market.casesOf(topUp.owner)).toEqual([]);
});
