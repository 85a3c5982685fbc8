import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import { scriptedMarket } from '../../server/test/support/scripted-gateway.ts';
import { startTopUp } from '../../server/test/support/topups.ts';
import { openApp, tap } from '../support/browser.ts';
import { openSetting, scrollTo } from '../support/forms.ts';
import { breakRoute, photographAt } from '../support/photograph.ts';
import { openWallet } from '../support/wallet.ts';

const market = scriptedMarket({ without: ['cancel'] });

test('a balance that goes to a card and a bank', async () => {
  const oldCard = await market.paid(50_000);
  const { owner } = await market.paid(2000, oldCard.owner);
  await market.order(owner, await market.merchant(), { until: 'accepted' });
  market.gateway.refund.mockImplementation(id => id === oldCard.gatewayIntentId && 'refused');
  const page = await openWallet(market, owner);
  await photographAt(page, 'Get your balance back', 'balance-way-in');
  await tap(page, 'Get your balance back');
  await photographAt(page, 'Your whole balance', 'balance-ask');
  await tap(page, 'Ask for $511.00 back');
  await expect(page).toShow('We have your request');
  await expect(page).not.toShow('We have your request');
  await photographAt(page, '$511.00 requested', 'balance-row');
  await tap(page, /^\$511\.00 requested/);
  await photographAt(page, 'Withdraw request', 'balance-requested');

  await market.run('refund-balance', owner.email);
  await photographAt(page, 'It has left your wallet', 'balance-sending');
  await market.advance(0);
  await photographAt(page, 'Keep the rest', 'balance-rest');
  await market.run('payout', owner.email, {
    holder: 'Test Customer',
    account: '021000021 12345678',
  });
  await photographAt(page, 'To your bank', 'balance-sent');

  await tap(page, 'Close');
  await scrollTo(page, 'History');
  await photographAt(page, 'could not take', 'balance-history');
  await tap(page, /^Sent back to your card.*20\.00/);
  await photographAt(page, 'Balance before', 'balance-receipt');
});

test('a request that is slow, fails, has no signal, is declined or has nothing left', async () => {
  const { owner } = await market.paid(900);
  const page = await openWallet(market, owner);
  await breakRoute(page, /refund-request/);
  await tap(page, 'Get your balance back');
  await tap(page, 'Ask for $9.00 back');
  await photographAt(page, 'went wrong', 'balance-ask-error');
  await page.route(/refund-request/, () => {});
  await tap(page, 'Ask for $9.00 back');
  await photographAt(page, 'Your whole balance', 'balance-ask-busy');
  await tap(page, 'Close');
  await page.context().setOffline(true);
  await tap(page, 'Get your balance back');
  await photographAt(page, 'You can do this when', 'balance-ask-offline');
  await tap(page, 'Close');
  await page.context().setOffline(false);

  await owner.call(routes.requestRefund);
  await market.run('resolve', (await market.casesOf(owner))[0].id);
  await tap(page, /^Balance not sent back/);
  await photographAt(page, 'Nothing was sent', 'balance-declined');
  await owner.call(routes.requestRefund);
  await market.order(owner, await market.merchant(), { until: 'collected' });
  await photographAt(page, 'Your wallet is empty', 'balance-spent');
});

test('deleting an account whose money is on the move', async () => {
  const { owner } = await market.paid();
  await market.run('refund-balance', owner.email);
  const page = await openApp(market, { as: owner });
  await openSetting(page, 'Delete account');
  await photographAt(page, 'Wait until your balance is sent', 'delete-account-sending');

  await market.paid(500, owner);
  await startTopUp(owner, 1000);
  await owner.call(routes.cancelTopUp, { params: await startTopUp(owner, 5000) });
  await photographAt(page, 'can still be paid', 'delete-account-top-ups');
});
