import { routes } from '@vendor-wallet/contract';
import { expect, onTestFinished, test } from 'vitest';
import { adoptFee, returnDebit } from '../server/src/modules/fees/index.ts';
import {
  linkAccount,
  passNights,
  runCommand,
  WEDNESDAY_NOON,
} from '../server/test/support/fees.ts';
import { startMarket } from '../server/test/support/market.ts';
import { button, openApp, openTab, tap } from './support/browser.ts';
import { openEarnings, openFeeIntro, reopenOffline, sheetOf } from './support/fees.ts';
import { scrollTo } from './support/forms.ts';
import { holdReply } from './support/mishaps.ts';
import { entryRow } from './support/payouts.ts';

async function start() {
  const market = await startMarket({ at: WEDNESDAY_NOON });
  onTestFinished(market.close);
  return { market, merchant: await market.merchant() };
}

test('a waiver and a rise show as they come, and count in the days that are covered', async () => {
  const { market, merchant } = await start();
  await market.topUp(merchant, 1000);
  await adoptFee(market.ctx, 200);
  const page = await openApp(market, { as: merchant });
  await expect(page).toShow('Fees covered for 8 days');
  await expect(page).toShow('The fee rises to $2.00 on Thu, Jun 18.');

  await runCommand(market, 'waive', { subject: merchant.email, until: '2026-06-20' });

  await expect(page).toShow('Fees waived through Sat, Jun 20');
  await expect(page).toShow('Then $2.00 is due on Sun, Jun 21');
  await expect(page).toShow('Fees covered for 15 days');
});

test('someone who joins in a free month is not asked to pay ahead', async () => {
  const { market } = await start();
  await runCommand(market, 'waive', { all: true, until: '2026-06-30' });
  const { page } = await openFeeIntro(market);

  await expect(page).toShow('Fees waived through Tue, Jun 30');
  await expect(page).toShow('First charge: Wed, Jul 1');
  await expect(button(page, 'Pay ahead')).not.toBeVisible();
});

test('a returned debit says why its fees are owed again', async () => {
  const { market, merchant } = await start();
  await linkAccount(merchant);
  await passNights(market, merchant);
  await merchant.call(routes.payFees, { body: {} });
  const [debit] = (await merchant.call(routes.listFeeDebits)).items;
  await returnDebit(market.ctx, debit.id, 'case:1');

  const page = await openApp(market, { as: merchant });
  await expect(page).toShow('Your bank returned a debit, so its fees are owed again.');
  await openTab(page, 'Earnings');
  await expect(page.getByTestId('daily-fee')).toShow('Its debit didn’t go through');
  await scrollTo(page, 'History');
  await expect(entryRow(page, 'Owed again')).toShow('Fee for Thu, Jun 11');
});

test('a debit that was cancelled is not blamed on the bank', async () => {
  const { market, merchant } = await start();
  await linkAccount(merchant);
  await passNights(market, merchant);
  await merchant.call(routes.payFees, { body: {} });
  const [debit] = (await merchant.call(routes.listFeeDebits)).items;
  await runCommand(market, 'bank cancel', { subject: debit.id });

  const page = await openEarnings(market, merchant);
  await expect(page).toShow('A debit didn’t go through, so its fees are owed again.');
  await expect(page).not.toShow('bank returned');
});

test('a debt that another phone pays leaves no card payment in place of its debit', async () => {
  const { market, merchant } = await start();
  await linkAccount(merchant);
  await passNights(market, merchant);
  const page = await openApp(market, { as: merchant });
  await tap(page, 'Pay now');
  await expect(button(page, 'Debit $1.00')).toBeVisible();

  await merchant.call(routes.payFees, { body: {} });

  await expect(page).toShow('No fees are owed now');
  await expect(sheetOf(page)).not.toBeVisible();
});

test('while transfers are paused, a debt is paid by card', async () => {
  const { market, merchant } = await start();
  await linkAccount(merchant);
  await passNights(market, merchant);
  await market.db.updateTable('restoreWatch').set({ restoredAtSeq: 0 }).execute();
  const page = await openApp(market, { as: merchant });

  await tap(page, 'Pay now');

  await expect(sheetOf(page)).toShow('Bank transfers are paused');
  await expect(sheetOf(page)).toShow('The smallest card payment is $5.00.');
  await expect(page.getByRole('radio', { name: 'Payout account' })).not.toBeVisible();
});

test('only card amounts that will be taken are offered', async () => {
  const { market, merchant } = await start();
  await market.topUp(merchant, 5500);
  const page = await openApp(market, { as: merchant });
  await tap(page, 'Manage');
  await expect(sheetOf(page)).toShow('limited to $65.00 in 30 days');
  const tiles = sheetOf(page).getByRole('radio');
  expect(await tiles.allTextContents()).toEqual(['$5.005 days', '$10.0010 days']);

  await tiles.last().click();
  await tap(page, 'Pay $10.00 by card');
  await expect(page).toShow('Fees covered for 65 days');
  await expect(sheetOf(page)).not.toBeVisible();
  await tap(page, 'Manage');

  await expect(sheetOf(page)).toShow('You can’t pay by card right now');
  expect(await tiles.count()).toBe(0);
});

test.each([
  {
    way: 'debit',
    path: '**/fees/pay',
    label: /^(Agree and d|D)ebit \$1\.00/,
    nights: 3,
    news: 'Your debit of $1.00 was made on Thu, Jun 11',
  },
  {
    way: 'card payment',
    path: '**/topups',
    label: 'Pay $5.00 by card',
    nights: 7,
    news: '$5.00 paid towards your fees on Thu, Jun 11',
  },
])(
  'a $way whose reply was lost is dated when it is found',
  async ({ way, path, label, nights, news }) => {
    const { market, merchant } = await start();
    if (way === 'debit') await linkAccount(merchant);
    await passNights(market, merchant);
    const page = await openApp(market, { as: merchant });
    await tap(page, 'Pay now');
    await holdReply(page, 'POST', path, () => tap(page, label));
    await page.goto(`${market.url}/health`);
    await expect.poll(async () => (await merchant.call(routes.listFees)).owedMinor).toBe(0);
    await passNights(market, merchant, nights);

    await page.goto(market.url);

    await expect(page).toShow(news);
    await expect(page).toShow('Suspended: $3.00 owed');
    await expect(page).not.toShow('active again');
  },
);

test('offline two mornings later, the Dashboard says what it knows and what it does not', async () => {
  const { market, merchant } = await start();
  await market.topUp(merchant, 500);
  await passNights(market, merchant, 4);
  await market.advance(12 * 3600);
  const page = await openApp(market, { as: merchant });
  await expect(page).toShow('Fees covered for 1 day');

  await reopenOffline(market, page, 44 * 3600);

  await expect(page).toShow('Before the fee due yesterday, 12:05 AM, your balance was $1.00.');
  await expect(page).toShow('Open, but may be hidden');
  await expect(page).not.toShow('Fees covered');

  await page.unrouteAll();
  await page.reload();
  await expect(page).toShow('In arrears, day 1 of 3');
  await expect(page).toShow('Open, but hidden');
});
