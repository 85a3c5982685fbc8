import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import {
  feesOf,
  linkAccount,
  passNights,
  runCommand,
  WEDNESDAY_NOON,
} from '../../../test/support/fees.ts';
import { outcomesOf, sharedMarket } from '../../../test/support/market.ts';
import { returnDebit } from '../fees/index.ts';

const market = sharedMarket({ at: WEDNESDAY_NOON });
const cardOf = async merchant => (await feesOf(merchant)).card;
const outcomeOf = async (merchant, amountMinor) =>
  (await outcomesOf([merchant.call(routes.startTopUp, { body: { amountMinor } })]))[0];

async function payAndWithdraw(amountMinor) {
  const merchant = await market.merchant();
  await linkAccount(merchant);
  const topUp = await market.topUp(merchant, amountMinor);
  await merchant.call(routes.requestPayout, { body: {} });
  return [merchant, topUp];
}

test('the amount that may be paid by card is the most that is taken', async () => {
  const merchant = await market.merchant();
  await market.topUp(merchant, 5000);

  expect(await cardOf(merchant)).toEqual({
    maxMinor: 1500,
    reason: expect.stringContaining('limited to $65.00 in 30 days'),
  });
  expect(await outcomeOf(merchant, 1501)).toBe('limit_reached');
  expect(await outcomeOf(merchant, 1500)).toBe('ok');
});

test('at the cap it is nothing, until there is a debt to clear', async () => {
  const [merchant] = await payAndWithdraw(6200);
  expect(await cardOf(merchant)).toMatchObject({ maxMinor: 0 });
  expect(await outcomeOf(merchant, 500)).toBe('limit_reached');

  await passNights(market, merchant);

  expect(await cardOf(merchant)).toMatchObject({ maxMinor: 500 });
  expect(await outcomeOf(merchant, 500)).toBe('ok');
});

test('after a chargeback that left the wallet short it is nothing', async () => {
  const [merchant, topUp] = await payAndWithdraw(2000);
  await runCommand(market, 'chargeback', { subject: topUp.id });

  expect(await cardOf(merchant)).toEqual({
    maxMinor: 0,
    reason: expect.stringContaining('reversed'),
  });
  expect(await outcomeOf(merchant, 500)).toBe('invalid_state');
});

test('only the fees of a returned debit are owed again, and only until they are paid', async () => {
  const merchant = await market.merchant();
  await linkAccount(merchant);
  await passNights(market, merchant);
  await merchant.call(routes.payFees, { body: {} });
  await passNights(market, merchant);
  expect(await feesOf(merchant)).toMatchObject({ owedMinor: 100, owedAgain: false });

  const [debit] = (await merchant.call(routes.listFeeDebits)).items;
  await returnDebit(market.ctx, debit.id, 'case:1');
  expect(await feesOf(merchant)).toMatchObject({
    owedAgain: true,
    items: [{ owedAgain: false }, { owedAgain: true }],
  });

  await market.topUp(merchant, 500);
  expect(await feesOf(merchant)).toMatchObject({
    owedAgain: false,
    items: [{ owedAgain: false }, { owedAgain: false }],
  });
});
