import { expect, test } from 'vitest';
import { LIMITS_ON } from '../../server/test/support/limits.ts';
import { sharedMarket } from '../../server/test/support/market.ts';
import { openApp, openTab, tap } from '../support/browser.ts';
import { choosePhoto, fillIn, jpeg, loseNextReply, openSetting } from '../support/forms.ts';
import { holdPastTimeOut, holdWithdrawals, PAYMENTS } from '../support/late-requests.ts';
import { openCart, pair, payButton } from '../support/ordering.ts';
import { photograph } from '../support/photograph.ts';

const market = sharedMarket({ env: LIMITS_ON });

test('a new dish whose upload is cut', async () => {
  const page = await openApp(market, { as: await market.merchant({ name: 'Cart', menu: [] }) });
  await openTab(page, 'Menu');
  await tap(page, 'Add a dish');
  await fillIn(page, { 'Dish name': 'Elote', Price: '3' });
  await choosePhoto(page, await jpeg());
  await page.route('**/photo', route => route.abort());
  await tap(page, 'Add to menu');
  await expect(page).toShow('the dish is on your menu');
  await photograph(page, 'dish-half-saved');
  await tap(page, 'Back');
  await photograph(page, 'dish-half-saved-leaving');
});

test('feedback whose reply is lost', async () => {
  const page = await openApp(market, { as: await market.consumer() });
  await openSetting(page, 'Send feedback');
  await fillIn(page, { 'Your feedback': 'More dumplings, please.' });
  await loseNextReply(page, 'POST', '**/feedback');
  await tap(page, 'Send');
  await expect(page).toShow('We can’t tell whether');
  await photograph(page, 'feedback-reply-lost');
});

test('a cart with too many orders unanswered', async () => {
  const { consumer, merchant } = await pair(market, { consumer: { balanceMinor: 5000 } });
  await Promise.all([1, 2, 3].map(() => market.order(consumer, merchant)));
  const page = await openCart(market, { consumer, merchant });
  await payButton(page).click();
  await expect(page).toShow('has yet to answer');
  await photograph(page, 'cart-too-many-orders');
});

test.each(Object.entries(PAYMENTS))('a late %s', async (name, payment) => {
  const { page } = await payment.start(market);
  await payment.reach(page);
  const letWithdraw = await holdWithdrawals(page);
  await holdPastTimeOut(page, payment.route, () => tap(page, payment.pay));
  await expect(page).toShow('Checking');
  await photograph(page, `late-${name}-checking`);
  letWithdraw();
  await expect(page).toShow(payment.unsent);
  await photograph(page, `late-${name}-withdrawn`);
  await page.context().setOffline(true);
  await expect(page).toShow('signal');
  await photograph(page, `late-${name}-withdrawn-offline`);
});
