/** A customer's view of an order that has been through several changes. */
import { expect, test } from 'vitest';
import { refundMarket } from '../server/test/support/order-refunds.ts';
import { openApp, openTab, tap } from './support/browser.ts';
import { openOrder } from './support/order-refunds.ts';
import { cardOf } from './support/ordering.ts';

const { market, trade } = refundMarket();
const viewport = { width: 320, height: 568 };

test('a ready order leads with its code, and its card tells of a move and adds up', async () => {
  const { consumer, order, ...changes } = await trade('accepted');
  await changes.takeOneOff();
  await changes.turnDown();
  await changes.resolveLatest();
  await changes.ready();
  const page = await openApp(market, { as: consumer, viewport });
  await openTab(page, 'Orders');
  await tap(page, 'Show pickup code');
  await expect(page).toShow('Refund declined');
  const { y, height } = await page.getByRole('img', { name: /QR/ }).boundingBox();
  expect(y + height).toBeLessThan(viewport.height);

  await tap(page, 'Back');
  await changes.movePickup();
  await expect(cardOf(page, order)).toShow('Pickup moved to 1 Main St');
  await changes.collect();
  await changes.operate('refund', { amount: '2.00' });
  await expect(cardOf(page, order)).toShow('$6.50 of $13.50 refunded');
  await expect(cardOf(page, order)).toShow('$7.00');
});

test('a refusal to turn an order down is told, also once its sheet has closed', async () => {
  const { consumer, order, takeOneOff, ready } = await trade('accepted');
  await takeOneOff();
  const page = await openOrder(market, consumer, order);
  let release;
  const released = new Promise(resolve => (release = resolve));
  await page.route('**/refund-request', route => released.then(() => route.fallback()));
  await tap(page, 'Turn it down');
  await tap(page, 'Ask to refund $9.00');
  await tap(page, 'Close');
  await expect(page.getByRole('dialog')).not.toBeVisible();
  await ready();
  release();
  await expect(page).toShow('Your refund request wasn’t made');
});
