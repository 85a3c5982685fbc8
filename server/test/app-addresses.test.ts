/** What the server does for links to the app's screens. */
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { appLinks } from '@vendor-wallet/contract';
import { afterAll, describe, expect, test } from 'vitest';
import { readSettings } from '../src/platform/settings.ts';
import { sharedMarket } from './support/market.ts';

const PAGE = '<main>The app</main>';
const FINGERPRINT = Array(32).fill('AB').join(':');

const WEB_DIR = mkdtempSync(join(tmpdir(), 'web-'));
mkdirSync(join(WEB_DIR, 'assets'));
writeFileSync(join(WEB_DIR, 'index.html'), PAGE);
afterAll(() => rmSync(WEB_DIR, { recursive: true }));

describe('with no phone app', () => {
  const market = sharedMarket({ env: { WEB_DIR } });

  test.each(['/', '/app', '/app/', appLinks.order('1'), '/app/a/b.js?c', '/app/orders/%E0%A'])(
    '%s is the app’s page',
    async path => {
      const answer = await fetch(market.url + path);
      expect(await answer.text()).toBe(PAGE);
      expect(answer.headers.get('content-security-policy')).toContain("script-src 'self'");
    },
  );

  test.each(['/', '/manifest.webmanifest'])('%s is sent again only if it changed', async path => {
    const { headers } = await fetch(market.url + path);
    expect(headers.get('cache-control')).toBe('no-cache');
    const again = { headers: { 'if-none-match': headers.get('etag') } };
    expect((await fetch(market.url + path, again)).status).toBe(304);
  });

  test.each([
    ['/apple', 404],
    ['/orders/1/nothing', 404],
    ['/assets/gone.js', 404],
    ['/.well-known/assetlinks.json', 404],
    ['/.well-known/apple-app-site-association', 404],
    ['/orders/%E0%A', 400],
  ])('%s is refused in JSON', async (path, status) => {
    expect(await (await fetch(market.url + path)).json()).toMatchObject({ status });
  });
});

describe('with both phone apps', () => {
  const market = sharedMarket({
    env: {
      ANDROID_APP_ID: 'com.example.market',
      ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
      APPLE_APP_ID: 'ABCDE12345.com.example.market',
    },
  });

  async function wellKnown(name) {
    const answer = await fetch(`${market.url}/.well-known/${name}`, { redirect: 'error' });
    expect(answer.headers.get('content-type')).toContain('application/json');
    return answer.json();
  }

  test('Android is told the app and its certificate', async () => {
    expect(await wellKnown('assetlinks.json')).toMatchObject([
      { target: { package_name: 'com.example.market', sha256_cert_fingerprints: [FINGERPRINT] } },
    ]);
  });

  test('iOS is given the screens’ addresses and no others', async () => {
    expect((await wellKnown('apple-app-site-association')).applinks.details).toEqual([
      {
        appIDs: ['ABCDE12345.com.example.market'],
        components: [{ '/': '/app' }, { '/': '/app/*' }],
      },
    ]);
  });
});

test.each([
  [{ ANDROID_APP_ID: 'com.example.market' }, 'Set both'],
  [{ ANDROID_CERT_SHA256: 'AB:CD' }, '32 pairs'],
  [{ APPLE_APP_ID: 'com.example.market' }, 'team id'],
])('%o stops the server from starting', (env, fault) => {
  expect(() => readSettings('sandbox', env)).toThrow(fault);
});
