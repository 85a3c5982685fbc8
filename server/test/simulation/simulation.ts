/** Takes random steps through the real services and through the model, and compares the two. */
import { fileURLToPath } from 'node:url';
import { checkBooks, checkPeople, checkProvider } from './checks.ts';
import { newMarket } from './model/market.ts';
import { seededRandom } from './random.ts';
import { BANK_STEPS } from './steps/bank.ts';
import { CARD_STEPS } from './steps/cards.ts';
import { ORDER_STEPS } from './steps/orders.ts';
import { PEOPLE_STEPS } from './steps/people.ts';
import { setLine } from './steps/provider.ts';
import { carryOut } from './steps/step.ts';
import { TIME_STEPS } from './steps/time.ts';
import { TOP_UP_STEPS } from './steps/topups.ts';

const STEPS = {
  ...PEOPLE_STEPS,
  ...TOP_UP_STEPS,
  ...CARD_STEPS,
  ...ORDER_STEPS,
  ...TIME_STEPS,
  ...BANK_STEPS,
};
const LOTS = Object.entries(STEPS).flatMap(([kind, { weight }]) => Array(weight).fill(kind));

/** The server that a simulation needs: real time stopped at `at`, and these settings. */
export const SETUP = {
  at: '2030-03-01T12:00:00.000Z',
  env: {
    PAYMENT_GATEWAY: fileURLToPath(new URL('gateway.mjs', import.meta.url)),
    // Each time that the provider does not answer would be logged as an error.
    LOG_LEVEL: 'silent',
    PORT: '0',
    RATE_LIMITS: 'off',
  },
};

export function simulationOn({ ctx, jobs, url }, seed) {
  const model = newMarket(ctx.clock.now().getTime());
  const random = seededRandom(seed);
  /** How often each kind of step had each outcome. */
  const tally = Object.fromEntries(Object.keys(STEPS).map(kind => [kind, {}]));
  let taken = 0;
  setLine(model, 'up');

  async function take(kind, subject) {
    const sim = { model, random, ctx, jobs, url, key: `step-${taken}`, ref: `case:${taken}` };
    const { expected, act, repeatable, check } = STEPS[kind].plan(sim, subject);
    await carryOut({ expected, act });
    if (repeatable && expected === 'ok' && random.chance(0.1)) {
      await act();
    }
    await checkPeople(ctx, [...model.people, ...model.departed.slice(-3)]);
    checkProvider(model.refunds.slice(-20).map(({ topUp }) => topUp));
    await check?.();
    tally[kind][expected] = (tally[kind][expected] ?? 0) + 1;
  }

  async function run(count) {
    const last = taken + count;
    while (taken < last) {
      const kind = random.pick(LOTS);
      const subject = STEPS[kind].choose({ model, random });
      if (subject) {
        const where = `Seed ${seed}, step ${++taken} (${kind})`;
        await take(kind, subject).catch(cause => {
          throw new Error(`${where} at ${ctx.clock.now().toISOString()}: ${cause.message}`, {
            cause,
          });
        });
      }
    }
  }

  return {
    model,
    tally,
    run,
    checkBooks: () => checkBooks(ctx, model),
    /** The kinds of step that have yet to both succeed and be turned down. */
    oneSided: () =>
      Object.keys(tally).filter(kind => !tally[kind].ok || Object.keys(tally[kind]).length < 2),
  };
}
