/** Takes random steps through the real services and through the model, and compares the two. */
import { checkNewTransfers } from './checks/bank.ts';
import { checkBooks, checkPeople, checkProvider } from './checks/books.ts';
import { newMarket } from './model/market.ts';
import { seededRandom } from './random.ts';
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
import { carryOut, codeOf } from './steps/step.ts';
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

/** Their refusals are of files and databases, which the model knows nothing of. */
const NEVER_REFUSED = ['back up', 'restore'];

export function simulationOn(site, seed) {
  const now = () => site.server.ctx.clock.now();
  const model = newMarket(now().getTime());
  const random = seededRandom(seed);
  /** How often each kind of step had each outcome. */
  const tally = Object.fromEntries(Object.keys(STEPS).map(kind => [kind, {}]));
  let taken = 0;
  setLine(model, 'up');

  async function take(kind, subject) {
    const { ctx, jobs, url } = site.server;
    const names = { taken, key: `step-${taken}`, ref: `case:${taken}` };
    const sim = { model, random, site, ctx, jobs, url, ...names };
    const { expected, act, repeatable, check } = STEPS[kind].plan(sim, subject);
    await carryOut({ expected, act });
    if (repeatable && codeOf(expected) === 'ok' && random.chance(0.1)) {
      await act();
    }
    await checkPeople(site.server.ctx, [...model.people, ...model.departed.slice(-3)]);
    await checkNewTransfers(site.server.ctx, model);
    checkProvider(model.refunds.slice(-20).map(({ topUp }) => topUp));
    await check?.();
    tally[kind][expected] = (tally[kind][expected] ?? 0) + 1;
  }

  async function run(count) {
    const last = taken + count;
    while (taken < last) {
      const kind = random.pick(LOTS);
      const subject = STEPS[kind].choose({ model, random, taken });
      if (subject) {
        const where = `Seed ${seed}, step ${++taken} (${kind})`;
        await take(kind, subject).catch(cause => {
          throw new Error(`${where} at ${now().toISOString()}: ${cause.message}`, {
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
    checkBooks: () => checkBooks(site.server.ctx, model),
    /** The kinds of step that have yet to both succeed and be turned down. */
    oneSided: () =>
      Object.keys(tally).filter(kind => {
        const codes = new Set(Object.keys(tally[kind]).map(codeOf));
        return !codes.has('ok') || codes.size < (NEVER_REFUSED.includes(kind) ? 1 : 2);
      }),
  };
}
