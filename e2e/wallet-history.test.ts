import { expect, test, vi } from 'vitest';
import { sharedMarket } from '../server/test/support/market.ts';
import { button, openTab, tap } from './support/browser.ts';
import { figure, openWallet } from './support/wallet.ts';

const market = sharedMarket({ at: '2026-06-10T17:00:00Z' });

const entries = page => page.getByTestId('ledger-entry');

test('the history is by day, names the vendor, filters, and opens a receipt or an order', async () => {
  const person = await market.consumer({ balanceMinor: 2000 });
  await market.advance(86_400);
  const order = await market.order(person, await market.merchant());
  const page = await openWallet(market, person);
  await expect(figure(page, 'Held in orders')).toShow('$9.00');
  await expect(entries(page).first()).toShow('Taco Truck');
  await expect(entries(page).first()).toShow('Balance $11.00');
  expect(await page.getByRole('heading', { level: 3 }).allTextContents()).toEqual([
    'Today',
    'Yesterday',
  ]);

  await page.getByRole('radio', { name: 'Refunds' }).click();
  await expect(page).toShow('No refunds yet');
  await page.getByRole('radio', { name: 'Top-ups' }).click();
  await entries(page).click();
  await expect(figure(page, 'Balance after')).toShow('$20.00');
  await expect(figure(page, 'Reference')).toShow('local_');
  await tap(page, 'Close');

  await page.getByRole('radio', { name: 'Purchases' }).click();
  await Promise.all([page.waitForResponse(`**/orders/${order.id}`), entries(page).click()]);
  await expect(button(page, 'Back')).toBeVisible();
});

test('scrolling goes on past the first page with no gap or repeat', async () => {
  const person = await market.consumer();
  await Promise.all(Array.from({ length: 53 }, () => market.topUp(person, 500)));
  const page = await openWallet(market, person, { hints: false });
  await expect(page).toShow('Balance $265.00');
  await market.topUp(person, 500);

  await page.mouse.move(195, 500);
  await vi.waitFor(async () => {
    await page.mouse.wheel(0, 1500);
    // Rows are reused, so their order in the document is not their order on the screen.
    const balances = await entries(page)
      .getByText(/^Balance/)
      .evaluateAll(all =>
        all
          .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
          .map(text => text.textContent),
      );
    expect(balances.slice(-6)).toEqual([30, 25, 20, 15, 10, 5].map(sum => `Balance $${sum}.00`));
  }, 60_000);
});

test('opened with no server, it shows the saved history and when that was fetched', async () => {
  const page = await openWallet(market, await market.consumer({ balanceMinor: 2000 }));
  const saved = () => page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  await expect.poll(saved, { timeout: 30_000 }).toMatch(/^(?=.*balanceAfterMinor)(?=.*heldMinor)/);

  await page.route('**/*', route =>
    ['xhr', 'fetch'].includes(route.request().resourceType()) ? route.abort() : route.continue(),
  );
  await page.reload();
  await openTab(page, 'Wallet');
  await expect(page).toShow(/Updated Today, \d+:\d\d/);
  await expect(figure(page, 'Balance')).toShow('$20.00');
  await expect(entries(page)).toShow('+$20.00');
});
