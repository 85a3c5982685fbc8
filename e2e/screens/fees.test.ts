import { routes } from '@vendor-wallet/contract';
import { onTestFinished, test } from 'vitest';
import { adoptFee, returnDebit } from '../../server/src/modules/fees/index.ts';
import {
  changeProfile,
  linkAccount,
  passNights,
  runCommand,
  WEDNESDAY_NOON,
} from '../../server/test/support/fees.ts';
import { startMarket } from '../../server/test/support/market.ts';
import { openApp, openTab, tap } from '../support/browser.ts';
import { openFeeIntro, reopenOffline } from '../support/fees.ts';
import { scrollTo } from '../support/forms.ts';
import { photograph, photographAt } from '../support/photograph.ts';

async function start() {
  const market = await startMarket({ at: WEDNESDAY_NOON });
  onTestFinished(market.close);
  return { market, merchant: await market.merchant() };
}

test('a rise, a waiver and the card limit', async () => {
  const { market, merchant } = await start();
  await market.topUp(merchant, 5500);
  await adoptFee(market.ctx, 200);
  const page = await openApp(market, { as: merchant });
  await photographAt(page, 'The fee rises', 'fee-rise');

  await runCommand(market, 'waive', { all: true, until: '2026-06-15' });
  await page.reload();
  await photographAt(page, 'Fees waived', 'fee-waived');

  await tap(page, 'Manage');
  await photographAt(page, 'You can pay up to', 'fee-card-limit');
  await market.topUp(merchant, 1000);
  await photographAt(page, 'can’t pay by card', 'fee-card-used-up');

  await photographAt((await openFeeIntro(market)).page, 'Fees waived', 'fee-intro-waived');
});

test('fees that are owed again', async () => {
  const { market, merchant } = await start();
  await linkAccount(merchant);
  await passNights(market, merchant);
  await merchant.call(routes.payFees, { body: {} });
  await passNights(market, merchant);
  const [debit] = (await merchant.call(routes.listFeeDebits)).items;
  await returnDebit(market.ctx, debit.id, 'case:1');
  const page = await openApp(market, { as: merchant });
  await photographAt(page, 'owed again', 'fee-owed-again');

  await openTab(page, 'Earnings');
  await scrollTo(page, 'Daily fees');
  await photograph(page, 'fee-list-owed-again');
});

test('while transfers are paused', async () => {
  const { market, merchant: owing } = await start();
  const debited = await market.merchant();
  await Promise.all([owing, debited].map(linkAccount));
  await changeProfile(debited, { autoDebit: true });
  await market.db.updateTable('restoreWatch').set({ restoredAtSeq: 0 }).execute();
  await passNights(market, owing);
  await market.advance(3600);
  await photographAt(await openApp(market, { as: debited }), 'are waiting', 'fee-waiting');

  const page = await openApp(market, { as: owing });
  await tap(page, 'Pay now');
  await photographAt(page, 'transfers are paused', 'fee-pay-while-paused');
});

test('offline after a fee has fallen due', async () => {
  const { market, merchant } = await start();
  const page = await openApp(market, { as: merchant });
  await reopenOffline(market, page, 44 * 3600);
  await photographAt(page, 'may be hidden', 'fee-in-doubt');
});
