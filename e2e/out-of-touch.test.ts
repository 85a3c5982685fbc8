import { expect, test } from 'vitest';
import { balanceOf, sharedMarket } from '../server/test/support/market.ts';
import { openApp, tap } from './support/browser.ts';
import { LUNCHTIME, openCart, pair, payButton, soon, viewCart } from './support/ordering.ts';

const market = sharedMarket(LUNCHTIME);
const warning = page => page.getByText('They may not see your order');

test('an open cart warns of a silent vendor, and stops once their app is open', async () => {
  const people = await pair(market);
  const page = await openCart(market, people);
  await expect(page).toShow('Wallet balance');
  expect(await warning(page).count()).toBe(0);

  await market.advance(5 * 60);
  await expect(warning(page)).toBeVisible();
  await expect(page).toShow('If nobody answers in 10 minutes, your money comes back.');

  await openApp(market, { as: people.merchant });
  await soon(() => warning(page).count()).toBe(0);
});

test('the stall’s page says so too, and the customer may pay all the same', async () => {
  const people = await pair(market);
  await market.advance(5 * 60);
  const page = await openCart(market, people);
  await tap(page, 'Back');
  await expect(page).toShow('so they may not see an order');
  await viewCart(page);
  await expect(warning(page)).toBeVisible();
  await payButton(page).click();
  await expect(page).toShow('Waiting for the vendor');
  expect(await balanceOf(people.consumer)).toBe(1100);
});
