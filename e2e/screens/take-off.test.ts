import { routes, writePickupQr } from '@vendor-wallet/contract';
import QrCode from 'qrcode';
import { expect, test } from 'vitest';
import { outcomesOf, sharedMarket } from '../../server/test/support/market.ts';
import { mixedOrder } from '../../server/test/support/removals.ts';
import { openApp, tap } from '../support/browser.ts';
import { holdWithdrawals, interceptNext } from '../support/late-requests.ts';
import { holdUpToCamera, LUNCHTIME, pair, track } from '../support/ordering.ts';
import { LONG_NAME, photograph, photographAt } from '../support/photograph.ts';
import { codeField, scanAny, wrongCodeFor } from '../support/pickup.ts';

const market = sharedMarket(LUNCHTIME);

const SHORT_PHONES = [
  { suffix: '320', viewport: { width: 320, height: 568 }, colorScheme: 'light' },
  { suffix: 'dark', viewport: { width: 375, height: 667 }, colorScheme: 'dark' },
  { suffix: '390', viewport: { width: 390, height: 844 }, colorScheme: 'light' },
];

async function longNamedOrder(until) {
  const menu = [
    { name: LONG_NAME, priceMinor: 450 },
    { name: 'Horchata', priceMinor: 300 },
  ];
  const people = await pair(market, { consumer: { name: LONG_NAME, balanceMinor: 20_000 }, menu });
  return mixedOrder(market, until, people);
}

test('taking a dish off', async () => {
  const { consumer, merchant, order, remove, tacos, horchata } = await longNamedOrder('placed');
  const params = { id: merchant.profile.id, itemId: merchant.menu[1].id };
  await merchant.call(routes.deleteMenuItem, { params });
  const page = await openApp(market, { as: merchant });
  await photographAt(page, 'Off the menu', 'take-off-ticket');

  await tap(page, `More for ${order.number}`);
  await photographAt(page, 'Take off a dish', 'take-off-dishes');
  await tap(page, `Just 1: ${LONG_NAME}`);
  await photographAt(page, 'Mark it sold out', 'take-off-confirm');

  const release = await holdWithdrawals(page);
  const send = () => tap(page, 'Take off and refund $4.50');
  await (await interceptNext(page, '/remove-items', send)).drop();
  await photographAt(page, 'Checking order', 'take-off-checking');
  release();
  await photographAt(page, 'refunded nothing', 'take-off-unsent');

  await remove([tacos(1), horchata(1)], { reason: 'Sold out' });
  await photographAt(page, 'Another phone', 'take-off-overtaken');
  await tap(page, 'Close');
  await photograph(page, 'take-off-banner');
  await tap(page, `More for ${order.number}`);
  await page.context().setOffline(true);
  await photographAt(page, 'needs a signal', 'take-off-offline');

  const phone = await openApp(market, { as: consumer });
  await track(phone, order);
  await phone.setViewportSize({ width: 320, height: 640 });
  await phone.getByText('Horchata', { exact: true }).evaluate(line => line.scrollIntoView());
  await photograph(phone, 'take-off-receipt');
});

test('scanning with ten ready, and a hand-over that comes late', async () => {
  const { consumer, merchant, order, remove, tacos } = await longNamedOrder('ready');
  await remove([tacos(1)]);
  const [locked] = await Promise.all(
    Array.from({ length: 9 }, () => market.order(consumer, merchant, { until: 'ready' })),
  );
  const wrong = { params: locked, body: { code: wrongCodeFor(locked) } };
  await outcomesOf([1, 2, 3, 4, 5].map(() => merchant.call(routes.collectOrder, wrong)));
  const page = await openApp(market, { as: merchant });
  const pass = { orderId: locked.id, code: locked.pickupCode };
  await holdUpToCamera(page, await QrCode.toBuffer(writePickupQr(pass)));
  await scanAny(page);
  await expect(page).toShow('This order is locked');
  await photograph(page, 'scan-ten-locked', SHORT_PHONES);

  await merchant.call(routes.requestOrderRefund, { params: locked });
  await expect(page).toShow('can’t be collected');
  await photograph(page, 'scan-awaits-refund', SHORT_PHONES);

  await page.getByRole('radio', { name: order.number, exact: true }).click();
  const enter = () => codeField(page).fill(order.pickupCode);
  const late = await interceptNext(page, '/collect', enter);
  await late.drop();
  await expect(page).toShow('No answer came');
  await photograph(page, 'scan-no-answer', SHORT_PHONES);
  await tap(page, 'Back');
  await late.send();
  await photographAt(page, 'got through after all', 'scan-collected-late');
});
