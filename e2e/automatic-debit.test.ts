import { routes } from '@vendor-wallet/contract';
import { describe, expect, test } from 'vitest';
import { feesOf, linkAccount, passNights, WEDNESDAY_NOON } from '../server/test/support/fees.ts';
import { balanceOf, sharedMarket } from '../server/test/support/market.ts';
import { button, openApp, openTab, tap } from './support/browser.ts';
import { openEarnings, sheetOf } from './support/fees.ts';
import { loseNextReply, profileOf, toggle } from './support/forms.ts';
import { linkedMerchant, mandatesOf, payoutsOf, runCommand } from './support/payouts.ts';

const market = sharedMarket({ at: WEDNESDAY_NOON });
const BOTH = 'Pay out $20.00 and turn on automatic debit';

const wordsOn = page => page.getByText(/^I allow/).innerText();
const isOn = async merchant => (await profileOf(merchant)).autoDebit;

test('the payout sheet leads with automatic debit, whose words are stored, also if the reply is lost', async () => {
  const merchant = await linkedMerchant(market, { balanceMinor: 2000 });
  const page = await openEarnings(market, merchant);
  await loseNextReply(page, 'POST', '**/payouts');
  await tap(page, 'Request payout');
  const words = await wordsOn(page);

  await tap(page, BOTH);

  await expect(page).toShow('Payout of $20.00 requested');
  await expect(page).toShow('Covered by automatic debit');
  expect(await mandatesOf(market, merchant)).toMatchObject([{ words }]);
  await passNights(market, merchant);
  expect(await feesOf(merchant)).toMatchObject({ feeStatus: 'active' });
});

test('paying out alone says what it means, and turns nothing on', async () => {
  const merchant = await linkedMerchant(market, { balanceMinor: 2000 });
  const page = await openEarnings(market, merchant);
  await tap(page, 'Request payout');
  await expect(sheetOf(page)).toShow('your stall will be hidden');

  await tap(page, 'Pay out only');

  await expect(page).toShow('Next $1.00 fee isn’t covered');
  expect([await balanceOf(merchant), await isOn(merchant)]).toEqual([0, false]);
});

test('the sheet is plain where automatic debit is on, or blocked', async () => {
  const merchant = await linkedMerchant(market, { autoDebit: true });
  await passNights(market, merchant);
  await market.topUp(merchant, 2000);
  const page = await openEarnings(market, merchant);
  await tap(page, 'Request payout');
  await expect(sheetOf(page)).toShow('Automatic debit is on');
  await expect(button(page, 'Pay out $20.00')).toBeVisible();

  const { items } = await merchant.call(routes.listFeeDebits);
  await runCommand(market, 'bank returned', { subject: items[0].id });
  await linkAccount(merchant);

  await expect(sheetOf(page)).toShow('Your bank returned a debit, so pay fees by card.');
  await tap(page, 'Pay out $19.00');
  await expect(sheetOf(page)).not.toBeVisible();
  expect(await payoutsOf(merchant)).toHaveLength(1);
});

test('during a waiver, the sheet names the first fee after it', async () => {
  const merchant = await linkedMerchant(market, { balanceMinor: 2000 });
  await runCommand(market, 'waive', { subject: merchant.email, until: '2026-07-31' });
  const page = await openEarnings(market, merchant);
  await tap(page, 'Request payout');
  await expect(sheetOf(page).getByLabel('Next daily fee')).toShow('Aug 1, 12:05 AM');
});

test('the switch shows the words first, then offers to clear what is owed', async () => {
  const merchant = await linkedMerchant(market);
  await passNights(market, merchant, 2);
  const page = await openEarnings(market, merchant);
  await toggle(page, 'Automatic debit').click();
  await tap(page, 'Not now');
  expect(await isOn(merchant)).toBe(false);

  await toggle(page, 'Automatic debit').click();
  const automatic = await wordsOn(page);
  await tap(page, 'Agree and turn on');
  await tap(page, 'Clear it now');
  const once = await wordsOn(page);
  await tap(page, 'Debit $2.00');

  await expect(page).toShow('Covered by automatic debit');
  expect(await mandatesOf(market, merchant)).toMatchObject([{ words: automatic }, { words: once }]);
});

test('words for an account that another phone has since changed turn nothing on', async () => {
  const merchant = await linkedMerchant(market);
  const page = await openEarnings(market, merchant);
  await toggle(page, 'Automatic debit').click();
  await linkAccount(merchant);

  await tap(page, 'Agree and turn on');

  await expect(page).toShow('Your payout account has changed');
  expect(await mandatesOf(market, merchant)).toEqual([]);
});

test('after a change of account, automatic debit is said to be off, and offered again', async () => {
  const merchant = await linkedMerchant(market, { autoDebit: true });
  const page = await openEarnings(market, merchant);
  await tap(page, 'Change payout account');
  await expect(page.locator('iframe')).toBeVisible();
  const { payoutAccountId } = await linkAccount(merchant);
  await expect(page).toShow('It ended with your old account.');

  await tap(page, 'Turn it on again');
  await tap(page, 'Agree and turn on');

  await expect(page).toShow('Covered by automatic debit');
  await expect(page).not.toShow('It ended with your old account.');
  expect((await mandatesOf(market, merchant))[0]).toMatchObject({ accountId: payoutAccountId });
});

test('removing the account asks first, and says what that ends', async () => {
  const merchant = await linkedMerchant(market, { autoDebit: true });
  const page = await openEarnings(market, merchant);
  await tap(page, 'Remove account');
  await expect(page).toShow('Automatic debit ends');
  await tap(page, 'Keep it');
  expect(await isOn(merchant)).toBe(true);

  await loseNextReply(page, 'DELETE', '**/payout-account?*');
  await tap(page, 'Remove account');
  await tap(page, 'Remove');

  await expect(button(page, 'Link payout account')).toBeVisible();
  await expect(page).not.toShow('was unlinked');
  expect(await isOn(merchant)).toBe(false);
});

describe('in euros, on a small phone', () => {
  const euroMarket = sharedMarket({ at: WEDNESDAY_NOON, env: { CURRENCY: 'EUR' } });
  const viewport = { width: 320, height: 640 };

  test('the long mandate leaves the buttons in sight', async () => {
    const merchant = await linkedMerchant(euroMarket);
    await passNights(euroMarket, merchant);
    const page = await openApp(euroMarket, { as: merchant, viewport });
    const bottomOf = name => button(page, name).evaluate(it => it.getBoundingClientRect().bottom);
    const expectInSight = name =>
      expect.poll(() => bottomOf(name), { timeout: 10_000 }).toBeLessThan(viewport.height);

    await tap(page, 'Pay now');
    await expectInSight('Debit €1.00');
    await toggle(page, 'Automatic debit').click();
    await expectInSight('Not now');
    await tap(page, 'Not now');
    await tap(page, 'Close');

    await euroMarket.topUp(merchant, 2000);
    await openTab(page, 'Earnings');
    await tap(page, 'Request payout');
    await expectInSight('Pay out only');
  });
});
