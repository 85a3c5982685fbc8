/** Takes random steps through the real services and through the model, and compares the two. */
import { checkNewTransfers } from './checks/bank.ts';
import { checkBooks, checkPeople, checkProvider } from './checks/books.ts';
import { seededRandom } from './random.ts';
import { carryOut } from './steps/step.ts';
import { newWalk, planStep } from './walk.ts';

export function simulationOn(site) {
  const now = () => site.server.ctx.clock.now();
  const walk = newWalk(now().getTime());
  const { model, tally } = walk;

  async function take({ expected, act, isRepeated, check }) {
    await carryOut({ expected, act });
    if (isRepeated) {
      await act();
    }
    await checkPeople(site.server.ctx, [...model.people, ...model.departed.slice(-3)]);
    await checkNewTransfers(site.server.ctx, model);
    checkProvider(model.refunds.slice(-20).map(({ topUp }) => topUp));
    await check?.();
  }

  /** The steps follow from the seed and from those before them. */
  async function run(seed, count) {
    const random = seededRandom(seed, walk.taken);
    for (let step = 0; step < count; step++) {
      const plan = planStep(walk, random, site);
      const where = `Seed ${seed}, step ${walk.taken} (${plan.kind})`;
      await take(plan).catch(cause => {
        throw new Error(`${where} at ${now().toISOString()}: ${cause.message}`, { cause });
      });
    }
  }

  return { model, tally, run, checkBooks: () => checkBooks(site.server.ctx, model) };
}
