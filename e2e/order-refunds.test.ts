import { describe, expect, test } from 'vitest';
import { refundMarket } from '../server/test/support/order-refunds.ts';
import { button, openApp, tap } from './support/browser.ts';
import { openSetting } from './support/forms.ts';
import { interceptNext } from './support/late-requests.ts';
import { doubleTap, holdReply } from './support/mishaps.ts';
import {
  amountField,
  letTwentyMinutesPass,
  openMore,
  openOrder,
  openRepayment,
} from './support/order-refunds.ts';

const REQUEST = /refund-request$/;

describe('while requests wait for support', () => {
  const { market, trade } = refundMarket();

  test('a vendor who cannot make it asks in three taps, and both see each answer', async () => {
    const { consumer, merchant, order, resolveLatest, operate, balances } = await trade('accepted');
    const customer = await openOrder(market, consumer, order);
    const vendor = await openMore(market, merchant, order);
    await tap(vendor, 'Can’t make it');
    await vendor.getByLabel('Reason (optional)').fill('Out of gas');
    const reply = await holdReply(vendor, 'POST', REQUEST, () =>
      tap(vendor, 'Ask to refund $13.50'),
    );
    await reply.lose();
    await expect(vendor).toShow(`Refund requested: ${order.number}`);
    await expect(customer).toShow(/The vendor asked for a refund of \$13.50: “Out of gas”/);

    await resolveLatest();
    await expect(customer).toShow('Support said no, so the order goes ahead.');
    await tap(vendor, `More for ${order.number}`);
    await tap(vendor, 'Can’t make it');
    await doubleTap(vendor, 'Ask to refund $13.50');
    await expect(customer).toShow('Order on hold');
    await operate('refund');
    await expect(customer).toShow('$13.50 was granted. The vendor asked for a refund.');
    expect(await balances()).toEqual([1350, 0]);
  });

  test('a customer turns a changed order down, once for each change', async () => {
    const { consumer, merchant, order, takeOneOff, resolveLatest, movePickup, ready, collect } =
      await trade('accepted');
    const customer = await openOrder(market, consumer, order);
    const vendor = await openMore(market, merchant, order);
    await takeOneOff();
    await tap(customer, 'Turn it down');
    const reply = await holdReply(customer, 'POST', REQUEST, () =>
      tap(customer, 'Ask to refund $9.00'),
    );
    await reply.lose();
    await expect(customer).toShow('You asked for a refund of $9.00.');
    await expect(vendor).toShow('The customer asked for a refund of $9.00.');
    await resolveLatest();
    await expect(customer).toShow('Refund declined');
    await expect(customer).not.toShow('Turn it down');

    await ready();
    await movePickup();
    await tap(customer, 'Turn it down');
    await collect();
    await expect(customer).toShow('This order is collected now, so nothing was asked for.');
  });

  test('“Didn’t come” says when it can be used, and then tells the customer', async () => {
    const { consumer, merchant, order, openCases } = await trade('ready');
    const customer = await openOrder(market, consumer, order);
    const vendor = await openMore(market, merchant, order);
    await expect(vendor).toShow('You can use this in 20 min.');
    expect(await button(vendor, 'Didn’t come').isDisabled()).toBe(true);
    await letTwentyMinutesPass(market, merchant);
    const reply = await holdReply(vendor, 'POST', /no-show$/, () => tap(vendor, 'Didn’t come'));
    await reply.lose();
    await expect(vendor).toShow(`${order.number} is set aside`);
    await expect(customer).toShow('Your code still collects it.');
    expect(await openCases()).toHaveLength(1);
  });

  test('deleting an account names a waiting refund, and withdraws it only on a yes', async () => {
    const { consumer, merchant, order, ask, read } = await trade('collected');
    await ask({ amountMinor: 450 });
    const customer = await openApp(market, { as: consumer });
    await openSetting(customer, 'Delete account');
    for (const [answer, status] of [
      ['Keep my account', 'waiting'],
      ['Withdraw and delete', 'declined'],
    ]) {
      await tap(customer, 'Delete my account');
      await tap(customer, 'Delete for good');
      await expect(customer.getByRole('dialog')).toShow(`$4.50 of order ${order.number}`);
      await tap(customer, answer);
      await expect.poll(async () => (await read(merchant)).refundRequest.status).toBe(status);
    }
    await expect(customer).toShow('Your account was deleted.');
  });
});

describe('with standing approval', () => {
  const { market, trade } = refundMarket({ GRANT_REFUND_REQUESTS: 'on' });

  test('a repayment that arrives late, or with other figures, is made once', async () => {
    const { consumer, merchant, order, balances } = await trade('collected');
    const customer = await openOrder(market, consumer, order);
    const vendor = await openRepayment(market, merchant);
    await amountField(vendor).fill('14');
    await tap(vendor, 'Ask for the refund');
    await expect(vendor).toShow('Enter an amount from $0.01 to $13.50.');

    const send = async typed => {
      await amountField(vendor).fill(typed);
      const held = await interceptNext(vendor, '/refund-request', () => tap(vendor, /^Ask to/));
      await held.drop();
      await expect(vendor).toShow('We don’t know yet if it arrived');
      return held;
    };
    const [first, second] = [await send('4,5'), await send('5')];
    await first.send();
    await expect(vendor).toShow(/got there first[^]*\$4.50 was granted/);
    await expect(customer).toShow('$4.50 was refunded to your wallet.');
    expect(await second.send()).toMatchObject({ code: 'idempotency_mismatch' });
    expect(await balances()).toEqual([450, 900]);

    await tap(vendor, 'Other options');
    await tap(vendor, 'Repay the customer');
    await amountField(vendor).fill('4.50');
    await tap(vendor, 'Ask to refund $4.50');
    await expect(vendor).toShow(`Refund granted: ${order.number}`);
    expect(await balances()).toEqual([900, 450]);
  });
});
