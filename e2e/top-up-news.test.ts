/** How a top-up ended is told once, wherever its payer is. */
import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { sharedMarket } from '../server/test/support/market.ts';
import { holdGateway, sendWebhook, webhookBody } from '../server/test/support/topups.ts';
import { openApp, openTab, signIn, tap } from './support/browser.ts';
import { sheetOf } from './support/fees.ts';
import { holdReply } from './support/mishaps.ts';
import { LUNCHTIME, soon } from './support/ordering.ts';
import { addMoney, amountField, figure, openWallet, topUpsOf } from './support/wallet.ts';

const market = sharedMarket(LUNCHTIME);

const DECLINE = '$13.13 top-up failed. Card declined.';

/** Gives a reader of the toasts about top-ups since a fresh start of the app, across reloads. */
async function recordToasts(page) {
  const toasts = [];
  await page.exposeFunction('noteToast', text => toasts.push(text));
  await page.addInitScript(() => {
    const isToast = /^\S+ (added|top-up .*\.)$/;
    new MutationObserver(changes => {
      for (const node of changes.flatMap(({ addedNodes }) => [...addedNodes])) {
        const isInSheet = node.parentElement?.closest('[role=dialog]');
        if (!isInSheet && isToast.test(node.textContent)) window.noteToast(node.textContent);
      }
    }).observe(document, { childList: true, subtree: true });
  });
  await restart(page);
  return () => toasts;
}

async function restart(page) {
  await page.reload();
  await openTab(page, 'Wallet');
}

const setVisibility = (page, value) =>
  page.evaluate(state => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

test.each([
  ['13.13', DECLINE, '$13.13 top-up failed'],
  ['20', '$20.00 added', '+$20.00'],
])('the end of a top-up of %s is told once on another tab', async (amount, news, row) => {
  const release = await holdGateway(market);
  const page = await openApp(market, { as: await market.consumer() });
  const toasts = await recordToasts(page);
  await addMoney(page, amount);
  await expect(sheetOf(page)).toShow('pending');
  await page.reload();
  await openTab(page, 'Orders');
  await release();
  await soon(toasts).toEqual([news]);

  await restart(page);
  await expect(page).toShow(row);
  await tap(page, 'Top up');
  await expect(amountField(page)).toBeVisible();
  expect(toasts()).toEqual([news]);
});

test('what the sheet shows gets no toast, even if it ended before its start was answered', async () => {
  const release = await holdGateway(market);
  const page = await openApp(market, { as: await market.consumer() });
  const toasts = await recordToasts(page);
  const start = await holdReply(page, 'POST', '**/topups', () => addMoney(page, '13.13'));
  await expect(page).toShow('$13.13 top-up pending');
  await release();
  await expect(page).toShow('$13.13 top-up failed');
  await start.deliver();
  await tap(page, 'Try again');
  await tap(page, 'Close');

  await restart(page);
  await expect(page).toShow('$13.13 top-up failed');
  expect(toasts()).toEqual([]);
});

test('news waits while the app is out of sight', async () => {
  const release = await holdGateway(market);
  const page = await openApp(market, { as: await market.consumer() });
  const toasts = await recordToasts(page);
  await addMoney(page, '13.13');
  await expect(sheetOf(page)).toShow('pending');
  await tap(page, 'Close');
  await setVisibility(page, 'hidden');
  await release();
  await expect(page).toShow('$13.13 top-up failed');
  expect(toasts()).toEqual([]);

  await setVisibility(page, 'visible');
  await soon(toasts).toEqual([DECLINE]);
});

test('a failure stays dismissed until its card turns out charged, or its payer signs out', async () => {
  const person = await market.consumer();
  await market.topUp(person, 1313);
  const page = await openWallet(market, person);
  await tap(page, 'Dismiss: $13.13 top-up failed');
  await holdGateway(market);
  await person.call(routes.startTopUp, { body: { amountMinor: 500 } });
  await restart(page);
  await expect(figure(page, 'On its way')).toShow('$5.00');
  await expect(page).not.toShow('$13.13');

  const [, declined] = await topUpsOf(person);
  await sendWebhook(market, webhookBody('succeeded', declined));
  await expect(page).toShow(/\$13.13 top-up failed\. Charge \w+ back to your card\./);
  await tap(page, 'Dismiss: $13.13 top-up failed');

  await openTab(page, 'Settings');
  await tap(page, 'Sign out');
  await tap(page.getByRole('dialog'), 'Sign out');
  await signIn(page, person.email);
  await openTab(page, 'Wallet');
  await tap(page, /^\$13.13 top-up failed/);
  await expect(sheetOf(page)).toShow('your card was charged');
});
