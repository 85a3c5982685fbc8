/** Makes tour.webp, the picture in the README. */
import { routes } from '@vendor-wallet/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { DEMO_EMAILS, seedDemo } from '../../server/src/demo/index.ts';
import { sharedMarket } from '../../server/test/support/market.ts';
import { openApp, openTab, tap } from '../support/browser.ts';
import { payButton, viewCart } from '../support/ordering.ts';
import { FOLDER } from '../support/photograph.ts';

const market = sharedMarket({ at: '2027-06-01T17:10:00Z', env: { DEMO_DATA: 'on' } });
const SHARP_SCREEN = { deviceScaleFactor: 1.5 };

async function tacoTruckAfterTenDays() {
  await seedDemo(market.ctx);
  const merchant = await market.signIn(DEMO_EMAILS.merchant);
  merchant.profile = await merchant.call(routes.getMerchant, {
    params: { id: merchant.user.merchantId },
  });
  merchant.menu = merchant.profile.menu;
  const regular = await market.consumer({ name: 'Front Desk', balanceMinor: 50_000 });
  for (const quantity of [4, 7, 6, 12, 15, 5, 6, 9, 8, 13]) {
    await market.advance(86_400);
    await market.order(regular, merchant, { until: 'collected', quantity });
  }
  await market.order(regular, merchant, { quantity: 3, note: 'No onion, please' });
  return merchant;
}

test('a tour of both roles', async () => {
  const merchant = await tacoTruckAfterTenDays();
  const shots = [];
  async function shoot(page, text) {
    await expect(page).toShow(text);
    await page.waitForTimeout(1000);
    shots.push(await page.screenshot());
  }

  const consumer = await market.consumer({ name: 'Table Four', balanceMinor: 2000 });
  const page = await openApp(market, { as: consumer, ...SHARP_SCREEN });
  await shoot(page, merchant.profile.name);
  await page.getByRole('button', { name: merchant.profile.name }).click();
  for (const name of ['Add Tacos', 'Add one Tacos']) {
    await tap(page, name);
  }
  await shoot(page, 'View cart');
  await viewCart(page);
  await payButton(page).click();
  await expect(page).toShow('Progress');

  const profile = await openApp(market, { as: merchant, ...SHARP_SCREEN });
  await shoot(profile, 'Table Four');
  const [params] = (await consumer.call(routes.listOrders)).items;
  await merchant.call(routes.acceptOrder, { params });
  await merchant.call(routes.readyOrder, { params });
  await shoot(page, /^Ready/);
  await openTab(profile, 'Earnings');
  await shoot(profile, 'Takings');

  const sideBySide = { across: shots.length, shim: 24, background: 'white' };
  await sharp(shots, { join: sideBySide }).webp({ quality: 85 }).toFile(`${FOLDER}/tour.webp`);
});
