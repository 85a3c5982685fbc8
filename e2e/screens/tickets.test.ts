import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { sharedMarket } from '../../server/test/support/market.ts';
import { openApp, openTab, tap } from '../support/browser.ts';
import { cardOf, LUNCHTIME, pair, stage, takeOneOff, tellServer } from '../support/ordering.ts';
import { LONG_NAME, photograph, photographAt } from '../support/photograph.ts';

const market = sharedMarket(LUNCHTIME);

const menu = [LONG_NAME, 'Tacos', 'Horchata', 'Elote', 'Churros', 'Tamales', 'Flan', 'Coffee'].map(
  name => ({ name, priceMinor: 450 }),
);

/** A no-show, a late order of every dish, one on hold and a new one. */
async function badDay() {
  const { consumer, merchant } = await pair(market, {
    consumer: { name: LONG_NAME, balanceMinor: 20_000 },
    name: LONG_NAME,
    menu,
  });
  const absent = await market.order(consumer, merchant, { until: 'ready' });
  const held = await market.order(consumer, merchant, { until: 'accepted' });
  const lines = merchant.menu.map(({ id }) => ({ menuItemId: id, quantity: 2 }));
  const late = await consumer.call(routes.placeOrder, {
    body: { merchantId: merchant.profile.id, lines },
  });
  await tellServer(merchant, routes.acceptOrder, late, { readyInMinutes: 5 });
  await tellServer(merchant, routes.setEstimate, late, { readyInMinutes: 10 });
  await takeOneOff(merchant, late);
  await market.advance(25 * 60);
  await tellServer(merchant, routes.markNoShow, absent);
  await tellServer(merchant, routes.requestOrderRefund, held);
  const fresh = await market.order(consumer, merchant);
  return { consumer, merchant, absent, held, late, fresh };
}

async function loseSignalPastDeadline(page) {
  await page.context().setOffline(true);
  await expect(page).toShow('Offline');
  await page.clock.setSystemTime(Date.now() + 11 * 60_000);
}

test('tickets on a bad day', async () => {
  const { merchant, absent, late, fresh } = await badDay();
  const page = await openApp(market, { as: merchant });
  await cardOf(page, fresh).waitFor();
  await photograph(page, 'ticket-new');
  await tap(page, `More for ${fresh.number}`);
  await photographAt(page, 'Accept, ready in', 'ticket-more-new');
  await tap(page, 'Close');

  await stage(page, 'Preparing').click();
  await photographAt(page, 'To cook', 'ticket-totals');
  await tap(page, `More for ${late.number}`);
  await photographAt(page, 'It was due at', 'ticket-more-late');
  await tap(page, 'Close');

  await stage(page, 'Ready').click();
  await photographAt(page, 'Set aside', 'ticket-folded');
  await tap(page, 'Set aside · 1');
  await photographAt(page, absent.number, 'ticket-set-aside');

  await stage(page, 'New').click();
  await loseSignalPastDeadline(page);
  await photographAt(page, 'Time is up', 'ticket-time-up');
  await page.context().setOffline(false);
  await tap(page, `Reject ${fresh.number}`);
  await page.getByRole('radio', { name: 'Sold out' }).click();
  await page.getByRole('checkbox').click();
  await tellServer(merchant, routes.acceptOrder, fresh);
  await photographAt(page, 'Not rejected', 'ticket-reject-too-late');
});

test('a customer’s orders on a bad day', async () => {
  const { consumer, absent, held, late, fresh } = await badDay();
  const page = await openApp(market, { as: consumer });
  const open = order => cardOf(page, order).getByRole('button').click();
  await openTab(page, 'Orders');
  await photographAt(page, 'Not picked up', 'orders-bad-day');
  for (const [order, words, name] of [
    [absent, 'Not picked up yet', 'tracking-no-show'],
    [held, 'Order on hold', 'tracking-on-hold'],
    [late, 'Running late.', 'tracking-late'],
  ]) {
    await open(order);
    await photographAt(page, words, name);
    if (order !== late) await tap(page, 'Back');
  }
  await page.getByRole('list', { name: 'Progress' }).scrollIntoViewIfNeeded();
  await photograph(page, 'tracking-amended');
  await page.setViewportSize({ width: 320, height: 640 });
  await page.getByText('of which').scrollIntoViewIfNeeded();
  await photograph(page, 'tracking-receipt');

  await tap(page, 'Back');
  await open(fresh);
  await loseSignalPastDeadline(page);
  await photographAt(page, 'Time to answer is up', 'tracking-time-up');
});
