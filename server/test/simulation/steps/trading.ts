import assert from 'node:assert/strict';
import { routes } from '@vendor-wallet/contract';
import { changeMerchant } from '../../../src/modules/account/index.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../model/market.ts';
import * as rules from '../model/trading.ts';
import { aCartAt, planOrder } from './orders.ts';
import { PITCHES, pitchIn } from './pitches.ts';
import { aMerchant, bodyFor, someoneWho, step } from './step.ts';
import { planAround } from './time.ts';

const timeOf = atMs => atMs && new Date(atMs).toISOString();

const change = async ({ ctx }, actor, { merchantId }, body) =>
  changeMerchant(ctx, actor.real, merchantId, bodyFor(routes.updateMerchant, body));

const switchOf = ({ isOpen, openUntilMs, pausedUntilMs, prepMinutes }) => ({
  isOpen,
  openUntil: timeOf(openUntilMs),
  pausedUntil: timeOf(pausedUntilMs),
  prepMinutes,
});

const planTrading = (sim, merchant, changes) => ({
  expected: rules.changeTrading(sim.model, merchant, changes),
  repeatable: true,
  async act() {
    const shown = await change(sim, merchant, merchant, switchOf(changes));
    // A pause is not shown while fees stop orders anyway.
    const pausedUntilMs = merchant.feeStatus === 'active' ? merchant.pausedUntilMs : null;
    assert.deepEqual(shown, { ...shown, ...switchOf({ ...merchant, pausedUntilMs }) });
  },
});

function someTimes({ model: { nowMs }, random }) {
  const closingMs = random.pick([0, 5 * MINUTE_MS, HOUR_MS, 7 * DAY_MS, 7 * DAY_MS + 1]);
  const pauseMs = random.pick([-1, 10, 20, 30, 240, 241]) * MINUTE_MS;
  return random.pick([
    { isOpen: true, openUntilMs: nowMs + closingMs },
    { openUntilMs: nowMs + closingMs },
    { pausedUntilMs: nowMs + pauseMs },
    { pausedUntilMs: nowMs + pauseMs },
    { openUntilMs: null, pausedUntilMs: null },
    { prepMinutes: random.pick([0, 1, 15, 240, 241, null]) },
  ]);
}

const nextTimeOf = merchant => merchant.pausedUntilMs ?? merchant.openUntilMs;

function aCartAtAStallWithATime(sim) {
  const isSoon = merchant =>
    nextTimeOf(merchant) && nextTimeOf(merchant) < sim.model.nowMs + DAY_MS;
  return aCartAt(someoneWho(isSoon))(sim);
}

export const planStallMove = (sim, merchant, pitch) => ({
  expected: rules.moveStall(merchant, pitch),
  repeatable: true,
  act: () => change(sim, merchant, merchant, pitchIn(merchant.town, pitch)),
});

export const TRADING_STEPS = {
  'open or close': step(10, aMerchant, (sim, merchant) => {
    const isOpen = sim.random.chance(0.92);
    const actor = sim.random.chance(0.1) ? aMerchant(sim) : merchant;
    return actor === merchant
      ? planTrading(sim, merchant, { isOpen })
      : { expected: 'forbidden', act: () => change(sim, actor, merchant, { isOpen }) };
  }),

  'set a time': step(5, aMerchant, (sim, merchant) => planTrading(sim, merchant, someTimes(sim))),

  'order as that time comes': step(3, aCartAtAStallWithATime, (sim, order) =>
    planAround(sim, nextTimeOf(order.merchant), () => planOrder(sim, order)),
  ),

  'move a stall': step(2, aMerchant, (sim, merchant) =>
    planStallMove(sim, merchant, sim.random.pick([...PITCHES, { addressText: '', spot: 1 }])),
  ),
};
