import {
  WEBHOOK_PATH,
  writeStandardWebhook,
} from '../../../src/modules/topups/gateway/standard-webhooks.ts';
import { cancelTopUp, checkTopUp } from '../../../src/modules/topups/inquire.ts';
import { startTopUp } from '../../../src/modules/topups/start.ts';
import { checkTopUpShown } from '../checks/books.ts';
import openGateway from '../gateway.mjs';
import { DAY_MS, HOUR_MS } from '../model/market.ts';
import * as rules from '../model/topups.ts';
import { intentOf } from './provider.ts';
import { anyone, aRecent, inTurn, mostly, step } from './step.ts';

const FORGED_SECRET = `whsec_${'A'.repeat(32)}`;
const DECLINE = { status: 'failed', isFinal: true };

export const aPendingTopUp = ({ model, random }) => random.pick([...model.pendingTopUps]);
const aTopUp = mostly(aPendingTopUp, aRecent('topUps'));

/** `atProvider` is what the provider will say if it is asked, whatever webhooks come. */
function planStart({ model, ctx, url, key }, topUp) {
  const { person, amountMinor, atProvider } = topUp;
  const urlsFor = () => ({ returnUrl: url, webhookUrl: url + WEBHOOK_PATH });
  return {
    expected: rules.startTopUp(model, topUp),
    repeatable: true,
    async act() {
      topUp.real = await startTopUp(ctx, openGateway(), person.real, { amountMinor, key, urlsFor });
      intentOf(topUp).state = atProvider;
    },
  };
}

export function planWebhook({ model, ctx, url, key }, topUp, differences) {
  const { amountMinor } = topUp;
  const webhook = { status: 'succeeded', amountMinor, currency: 'USD', ...differences };
  const { forged, stale, unknownIntent, isFinal, ...event } = webhook;
  const dies = isFinal && topUp.atProvider !== 'paid';
  if (dies) {
    topUp.atProvider = 'dead';
  }
  return {
    expected: rules.receiveWebhook(model, topUp, webhook),
    repeatable: true,
    async act() {
      if (dies) {
        intentOf(topUp).state = 'dead';
      }
      const request = writeStandardWebhook(
        forged ? [FORGED_SECRET] : ctx.settings.webhookSecrets,
        { ...event, eventId: key, intentId: unknownIntent ? key : topUp.real.gatewayIntentId },
        new Date(Date.now() - (stale ? HOUR_MS : 0)),
      );
      const response = await fetch(url + WEBHOOK_PATH, { method: 'POST', ...request });
      if (!response.ok) {
        throw Object.assign(new Error('Refused'), { problem: await response.json() });
      }
    },
    check: () => checkTopUpShown(ctx, topUp),
  };
}

const payerAsks =
  (rule, service) =>
  ({ model, ctx }, topUp) => ({
    expected: rule(model, topUp),
    repeatable: true,
    act: () => service(ctx, openGateway(), topUp.person.real.walletId, topUp.real.id),
    check: () => checkTopUpShown(ctx, topUp),
  });
const planCancel = payerAsks(rules.cancelTopUp, cancelTopUp);

/** A spree costs as much as 25 other steps, so there is at most one in two weeks. */
const aCardTester = sim => sim.model.nowMs >= (sim.model.nextSpreeMs ?? 0) && anyone(sim);

/** Single steps would hardly ever add up to a day's ten declines. */
function planSpree(sim, person) {
  sim.model.nextSpreeMs = sim.model.nowMs + 14 * DAY_MS;
  const plans = [];
  for (let nth = 0; nth < 13; nth++) {
    const turn = { ...sim, key: `${sim.key}-${nth}` };
    const topUp = { person, amountMinor: 500, atProvider: 'payable' };
    plans.push(planStart(turn, topUp));
    if (plans.at(-1).expected !== 'ok') {
      break;
    }
    // Some providers send the same webhook for a cancelled payment as for a declined one.
    if (sim.random.chance(0.25)) {
      plans.push(planCancel(turn, topUp));
    }
    plans.push(planWebhook(turn, topUp, DECLINE));
  }
  return inTurn(plans);
}

export const TOP_UP_STEPS = {
  'start a top-up': step(20, anyone, (sim, person) => {
    const { random } = sim;
    const amountMinor = random.chance(0.15)
      ? random.pick([499, 500, 500, 500, 50_000, 50_001])
      : random.between(500, 4000);
    const atProvider = random.chance(0.6) ? 'payable' : random.pick(['processing', 'paid', 'dead']);
    return planStart(sim, { person, amountMinor, atProvider });
  }),

  'send a webhook': step(20, aTopUp, (sim, topUp) =>
    planWebhook(
      sim,
      topUp,
      sim.random.pick([
        ...Array(14).fill({}),
        DECLINE,
        { status: 'failed' },
        { amountMinor: 49_999 },
        { currency: 'EUR' },
        { forged: true },
        { stale: true },
        { unknownIntent: true },
      ]),
    ),
  ),

  'cancel a top-up': step(3, aTopUp, planCancel),
  'check a top-up': step(2, aTopUp, payerAsks(rules.checkTopUp, checkTopUp)),
  'try card after card': step(1, aCardTester, planSpree),
};
