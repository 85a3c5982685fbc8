import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { refundOrder } from '../../server/src/modules/disputes/index.ts';
import { linkAccount, passNights } from '../../server/test/support/fees.ts';
import { sharedMarket } from '../../server/test/support/market.ts';
import { openApp, openTab, tap } from '../support/browser.ts';
import { openEarnings } from '../support/fees.ts';
import { scrollTo } from '../support/forms.ts';
import { breakRoute, photograph, photographAt } from '../support/photograph.ts';

const market = sharedMarket({ at: '2030-08-29T12:00:00-05:00' });

/** It has been paid out, and so has had most of a refund covered. */
async function busyMerchant(email) {
  const merchant = await market.merchant({ email, menu: [{ name: 'Tray', priceMinor: 2450 }] });
  const sell = async quantity =>
    market.order(await market.consumer({ balanceMinor: 50_000 }), merchant, {
      until: 'collected',
      quantity,
    });
  await linkAccount(merchant);
  await market.topUp(merchant, 500);
  const [order] = [await sell(18), await sell(20), await sell(19)];
  await passNights(market, merchant);
  await merchant.call(routes.requestPayout);
  await sell(1);
  await refundOrder(market.ctx, order.id, 'case:1', 9800);
  await sell(7);
  return merchant;
}

test('takings on a phone in another zone, out of date, and saved from an earlier day', async () => {
  const page = await openApp(market, { as: await busyMerchant(), timezoneId: 'Asia/Tokyo' });
  await openTab(page, 'Earnings');
  await expect(page).toShow('Best day');
  await scrollTo(page, 'Takings');
  await photograph(page, 'takings-other-zone');
  await scrollTo(page, 'Refunds that we covered');
  await photograph(page, 'takings-covered');

  await breakRoute(page, /^\/earnings$/);
  await market.advance(86_400);
  await expect(page).toShow('This may be out of date');
  await scrollTo(page, 'Takings');
  await photograph(page, 'takings-out-of-date');
});

test('statements', async () => {
  await market.advanceTo('2030-09-10T12:00:00-05:00');
  const merchant = await busyMerchant('esperanza.oaxacan.tlayudas@example.com');
  await market.advanceTo('2031-01-10T12:00:00-06:00');
  const page = await openEarnings(market, merchant);
  await tap(page, /^January 2031/);
  await photographAt(page, 'Balance so far', 'statement');
  await tap(page, 'Back');
  await tap(page, 'Earlier months');
  await photograph(page, 'statement-months');

  await tap(page, 'September 2030');
  await photographAt(page, 'Not part of your balance', 'statement-covered');
  await tap(page, 'Email as CSV');
  await photographAt(page, 'On its way', 'statement-mailed');

  await tap(page, 'Month after');
  await photographAt(page, 'No money moved', 'statement-empty');

  await breakRoute(page, /^\/statements/);
  await tap(page, 'Month after');
  await photographAt(page, 'This didn’t load', 'statement-error');

  await page.unrouteAll();
  await page.route('**/statements/*', () => {});
  await tap(page, 'Month after');
  await photographAt(page, 'December 2030', 'statement-loading');
  await page.context().setOffline(true);
  await photographAt(page, 'No connection', 'statement-offline');
});
