import { chargeBack } from '../../../src/modules/disputes/index.ts';
import {
  WEBHOOK_PATH,
  writeStandardWebhook,
} from '../../../src/modules/topups/gateway/standard-webhooks.ts';
import { startTopUp } from '../../../src/modules/topups/start.ts';
import openGateway, { isPaidAtGateway } from '../gateway.mjs';
import { HOUR_MS } from '../model/market.ts';
import * as rules from '../model/topups.ts';
import { anyone, aRecent, step } from './step.ts';

const FORGED_SECRET = `whsec_${'A'.repeat(32)}`;

const aTopUp = ({ model, random }) =>
  random.chance(0.2) ? random.recent(model.topUps) : random.pick([...model.pendingTopUps]);

const sendWebhook =
  flaws =>
  ({ model, random, ctx, url, key }, topUp) => {
    const { amountMinor } = topUp;
    const webhook = { status: 'succeeded', amountMinor, currency: 'USD', ...random.pick(flaws) };
    const { forged, stale, unknownIntent, ...event } = webhook;
    const request = writeStandardWebhook(
      forged ? [FORGED_SECRET] : ctx.settings.webhookSecrets,
      { ...event, eventId: key, intentId: unknownIntent ? key : topUp.real.gatewayIntentId },
      new Date(Date.now() - (stale ? HOUR_MS : 0)),
    );
    return {
      expected: rules.receiveWebhook(model, topUp, webhook),
      repeatable: true,
      async act() {
        const response = await fetch(url + WEBHOOK_PATH, { method: 'POST', ...request });
        if (!response.ok) {
          throw Object.assign(new Error('Refused'), { problem: await response.json() });
        }
      },
    };
  };

export const TOP_UP_STEPS = {
  'start a top-up': step(20, anyone, ({ model, random, ctx, key }, person) => {
    const amountMinor = random.chance(0.15)
      ? random.pick([499, 500, 500, 500, 50_000, 50_001])
      : random.between(500, 4000);
    const topUp = { person, amountMinor, paidAtGateway: isPaidAtGateway(amountMinor) };
    return {
      expected: rules.startTopUp(model, topUp),
      repeatable: true,
      async act() {
        topUp.real = await startTopUp(ctx, openGateway(), person.real, { amountMinor, key });
      },
    };
  }),

  'send a webhook': step(
    20,
    aTopUp,
    sendWebhook([
      ...Array(12).fill({}),
      { status: 'failed' },
      { status: 'failed' },
      { amountMinor: 49_999 },
      { currency: 'EUR' },
      { forged: true },
      { stale: true },
      { unknownIntent: true },
    ]),
  ),

  'charge back': step(2, aRecent('topUps'), ({ model, random, ctx, ref }, topUp) => {
    const partMinor = random.pick([undefined, random.between(1, 2000)]);
    return {
      expected: rules.chargeBack(model, topUp, partMinor),
      repeatable: true,
      act: async () => (await chargeBack(ctx, topUp.real.id, ref, partMinor)).amountMinor > 0,
    };
  }),
};
