import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { refundOrder } from '../server/src/modules/disputes/index.ts';
import { balanceOf, sharedMarket } from '../server/test/support/market.ts';
import { button, openApp, openTab, tap } from './support/browser.ts';
import { holdReply } from './support/mishaps.ts';
import {
  cardOf,
  LUNCHTIME,
  pair,
  readOrder,
  recordAlerts,
  soon,
  stage,
  takeOneOff,
  tellServer,
  track,
} from './support/ordering.ts';

const market = sharedMarket(LUNCHTIME);

async function anOrder(options) {
  const people = await pair(market, { consumer: { balanceMinor: 10_000 } });
  return { ...people, order: await market.order(people.consumer, people.merchant, options) };
}

async function isOnSale({ consumer, merchant }) {
  const { menu } = await consumer.call(routes.getMerchant, { params: { id: merchant.profile.id } });
  return menu[0].available;
}

async function tickSoldOut(page, order) {
  await tap(page, `Reject ${order.number}`);
  await page.getByRole('radio', { name: 'Sold out' }).click();
  await page.getByRole('checkbox', { name: 'Tacos' }).click();
}

/** Taps Reject and refund, and lets `rival` reach the server first. */
async function rejectAfter(page, rival) {
  await page.route('**/reject', route => rival().then(() => route.continue()), { times: 1 });
  await tap(page, 'Reject and refund $9.00');
}

test('a passed estimate says so on both sides, and more time is added once despite a lost reply', async () => {
  const { consumer, merchant, order } = await anOrder();
  await merchant.call(routes.updateMerchant, {
    params: { id: merchant.profile.id },
    body: { prepMinutes: 10 },
  });
  const [cook, eater] = await Promise.all([merchant, consumer].map(as => openApp(market, { as })));
  await track(eater, order);
  await tap(cook, `Accept ${order.number}`);
  await stage(cook, 'Preparing, 1').click();
  await expect(eater).toShow('Ready at about 12:10');

  await tap(cook, `More for ${order.number}`);
  const reply = await holdReply(cook, 'POST', /estimate$/, () => tap(cook, '+5 min'));
  await reply.lose();
  await expect(eater).toShow('Ready at about 12:15');
  await expect(eater).toShow(`New pickup time: ${order.number}`);
  await expect(cook.getByRole('dialog')).not.toBeVisible();

  await market.advance(35 * 60);
  for (const page of [cook, eater]) await page.clock.setSystemTime(Date.now() + 35 * 60_000);
  await expect(eater).toShow('Running late. It was due at about 12:15');
  await tap(cook, `More for ${order.number}`);
  await expect(cook).toShow('It was due at 12:15');

  await cook.route('**/estimate', route => route.abort(), { times: 1 });
  await tap(cook, '+10 min');
  await expect(cook.getByRole('dialog').getByRole('alert')).toBeVisible();
  await tap(cook, '+10 min');
  await expect(eater).toShow(/Ready at about 12:4[56]/);
  expect((await readOrder(consumer, order)).amendments).toHaveLength(2);
});

test('orders that are set aside leave the counts and the totals, and can still be reached', async () => {
  const { consumer, merchant, order: absent } = await anOrder({ until: 'ready' });
  await market.advance(20 * 60);
  const cooking = await market.order(consumer, merchant, { until: 'accepted', quantity: 3 });
  const held = await market.order(consumer, merchant, { until: 'accepted', quantity: 4 });
  const page = await openApp(market, { as: merchant });
  const totals = page.getByRole('group', { name: 'To cook' });
  await stage(page, 'Preparing, 2').click();
  await expect(totals).toShow('7× Tacos');

  await takeOneOff(merchant, cooking);
  await tellServer(merchant, routes.requestOrderRefund, held);
  await tellServer(merchant, routes.markNoShow, absent);
  await expect(totals).toShow('2× Tacos');
  await expect(stage(page, 'Preparing, 1')).toBeVisible();
  await expect(cardOf(page, held)).not.toBeVisible();
  await tap(page, 'Set aside · 1');
  await expect(cardOf(page, held)).toShow('On hold');
  await expect(button(page, `Ready ${held.number}`)).not.toBeVisible();

  await stage(page, 'New').click();
  await page.getByRole('switch', { name: 'Open for orders' }).click();
  await expect(page).toShow('Close with 1 unfinished order?');
  await tap(page, 'Stay open');

  await stage(page, 'Ready, 0').click();
  await expect(page).toShow('Scan any code');
  await tap(page, 'Set aside · 1');
  await tap(page, `Scan code ${absent.number}`);
  await page.getByRole('textbox').fill(absent.pickupCode);
  await expect(page).toShow('Hand over');
});

test('a customer hears of changes that come together, and of a refund after pickup', async () => {
  const { consumer, merchant, order } = await anOrder({ quantity: 3 });
  const page = await openApp(market, { as: consumer });
  const alerts = await recordAlerts(page);
  const notices = async () => (await alerts()).notices;
  await expect(page.getByRole('tab', { name: /Orders.*1/ })).toBeVisible();
  await tellServer(merchant, routes.acceptOrder, order);
  await soon(notices).toHaveLength(1);

  await page.context().setOffline(true);
  await expect(page).toShow('Offline');
  await takeOneOff(merchant, order);
  await tellServer(merchant, routes.setEstimate, order, { readyInMinutes: 5 });
  await tellServer(merchant, routes.readyOrder, order);
  await page.context().setOffline(false);
  await expect(page).toShow(`Items taken off: ${order.number}`);
  expect((await notices()).slice(1)).toEqual([
    expect.stringMatching(/^Ready for pickup.*\nItems taken off. \$4.50 .* Left: 2 × Tacos.$/),
  ]);

  await tellServer(merchant, routes.collectOrder, order, { code: order.pickupCode });
  await tellServer(merchant, routes.requestOrderRefund, order, { amountMinor: 200 });
  await expect(page).toShow(`Refund requested: ${order.number}`);
  await refundOrder(market.ctx, order.id, 'case:1', 200);
  await expect(page).toShow(`Refund made: ${order.number}`);

  await track(page, order);
  await expect(page.getByRole('group', { name: 'Receipt' })).toShow(/Total\s*\$7.00/);
  await expect(page.getByRole('list', { name: 'Progress' })).toShow('Items taken off · $4.50');
});

test('a refund that was told once is not told again after a restart', async () => {
  const { consumer, merchant, order } = await anOrder({ until: 'ready' });
  const page = await openApp(market, { as: consumer });
  await openTab(page, 'Orders');
  await expect(cardOf(page, order)).toShow('Ready');
  await tellServer(merchant, routes.collectOrder, order, { code: order.pickupCode });
  await expect(cardOf(page, order)).toShow('Collected');
  await refundOrder(market.ctx, order.id, 'case:1', 200);
  await expect(page).toShow(`Refund made: ${order.number}`);
  await soon(() => page.evaluate(() => JSON.stringify([localStorage, sessionStorage]))).toContain(
    'seenAtMs',
  );

  // The past orders come last, as they may on a slow link.
  let alerts;
  const past = await holdReply(page, 'GET', /stage=finished/, async () => {
    alerts = await recordAlerts(page);
    await page.waitForResponse(/stage=unfinished/);
  });
  await past.deliver();
  await refundOrder(market.ctx, order.id, 'case:2', 100);
  await soon(async () => (await alerts()).notices.join()).toContain('was refunded');
  expect((await alerts()).notices).toEqual([expect.stringContaining('$1.00 was refunded')]);
});

test('a phone that rejects as another accepts is told, and its tick takes effect', async () => {
  const { order, ...people } = await anOrder();
  const page = await openApp(market, { as: people.merchant });
  await tickSoldOut(page, order);
  await rejectAfter(page, () => tellServer(people.merchant, routes.acceptOrder, order));
  await expect(page).toShow('No new orders');
  await expect(page.getByRole('dialog')).toShow('This order was accepted first');
  await expect(page.getByRole('dialog')).toShow('Marked as sold out: Tacos');
  expect(await balanceOf(people.consumer)).toBe(9100);
});

test.each(['before', 'during'])('a cancel %s a rejection loses no tick', async when => {
  const { order, ...people } = await anOrder();
  const page = await openApp(market, { as: people.merchant });
  const cancel = () => tellServer(people.consumer, routes.cancelOrder, order);
  await tickSoldOut(page, order);
  if (when === 'during') await rejectAfter(page, cancel);
  else await cancel().then(() => tap(page, 'Mark as sold out: Tacos'));
  await expect(page.getByRole('dialog')).toShow('The customer cancelled it.');
  await expect(page.getByRole('dialog')).toShow('Marked as sold out: Tacos');
  expect(await isOnSale(people)).toBe(false);
});

test('a rejection forgets an earlier tick, survives a lost reply, and clears a failed Accept', async () => {
  const { order, ...people } = await anOrder();
  const page = await openApp(market, { as: people.merchant });
  await page.route('**/accept', route => route.abort());
  await tap(page, `Accept ${order.number}`);
  await expect(button(page, 'Dismiss')).toBeVisible();

  await tickSoldOut(page, order);
  await tap(page, 'Close');
  await tap(page, `Reject ${order.number}`);
  await expect(page.getByRole('checkbox')).not.toBeVisible();
  await page.getByRole('radio', { name: 'Too busy' }).click();
  const reply = await holdReply(page, 'POST', /reject$/, () =>
    tap(page, 'Reject and refund $9.00'),
  );
  await reply.lose();
  await expect(page.getByRole('dialog')).not.toBeVisible();
  await expect(button(page, 'Dismiss')).not.toBeVisible();
  expect(await readOrder(people.consumer, order)).toMatchObject({ reason: 'Too busy' });
  expect(await isOnSale(people)).toBe(true);
});

test('an order that is rejected out of sight is still listed once the signal has gone', async () => {
  const { consumer, merchant, order } = await anOrder();
  const page = await openApp(market, { as: consumer });
  await openTab(page, 'Orders');
  await expect(cardOf(page, order)).toShow('Placed');
  await openTab(page, 'Discover');
  await page.route(/stage=finished/, () => {});
  await tellServer(merchant, routes.rejectOrder, order);
  await expect(page).toShow(`Order rejected: ${order.number}`);

  await page.context().setOffline(true);
  await openTab(page, 'Orders');
  await expect(cardOf(page, order)).toShow('Rejected');
  await expect(page).not.toShow('No orders yet');
  await tap(page, 'Details');
  await expect(page).toShow('$9.00 was refunded to your wallet.');
});

test('offline past the deadline, neither side claims to know, and an open sheet learns the end', async () => {
  const { consumer, merchant, order } = await anOrder();
  const phones = await Promise.all([merchant, consumer].map(as => openApp(market, { as })));
  const [cook, eater] = phones;
  await track(eater, order);
  await tap(cook, `More for ${order.number}`);
  for (const page of phones) {
    await page.context().setOffline(true);
    await expect(page).toShow('Offline');
    await page.clock.setSystemTime(Date.now() + 11 * 60_000);
  }
  await expect(eater).toShow('Reconnect to see what happened.');
  await expect(cardOf(cook, order)).toShow('Time is up');

  await market.advance(11 * 60);
  for (const page of phones) await page.context().setOffline(false);
  await expect(eater).toShow('Order expired');
  await expect(cook.getByRole('dialog')).toShow('Order expired');
});
