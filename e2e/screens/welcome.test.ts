import { expect, test } from 'vitest';
import { sharedMarket } from '../../server/test/support/market.ts';
import { openApp, tap } from '../support/browser.ts';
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

  await page.context().setOffline(true);
  await expect(page).toShow('Offline');
  await photograph(page, 'role-choice-offline');
});
