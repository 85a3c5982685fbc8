import { randomUUID } from 'node:crypto';
import { addMonths, routes } from '@vendor-wallet/contract';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test } from 'vitest';
import { changeProfile, linkAccount, passNights } from '../../../test/support/fees.ts';
import { balanceOf, sharedMarket, startMarket } from '../../../test/support/market.ts';
import { openRelease } from '../../../test/support/releases.ts';
import { transact } from '../../platform/context.ts';
import { chargeBack, refundOrder } from '../disputes/index.ts';
import { returnDebit } from '../fees/index.ts';
import { legsOf, post } from '../ledger/index.ts';
import { returnPayout } from '../payouts/index.ts';

const NOTHING = { salesMinor: 0, paidInMinor: 0, refundsMinor: 0, feesMinor: 0, payoutsMinor: 0 };

const statementOf = (merchant, month) => merchant.call(routes.getStatement, { params: { month } });

/** Every month from `first` to `last`, each checked against its sum and its neighbour. */
async function chainOf(merchant, first, last) {
  const statements = [];
  for (let month = first; month <= last; month = addMonths(month, 1)) {
    const it = await statementOf(merchant, month);
    expect(it.openingMinor).toBe(statements.at(-1)?.closingMinor ?? 0);
    expect(it.closingMinor).toBe(
      it.openingMinor +
        it.salesMinor +
        it.paidInMinor -
        it.refundsMinor -
        it.feesMinor -
        it.payoutsMinor,
    );
    statements.push(it);
  }
  expect(statements.at(-1).closingMinor).toBe(await balanceOf(merchant));
  return statements;
}

async function marketAt(at) {
  const market = await startMarket({ at });
  onTestFinished(market.close);
  return market;
}

/** Posts an entry as a server would whose clock shows `time`. */
async function postAt(
  market,
  merchant,
  time,
  amountMinor,
  { name = randomUUID(), type = 'sale' } = {},
) {
  const { id: walletId } = await merchant.call(routes.getWallet);
  const legs = legsOf(amountMinor, { from: { account: 'bank' }, to: { walletId } });
  const ctx = { ...market.ctx, clock: { now: () => new Date(time) } };
  await transact(ctx, tx => post(tx, [{ name, type, legs, reason: { code: 'payout' } }]));
}

test('a sale at 19:00 on 31 January in Austin is January’s', async () => {
  const market = await marketAt('2030-01-31T19:00:00-06:00');
  const merchant = await market.merchant();
  const consumer = await market.consumer({ balanceMinor: 5000 });
  await market.order(consumer, merchant, { until: 'collected' });
  expect(await statementOf(merchant, '2030-01')).toMatchObject({ isFinal: false, salesMinor: 900 });

  await passNights(market, merchant);
  await market.order(consumer, merchant, { until: 'collected', quantity: 1 });

  expect(await chainOf(merchant, '2029-12', '2030-02')).toMatchObject([
    { ...NOTHING, closingMinor: 0 },
    { ...NOTHING, salesMinor: 900, closingMinor: 900, isFinal: true, timeZone: 'America/Chicago' },
    { ...NOTHING, salesMinor: 450, feesMinor: 100, closingMinor: 1250, isFinal: false },
  ]);
});

test('a correction counts against what it corrects, in the month that it is made', async () => {
  const market = await marketAt('2030-01-29T12:00:00-06:00');
  const merchant = await market.merchant();
  const consumer = await market.consumer({ balanceMinor: 5000 });
  await linkAccount(merchant);
  await passNights(market, merchant, 2);
  await merchant.call(routes.payFees);
  const topUp = await market.topUp(merchant, 500);
  const order = await market.order(consumer, merchant, { until: 'collected', quantity: 4 });
  const payout = await merchant.call(routes.requestPayout);

  await market.advanceTo('2030-02-01T00:00:00-06:00');
  const [debit] = (await merchant.call(routes.listFeeDebits)).items;
  await returnPayout(market.ctx, payout.id, 'case:1');
  await returnDebit(market.ctx, debit.id, 'case:2');
  await chargeBack(market.ctx, topUp.id, 'case:3', 300);
  await refundOrder(market.ctx, order.id, 'case:4', 450);

  expect(await chainOf(merchant, '2030-01', '2030-02')).toMatchObject([
    { salesMinor: 1800, paidInMinor: 700, refundsMinor: 0, feesMinor: 200, payoutsMinor: 2300 },
    // The two fees were owed again, and then paid from the balance.
    { salesMinor: 0, paidInMinor: -500, refundsMinor: 450, feesMinor: 0, payoutsMinor: -2300 },
  ]);
});

describe('in June 2030', () => {
  const market = sharedMarket({ at: '2030-06-15T12:00:00-05:00' });

  test.each([
    ['payout:1:shortfall', 'refund', 70, { paidInMinor: 70 }],
    ['debit:1:shortfall', 'refund', 70, { paidInMinor: 70 }],
    ['fee:2030-05-01:1:0:reversed', 'refund', 70, { feesMinor: -70 }],
    ['topup:1:won:70', 'refund', 70, { paidInMinor: 70 }],
    ['topup:1:recovery:payout:1:returned', 'refund', -70, { paidInMinor: -70 }],
    ['order:1:refund:payout:1:shortfall', 'refund', -70, { refundsMinor: 70 }],
    ['prize:1', 'refund', 70, { paidInMinor: 70 }],
    ['uniform:1', 'purchase', -70, { paidInMinor: -70 }],
  ])('the entry %s is a %s of %i, and gives %o', async (name, type, amountMinor, figures) => {
    const merchant = await market.merchant();
    await postAt(market, merchant, '2030-05-10', 1000);
    await postAt(market, merchant, '2030-06-10', amountMinor, { name, type });
    const [, june] = await chainOf(merchant, '2030-05', '2030-06');
    expect(june).toMatchObject({ ...NOTHING, ...figures });
  });

  test('a month ends at midnight, whichever way the clocks have changed in it', async () => {
    const merchant = await market.merchant();
    await postAt(market, merchant, '2029-11-01T00:00:00-05:00', 1);
    await postAt(market, merchant, '2029-11-30T23:59:59.999-06:00', 2);
    await postAt(market, merchant, '2030-02-28T23:59:59.999-06:00', 4);
    await postAt(market, merchant, '2030-03-01T00:00:00-06:00', 8);
    await postAt(market, merchant, '2030-04-01T00:00:00-05:00', 16);
    const months = await chainOf(merchant, '2029-10', '2030-06');
    expect(months.map(it => it.salesMinor)).toEqual([0, 3, 0, 0, 4, 8, 16, 0, 0]);
  });

  test('a stall that moves has all its months cut in its new zone', async () => {
    const merchant = await market.merchant();
    await postAt(market, merchant, '2030-04-30T19:00:00-05:00', 900);
    await changeProfile(merchant, { lat: 51.5, lng: -0.12 });
    const months = await chainOf(merchant, '2030-04', '2030-06');
    expect(months.map(it => it.salesMinor)).toEqual([0, 900, 0]);
  });

  test('a payout stamped before the sale that it pays out leaves no month below zero', async () => {
    const merchant = await market.merchant();
    await postAt(market, merchant, '2030-05-01T00:00:00.200-05:00', 900);
    await postAt(market, merchant, '2030-04-30T23:59:59.900-05:00', -900, { type: 'payout' });
    const months = await chainOf(merchant, '2030-04', '2030-06');
    expect(months.map(it => it.closingMinor)).toEqual([0, 0, 0]);
  });

  test('months chain whatever the clocks said, and an ended one stays as it is', async () => {
    const anyTime = fc.date({
      min: new Date('2030-03-02'),
      max: new Date('2030-08-01'),
      noInvalidDate: true,
    });
    await fc.assert(
      fc.asyncProperty(fc.array(anyTime, { minLength: 4, maxLength: 12 }), async times => {
        const merchant = await market.merchant();
        for (const [index, time] of times.entries()) {
          await postAt(market, merchant, time, 2 ** index);
        }
        const before = await chainOf(merchant, '2030-03', '2030-06');
        for (let sale = 0; sale < 5; sale++) {
          await postAt(market, merchant, market.ctx.clock.now(), 10_000);
        }
        const after = await chainOf(merchant, '2030-03', '2030-06');
        expect(after.slice(0, -1)).toEqual(before.slice(0, -1));
      }),
      { numRuns: 12 },
    );
  });

  test.each([
    ['2030-07', '2030-07 has not begun at your stall. The latest is 2030-06.'],
    ...['2030-13', '2030-00', '2030-6', '2030-06-01', 'june', '0000-01'].map(month => [
      month,
      'Give a month like 2030-01.',
    ]),
  ])('the month %s is refused', async (month, message) => {
    const merchant = await market.merchant();
    for (const route of [routes.getStatement, routes.mailStatement]) {
      await expect(merchant.call(route, { params: { month } })).rejects.toMatchObject({
        code: 'invalid_request',
        errors: [{ field: 'month', message }],
      });
    }
  });

  test('what the platform bore of a refund shows beside the sum, with its order', async () => {
    const merchant = await market.merchant();
    const consumer = await market.consumer({ balanceMinor: 5000 });
    const sell = quantity => market.order(consumer, merchant, { until: 'collected', quantity });
    await linkAccount(merchant);
    const [first, second] = [await sell(3), await sell(2)];
    await merchant.call(routes.requestPayout);
    await sell(1);
    await refundOrder(market.ctx, first.id, 'case:1');
    await refundOrder(market.ctx, second.id, 'case:2', 200);
    await refundOrder(market.ctx, second.id, 'case:2', 200);

    const coveredRefunds = [
      { orderId: first.id, orderNumber: first.number, amountMinor: 900 },
      { orderId: second.id, orderNumber: second.number, amountMinor: 200 },
    ];
    const figures = { salesMinor: 2700, refundsMinor: 450, coveredMinor: 1100 };
    expect(await chainOf(merchant, '2030-05', '2030-06')).toMatchObject([
      { coveredMinor: 0, coveredRefunds: [] },
      { ...figures, coveredRefunds },
    ]);
    expect(await merchant.call(routes.getEarnings)).toMatchObject({
      today: { ...figures, netMinor: 2250 },
      week: figures,
      coveredRefunds,
    });
    expect(await statementOf(await market.merchant(), '2030-06')).toMatchObject({
      coveredMinor: 0,
    });
  });
});

test('entries of release 0.1.0 count alike, and so does a refund that the platform bore then', async () => {
  // The whole sale was paid out, so the rest of its refund is the platform's. Then the payout bounces.
  const { market } = await openRelease(
    '0.1.0.json.gz',
    `insert into ledger_entries (transfer, leg, id, wallet_id, account, type, amount_minor,
       balance_after_minor, order_id, memo, created_at)
     select name, leg, gen_random_uuid(), wallet_id, account::platform_account, 'refund', amount,
       balance, order_id, 'Its own words', '2030-06-04T17:00Z'
     from orders, lateral (values
       ('order:' || id || ':refund:case:9', 0, null, 'losses', -300, null, id),
       ('order:' || id || ':refund:case:9', 1, consumer_wallet_id, null, 300, 2800, id),
       ('payout:1:returned', 0, null, 'bank', -1150, null, null),
       ('payout:1:returned', 1, merchant_wallet_id, null, 1150, 1150, null)
     ) added (name, leg, wallet_id, account, amount, balance, order_id)
     where status = 'collected';
     update wallets set balance_minor = balance_minor + amount_minor
     from ledger_entries where wallet_id = wallets.id and memo = 'Its own words';`,
  );
  onTestFinished(market.close);
  const merchant = await market.signIn('merchant@example.com');
  const coveredRefunds = [{ orderNumber: 'B1', amountMinor: 300 }];

  expect(await chainOf(merchant, '2030-06', '2030-06')).toMatchObject([
    {
      salesMinor: 1350,
      paidInMinor: 100,
      refundsMinor: 200,
      feesMinor: 100,
      payoutsMinor: 0,
      coveredRefunds,
    },
  ]);
  expect(await merchant.call(routes.getEarnings)).toMatchObject({ coveredRefunds });
});
