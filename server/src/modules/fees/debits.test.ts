import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import {
  changeStall,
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

const pay = (vendor, key) => vendor.call(routes.payFees, { key });
const debitsOf = async vendor => (await vendor.call(routes.listFeeDebits)).items;

async function linkedVendor({ nightsBehind = 0, ...profile } = {}) {
  const vendor = await market.merchant(profile);
  await linkAccount(vendor);
  await passNights(market, vendor, nightsBehind);
  return vendor;
}

test('a debit takes exactly what is owed, once however often it is sent', async () => {
  const vendor = await linkedVendor({ nightsBehind: 3 });

  const answers = await Promise.all([pay(vendor, 'k'), pay(vendor, 'k')]);
  await passNights(market, vendor);
  await pay(vendor, 'k');

  expect(answers).toMatchObject(Array(2).fill({ feeStatus: 'active', owedMinor: 0 }));
  expect(await entriesOf(vendor)).toEqual([['topup', 300], FEE, FEE, FEE]);
  const [debit] = await debitsOf(vendor);
  const { items } = await vendor.call(routes.listEntries, { query: { type: 'topup' } });
  expect(items).toMatchObject([{ externalRef: `debit:${debit.id}` }]);
});

test('a debit with nothing owed, or with no account, is refused and moves nothing', async () => {
  const unlinked = await market.merchant();
  await passNights(market, unlinked);
  const paidUp = await linkedVendor();

  await expect(pay(paidUp)).rejects.toMatchObject({
    code: 'invalid_state',
    detail: 'You owe no fees, so nothing was debited.',
  });
  expect(await outcomesOf([pay(unlinked), changeStall(unlinked, { autoDebit: true })])).toEqual(
    Array(2).fill('payout_account_required'),
  );
  expect([await entriesOf(paidUp), await entriesOf(unlinked)]).toEqual([[], []]);
});

test('automatic debit is off by default, and once on also clears older fees', async () => {
  const vendor = await linkedVendor({ nightsBehind: 2 });
  expect(await debitsOf(vendor)).toEqual([]);

  await changeStall(vendor, { autoDebit: true });
  await passNights(market, vendor);

  expect(await entriesOf(vendor)).toEqual([['topup', 300], FEE, FEE, FEE]);
  expect(await feesOf(vendor)).toMatchObject({
    feeStatus: 'active',
    items: [{ paidLate: false }, { paidLate: true }, { paidLate: true }],
  });
});

test('automatic debit waits until the balance is short, then takes the whole fee', async () => {
  const vendor = await linkedVendor({ menu: [{ name: 'Lime', priceMinor: 70 }] });
  await changeStall(vendor, { autoDebit: true });
  await market.order(await market.consumer({ balanceMinor: 500 }), vendor, { until: 'collected' });

  await passNights(market, vendor, 2);

  expect(await entriesOf(vendor)).toEqual([['sale', 140], FEE, ['topup', 100], FEE]);
});

test('a returned debit makes its fees owed again, and stops debits until they are allowed', async () => {
  const vendor = await linkedVendor({ nightsBehind: 2 });
  await pay(vendor);
  const [debit] = await debitsOf(vendor);

  expect(await returnDebit(market.ctx, debit.id, 'case:1')).toBe(true);
  expect(await returnDebit(market.ctx, debit.id, 'case:1')).toBe(false);

  expect(await feesOf(vendor)).toMatchObject({ feeStatus: 'arrears', owedMinor: 200 });
  expect(await balanceOf(vendor)).toBe(0);
  expect(await vendor.call(routes.getPayoutSetup)).toMatchObject({
    account: null,
    debitsBlocked: true,
  });
  await linkAccount(vendor);
  await expect(pay(vendor)).rejects.toThrow('pay fees by card');
  await expect(changeStall(vendor, { autoDebit: true })).rejects.toThrow('pay fees by card');

  await allowDebits(market.ctx, vendor.stall.id);
  expect(await pay(vendor)).toMatchObject({ feeStatus: 'active' });
});

test('a returned debit also ends automatic debit from an account linked since', async () => {
  const vendor = await linkedVendor();
  await changeStall(vendor, { autoDebit: true });
  await passNights(market, vendor);
  await linkAccount(vendor);

  await returnDebit(market.ctx, (await debitsOf(vendor))[0].id, 'case:2');
  await passNights(market, vendor);

  expect(await debitsOf(vendor)).toHaveLength(1);
  expect(await feesOf(vendor)).toMatchObject({ owedMinor: 200 });
});

test('the balance pays at once for fees that a returned debit reopens', async () => {
  const vendor = await linkedVendor({ nightsBehind: 1 });
  await pay(vendor);
  await market.topUp(vendor, 500);

  await returnDebit(market.ctx, (await debitsOf(vendor))[0].id, 'case:3');

  expect(await balanceOf(vendor)).toBe(400);
  expect(await feesOf(vendor)).toMatchObject({ feeStatus: 'active', owedMinor: 0 });
});
