import { expect, test } from 'vitest';
import { sharedMarket } from '../../server/test/support/market.ts';
import { openApp, openTab, signIn, tap } from '../support/browser.ts';
import { loseNextReply } from '../support/forms.ts';
import { LONG_NAME, photograph } from '../support/photograph.ts';

const market = sharedMarket();

test('welcome, sign-in and role choice', async () => {
  const page = await openApp(market);
  await expect(page).toShow('Good street food');
  await photograph(page, 'welcome');

  await tap(page, 'Continue with email');
  await page.getByRole('textbox', { name: 'Email' }).fill('not an address');
  await tap(page, 'Send code');
  await expect(page).toShow('Enter an email address');
  await photograph(page, 'sign-in-error');

  await page.getByRole('textbox', { name: 'Email' }).fill('new@example.com');
  await tap(page, 'Send code');
  await page.getByLabel('Sign-in code').fill('000');
  await photograph(page, 'sign-in-code');

  await page.getByLabel('Sign-in code').fill('000000');
  await page.getByRole('radio', { name: 'Merchant' }).click();
  await page.getByLabel('Your name').fill(LONG_NAME);
  await photograph(page, 'role-choice');

  await tap(page, 'Delete account');
  await photograph(page, 'role-choice-delete');
  await tap(page, 'Keep my account');

  await page.context().setOffline(true);
  await expect(page).toShow('Offline');
  await photograph(page, 'role-choice-offline');
});

test('a code whose reply is lost, and tries that are used up', async () => {
  const page = await openApp(market);
  await loseNextReply(page, 'POST', '**/auth/verify');
  await signIn(page, 'guesser@example.com', '111111');
  await expect(page).toShow('We couldn’t reach the server');
  await photograph(page, 'sign-in-reply-lost');

  for (const digit of '23456') {
    await page.getByLabel('Sign-in code').fill(digit.repeat(6));
    await page.locator('[aria-label="Sign-in code"][value=""]').waitFor();
  }
  await expect(page).toShow('You have used all five tries');
  await photograph(page, 'sign-in-no-tries');
});

test('welcome after a sign-in has lapsed', async () => {
  const page = await openApp(market, { as: await market.consumer() });
  await openTab(page, 'Wallet');
  await market.advance(61 * 24 * 60 * 60);
  await page.reload();
  await expect(page).toShow('You were signed out');
  await photograph(page, 'welcome-signed-out');
});
