import { routes, writePickupQr } from '@vendor-wallet/contract';
import QrCode from 'qrcode';
import { expect, test } from 'vitest';
import { outcomesOf, sharedMarket } from '../server/test/support/market.ts';
import { openApp, openTab, tap } from './support/browser.ts';
import { holdUpToCamera, LUNCHTIME, pair, stage } from './support/ordering.ts';
import { codeField, scanAny, wrongCodeFor } from './support/pickup.ts';

const market = sharedMarket(LUNCHTIME);

async function readyOrder() {
  const { consumer, merchant } = await pair(market, { consumer: { balanceMinor: 10_000 } });
  const order = await market.order(consumer, merchant, { until: 'ready' });
  const tryWrongCodes = async count => {
    const body = { code: wrongCodeFor(order) };
    const tryOne = () => merchant.call(routes.collectOrder, { params: order, body });
    await outcomesOf(Array.from({ length: count }, tryOne));
  };
  return { consumer, merchant, order, tryWrongCodes };
}

const qrOf = ({ id, pickupCode }) =>
  QrCode.toBuffer(writePickupQr({ orderId: id, code: pickupCode }));

/** The code reaches the server just as the signal goes. Gives a function that brings the signal back. */
async function enterAsSignalGoes(page, order) {
  let isCut = false;
  await page.routeWebSocket('**/live', () => {});
  await page.route(/\/(orders|health)/, async route => {
    if (route.request().url().endsWith('/collect') && !isCut) {
      isCut = true;
      await route.fetch();
    }
    return isCut ? route.abort() : route.fallback();
  });
  await page.reload();
  await scanAny(page);
  await codeField(page).fill(order.pickupCode);
  await expect(page).toShow('No answer came');
  await tap(page, 'Back');
  return () => void (isCut = false);
}

test('a right code whose reply is lost ends in a hand-over on any screen, of that phone only', async () => {
  const { merchant, order } = await readyOrder();
  const [stall, second] = await Promise.all([1, 2].map(() => openApp(market, { as: merchant })));
  await scanAny(second);
  await codeField(second).fill(wrongCodeFor(order));
  await expect(second).toShow('4 attempts left');

  const reconnect = await enterAsSignalGoes(stall, order);
  await openTab(stall, 'Settings');
  reconnect();
  await expect(stall).toShow(`Hand over ${order.number}`);
  await expect(stall).toShow('Its code got through after all');
  await tap(stall, 'Done');
  await expect(stall).toShow('Sign out');

  await expect(second).toShow(`Order ${order.number} was already collected`);
  await expect(second).not.toShow('Hand over');
});

test('so it does after a restart, and only once', async () => {
  const { merchant, order } = await readyOrder();
  const stall = await openApp(market, { as: merchant });
  const reconnect = await enterAsSignalGoes(stall, order);
  await stall.goto(`${market.url}/openapi.json`);
  reconnect();
  await stall.goto(market.url);
  await expect(stall).toShow(`Hand over ${order.number}`);

  await stall.goto(market.url);
  await stage(stall, 'Ready').click();
  await expect(stall).toShow('Nothing to hand over');
  expect(await stall.evaluate(() => sessionStorage['store:@@remember-handOvers'])).toBe('{}');
});

test('wrong codes from two phones show the attempts that are truly left', async () => {
  const { merchant, order, tryWrongCodes } = await readyOrder();
  const stall = await openApp(market, { as: merchant });
  await scanAny(stall);
  await codeField(stall).fill(wrongCodeFor(order));
  await expect(stall).toShow('4 attempts left');
  await tryWrongCodes(3);
  await expect(stall).toShow('1 attempt left');
  await tryWrongCodes(1);
  await expect(stall).toShow('This order is locked');
});

test('with ten ready, a locked order’s result, countdown and boxes are on a small screen', async () => {
  const { consumer, merchant, order, tryWrongCodes } = await readyOrder();
  await Promise.all(
    Array.from({ length: 9 }, () => market.order(consumer, merchant, { until: 'ready' })),
  );
  await tryWrongCodes(5);
  const stall = await openApp(market, { as: merchant });
  await holdUpToCamera(stall, await qrOf(order));
  await scanAny(stall);
  await expect(stall).toShow('This order is locked');

  const parts = [stall.getByRole('alert'), stall.getByText('Try again in'), codeField(stall)];
  for (const viewport of [
    { width: 375, height: 667 },
    { width: 320, height: 568 },
  ]) {
    await stall.setViewportSize(viewport);
    for (const part of parts) {
      const { y, height } = await part.boundingBox();
      expect([y > 0, y + height <= viewport.height], `${part}`).toEqual([true, true]);
    }
  }
});

test('a no-show’s code collects it, and an order that awaits a refund says why not', async () => {
  const { consumer, merchant, order: noShow } = await readyOrder();
  const refunded = await market.order(consumer, merchant, { until: 'ready' });
  await market.order(consumer, merchant, { until: 'ready' });
  await market.advance(20 * 60);
  await merchant.call(routes.markNoShow, { params: noShow });
  await merchant.call(routes.requestOrderRefund, { params: refunded });

  const stall = await openApp(market, { as: merchant });
  await holdUpToCamera(stall, await qrOf(refunded));
  await scanAny(stall);
  await expect(stall).toShow(
    `You asked to refund order ${refunded.number}, so it can’t be collected`,
  );
  await holdUpToCamera(stall, await qrOf(noShow));
  await expect(stall).toShow(`Hand over ${noShow.number}`);
});
