/** The model's side of a simulation, which needs no server. */
import { newMarket } from './model/market.ts';
import { BANK_STEPS } from './steps/bank.ts';
import { CARD_STEPS } from './steps/cards.ts';
import { FEE_STEPS } from './steps/fees.ts';
import { ORDER_STEPS } from './steps/orders.ts';
import { PEOPLE_STEPS } from './steps/people.ts';
import { PICKUP_STEPS } from './steps/pickups.ts';
import { setLine } from './steps/provider.ts';
import { RACE_STEPS } from './steps/races.ts';
import { REFUND_REQUEST_STEPS } from './steps/refund-requests.ts';
import { REMOVAL_STEPS } from './steps/removals.ts';
import { RESTORE_STEPS } from './steps/restore.ts';
import { codeOf } from './steps/step.ts';
import { TIME_STEPS } from './steps/time.ts';
import { TOP_UP_STEPS } from './steps/topups.ts';
import { TRADING_STEPS } from './steps/trading.ts';

const STEPS = {
  ...PEOPLE_STEPS,
  ...TOP_UP_STEPS,
  ...CARD_STEPS,
  ...TRADING_STEPS,
  ...ORDER_STEPS,
  ...REMOVAL_STEPS,
  ...REFUND_REQUEST_STEPS,
  ...PICKUP_STEPS,
  ...RACE_STEPS,
  ...TIME_STEPS,
  ...FEE_STEPS,
  ...BANK_STEPS,
  ...RESTORE_STEPS,
};
const LOTS = Object.entries(STEPS).flatMap(([kind, { weight }]) => Array(weight).fill(kind));

/** `tally` counts how often each kind of step had each outcome. */
export function newWalk(nowMs) {
  const model = newMarket(nowMs);
  setLine(model, 'up');
  return { model, tally: Object.fromEntries(Object.keys(STEPS).map(kind => [kind, {}])), taken: 0 };
}

/** Takes the next step in the model, and gives the plan that takes it at the site. */
export function planStep(walk, random, site) {
  const { model, tally } = walk;
  let kind, subject;
  while (!subject) {
    kind = random.pick(LOTS);
    subject = STEPS[kind].choose({ model, random, taken: walk.taken });
  }
  const taken = ++walk.taken;
  const { ctx, jobs, url } = site.server;
  const names = { taken, key: `step-${taken}`, ref: `case:${taken}` };
  const plan = STEPS[kind].plan({ model, random, site, ctx, jobs, url, ...names }, subject);
  const { expected, repeatable } = plan;
  tally[kind][expected] = (tally[kind][expected] ?? 0) + 1;
  const isRepeated = repeatable && codeOf(expected) === 'ok' && random.chance(0.1);
  return { ...plan, kind, isRepeated };
}
