import { expect, onTestFinished, test } from 'vitest';
import { sharedMarket, startMarket } from '../server/test/support/market.ts';
import { button, openApp, openTab, signIn, tap } from './support/browser.ts';
import { fillIn, loseNextReply } from './support/forms.ts';
import { breakRoute, LONG_NAME } from './support/photograph.ts';
import { openStallWithPhotos, REPORT } from './support/reports.ts';

const MARKET_NAME = 'Fish & <b>Chips</b>';
const market = sharedMarket({ env: { MARKET_NAME, SUPPORT_EMAIL: 'help@example.com' } });

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

async function openPrivacy(page, control) {
  const [tab] = await Promise.all([page.context().waitForEvent('page'), control.click()]);
  await expect(heading(tab, `Privacy at ${MARKET_NAME}`)).toBeVisible();
}

test('Welcome and Settings name the market, and lead to support and privacy', async () => {
  const welcome = await openApp(market);
  await expect(heading(welcome, MARKET_NAME)).toBeVisible();
  await expect(welcome.getByText('Terms')).not.toBeVisible();
  await openPrivacy(welcome, welcome.getByRole('link', { name: 'Privacy' }));
  await tap(welcome, 'Support');
  await welcome.getByText('help@example.com').click({ clickCount: 3 });
  expect(await welcome.evaluate('getSelection().toString().trim()')).toBe('help@example.com');

  const page = await openApp(market, { as: await market.consumer() });
  await openTab(page, 'Settings');
  await expect(heading(page, MARKET_NAME)).toBeVisible();
  await expect(page).toShow('help@example.com');
  await openPrivacy(page, button(page, 'Privacy'));
});

test('the longest name leaves Welcome’s links in sight on small phones', async () => {
  const named = await startMarket({ env: { MARKET_NAME: LONG_NAME.toUpperCase() } });
  onTestFinished(named.close);
  for (const height of [568, 640, 760]) {
    const page = await openApp(named, { viewport: { width: 320, height } });
    await expect(page).toShow(LONG_NAME.toUpperCase());
    const link = await page.getByRole('link', { name: 'Privacy' }).boundingBox();
    expect(link.y + link.height).toBeLessThanOrEqual(height);
  }
});

test('Welcome opens without the config', async () => {
  const page = await openApp(market);
  await breakRoute(page, /^\/config/);
  await page.addInitScript('sessionStorage.clear()');
  await page.reload();
  await expect(heading(page, 'Welcome')).toBeVisible();
  await openPrivacy(page, page.getByRole('link', { name: 'Privacy' }));
  await tap(page, 'Support');
  await expect(page).toShow('once the app has a signal');
});

test('the privacy page leads through signing in to deleting the account', async () => {
  const page = await openApp(market);
  await page.goto(`${market.url}/privacy`);
  await page.getByRole('link', { name: 'Go to Delete account' }).click();
  await signIn(page, (await market.consumer()).email);
  await expect(button(page, 'Delete my account')).toBeVisible();
});

test('a dish’s photo is reported once, though the sheet is closed and a reply is lost', async () => {
  const { page, menu } = await openStallWithPhotos(market);
  await tap(page, REPORT);
  await page.getByRole('radio', { name: 'Tacos' }).click();
  await fillIn(page, { 'Note (optional)': 'Not food' });
  await tap(page, 'Send report');
  await expect(page).toShow('Choose a reason');
  await tap(page, 'Close');

  await tap(page, REPORT);
  await page.getByRole('radio', { name: 'Offensive' }).click();
  await loseNextReply(page, 'POST', '**/reports');
  await tap(page, 'Send report');
  await expect(page).toShow('We couldn’t reach the server');
  await tap(page, 'Send report');
  await expect(page).toShow('Your report was sent');
  expect(await market.db.selectFrom('stallReports').selectAll().execute()).toMatchObject([
    { reason: 'offensive', note: 'Not food', photoUrl: market.url + menu[0].photoUrl },
  ]);
});
