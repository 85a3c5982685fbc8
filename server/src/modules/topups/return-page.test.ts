import { randomUUID } from 'node:crypto';
import { checkoutReturnPath } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { sharedMarket } from '../../../test/support/market.ts';
import { newTopUp, showCheckout } from '../../../test/support/topups.ts';

const PUBLIC_URL = 'https://market.example/wallet';
const market = sharedMarket({ env: { PUBLIC_URL } });

const id = randomUUID();
const ADDRESSES = { phone: `vendorwallet://topups/${id}`, browser: `/wallet/?topup=${id}` };

async function read(path, request) {
  const answer = await fetch(market.url + path, request);
  expect([answer.status, answer.headers.get('content-type')]).toEqual([
    200,
    'text/html; charset=utf-8',
  ]);
  const html = await answer.text();
  const links = Array.from(html.matchAll(/href="(.*?)"/g), ([, href]) => href);
  return { goesTo: /content="0; url=(.*?)"/.exec(html)?.[1], links };
}

test.each(Object.entries(ADDRESSES))('for a %s, it goes on by itself', async (to, address) => {
  expect(await read(checkoutReturnPath(id, to))).toEqual({ goesTo: address, links: [address] });
});

test('for any other payer, it only offers both ways', async () => {
  expect(await read(checkoutReturnPath(id))).toEqual({ links: Object.values(ADDRESSES) });
});

const multipart = new FormData();
multipart.set('status', 'paid');

test.each([
  ['a form', new URLSearchParams('status=paid&__proto__=1')],
  ['a multipart form', multipart],
  ['a long form', new URLSearchParams({ result: 'x'.repeat(100_000) })],
  ['broken JSON', new Blob(['{"'], { type: 'application/json' })],
  ['nothing', undefined],
])('a provider may post %s to it, and add a query', async (_, body) => {
  const path = checkoutReturnPath(id, 'browser');
  expect(await read(`${path}?id=1&returnTo=phone`, { method: 'POST', body })).toEqual(
    await read(path),
  );
});

test.each([checkoutReturnPath('%22%3E'), checkoutReturnPath(id, 'elsewhere')])(
  'only an id and a known app get into its links: %#',
  async path => expect((await fetch(market.url + path)).status).toBe(404),
);

test('the test checkout keeps to the prefix of PUBLIC_URL too', async () => {
  await showCheckout(market);
  const topUp = await newTopUp(market);
  const path = `/sandbox/checkout/${topUp.gatewayIntentId}`;
  const leadsTo = async choice => {
    const request = { method: 'POST', body: new URLSearchParams({ choice }), redirect: 'manual' };
    return (await fetch(market.url + path, request)).headers.get('location');
  };
  expect(topUp.checkoutUrl).toBe(PUBLIC_URL + path);
  expect(await leadsTo('decline')).toBe(`/wallet${path}?declined`);
  expect(await leadsTo('pay')).toBe(PUBLIC_URL + checkoutReturnPath(topUp.id));
});
