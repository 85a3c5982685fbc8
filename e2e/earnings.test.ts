import { routes } from '@vendor-wallet/contract';
import { expect, onTestFinished, test } from 'vitest';
import { refundOrder } from '../server/src/modules/disputes/index.ts';
import { linkAccount, passNights } from '../server/test/support/fees.ts';
import { startMarket } from '../server/test/support/market.ts';
import { button, openApp, openTab, tap } from './support/browser.ts';
import { openEarnings } from './support/fees.ts';
import { loseNextReply } from './support/forms.ts';
import { doubleTap } from './support/mishaps.ts';
import { figure } from './support/wallet.ts';

/** A stall in Austin that has sold 13.50 at 19:00 on Thursday 31 January. */
async function afterASale() {
  const market = await startMarket({ at: '2030-01-31T19:00:00-06:00' });
  onTestFinished(market.close);
  const merchant = await market.merchant();
  const consumer = await market.consumer({ balanceMinor: 5000 });
  const order = await market.order(consumer, merchant, { until: 'collected', quantity: 3 });
  return { market, merchant, order };
}

const lines = page => page.getByTestId('statement-line').allTextContents();

test('a statement leads from opening to closing, for every month since the stall began', async () => {
  const { market, merchant } = await afterASale();
  await market.advanceTo('2030-04-10T12:00:00-05:00');
  const page = await openEarnings(market, merchant);
  await tap(page, 'Earlier months');
  await tap(page, 'January 2030');
  await expect(page).toShow('Closing balance');
  expect(await lines(page)).toEqual([
    'Opening balance$0.00',
    'Sales+$13.50',
    'Paid inBy card or from your bank$0.00',
    'Refunds$0.00',
    'FeesCounted when paid$0.00',
    'Payouts$0.00',
    'Closing balance$13.50',
  ]);
  await expect(button(page, 'Month before')).toBeDisabled();

  await tap(page, 'Month after');
  await expect(page).toShow('The month opened and closed at $13.50.');
  await tap(page, 'Month after');
  await tap(page, 'Month after');
  await expect(page).toShow('Balance so far');
  expect(await lines(page)).toContain('FeesCounted when paid−$13.00');
  await expect(button(page, 'Month after')).toBeDisabled();
});

test('a statement is mailed once, after a double tap and a lost reply', async () => {
  const { market, merchant } = await afterASale();
  const page = await openEarnings(market, merchant);
  await tap(page, /^January 2030/);
  await expect(page).toShow(`Every entry goes to ${merchant.email}`);

  await loseNextReply(page, 'POST', '**/statements/*/email');
  await doubleTap(page, 'Email as CSV');
  await expect(page).toShow('We couldn’t reach the server');
  await tap(page, 'Email as CSV');
  await expect(page).toShow(`Already on its way to ${merchant.email}`);

  await market.advance(0);
  expect(market.mails.filter(mail => mail.attachments)).toMatchObject([{ to: merchant.email }]);
});

test('a refund that the platform bore in whole shows, and leads to its order', async () => {
  const { market, merchant, order } = await afterASale();
  await linkAccount(merchant);
  await merchant.call(routes.requestPayout);
  const page = await openEarnings(market, merchant);
  await expect(page).toShow('Best day');

  await refundOrder(market.ctx, order.id, 'case:1', 450);
  await expect(figure(page, 'Covered by us: $4.50 today, $4.50 this week')).toBeVisible();
  await expect(page).toShow(`$4.50 for order ${order.number}`);
  await tap(page, /^January 2030/);
  await expect(page).toShow('Not part of your balance');
  await tap(page, /^\$4.50 for order/);
  await expect(page.getByRole('heading', { name: `Order ${order.number}` })).toBeVisible();
});

test('on a phone in another zone, money is dated in the stall’s, and says so', async () => {
  const { market, merchant, order } = await afterASale();
  await market.topUp(merchant, 500);
  await passNights(market, merchant);
  const page = await openApp(market, { as: merchant, timezoneId: 'Europe/Berlin' });
  await openTab(page, 'Earnings');
  const note = /In your stall’s time, where it’s now Fri, Feb 1, 12:0\d AM/;

  await expect(figure(page, 'Sales: $0.00 today, $13.50 this week')).toBeVisible();
  await expect(page).toShow(note);
  await page.getByRole('radio', { name: 'Top-ups' }).click();
  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  await page
    .getByTestId('ledger-entry')
    .filter({ hasText: /7:00\sPM/ })
    .click();
  await expect(figure(page, 'Date')).toShow('Jan 31, 2030, 7:00 PM');
  await expect(page.getByRole('dialog')).toShow(note);
  await tap(page, 'Close');

  await page.getByRole('radio', { name: 'Sales' }).click();
  await page
    .getByTestId('ledger-entry')
    .filter({ hasText: `Order ${order.number}` })
    .click();
  await expect(page.getByRole('list', { name: 'Progress' })).toShow('Yesterday, 7:00 PM');
  await expect(page).toShow(note);

  const local = await openEarnings(market, merchant);
  await expect(local).toShow('Best day');
  await expect(local).not.toShow('In your stall’s time');
});

test('saved takings that are opened offline on a later day are not called today’s', async () => {
  const { market, merchant } = await afterASale();
  const page = await openEarnings(market, merchant);
  const saved = () => page.evaluate('JSON.stringify(sessionStorage)');
  await expect.poll(saved, { timeout: 30_000 }).toContain('netMinor');

  await page.route(
    url => !/^\/($|app\/|assets)/.test(url.pathname),
    route => route.abort(),
  );
  await page.clock.setSystemTime(Date.now() + 2 * 86_400_000);
  await page.reload();
  await openTab(page, 'Earnings');
  await expect(figure(page, 'Sales: $13.50 Thu, Jan 31, $13.50 that week')).toBeVisible();
  await expect(page).toShow('Sales in the 14 days to Thu, Jan 31');
});

test('takings start afresh at the stall’s midnight', async () => {
  const { market, merchant } = await afterASale();
  await market.advanceTo('2030-01-31T23:50:00-06:00');
  const page = await openEarnings(market, merchant);
  await expect(figure(page, 'Sales: $13.50 today, $13.50 this week')).toBeVisible();
  await market.advanceTo('2030-02-01T00:01:00-06:00');
  // Any answer tells the app the server's time.
  await page.getByRole('radio', { name: 'Sales' }).click();
  await expect(figure(page, 'Sales: $0.00 today, $13.50 this week')).toBeVisible();
});

test('the chart’s arrows stop at today and at its first day', async () => {
  const { market, merchant } = await afterASale();
  const page = await openEarnings(market, merchant);
  const chosen = page.getByRole('status', { name: 'Chosen day' });
  await expect(chosen).toShow('Thu, Jan 31');
  await expect(button(page, 'Day after')).toBeDisabled();
  for (let day = 0; day < 13; day++) {
    await tap(page, 'Day before');
  }
  await expect(chosen).toShow('Fri, Jan 18');
  await expect(button(page, 'Day before')).toBeDisabled();
});
