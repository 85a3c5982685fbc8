import { expect, test } from 'vitest';
import { linkAccount, passNights, WEDNESDAY_NOON } from '../../server/test/support/fees.ts';
import { sharedMarket } from '../../server/test/support/market.ts';
import { openApp, openTab, tap } from '../support/browser.ts';
import {
  enterAccount,
  openEarnings,
  openFeeIntro,
  sheetOf,
  submitAccount,
} from '../support/fees.ts';
import { scrollTo } from '../support/forms.ts';
import { breakRoute, LONG_NAME, photograph } from '../support/photograph.ts';

const market = sharedMarket({ at: WEDNESDAY_NOON });

test('the end of set-up', async () => {
  const { page } = await openFeeIntro(market);
  await photograph(page, 'fee-intro');

  await tap(page, 'Pay ahead');
  await photograph(page, 'fee-intro-pay-ahead');

  await tap(page, 'Pay $5.00 by card');
  await expect(page).toShow('Fees covered for 5 days');
  await expect(sheetOf(page)).not.toBeVisible();
  await expect(page).not.toShow('$5.00 paid towards your fees');
  await photograph(page, 'fee-intro-covered');
});

test('the fee banner and its ways out', async () => {
  const merchant = await market.merchant({ name: LONG_NAME });
  const page = await openApp(market, { as: merchant });
  await expect(page).toShow('isn’t covered');
  await photograph(page, 'fee-uncovered');

  await passNights(market, merchant);
  await expect(page).toShow('day 1 of 3');
  await photograph(page, 'fee-arrears');

  await passNights(market, merchant, 2);
  await expect(page).toShow('Suspended: $3.00 owed');
  await photograph(page, 'fee-suspended');

  await tap(page, 'Pay now');
  await photograph(page, 'fee-pay-by-card');

  await linkAccount(merchant);
  await expect(page).toShow('Debit $3.00');
  await photograph(page, 'fee-pay-by-debit');
});

test('earnings before any sale, linking an account, and a failure', async () => {
  const page = await openApp(market, { as: await market.merchant({ name: LONG_NAME }) });
  await breakRoute(page, /^\/(earnings|fees)$/);
  await openTab(page, 'Earnings');
  await expect(page).toShow('This didn’t load');
  await photograph(page, 'earnings-error');

  await page.unrouteAll();
  await page.reload();
  await openTab(page, 'Earnings');
  await expect(page).toShow('No sales in the last');
  await photograph(page, 'earnings-empty');

  await tap(page, 'Link payout account');
  const form = await enterAccount(page, LONG_NAME, '12');
  await expect(form.getByRole('alert')).toBeVisible();
  await photograph(page, 'payout-account-page');
});

test('earnings after two weeks of trade, and a payout', async () => {
  const merchant = await market.merchant({ menu: [{ name: 'Party tray', priceMinor: 2450 }] });
  await market.topUp(merchant, 500);
  for (const quantity of [6, 9, 14, 11, 0, 4, 7, 8, 12, 18, 13, 0, 5, 9]) {
    await passNights(market, merchant);
    if (quantity > 0) {
      const consumer = await market.consumer({ balanceMinor: 50_000 });
      await market.order(consumer, merchant, { until: 'collected', quantity });
    }
  }
  const page = await openEarnings(market, merchant);
  await tap(page, 'Link payout account');
  await submitAccount(page, LONG_NAME, '000123456789');
  await expect(page).toShow('Best day');
  await expect(page).not.toShow('Payout account linked');
  await photograph(page, 'earnings');

  await scrollTo(page, 'Takings');
  await photograph(page, 'earnings-takings');
  await scrollTo(page, 'Payout account');
  await photograph(page, 'earnings-fees');

  await tap(page, 'Request payout');
  await photograph(page, 'payout');

  await tap(page, 'Close');
  await page.context().setOffline(true);
  await expect(page).toShow('when the signal is back');
  await photograph(page, 'earnings-offline');
});
