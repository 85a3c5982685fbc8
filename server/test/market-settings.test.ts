import { routes } from '@vendor-wallet/contract';
import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../src/platform/settings.ts';
import { startMarket } from './support/market.ts';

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
