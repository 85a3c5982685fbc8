import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { sharedMarket } from '../server/test/support/market.ts';
import { openApp, signIn, signUp } from './support/browser.ts';

const market = sharedMarket();
const DAY_SECONDS = 24 * 60 * 60;
const walletTab = page => page.getByRole('tab', { name: 'Wallet' });

test('a new person signs up, and is still signed in after a restart', async () => {
  const page = await openApp(market);
  await signUp(page, { email: ' New@Example.com ', role: 'Consumer', name: 'Newcomer' });
  await expect(walletTab(page)).toBeVisible();

  await page.reload();
  await expect(walletTab(page)).toBeVisible();
  const { user } = await market.signIn('new@example.com');
  expect(user).toMatchObject({ role: 'consumer', displayName: 'Newcomer' });
});

test('a wrong code is refused, and the right one can be pasted with a space', async () => {
  const { email } = await market.consumer();
  const page = await openApp(market);
  await signIn(page, email, '123456');
  await expect(page.getByRole('alert')).toBeVisible();

  await page.getByLabel('Sign-in code').fill('000 000');
  await expect(walletTab(page)).toBeVisible();
});

test('requests that meet a lapsed token together share one refresh', async () => {
  const page = await openApp(market, { as: await market.consumer() });
  await expect(walletTab(page)).toBeVisible();
  await page.goto(`${market.url}/health`);
  await market.advance(2 * 60 * 60);

  const answers = [];
  page.on('response', response =>
    answers.push([new URL(response.url()).pathname, response.status()]),
  );
  await page.goto(market.url);
  await expect.poll(() => answers, { timeout: 30_000 }).toContainEqual(['/me', 200]);
  expect(answers).toContainEqual(['/me', 401]);
  expect(answers.filter(([path]) => path === routes.refreshTokens.path)).toHaveLength(1);
});

test('a lost network keeps the sign-in, and a refused refresh ends it', async () => {
  const page = await openApp(market, { as: await market.consumer() });
  await expect(walletTab(page)).toBeVisible();
  await page.route('**/auth/refresh', route => route.abort());
  await market.advance(61 * DAY_SECONDS);
  await Promise.all([
    page.waitForEvent('requestfailed', request => request.url().endsWith('/auth/refresh')),
    page.reload(),
  ]);
  await expect(walletTab(page)).toBeVisible();

  await page.unroute('**/auth/refresh');
  await expect(page).toShow('Continue with email');
});
