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
  const { consumer, merchant } = await pair(market);
  const order = await market.order(consumer, merchant, options);
  const page = await openApp(market, { as: consumer });
  await track(page, order);
  return { consumer, merchant, order, page };
}

test('acceptance 6: 20.00 less an order of 9.00 is 11.00, and a rejection refunds it', async () => {
  const { consumer, merchant } = await pair(market);
  const profile = await openApp(market, { as: merchant });
  const page = await openCart(market, { consumer, merchant });
  await payButton(page).click();
  await expect(page).toShow('Waiting for the vendor');
  await tap(page, 'Back');
  await openTab(page, 'Wallet');
  const balance = page.getByRole('group', { name: 'Balance' });
  await expect(balance).toShow('$11.00');

  const [order] = (await consumer.call(routes.listOrders)).items;
  await tap(profile, `Reject ${order.number}`);
  await profile.getByRole('radio', { name: 'Too busy' }).click();
  await tap(profile, 'Reject and refund $9.00');
  await expect(profile).toShow('No new orders');
  await expect(balance).toShow('$20.00');
  await expect(page).toShow('+$9.00');
  expect((await entriesOf(consumer)).at(-1)).toEqual(['refund', 900]);

  await track(page, order);
  await expect(page).toShow('Reason: “Too busy”');
  await expect(page).toShow('$9.00 was refunded to your wallet.');
});

test('acceptance 7: an order left for ten minutes expires on both sides and is refunded', async () => {
  const { consumer, merchant, order, page } = await tracking();
  const profile = await openApp(market, { as: merchant });
  await expect(cardOf(profile, order)).toBeVisible();

  await market.advance(600);
  await expect(page).toShow('Order expired');
  await expect(page).toShow('$9.00 was refunded to your wallet.');
  await expect(profile).toShow('No new orders');
  expect(await balanceOf(consumer)).toBe(2000);
});

test('the consumer sees each step and the estimate, and can no longer cancel', async () => {
  const { merchant, order, page } = await tracking();
  const profile = await openApp(market, { as: merchant });
  await tap(profile, `More for ${order.number}`);
  await tap(profile, '15 min');
  await expect(page).toShow(/Ready at about 12:\d\d/);
  await expect(button(page, 'Cancel order')).not.toBeVisible();

  await stage(profile, 'Preparing, 1').click();
  await expect(profile).toShow(/Due in 1[45] min/);
  await tap(profile, `Ready ${order.number}`);
  await expect(page).toShow('Ready for pickup');
  await expect(page.getByRole('listitem').filter({ hasText: 'Ready' })).toShow('Today, 12:');
  await expect(page).toShow('600 Congress Ave, Austin');
});

test('on a small phone, a placed order’s QR ends above Cancel', async () => {
  const { page } = await tracking();
  await page.setViewportSize({ width: 320, height: 568 });
  await soon(async () => {
    const qr = await page.getByRole('img', { name: 'Pickup QR' }).boundingBox();
    const footer = await button(page, 'Cancel order').locator('..').boundingBox();
    return footer.y - (qr.y + qr.height);
  }).toBeGreaterThanOrEqual(0);
});

test('cancelling asks first, then refunds', async () => {
  const { consumer, page } = await tracking();
  await tap(page, 'Cancel order');
  await tap(page, 'Keep order');
  expect(await balanceOf(consumer)).toBe(1100);

  await tap(page, 'Cancel order');
  await tap(page, 'Cancel and refund');
  await expect(page).toShow('Order cancelled');
  expect(await balanceOf(consumer)).toBe(2000);
});

test('a cancellation that came too late says so, until the order is ready', async () => {
  const { merchant, order, page } = await tracking();
  await tap(page, 'Cancel order');
  await merchant.call(routes.acceptOrder, { params: order });
  await tap(page, 'Cancel and refund');
  await expect(page).toShow('cannot be marked cancelled');
  await merchant.call(routes.readyOrder, { params: order });
  await expect(page).not.toShow('cannot be marked cancelled');
});

test('countdowns follow the server when the phone’s clock is seven minutes fast', async () => {
  const { consumer, merchant } = await pair(market);
  const order = await market.order(consumer, merchant);
  const [page, profile] = [
    await openApp(market, { as: consumer }),
    await openApp(market, { as: merchant }),
  ];
  for (const phone of [page, profile]) {
    await phone.clock.setSystemTime(Date.parse(order.placedAt) + 7 * 60_000);
    await phone.reload();
  }
  await expect(profile).toShow(/^(10:00|9:\d\d) left/);
  await track(page, order);
  await expect(page).toShow(/Expires in (10:00|9:\d\d)/);
});

test('the pickup code shows after a restart with no server, although it was never opened', async () => {
  const { consumer, merchant } = await pair(market);
  const order = await market.order(consumer, merchant, { until: 'ready' });
  const page = await openApp(market, { as: consumer });
  await soon(() => page.evaluate(() => sessionStorage.getItem('store:queries'))).toContain(
    order.id,
  );

  // A phone has its app installed, so only the app's own files stay within reach.
  await page.route(
    url => !/^\/($|app\/|assets)/.test(url.pathname),
    route => route.abort(),
  );
  await page.reload();
  await expect(page).toShow('Offline');
  await track(page, order);
  await expect(page.getByRole('img', { name: 'Pickup QR' })).toBeVisible();
  await expect(page).toShow(order.pickupCode);
});

test('the consumer is notified on any screen, unless notifications are switched off', async () => {
  const { consumer, merchant } = await pair(market);
  const [first, second] = [
    await market.order(consumer, merchant),
    await market.order(consumer, merchant),
  ];
  const page = await openApp(market, { as: consumer });
  const alerts = await recordAlerts(page);
  const reject = ({ id }) => merchant.call(routes.rejectOrder, { params: { id }, body: {} });
  await expect(page.getByRole('tab', { name: 'Orders, 2' })).toBeVisible();
  await reject(first);
  await soon(alerts).toEqual({
    ringing: false,
    notices: [`Order rejected: ${first.number} | Taco Truck · $9.00 was refunded to your wallet.`],
  });

  await openTab(page, 'Settings');
  await page.getByRole('switch', { checked: true }).click();
  await soon(() => consumer.call(routes.getMe)).toMatchObject({ notificationsEnabled: false });
  await expect(page.getByRole('switch', { checked: false, disabled: false })).toBeVisible();
  await Promise.all([page.getByText(`Order rejected: ${second.number}`).waitFor(), reject(second)]);
  expect((await alerts()).notices).toHaveLength(1);
});

test('Order again fills the cart at today’s prices', async () => {
  const { consumer, merchant, page } = await tracking({ until: 'collected' });
  await changeItem(merchant, merchant.menu[0], { priceMinor: 500 });
  await tap(page, 'Order again');
  await expect(page).toShow('The total is now $10.00.');
  await tap(page, 'Confirm total');
  await payButton(page).click();
  await expect(page).toShow('Waiting for the vendor');
  expect(await balanceOf(consumer)).toBe(100);
});

test('My orders puts active above past, and pages back to the first', async () => {
  const { consumer, merchant } = await pair(market, { menu: [{ name: 'Mint', priceMinor: 10 }] });
  const active = await market.order(consumer, merchant);
  const past = [];
  while (past.length < 51) {
    const { id } = await market.order(consumer, merchant);
    past.push(await consumer.call(routes.cancelOrder, { params: { id }, body: {} }));
  }
  const page = await openApp(market, { as: consumer });
  await openTab(page, 'Orders');
  await expect(page.getByRole('group', { name: /^Order / }).first()).toShow(active.number);

  await page.mouse.move(195, 400);
  await soon(async () => {
    await page.mouse.wheel(0, 3000);
    return cardOf(page, past[0]).count();
  }).toBe(1);
});

test('either side can report a problem, and closing the sheet keeps what was typed', async () => {
  const { consumer, merchant, order, page } = await tracking({ until: 'accepted' });
  const profile = await openApp(market, { as: merchant });
  await stage(profile, 'Preparing').click();
  await tap(profile, `More for ${order.number}`);
  await tap(profile, `Details of ${order.number}`);

  for (const [side, person] of [
    [page, consumer],
    [profile, merchant],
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
