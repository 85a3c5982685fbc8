import { routes } from '@vendor-wallet/contract';
import { describe, expect, test } from 'vitest';
import { entriesOf, sharedMarket } from '../server/test/support/market.ts';
import { servedMarket } from '../server/test/support/operator.ts';
import { scriptedMarket } from '../server/test/support/scripted-gateway.ts';
import { startTopUp } from '../server/test/support/topups.ts';
import { button, openApp, tap } from './support/browser.ts';
import { openSetting } from './support/forms.ts';
import { doubleTap, holdReply, recordRequests } from './support/mishaps.ts';
import { figure, openWallet } from './support/wallet.ts';

const REQUEST = /\/wallet\/refund-request$/;
const WAY_IN = 'Get your balance back';
const CONFIRM = /^Ask for .* back$/;

async function ask(page) {
  await tap(page, WAY_IN);
  await tap(page, CONFIRM);
}

/** From now on, only the reply to a change can tell the app anything about its wallet. */
const stallReads = page => page.route(/\/wallet$/, () => {});

describe('with the operator at the command line', () => {
  const { market, operator } = servedMarket();

  async function withBalance() {
    const person = await market.consumer({ balanceMinor: 2000 });
    return { person, page: await openWallet(market, person) };
  }

  test('a balance goes back to the card, apart from what an order holds', async () => {
    const { person, page } = await withBalance();
    await market.order(person, await market.merchant(), { until: 'accepted' });
    const sent = recordRequests(page, 'POST', REQUEST);
    await tap(page, WAY_IN);
    await expect(page).toShow('The $9.00 held in unfinished orders is not part of this.');
    await doubleTap(page, 'Ask for $11.00 back');
    await tap(page, /^\$11\.00 requested/);
    expect(sent).toHaveLength(1);

    await operator.change('refund-balance', person.email);
    await expect(figure(page, 'To your card')).toShow('$11.00');
    await expect(button(page, 'Withdraw request')).not.toBeVisible();
    await tap(page, 'Close');
    await expect(figure(page, 'Balance')).toShow('$0.00');
    await expect(button(page, WAY_IN)).not.toBeVisible();
    await tap(page, /^Sent back to your card/);
    await expect(page.getByRole('dialog', { name: 'Receipt' })).toShow('Payment returned');
  });

  test('topping up warns that an open request takes in the new money too', async () => {
    const { person, page } = await withBalance();
    await ask(page);
    await tap(page, 'Top up');
    await expect(page.getByRole('dialog')).toShow('may be sent back too');
    await person.call(routes.withdrawRefundRequest);
    await expect(page).not.toShow('may be sent back too');
  });

  test('a declined request can be made again, and be paid to a bank', async () => {
    const { person, page } = await withBalance();
    await ask(page);
    await expect(page).toShow('$20.00 requested');
    await operator.change('resolve', String((await operator.json('cases')).cases.at(-1).id));
    await expect(page).toShow('Declined by support');

    await ask(page);
    await tap(page, /^\$20\.00 requested/);
    const account = ['--holder', 'Test Customer', '--account', '021000021 12345678'];
    await operator.change('payout', person.email, ...account);
    await expect(figure(page, 'To your bank')).toShow('$20.00');
  });

  test('an open sheet follows a request and a withdrawal on another phone', async () => {
    const { person, page } = await withBalance();
    await tap(page, WAY_IN);
    await expect(button(page, CONFIRM)).toBeVisible();
    await person.call(routes.requestRefund);
    await tap(page, /^\$20\.00 requested/);
    await person.call(routes.withdrawRefundRequest);
    await expect(page).toShow('Request withdrawn');
    await expect(page.getByRole('dialog')).not.toBeVisible();
  });

  test('a reply is enough to show the change, but a late one undoes nothing', async () => {
    const { person, page } = await withBalance();
    const reply = await holdReply(page, 'POST', REQUEST, () => ask(page));
    await expect(page).toShow('$20.00 requested');
    await person.call(routes.withdrawRefundRequest);
    await expect(button(page, WAY_IN)).toBeVisible();
    await stallReads(page);
    await reply.deliver();
    expect(await page.getByText('$20.00 requested').count()).toBe(0);

    await ask(page);
    await tap(page, /^\$20\.00 requested/);
    await tap(page, 'Withdraw request');
    await expect(button(page, WAY_IN)).toBeVisible();
    expect(await person.call(routes.getWallet)).toMatchObject({ refundRequest: null });
  });
});

describe('with standing approval', () => {
  const market = sharedMarket({ env: { GRANT_REFUND_REQUESTS: 'on' } });

  test('a request whose reply is lost shows once the signal is back', async () => {
    const person = await market.consumer({ balanceMinor: 2000 });
    const page = await openWallet(market, person, { hints: false });
    await page.route(REQUEST, async route => {
      await route.fetch();
      await page.context().setOffline(true);
      await route.abort();
    });
    await ask(page);
    await expect(page).toShow('We’ll show whether this went through');
    await expect(button(page, CONFIRM)).toBeDisabled();

    await page.context().setOffline(false);
    await expect(page).toShow('On its way to your card');
    await expect(page.getByRole('dialog')).not.toBeVisible();
    expect(await entriesOf(person)).toEqual([
      ['topup', 2000],
      ['refund', -2000],
    ]);
  });

  test('a customer gets their balance back and deletes the account, on one screen', async () => {
    const page = await openApp(market, { as: await market.consumer({ balanceMinor: 2000 }) });
    await openSetting(page, 'Delete account');
    await ask(page);
    await expect(page).toShow('Wait until your balance is sent');
    await market.advance(1);
    await expect(page).toShow('$20.00 sent back');
    await expect(page).not.toShow('Wait until your balance is sent');
    await tap(page, 'Delete my account');
    await tap(page, 'Delete for good');
    await expect(page).toShow('Your account was deleted.');
  });
});

describe('Delete account', () => {
  const market = scriptedMarket({ without: ['cancel'] });

  test('says what each pending top-up waits for, and leads to it', async () => {
    const person = await market.consumer();
    await startTopUp(person, 1000);
    await person.call(routes.cancelTopUp, { params: await startTopUp(person, 2000) });
    const paid = await startTopUp(person, 3000);
    market.gateway.isProcessing = async intentId => intentId === paid.gatewayIntentId;
    await person.call(routes.checkTopUp, { params: paid });
    const page = await openApp(market, { as: person });
    await openSetting(page, 'Delete account');
    await expect(page).toShow('Your $20.00 top-up can still be paid');
    await expect(page).toShow('Your $30.00 top-up is being confirmed');
    await tap(page, /^Your \$10\.00 top-up is not paid yet/);
    await expect(button(page, 'Top up')).toBeVisible();
  });

  test('lets a merchant ask for help', async () => {
    const { owner } = await market.paid(2000, await market.merchant());
    const page = await openApp(market, { as: owner });
    await openSetting(page, 'Delete account');
    await tap(page, 'Ask for help closing my account');
    await expect(page).toShow('We have your request');
    expect(await market.casesOf(owner)).toMatchObject([{ kind: 'account_closure' }]);
  });
});
