import { beforeEach, describe, test } from 'vitest';
import { sharedMarketWithProvider } from '../../server/test/support/card-provider.ts';
import { passNights } from '../../server/test/support/fees.ts';
import { sharedMarket } from '../../server/test/support/market.ts';
import {
  chooseAtCheckout,
  newTopUp,
  sendWebhook,
  showCheckout,
  startTopUp,
  webhookBody,
} from '../../server/test/support/topups.ts';
import { openApp, openTab, tap } from '../support/browser.ts';
import { scrollTo } from '../support/forms.ts';
import { holdReply } from '../support/mishaps.ts';
import { LUNCHTIME, openCart, pair } from '../support/ordering.ts';
import { breakRoute, photographAt } from '../support/photograph.ts';
import { addMoney, backOut, openWallet } from '../support/wallet.ts';

describe('the local gateway’s checkout', () => {
  const market = sharedMarket(LUNCHTIME);
  beforeEach(() => showCheckout(market));

  test('opened, left and cancelled', async () => {
    const page = await openWallet(market, await market.consumer());
    await page.route('**/sandbox/checkout/*', route => route.fulfill({ status: 204 }));
    await addMoney(page, '500');
    await photographAt(page, 'Opening the payment page', 'checkout-opening');
    const check = await holdReply(page, 'POST', '**/check', () => page.reload());
    await photographAt(page, 'Asking the card provider', 'checkout-asking');
    await check.deliver();
    await photographAt(page, 'Cancel payment', 'checkout-finish');

    await page.context().setOffline(true);
    await photographAt(page, 'We’ll check when the signal is back', 'checkout-offline');
    await page.context().setOffline(false);
    await tap(page, 'Cancel payment');
    await photographAt(page, 'Payment cancelled', 'checkout-cancelled');
  });

  test('every kind of top-up that is not in the balance', async () => {
    const charged = await newTopUp(market);
    const person = charged.owner;
    await startTopUp(person, 1000);
    await market.advance(31 * 60);
    await sendWebhook(market, webhookBody('succeeded', charged));
    await market.advance(60);
    await chooseAtCheckout(await startTopUp(person, 1313), 'pay');
    const unpaid = await startTopUp(person, 50_000);
    const page = await openWallet(market, person);
    await photographAt(page, 'Charge sent back', 'checkout-rows');
    await tap(page, /Charge sent back/);
    await photographAt(page, 'your card was charged', 'checkout-refunded');
    await tap(page, 'Close');
    await tap(page, /Payment not finished/);
    await photographAt(page, 'ran out of time', 'checkout-abandoned');
    await tap(page, 'Close');

    await tap(page, /^Finish paying/);
    await chooseAtCheckout(unpaid, 'slow');
    await tap(page, 'Cancel payment');
    await photographAt(page, 'too late to cancel', 'checkout-too-late');
  });

  test('left from a cart', async () => {
    const page = await openCart(market, await pair(market, { consumer: { balanceMinor: 0 } }));
    await addMoney(page, '9');
    await backOut(page);
    await tap(page, 'Close');
    await photographAt(page, 'A top-up is not paid yet', 'checkout-cart');
  });

  test('left by a hidden stall, and its switch', async () => {
    const merchant = await market.merchant();
    await passNights(market, merchant);
    await startTopUp(merchant, 500);
    const page = await openApp(market, { as: merchant });
    await photographAt(page, 'Finish or cancel', 'checkout-dashboard');

    await breakRoute(page, /^\/sandbox\/gateway/);
    await openTab(page, 'Settings');
    await scrollTo(page, 'Test payments');
    await photographAt(page, 'Reload', 'checkout-switch-error');
    await page.unrouteAll();
    await tap(page, 'Reload');
    await photographAt(page, 'Test checkout page', 'checkout-switch');
  });
});

describe('a gateway that can neither cancel nor refund', () => {
  const market = sharedMarketWithProvider();

  test('down, then given up, then charged after failing', async () => {
    const { owner, gatewayIntentId } = await newTopUp(market);
    market.provider.beforeCall = () => Promise.reject(new Error('Down.'));
    const page = await openWallet(market, owner);
    await tap(page, /^Finish paying/);
    await photographAt(page, 'We couldn’t ask', 'checkout-unasked');
    await tap(page, 'Cancel payment');
    await photographAt(page, 'may still be open', 'checkout-cancel-error');
    market.provider.beforeCall = null;
    await tap(page, 'Cancel payment');
    await photographAt(page, 'will expire by itself', 'checkout-given-up');
    await tap(page, 'Close');

    await market.provider.pay(gatewayIntentId, 'a declined card');
    await market.provider.pay(gatewayIntentId);
    await photographAt(page, 'failed. Charge going back', 'checkout-news');
    await tap(page, /Charge going back/);
    await photographAt(page, 'sending all of it back', 'checkout-refunding');
  });
});
