import { expect, test } from 'vitest';
import { sharedMarket } from '../../server/test/support/market.ts';
import { blockSound, followPermission } from '../support/alerts.ts';
import { openApp, openTab, tap } from '../support/browser.ts';
import { scrollTo } from '../support/forms.ts';
import { LUNCHTIME, pair } from '../support/ordering.ts';
import { photograph, photographAt } from '../support/photograph.ts';
import { adjust } from '../support/trading.ts';

const market = sharedMarket(LUNCHTIME);

test('testing an alert that works', async () => {
  const as = await market.merchant();
  const page = await openApp(market, { as, permissions: ['notifications'] });
  await followPermission(page);
  await photographAt(page, 'Tap this page once', 'alert-card-untouched');
  await adjust(page);
  await photographAt(page, 'Test my alert', 'alert-adjust');
  await tap(page, 'Test my alert');
  await photographAt(page, 'This browser allows notifications', 'alert-test');
  await tap(page, 'Play the ring');
  await photographAt(page, 'This browser allows sound', 'alert-test-playing');
});

test('testing an alert that is refused', async () => {
  const { consumer, merchant } = await pair(market);
  const page = await openApp(market, { as: merchant });
  await blockSound(page);
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await page.getByRole('button', { name: /^Test my alert/ }).click();
  await tap(page, 'Play the ring');
  await photographAt(page, 'then play the ring', 'alert-test-refused');
  await tap(page, 'Close');
  await scrollTo(page, 'Test my alert');
  await photograph(page, 'alert-settings');

  await openTab(page, 'Dashboard');
  await photograph(page, 'alert-card-blocked');
  await page.getByRole('button', { name: /^Sound is blocked/ }).click();
  await market.order(consumer, merchant);
  await photographAt(page, 'A real order is waiting', 'alert-test-order');
  await tap(page, 'Close');
  await photograph(page, 'alert-card-busy');
  await adjust(page);
  await photograph(page, 'alert-adjust-blocked');
});

test.each(['placed', 'accepted'])('how news will come of an order that is %s', async until => {
  const { consumer, merchant } = await pair(market);
  await market.order(consumer, merchant, { until });
  const page = await openApp(market, { as: consumer });
  await openTab(page, 'Orders');
  await tap(page, 'Track order');
  await expect(page).toShow('watch your email');
  await photograph(page, `alert-tracking-${until}`, [
    { suffix: '320', viewport: { width: 320, height: 568 }, colorScheme: 'light' },
  ]);
});
