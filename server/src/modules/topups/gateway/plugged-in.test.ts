import { randomUUID } from 'node:crypto';
import { routes } from '@vendor-wallet/contract';
import { describe, expect, test, vi } from 'vitest';
import openGateway from '../../../../test/support/card-provider-gateway.mjs';
import {
  DECLINED_CARD,
  GOOD_CARD,
  sharedMarketWithProvider,
} from '../../../../test/support/card-provider.ts';
import { balanceOf } from '../../../../test/support/market.ts';
import {
  CREDITED,
  failed,
  newTopUp,
  PENDING,
  sendWebhook,
  standingOf,
  startTopUp,
  webhookBody,
} from '../../../../test/support/topups.ts';
import { conformanceChecks } from '../../../gateway.ts';
import { loadGateway } from './load.ts';

const market = sharedMarketWithProvider();

const submitCard = ({ checkoutUrl }, card) =>
  fetch(checkoutUrl, { method: 'POST', body: new URLSearchParams({ card }) });

describe('the conformance suite', () => {
  const rig = {
    open: openGateway,
    currency: { code: 'USD', minorDigits: 2 },
    async finishCheckout(intent, outcome) {
      await submitCard(intent, outcome === 'succeeded' ? GOOD_CARD : DECLINED_CARD);
      return market.provider.webhookOf(intent.intentId);
    },
  };

  test.each(conformanceChecks)('passes this gateway: $name', ({ run }) => run(rig));
});

test.each([
  [GOOD_CARD, CREDITED],
  [DECLINED_CARD, failed('declined')],
])('the card %s, entered on the provider’s page, ends the top-up', async (card, end) => {
  const topUp = await newTopUp(market);
  await submitCard(topUp, card);
  expect(await standingOf(market, topUp)).toEqual(end);
});

test('a gateway with a webhook format of its own takes no other', async () => {
  const topUp = await newTopUp(market);
  expect(await sendWebhook(market, webhookBody('succeeded', topUp))).toBe(401);
  expect(await market.provider.notify(topUp.gatewayIntentId)).toBe(200);
  expect(await standingOf(market, topUp)).toEqual(PENDING);
});

test('five requests at once with one key reach the gateway once', async () => {
  const [person, key, before] = [
    await market.consumer(),
    randomUUID(),
    market.provider.charges.size,
  ];
  const answers = await Promise.all(Array.from({ length: 5 }, () => startTopUp(person, 2000, key)));
  expect(answers).toEqual(Array(5).fill(answers[0]));
  expect(market.provider.charges.size).toBe(before + 1);
});

test('a gateway that is down gives a clear error, leaves nothing, and does not use up the key', async () => {
  const [person, key] = [await market.consumer(), randomUUID()];
  market.provider.beforeCall = () => Promise.reject(new Error('Down.'));
  const answer = await person.send(routes.startTopUp, { body: { amountMinor: 2000 }, key });
  expect(answer.headers.has('retry-after')).toBe(true);
  expect(await answer.json()).toMatchObject({
    status: 503,
    detail: 'Card payments are not available right now. Try again in a moment.',
  });
  expect(await person.call(routes.getWallet)).toMatchObject({ balanceMinor: 0, pendingTopUps: [] });
  market.provider.beforeCall = null;
  expect(await startTopUp(person, 1000, key)).toMatchObject({ status: 'pending' });
});

test('a gateway that hangs is given up on, and the wallet is not locked meanwhile', async () => {
  const { owner, gatewayIntentId } = await newTopUp(market);
  market.provider.beforeCall = vi.fn(() => new Promise(() => {}));
  const hanging = startTopUp(owner, 5000).catch(refusal => refusal.code);
  await vi.waitFor(() => expect(market.provider.beforeCall).toHaveBeenCalled(), 30_000);
  expect(await Promise.race([hanging, market.provider.pay(gatewayIntentId)])).toBe(200);
  expect(await hanging).toBe('unavailable');
  expect(await balanceOf(owner)).toBe(2000);
});

test.each([
  ['is missing', 'no-such-gateway.mjs', 'Cannot use no-such-gateway.mjs'],
  ['exports something else', '.dependency-cruiser.js', 'must be a function that returns'],
])('a module that %s is named at start', async (_, path, fault) => {
  await expect(loadGateway(path, market.ctx.settings.currency)).rejects.toThrow(fault);
});
