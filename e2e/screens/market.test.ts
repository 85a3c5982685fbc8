import { test } from 'vitest';
import { sharedMarket } from '../../server/test/support/market.ts';
import { button, openApp, openTab, tap } from '../support/browser.ts';
import { scrollTo } from '../support/forms.ts';
import { LONG_NAME, photograph, photographAt } from '../support/photograph.ts';
import { openStallWithPhotos, REPORT } from '../support/reports.ts';

const market = sharedMarket({
  env: {
    MARKET_NAME: LONG_NAME,
    SUPPORT_EMAIL: 'customer.care.and.questions@extraordinary-tlayudas.example',
    TERMS_URL: 'https://example.com/terms',
  },
});

test('a market with a long name', async () => {
  const page = await openApp(market);
  await photographAt(page, 'Terms', 'welcome-long-name');
  await tap(page, 'Support');
  await photographAt(page, 'Write an email', 'support');

  await page.goto(`${market.url}/privacy`);
  await photograph(page, 'privacy');
  await page.getByRole('link', { name: 'delete your account' }).click();
  await photograph(page, 'privacy-deletion');
});

test('its links in Settings', async () => {
  const page = await openApp(market, { as: await market.consumer() });
  await openTab(page, 'Settings');
  await scrollTo(page, LONG_NAME);
  await photograph(page, 'settings-market');
});

test('reporting a stall', async () => {
  const { page } = await openStallWithPhotos(market, ['Tacos', LONG_NAME, 'Elote']);
  await button(page, REPORT).scrollIntoViewIfNeeded();
  await photograph(page, 'merchant-page-end');
  await tap(page, REPORT);
  await tap(page, 'Send report');
  await photographAt(page, 'Choose a reason', 'report-no-reason');

  await page.getByRole('radio', { name: 'Tacos' }).click();
  await page.getByRole('radio', { name: 'Misleading' }).click();
  await page.context().setOffline(true);
  await photographAt(page, 'Waiting for a signal', 'report-offline');
});
