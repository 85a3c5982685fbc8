/** Paying on a provider's page, and every way back from it. */
import { routes } from '@vendor-wallet/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { sharedMarketWithProvider } from '../server/test/support/card-provider.ts';
import { linkAccount, passNights } from '../server/test/support/fees.ts';
import { entriesOf, sharedMarket } from '../server/test/support/market.ts';
import {
  chooseAtCheckout,
  newTopUp,
  sendWebhook,
  showCheckout,
  startTopUp,
  webhookBody,
} from '../server/test/support/topups.ts';
import { button, openApp, openTab, tap } from './support/browser.ts';
import { openFeeIntro, sheetOf } from './support/fees.ts';
import { field, toggle } from './support/forms.ts';
import { interceptNext } from './support/late-requests.ts';
import { doubleTap, holdReply, recordRequests } from './support/mishaps.ts';
import { LUNCHTIME, openCart, pair, payButton, soon } from './support/ordering.ts';
import {
  addMoney,
  amountField,
  backOut,
  figure,
  finishCheckout,
  openWallet,
  topUpsOf,
} from './support/wallet.ts';

const openTabOf = page => page.getByRole('tab', { selected: true });

describe('on the local gateway’s page', () => {
  const market = sharedMarket(LUNCHTIME);
  beforeEach(() => showCheckout(market));

  test('one tap opens it, and paying leads back to the Wallet at a clean address', async () => {
    const person = await market.consumer();
    const page = await openWallet(market, person);
    await tap(page, 'Top up');
    await doubleTap(page, 'Add $20.00');
    await tap(page, 'Decline and try again');
    await expect(page).toShow('The card was declined');
    await finishCheckout(page);

    await expect(figure(page, 'New balance')).toShow('$20.00');
    expect(page.url()).toBe(`${market.url}/app/wallet`);
    await tap(page, 'Done');
    await expect(figure(page, 'Balance')).toShow('$20.00');
    expect(await topUpsOf(person)).toMatchObject([{ status: 'succeeded' }]);

    await page.reload();
    await expect(figure(page, 'Balance')).toShow('$20.00');
    await expect(sheetOf(page)).not.toBeVisible();
  });

  test('backing out leaves it to finish, and only a payment is money on its way', async () => {
    const page = await openWallet(market, await market.consumer());
    await addMoney(page, '20');
    await backOut(page);
    await page.reload();
    await expect(page).toShow('Finish paying');
    await expect(figure(page, 'On its way')).not.toBeVisible();

    await tap(page, /^Finish paying \$20.00/);
    await tap(page, 'Continue');
    const check = await holdReply(page, 'POST', '**/check', () => tap(page, 'Take a while'));
    await expect(sheetOf(page)).toBeVisible();
    expect(await sheetOf(page).innerText()).not.toContain('Finish paying');
    await check.deliver();
    await expect(sheetOf(page)).toShow('$20.00 pending');
    await expect(figure(page, 'On its way')).toShow('$20.00');
    await tap(page, 'Start another payment');
    await expect(sheetOf(page)).toShow('$20.00 is already on its way');
    await tap(page, 'Close');

    await tap(page, 'Top up');
    await expect(sheetOf(page)).toShow('$20.00 pending');
    await market.advance(60);
    await expect(figure(page, 'New balance')).toShow('$20.00');
  });

  test.each(['deliver', 'lose'])('cancelling is no failure: %s its reply', async fate => {
    const person = await market.consumer();
    const page = await openWallet(market, person);
    await addMoney(page, '20');
    await backOut(page);
    const cancels = recordRequests(page, 'POST', /cancel$/);
    const cancel = () => doubleTap(page, 'Cancel payment');
    await (await holdReply(page, 'POST', '**/cancel', cancel))[fate]();

    await expect(sheetOf(page)).toShow('Payment cancelled');
    await expect(page.getByRole('alert')).not.toBeVisible();
    await tap(page, 'Done');
    await expect(page).not.toShow('$20.00');
    expect(cancels).toHaveLength(1);
    expect(await topUpsOf(person)).toMatchObject([{ failure: 'abandoned' }]);
  });

  test('one that runs out of time is not called cancelled', async () => {
    const page = await openWallet(market, (await newTopUp(market)).owner);
    await expect(page).toShow('Finish paying');
    await market.advance(3600);
    await expect(button(page, /^Dismiss/)).toBeVisible();
    expect(await page.getByText('cancelled').count()).toBe(0);
    await expect(page).toShow('$20.00 not added');
  });

  test('one that was paid elsewhere meanwhile is too late to cancel', async () => {
    const topUp = await newTopUp(market);
    const page = await openWallet(market, topUp.owner);
    await tap(page, /^Finish paying/);
    await expect(button(page, 'Cancel payment')).toBeVisible();
    await chooseAtCheckout(topUp, 'slow');
    await tap(page, 'Cancel payment');
    await expect(sheetOf(page)).toShow('too late to cancel');
    await expect(sheetOf(page)).toShow('$20.00 pending');
  });

  test('from the Cart it leads back to the same cart and note, ready to pay', async () => {
    const { consumer, merchant } = await pair(market, { consumer: { balanceMinor: 0 } });
    const page = await openCart(market, { consumer, merchant });
    await field(page, 'Note for the vendor').fill('No onions');
    await addMoney(page, '9');
    await backOut(page);
    await tap(page, 'Close');
    await expect(page).toShow('A top-up is not paid yet.');
    await expect(page).not.toShow('on its way');

    await tap(page, 'Finish paying');
    await tap(page, 'Continue');
    await finishCheckout(page);
    await expect(page).toShow('$9.00 added');
    await payButton(page).click();
    await expect(page).toShow('Waiting for the vendor');
    expect((await consumer.call(routes.listOrders)).items).toMatchObject([
      { note: 'No onions', totalMinor: 900 },
    ]);
  });

  test('if that cart has been emptied meanwhile, it leads to the Wallet', async () => {
    const people = await pair(market, { consumer: { balanceMinor: 0 } });
    const page = await openCart(market, people);
    await addMoney(page, '9');
    await backOut(page);
    await tap(page, 'Close');
    await tap(page, 'Remove Tacos');
    await expect(page).toShow('Your cart is empty');
    await page.goForward();
    await finishCheckout(page);
    await expect(figure(page, 'New balance')).toShow('$9.00');
  });

  test.each(['Dashboard', 'Earnings'])(
    'a hidden stall that backs out is on its %s again, and can cancel or finish',
    async tab => {
      const merchant = await market.merchant();
      await passNights(market, merchant);
      const page = await openApp(market, { as: merchant });
      await openTab(page, tab);
      await tap(page, 'Pay now');
      await tap(page, 'Pay $5.00 by card');
      await backOut(page);
      await tap(page, 'Cancel payment');
      await tap(page, 'Done');

      await tap(page, 'Pay now');
      await tap(page, 'Pay $5.00 by card');
      await backOut(page);
      await tap(page, 'Close');
      await expect(page).toShow('Your card payment isn’t finished. Customers can’t find you');
      await tap(page, 'Finish or cancel');
      await tap(page, 'Continue');
      await finishCheckout(page);
      await expect(page).toShow('$5.00 paid towards your fees');
      await expect(page).toShow('Fees covered for 4 days');
      await expect(openTabOf(page)).toShow(tab);
      await tap(page, 'Manage');
      await expect(sheetOf(page)).toShow('Balance now');
      await tap(page, 'Close');
    },
  );

  test('a stall’s choice of card and amount outlasts a lost request and a checkout', async () => {
    const merchant = await market.merchant();
    await linkAccount(merchant);
    await passNights(market, merchant);
    const page = await openApp(market, { as: merchant });
    await tap(page, 'Pay now');
    await page.getByRole('radio', { name: 'Card' }).click();
    await page.getByRole('radio', { name: '30 days' }).click();
    const pay = 'Pay $31.00 by card';
    await (await interceptNext(page, '/topups', () => tap(page, pay))).drop();
    await expect(page).toShow('nothing was charged');
    await tap(page, pay);

    await backOut(page);
    await tap(page, 'Cancel payment');
    await tap(page, 'Start another payment');
    await expect(button(page, pay)).toBeVisible();
  });

  test('a stall that pays ahead straight after set-up comes back to its Dashboard', async () => {
    const { page } = await openFeeIntro(market);
    await tap(page, 'Pay ahead');
    await tap(page, 'Pay $5.00 by card');
    await finishCheckout(page, 'Take a while');
    await expect(sheetOf(page)).toShow('$5.00 pending');
    await expect(page).toShow('Your card payment is waiting to be confirmed.');
    await expect(openTabOf(page)).toShow('Dashboard');
    await tap(page, 'Start another payment');
    await expect(sheetOf(page)).toShow('$5.00 is already on its way');
  });

  test('a wallet whose card payments are paused is told why', async () => {
    const topUp = await newTopUp(market);
    await chooseAtCheckout(topUp, 'pay');
    await market.order(topUp.owner, await market.merchant(), { until: 'collected' });
    await sendWebhook(market, webhookBody('reversed', topUp));
    const page = await openWallet(market, topUp.owner);
    await addMoney(page, '20');
    await expect(page.getByRole('alert')).toShow('Card payments are paused');
  });

  test('Settings switches the page off and on', async () => {
    const page = await openApp(market, { as: await market.consumer() });
    await openTab(page, 'Settings');
    for (const checkout of [false, true]) {
      await toggle(page, 'Test checkout page').click();
      await soon(() => market.anyone.call(routes.getGateway)).toMatchObject({ checkout });
    }
  });

  test.each(['deliver', 'lose'])(
    'a start that is learnt of after the sheet has closed takes nobody away: %s its reply',
    async fate => {
      const page = await openWallet(market, await market.consumer());
      const visits = recordRequests(page, 'GET', /\/sandbox\/checkout\//);
      const start = await holdReply(page, 'POST', '**/topups', () => addMoney(page, '20'));
      await tap(page, 'Close');
      await start[fate]();
      await page.waitForFunction(() => !sessionStorage.getItem('store:attempt:/topups'));

      await tap(page, /^Finish paying/);
      await expect(button(page, 'Continue')).not.toBeDisabled();
      expect(visits).toEqual([]);
    },
  );

  test('a tab that did not set out shows the outcome, unless it is someone else’s', async () => {
    const [topUp, foreign] = [await newTopUp(market), await newTopUp(market)];
    await chooseAtCheckout(topUp, 'pay');
    const page = await openApp(market, { as: topUp.owner });
    const refused = page.waitForResponse(`**/topups/${foreign.id}`);
    await page.goto(`${market.url}/?topup=${foreign.id}`);
    expect((await refused).status()).toBe(404);
    await expect(openTabOf(page)).toShow('Discover');

    await page.goto(`${market.url}/?topup=${topUp.id}`);
    await expect(figure(page, 'New balance')).toShow('$20.00');
  });

  test('a link that is opened during a checkout leads where it says', async () => {
    const page = await openWallet(market, await market.consumer());
    await addMoney(page, '20');
    await button(page, 'Pay').waitFor();
    await page.goto(`${market.url}/app/orders`);
    await expect(page).toShow('No orders yet');
    await expect(openTabOf(page)).toShow('Orders');
  });

  // Playwright switches that cache off, so the page is kept from leaving and sent the cache's event.
  test('a page from the back/forward cache starts afresh where it was', async () => {
    const page = await openWallet(market, await market.consumer());
    await page.route('**/sandbox/checkout/*', route => route.fulfill({ status: 204 }));
    await addMoney(page, '20');
    await expect(sheetOf(page)).toShow('Opening the payment page');
    const reloaded = page.waitForEvent('load');
    await page.evaluate(
      "setTimeout(() => dispatchEvent(new PageTransitionEvent('pageshow', { persisted: true })))",
    );
    await reloaded;
    await expect(sheetOf(page)).toShow('Finish paying $20.00');
  });
});

describe('with a gateway that cannot cancel', () => {
  const market = sharedMarketWithProvider();

  async function openUnpaid() {
    const person = await market.consumer();
    const topUp = await startTopUp(person, 2000);
    const page = await openWallet(market, person);
    await tap(page, /^Finish paying/);
    await expect(button(page, 'Cancel payment')).toBeVisible();
    return { person, topUp, page };
  }

  test('Settings has no switch for a test page', async () => {
    const page = await openApp(market, { as: await market.consumer() });
    await openTab(page, 'Settings');
    await expect(page).toShow('Test clock');
    await expect(page).not.toShow('Test checkout page');
  });

  test('what is given up is unfinished, in nobody’s way, and credited if it is paid after all', async () => {
    const { person, topUp, page } = await openUnpaid();
    market.provider.beforeCall = () => Promise.reject(new Error('Down.'));
    await tap(page, 'Cancel payment');
    await expect(page.getByRole('alert')).toShow('may still be open');
    market.provider.beforeCall = null;
    await tap(page, 'Cancel payment');
    await expect(sheetOf(page)).toShow('will expire by itself');
    await expect(button(page, 'Continue')).toBeVisible();
    await tap(page, 'Close');

    await expect(figure(page, 'On its way')).not.toBeVisible();
    await tap(page, 'Dismiss: $20.00 top-up unfinished');
    await expect(page).not.toShow('unfinished');
    await tap(page, 'Top up');
    await expect(amountField(page)).toBeVisible();

    await market.provider.pay(topUp.gatewayIntentId);
    await expect(page).toShow('$20.00 added');
    expect(await entriesOf(person)).toEqual([['topup', 2000]]);
  });
});
