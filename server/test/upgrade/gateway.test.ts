import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { conformanceChecks } from '../../src/gateway.ts';
import { DECLINED_CARD, GOOD_CARD, startCardProvider } from '../support/card-provider.ts';
import { sharedMarket } from '../support/market.ts';
import { CREDITED, failed, newTopUp, PENDING, standingOf } from '../support/topups.ts';
import open from './gateway-0.1.0.mjs';

describe('a gateway module written to the docs of release 0.1.0', () => {
  const PAYMENT_GATEWAY = fileURLToPath(new URL('gateway-0.1.0.mjs', import.meta.url));
  const market = sharedMarket({ env: { PAYMENT_GATEWAY } });
  let provider;
  beforeAll(async () => {
    provider = await startCardProvider();
    vi.stubEnv('CARD_PROVIDER_URL', provider.env.CARD_PROVIDER_URL);
    vi.stubEnv('CARD_PROVIDER_KEY', provider.env.CARD_PROVIDER_KEY);
  });
  afterAll(() => provider.close());

  /** Pays or fails an intent, and gives the webhook that tells of it. */
  async function finishCheckout({ intentId }, outcome) {
    await provider.pay(intentId, outcome === 'succeeded' ? GOOD_CARD : DECLINED_CARD);
    const { headers, body } = provider.webhookOf(intentId);
    return { headers: { 'provider-signature': headers['x-provider-seal'] }, body };
  }

  const deliver = webhook =>
    fetch(`${market.url}/webhooks/payments`, { method: 'POST', ...webhook });

  test.each([
    ['succeeded', CREDITED],
    ['failed', failed('declined')],
  ])('ends a top-up whose payment %s', async (outcome, standing) => {
    const topUp = await newTopUp(market);
    expect(topUp.checkoutUrl).toContain(topUp.gatewayIntentId);
    const webhook = await finishCheckout({ intentId: topUp.gatewayIntentId }, outcome);
    expect((await deliver({ ...webhook, headers: {} })).status).toBe(401);
    expect(await standingOf(market, topUp)).toEqual(PENDING);

    expect((await deliver(webhook)).ok).toBe(true);
    expect(await standingOf(market, topUp)).toEqual(standing);
  });

  test('is asked about a payment whose webhook was lost', async () => {
    const topUp = await newTopUp(market);
    await finishCheckout({ intentId: topUp.gatewayIntentId }, 'succeeded');
    await market.advance(30 * 60);
    expect(await standingOf(market, topUp)).toEqual({ ...PENDING, cases: ['missing_webhook'] });
  });

  test.each(conformanceChecks)('conforms: $name', ({ run }) =>
    run({ open, currency: { code: 'USD', minorDigits: 2 }, finishCheckout }),
  );
});
