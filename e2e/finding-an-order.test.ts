import { expect, test, vi } from 'vitest';
import { sharedMarket } from '../server/test/support/market.ts';
import { openApp, openTab, tap } from './support/browser.ts';
import { LUNCHTIME } from './support/ordering.ts';

const market = sharedMarket(LUNCHTIME);

async function busyDay() {
  const consumer = await market.consumer({ balanceMinor: 50_000 });
  const merchant = await market.merchant();
  const orders = [];
  while (orders.length < 60) {
    orders.push(await market.order(consumer, merchant, { until: 'collected', quantity: 1 }));
  }
  return { consumer, merchant, orders };
}

/** Scrolls a row that may not be drawn yet to the middle of the screen, and gives its place. */
async function scrollTo(page, row) {
  await page.mouse.move(195, 400);
  await vi.waitUntil(() => page.mouse.wheel(0, 400).then(() => row.count()), {
    timeout: 60_000,
    interval: 100,
  });
  await row.evaluate(element => element.scrollIntoView({ block: 'center' }));
  await row.click({ trial: true });
  return row.boundingBox();
}

test('an order is found by its number far down a history, and Back returns to it', async () => {
  const { consumer, merchant, orders } = await busyDay();
  const { number } = orders[7];
  const histories = [
    { as: consumer, tab: 'Wallet', words: `Order ${number}, Taco Truck` },
    { as: merchant, tab: 'Earnings', words: `Order ${number}`, reducedMotion: 'no-preference' },
  ];
  for (const { tab, words, ...phone } of histories) {
    const page = await openApp(market, phone);
    await openTab(page, tab);
    const row = page.getByTestId('ledger-entry').getByText(words, { exact: true });
    const place = await scrollTo(page, row);

    await row.click();
    await expect(page.getByRole('list', { name: 'Progress' })).toBeVisible();
    for (let presses = 0; presses < 5; presses++) {
      await page.keyboard.press('Tab');
      expect(await page.locator('[aria-hidden="true"] :focus').count()).toBe(0);
    }
    await tap(page, 'Back');
    await expect(row).toBeVisible();
    await expect.poll(() => row.boundingBox(), { timeout: 10_000 }).toEqual(place);
  }
});
