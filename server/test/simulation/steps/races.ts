/** Two changes of one order at once. The winner is set beforehand, so a seed still repeats itself. */
import { sql } from 'kysely';
import { transact } from '../../../src/platform/context.ts';
import { MINUTE_MS } from '../model/market.ts';
import { isAwaitingRefund } from '../model/orders.ts';
import { planMarkingCollected, planMove, planRefund } from './orders.ts';
import { planDecline, planRequest, setApproval } from './refund-requests.ts';
import { planTakingOff } from './removals.ts';
import { anOrder, carryOut, codeOf, inTurn, step } from './step.ts';
import { planAround } from './time.ts';

const moveTo = to => (sim, order) => planMove(sim, order, to);
const askAs = by => (sim, order) => planRequest(sim, order, by);

const ANSWERS = [
  planTakingOff,
  planTakingOff,
  ...['accepted', 'cancelled', 'rejected'].map(moveTo),
];
const ENDINGS = [planTakingOff, planTakingOff, planRefund, planMarkingCollected, askAs('merchant')];
const RIVALS = {
  placed: ANSWERS,
  accepted: [...ENDINGS, askAs('consumer'), moveTo('ready')],
  ready: [...ENDINGS, askAs('consumer'), moveTo('collected'), moveTo('collected')],
};

const anUnfinishedOrder = ({ model, random }) => random.pick([...model.unfinishedOrders]);

async function isAnyoneWaiting({ db }) {
  const { rows } = await sql`select from pg_stat_activity
    where wait_event_type = 'Lock' and datname = current_database()`.execute(db);
  return rows.length > 0;
}

/** The winner commits only once the loser has run into its locks, or has got past them. */
async function race(ctx, winnerCtx, winner, loser) {
  let losing;
  await transact(ctx, async tx => {
    Object.assign(winnerCtx, tx);
    await carryOut(winner);
    let isOver = false;
    losing = loser.act().finally(() => (isOver = true));
    losing.catch(() => undefined);
    while (!isOver && !(await isAnyoneWaiting(ctx)));
  });
  return losing;
}

function planRace(sim, order) {
  const { random, ctx, key, ref } = sim;
  const rivals = [...RIVALS[order.status], ...(isAwaitingRefund(order) ? [planDecline] : [])];
  const winnerCtx = { ...ctx };
  setApproval(sim);
  const first = { ...sim, ctx: winnerCtx, key: `${key}-first`, ref: `${ref}-first` };
  const winner = random.pick(rivals)(first, order);
  const loser = random.pick(rivals)(sim, order);
  const oneByOne = { ...inTurn([winner, loser]), expected: codeOf(loser.expected) };
  // A refusal leaves no lock to run into.
  if (codeOf(winner.expected) !== 'ok') {
    return oneByOne;
  }
  return {
    ...oneByOne,
    expected: `${oneByOne.expected}: overlapped`,
    // PGlite has one connection.
    act: ctx.settings.databaseUrl ? () => race(ctx, winnerCtx, winner, loser) : oneByOne.act,
  };
}

export const RACE_STEPS = {
  'race for an order': step(8, anUnfinishedOrder, planRace),

  'answer at the deadline': step(
    3,
    anOrder(order => order.status === 'placed'),
    (sim, order) =>
      planAround(sim, order.placedMs + 10 * MINUTE_MS, () => {
        const answer = sim.random.pick(ANSWERS)(sim, order);
        return { ...answer, expected: codeOf(answer.expected) };
      }),
  ),
};
