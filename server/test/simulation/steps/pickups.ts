import { routes } from '@vendor-wallet/contract';
import { setEstimate } from '../../../src/modules/orders/estimate.ts';
import { movePickup } from '../../../src/modules/orders/move-pickup.ts';
import { markNoShow } from '../../../src/modules/orders/no-show.ts';
import { checkOrders } from '../checks/orders.ts';
import * as rules from '../model/pickups.ts';
import { onOrder } from './orders.ts';
import { PITCHES, pitchIn } from './pitches.ts';
import { always, anOrder, bodyFor, command, inTurn, step } from './step.ts';
import { planAround } from './time.ts';
import { planStallMove } from './trading.ts';

const planNoShow = (sim, order) =>
  onOrder(sim, order, rules.markNoShow(sim.model, order), id =>
    markNoShow(sim.ctx, { by: order.merchant.real, id }),
  );

function planPickupMove(sim, order) {
  const { random, model, ctx } = sim;
  const { merchant } = order;
  const seen = random.pick([undefined, merchant.pitch, random.pick(PITCHES)]);
  const body = { expectedPitch: seen && pitchIn(merchant.town, seen) };
  return onOrder(sim, order, rules.movePickup(model, order, seen), id =>
    movePickup(ctx, { by: merchant.real, id, body }),
  );
}

const aNoShow = ({ model, random }) =>
  random.pick([...model.unfinishedOrders].filter(({ noShowMs }) => noShowMs));

export const PICKUP_STEPS = {
  'change an estimate': step(
    2,
    anOrder(order => order.status === 'accepted'),
    (sim, order) => {
      const readyInMinutes = sim.random.pick([-5, 0, 5, 10, 20, 240, 241]);
      return onOrder(sim, order, rules.setEstimate(sim.model, order, readyInMinutes), async id => {
        const body = bodyFor(routes.setEstimate, { readyInMinutes });
        await setEstimate(sim.ctx, { by: order.merchant.real, id, body });
      });
    },
  ),

  'move a pickup': step(
    5,
    sim => aNoShow(sim) ?? anOrder(always)(sim),
    (sim, order) =>
      !order.merchant.deleted && sim.random.chance(0.7)
        ? inTurn([
            planStallMove(sim, order.merchant, sim.random.pick(PITCHES)),
            planPickupMove(sim, order),
          ])
        : planPickupMove(sim, order),
  ),

  'note a no-show': step(
    3,
    anOrder(order => order.status === 'ready'),
    (sim, order) =>
      order.status === 'ready' && sim.random.chance(0.4)
        ? planAround(sim, rules.noShowFromMs(order), () => planNoShow(sim, order))
        : planNoShow(sim, order),
  ),

  'collect --overdue': step(2, always, sim => {
    const orders = [...sim.model.unfinishedOrders];
    return {
      expected: rules.collectOverdue(sim.model),
      repeatable: true,
      act: () => command(sim, 'collect', undefined, { overdue: true }),
      check: () => checkOrders(sim.ctx, sim.model, orders),
    };
  }),
};
