import { routes } from '@vendor-wallet/contract';
import { test } from 'vitest';
import { sharedMarket } from '../../server/test/support/market.ts';
import { holdGateway } from '../../server/test/support/topups.ts';
import { openApp, openTab, tap } from '../support/browser.ts';
import { breakRoute, LONG_NAME, photographAt } from '../support/photograph.ts';
import { addMoney, amountField, openWallet } from '../support/wallet.ts';

const market = sharedMarket();

test('an empty wallet, and its first top-up', async () => {
  const page = await openWallet(market, await market.consumer());
  await photographAt(page, 'Nothing here yet', 'wallet-empty');
  await tap(page, 'Top up');
  await photographAt(page, 'After top-up', 'top-up');

  await amountField(page).fill('1,234');
  await tap(page, 'Add money');
  await photographAt(page, 'could mean thousands', 'top-up-error');
  await amountField(page).fill('13.13');
  await tap(page, 'Add $13.13');
  await photographAt(page, '$13.13 not added', 'top-up-declined');

  await tap(page, 'Try again');
  await amountField(page).fill('20');
  await tap(page, 'Add $20.00');
  await photographAt(page, '$20.00 added', 'top-up-done');
});

test('a wallet in use', async () => {
  const person = await market.consumer({ balanceMinor: 50_000 });
  await market.advance(86_400);
  await market.order(person, await market.merchant({ name: LONG_NAME }));
  const { id } = await market.order(person, await market.merchant());
  await person.call(routes.cancelOrder, { params: { id }, body: {} });
  const page = await openWallet(market, person);
  await photographAt(page, 'Balance $500.00', 'wallet');

  await page.getByTestId('ledger-entry').last().click();
  await photographAt(page, 'Balance before', 'receipt');
  await tap(page, 'Close');

  await market.topUp(person, 1313);
  await holdGateway(market);
  await addMoney(page, '50');
  await photographAt(page, '$50.00 pending', 'top-up-pending');
  await tap(page, 'Close');
  await page.context().setOffline(true);
  await photographAt(page, 'Updated', 'wallet-offline');
});

test('a wallet that does not load', async () => {
  const page = await openApp(market, { as: await market.consumer() });
  await breakRoute(page, /^\/wallet/);
  await openTab(page, 'Wallet');
  await photographAt(page, 'This didn’t load', 'wallet-error');
});
