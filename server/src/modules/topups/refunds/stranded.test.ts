import { routes } from '@vendor-wallet/contract';
import { describe, expect, test } from 'vitest';
import { DAY_SECONDS, scriptedMarket } from '../../../../test/support/scripted-gateway.ts';
import {
  CREDITED,
  failed,
  newTopUp,
  standingOf,
  startTopUp,
  whileBroken,
} from '../../../../test/support/topups.ts';

const RECEIPT = 'Receipt: $20.00 sent back to your card';

const cardRefundOf = async ({ id, owner }) =>
  (await owner.call(routes.getTopUp, { params: { id } })).cardRefund;

async function chargedAfterFailing(market) {
  const topUp = await newTopUp(market);
  await market.report('failed', topUp);
  await market.report('succeeded', topUp);
  return topUp;
}

describe('with a gateway that can refund', () => {
  const market = scriptedMarket();
  const { gateway } = market;

  test('a late success, sent three times, credits nothing and goes back to the card once', async () => {
    const topUp = await chargedAfterFailing(market);
    expect(await cardRefundOf(topUp)).toBe('pending');
    await market.report('succeeded', topUp);
    await market.advance(0);
    await market.report('succeeded', topUp);
    await market.reverse(topUp, 2000);
    await market.advance(DAY_SECONDS);

    expect(market.refundsOf(topUp)).toMatchObject([{ amountMinor: 2000 }]);
    expect(await standingOf(market, topUp)).toEqual(failed('declined'));
    expect(await cardRefundOf(topUp)).toBe('sent');
    expect(await market.mailsTo(topUp.owner)).toEqual([RECEIPT]);
  });

  test.each([
    [{ amountMinor: 2001 }, 2001, '$20.01'],
    [{ currency: 'EUR' }, 2000, '2000 minor units of EUR'],
  ])(
    'a charge that differs by %o goes back as it was made',
    async (difference, amountMinor, words) => {
      const topUp = await newTopUp(market);
      await market.report('succeeded', topUp, difference);
      await market.report('succeeded', topUp);
      expect(await market.mailsTo(topUp.owner)).toEqual([
        `Receipt: ${words} sent back to your card`,
      ]);
      expect(market.refundsOf(topUp)).toMatchObject([{ amountMinor }]);
      expect(await standingOf(market, topUp)).toEqual(failed('mismatch'));
    },
  );

  test('another amount for a credited top-up is left to the operator', async () => {
    const topUp = await market.paid();
    await market.report('succeeded', topUp, { amountMinor: 2500 });
    await market.advance(0);
    expect(market.refundsOf(topUp)).toEqual([]);
    expect(await standingOf(market, topUp)).toEqual({ ...CREDITED, cases: ['stranded_payment'] });
  });

  test('the refund of such a second charge leaves the credited one alone', async () => {
    const topUp = await market.paid();
    await market.report('succeeded', topUp, { amountMinor: 700 });
    await market.reverse(topUp, 700);
    await market.run('gateway-refund', (await market.casesOf(topUp.owner))[0].id);
    expect(await standingOf(market, topUp)).toEqual(CREDITED);
    expect(await market.mailsTo(topUp.owner)).toContain('Receipt: $7.00 sent back to your card');
    await market.run('chargeback', topUp.id);
    expect(await standingOf(market, topUp)).toEqual({ ...CREDITED, balanceMinor: 0 });
  });

  test('a charge whose intent is made too late goes back, and its key can be used again', async () => {
    const owner = await market.consumer();
    const late = { gatewayIntentId: 'late', amountMinor: 2000 };
    let answer;
    gateway.createTopUp.mockReturnValueOnce(new Promise(resolve => (answer = resolve)));
    await expect(startTopUp(owner, 2000, 'key')).rejects.toMatchObject({ code: 'unavailable' });
    await market.report('succeeded', late);
    answer({ intentId: late.gatewayIntentId });

    await expect.poll(() => market.mailsTo(owner), { timeout: 30_000 }).toEqual([RECEIPT]);
    expect(market.refundsOf(late)).toMatchObject([{ amountMinor: 2000 }]);
    expect(await startTopUp(owner, 2000, 'key')).toMatchObject({ status: 'pending' });
  });

  test('a refund keeps its id through a lost answer and a crash after the call', async () => {
    const topUp = await chargedAfterFailing(market);
    gateway.refund.mockRejectedValueOnce(new Error('Timed out.'));
    await market.advance(0);
    await whileBroken(market, 'notices', () => market.advance(60));
    expect(await cardRefundOf(topUp)).toBe('pending');
    await market.advance(120);

    const [first, ...retries] = market.refundsOf(topUp);
    expect(retries).toEqual([first, first]);
    expect(await market.mailsTo(topUp.owner)).toEqual([RECEIPT]);
  });

  test('if part has gone back another way, the rest follows, and needs nobody', async () => {
    const topUp = await chargedAfterFailing(market);
    gateway.refund.mockImplementation(async (_, amount) => (amount > 1500 ? 'refused' : {}));
    await market.advance(0);
    await market.reverse(topUp, 500);
    await market.advance(0);

    const [whole, rest] = market.refundsOf(topUp);
    expect([whole.amountMinor, rest.amountMinor]).toEqual([2000, 1500]);
    expect(rest.refundId).not.toBe(whole.refundId);
    expect(await standingOf(market, topUp)).toEqual(failed('declined'));
  });

  test('a rest that is learnt of a day later outlasts a call that fails', async () => {
    const topUp = await chargedAfterFailing(market);
    gateway.refund.mockResolvedValueOnce('refused').mockRejectedValueOnce(new Error('Down.'));
    await market.advance(DAY_SECONDS);
    await market.reverse(topUp, 500);
    await market.advance(0);
    await market.advance(120);
    expect(await standingOf(market, topUp)).toEqual(failed('declined'));
    expect(await cardRefundOf(topUp)).toBe('sent');
  });

  test('if all has gone back another way, nothing is sent', async () => {
    const topUp = await newTopUp(market);
    await market.report('failed', topUp);
    await market.reverse(topUp, 2000);
    await market.report('succeeded', topUp);
    expect(await market.mailsTo(topUp.owner)).toEqual([RECEIPT]);
    expect(market.refundsOf(topUp)).toEqual([]);
  });

  test('a refund that fails for a day becomes a case, and is tried no more', async () => {
    const topUp = await chargedAfterFailing(market);
    gateway.refund.mockRejectedValue(new Error('Down.'));
    await market.advance(DAY_SECONDS - 60);
    expect(await standingOf(market, topUp)).toEqual(failed('declined'));
    await market.advance(60);
    await market.advance(DAY_SECONDS);
    expect(market.refundsOf(topUp)).toHaveLength(2);
    expect(await standingOf(market, topUp)).toEqual(failed('declined', 'stranded_payment'));
  });
});

describe('with a gateway that cannot refund', () => {
  const market = scriptedMarket({ without: ['refund'] });

  test('a late charge has one case, ever', async () => {
    const topUp = await chargedAfterFailing(market);
    const [{ id, summary }] = await market.casesOf(topUp.owner);
    expect(summary).toContain('a charge of $20.00');
    await expect(market.run('resolve', id)).rejects.toThrow('A card may have been charged');
    await market.run('gateway-refund', id);

    await market.report('succeeded', topUp);
    expect(await market.mailsTo(topUp.owner)).toEqual([RECEIPT]);
    expect(await standingOf(market, topUp)).toEqual(failed('declined'));
    expect(await cardRefundOf(topUp)).toBe('sent');
  });
});
