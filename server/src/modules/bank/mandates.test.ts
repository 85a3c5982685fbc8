import { mandateWords, routes } from '@vendor-wallet/contract';
import { describe, expect, test } from 'vitest';
import {
  changeProfile,
  feesOf,
  linkAccount,
  passNights,
  WEDNESDAY_NOON,
} from '../../../test/support/fees.ts';
import { balanceOf, outcomesOf, sharedMarket } from '../../../test/support/market.ts';
import { returnDebit } from '../fees/index.ts';
import { operate } from '../operator/index.ts';

const market = sharedMarket({ at: WEDNESDAY_NOON });

const setupOf = merchant => merchant.call(routes.getPayoutSetup);
const debitsOf = async merchant => (await merchant.call(routes.listFeeDebits)).items;
const isOn = async merchant =>
  (await merchant.call(routes.getMerchant, { params: merchant.profile })).autoDebit;
const remove = (merchant, accountId) =>
  merchant.call(routes.removePayoutAccount, { query: { accountId } });
const payOut = (merchant, body, key) => merchant.call(routes.requestPayout, { body, key });

const lookUp = async ({ user }, { ctx } = market) =>
  (await operate(ctx, { command: 'user', subject: user.id })).report;
const mandatesOf = async merchant => (await lookUp(merchant)).mandates;

async function linkedMerchant({ balanceMinor = 0, autoDebit = false, nights = 0 } = {}) {
  const merchant = await market.merchant();
  const { payoutAccountId } = await linkAccount(merchant);
  await changeProfile(merchant, { autoDebit });
  if (balanceMinor) {
    await market.topUp(merchant, balanceMinor);
  }
  await passNights(market, merchant, nights);
  return Object.assign(merchant, { accountId: payoutAccountId });
}

async function wordsShownTo(merchant, scope) {
  const { account, creditor } = await setupOf(merchant);
  return mandateWords(scope, { ...account, creditor, currency: market.ctx.settings.currency });
}

test('the switch stores one mandate, in the words shown, and each night’s debit rests on it', async () => {
  const merchant = await linkedMerchant();
  const words = await wordsShownTo(merchant, { kind: 'automatic' });
  const agreedAt = market.ctx.clock.now();

  await Promise.all([1, 2].map(() => changeProfile(merchant, { autoDebit: true })));
  await passNights(market, merchant, 2);

  const { mandates, latestBankTransfers } = await lookUp(merchant);
  const { accountId } = merchant;
  expect(mandates).toMatchObject([
    { kind: 'automatic', words, agreedAt, accountId, endedAt: null },
  ]);
  expect(words).toContain('•••• 6789');
  expect(latestBankTransfers).toMatchObject(Array(2).fill({ mandateId: mandates[0].id }));
});

test('a one-off debit stores one mandate, with its amount', async () => {
  const merchant = await linkedMerchant({ nights: 2 });
  const words = await wordsShownTo(merchant, { kind: 'once', amountMinor: 200 });

  await Promise.all([1, 2].map(() => merchant.call(routes.payFees, { key: 'k' })));

  const { mandates, latestBankTransfers } = await lookUp(merchant);
  expect(mandates).toMatchObject([{ kind: 'once', words }]);
  expect(words).toContain('once, for $2.00');
  expect(latestBankTransfers).toMatchObject([{ mandateId: mandates[0].id }]);
  expect(await isOn(merchant)).toBe(false);
});

test('nothing is agreed to for an account or a debt that has changed since it was shown', async () => {
  const merchant = await linkedMerchant({ nights: 2 });
  const rich = await linkedMerchant({ balanceMinor: 2000 });
  const seen = { expectedAccountId: merchant.accountId };
  await expect(
    merchant.call(routes.payFees, { body: { ...seen, expectedAmountMinor: 100 } }),
  ).rejects.toThrow('What you owe has changed to $2.00');
  const { payoutAccountId } = await linkAccount(merchant);
  await linkAccount(rich);

  const outcomes = await outcomesOf([
    merchant.call(routes.payFees, { body: seen }),
    changeProfile(merchant, { autoDebit: true, ...seen }),
    payOut(rich, { autoDebit: true, expectedAccountId: rich.accountId }),
  ]);

  expect(outcomes).toEqual(Array(3).fill('invalid_state'));
  expect([await mandatesOf(merchant), await mandatesOf(rich)]).toEqual([[], []]);
  expect(await balanceOf(rich)).toBe(2000);
  const body = { expectedAccountId: payoutAccountId, expectedAmountMinor: 200 };
  expect(await merchant.call(routes.payFees, { body })).toMatchObject({ owedMinor: 0 });
});

test.each([
  ['the switch', merchant => changeProfile(merchant, { autoDebit: false })],
  ['a change of account', linkAccount],
  ['removing the account', merchant => remove(merchant)],
  ['a bounce', async m => returnDebit(market.ctx, (await debitsOf(m))[0].id, 'case:1')],
])('%s ends the mandate, and automatic debit', async (_, end) => {
  const merchant = await linkedMerchant({ autoDebit: true, nights: 1 });

  await end(merchant);
  const endedAt = market.ctx.clock.now();
  await passNights(market, merchant);

  expect(await mandatesOf(merchant)).toMatchObject([{ endedAt }]);
  expect(await isOn(merchant)).toBe(false);
  expect(await debitsOf(merchant)).toHaveLength(1);
});

test('deletion ends the mandate, and leaves no digits of the account', async () => {
  const merchant = await linkedMerchant({ autoDebit: true, nights: 1 });
  const [{ id }] = await debitsOf(merchant);

  await merchant.call(routes.deleteMe);

  const [mandate] = await mandatesOf(merchant);
  expect(mandate.endedAt).not.toBeNull();
  expect(mandate.words).toContain('my account •••• on each night');
  const debit = market.db
    .selectFrom('bankTransfers')
    .select('maskedReference')
    .where('id', '=', id);
  expect(await debit.execute()).toEqual([{ maskedReference: null }]);
});

test('removing an account can be repeated, and a late repeat spares the next account', async () => {
  const merchant = await linkedMerchant({ balanceMinor: 1500 });
  await payOut(merchant, { autoDebit: true });
  await passNights(market, merchant);

  await remove(merchant, merchant.accountId);
  await remove(merchant);
  expect(await setupOf(merchant)).toMatchObject({ account: null, unlinked: null });
  const waiting = [
    ...(await merchant.call(routes.listPayouts)).items,
    ...(await debitsOf(merchant)),
  ];
  expect(waiting).toMatchObject(
    Array(2).fill({ status: 'requested', maskedReference: '•••• 6789' }),
  );

  const { payoutAccountId } = await linkAccount(merchant);
  await remove(merchant, merchant.accountId);
  expect(await setupOf(merchant)).toMatchObject({ account: { id: payoutAccountId } });
});

test('a payout can turn on automatic debit, and a repeat of its key does not do so again', async () => {
  const merchant = await linkedMerchant({ balanceMinor: 2000 });

  const payout = await payOut(merchant, { autoDebit: true }, 'k');
  await passNights(market, merchant);
  expect(await feesOf(merchant)).toMatchObject({ feeStatus: 'active' });
  await changeProfile(merchant, { autoDebit: false });

  expect(await payOut(merchant, { autoDebit: true }, 'k')).toEqual(payout);
  expect(await isOn(merchant)).toBe(false);
  expect(await mandatesOf(merchant)).toHaveLength(1);
});

test('a payout and automatic debit happen together or not at all', async () => {
  const poor = await linkedMerchant({ balanceMinor: 500 });
  await expect(payOut(poor, { autoDebit: true })).rejects.toMatchObject({ code: 'below_minimum' });
  expect(await isOn(poor)).toBe(false);

  const blocked = await linkedMerchant({ autoDebit: true, nights: 1 });
  await returnDebit(market.ctx, (await debitsOf(blocked))[0].id, 'case:2');
  await linkAccount(blocked);
  await market.topUp(blocked, 2000);
  await expect(payOut(blocked, { autoDebit: true })).rejects.toThrow('pay fees by card');
  expect(await balanceOf(blocked)).toBe(1900);
});

describe('in euros', () => {
  const euroMarket = sharedMarket({ at: WEDNESDAY_NOON, env: { CURRENCY: 'EUR' } });

  test('a mandate says what SEPA requires', async () => {
    const merchant = await euroMarket.merchant();
    await linkAccount(merchant);
    await changeProfile(merchant, { autoDebit: true });

    const [{ words }] = (await lookUp(merchant, euroMarket)).mandates;
    expect(words).toMatch(/SEPA Direct Debit mandate, recurrent.*\(A\).*\(B\).*within 8 weeks/);
  });
});
