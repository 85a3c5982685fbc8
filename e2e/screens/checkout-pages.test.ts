import { checkoutReturnPath, routes } from '@vendor-wallet/contract';
import { test } from 'vitest';
import { sharedMarket } from '../../server/test/support/market.ts';
import { newTopUp, showCheckout } from '../../server/test/support/topups.ts';
import { openApp, tap } from '../support/browser.ts';
import { photographAt } from '../support/photograph.ts';

const market = sharedMarket();

test('the test checkout, and the page that leads back', async () => {
  await showCheckout(market);
  const { id, owner, checkoutUrl } = await newTopUp(market);
  const page = await openApp(market);
  await page.goto(checkoutUrl);
  await photographAt(page, 'test money', 'test-checkout');
  await tap(page, 'Decline and try again');
  await photographAt(page, 'was declined', 'test-checkout-declined');
  await owner.call(routes.cancelTopUp, { params: { id } });
  await tap(page, 'Pay');
  await photographAt(page, 'was cancelled', 'test-checkout-closed');

  await page.getByRole('link', { name: 'Back to the app' }).click();
  await photographAt(page, 'Continue in the browser', 'checkout-return');
  await page.goto(market.url + checkoutReturnPath(id, 'phone'));
  await photographAt(page, 'Open the app', 'checkout-return-phone');
});
