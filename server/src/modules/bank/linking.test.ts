import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { sharedMarket } from '../../../test/support/market.ts';

const market = sharedMarket();
const ACCOUNT = { holder: 'Taco Truck LLC', reference: '021000021 3704-3000 ' };

const linkFor = async merchant => (await merchant.call(routes.linkPayoutAccount)).url;
const submit = (url, fields = ACCOUNT) =>
  fetch(url, { method: 'POST', body: new URLSearchParams(fields) });
const accountOf = async merchant => (await merchant.call(routes.getPayoutSetup)).account;

test('the page links an account, which is stored encrypted and shown masked', async () => {
  const merchant = await market.merchant();
  const url = await linkFor(merchant);
  expect(await (await fetch(url)).text()).toContain('Payouts for Taco Truck');

  const answer = await (await submit(url)).text();

  expect(answer).toContain('•••• 3000');
  expect(answer).not.toContain('3704');
  expect(await accountOf(merchant)).toMatchObject({
    holder: 'Taco Truck LLC',
    maskedReference: '•••• 3000',
  });
  const { sealed } = await market.db
    .selectFrom('payoutAccounts')
    .select('sealed')
    .where('merchantId', '=', merchant.profile.id)
    .executeTakeFirstOrThrow();
  expect(sealed.toString('latin1')).not.toMatch(/3704|Taco/);
});

test('a link works once, also when it is sent twice at the same moment', async () => {
  const url = await linkFor(await market.merchant());
  const answers = await Promise.all([submit(url), submit(url)]);
  expect(answers.map(answer => answer.status).sort()).toEqual([200, 410]);
  expect((await fetch(url)).status).toBe(410);
});

test('a link ends after 15 minutes, or when a newer one is asked for', async () => {
  const merchant = await market.merchant();
  const [older, newer] = [await linkFor(merchant), await linkFor(merchant)];
  expect((await submit(older)).status).toBe(410);
  expect((await fetch(newer)).status).toBe(200);

  await market.advance(15 * 60);

  expect((await submit(newer)).status).toBe(410);
  expect(await accountOf(merchant)).toBeNull();
});

test('a mistake is named, keeps what was typed as text, and leaves the link usable', async () => {
  const merchant = await market.merchant({ name: '<b>Tacos</b>' });
  const url = await linkFor(merchant);

  const answer = await submit(url, { holder: '"><i>Holder', reference: '12' });

  const html = await answer.text();
  expect(answer.status).toBe(400);
  expect(html).toContain('Give the routing number');
  expect(html).toContain('value="&quot;&gt;&lt;i&gt;Holder"');
  expect(html).toContain('&lt;b&gt;Tacos');
  expect((await fetch(url, { method: 'POST' })).status).toBe(400);
  expect((await submit(url)).status).toBe(200);
});
