/** What the wallet takes for granted of a gateway, as checks that any test runner can run. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { topUpRange } from '@vendor-wallet/contract';
import { askStatus, createIntent as create, readMessage, ReportedEvent } from './calls.ts';
import type { GatewayRig, PaymentGateway, WebhookRequest } from './types.ts';

type Check = (gateway: PaymentGateway, rig: GatewayRig) => Promise<void>;

const createIntent = (gateway: PaymentGateway, amountMinor: number) =>
  create(gateway, amountMinor, {
    topUpId: randomUUID(),
    payerId: randomUUID(),
    email: 'payer@example.com',
    returnUrl: 'https://example.com/checkout/return',
    webhookUrl: 'https://example.com/webhooks/payments',
    expiresAt: new Date(Date.now() + 30 * 60_000),
  });

const rangeOf = ({ currency }: GatewayRig) => topUpRange({ ...currency, symbol: currency.code });

const read = (gateway: PaymentGateway, rig: GatewayRig, webhook: WebhookRequest) =>
  readMessage(gateway, rig.webhookSecret ? [rig.webhookSecret] : [], webhook);

async function endPayment(
  gateway: PaymentGateway,
  rig: GatewayRig,
  status: 'succeeded' | 'failed',
) {
  // An odd amount, so that a mix-up of units and minor units, or rounding, shows.
  const amountMinor = (status === 'failed' && rig.declineMinor) || rangeOf(rig).minMinor + 1;
  const intent = await createIntent(gateway, amountMinor);
  const webhook = await rig.finishCheckout(intent, status);
  const event = { intentId: intent.intentId, status, amountMinor, currency: rig.currency.code };
  return { webhook, event };
}

const reports =
  (status: 'succeeded' | 'failed'): Check =>
  async (gateway, rig) => {
    const { webhook, event } = await endPayment(gateway, rig, status);
    const { eventId, ...reported } = ReportedEvent.parse(await read(gateway, rig, webhook));
    assert.deepEqual(reported, event);
    assert.equal(await askStatus(gateway, event.intentId), status);
  };

const CHECKS: Record<string, Check> = {
  async 'each top-up, least or greatest, gets an intent of its own'(gateway, rig) {
    const { minMinor, maxMinor } = rangeOf(rig);
    const amounts = [minMinor, minMinor, maxMinor];
    const intents = await Promise.all(amounts.map(amount => createIntent(gateway, amount)));
    assert.equal(new Set(intents.map(intent => intent.intentId)).size, amounts.length);
  },

  async 'an intent is pending until it is paid'(gateway, rig) {
    const { intentId } = await createIntent(gateway, rangeOf(rig).minMinor);
    assert.equal(await askStatus(gateway, intentId), 'pending');
  },

  'a payment is reported with its intent, amount and currency': reports('succeeded'),

  'a decline is reported with its intent, amount and currency': reports('failed'),

  async 'a webhook that is sent again reads the same'(gateway, rig) {
    const { webhook } = await endPayment(gateway, rig, 'succeeded');
    assert.deepEqual(await read(gateway, rig, webhook), await read(gateway, rig, webhook));
  },

  async 'a webhook rewritten to name an unpaid intent is refused'(gateway, rig) {
    const { webhook, event } = await endPayment(gateway, rig, 'succeeded');
    const unpaid = await createIntent(gateway, event.amountMinor);
    const body = Buffer.from(`${webhook.body} `.replaceAll(event.intentId, unpaid.intentId));
    await assert.rejects(read(gateway, rig, { ...webhook, body }), 'It took the old signature.');
    await assert.rejects(read(gateway, rig, { headers: {}, body }), 'It took no signature.');
  },

  async 'an unknown intent is never called paid'(gateway) {
    assert.notEqual(await askStatus(gateway, 'no-such-intent').catch(() => null), 'succeeded');
  },

  async 'another process knows the same intents'(gateway, rig) {
    const { webhook, event } = await endPayment(gateway, rig, 'succeeded');
    const other = await rig.open({ currency: rig.currency });
    assert.equal(await askStatus(other, event.intentId), 'succeeded');
    assert.equal(ReportedEvent.parse(await read(other, rig, webhook)).intentId, event.intentId);
  },
};

/** Each `run` rejects if the gateway breaks the rule that its name states. */
export const conformanceChecks = Object.entries(CHECKS).map(([name, check]) => ({
  name,
  run: async (rig: GatewayRig): Promise<void> =>
    check(await rig.open({ currency: rig.currency }), rig),
}));
