import { routes } from '@vendor-wallet/contract';
import { describe, expect, test } from 'vitest';
import { refundMarket, refusal } from '../../../test/support/order-refunds.ts';

const ACCOUNT = { holder: 'Test Vendor', account: '110000000 12345678' };

describe('with standing approval', () => {
  const { market, run, trade } = refundMarket({ GRANT_REFUND_REQUESTS: 'on' });

  test('a request is granted at once, on the trail', async () => {
    const { order, turnDown, takeOneOff, balances, openCases } = await trade('accepted');
    await takeOneOff();
    const granted = await turnDown();
    expect(granted).toMatchObject({ status: 'rejected', refundRequest: { status: 'granted' } });
    expect(await turnDown()).toEqual(granted);
    expect([await balances(), await openCases()]).toEqual([[1350, 0], []]);
    expect((await run('trail')).trail[0]).toMatchObject({
      operator: 'GRANT_REFUND_REQUESTS',
      subject: `order ${order.id}`,
      summary: 'Refund $9.00, as the consumer asked.',
    });
  });

  test('a part is refunded once for each key', async () => {
    const { ask, balances, merchant } = await trade('collected');
    const part = { amountMinor: 450 };
    await Promise.all([ask(part, 'first'), ask(part, 'first')]);
    await ask(part, 'second');
    await ask(part, 'first');
    const mismatch = refusal('idempotency_mismatch');
    await expect(ask({ amountMinor: 1 }, 'first')).rejects.toMatchObject(mismatch);
    expect(await balances()).toEqual([900, 450]);

    const another = await trade('collected', { merchant });
    await expect(another.ask(part, 'first')).rejects.toMatchObject(mismatch);
  });

  test('without a key, the same amount and reason are a repeat, whatever came between', async () => {
    const { ask, balances } = await trade('collected');
    const cold = { amountMinor: 300, reason: 'Cold' };
    await Promise.all([ask(cold), ask(cold)]);
    await ask({ ...cold, reason: 'Late' });
    await ask(cold);
    expect(await balances()).toEqual([600, 750]);
    expect(await ask()).toEqual(await ask());
    expect(await balances()).toEqual([1350, 0]);
  });

  test('a merchant makes at most ten requests for an order', async () => {
    const { ask } = await trade('collected');
    for (let amountMinor = 1; amountMinor <= 10; amountMinor++) await ask({ amountMinor });
    await expect(ask({ amountMinor: 11 })).rejects.toMatchObject(refusal('limit_reached', '10'));
  });

  test('a customer’s chargeback takes what a granted request gives back', async () => {
    const { consumer, ask, takeOneOff, balances } = await trade('accepted');
    const [topUp] = (await consumer.call(routes.listTopUps)).items;
    await run('chargeback', { subject: topUp.id });
    await takeOneOff();
    expect((await ask()).status).toBe('rejected');
    expect(await balances()).toEqual([0, 0]);
    expect((await run('user', { subject: consumer.email })).wallet.shortfallMinor).toBeFalsy();
  });

  test('under a merchant’s shortfall, only a request on their balance waits', async () => {
    const { merchant, order } = await trade('placed');
    const topUp = await market.topUp(merchant, 500);
    await run('payout', { subject: merchant.email, ...ACCOUNT });
    await run('chargeback', { subject: topUp.id });
    const sold = await trade('collected', { merchant });
    expect((await sold.ask({ amountMinor: 100 })).refundRequest.status).toBe('waiting');
    expect(await sold.balances()).toEqual([0, 1350]);

    await merchant.call(routes.acceptOrder, { params: order });
    const unmade = await merchant.call(routes.requestOrderRefund, { params: order });
    expect(unmade.refundRequest.status).toBe('granted');
  });

  test('a request that the merchant’s balance cannot cover waits', async () => {
    const { merchant, ask, balances, operate } = await trade('collected');
    await run('payout', { subject: merchant.email, ...ACCOUNT });
    expect((await ask({ amountMinor: 450 })).refundRequest.status).toBe('waiting');
    expect(await balances()).toEqual([0, 0]);
    expect((await operate('refund')).summary).toContain('shortfall of $4.50');
  });
});
