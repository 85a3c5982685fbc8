import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { balanceOf, entriesOf, sharedMarket } from '../server/test/support/market.ts';
import { button, openApp, openTab, tap } from './support/browser.ts';
import {
  cardOf,
  changeItem,
  LUNCHTIME,
  openCart,
  pair,
  payButton,
  readOrder,
  recordAlerts,
  soon,
  stage,
  track,
} from './support/ordering.ts';

const market = sharedMarket(LUNCHTIME);

async function tracking(options) {
  const { buyer, vendor } = await pair(market);
  const order = await market.order(buyer, vendor, options);
  const page = await openApp(market, { as: buyer });
  await track(page, order);
  return { buyer, vendor, order, page };
}

test('acceptance 6: 20.00 less an order of 9.00 is 11.00, and a rejection refunds it', async () => {
  const { buyer, vendor } = await pair(market);
  const stall = await openApp(market, { as: vendor });
  const page = await openCart(market, { buyer, vendor });
  await payButton(page).click();
  await expect(page).toShow('Waiting for the vendor');
  await tap(page, 'Back');
  await openTab(page, 'Wallet');
  const balance = page.getByRole('group', { name: 'Balance' });
  await expect(balance).toShow('$11.00');

  const [order] = (await buyer.call(routes.listOrders)).items;
  await tap(stall, `Reject ${order.number}`);
  await stall.getByRole('radio', { name: 'Too busy' }).click();
  await tap(stall, 'Reject and refund $9.00');
  await expect(stall).toShow('No new orders');
  await expect(balance).toShow('$20.00');
  await expect(page).toShow('+$9.00');
  expect((await entriesOf(buyer)).at(-1)).toEqual(['refund', 900]);

  await track(page, order);
  await expect(page).toShow('Reason: “Too busy”');
  await expect(page).toShow('$9.00 was refunded to your wallet.');
});

test('acceptance 7: an order left for ten minutes expires on both sides and is refunded', async () => {
  const { buyer, vendor, order, page } = await tracking();
  const stall = await openApp(market, { as: vendor });
  await expect(cardOf(stall, order)).toBeVisible();

  await market.advance(600);
  await expect(page).toShow('Order expired');
  await expect(page).toShow('$9.00 was refunded to your wallet.');
  await expect(stall).toShow('No new orders');
  expect(await balanceOf(buyer)).toBe(2000);
});

test('the consumer sees each step and the estimate, and can no longer cancel', async () => {
  const { vendor, order, page } = await tracking();
  const stall = await openApp(market, { as: vendor });
  await tap(stall, `Accept ${order.number} with an estimate`);
  await tap(stall, '15 min');
  await expect(page).toShow(/Ready at about 12:\d\d/);
  await expect(button(page, 'Cancel order')).not.toBeVisible();

  await stage(stall, 'Preparing, 1').click();
  await expect(stall).toShow(/Due in 1[45] min/);
  await tap(stall, `Ready ${order.number}`);
  await expect(page).toShow('Ready for pickup');
  await expect(page.getByRole('listitem').filter({ hasText: 'Ready' })).toShow('Today, 12:');
  await expect(page).toShow('600 Congress Ave, Austin');
});

test('cancelling asks first, then refunds', async () => {
  const { buyer, page } = await tracking();
  await tap(page, 'Cancel order');
  await tap(page, 'Keep order');
  expect(await balanceOf(buyer)).toBe(1100);

  await tap(page, 'Cancel order');
  await tap(page, 'Cancel and refund');
  await expect(page).toShow('Order cancelled');
  expect(await balanceOf(buyer)).toBe(2000);
});

test('a cancellation that came too late says so, until the order is ready', async () => {
  const { vendor, order, page } = await tracking();
  await tap(page, 'Cancel order');
  await vendor.call(routes.acceptOrder, { params: order });
  await tap(page, 'Cancel and refund');
  await expect(page).toShow('cannot be marked cancelled');
  await vendor.call(routes.readyOrder, { params: order });
  await expect(page).not.toShow('cannot be marked cancelled');
});

test('countdowns follow the server when the phone’s clock is seven minutes fast', async () => {
  const { buyer, vendor } = await pair(market);
  const order = await market.order(buyer, vendor);
  const [page, stall] = [
    await openApp(market, { as: buyer }),
    await openApp(market, { as: vendor }),
  ];
  for (const phone of [page, stall]) {
    await phone.clock.setSystemTime(Date.parse(order.placedAt) + 7 * 60_000);
    await phone.reload();
  }
  await expect(stall).toShow(/^(10:00|9:\d\d) left/);
  await track(page, order);
  await expect(page).toShow(/Expires in (10:00|9:\d\d)/);
});

test('the pickup code shows after a restart with no server, although it was never opened', async () => {
  const { buyer, vendor } = await pair(market);
  const order = await market.order(buyer, vendor, { until: 'ready' });
  const page = await openApp(market, { as: buyer });
  await soon(() => page.evaluate(() => sessionStorage.getItem('store:queries'))).toContain(
    order.id,
  );

  // A phone has its app installed, so only the app's own files stay within reach.
  await page.route(
    url => !/^\/($|assets)/.test(url.pathname),
    route => route.abort(),
  );
  await page.reload();
  await expect(page).toShow('Offline');
  await track(page, order);
  await expect(page.getByRole('img', { name: 'Pickup QR' })).toBeVisible();
  await expect(page).toShow(order.pickupCode);
});

test('the consumer is notified on any screen, unless notifications are switched off', async () => {
  const { buyer, vendor } = await pair(market);
  const [first, second] = [await market.order(buyer, vendor), await market.order(buyer, vendor)];
  const page = await openApp(market, { as: buyer });
  const alerts = await recordAlerts(page);
  const reject = ({ id }) => vendor.call(routes.rejectOrder, { params: { id }, body: {} });
  await expect(page.getByRole('tab', { name: 'Orders, 2' })).toBeVisible();
  await reject(first);
  await soon(alerts).toEqual({
    ringing: false,
    notices: [`Order rejected: ${first.number} | Taco Truck · $9.00 was refunded to your wallet.`],
  });

  await openTab(page, 'Settings');
  await page.getByRole('switch', { checked: true }).click();
  await soon(() => buyer.call(routes.getMe)).toMatchObject({ notificationsEnabled: false });
  await expect(page.getByRole('switch', { checked: false, disabled: false })).toBeVisible();
  await Promise.all([page.getByText(`Order rejected: ${second.number}`).waitFor(), reject(second)]);
  expect((await alerts()).notices).toHaveLength(1);
});

test('Order again fills the cart at today’s prices', async () => {
  const { buyer, vendor, page } = await tracking({ until: 'collected' });
  await changeItem(vendor, vendor.menu[0], { priceMinor: 500 });
  await tap(page, 'Order again');
  await expect(page).toShow('The total is now $10.00.');
  await tap(page, 'Confirm total');
  await payButton(page).click();
  await expect(page).toShow('Waiting for the vendor');
  expect(await balanceOf(buyer)).toBe(100);
});

test('My orders puts active above past, and pages back to the first', async () => {
  const { buyer, vendor } = await pair(market, { menu: [{ name: 'Mint', priceMinor: 10 }] });
  const active = await market.order(buyer, vendor);
  const past = [];
  while (past.length < 51) {
    const { id } = await market.order(buyer, vendor);
    past.push(await buyer.call(routes.cancelOrder, { params: { id }, body: {} }));
  }
  const page = await openApp(market, { as: buyer });
  await openTab(page, 'Orders');
  await expect(page.getByRole('group', { name: /^Order / }).first()).toShow(active.number);

  await page.mouse.move(195, 400);
  await soon(async () => {
    await page.mouse.wheel(0, 3000);
    return cardOf(page, past[0]).count();
  }).toBe(1);
});

test('either side can report a problem, and closing the sheet keeps what was typed', async () => {
  const { buyer, vendor, order, page } = await tracking({ until: 'accepted' });
  const stall = await openApp(market, { as: vendor });
  await stage(stall, 'Preparing').click();
  await tap(stall, `Details of ${order.number}`);

  for (const [side, person] of [
    [page, buyer],
    [stall, vendor],
  ]) {
    await tap(side, 'Report a problem');
    await side.getByLabel('What went wrong?').fill('Nobody came');
    await tap(side, 'Close');
    await tap(side, 'Report a problem');
    await tap(side, 'Send report');
    await expect(side).toShow('Problem reported');
    expect(await readOrder(person, order)).toMatchObject({ problemReported: true });
  }

  await tap(page, 'Report another problem');
  await page.getByLabel('What went wrong?').fill('It was cold');
  await tap(page, 'Send report');
  const cases = market.db.selectFrom('cases').select('summary').where('orderId', '=', order.id);
  await soon(() => cases.execute()).toContainEqual({
    summary: 'The consumer reports: It was cold',
  });
});
