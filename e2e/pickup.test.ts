import { routes } from '@vendor-wallet/contract';
import QrCode from 'qrcode';
import { expect, test } from 'vitest';
import { balanceOf, sharedMarket } from '../server/test/support/market.ts';
import { openApp, tap } from './support/browser.ts';
import { loseNextReply } from './support/forms.ts';
import { holdUpToCamera, LUNCHTIME, pair, readOrder, stage, track } from './support/ordering.ts';

const market = sharedMarket(LUNCHTIME);
const codeField = page => page.getByRole('textbox', { name: 'Six-digit code' });
const scanAny = page => page.getByRole('button', { name: 'Scan any code' }).click();

async function readyOrder() {
  const { buyer, vendor } = await pair(market);
  const order = await market.order(buyer, vendor, { until: 'ready' });
  return { buyer, vendor, order, stall: await openApp(market, { as: vendor }) };
}

async function showCode(buyer, order, device) {
  const page = await openApp(market, { as: buyer, ...device });
  await track(page, order);
  await expect(page.getByRole('img', { name: 'Pickup QR' })).toBeVisible();
  return page;
}

test('acceptance 8: five wrong codes lock the order, and ten minutes on the right one collects it', async () => {
  const { buyer, vendor, order, stall } = await readyOrder();
  const page = await showCode(buyer, order);
  await stage(stall, 'Ready').click();
  await tap(stall, `Scan code ${order.number}`);
  for (const left of ['5 attempts', '4 attempts', '3 attempts', '2 attempts', '1 attempt']) {
    await expect(stall).toShow(`${left} left`);
    await codeField(stall).fill(order.pickupCode === '111111' ? '222222' : '111111');
    await expect(stall.getByRole('alert')).toBeVisible();
  }
  await expect(stall).toShow('This order is locked');
  await expect(stall).toShow(/Try again in (10:00|9:\d\d)/);
  await expect(page).toShow('Too many wrong codes');
  expect(await balanceOf(vendor)).toBe(0);

  await market.advance(600);
  await codeField(stall).fill(order.pickupCode);
  await expect(stall).toShow(`Hand over ${order.number}`);
  await expect(page).toShow('Order collected');
  expect(await balanceOf(vendor)).toBe(900);

  await tap(stall, 'Done');
  await expect(stall).toShow('Nothing to hand over');
});

test('a screenshot of the QR finds its order among others and collects it, once', async () => {
  const { buyer, vendor, order: other, stall } = await readyOrder();
  const order = await market.order(buyer, vendor, { until: 'ready' });
  const page = await showCode(buyer, order, { colorScheme: 'dark' });
  await holdUpToCamera(stall, await page.screenshot());
  await scanAny(stall);
  await expect(stall).toShow(`Hand over ${order.number}`);
  await expect(page).toShow('Order collected');

  await tap(stall, 'Scan next');
  await expect(stall).toShow(`Order ${order.number} was already collected`);
  expect(await readOrder(vendor, other)).toMatchObject({ status: 'ready', attemptsLeft: 5 });
  expect(await balanceOf(vendor)).toBe(900);
});

test('a foreign QR, or another vendor’s, costs no attempt', async () => {
  const { buyer, vendor, order, stall } = await readyOrder();
  await holdUpToCamera(stall, await QrCode.toBuffer('https://example.com/menu'));
  await scanAny(stall);
  await expect(stall).toShow('That QR isn’t a pickup code.');

  const elsewhere = await market.order(buyer, await market.merchant(), { until: 'ready' });
  await holdUpToCamera(stall, await (await showCode(buyer, elsewhere)).screenshot());
  await expect(stall).toShow('That code is for another vendor’s order.');
  expect(await readOrder(vendor, order)).toMatchObject({ status: 'ready', attemptsLeft: 5 });
  expect(await readOrder(buyer, elsewhere)).toMatchObject({ status: 'ready', attemptsLeft: 5 });
});

test('with no camera, the code 004217 is taken when pasted as 004 217', async () => {
  const { buyer, vendor, order, stall } = await readyOrder();
  await market.order(buyer, vendor, { until: 'ready' });
  await market.db
    .updateTable('orders')
    .set({ pickupCode: '004217' })
    .where('id', '=', order.id)
    .execute();
  await expect(stall).toShow('2 orders ready');
  await scanAny(stall);
  await expect(stall).toShow('Type the six digits instead.');
  await stall.getByRole('radio', { name: order.number }).click();
  await codeField(stall).fill('004 217');
  await expect(stall).toShow(`Hand over ${order.number}`);
});

test('when the reply to a right code is lost, the merchant still learns that it counted', async () => {
  const { vendor, order, stall } = await readyOrder();
  await loseNextReply(stall, 'POST', '**/collect');
  await scanAny(stall);
  await codeField(stall).fill(order.pickupCode);
  await expect(stall).toShow(`Hand over ${order.number}`);
  expect(await balanceOf(vendor)).toBe(900);
});

test('a second phone that has not heard of the pickup does not hand the order over again', async () => {
  const { vendor, order, stall } = await readyOrder();
  await stall.routeWebSocket('**/live', socket =>
    socket.onMessage(() => socket.send(JSON.stringify({ type: 'beat' }))),
  );
  await stall.reload();
  await Promise.all([stall.waitForResponse(`**/orders/${order.id}`), scanAny(stall)]);
  await vendor.call(routes.collectOrder, { params: order, body: { code: order.pickupCode } });

  await codeField(stall).fill(order.pickupCode);
  await expect(stall).toShow(`Order ${order.number} was already collected`);
  await expect(stall).not.toShow(`Hand over ${order.number}`);
  expect(await balanceOf(vendor)).toBe(900);
});
