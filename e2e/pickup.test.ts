import { routes } from '@vendor-wallet/contract';
import QrCode from 'qrcode';
import { expect, test } from 'vitest';
import { balanceOf, sharedMarket } from '../server/test/support/market.ts';
import { openApp, tap } from './support/browser.ts';
import { loseNextReply } from './support/forms.ts';
import { holdUpToCamera, LUNCHTIME, pair, readOrder, stage, track } from './support/ordering.ts';
import { codeField, deafen, scanAny, wrongCodeFor } from './support/pickup.ts';

const market = sharedMarket(LUNCHTIME);

async function readyOrder() {
  const { consumer, merchant } = await pair(market);
  const order = await market.order(consumer, merchant, { until: 'ready' });
  return { consumer, merchant, order, profile: await openApp(market, { as: merchant }) };
}

async function showCode(consumer, order, device) {
  const page = await openApp(market, { as: consumer, ...device });
  await track(page, order);
  await expect(page.getByRole('img', { name: 'Pickup QR' })).toBeVisible();
  return page;
}

test('acceptance 8: five wrong codes lock the order, and ten minutes on the right one collects it', async () => {
  const { consumer, merchant, order, profile } = await readyOrder();
  const page = await showCode(consumer, order);
  await stage(profile, 'Ready').click();
  await tap(profile, `Scan code ${order.number}`);
  for (const left of ['5 attempts', '4 attempts', '3 attempts', '2 attempts', '1 attempt']) {
    await expect(profile).toShow(`${left} left`);
    await codeField(profile).fill(wrongCodeFor(order));
    await expect(profile.getByRole('alert')).toBeVisible();
  }
  await expect(profile).toShow('This order is locked');
  await expect(profile).toShow(/Try again in (10:00|9:\d\d)/);
  await expect(page).toShow('Too many wrong codes');
  expect(await balanceOf(merchant)).toBe(0);

  await market.advance(600);
  await codeField(profile).fill(order.pickupCode);
  await expect(profile).toShow(`Hand over ${order.number}`);
  await expect(page).toShow('Order collected');
  expect(await balanceOf(merchant)).toBe(900);

  await tap(profile, 'Done');
  await expect(profile).toShow('Nothing to hand over');
});

test('a screenshot of the QR finds its order among others and collects it, once', async () => {
  const { consumer, merchant, order: other, profile } = await readyOrder();
  const order = await market.order(consumer, merchant, { until: 'ready' });
  const page = await showCode(consumer, order, { colorScheme: 'dark' });
  await holdUpToCamera(profile, await page.screenshot());
  await scanAny(profile);
  await expect(profile).toShow(`Hand over ${order.number}`);
  await expect(page).toShow('Order collected');

  await tap(profile, 'Scan next');
  await expect(profile).toShow(`Order ${order.number} was already collected`);
  expect(await readOrder(merchant, other)).toMatchObject({ status: 'ready', attemptsLeft: 5 });
  expect(await balanceOf(merchant)).toBe(900);
});

test('a foreign QR, or another vendor’s, costs no attempt', async () => {
  const { consumer, merchant, order, profile } = await readyOrder();
  await holdUpToCamera(profile, await QrCode.toBuffer('https://example.com/menu'));
  await scanAny(profile);
  await expect(profile).toShow('That QR isn’t a pickup code.');

  const elsewhere = await market.order(consumer, await market.merchant(), { until: 'ready' });
  await holdUpToCamera(profile, await (await showCode(consumer, elsewhere)).screenshot());
  await expect(profile).toShow('That code is for another vendor’s order.');
  expect(await readOrder(merchant, order)).toMatchObject({ status: 'ready', attemptsLeft: 5 });
  expect(await readOrder(consumer, elsewhere)).toMatchObject({ status: 'ready', attemptsLeft: 5 });
});

test('with no camera, the code 004217 is taken when pasted as 004 217', async () => {
  const { consumer, merchant, order, profile } = await readyOrder();
  await market.order(consumer, merchant, { until: 'ready' });
  await market.db
    .updateTable('orders')
    .set({ pickupCode: '004217' })
    .where('id', '=', order.id)
    .execute();
  await expect(profile).toShow('2 orders ready');
  await scanAny(profile);
  await expect(profile).toShow('Type the six digits instead.');
  await profile.getByRole('radio', { name: order.number }).click();
  await codeField(profile).fill('004 217');
  await expect(profile).toShow(`Hand over ${order.number}`);
});

test('when the reply to a right code is lost, the merchant still learns that it counted', async () => {
  const { merchant, order, profile } = await readyOrder();
  await loseNextReply(profile, 'POST', '**/collect');
  await scanAny(profile);
  await codeField(profile).fill(order.pickupCode);
  await expect(profile).toShow(`Hand over ${order.number}`);
  expect(await balanceOf(merchant)).toBe(900);
});

test('a second phone that has not heard of the pickup does not hand the order over again', async () => {
  const { merchant, order, profile } = await readyOrder();
  await deafen(profile);
  await Promise.all([profile.waitForResponse(`**/orders/${order.id}`), scanAny(profile)]);
  await merchant.call(routes.collectOrder, { params: order, body: { code: order.pickupCode } });

  await codeField(profile).fill(order.pickupCode);
  await expect(profile).toShow(`Order ${order.number} was already collected`);
  await expect(profile).not.toShow(`Hand over ${order.number}`);
  expect(await balanceOf(merchant)).toBe(900);
});
