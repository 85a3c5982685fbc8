import { routes } from '@vendor-wallet/contract';
import { expect, onTestFinished, test } from 'vitest';
import { linkAccount } from '../../server/test/support/fees.ts';
import { startMarket } from '../../server/test/support/market.ts';
import { openApp, tap } from '../support/browser.ts';
import { LONG_NAME, photograph, photographAt } from '../support/photograph.ts';

async function openLinkingPage(CURRENCY, prepare = async () => {}) {
  const market = await startMarket({ env: { CURRENCY } });
  onTestFinished(market.close);
  const merchant = await market.merchant();
  await prepare(merchant);
  const page = await openApp(market);
  await page.goto((await merchant.call(routes.linkPayoutAccount)).url);
  return page;
}

const fill = (page, name, text) => page.getByRole('textbox', { name }).fill(text);

test('a US account', async () => {
  const page = await openLinkingPage('USD');
  await photograph(page, 'link-usd');

  await fill(page, 'Account holder', LONG_NAME);
  await fill(page, 'Routing number', '021000022');
  await fill(page, 'Account number', '4242 4242 4242 4242');
  await tap(page, 'Continue');
  await photographAt(page, 'card number', 'link-usd-faults');

  await fill(page, 'Routing number', '021000021');
  await fill(page, 'Account number', '12345678901234567');
  await tap(page, 'Continue');
  await photographAt(page, 'Is this right?', 'link-usd-review');

  await tap(page, 'Link account');
  await photographAt(page, 'Account linked', 'link-done');
});

test('another IBAN in place of the linked one', async () => {
  const page = await openLinkingPage('EUR', linkAccount);
  await photograph(page, 'link-eur');

  await fill(page, 'Account holder', 'Tacos SARL');
  await fill(page, 'IBAN', 'iban fr1420041010050500013m02606');
  await tap(page, 'Continue');
  await photographAt(page, 'FR14 2004 1010 0505 0001 3M02 606', 'link-eur-review');
});

test('a bank code, where there is a choice, and going back to change it', async () => {
  const page = await openLinkingPage('GBP');
  await expect(page.getByRole('textbox', { name: 'Bank code' })).not.toBeVisible();
  await page.getByRole('radio', { name: 'Bank code' }).click();
  await expect(page.getByRole('textbox', { name: 'IBAN' })).not.toBeVisible();
  await fill(page, 'Account holder', 'Tacos Ltd');
  await fill(page, 'Bank code', '20-00-00');
  await fill(page, 'Account number', '55779911');
  await tap(page, 'Continue');
  await tap(page, 'Change details');

  expect(await page.getByRole('textbox', { name: 'Bank code' }).inputValue()).toBe('200000');
  await photograph(page, 'link-bank-code');
});
