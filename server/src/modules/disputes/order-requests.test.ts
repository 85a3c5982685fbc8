import { routes } from '@vendor-wallet/contract';
import { describe, expect, test } from 'vitest';
import { onPostgres } from '../../../test/support/databases.ts';
import { outcomesOf } from '../../../test/support/market.ts';
import { refundMarket, refusal } from '../../../test/support/order-refunds.ts';

const ACCOUNT = { holder: 'Test Vendor', account: '110000000 12345678' };
const ON_HOLD = refusal('invalid_state', 'on hold');

describe('a request that waits for the operator', () => {
  const { market, run, trade } = refundMarket();

  test('is seen by both sides, opens one case, and once granted rejects the order', async () => {
    const { ask, read, openCases, operate, balances, takeOneOff } = await trade('accepted');
    await takeOneOff();
    const asked = await ask({ reason: ' Out of  gas ' });
    expect(await ask({ reason: 'Out of gas' })).toEqual(asked);
    expect((await read()).refundRequest).toMatchObject({
      by: 'merchant',
      status: 'waiting',
      amountMinor: 900,
      reason: 'Out of gas',
    });
    const cases = await openCases();
    expect(cases).toMatchObject([
      { summary: 'The merchant asks to refund $9.00 of an order that is accepted: Out of gas' },
    ]);

    expect(await operate('refund')).toMatchObject({ resolvedCases: [{ id: cases[0].id }] });
    expect(await ask({ reason: 'Out of gas' })).toMatchObject({
      status: 'rejected',
      reason: 'Refunded at the vendor’s request.',
      refundRequest: { status: 'granted', amountMinor: 900 },
    });
    expect([await balances(), await openCases()]).toEqual([[1350, 0], []]);
  });

  test('holds the order until resolving its case declines it', async () => {
    const { ask, ready, collect, noShow, read, resolveLatest, balances } = await trade('accepted');
    await ask();
    await expect(ready()).rejects.toMatchObject(ON_HOLD);
    await expect(ask({ reason: 'Other' })).rejects.toMatchObject(ON_HOLD);
    expect((await resolveLatest()).summary).toContain('declines the request');
    expect((await read()).refundRequest.status).toBe('declined');

    await ready();
    await ask();
    await expect(collect()).rejects.toMatchObject(ON_HOLD);
    await expect(noShow()).rejects.toMatchObject(ON_HOLD);
    await resolveLatest();
    await collect();
    expect(await balances()).toEqual([0, 1350]);
  });

  test('an old case, resolved again, does not decline a later request', async () => {
    const { ask, openCases, resolveLatest, read } = await trade('ready');
    await ask();
    const [{ id }] = await openCases();
    await resolveLatest();
    await ask();
    expect(await run('resolve', { subject: `${id}` })).toMatchObject({ outcome: 'unchanged' });
    expect((await read()).refundRequest.status).toBe('waiting');
  });

  test('keeps the operator from collecting, and the 12 hours from opening a second case', async () => {
    const { ask, operate, openCases, resolveLatest } = await trade('ready');
    await ask();
    await market.advance(12 * 3600);
    expect(await openCases()).toMatchObject([{ kind: 'order_refund' }]);
    await expect(operate('collect')).rejects.toThrow('on hold');
    await resolveLatest();
    await market.advance(60);
    expect(await openCases()).toMatchObject([{ kind: 'order_overdue' }]);
  });

  test('for part of a collected order gets that part, or what the operator names', async () => {
    const { ask, operate, read, balances, openCases } = await trade('collected');
    await ask({ amountMinor: 450 });
    await operate('refund');
    expect(await operate('refund')).toMatchObject({ outcome: 'unchanged' });
    expect(await balances()).toEqual([450, 900]);

    await ask({ amountMinor: 400 });
    expect((await operate('refund', { amount: '1' })).summary).toContain('request for $4.00');
    expect(await read()).toMatchObject({
      status: 'collected',
      refundedMinor: 550,
      refundRequest: { status: 'granted', amountMinor: 100 },
    });
    expect(await openCases()).toEqual([]);
  });

  test('bad amounts, orders and senders are refused, and leave nothing behind', async () => {
    const [placed, ready, collected] = [
      await trade('placed'),
      await trade('ready'),
      await trade('collected'),
    ];
    for (const [send, expected] of [
      [() => placed.ask(), refusal('invalid_state', 'reject it')],
      [() => placed.turnDown(), refusal('invalid_state', 'cancel it')],
      [() => ready.turnDown(), refusal('invalid_state', 'report a problem')],
      [() => collected.turnDown(), refusal('invalid_state', 'has been collected')],
      [() => ready.ask({ amountMinor: 450 }), refusal('invalid_state', 'only in whole')],
      [() => ready.ask({ expectedCollected: true }), refusal('invalid_state', 'ready now')],
      [
        () => collected.ask({ expectedCollected: false }),
        refusal('invalid_state', 'collected now'),
      ],
      [() => collected.ask({ amountMinor: 1351 }), refusal('limit_reached', '$13.50 left')],
      [() => collected.ask({ amountMinor: 0 }), refusal('invalid_request', 'above zero')],
      [() => collected.ask({ amountMinor: -450 }), refusal('invalid_request', 'above zero')],
      [() => collected.ask({ amountMinor: 4.5 }), refusal('invalid_request', 'amountMinor')],
      [
        () => ready.merchant.call(routes.requestOrderRefund, { params: collected.order }),
        refusal('not_found'),
      ],
    ]) {
      await expect(send()).rejects.toMatchObject(expected);
    }
    for (const { read, order, openCases } of [placed, ready, collected]) {
      expect([await read(), await openCases()]).toEqual([order, []]);
    }
  });

  test('a customer turns an order down once for each change, and for items only until ready', async () => {
    const { turnDown, takeOneOff, ready, movePickup, resolveLatest, operate, read, balances } =
      await trade('accepted');
    const refused = () => expect(turnDown()).rejects.toMatchObject(refusal('invalid_state'));
    await refused();
    await takeOneOff();
    expect(await turnDown()).toEqual(await turnDown());
    await resolveLatest();
    await refused();
    await takeOneOff();
    await ready();
    await refused();

    await movePickup();
    await turnDown({ reason: 'Too far' });
    await operate('refund');
    expect(await read()).toMatchObject({ reason: 'Refunded at the customer’s request.' });
    expect(await balances()).toEqual([1350, 0]);
  });

  test('a customer’s reason is erased with their account', async () => {
    const { consumer, merchant, order, turnDown, movePickup, resolveLatest, collect, read } =
      await trade('ready');
    await movePickup();
    await turnDown({ reason: 'Call Ana on 555 0100' });
    await resolveLatest();
    await collect();
    await consumer.call(routes.deleteMe);

    const left = [await read(merchant), await run('order', { subject: order.id })];
    expect(left[0].refundRequest).toMatchObject({ status: 'declined', reason: null });
    expect(JSON.stringify(left)).not.toContain('Ana');
    const hashes = market.db.selectFrom('orderRefundRequests').where('orderId', '=', order.id);
    expect(await hashes.selectAll().execute()).toEqual([]);
  });

  test('a merchant’s reasons and pins are erased with their account, and nothing else', async () => {
    const repaid = await trade('ready');
    const { merchant } = repaid;
    const [rejected, turnedDown] = [
      await trade('placed', { merchant }),
      await trade('accepted', { merchant }),
    ];
    const reason = 'Call Bob on 555 0100';
    const lines = [{ lineId: repaid.order.lines[0].id, quantity: 1 }];
    await merchant.call(routes.removeItems, { params: repaid.order, body: { lines, reason } });
    await repaid.collect();
    await repaid.ask({ reason });
    await repaid.operate('refund');
    await merchant.call(routes.rejectOrder, { params: rejected.order, body: { reason } });
    await turnedDown.takeOneOff();
    await turnedDown.turnDown({ reason: 'Too few' });
    await turnedDown.operate('refund');
    const before = await turnedDown.read();
    await merchant.call(routes.deleteMe);

    for (const { order } of [repaid, rejected]) {
      expect(JSON.stringify(await run('order', { subject: order.id }))).not.toContain('Bob');
    }
    const noPin = { pickupLat: null, pickupLng: null };
    expect(await turnedDown.read()).toEqual({ ...before, ...noPin, version: before.version + 1 });
  });

  test.each(['consumer', 'merchant'])(
    'a %s who deletes their account is told of it, and withdraws it only by agreeing',
    async role => {
      const { ask, read, order, openCases, ...people } = await trade('collected');
      const [leaving, staying] =
        role === 'consumer'
          ? [people.consumer, people.merchant]
          : [people.merchant, people.consumer];
      await run('payout', { subject: people.merchant.email, ...ACCOUNT });
      await ask({ amountMinor: 450 });
      const leave = withdrawRefundsMinor =>
        leaving.call(routes.deleteMe, { query: { withdrawRefundsMinor } });
      const named = refusal('deletion_blocked', `refund $4.50 of order ${order.number}`);
      await expect(leave()).rejects.toMatchObject({ ...named, totalMinor: 450 });
      await expect(leave(100)).rejects.toMatchObject(named);

      await leave(450);
      const { refundRequest, amendments } = await read(staying);
      expect([refundRequest.status, await openCases()]).toEqual(['declined', []]);
      expect(amendments.at(-1)).toMatchObject({ kind: 'refund_declined', by: role });
    },
  );

  test('nothing can be asked for a customer who has deleted their account', async () => {
    const { consumer, ask } = await trade('collected');
    await consumer.call(routes.deleteMe);
    await expect(ask()).rejects.toMatchObject(refusal('invalid_state', 'deleted the account'));
  });

  test.runIf(onPostgres)(
    'races the deletion of its customer, and never outlives them',
    async () => {
      for (let round = 0; round < 8; round++) {
        const { consumer, ask } = await trade('collected');
        expect(await outcomesOf([ask(), consumer.call(routes.deleteMe)])).toBeOneOf([
          ['ok', 'deletion_blocked'],
          ['invalid_state', 'ok'],
        ]);
      }
    },
  );

  test.runIf(onPostgres)('is granted or declined, not both, when operators race', async () => {
    for (let round = 0; round < 6; round++) {
      const { ask, read, openCases, balances } = await trade('collected');
      await ask({ amountMinor: 450 });
      const [{ id }] = await openCases();
      const granting = () => run('refund', { requested: true });
      await Promise.all([granting(), granting(), run('resolve', { subject: `${id}` })]);
      expect([(await read()).refundRequest.status, await balances()]).toBeOneOf([
        ['granted', [450, 900]],
        ['declined', [0, 1350]],
      ]);
    }
  });
});
