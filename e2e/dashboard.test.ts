import { routes } from '@vendor-wallet/contract';
import { expect, onTestFinished, test } from 'vitest';
import { sharedMarket, startMarket } from '../server/test/support/market.ts';
import { button, openApp, tap } from './support/browser.ts';
import { fillIn } from './support/forms.ts';
import { cardOf, LUNCHTIME, pair, readOrder, soon, stage, TABLET } from './support/ordering.ts';
import { openSwitch } from './support/trading.ts';

const market = sharedMarket(LUNCHTIME);
const cards = page => page.getByRole('group', { name: /^Order / });

async function withOrders(count, device) {
  const { consumer, merchant } = await pair(market, { consumer: { balanceMinor: 50_000 } });
  const orders = [];
  while (orders.length < count)
    orders.push(await market.order(consumer, merchant, { note: 'No onions' }));
  const page = await openApp(market, { as: merchant, position: merchant.profile, ...device });
  return { consumer, merchant, orders, page };
}

test('more than 50 unfinished orders are all there, oldest first', async () => {
  const { orders, page } = await withOrders(53);
  await expect(stage(page, 'New, 53')).toBeVisible();
  for (const text of [orders[0].number, 'Test Customer', '2×', 'Tacos', 'No onions', /\d left/]) {
    await expect(cards(page).first()).toShow(text);
  }
  await page.mouse.move(195, 400);
  await soon(async () => {
    await page.mouse.wheel(0, 3000);
    return cardOf(page, orders[52]).count();
  }).toBe(1);
});

test('a stall with no dishes is not told that customers can order, and is led to add one', async () => {
  const page = await openApp(market, { as: await market.merchant({ menu: [] }) });
  await expect(page).toShow('No dishes yet');
  await expect(page).not.toShow('Customers can order');
  await tap(page, 'Add one');
  await fillIn(page, { 'Dish name': 'Tacos', Price: '4.50' });
  await tap(page, 'Add to menu');
  await expect(page).toShow('Customers can order');
  await expect(page).not.toShow('No dishes yet');
});

test('a cook who is watching another stage still learns that the stall is hidden', async () => {
  const overnight = await startMarket(LUNCHTIME);
  onTestFinished(() => overnight.close());
  const page = await openApp(overnight, { as: await overnight.merchant() });
  await stage(page, 'Preparing').click();
  await expect(openSwitch(page)).not.toBeVisible();
  await overnight.advance(13 * 60 * 60);
  await expect(page).toShow('Open, but hidden');
  await expect(button(page, 'Pay now')).toBeVisible();
});

test('a card that slides under the thumb cannot be tapped until the list has settled', async () => {
  const { merchant, orders, page } = await withOrders(2);
  const [first, second] = orders.map(({ number }) => `Accept ${number}`);
  await expect(button(page, second)).toBeVisible();
  const afterShift = await button(page, first).evaluate(async (accept, nextLabel) => {
    accept.click();
    await new Promise(resolve =>
      new MutationObserver(() => accept.isConnected || resolve()).observe(document, {
        childList: true,
        subtree: true,
      }),
    );
    const next = document.querySelector(`[aria-label="${nextLabel}"]`);
    const { x, y, width, height } = next.getBoundingClientRect();
    return { takesTaps: next.contains(document.elementFromPoint(x + width / 2, y + height / 2)) };
  }, second);
  expect(afterShift).toEqual({ takesTaps: false });

  await tap(page, second);
  await soon(() => readOrder(merchant, orders[1])).toMatchObject({ status: 'accepted' });
});

test('rejecting can mark the dish sold out, which other waiting orders then show', async () => {
  const { consumer, merchant, orders, page } = await withOrders(2);
  await tap(page, `Reject ${orders[0].number}`);
  await page.getByRole('radio', { name: 'Sold out' }).click();
  await page.getByRole('checkbox', { name: 'Tacos' }).click();
  await tap(page, 'Reject and refund $9.00');
  await expect(cardOf(page, orders[1])).toShow('Sold out');
  expect(await readOrder(consumer, orders[0])).toMatchObject({
    status: 'rejected',
    reason: 'Sold out: Tacos',
  });
  const { menu } = await consumer.call(routes.getMerchant, { params: { id: merchant.profile.id } });
  expect(menu).toMatchObject([{ name: 'Tacos', available: false }]);
});

test('an accept that loses to a cancellation says so, although the card has gone', async () => {
  const { consumer, orders, page } = await withOrders(1);
  await page.route('**/accept', async route => {
    await consumer.call(routes.cancelOrder, { params: { id: orders[0].id }, body: {} });
    await expect(page).toShow('No new orders');
    await route.continue();
  });
  await tap(page, `Accept ${orders[0].number}`);
  await expect(page).toShow('This order is cancelled, so it cannot be marked accepted.');
  await expect(stage(page, 'Preparing, 0')).toBeVisible();
});

test('closing with unfinished orders warns first', async () => {
  const { page } = await withOrders(2);
  await expect(stage(page, 'New, 2')).toBeVisible();
  await openSwitch(page).click();
  await expect(page).toShow('Close with 2 unfinished orders?');
  await tap(page, 'Stay open');
  await expect(page).toShow(/^Open$/);

  await openSwitch(page).click();
  await tap(page, 'Close anyway');
  await expect(page).toShow(/^Closed$/);
  await expect(stage(page, 'New, 2')).toBeVisible();
});

test('three expiries close the stall, and the switch says why until it is reopened', async () => {
  const { page } = await withOrders(3);
  await expect(page).toShow(/^Open$/);
  await market.advance(600);
  await expect(page).toShow('3 orders in a row went unanswered');
  await openSwitch(page).click();
  await expect(page).toShow('Customers can order');
});

test('a tablet shows the three stages side by side', async () => {
  const { orders, page } = await withOrders(3, TABLET);
  await tap(page, `Accept ${orders[0].number}`);
  await tap(page, `Ready ${orders[0].number}`);
  await tap(page, `Accept ${orders[1].number}`);
  for (const name of ['New', 'Preparing', 'Ready']) await expect(page).toShow(`${name} · 1`);
  const [ready, preparing, fresh] = await Promise.all(
    orders.map(order => cardOf(page, order).boundingBox()),
  );
  const totals = await page.getByRole('group', { name: 'To cook' }).boundingBox();
  expect([totals.y, ready.y]).toEqual([fresh.y, fresh.y]);
  expect(preparing.x).toBeGreaterThan(fresh.x + fresh.width);
  expect(ready.x).toBeGreaterThan(preparing.x + preparing.width);
});

test('orders of 23:58 and 00:02 both show, and stay when an unpaid fee hides the stall', async () => {
  const night = await startMarket({ at: '2027-06-01T23:58:00-05:00' });
  onTestFinished(() => night.close());
  const { consumer, merchant } = await pair(night);
  const before = await night.order(consumer, merchant);
  const page = await openApp(night, { as: merchant });
  await night.advance(4 * 60);
  const after = await night.order(consumer, merchant);
  await expect(cardOf(page, before)).toShow('11:58');
  await expect(cardOf(page, after)).toShow('12:02');

  await night.advance(4 * 60);
  await expect(page).toShow('Open, but hidden');
  await expect(page).not.toShow('Customers can order');
  await tap(page, `Accept ${before.number}`);
  await expect(stage(page, 'Preparing, 1')).toBeVisible();
});
