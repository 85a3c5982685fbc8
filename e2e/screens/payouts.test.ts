import { routes } from '@vendor-wallet/contract';
import { describe, expect, test } from 'vitest';
import { linkAccount, passNights, WEDNESDAY_NOON } from '../../server/test/support/fees.ts';
import { sharedMarket } from '../../server/test/support/market.ts';
import { tap } from '../support/browser.ts';
import { openEarnings } from '../support/fees.ts';
import { scrollTo, toggle } from '../support/forms.ts';
import { entryRow, linkedMerchant, runCommand, sendToBank } from '../support/payouts.ts';
import { photograph, photographAt } from '../support/photograph.ts';

const market = sharedMarket({ at: WEDNESDAY_NOON });

test('automatic debit: its words, a debt, a changed account and removal', async () => {
  const merchant = await linkedMerchant(market);
  await passNights(market, merchant, 2);
  const page = await openEarnings(market, merchant);
  await toggle(page, 'Automatic debit').click();
  await photographAt(page, 'I allow', 'auto-debit-words');

  await tap(page, 'Agree and turn on');
  await scrollTo(page, 'Payout account');
  await photographAt(page, 'You still owe', 'auto-debit-owing');
  await tap(page, 'Clear it now');
  await photographAt(page, 'I allow', 'auto-debit-clear');
  await tap(page, 'Close');

  await tap(page, 'Remove account');
  await photographAt(page, 'Automatic debit ends', 'payout-account-remove');
  await tap(page, 'Keep it');

  await tap(page, 'Change payout account');
  await expect(page.locator('iframe')).toBeVisible();
  await linkAccount(merchant);
  await photographAt(page, 'It ended with your old account', 'auto-debit-ended');
});

test('payouts and debits in each status, and an account that was unlinked', async () => {
  const merchant = await linkedMerchant(market, { autoDebit: true });
  await passNights(market, merchant);
  const payOut = async () => {
    await market.topUp(merchant, 1500);
    return { subject: (await merchant.call(routes.requestPayout)).id };
  };
  await runCommand(market, 'bank cancel', await payOut());
  const bounced = await payOut();
  await sendToBank(market);
  await payOut();
  await market.advance(3600);
  await runCommand(market, 'bank returned', bounced);
  const page = await openEarnings(market, merchant);
  await photographAt(page, 'was unlinked', 'payout-account-unlinked');

  await scrollTo(page, 'History');
  await photographAt(page, 'Requested', 'payout-history');
  await entryRow(page, /To ••••.*Returned/).click();
  await photographAt(page, 'Payout returned', 'payout-receipt');
});

test('the payout sheet with automatic debit on, and a pause', async () => {
  const merchant = await linkedMerchant(market, { balanceMinor: 2000, autoDebit: true });
  const page = await openEarnings(market, merchant);
  await tap(page, 'Request payout');
  await photographAt(page, 'Automatic debit is on', 'payout-covered');

  await market.db.updateTable('restoreWatch').set({ restoredAtSeq: 0 }).execute();
  await photographAt(await openEarnings(market, merchant), 'are paused', 'payout-paused');
});

describe('in euros', () => {
  const euroMarket = sharedMarket({ at: WEDNESDAY_NOON, env: { CURRENCY: 'EUR' } });

  test('the payout sheet with a SEPA mandate', async () => {
    const merchant = await linkedMerchant(euroMarket, { balanceMinor: 2000 });
    const page = await openEarnings(euroMarket, merchant);
    await tap(page, 'Request payout');
    await photograph(page, 'payout-sepa');
    await tap(page, 'Pay out only');
    await photographAt(page, '€20.00 payout', 'payout-latest');

    await toggle(page, 'Automatic debit').click();
    await photographAt(page, 'Turn on automatic debit?', 'auto-debit-words-sepa');
  });
});
