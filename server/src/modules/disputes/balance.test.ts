import { routes } from '@vendor-wallet/contract';
import { describe, expect, test } from 'vitest';
import { balanceOf, outcomesOf } from '../../../test/support/market.ts';
import { DAY_SECONDS, scriptedMarket } from '../../../test/support/scripted-gateway.ts';
import { startTopUp } from '../../../test/support/topups.ts';

const ACCOUNT = { holder: 'Test Customer', account: '021000021 12345678' };

const request = person => person.call(routes.requestRefund);
const progressOf = async person => (await person.call(routes.getWallet)).refundRequest;

describe('a request for the balance', () => {
  const market = scriptedMarket();
  const { gateway } = market;
  const kindsOf = async person => (await market.casesOf(person)).map(({ kind }) => kind);
  const sentTo = topUp => market.refundsOf(topUp).map(({ amountMinor }) => amountMinor);

  /** A top-up of 20.00 whose refund has left the wallet, and has not been sent yet. */
  async function granted() {
    const topUp = await market.paid();
    await market.run('refund-balance', topUp.owner.email);
    return topUp;
  }

  test('waits for the operator, and then goes to the cards that paid it in, newest first', async () => {
    const oldest = await market.paid(500);
    const { owner } = oldest;
    const [middle, newest] = [await market.paid(2000, owner), await market.paid(1000, owner)];
    await market.run('chargeback', newest.id, { amount: '3' });
    await Promise.all([request(owner), request(owner)]);
    await market.order(owner, await market.merchant(), { until: 'collected' });
    expect(await request(owner)).toMatchObject({
      balanceMinor: 2300,
      refundRequest: { status: 'requested' },
    });
    expect(await kindsOf(owner)).toEqual(['balance_refund']);

    await market.run('refund-balance', owner.email, { preview: true });
    await market.advance(0);
    expect(gateway.refund).not.toHaveBeenCalled();
    await market.run('refund-balance', owner.email);
    expect(await progressOf(owner)).toMatchObject({ status: 'sending', sendingMinor: 2300 });
    expect(await market.run('refund-balance', owner.email)).toMatchObject({ outcome: 'unchanged' });

    expect((await market.mailsTo(owner)).slice(-2).sort()).toEqual([
      'Receipt: $16.00 sent back to your card',
      'Receipt: $7.00 sent back to your card',
    ]);
    expect([newest, middle, oldest].map(sentTo)).toEqual([[700], [1600], []]);
    expect(await progressOf(owner)).toMatchObject({ status: 'sent', sentToCardsMinor: 2300 });
    expect([await balanceOf(owner), await kindsOf(owner)]).toEqual([0, []]);
    await market.advance(14 * DAY_SECONDS);
    expect(await progressOf(owner)).toBeNull();
  });

  test('is refused for an empty wallet, and for a merchant', async () => {
    const [consumer, merchant] = [await market.consumer(), await market.merchant()];
    await market.paid(500, merchant);
    expect(await outcomesOf([consumer, merchant].map(request))).toEqual([
      'invalid_state',
      'forbidden',
    ]);
    await expect(market.run('refund-balance', merchant.email)).rejects.toThrow('payout');
  });

  test('can be withdrawn or declined, and made again', async () => {
    const { owner } = await market.paid();
    await request(owner);
    expect((await owner.call(routes.withdrawRefundRequest)).refundRequest).toBeNull();
    expect(await kindsOf(owner)).toEqual([]);

    await request(owner);
    await market.run('resolve', (await market.casesOf(owner))[0].id);
    expect(await progressOf(owner)).toMatchObject({ status: 'declined' });
    expect(await request(owner)).toMatchObject({
      balanceMinor: 2000,
      refundRequest: { status: 'requested' },
    });
  });

  test('is taken once if the provider echoes the refund before it answers', async () => {
    const topUp = await granted();
    await market.paid(5000, topUp.owner);
    gateway.refund.mockImplementation(() => market.reverse(topUp, 2000));
    await market.advance(0);
    expect(await market.run('chargeback', topUp.id)).toMatchObject({ outcome: 'unchanged' });
    expect([await balanceOf(topUp.owner), await kindsOf(topUp.owner)]).toEqual([5000, []]);
  });

  test.each([
    ['its webhook', topUp => market.reverse(topUp, 2000)],
    ['the operator', topUp => market.run('chargeback', topUp.id)],
    ['the operator, by its amount', topUp => market.run('chargeback', topUp.id, { amount: '20' })],
  ])('that meets a dispute told by %s costs the wallet once', async (_, tell) => {
    const topUp = await granted();
    await tell(topUp);
    gateway.refund.mockResolvedValue('refused');
    await market.advance(0);
    expect((await market.run('user', topUp.owner.email)).wallet).toMatchObject({
      balanceMinor: 0,
      shortfallMinor: 0,
    });
  });

  test('moves on from a card that refuses, and the operator pays out what none takes', async () => {
    const older = await market.paid(1000);
    const { owner } = older;
    const closed = await market.paid(2000, owner);
    await market.order(owner, await market.merchant(), { until: 'collected' });
    gateway.refund.mockImplementation(async id => id === closed.gatewayIntentId && 'refused');
    await market.run('refund-balance', owner.email);
    await market.advance(0);
    expect([closed, older].map(sentTo)).toEqual([[2000], [100, 900]]);
    expect([await balanceOf(owner), await kindsOf(owner)]).toEqual([1100, ['balance_refund']]);

    await expect(market.run('refund-balance', owner.email)).rejects.toThrow('No card can take');
    await market.run('payout', owner.email, ACCOUNT);
    expect(await progressOf(owner)).toMatchObject({
      status: 'sent',
      sentToCardsMinor: 1000,
      sentToBankMinor: 1100,
    });
  });

  test('shows both payouts, if its card refuses after the rest was paid out', async () => {
    const topUp = await market.paid(1000);
    const { owner } = topUp;
    const closed = await market.paid(500, owner);
    gateway.refund.mockImplementation(async id =>
      id === closed.gatewayIntentId ? 'refused' : Promise.reject(new Error('No answer')),
    );
    await market.run('refund-balance', owner.email);
    await market.advance(0);
    await market.run('payout', owner.email, ACCOUNT);
    gateway.refund.mockResolvedValue('refused');
    await market.advance(60);
    await market.run('payout', owner.email, ACCOUNT);
    expect(await progressOf(owner)).toMatchObject({ status: 'sent', sentToBankMinor: 1500 });
  });

  test.each([
    ['gateway-refund', 0, 'sent'],
    ['refund-failed', 2000, 'requested'],
  ])(
    'that the gateway never confirms stays out of the wallet until %s',
    async (command, balanceMinor, status) => {
      const { owner } = await granted();
      gateway.refund.mockRejectedValue(new Error('Timed out.'));
      await market.advance(0);
      await market.advance(DAY_SECONDS);
      const [{ id, kind }] = await market.casesOf(owner);
      expect([kind, await balanceOf(owner)]).toEqual(['stuck_refund', 0]);
      await expect(market.run('resolve', id)).rejects.toThrow('has left the wallet');

      await market.run(command, id);
      for (const again of ['gateway-refund', 'refund-failed']) {
        expect(await market.run(again, id)).toMatchObject({ outcome: 'unchanged' });
      }
      expect(await owner.call(routes.getWallet)).toMatchObject({
        balanceMinor,
        refundRequest: { status },
      });
    },
  );

  test('that may have been sent stays out of the wallet if the module can refund no more', async () => {
    const { owner } = await granted();
    const { refund } = gateway;
    refund.mockRejectedValue(new Error('Timed out.'));
    await market.advance(0);
    delete gateway.refund;
    await market.advance(60).finally(() => Object.assign(gateway, { refund }));
    expect([await balanceOf(owner), await kindsOf(owner)]).toEqual([0, ['stuck_refund']]);
  });

  test('that is refused after the account is deleted is still owed', async () => {
    const { owner, walletId } = await granted();
    await owner.call(routes.deleteMe);
    gateway.refund.mockResolvedValue('refused');
    await market.advance(0);
    expect(await kindsOf(owner)).toEqual(['account_closure']);
    expect((await market.run('user', walletId)).wallet.balanceMinor).toBe(2000);
  });
});

describe('with standing approval', () => {
  const market = scriptedMarket({ env: { GRANT_REFUND_REQUESTS: 'on' } });

  test('a request is granted at once and once, on the trail, even as an order is placed', async () => {
    const [topUp, merchant] = [await market.paid(), await market.merchant()];
    const { owner } = topUp;
    const [ordered, ...asked] = await outcomesOf([
      market.order(owner, merchant),
      request(owner),
      request(owner),
    ]);
    await market.advance(0);
    expect(asked).toEqual(['ok', 'ok']);
    expect(market.refundsOf(topUp)).toMatchObject([
      { amountMinor: ordered === 'ok' ? 1100 : 2000 },
    ]);
    expect((await market.run('trail')).trail).toMatchObject([
      { operator: 'GRANT_REFUND_REQUESTS', command: 'refund-balance' },
    ]);
  });

  test('someone with a shortfall waits for the operator, whose refund makes it good first', async () => {
    const disputed = await market.paid(900);
    const { owner } = disputed;
    const later = await startTopUp(owner, 2000);
    await market.order(owner, await market.merchant(), { until: 'collected' });
    await market.reverse(disputed, 900);
    await market.report('succeeded', later);
    expect(await request(owner)).toMatchObject({ balanceMinor: 2000 });
    const payout = await market.run('payout', owner.email, { ...ACCOUNT, preview: true });
    expect(payout.summary).toContain('shortfall of $9.00');
    expect((await market.run('refund-balance', owner.email)).summary).toMatch(
      /Keep \$9\.00 .* Send \$11\.00/,
    );
  });
});

describe('with a gateway that cannot refund', () => {
  const market = scriptedMarket({ without: ['refund'], env: { GRANT_REFUND_REQUESTS: 'on' } });

  test('the balance stays in the wallet until it is paid out', async () => {
    const { owner } = await market.paid();
    expect(await request(owner)).toMatchObject({ balanceMinor: 2000 });
    await expect(market.run('refund-balance', owner.email)).rejects.toThrow('run "payout"');
    await market.run('payout', owner.email, ACCOUNT);
    expect(await progressOf(owner)).toMatchObject({ status: 'sent', sentToBankMinor: 2000 });
  });

  test.each(['bank returned', 'bank cancel'])('a request waits again after %s', async command => {
    const { owner } = await market.paid();
    await request(owner);
    await market.run('payout', owner.email, ACCOUNT);
    const [payout] = (await market.run('user', owner.email)).latestBankTransfers;
    await market.run(command, payout.id);
    expect(await progressOf(owner)).toMatchObject({ status: 'requested', sentToBankMinor: 0 });
  });
});
