import { routes } from '@vendor-wallet/contract';
import { test } from 'vitest';
import { changeProfile } from '../../server/test/support/fees.ts';
import { openTab, tap } from '../support/browser.ts';
import { openCart, stage } from '../support/ordering.ts';
import { LONG_NAME, photographAt } from '../support/photograph.ts';
import { adjust, friday, lunchStall, openSwitch } from '../support/trading.ts';

const addressText = 'Behind the old fire station, 1100 South Lamar Boulevard, Austin';

test('the Open card through a day', async () => {
  const { market, consumer, merchant, openPhone } = await lunchStall({
    addressText,
    isOpen: false,
  });
  const page = await openPhone();
  await openSwitch(page).click();
  await photographAt(page, 'Open until 2:00 PM', 'trading-open');
  await market.order(consumer, merchant, { until: 'ready' });
  await adjust(page);
  await photographAt(page, 'Pause new orders', 'trading-sheet');
  await tap(page, 'Pause for 20 min');
  await photographAt(page, 'Paused until', 'trading-paused');
  await adjust(page);
  await page.getByLabel('Closing time', { exact: true }).last().fill('11:30');
  await photographAt(page, 'tomorrow', 'trading-sheet-paused');
  await tap(page, 'Close');

  await market.advanceTo(friday('13:51'));
  await stage(page, 'Ready').click();
  await photographAt(page, 'Closing at 2:00 PM', 'trading-reminder');
  await page.context().setOffline(true);
  await stage(page, 'New').click();
  await photographAt(page, 'Extending needs a signal', 'trading-reminder-offline');
  await adjust(page);
  await photographAt(page, 'Changing these needs a signal', 'trading-sheet-offline');
  await page.context().setOffline(false);
  await market.advanceTo(friday('14:00'));
  await photographAt(page, 'You’re closed now', 'trading-sheet-closed');
  await tap(page, 'Close');
  await photographAt(page, 'Your closing time was', 'trading-closed');
});

test('what a customer sees of it', async () => {
  const { market, people, consumer, merchant } = await lunchStall({ name: LONG_NAME });
  await market.topUp(merchant, 500);
  const { id, lines } = await market.order(consumer, merchant, { until: 'accepted' });
  const body = { lines: [{ lineId: lines[0].id, quantity: 1 }] };
  await merchant.call(routes.removeItems, { params: { id }, body });
  await changeProfile(merchant, { prepMinutes: 15 });
  await market.advanceTo(friday('15:00'));
  const page = await openCart(market, people);
  await photographAt(page, 'Outside their usual hours', 'trading-cart-outside-hours');

  await market.advanceTo('2027-06-05T06:00:00Z');
  await changeProfile(merchant, { pausedUntil: '2027-06-05T06:20:00Z' });
  await page.goto(market.url);
  await openTab(page, 'Wallet');
  await page.getByRole('radio', { name: 'Refunds' }).click();
  await photographAt(page, 'items taken off', 'wallet-order-numbers');

  await changeProfile(merchant, { pausedUntil: null });
  await openTab(page, 'Discover');
  const stall = page.getByRole('button', { name: LONG_NAME }).first();
  await page.reload();
  await stall.waitFor();
  await changeProfile(merchant, { pausedUntil: '2027-06-05T06:20:00Z' });
  await stall.click();
  await photographAt(page, 'paused orders until', 'trading-stall-paused');
});
