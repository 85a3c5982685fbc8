import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { sharedMarket } from '../../server/test/support/market.ts';
import { openApp } from '../support/browser.ts';
import { choosePhoto, fillIn, jpeg } from '../support/forms.ts';
import { openLink } from '../support/links.ts';
import { blockStorage } from '../support/mishaps.ts';
import { photographAt } from '../support/photograph.ts';

const market = sharedMarket();

test.each([
  ['/app/nothing', 'leads nowhere', 'link-dead'],
  ['/app/cart', 'for customers', 'link-other-role'],
  [`/app/orders/${randomUUID()}`, 'isn’t in your account', 'link-missing-order'],
  [`/app/menu/dish/${randomUUID()}`, 'isn’t on your menu', 'link-missing-dish'],
])('a link to %s', async (path, words, name) => {
  await photographAt(await openLink(market, path, { as: await market.merchant() }), words, name);
});

test('set-up after a reload', async () => {
  const page = await openApp(market, { as: await market.member('merchant', 'New Vendor') });
  await fillIn(page, { 'Business name': 'Corner Cart' });
  await choosePhoto(page, await jpeg());
  await expect(page).toShow('Change photo');
  await page.reload();
  await photographAt(page, 'Choose your photo again', 'set-up-draft');
});

test('a browser that lets the site store nothing', async () => {
  const page = await openApp(market);
  await page.addInitScript(blockStorage, 'sessionStorage');
  await page.reload();
  await photographAt(page, 'blocking the site', 'storage-blocked');
});

test('a page that waits for the server’s own', async () => {
  const page = await openApp(market);
  await page.route('**/health', route => route.abort());
  await page.route('**/config', route => route.fulfill({ headers: { 'server-mode': 'live' } }));
  await page.reload();
  await photographAt(page, 'being updated', 'being-updated');
});
