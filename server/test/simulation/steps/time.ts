import { chargeFees } from '../model/fees.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../model/market.ts';
import { expireOrders } from '../model/orders.ts';
import { flagOverdue } from '../model/pickups.ts';
import { sendRefunds } from '../model/refunds.ts';
import { cancelOverdueTopUps } from '../model/topups.ts';
import { endTimes } from '../model/trading.ts';
import { setLine } from './provider.ts';
import { always, step } from './step.ts';

const idle = () => ({ expected: 'ok', act: async () => undefined });

export const runJobs = model =>
  [endTimes, chargeFees, cancelOverdueTopUps, sendRefunds, expireOrders, flagOverdue].forEach(job =>
    job(model),
  );

/** Moves the clock, plans what happens before the jobs notice, and then runs them. */
export function planWait({ model, ctx, jobs }, ms, planMeanwhile = idle) {
  const advance = () => ctx.sandboxClock.advance(ms);
  if (ms < 0) {
    return { expected: 'invalid_request', act: advance };
  }
  model.nowMs += ms;
  endTimes(model);
  const { expected, act, check } = planMeanwhile();
  runJobs(model);
  return { expected, act: () => advance().then(act).finally(jobs.runAll), check };
}

/** Waits until an instant or the millisecond before it, unless that has passed. */
export const planAround = (sim, atMs, planThen) =>
  planWait(sim, Math.max(0, atMs - sim.random.between(0, 1) - sim.model.nowMs), planThen);

/** Trouble with the provider tends to last, so that some refunds fail for a whole day. */
function changeLine({ model, random }) {
  const isUp = random.chance(model.line === 'up' ? 0.75 : 0.35);
  setLine(model, isUp ? 'up' : random.pick(['down', 'lossy']));
}

export const TIME_STEPS = {
  'let minutes pass': step(4, always, sim => {
    changeLine(sim);
    return planWait(sim, sim.random.pick([-1, 1, 2, 5, 5, 10, 10, 30]) * MINUTE_MS);
  }),

  'let nights pass': step(5, always, sim => {
    const { model, random } = sim;
    changeLine(sim);
    // In summer, that is.
    const toAustinMidnightMs = DAY_MS - ((model.nowMs - 5 * HOUR_MS) % DAY_MS);
    return planWait(
      sim,
      random.pick([
        -DAY_MS,
        12 * HOUR_MS,
        toAustinMidnightMs + 5 * MINUTE_MS - random.between(0, 1),
        random.between(8, 30) * HOUR_MS,
        random.between(1, 5) * DAY_MS,
      ]),
    );
  }),
};
