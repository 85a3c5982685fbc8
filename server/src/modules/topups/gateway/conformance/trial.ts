/** The steps that checks are made of. They call a gateway as the server does. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { checkoutReturnPath, topUpRange } from '@vendor-wallet/contract';
import { later, MINUTE_MS } from '../../../../platform/clock.ts';
import { askStatus, createIntent, readMessage, ReportedEvents } from '../calls.ts';
import { WEBHOOK_PATH } from '../standard-webhooks.ts';
import type { GatewayRig, Intent, PaymentEvent, WebhookRequest } from '../types.ts';

const EXAMPLE_ORIGIN = 'https://example.com';

export interface Payment extends Intent {
  amountMinor: number;
}

export type Trial = Awaited<ReturnType<typeof openTrial>>;
export type Checks = Record<string, (trial: Trial) => Promise<void>>;

/** Opens the module anew, as each server process does. */
export async function openTrial(rig: GatewayRig) {
  const { currency } = rig;
  const gateway = await rig.open({ currency });
  const range = topUpRange({ ...currency, symbol: currency.code });

  /** The default is odd, so that a mix-up of units and minor units, or rounding, shows. */
  async function start(amountMinor = range.minMinor + 1): Promise<Payment> {
    const topUpId = randomUUID();
    const intent = await createIntent(gateway, amountMinor, {
      topUpId,
      payerId: randomUUID(),
      email: 'payer@example.com',
      returnUrl: rig.returnUrl ?? EXAMPLE_ORIGIN + checkoutReturnPath(topUpId),
      webhookUrl: rig.webhookUrl ?? EXAMPLE_ORIGIN + WEBHOOK_PATH,
      expiresAt: later(new Date(), 30 * MINUTE_MS),
    }).inTime;
    return { ...intent, amountMinor };
  }

  async function startAndPay(amountMinor?: number) {
    const payment = await start(amountMinor);
    const webhook = await rig.finishCheckout(payment, 'succeeded');
    assert.ok(webhook, 'Only a webhook credits a top-up, and the rig gave none for a payment.');
    return { ...payment, webhook };
  }

  const statusOf = ({ intentId }: Intent) => askStatus(gateway, intentId);

  /** A webhook's events, without their ids. */
  async function read(webhook: WebhookRequest) {
    const secrets = rig.webhookSecret ? [rig.webhookSecret] : [];
    const events = ReportedEvents.parse(await readMessage(gateway, secrets, webhook));
    return events.map(({ eventId, ...event }) => event);
  }

  const eventFor = ({ intentId, amountMinor }: Payment, status: PaymentEvent['status']) => ({
    intentId,
    status,
    amountMinor,
    currency: currency.code,
  });

  /** Without this member of the rig, a check can only take the module at its word. */
  function warnOfNo(name: keyof GatewayRig) {
    process.emitWarning(
      `Add \`${name}\` to the rig. Without it, this module is only half checked.`,
    );
  }

  async function assertUnpayable(payment: Payment) {
    await (rig.tryToPay ? rig.tryToPay(payment) : warnOfNo('tryToPay'));
    assert.equal(await statusOf(payment), 'failed', 'It was called failed, and then took a card.');
  }

  return {
    rig,
    gateway,
    range,
    start,
    startAndPay,
    statusOf,
    read,
    eventFor,
    warnOfNo,
    assertUnpayable,
  };
}
