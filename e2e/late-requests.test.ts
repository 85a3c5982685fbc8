/** The app says that no money moved only once that can no longer change. */
import { routes } from '@vendor-wallet/contract';
import { describe, expect, test } from 'vitest';
import { sharedMarketWithProvider } from '../server/test/support/card-provider.ts';
import { entriesOf, sharedMarket } from '../server/test/support/market.ts';
import { holdAtProvider } from '../server/test/support/slow-provider.ts';
import { button, openTab, tap } from './support/browser.ts';
import { sheetOf } from './support/fees.ts';
import {
  holdPastTimeOut,
  holdWithdrawals,
  interceptNext,
  PAYMENTS,
} from './support/late-requests.ts';
import { doubleTap, recordRequests, refuseWith } from './support/mishaps.ts';
import { LUNCHTIME, soon } from './support/ordering.ts';
import { amountField } from './support/wallet.ts';

const BUSY = { status: 503, code: 'unavailable', detail: 'The service is busy.' };

async function arriveAt(market, { start, reach, lookUp }) {
  const { person, page } = await start(market);
  await reach(page);
  return { person, page, records: async () => (await person.call(lookUp)).items };
}

async function expectChecking(page, { pay, unsent }) {
  await expect(page).toShow('Checking');
  await expect(page).not.toShow(unsent);
  await expect(page.getByRole('button', { name: pay, disabled: false })).not.toBeVisible();
}

describe('with the local gateway', () => {
  const market = sharedMarket(LUNCHTIME);

  describe.each(Object.entries(PAYMENTS))('%s', (_, payment) => {
    const { route, pay, unsent, done } = payment;

    test('that arrives after "no money moved" takes no effect', async () => {
      const { page, records } = await arriveAt(market, payment);
      const letWithdraw = await holdWithdrawals(page);
      const letThrough = await holdPastTimeOut(page, route, () => tap(page, pay));
      await expectChecking(page, payment);

      letWithdraw();
      await expect(page).toShow(unsent);
      expect(await letThrough()).toMatchObject({ code: 'invalid_state' });
      expect(await records()).toEqual([]);

      const sent = recordRequests(page, 'POST', new RegExp(`${route.path}$`));
      await doubleTap(page, pay);
      await expect(page).toShow(done);
      expect([sent.length, (await records()).length]).toEqual([1, 1]);
    });

    test('that arrives while the app is checking is found, also after a restart', async () => {
      const { page, records } = await arriveAt(market, payment);
      const letWithdraw = await holdWithdrawals(page);
      const letThrough = await holdPastTimeOut(page, route, () => tap(page, pay));
      await page.goto(market.url);
      await payment.reach(page);
      await expectChecking(page, payment);

      await letThrough();
      letWithdraw();
      await expect(page).toShow(done);
      expect(await records()).toHaveLength(1);
    });
  });

  test('an amount cannot be changed while it is being sent', async () => {
    const topUp = PAYMENTS['top-up'];
    const { page } = await arriveAt(market, topUp);
    const request = await interceptNext(page, '/topups', () => tap(page, topUp.pay));
    await expect(page.getByRole('radio', { name: '$50.00' })).toBeDisabled();
    expect(await amountField(page).isEditable()).toBe(false);

    await request.drop();
    await expect(page).toShow(topUp.unsent);
    expect(await amountField(page).isEditable()).toBe(true);
  });

  test('with no signal it stays checking, and a cart changed afterwards is what is sent', async () => {
    const { order } = PAYMENTS;
    const { person, page } = await arriveAt(market, order);
    const request = await interceptNext(page, '/orders', () => tap(page, order.pay));
    await page.context().setOffline(true);
    await request.drop();
    await expect(page).toShow('Offline');
    await expectChecking(page, order);

    await page.context().setOffline(false);
    await expect(page).toShow(order.unsent);
    await tap(page, 'Add one Tacos');
    await request.send();
    await tap(page, order.pay);
    await expect(page).toShow(order.done);
    expect(await entriesOf(person)).toEqual([
      ['topup', 2000],
      ['purchase', -1350],
    ]);
  });

  test('a 503 is checked too, and its reason shown once the key is withdrawn', async () => {
    const { payout } = PAYMENTS;
    const { page } = await arriveAt(market, payout);
    const letWithdraw = await holdWithdrawals(page);
    await page.route('**/payouts', refuseWith(BUSY));
    await tap(page, payout.pay);
    await expectChecking(page, payout);
    await expect(page).not.toShow(BUSY.detail);

    letWithdraw();
    await expect(page).toShow(payout.unsent);
    await expect(page).toShow(BUSY.detail);
    await expect(button(page, payout.pay)).not.toBeDisabled();
  });

  test('a 503 is not blamed on the connection, and its reason waits for a closed sheet', async () => {
    const topUp = PAYMENTS['top-up'];
    const { page } = await arriveAt(market, topUp);
    const letWithdraw = await holdWithdrawals(page);
    await page.route('**/topups', refuseWith(BUSY));
    await tap(page, topUp.pay);
    await expectChecking(page, topUp);
    expect(await sheetOf(page).innerText()).not.toMatch(/connection|no answer/i);

    await tap(page, 'Close');
    letWithdraw();
    await tap(page, 'Top up');
    await expect(sheetOf(page)).toShow(BUSY.detail);
    await expect(sheetOf(page)).toShow(topUp.unsent);
  });

  test('another screen that can send the same request is checking too, and tells the outcome', async () => {
    const { debit } = PAYMENTS;
    const { page } = await debit.start(market);
    await openTab(page, 'Earnings');
    await expect(button(page, 'Pay now')).toBeVisible();
    await openTab(page, 'Dashboard');
    await debit.reach(page);
    const letWithdraw = await holdWithdrawals(page);
    const letThrough = await holdPastTimeOut(page, debit.route, () => tap(page, debit.pay));
    await tap(page, 'Close');
    await openTab(page, 'Earnings');
    await debit.reach(page);
    await expectChecking(page, debit);

    await letThrough();
    letWithdraw();
    await expect(page).toShow(debit.done);
    await expect(sheetOf(page)).not.toBeVisible();
  });
});

describe('when the connection drops while a slow gateway is starting a top-up of 50', () => {
  const market = sharedMarketWithProvider();
  const topUp = { ...PAYMENTS['top-up'], pay: 'Add $50.00' };

  async function dropAtTheGateway() {
    const { page, records } = await arriveAt(market, topUp);
    await amountField(page).fill('50');
    const request = await interceptNext(page, '/topups', () => tap(page, topUp.pay));
    const gateway = await holdAtProvider(market, () => void request.send());
    const asked = page.waitForResponse(`**${routes.withdrawKey.path}`);
    await request.drop();
    expect(await (await asked).json()).toEqual({ outcome: 'under_way' });
    await expectChecking(page, topUp);
    await expect(amountField(page)).not.toBeVisible();
    return { page, records, gateway };
  }

  test('the app is checking until the top-up has started', async () => {
    const { page, records, gateway } = await dropAtTheGateway();
    await tap(page, 'Close');
    gateway.answer();
    await expect(page).toShow(/\$50\.00/);
    expect(await records()).toMatchObject([{ amountMinor: 5000, status: 'pending' }]);
  });

  test('if the gateway fails, the amount is still there, and a new one is what is sent', async () => {
    const { page, records, gateway } = await dropAtTheGateway();
    gateway.fail();
    await expect(page).toShow(topUp.unsent);
    expect(await amountField(page).inputValue()).toBe('50');

    await amountField(page).fill('30');
    await tap(page, 'Add $30.00');
    await soon(records).toMatchObject([{ amountMinor: 3000 }]);
  });
});
