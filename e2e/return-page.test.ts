import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { entriesOf, sharedMarket } from '../server/test/support/market.ts';
import { showCheckout } from '../server/test/support/topups.ts';
import { button, openApp } from './support/browser.ts';
import { doubleTap } from './support/mishaps.ts';

const market = sharedMarket();

test('the return page leads into the app by itself, and Back passes over it', async () => {
  await showCheckout(market);
  const person = await market.consumer();
  const body = { amountMinor: 2000, returnTo: 'browser' };
  const { id, checkoutUrl } = await person.call(routes.startTopUp, { body });
  const page = await openApp(market);
  await page.goto(checkoutUrl);
  await Promise.all([page.waitForRequest(`${market.url}/?topup=${id}`), doubleTap(page, 'Pay')]);
  await button(page, 'Continue with email').waitFor();
  await page.goBack();
  await expect(page).toShow('It has been paid.');
  expect(await entriesOf(person)).toEqual([['topup', 2000]]);
});
