import { routes } from '@vendor-wallet/contract';
import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../src/platform/settings.ts';
import { linkAccount } from './support/fees.ts';
import { startMarket } from './support/market.ts';
import { startSmtp } from './support/smtp.ts';

test.each([
  [{}, { marketName: 'Food Vendor Wallet', supportEmail: 'sandbox@localhost' }],
  [{ MARKET_NAME: '" Night\u00a0 Market "' }, { marketName: 'Night Market' }],
  [{ MARKET_NAME: "'Ti Marché d'Or'" }, { marketName: "'Ti Marché d'Or'" }],
  [{ SUPPORT_EMAIL: 'Help <Help@Example.com>' }, { supportEmail: 'help@example.com' }],
  [{ SUPPORT_EMAIL: 'mailto:help@example.com' }, { supportEmail: 'help@example.com' }],
  [
    { MAIL_FROM: '"Market, Inc." <hello@example.com>' },
    { supportEmail: 'hello@example.com', mailFrom: { name: 'Market, Inc.' } },
  ],
  [
    { MAIL_FROM: 'hello@example.com', MARKET_NAME: 'Night Market' },
    { mailFrom: { name: 'Night Market', address: 'hello@example.com' } },
  ],
  [{ PRIVACY_URL: '/privacy' }, { privacyUrl: undefined }],
  [{ TERMS_URL: '"HTTPS://Example.com/Terms"' }, { termsUrl: 'https://example.com/Terms' }],
])('%j is read', (env, settings) => {
  expect(readSettings('sandbox', env)).toMatchObject(settings);
});

test.each([
  ['MARKET_NAME', 'x'.repeat(61), 'Use at most 60 characters'],
  ['MARKET_NAME', '\u200b', 'Fill this in'],
  ['MAIL_FROM', 'Night Market', 'Use name@example.com'],
  ['SUPPORT_EMAIL', 'a@example.com, b@example.com', 'Enter an email address'],
  ['PRIVACY_URL', 'example.com/privacy', 'Use a whole web address'],
  ['TERMS_URL', 'mailto:legal@example.com', 'Use a whole web address'],
  ['TERMS_URL', 'https://example.com/a https://example.com/b', 'Use one address'],
  ['TERMS_URL', 'https://me:secret@example.com', 'Use an address with no name or password'],
])('%s=%s is refused', (name, value, fault) => {
  expect(() => readSettings('sandbox', { [name]: value })).toThrow(`${name}: ${fault}`);
});

test('/config names the market, and leads to the server’s own privacy page by default', async () => {
  const market = await startMarket({
    env: {
      MARKET_NAME: 'Night Market',
      SUPPORT_EMAIL: 'help@example.com',
      PUBLIC_URL: 'https://example.com/market/',
    },
  });
  onTestFinished(market.close);
  expect((await market.anyone.call(routes.getConfig)).market).toEqual({
    name: 'Night Market',
    supportEmail: 'help@example.com',
    privacyUrl: 'https://example.com/market/privacy',
    termsUrl: null,
  });
});

test('mail comes from the market, is signed by it, and is answered to support', async () => {
  const smtp = await startSmtp();
  const market = await startMarket({
    env: {
      MARKET_NAME: 'Night "Market",\r\nBcc: <x@example.com>',
      SMTP_URL: smtp.url,
      MAIL_FROM: 'noreply@example.com',
      SUPPORT_EMAIL: 'help@example.com',
    },
  });
  onTestFinished(() => market.close().then(smtp.close));
  await market.anyone.call(routes.requestCode, { body: { email: 'a@example.com' } });

  expect(smtp.inbox).toMatchObject([{ from: 'noreply@example.com', to: 'a@example.com' }]);
  expect(smtp.inbox[0].raw.split('\r\n')).toEqual(
    expect.arrayContaining([
      'From: "Night \\"Market\\", Bcc: <x@example.com>" <noreply@example.com>',
      'Reply-To: help@example.com',
      expect.stringMatching(/^Subject: .*Your.Night/),
      'Night "Market", Bcc: <x@example.com>',
      'For help, write to help@example.com',
    ]),
  );
});

test('the market is a mandate’s creditor unless a company is named', async () => {
  const market = await startMarket({ env: { MARKET_NAME: 'Night Market' } });
  onTestFinished(market.close);
  const merchant = await market.merchant();
  await linkAccount(merchant);
  const params = { id: merchant.profile.id };
  await merchant.call(routes.updateMerchant, { params, body: { autoDebit: true } });
  expect(await market.db.selectFrom('debitMandates').select('words').execute()).toEqual([
    { words: expect.stringContaining('Night Market') },
  ]);
});
