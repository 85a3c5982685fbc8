import { LIVE_BEAT_SECONDS } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { sharedMarket } from '../server/test/support/market.ts';
import { button, openApp, openTab, tap } from './support/browser.ts';
import { cardOf, LUNCHTIME, pair, recordAlerts, soon, stage } from './support/ordering.ts';

const market = sharedMarket(LUNCHTIME);
const noticeOf = order => `New order: ${order.number} | Test Customer · 2 × Tacos`;

async function startTrading() {
  const { consumer, merchant } = await pair(market);
  const page = await openApp(market, { as: merchant });
  return { page, place: options => market.order(consumer, merchant, options) };
}

test('a new order rings on another tab until it is answered', async () => {
  const { page, place } = await startTrading();
  const alerts = await recordAlerts(page);
  await expect(page).toShow('No new orders');
  await openTab(page, 'Settings');
  const order = await place();
  await soon(alerts).toEqual({ ringing: true, notices: [noticeOf(order)] });

  await openTab(page, 'Dashboard, 1');
  await tap(page, `Accept ${order.number}`);
  await soon(alerts).toEqual({ ringing: false, notices: [noticeOf(order)] });
});

test('news that arrives together shows together', async () => {
  const { page, place } = await startTrading();
  const orders = [await place(), await place()];
  await expect(stage(page, 'New, 2')).toBeVisible();
  await market.advance(600);
  const toast = page.getByRole('alert').filter({ hasText: `Order expired: ${orders[0].number}` });
  await expect(toast).toShow(`Order expired: ${orders[1].number}`);
});

test('an order placed during a two-minute outage shows and rings on reconnection', async () => {
  const { page, place } = await startTrading();
  const alerts = await recordAlerts(page);
  const earlier = await place({ until: 'accepted' });
  await stage(page, 'Preparing, 1').click();
  await page.context().setOffline(true);
  await expect(page).toShow('Offline');
  await expect(button(page, `Ready ${earlier.number}`)).toBeDisabled();

  const order = await place();
  await market.advance(120);
  await page.context().setOffline(false);
  await stage(page, 'New, 1').click();
  await expect(cardOf(page, order)).toShow(/^(8:00|7:\d\d) left/);
  await soon(alerts).toEqual({ ringing: true, notices: expect.arrayContaining([noticeOf(order)]) });
});

test('orders arrive by polling where sockets are blocked', async () => {
  const { page, place } = await startTrading();
  await page.routeWebSocket('**/live', socket => socket.close());
  await Promise.all([page.waitForResponse(/stage=unfinished/), page.reload()]);
  await expect(page).toShow('No new orders');
  await expect(cardOf(page, await place())).toBeVisible();
});

test('a link that falls silent is replaced, and what it missed is fetched', async () => {
  const { page, place } = await startTrading();
  let links = 0;
  await page.routeWebSocket('**/live', socket => {
    if (links > 0) socket.connectToServer();
    else socket.onMessage(() => socket.send(JSON.stringify({ type: 'beat' }), links++));
  });
  await page.clock.install();
  await page.reload();
  await soon(() => links).toBe(1);
  await expect(page).toShow('No new orders');

  const order = await place();
  await page.clock.fastForward(2 * LIVE_BEAT_SECONDS * 1000);
  await expect(cardOf(page, order)).toBeVisible();
});

test('the socket comes back with a fresh token when its own runs out', async () => {
  const { page } = await startTrading();
  let greetings = 0;
  await page.goto(`${market.url}/health`);
  page.on('websocket', socket => {
    expect(new URL(socket.url()).search).toBe('');
    socket.on('framereceived', ({ payload }) => payload.includes('ready') && greetings++);
  });
  await page.goto(market.url);
  await soon(() => greetings).toBe(1);
  await market.advance(61 * 60);
  await soon(() => greetings).toBe(2);
});
