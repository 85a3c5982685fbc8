import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { feesOf, linkAccount, passNights, WEDNESDAY_NOON } from '../../../test/support/fees.ts';
import { balanceOf, entriesOf, outcomesOf, sharedMarket } from '../../../test/support/market.ts';
import { holdPayouts, releasePayouts } from '../bank/index.ts';
import { returnPayout } from './index.ts';

const market = sharedMarket({ at: WEDNESDAY_NOON });

async function vendorWith(balanceMinor, { linked = true } = {}) {
  const vendor = await market.merchant();
  await market.topUp(vendor, balanceMinor);
  if (linked) {
    await linkAccount(vendor);
  }
  return vendor;
}

const payOut = (vendor, key) => vendor.call(routes.requestPayout, { key });

test('a payout takes the whole balance, from exactly the minimum', async () => {
  const vendor = await vendorWith(1000);
  const payout = await payOut(vendor);
  expect(payout.amountMinor).toBe(1000);
  expect(await entriesOf(vendor)).toEqual([
    ['topup', 1000],
    ['payout', -1000],
  ]);
  expect((await vendor.call(routes.listPayouts)).items).toEqual([payout]);
});

test.each([
  ['with no account', 2000, false, 'payout_account_required', 'Link a payout account first.'],
  [
    'below the minimum',
    999,
    true,
    'below_minimum',
    'The smallest payout is $10.00, and you have $9.99.',
  ],
])('a payout %s is refused and moves nothing', async (_, balanceMinor, linked, code, detail) => {
  const vendor = await vendorWith(balanceMinor, { linked });
  await expect(payOut(vendor)).rejects.toMatchObject({ code, detail });
  expect(await entriesOf(vendor)).toEqual([['topup', balanceMinor]]);
});

test('one key pays once, can be looked up, and is not used up by a refusal', async () => {
  const vendor = await vendorWith(1500, { linked: false });
  const lookUp = async () => (await vendor.call(routes.listPayouts, { query: { key: 'k' } })).items;
  await expect(payOut(vendor, 'k')).rejects.toMatchObject({ status: 409 });
  expect(await lookUp()).toEqual([]);
  await linkAccount(vendor);

  const [first, second] = await Promise.all([payOut(vendor, 'k'), payOut(vendor, 'k')]);
  await market.topUp(vendor, 1200);

  expect([second, await payOut(vendor, 'k'), ...(await lookUp())]).toEqual([first, first, first]);
  expect(await balanceOf(vendor)).toBe(1200);
});

test('of two requests under different keys, one finds the wallet empty', async () => {
  const vendor = await vendorWith(1500);
  const outcomes = await outcomesOf([payOut(vendor), payOut(vendor)]);
  expect(outcomes.sort()).toEqual(['below_minimum', 'ok']);
});

test('a hold stops payouts until it is released', async () => {
  const vendor = await vendorWith(1500);
  await holdPayouts(market.ctx, vendor.stall.id, 'case:1');
  await expect(payOut(vendor)).rejects.toThrow('Payouts are on hold');
  expect(await vendor.call(routes.getPayoutSetup)).toMatchObject({ payoutsHeld: true });

  await releasePayouts(market.ctx, vendor.stall.id);

  expect(await payOut(vendor)).toMatchObject({ amountMinor: 1500 });
});

test('a returned payout restores the balance once, pays owed fees and unlinks the account', async () => {
  const vendor = await vendorWith(1500);
  const { id } = await payOut(vendor);
  await passNights(market, vendor);

  expect(await returnPayout(market.ctx, id, 'case:2')).toBe(true);
  expect(await returnPayout(market.ctx, id, 'case:2')).toBe(false);

  expect(await balanceOf(vendor)).toBe(1400);
  expect(await feesOf(vendor)).toMatchObject({ feeStatus: 'active' });
  expect(await vendor.call(routes.getPayoutSetup)).toMatchObject({ account: null });
});
