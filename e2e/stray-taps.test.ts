/** No button that moves money takes a tap that was meant for what stood there before. */
import { expect, test } from 'vitest';
import { sharedMarket } from '../server/test/support/market.ts';
import { button, openTab, tap } from './support/browser.ts';
import { payAcross } from './support/late-orders.ts';
import { PAYMENTS } from './support/late-requests.ts';
import { recordRequests } from './support/mishaps.ts';
import { changeItem, LUNCHTIME, openCart, pair, payButton, track } from './support/ordering.ts';

const market = sharedMarket(LUNCHTIME);
const PAY = 'Pay from wallet';

/**
 * Taps `control`, and then the button called `name` in the first frame in which that is on top. Gives
 * what was sent by the time that the button takes taps.
 */
async function sentByDoubleTap(control, name) {
  const page = control.page();
  await control.click({ trial: true });
  const sent = recordRequests(page, 'POST', /./);
  await control.evaluate(async (first, label) => {
    const find = () =>
      [...document.querySelectorAll('button')].find(
        each => each.textContent === label && !each.closest('[aria-hidden="true"]'),
      );
    first.click();
    do await new Promise(drawn => requestAnimationFrame(drawn));
    while (!find());
    find().click();
  }, name);
  await Promise.any([button(page, name).click({ trial: true }), page.waitForRequest(isPost)]);
  await page.evaluate(() => fetch('/health'));
  return sent.map(request => request.url());
}

const isPost = request => request.method() === 'POST';

test('Pay, after View cart, a confirmed total and a closed sheet; Cancel, after its question', async () => {
  const { consumer, merchant } = await pair(market, { consumer: { balanceMinor: 800 } });
  const page = await openCart(market, { consumer, merchant });
  await tap(page, 'Top up');
  await market.topUp(consumer, 500);
  await payButton(page).and(page.locator(':enabled')).waitFor();
  expect(await sentByDoubleTap(button(page, 'Close'), PAY)).toEqual([]);

  await tap(page, 'Back');
  await expect(payButton(page)).not.toBeVisible();
  expect(await sentByDoubleTap(page.getByRole('button', { name: 'View cart' }), PAY)).toEqual([]);

  await payAcross(page, () => changeItem(merchant, merchant.menu[0], { priceMinor: 500 }));
  expect(await sentByDoubleTap(button(page, 'Confirm total'), PAY)).toEqual([]);

  await sentByDoubleTap(payButton(page), 'Cancel order');
  await expect(page).not.toShow('Cancel this order?');
  expect(await sentByDoubleTap(button(page, 'Cancel order'), 'Cancel and refund')).toEqual([]);
});

test('Pay, after Order again', async () => {
  const { consumer, merchant } = await pair(market);
  const order = await market.order(consumer, merchant, { until: 'collected' });
  const page = await openCart(market, { consumer, merchant });
  await tap(page, 'Remove Tacos');
  await tap(page, 'Find food');
  await track(page, order);
  expect(await sentByDoubleTap(button(page, 'Order again'), PAY)).toEqual([]);
});

test.each([
  ['top-up', 'Wallet', 'Top up'],
  ['payout', 'Earnings', 'Request payout'],
  ['debit', 'Dashboard', 'Pay now'],
])('a %s, as its sheet opens', async (kind, tab, opener) => {
  const { start, pay } = PAYMENTS[kind];
  const { page } = await start(market);
  await openTab(page, tab);
  expect(await sentByDoubleTap(button(page, opener), pay)).toEqual([]);
});
