/** A customer's app fetches long answers only when they have changed and are in sight. */
import { routes } from '@vendor-wallet/contract';
import { expect, test, vi } from 'vitest';
import { sharedMarket } from '../server/test/support/market.ts';
import { openApp, openTab, tap } from './support/browser.ts';
import { recordRequests } from './support/mishaps.ts';
import {
  cardOf,
  changeItem,
  LUNCHTIME,
  openCart,
  pair,
  tellServer,
  viewCart,
} from './support/ordering.ts';

const market = sharedMarket(LUNCHTIME);

test('a menu is fetched again only once it has changed', async () => {
  const people = await pair(market);
  const page = await openCart(market, people);
  const menus = recordRequests(page, 'GET', /merchants\/[^/]+$/);
  await Promise.all([page.waitForResponse(/digest$/), tap(page, 'Back')]);
  await changeItem(people.merchant, people.merchant.menu[0], { priceMinor: 500 });
  await viewCart(page);
  await expect(page).toShow('The total is now $10.00.');
  expect(menus).toHaveLength(1);
});

test('news of an order refetches no long history that is out of sight', async () => {
  const { consumer, merchant } = await pair(market, { consumer: { balanceMinor: 30_000 } });
  for (let count = 0; count < 51; count++) {
    await market.order(consumer, merchant, { until: 'collected', quantity: 1 });
  }
  const page = await openApp(market, { as: consumer });
  const laterPages = recordRequests(page, 'GET', /page=/);
  for (const tab of ['Wallet', 'Orders']) {
    await openTab(page, tab);
    laterPages.length = 0;
    await page.mouse.move(195, 400);
    await vi.waitUntil(() => page.mouse.wheel(0, 2000).then(() => laterPages.length), 60_000);
    await laterPages[0].response();
    await page.mouse.wheel(0, -100_000);
  }
  await openTab(page, 'Settings');

  const histories = recordRequests(page, 'GET', /ledger|stage=finished(?!&limit)/);
  const order = await market.order(consumer, merchant);
  await expect(page.getByRole('tab', { name: /Orders.*1/ })).toBeVisible();
  await tellServer(merchant, routes.rejectOrder, order, { reason: 'Too busy' });
  await expect(page).toShow(`Order rejected: ${order.number}`);
  expect(histories).toEqual([]);

  await openTab(page, 'Orders');
  await expect(cardOf(page, order)).toShow('Rejected');
  await openTab(page, 'Wallet');
  await expect(page).toShow('+$9.00');
});
