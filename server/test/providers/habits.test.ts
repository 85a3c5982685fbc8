import { randomUUID } from 'node:crypto';
import { routes } from '@vendor-wallet/contract';
import { describe, expect, test } from 'vitest';
import { DECLINED_CARD, GOOD_CARD } from '../support/card-provider.ts';
import { entriesOf } from '../support/market.ts';
import { keptOf } from '../support/providers/books.ts';
import { submitCheckout } from '../support/providers/checkout.ts';
import { lingering, secondChance, sharedMarketAt, terse } from '../support/providers/index.ts';
import { payInBankApp } from '../support/providers/lingering.ts';
import { rigFor } from '../support/providers/rig.ts';
import { CHALLENGED_CARD } from '../support/providers/second-chance.ts';
import { DAY_SECONDS } from '../support/scripted-gateway.ts';
import {
  CREDITED,
  eventsOf,
  failed,
  newTopUp,
  PENDING,
  standingOf,
  whileBroken,
} from '../support/topups.ts';

const MINUTE_31 = 31 * 60;

const pay = (topUp, card = GOOD_CARD) => submitCheckout(topUp, { card });
const ask = (route, { id, owner }) => owner.call(route, { params: { id }, body: {} });

/** A market at one provider, with the tests that hold at every one. */
function marketAt(habits) {
  const market = sharedMarketAt(habits);
  const paymentOf = topUp => market.provider.books.find(topUp.gatewayIntentId);
  const webhooksOf = topUp =>
    market.provider.outbox.about(topUp.gatewayIntentId).map(one => [one.kind, ...one.answers]);
  async function afterWebhooks(topUp) {
    await market.provider.outbox.sendWaiting();
    return standingOf(market, topUp);
  }
  async function credited() {
    const topUp = await newTopUp(market);
    await pay(topUp);
    expect(await afterWebhooks(topUp)).toEqual(CREDITED);
    return topUp;
  }

  test('a dashboard refund and a dispute each leave the wallet once, in any order', async () => {
    const { books, outbox } = market.provider;
    const topUp = await credited();
    books.refund(topUp.gatewayIntentId, 500);
    expect(await afterWebhooks(topUp)).toMatchObject({ balanceMinor: 1500, cases: ['reversal'] });

    books.dispute(topUp.gatewayIntentId, 1200);
    for (const message of outbox.about(topUp.gatewayIntentId).reverse()) {
      expect([await outbox.send(message), await outbox.send(message)]).toEqual([200, 200]);
    }
    expect(await entriesOf(topUp.owner)).toEqual([
      ['topup', 2000],
      ['refund', -500],
      ['refund', -1200],
    ]);
  });

  test('a balance goes back once, though the echo comes first and the answer is lost', async () => {
    const topUp = await credited();
    await topUp.owner.call(routes.requestRefund, { body: {} });
    market.provider.afterCall = async call => {
      if (call !== 'refund') return;
      market.provider.afterCall = null;
      await market.provider.outbox.sendWaiting();
      throw new Error('The answer was lost.');
    };
    const progress = async () => (await topUp.owner.call(routes.getWallet)).refundRequest.status;
    await market.advance(0);
    expect(await progress()).toBe('sending');
    await market.advance(60);
    expect(await progress()).toBe('sent');
    expect(paymentOf(topUp).refunds).toMatchObject([{ amountMinor: 2000 }]);
    expect(await afterWebhooks(topUp)).toEqual({ ...CREDITED, balanceMinor: 0 });
  });

  test('a charge that the bank approves after the payment has ended goes back by itself', async () => {
    const topUp = await newTopUp(market);
    await market.advance(3 * DAY_SECONDS);
    expect(await afterWebhooks(topUp)).toMatchObject({ status: 'failed' });
    market.provider.books.payLate(topUp.gatewayIntentId);
    await afterWebhooks(topUp);
    await market.advance(0);
    expect(keptOf(paymentOf(topUp))).toBe(0);
    expect(await afterWebhooks(topUp)).toMatchObject({ balanceMinor: 0, cases: [] });
  });

  return { market, paymentOf, webhooksOf, afterWebhooks };
}

describe('the terse provider', () => {
  const { market, paymentOf, webhooksOf, afterWebhooks } = marketAt(terse);

  test('needs a return address and a reference, gets them, and sends the payer back', async () => {
    const { open, currency } = await rigFor(market.provider);
    const start = details => open({ currency }).createTopUp(2000, details);
    await expect(start({ topUpId: randomUUID() })).rejects.toThrow('no_return_url');
    await expect(start({ returnUrl: market.url })).rejects.toThrow('no_reference');

    const topUp = await newTopUp(market);
    expect(paymentOf(topUp)).toMatchObject({
      reference: topUp.id,
      webhookUrl: `${market.url}/webhooks/payments`,
    });
    const returnPage = await fetch((await pay(topUp)).leadsTo);
    expect(await returnPage.text()).toContain(`?topup=${topUp.id}`);
  });

  test('sends a webhook again until it gets the 200 that it wants', async () => {
    const topUp = await newTopUp(market);
    await pay(topUp);
    await whileBroken(market, 'ledger_entries', () => afterWebhooks(topUp));
    await afterWebhooks(topUp);
    expect(await afterWebhooks(topUp)).toEqual(CREDITED);
    expect(webhooksOf(topUp)).toEqual([['paid', 500, 200]]);
  });

  test('signs nothing, so a webhook that anyone sends credits only what is paid', async () => {
    const topUp = await newTopUp(market);
    const body = new URLSearchParams({ id: topUp.gatewayIntentId, state: 'paid' });
    const send = () => fetch(`${market.url}/webhooks/payments`, { method: 'POST', body });
    expect((await send()).status).toBe(200);
    expect(await standingOf(market, topUp)).toEqual(PENDING);
    await pay(topUp);
    await send();
    expect(await afterWebhooks(topUp)).toEqual(CREDITED);
    expect(await eventsOf(market, topUp)).toEqual(['credited', 'duplicate']);
  });

  test('can tell of a payment and its refund in one webhook', async () => {
    const topUp = await newTopUp(market);
    await pay(topUp);
    market.provider.books.refund(topUp.gatewayIntentId, 500);
    expect(await afterWebhooks(topUp)).toMatchObject({ status: 'succeeded', balanceMinor: 1500 });
  });

  test('takes no card after a decline, which therefore fails the top-up', async () => {
    const topUp = await newTopUp(market);
    await pay(topUp, DECLINED_CARD);
    expect(await pay(topUp)).toMatchObject({ status: 410 });
    expect(await afterWebhooks(topUp)).toEqual(failed('declined'));
  });
});

describe('the second-chance provider', () => {
  const { market, paymentOf, webhooksOf, afterWebhooks } = marketAt(secondChance);

  test('reports a failed attempt, which ends nothing, and then a success', async () => {
    const topUp = await newTopUp(market);
    expect((await pay(topUp, DECLINED_CARD)).page).toContain('That card was declined');
    await ask(routes.checkTopUp, topUp);
    expect(await afterWebhooks(topUp)).toEqual(PENDING);
    await pay(topUp);
    expect(await afterWebhooks(topUp)).toEqual(CREDITED);
    expect(webhooksOf(topUp)).toEqual([
      ['attempt_failed', 200],
      ['paid', 200],
    ]);
  });

  test('waits for the payer while a 3-D Secure frame is open', async () => {
    const topUp = await newTopUp(market);
    expect((await pay(topUp, CHALLENGED_CARD)).page).toContain('<iframe title="3-D Secure"');
    expect(await ask(routes.checkTopUp, topUp)).toMatchObject({ waitingFor: 'payer' });
    await submitCheckout(topUp, { challenge: 'passed' });
    expect(await afterWebhooks(topUp)).toEqual(CREDITED);
  });

  test('would take a card for a day, but its page is dead at minute 31', async () => {
    const topUp = await newTopUp(market);
    await market.advance(MINUTE_31);
    expect(await pay(topUp)).toMatchObject({ status: 410 });
    expect(paymentOf(topUp).state).toBe('cancelled');
    expect(await afterWebhooks(topUp)).toEqual(failed('abandoned'));
  });

  test('is paid at minute 31 if it was too busy to cancel, and that credits', async () => {
    const topUp = await newTopUp(market);
    market.provider.beforeCall = () => Promise.reject(new Error('Down.'));
    await market.advance(MINUTE_31);
    await pay(topUp);
    expect(await afterWebhooks(topUp)).toEqual(CREDITED);
  });

  test.each([
    ['pay', CREDITED],
    ['decline', failed('abandoned')],
  ])('cannot cancel a debit, which the bank can %s after six days', async (verdict, standing) => {
    const topUp = await newTopUp(market);
    await submitCheckout(topUp, { method: 'debit' });
    expect(await ask(routes.cancelTopUp, topUp)).toMatchObject({ waitingFor: 'provider' });
    await market.advance(6 * DAY_SECONDS);
    expect(await afterWebhooks(topUp)).toEqual(PENDING);

    market.provider.books[verdict](topUp.gatewayIntentId);
    await afterWebhooks(topUp);
    await market.advance(5 * 60);
    expect(await afterWebhooks(topUp)).toEqual(standing);
  });
});

describe('the lingering provider', () => {
  const { market, afterWebhooks } = marketAt(lingering);

  function sellElsewhere() {
    const { books } = market.provider;
    return books.pay(books.create({ amountMinor: 9900, currency: 'USD' }).id);
  }

  async function givenUp() {
    const topUp = await newTopUp(market);
    expect(await ask(routes.cancelTopUp, topUp)).toMatchObject({ waitingFor: 'expiry' });
    await market.advance(2 * DAY_SECONDS);
    expect(await afterWebhooks(topUp)).toEqual(PENDING);
    return topUp;
  }

  test('cannot cancel, so a payment on the third day credits', async () => {
    const topUp = await givenUp();
    await pay(topUp);
    expect(await afterWebhooks(topUp)).toEqual(CREDITED);
  });

  test('lets a payment lapse after three days, and only then does the top-up fail', async () => {
    const topUp = await givenUp();
    await market.advance(DAY_SECONDS);
    expect(await pay(topUp)).toMatchObject({ status: 410 });
    expect(await afterWebhooks(topUp)).toEqual(failed('abandoned'));
  });

  test('is paid in a bank’s app, by someone who never comes back to ours', async () => {
    const topUp = await newTopUp(market);
    const [link] = (await (await fetch(topUp.checkoutUrl)).text()).match(/testbank:[^"]+/);
    payInBankApp(market.provider, link);
    expect(await afterWebhooks(topUp)).toEqual(CREDITED);
  });

  test('sends other shops’ payments for days, which are taken, flagged and left alone', async () => {
    const { outbox } = market.provider;
    for (let day = 0; day < 2; day++) {
      const sale = sellElsewhere();
      await outbox.sendWaiting();
      await market.advance(DAY_SECONDS);
      expect(outbox.about(sale.id)).toMatchObject([{ answers: [200] }]);
      expect(sale.refunds).toEqual([]);
      const cases = market.db.selectFrom('cases').where('summary', 'like', `%${sale.id}%`);
      expect(await cases.select('kind').execute()).toEqual([{ kind: 'stranded_payment' }]);
    }
    expect(outbox.isOn).toBe(true);
  });

  test('switches off an endpoint that fails for a day, and a case tells the operator', async () => {
    const { outbox } = market.provider;
    sellElsewhere();
    await whileBroken(market, 'payment_events', async () => {
      await outbox.sendWaiting();
      await market.advance(DAY_SECONDS);
      await outbox.sendWaiting();
    });
    const topUp = await newTopUp(market);
    await pay(topUp);
    await market.advance(MINUTE_31);
    expect(await afterWebhooks(topUp)).toEqual({ ...PENDING, cases: ['missing_webhook'] });

    outbox.isOn = true;
    expect(await afterWebhooks(topUp)).toEqual(CREDITED);
  });
});
