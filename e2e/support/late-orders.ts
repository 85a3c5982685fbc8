import { routes } from '@vendor-wallet/contract';
import { expect } from 'vitest';
import { tap } from './browser.ts';
import { holdPastTimeOut, holdWithdrawals } from './late-requests.ts';
import { payButton } from './ordering.ts';

export const noteField = page => page.getByLabel('Note for the vendor');

/**
 * Pays, and goes back to the menu while the app is checking. The request can then `arrive`, and the
 * app can be let to `findOut`.
 */
export async function leaveWhileChecking(page) {
  const findOut = await holdWithdrawals(page);
  const arrive = await holdPastTimeOut(page, routes.placeOrder, () => payButton(page).click());
  await expect(page).toShow('Checking your order');
  await tap(page, 'Back');
  return { arrive, findOut };
}

/** Makes the change after Pay is tapped and before the server hears of it. */
export async function payAcross(page, change) {
  await page.route('**/orders', route => change().then(() => route.fallback()), { times: 1 });
  await payButton(page).click();
}

export const changeMerchant = (merchant, body) =>
  merchant.call(routes.updateMerchant, { params: { id: merchant.profile.id }, body });
