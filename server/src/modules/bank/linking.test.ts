import { routes } from '@vendor-wallet/contract';
import { describe, expect, onTestFinished, test } from 'vitest';
import { sharedMarket, startMarket } from '../../../test/support/market.ts';
import { linkedAccounts, openAccount } from './accounts.ts';

const logged = [];
const market = sharedMarket({
  env: { LOG_LEVEL: 'debug' },
  logTo: { write: line => logged.push(line) },
});

const ACCOUNT = {
  holder: 'Taco Truck LLC',
  routingNumber: '021000021',
  accountNumber: '37043000',
  accountType: 'savings',
};

const linkFor = async merchant => (await merchant.call(routes.linkPayoutAccount)).url;
const accountOf = async merchant => (await merchant.call(routes.getPayoutSetup)).account;

async function post(url, fields) {
  const answer = await fetch(url, { method: 'POST', body: new URLSearchParams(fields) });
  return { status: answer.status, headers: answer.headers, html: await answer.text() };
}
const confirm = (url, fields = ACCOUNT) => post(url, { ...fields, step: 'link' });

const valuesIn = html =>
  Object.fromEntries(
    [...html.matchAll(/<input (?!type="radio")[^>]*name="(\w+)" value="([^"]*)"/g)].map(match =>
      match.slice(1),
    ),
  );
const faultsIn = html =>
  Object.fromEntries(
    [...html.matchAll(/id="(\w+)-note" role="alert">([^<]*)/g)].map(match => match.slice(1)),
  );

test('details are shown back, and only once confirmed stored encrypted and shown masked', async () => {
  const merchant = await market.merchant();
  const url = await linkFor(merchant);
  expect(await (await fetch(url)).text()).toContain('Payouts for Taco Truck');

  const review = await post(url, { ...ACCOUNT, accountNumber: ' 3704-3000' });
  expect(review.html).toMatch(/<dd>021000021<.*<dd>37043000<.*<dd>Savings</);
  expect(review.headers.get('cache-control')).toBe('no-store');
  expect(await accountOf(merchant)).toBeNull();

  const { html } = await confirm(url, valuesIn(review.html));

  expect(html).toContain('•••• 3000');
  expect(html).not.toContain('3704');
  expect(await accountOf(merchant)).toMatchObject({
    holder: 'Taco Truck LLC',
    maskedReference: '•••• 3000',
  });
  const [{ sealed, maskedReference }] = await linkedAccounts(market.ctx, [merchant.profile.id]);
  expect(maskedReference).toBe('•••• 3000');
  expect(sealed.toString('latin1')).not.toMatch(/3704|Taco/);
  expect(openAccount(market.ctx, sealed)).toEqual({ scheme: 'ach', ...ACCOUNT });
});

test('going back to change the details keeps them', async () => {
  const url = await linkFor(await market.merchant());
  const review = await post(url, ACCOUNT);

  const { html } = await post(url, { ...valuesIn(review.html), step: 'change' });

  expect({ ...valuesIn(html), accountType: /value="(\w+)" checked/.exec(html)[1] }).toEqual(
    ACCOUNT,
  );
});

test('what is confirmed is checked again', async () => {
  const merchant = await market.merchant();
  const url = await linkFor(merchant);

  const mistyped = await confirm(url, { ...ACCOUNT, routingNumber: '021000022' });
  const foreign = await confirm(url, {
    holder: 'Tacos',
    scheme: 'iban',
    iban: 'DE89370400440532013000',
  });

  expect(faultsIn(mistyped.html)).toEqual({ routingNumber: expect.stringContaining('typo') });
  expect(foreign.status).toBe(400);
  expect(await accountOf(merchant)).toBeNull();
});

test('confirming twice links once and says so both times, and the link then takes no other account', async () => {
  const merchant = await market.merchant();
  const url = await linkFor(merchant);

  const atOnce = await Promise.all([confirm(url), confirm(url)]);
  const linked = await accountOf(merchant);

  for (const { html } of [...atOnce, await confirm(url)]) {
    expect(html).toContain('Account linked');
  }
  expect((await confirm(url, { ...ACCOUNT, accountNumber: '99999999' })).status).toBe(410);
  expect((await fetch(url)).status).toBe(410);
  expect(await accountOf(merchant)).toEqual(linked);
});

test('a used link does not claim an account that has been replaced', async () => {
  const merchant = await market.merchant();
  const first = await linkFor(merchant);
  await confirm(first);
  const second = await linkFor(merchant);
  expect(await (await fetch(second)).text()).toContain('ends automatic debit');
  await confirm(second, { ...ACCOUNT, accountNumber: '99999999' });

  expect((await confirm(first)).status).toBe(410);
  expect((await accountOf(merchant)).maskedReference).toBe('•••• 9999');
});

test('a link ends after 15 minutes, or when a newer one is asked for', async () => {
  const merchant = await market.merchant();
  const [older, newer] = [await linkFor(merchant), await linkFor(merchant)];
  expect((await confirm(older)).status).toBe(410);
  expect((await fetch(newer)).status).toBe(200);

  await market.advance(15 * 60);

  expect((await confirm(newer)).status).toBe(410);
  expect(await accountOf(merchant)).toBeNull();
});

test('a mistake is named, keeps what was typed as text, and leaves the link usable', async () => {
  const url = await linkFor(await market.merchant({ name: '<b>Tacos</b>' }));
  const typed = { ...ACCOUNT, holder: '"><i>Holder' };

  const { status, html } = await post(url, { ...typed, accountNumber: '12' });

  expect(status).toBe(400);
  expect(faultsIn(html)).toEqual({ accountNumber: expect.stringContaining('4 to 17 digits') });
  expect(valuesIn(html)).toMatchObject({
    holder: '&quot;&gt;&lt;i&gt;Holder',
    accountNumber: '12',
  });
  expect(html).toContain('&lt;b&gt;Tacos');
  expect((await fetch(url, { method: 'POST' })).status).toBe(400);
  for (const page of [await post(url, typed), await confirm(url, typed)]) {
    expect(page.status).toBe(200);
    expect(page.html).not.toContain('<i>');
  }
});

test.each(['holder', 'routingNumber', 'accountNumber'])(
  'a card number as %s is not stored, logged or shown again',
  async field => {
    const merchant = await market.merchant();
    const url = await linkFor(merchant);
    const typed = { ...ACCOUNT, [field]: '4242 4242 4242 4242' };

    const refusals = [await post(url, typed), await confirm(url, typed)];
    const goneBack = await post(url, { ...typed, step: 'change' });

    for (const { html } of refusals) {
      expect(faultsIn(html)).toEqual({ [field]: expect.stringContaining('card number') });
    }
    const seen = [...refusals, goneBack].map(({ html }) => html).join() + logged.join();
    expect(seen).toContain('/payout-account/link/:token');
    expect(seen).not.toMatch(/4242\W*4242/);
    expect(await accountOf(merchant)).toBeNull();
  },
);

describe.each([
  ['EUR', ['iban'], { iban: 'IBAN DE89 3704 0044 0532 0130 00' }, '•••• 3000'],
  [
    'GBP',
    ['iban', 'bankCode', 'accountNumber'],
    { scheme: 'local', bankCode: '20-00-00', accountNumber: '55779911', iban: 'GB2' },
    '•••• 9911',
  ],
])('in %s', (CURRENCY, fields, typed, maskedReference) => {
  test('the page asks for that market’s numbers and links them', async () => {
    const abroad = await startMarket({ env: { CURRENCY } });
    onTestFinished(abroad.close);
    const merchant = await abroad.merchant();
    const url = await linkFor(merchant);
    expect(Object.keys(valuesIn(await (await fetch(url)).text()))).toEqual(['holder', ...fields]);

    const review = await post(url, { holder: 'Tacos', ...typed });
    await confirm(url, valuesIn(review.html));

    expect(await accountOf(merchant)).toMatchObject({ maskedReference });
  });
});
