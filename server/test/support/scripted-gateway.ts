/** A market whose gateway answers as each test says, and whose webhooks the test sends itself. */
import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { afterEach, beforeAll, expect, vi } from 'vitest';
import { audit, operate } from '../../src/modules/operator/index.ts';
import { WEDNESDAY_NOON } from './fees.ts';
import { sharedMarket } from './market.ts';
import { sendWebhook, startTopUp, webhookBody } from './topups.ts';

const PAYMENT_GATEWAY = fileURLToPath(new URL('scripted-gateway.mjs', import.meta.url));

export const HALF_HOUR_SECONDS = 30 * 60;
export const DAY_SECONDS = 86_400;

/** The gateway lacks the members in `without`. The books must be clean after every test. */
export function scriptedMarket({ without = [], env } = {}) {
  const failedIntents = new Set();
  const usualAnswers = {
    createTopUp: () => ({ intentId: randomUUID(), checkoutUrl: 'https://provider.example/pay' }),
    status: intentId => (failedIntents.has(intentId) ? 'failed' : 'pending'),
    cancel: () => 'failed',
    refund: () => undefined,
  };
  const gateway = Object.fromEntries(
    Object.entries(usualAnswers)
      .filter(([name]) => !without.includes(name))
      .map(([name, answer]) => [name, vi.fn(async intentId => answer(intentId))]),
  );
  beforeAll(() => {
    vi.stubGlobal('scriptedGateway', gateway);
    return vi.unstubAllGlobals;
  });
  const market = sharedMarket({
    at: WEDNESDAY_NOON,
    env: { PAYMENT_GATEWAY, LOG_LEVEL: 'silent', ...env },
  });
  afterEach(async () => {
    delete gateway.isProcessing;
    Object.values(gateway).forEach(member => member.mockReset());
    expect((await audit(market.ctx)).faults).toEqual([]);
  });

  async function report(status, topUp, changes) {
    if (status === 'failed') failedIntents.add(topUp.gatewayIntentId);
    expect(await sendWebhook(market, webhookBody(status, topUp, changes))).toBe(200);
  }

  return Object.assign(market, {
    gateway,
    report,
    reverse: (topUp, amountMinor) => report('reversed', topUp, { amountMinor }),

    /** A credited top-up, with its `owner`, who is a new consumer unless one is given. */
    async paid(amountMinor = 2000, given) {
      const owner = given ?? (await market.consumer());
      const topUp = await startTopUp(owner, amountMinor);
      await report('succeeded', topUp);
      return { ...topUp, owner };
    },

    /** Runs an operator's command. No reason is used twice, so none is taken for a repeat. */
    async run(command, subject, options) {
      const given = { subject: String(subject), reason: randomUUID(), by: 'back-office' };
      return (await operate(market.ctx, { command, ...given, ...options })).report;
    },

    /** A person's open cases, oldest first. */
    casesOf: ({ user }) =>
      market.db
        .selectFrom('cases')
        .select(['id', 'kind', 'summary'])
        .where('userId', '=', user.id)
        .where('resolvedAt', 'is', null)
        .orderBy('id')
        .execute(),

    /** Each call of the gateway's `refund` for a top-up. */
    refundsOf: ({ gatewayIntentId }) =>
      gateway.refund.mock.calls
        .filter(([intentId]) => intentId === gatewayIntentId)
        .map(([, amountMinor, { refundId }]) => ({ amountMinor, refundId })),

    /** The subjects of all that a person has been mailed, once the outbox is empty. */
    async mailsTo({ email }) {
      await market.advance(0);
      return market.mails.filter(({ to }) => to === email).map(({ subject }) => subject);
    },
  });
}
