import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import {
  changeProfile,
  feesOf,
  linkAccount,
  passNights,
  WEDNESDAY_NOON,
} from '../../../test/support/fees.ts';
import { balanceOf, entriesOf, outcomesOf, sharedMarket } from '../../../test/support/market.ts';
import { allowDebits } from '../bank/index.ts';
import { returnDebit } from './index.ts';

const market = sharedMarket({ at: WEDNESDAY_NOON });
const FEE = ['daily_fee', -100];

const pay = (merchant, key) => merchant.call(routes.payFees, { key });
const debitsOf = async merchant => (await merchant.call(routes.listFeeDebits)).items;

async function linkedMerchant({ nightsBehind = 0, ...profile } = {}) {
  const merchant = await market.merchant(profile);
  await linkAccount(merchant);
  await passNights(market, merchant, nightsBehind);
  return merchant;
}

test('a debit takes exactly what is owed, once however often it is sent', async () => {
  const merchant = await linkedMerchant({ nightsBehind: 3 });

  const answers = await Promise.all([pay(merchant, 'k'), pay(merchant, 'k')]);
  await passNights(market, merchant);
  await pay(merchant, 'k');

  expect(answers).toMatchObject(Array(2).fill({ feeStatus: 'active', owedMinor: 0 }));
  expect(await entriesOf(merchant)).toEqual([['topup', 300], FEE, FEE, FEE]);
  const [debit] = await debitsOf(merchant);
  const { items } = await merchant.call(routes.listEntries, { query: { type: 'topup' } });
  expect(items).toMatchObject([{ externalRef: `debit:${debit.id}` }]);
});

test('a debit with nothing owed, or with no account, is refused and moves nothing', async () => {
  const unlinked = await market.merchant();
  await passNights(market, unlinked);
  const paidUp = await linkedMerchant();

  await expect(pay(paidUp)).rejects.toMatchObject({
    code: 'invalid_state',
    detail: 'You owe no fees, so nothing was debited.',
  });
  expect(await outcomesOf([pay(unlinked), changeProfile(unlinked, { autoDebit: true })])).toEqual(
    Array(2).fill('payout_account_required'),
  );
  expect([await entriesOf(paidUp), await entriesOf(unlinked)]).toEqual([[], []]);
});

test('automatic debit is off by default, and once on also clears older fees', async () => {
  const merchant = await linkedMerchant({ nightsBehind: 2 });
  expect(await debitsOf(merchant)).toEqual([]);

  await changeProfile(merchant, { autoDebit: true });
  await passNights(market, merchant);

  expect(await entriesOf(merchant)).toEqual([['topup', 300], FEE, FEE, FEE]);
  expect(await feesOf(merchant)).toMatchObject({
    feeStatus: 'active',
    items: [{ paidLate: false }, { paidLate: true }, { paidLate: true }],
  });
});

test('automatic debit waits until the balance is short, then takes the whole fee', async () => {
  const merchant = await linkedMerchant({ menu: [{ name: 'Lime', priceMinor: 70 }] });
  await changeProfile(merchant, { autoDebit: true });
  await market.order(await market.consumer({ balanceMinor: 500 }), merchant, {
    until: 'collected',
  });

  await passNights(market, merchant, 2);

  expect(await entriesOf(merchant)).toEqual([['sale', 140], FEE, ['topup', 100], FEE]);
});

test('a returned debit makes its fees owed again, and stops debits until they are allowed', async () => {
  const merchant = await linkedMerchant({ nightsBehind: 2 });
  await pay(merchant);
  const [debit] = await debitsOf(merchant);

  expect(await returnDebit(market.ctx, debit.id, 'case:1')).toBe(true);
  expect(await returnDebit(market.ctx, debit.id, 'case:1')).toBe(false);

  expect(await feesOf(merchant)).toMatchObject({ feeStatus: 'arrears', owedMinor: 200 });
  expect(await balanceOf(merchant)).toBe(0);
  expect(await merchant.call(routes.getPayoutSetup)).toMatchObject({
    account: null,
    debitsBlocked: true,
  });
  await linkAccount(merchant);
  await expect(pay(merchant)).rejects.toThrow('pay fees by card');
  await expect(changeProfile(merchant, { autoDebit: true })).rejects.toThrow('pay fees by card');

  await allowDebits(market.ctx, merchant.profile.id);
  expect(await pay(merchant)).toMatchObject({ feeStatus: 'active' });
});

test('a returned debit also ends automatic debit from an account linked since', async () => {
  const merchant = await linkedMerchant();
  await changeProfile(merchant, { autoDebit: true });
  await passNights(market, merchant);
  await linkAccount(merchant);
  await changeProfile(merchant, { autoDebit: true });

  await returnDebit(market.ctx, (await debitsOf(merchant))[0].id, 'case:2');
  await passNights(market, merchant);

  expect(await debitsOf(merchant)).toHaveLength(1);
  expect(await feesOf(merchant)).toMatchObject({ owedMinor: 200 });
});

test('the balance pays at once for fees that a returned debit reopens', async () => {
  const merchant = await linkedMerchant({ nightsBehind: 1 });
  await pay(merchant);
  await market.topUp(merchant, 500);

  await returnDebit(market.ctx, (await debitsOf(merchant))[0].id, 'case:3');

  expect(await balanceOf(merchant)).toBe(400);
  expect(await feesOf(merchant)).toMatchObject({ feeStatus: 'active', owedMinor: 0 });
});
