import { expect, test } from 'vitest';
import { sharedMarket } from '../server/test/support/market.ts';
import { blockSound, followPermission, watchSound } from './support/alerts.ts';
import { openApp, openTab, tap } from './support/browser.ts';
import { LUNCHTIME, pair, soon } from './support/ordering.ts';
import { adjust } from './support/trading.ts';

const market = sharedMarket(LUNCHTIME);

const check = (page, title) => page.getByRole('listitem').filter({ hasText: title });
const mark = (page, title) => check(page, title).getByRole('img').getAttribute('aria-label');
/** The sheet that led to it may still be closing. */
const closeTest = page => tap(page.getByRole('dialog', { name: 'Test my alert' }), 'Close');

test('the Open card leads to a test, which gives way to a real order', async () => {
  const { consumer, merchant } = await pair(market);
  const page = await openApp(market, { as: merchant });
  const sound = await watchSound(page);
  await expect(page).toShow('Tap this page once, or it may not ring.');
  await adjust(page);
  await tap(page, 'Test my alert');
  await expect(page).toShow('Keep this page on screen to hear orders.');
  expect(await mark(page, 'Allow sound')).toBe('Advice');

  await tap(page, 'Play the ring');
  expect(await mark(page, 'This browser allows sound')).toBe('OK');
  await tap(page, 'Stop the ring');
  await soon(sound).toMatchObject({ isRinging: false });

  await tap(page, 'Play the ring');
  const order = await market.order(consumer, merchant);
  await expect(page).toShow('A real order is waiting');
  await closeTest(page);
  await expect(page.getByRole('dialog')).not.toBeVisible();
  // Safari would allow only the player that the test's tap started.
  expect(await sound()).toEqual({ isRinging: true, players: 1 });
  await tap(page, `Accept ${order.number}`);
  await soon(sound).toMatchObject({ isRinging: false });
});

test('from Settings, the test follows the permission and mends the switch', async () => {
  const page = await openApp(market, { as: await market.merchant() });
  await followPermission(page);
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await expect(page).toShow('Orders ring only on screen');
  await page.getByRole('button', { name: /^Test my alert/ }).click();
  expect(await mark(page, 'This browser blocks notifications')).toBe('Problem');

  await tap(page, 'Turn on: Notifications are off');
  expect(await mark(page, 'Notifications are on')).toBe('OK');
  await page.context().grantPermissions(['notifications']);
  expect(await mark(page, 'This browser allows notifications')).toBe('OK');
});

test('a browser that blocks sound is named on the Open card until it plays', async () => {
  const page = await openApp(market, { as: await market.merchant() });
  const allowSound = await blockSound(page);
  await adjust(page);
  await tap(page, 'Test my alert');
  await tap(page, 'Play the ring');
  expect(await mark(page, 'Sound is blocked')).toBe('Problem');
  await closeTest(page);
  await expect(page.getByRole('dialog')).not.toBeVisible();

  const warning = page.getByRole('button', { name: /^Sound is blocked/ });
  await warning.click();
  await allowSound();
  await tap(page, 'Play the ring');
  await expect(warning).not.toBeVisible();
});

test('a waiting customer learns how news comes, with the code still in sight', async () => {
  const { consumer, merchant } = await pair(market);
  await market.order(consumer, merchant, { until: 'accepted' });
  const viewport = { width: 320, height: 568 };
  const page = await openApp(market, { as: consumer, viewport });
  await openTab(page, 'Orders');
  await tap(page, 'Track order');
  await expect(page).toShow('Stay on this page, or watch your email.');
  const { y, height } = await page.getByRole('img', { name: /QR/ }).boundingBox();
  expect(y + height).toBeLessThan(viewport.height);
});
