import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import {
  changeProfile,
  linkAccount,
  passNights,
  untilEvening,
} from '../../../test/support/fees.ts';
import { restorableMarket } from '../../../test/support/restore.ts';

const payOut = merchant => merchant.call(routes.requestPayout);

test('the operator is told what a return does, and finds the reference that a merchant quotes', async () => {
  const market = await restorableMarket();
  const returned = async ({ reference }, options) =>
    (await market.run('bank returned', { subject: reference, ...options })).summary;
  const merchant = await market.earner(2);
  const cancelled = await payOut(merchant);
  expect(await returned(cancelled, { preview: true })).toContain('It is in no bank file');
  await market.run('bank cancel', { subject: cancelled.reference });
  expect(await returned(cancelled)).toBe('This payout was cancelled before it went to the bank.');

  const bounced = await payOut(merchant);
  await market.settle();
  expect(await returned(bounced, { preview: true })).toBe(
    'Record that the bank returned a payout of $20.00, and unlink its account.',
  );
  await merchant.call(routes.removePayoutAccount);
  await linkAccount(merchant);
  expect(await returned(bounced)).toBe('Record that the bank returned a payout of $20.00.');

  expect((await market.run('user', { subject: merchant.email })).latestBankTransfers).toMatchObject(
    [
      { reference: bounced.reference, status: 'returned' },
      { reference: cancelled.reference, status: 'cancelled' },
    ],
  );
});

test('fee mails offer no debit to a merchant whose debits are blocked', async () => {
  const market = await restorableMarket();
  const [merchant, other] = [await market.earner(0), await market.earner(0)];
  await changeProfile(merchant, { autoDebit: true });
  await passNights(market, merchant);
  await market.settle();
  const [debit] = (await merchant.call(routes.listFeeDebits)).items;
  await market.run('bank returned', { subject: debit.reference });
  await untilEvening(market, merchant);

  const waysFor = ({ email }) =>
    market.mails
      .filter(({ to }) => to === email)
      .flatMap(({ text }) => /in the app to (pay[^.]*)/.exec(text)?.[1] ?? []);
  expect(waysFor(merchant)).toEqual(['pay by card', 'pay ahead by card']);
  expect(waysFor(other)).toEqual([
    'pay by card or from your payout account',
    'pay ahead by card or to turn on automatic debit',
  ]);
});
