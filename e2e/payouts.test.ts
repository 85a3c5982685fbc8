import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { holdPayouts } from '../server/src/modules/bank/index.ts';
import { passNights, WEDNESDAY_NOON } from '../server/test/support/fees.ts';
import { entriesOf, sharedMarket } from '../server/test/support/market.ts';
import { button, tap } from './support/browser.ts';
import { openEarnings, sheetOf, submitAccount } from './support/fees.ts';
import { loseNextReply, scrollTo } from './support/forms.ts';
import { entryRow, linkedMerchant, runCommand, sendToBank } from './support/payouts.ts';
import { figure } from './support/wallet.ts';

const market = sharedMarket({ at: WEDNESDAY_NOON });

test('Earnings shows takings by day, each fee’s outcome and the ledger', async () => {
  const merchant = await market.merchant();
  const consumer = await market.consumer({ balanceMinor: 5000 });
  const page = await openEarnings(market, merchant);
  const fee = date => page.getByTestId('daily-fee').filter({ hasText: date });
  await expect(page).toShow('No sales in the last 14 days');

  await passNights(market, merchant);
  await expect(figure(page, 'Fees owed')).toShow('$1.00');
  await expect(fee('Thu, Jun 11')).toShow('Unpaid');

  await market.topUp(merchant, 500);
  await market.order(consumer, merchant, { until: 'collected', quantity: 4 });
  await passNights(market, merchant);
  await market.order(consumer, merchant, { until: 'collected' });

  await expect(figure(page, 'Balance')).toShow('$30.00');
  await expect(figure(page, 'Sales: $9.00 today, $27.00 this week')).toBeVisible();
  await expect(figure(page, 'Net: $8.00 today, $25.00 this week')).toBeVisible();
  await expect(fee('Thu, Jun 11')).toShow('Paid late');
  await expect(fee('Fri, Jun 12')).toShow(/^Paid$/);
  await expect(page).toShow('Fee for Fri, Jun 12');
  await tap(page, 'Day before');
  await expect(page.getByLabel('Chosen day')).toShow('$18.00');
});

test('a payout says why it is unavailable, until it is possible', async () => {
  const merchant = await market.merchant();
  await market.topUp(merchant, 700);
  const page = await openEarnings(market, merchant);
  await expect(page).toShow('Link a payout account to get paid.');
  await expect(button(page, 'Request payout')).toBeDisabled();

  await tap(page, 'Link payout account');
  await submitAccount(page, 'Taco Truck LLC', '0532 0130 00');
  await expect(page).toShow('•••• 3000');
  await expect(page).toShow('Payouts start at $10.00. You need $3.00 more.');
  await expect(button(page, 'Request payout')).toBeDisabled();

  await market.topUp(merchant, 500);
  await tap(page, 'Request payout');
  await tap(page, 'Pay out only');

  await expect(figure(page, 'Balance')).toShow('$0.00');
  expect((await entriesOf(merchant)).at(-1)).toEqual(['payout', -1200]);
});

test('a payout whose reply is lost is found, and made once', async () => {
  const merchant = await linkedMerchant(market, { balanceMinor: 2000 });
  const page = await openEarnings(market, merchant);
  await loseNextReply(page, 'POST', '**/payouts');

  await tap(page, 'Request payout');
  await tap(page, 'Pay out only');

  await expect(sheetOf(page)).not.toBeVisible();
  await expect(figure(page, 'Balance')).toShow('$0.00');
  expect((await merchant.call(routes.listPayouts)).items).toHaveLength(1);
});

test('an open sheet stops offering a payout that another phone has made', async () => {
  const merchant = await linkedMerchant(market, { balanceMinor: 2000 });
  const page = await openEarnings(market, merchant);
  await tap(page, 'Request payout');

  await merchant.call(routes.requestPayout);

  await expect(sheetOf(page)).toShow('Payouts start at $10.00');
  await expect(button(page, /^Pay out/)).not.toBeVisible();
});

test('the latest payout stays at the top of Earnings until a week after its last step', async () => {
  const merchant = await linkedMerchant(market, { balanceMinor: 2000, autoDebit: true });
  const { reference } = await merchant.call(routes.requestPayout);
  await market.advance(8 * 86_400);
  const page = await openEarnings(market, merchant);
  const latest = button(page, /^\$20\.00 payout/);
  await expect(latest).toShow('Requested');

  await sendToBank(market);
  await expect(latest).toShow('Sent');
  await latest.click();
  await expect(sheetOf(page)).toShow(reference);

  await market.advance(8 * 86_400);
  const later = await openEarnings(market, merchant);
  await expect(later.getByTestId('ledger-entry')).toBeVisible();
  await expect(button(later, /^\$20\.00 payout/)).not.toBeVisible();
});

test('a hold is explained as soon as it is placed', async () => {
  const merchant = await linkedMerchant(market, { balanceMinor: 2000 });
  const page = await openEarnings(market, merchant);
  await expect(button(page, 'Request payout')).not.toBeDisabled();

  await holdPayouts(market.ctx, merchant.profile.id, 'case:1');

  await expect(page).toShow('Payouts are on hold');
  await expect(button(page, 'Request payout')).toBeDisabled();
});

test('a payout is followed to its return, which says why the account went', async () => {
  const merchant = await linkedMerchant(market, { balanceMinor: 2000, autoDebit: true });
  const { id, reference } = await merchant.call(routes.requestPayout);
  const page = await openEarnings(market, merchant);
  const row = entryRow(page, 'To •••• 6789');
  await scrollTo(page, 'History');
  await expect(row).toShow('Requested');
  await row.click();
  await expect(sheetOf(page)).toShow(reference);

  await sendToBank(market);
  await expect(sheetOf(page)).toShow('Payout sent');
  await runCommand(market, 'bank returned', { subject: id });
  await expect(sheetOf(page)).toShow('it was not paid');
  await expect(sheetOf(page).getByLabel('Sent')).toBeVisible();
  await tap(page, 'Close');

  await expect(row).toShow('Returned');
  await expect(page).toShow('Account •••• 6789 was unlinked');
  await expect(page).toShow(/returned a payout.*Automatic debit went off/);
  await expect(button(page, 'Link payout account')).toBeVisible();
});

test('every daily fee can be reached, back to the first', async () => {
  const merchant = await linkedMerchant(market, { balanceMinor: 6000 });
  await market.advance(52 * 86_400);
  const page = await openEarnings(market, merchant);

  await tap(page, 'All daily fees');
  await tap(page, 'Show earlier fees');

  await expect(sheetOf(page).getByTestId('daily-fee').nth(51)).toBeVisible();
  await expect(button(page, 'Show earlier fees')).not.toBeVisible();
});
