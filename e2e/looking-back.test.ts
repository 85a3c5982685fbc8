import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { sharedMarket } from '../server/test/support/market.ts';
import { openApp, tap } from './support/browser.ts';
import { fillIn, loseNextReply } from './support/forms.ts';
import { recordRequests } from './support/mishaps.ts';
import { cardOf, LUNCHTIME, setOpen, track } from './support/ordering.ts';

const market = sharedMarket(LUNCHTIME);

const customerNamed = name => market.consumer({ name, balanceMinor: 5000 });

test('a past order is found by name or number, and opens', async () => {
  const merchant = await market.merchant();
  const [jose, ana] = [await customerNamed('José'), await customerNamed('Ana')];
  const first = await market.order(jose, merchant, { until: 'collected' });
  const second = await market.order(ana, merchant);
  const page = await openApp(market, { as: merchant });
  await tap(page, 'Past orders');
  await expect(page).toShow('José');
  await ana.call(routes.cancelOrder, { params: second });
  await expect(page).toShow('$9.00 refunded');

  const row = order => page.getByRole('button', { name: new RegExp(`^${order.number} `) });
  const search = text => fillIn(page, { 'Order number or name': text });
  await search('%');
  await expect(page).toShow('No past order matches');
  await search(`#${second.number.toLowerCase()}`);
  await expect(row(second)).toBeVisible();
  expect(await row(first).count()).toBe(0);
  await search('jose');
  await row(first).click();
  await expect(page).toShow('Pickup at');
  await tap(page, 'Back');
  expect(await row(second).count()).toBe(0);
});

test('orders missed while shut or offline are told, until one phone dismisses them', async () => {
  const merchant = await market.merchant();
  const consumer = await customerNamed('Ana');
  await market.order(consumer, merchant, { until: 'collected' });
  await market.order(consumer, merchant);
  await market.advance(600);
  const [page, other] = [
    await openApp(market, { as: merchant }),
    await openApp(market, { as: merchant }),
  ];
  await expect(page).toShow('You missed 1 order');

  await page.context().setOffline(true);
  const second = await market.order(consumer, merchant);
  const customer = await openApp(market, { as: consumer });
  await track(customer, second);
  // An order from before the stall last opened is missed like any other.
  await setOpen(merchant, false);
  await market.advance(60);
  await setOpen(merchant, true);
  await market.advance(540);
  await expect(customer).toShow(/expired/i);
  await expect(other).toShow('You missed 2 orders');
  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'You missed 2 orders' }).click();
  await expect(page).toShow(second.number);
  await expect(page).not.toShow('Collected');
  await tap(page, 'Back');

  await loseNextReply(page, 'POST', '**/dismiss-missed');
  await tap(page, 'Dismiss missed orders');
  await expect(page).not.toShow('You missed');
  await expect(other).not.toShow('You missed');

  const counts = recordRequests(other, 'GET', /missed-orders/);
  const third = await market.order(consumer, merchant);
  await expect(cardOf(other, third)).toBeVisible();
  expect(counts).toEqual([]);
});
