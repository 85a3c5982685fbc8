import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { feesOf, linkAccount, passNights, WEDNESDAY_NOON } from '../../../test/support/fees.ts';
import { balanceOf, entriesOf, outcomesOf, sharedMarket } from '../../../test/support/market.ts';
import { holdPayouts, releasePayouts } from '../bank/index.ts';
import { returnPayout } from './index.ts';

const market = sharedMarket({ at: WEDNESDAY_NOON });

async function merchantWith(balanceMinor, { linked = true } = {}) {
  const merchant = await market.merchant();
  await market.topUp(merchant, balanceMinor);
  if (linked) {
    await linkAccount(merchant);
  }
  return merchant;
}

const payOut = (merchant, key) => merchant.call(routes.requestPayout, { key });

test('a payout takes the whole balance, from exactly the minimum', async () => {
  const merchant = await merchantWith(1000);
  const payout = await payOut(merchant);
  expect(payout.amountMinor).toBe(1000);
  expect(await entriesOf(merchant)).toEqual([
    ['topup', 1000],
    ['payout', -1000],
  ]);
  expect((await merchant.call(routes.listPayouts)).items).toEqual([payout]);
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
  const merchant = await merchantWith(balanceMinor, { linked });
  await expect(payOut(merchant)).rejects.toMatchObject({ code, detail });
  expect(await entriesOf(merchant)).toEqual([['topup', balanceMinor]]);
});

test('one key pays once, can be looked up, and is not used up by a refusal', async () => {
  const merchant = await merchantWith(1500, { linked: false });
  const lookUp = async () =>
    (await merchant.call(routes.listPayouts, { query: { key: 'k' } })).items;
  await expect(payOut(merchant, 'k')).rejects.toMatchObject({ status: 409 });
  expect(await lookUp()).toEqual([]);
  await linkAccount(merchant);

  const [first, second] = await Promise.all([payOut(merchant, 'k'), payOut(merchant, 'k')]);
  await market.topUp(merchant, 1200);

  expect([second, await payOut(merchant, 'k'), ...(await lookUp())]).toEqual([first, first, first]);
  expect(await balanceOf(merchant)).toBe(1200);
});

test('of two requests under different keys, one finds the wallet empty', async () => {
  const merchant = await merchantWith(1500);
  const outcomes = await outcomesOf([payOut(merchant), payOut(merchant)]);
  expect(outcomes.sort()).toEqual(['below_minimum', 'ok']);
});

test('a hold stops payouts until it is released', async () => {
  const merchant = await merchantWith(1500);
  await holdPayouts(market.ctx, merchant.profile.id, 'case:1');
  await expect(payOut(merchant)).rejects.toThrow('Payouts are on hold');
  expect(await merchant.call(routes.getPayoutSetup)).toMatchObject({ payoutsHeld: true });

  await releasePayouts(market.ctx, merchant.profile.id);

  expect(await payOut(merchant)).toMatchObject({ amountMinor: 1500 });
});

test('a returned payout restores the balance once, pays owed fees and unlinks the account', async () => {
  const merchant = await merchantWith(1500);
  const { id } = await payOut(merchant);
  await passNights(market, merchant);

  expect(await returnPayout(market.ctx, id, 'case:2')).toBe(true);
  expect(await returnPayout(market.ctx, id, 'case:2')).toBe(false);

  expect(await balanceOf(merchant)).toBe(1400);
  expect(await feesOf(merchant)).toMatchObject({ feeStatus: 'active' });
  expect(await merchant.call(routes.getPayoutSetup)).toMatchObject({ account: null });
});
