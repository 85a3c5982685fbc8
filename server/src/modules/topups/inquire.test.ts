import { routes } from '@vendor-wallet/contract';
import { describe, expect, test } from 'vitest';
import { linkAccount, passNights } from '../../../test/support/fees.ts';
import {
  DAY_SECONDS,
  HALF_HOUR_SECONDS,
  scriptedMarket,
} from '../../../test/support/scripted-gateway.ts';
import {
  CREDITED,
  failed,
  newTopUp,
  PENDING,
  standingOf,
  startTopUp,
} from '../../../test/support/topups.ts';

const ask = (route, { id, owner }) => owner.call(route, { params: { id } });
const cancel = topUp => ask(routes.cancelTopUp, topUp);
const read = topUp => ask(routes.getTopUp, topUp);

const DOWN = new Error('Down.');
const WITH_PROVIDER = { status: 'pending', waitingFor: 'provider', checkoutUrl: null };
const UNFINISHED = { status: 'pending', waitingFor: 'expiry', checkoutUrl: expect.any(String) };

describe('with a gateway that can cancel', () => {
  const market = scriptedMarket();
  const { gateway } = market;

  test('a payment starts with what a provider needs to know', async () => {
    const owner = await market.consumer();
    const body = { amountMinor: 2000, returnTo: 'phone' };
    const { id, createdAt, waitingFor } = await owner.call(routes.startTopUp, { body });
    expect(waitingFor).toBe('payer');
    expect(gateway.createTopUp).toHaveBeenCalledExactlyOnceWith(2000, {
      topUpId: id,
      payerId: owner.user.id,
      email: owner.email,
      returnUrl: `${market.url}/checkout/return/${id}/phone`,
      webhookUrl: `${market.url}/webhooks/payments`,
      expiresAt: new Date(Date.parse(createdAt) + HALF_HOUR_SECONDS * 1000),
    });
  });

  test('the payer cancels, also twice, and nobody else can', async () => {
    const topUp = await newTopUp(market);
    const stranger = { id: topUp.id, owner: await market.consumer() };
    await expect(cancel(stranger)).rejects.toMatchObject({ code: 'not_found' });

    const answers = [...(await Promise.all([cancel(topUp), cancel(topUp)])), await cancel(topUp)];
    const cancelled = { failure: 'abandoned', waitingFor: null, checkoutUrl: null };
    expect(answers).toMatchObject(Array(3).fill(cancelled));
    expect(gateway.cancel).toHaveBeenCalledExactlyOnceWith(topUp.gatewayIntentId);
  });

  test.each(['succeeded', 'pending'])(
    'one that is %s after cancelling waits for its webhook, which credits',
    async status => {
      const topUp = await newTopUp(market);
      gateway.cancel.mockResolvedValue(status);
      expect(await cancel(topUp)).toMatchObject(WITH_PROVIDER);
      expect(await standingOf(market, topUp)).toEqual(PENDING);
      await market.report('succeeded', topUp);
      expect(await standingOf(market, topUp)).toEqual(CREDITED);
    },
  );

  test('a cancellation that gets no answer fails nothing', async () => {
    const topUp = await newTopUp(market);
    gateway.cancel.mockRejectedValue(DOWN);
    await expect(cancel(topUp)).rejects.toMatchObject({ code: 'unavailable' });
    await market.report('succeeded', topUp);
    expect(await standingOf(market, topUp)).toEqual(CREDITED);
  });

  test('cancellations are no declines, even if their webhooks come first', async () => {
    const owner = await market.consumer();
    gateway.cancel.mockImplementation(async gatewayIntentId => {
      await market.report('failed', { gatewayIntentId, amountMinor: 500 });
      return 'failed';
    });
    for (let count = 0; count < 11; count++) {
      const topUp = await startTopUp(owner, 500);
      expect(await cancel({ ...topUp, owner })).toMatchObject({ failure: 'abandoned' });
    }
  });

  test.each([
    ['succeeded', undefined, WITH_PROVIDER],
    ['pending', true, WITH_PROVIDER],
    ['pending', false, { waitingFor: 'payer' }],
    ['pending', undefined, { waitingFor: 'payer' }],
    ['failed', undefined, { failure: 'declined' }],
  ])(
    'a check that finds it %s (processing: %s) says so, and credits nothing',
    async (status, processing, end) => {
      const topUp = await newTopUp(market);
      gateway.status.mockResolvedValue(status);
      gateway.isProcessing = processing === undefined ? undefined : async () => processing;
      expect(await ask(routes.checkTopUp, topUp)).toMatchObject(end);
      expect(await standingOf(market, topUp)).toMatchObject({ balanceMinor: 0, cases: [] });
      expect(gateway.cancel).not.toHaveBeenCalled();
    },
  );

  test('after 30 minutes it is cancelled, once the gateway answers', async () => {
    const topUp = await newTopUp(market);
    await market.advance(HALF_HOUR_SECONDS - 1);
    expect(gateway.cancel).not.toHaveBeenCalledWith(topUp.gatewayIntentId);
    gateway.cancel.mockRejectedValue(DOWN);
    await market.advance(1);
    expect(await read(topUp)).toMatchObject(UNFINISHED);
    gateway.cancel.mockReset();
    await market.advance(60);
    expect(await standingOf(market, topUp)).toEqual(failed('abandoned'));
  });

  test('a page that the provider itself ends at `expiresAt` is no decline', async () => {
    const topUp = await newTopUp(market);
    await market.ctx.sandboxClock.advance(HALF_HOUR_SECONDS * 1000);
    await market.report('failed', topUp);
    expect(await standingOf(market, topUp)).toEqual(failed('abandoned'));
  });

  test('it is not locked while the gateway is asked, so a webhook can still win', async () => {
    const topUp = await newTopUp(market);
    gateway.cancel.mockImplementation(() =>
      market.report('succeeded', topUp).then(() => 'succeeded'),
    );
    await market.advance(HALF_HOUR_SECONDS);
    expect(await standingOf(market, topUp)).toEqual(CREDITED);
  });

  test('more than a batch of them is resolved in one run', async () => {
    const owner = await market.consumer();
    for (let count = 0; count < 130; count++) {
      await startTopUp(owner, 500);
    }
    await market.advance(HALF_HOUR_SECONDS);
    expect((await owner.call(routes.getWallet)).pendingTopUps).toEqual([]);
  });

  test('one that is being processed stays pending for weeks, and only then gets a case', async () => {
    const topUp = await newTopUp(market);
    gateway.cancel.mockResolvedValue('pending');
    await market.advance(29 * DAY_SECONDS);
    expect(await read(topUp)).toMatchObject(WITH_PROVIDER);
    expect(await standingOf(market, topUp)).toEqual(PENDING);
    await market.advance(DAY_SECONDS);
    expect(await standingOf(market, topUp)).toEqual({ ...PENDING, cases: ['stuck_top_up'] });
    await market.report('failed', topUp);
    expect(await standingOf(market, topUp)).toEqual(failed('declined'));
  });
});

describe('with a gateway that cannot cancel', () => {
  const market = scriptedMarket({ without: ['cancel'] });
  const { gateway } = market;

  test('a page that is paid at minute 31 credits', async () => {
    const topUp = await newTopUp(market);
    await market.advance(HALF_HOUR_SECONDS + 60);
    expect(await read(topUp)).toMatchObject(UNFINISHED);
    await market.report('succeeded', topUp);
    expect(await standingOf(market, topUp)).toEqual(CREDITED);
  });

  test('one that the payer gives up is unfinished for four days, and then fails', async () => {
    const topUp = await newTopUp(market);
    expect(await cancel(topUp)).toMatchObject(UNFINISHED);
    await market.advance(4 * DAY_SECONDS - 600);
    expect(await read(topUp)).toMatchObject(UNFINISHED);
    await market.advance(600);
    expect(await standingOf(market, topUp)).toEqual(failed('abandoned'));
  });

  test('a merchant at the limit who gives a payment up can still clear the debt', async () => {
    const owner = await market.merchant();
    await market.paid(6500, owner);
    await linkAccount(owner);
    await owner.call(routes.requestPayout);
    await passNights(market, owner);
    const first = await startTopUp(owner, 500);
    await expect(startTopUp(owner, 500)).rejects.toMatchObject({ code: 'limit_reached' });
    await cancel({ ...first, owner });
    expect(await startTopUp(owner, 500)).toMatchObject({ waitingFor: 'payer' });
  });

  test('it fails as soon as the provider says so', async () => {
    const expired = await newTopUp(market);
    await market.advance(HALF_HOUR_SECONDS);
    const declined = await newTopUp(market);
    gateway.status.mockResolvedValue('failed');
    await market.advance(HALF_HOUR_SECONDS);
    expect(await standingOf(market, expired)).toEqual(failed('abandoned'));
    expect(await standingOf(market, declined)).toEqual(failed('declined'));
  });

  test('one that is paid waits under a case for its webhook, which no stale decline ends', async () => {
    const topUp = await newTopUp(market);
    gateway.status.mockResolvedValue('succeeded');
    await market.advance(HALF_HOUR_SECONDS);
    await market.report('failed', topUp);
    await market.advance(5 * DAY_SECONDS);
    await expect(market.run('end-topup', topUp.id)).rejects.toThrow('is paid');
    expect(await standingOf(market, topUp)).toEqual({ ...PENDING, cases: ['missing_webhook'] });
    await market.report('succeeded', topUp);
    expect(await standingOf(market, topUp)).toEqual(CREDITED);
  });

  test('a day with no answer opens a case, and the operator can then end it', async () => {
    const topUp = await newTopUp(market);
    gateway.status.mockRejectedValue(DOWN);
    await market.advance(DAY_SECONDS - 60);
    expect(await standingOf(market, topUp)).toEqual(PENDING);
    await expect(market.run('end-topup', topUp.id)).rejects.toThrow('may still be paid');

    await market.advance(60);
    const [{ id, kind }] = await market.casesOf(topUp.owner);
    expect(kind).toBe('stuck_top_up');
    await expect(market.run('resolve', id)).rejects.toThrow('end-topup');
    await market.run('end-topup', topUp.gatewayIntentId);
    expect(await market.run('end-topup', topUp.id)).toMatchObject({ outcome: 'unchanged' });
    expect(await standingOf(market, topUp)).toEqual(failed('abandoned'));
    await topUp.owner.call(routes.deleteMe);
  });
});
