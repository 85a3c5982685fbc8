import assert from 'node:assert/strict';
import { routes } from '@vendor-wallet/contract';
import { KEY_USES } from '../../../src/modules/account/key-uses.ts';
import { withdrawKey } from '../../../src/modules/keys/index.ts';
import { readMenu } from '../../../src/modules/merchants/menu.ts';
import { removeItems } from '../../../src/modules/orders/remove-items.ts';
import { checkOrders } from '../checks/orders.ts';
import { quantityLeftOf } from '../model/orders.ts';
import * as rules from '../model/removals.ts';
import { anOrder, bodyFor, inTurn, step } from './step.ts';

/** A place that no order has. It is sent as a line of another order. */
const FOREIGN = -1;

const canLoseItems = ({ lines }) => lines.reduce((sum, line) => sum + quantityLeftOf(line), 0) > 1;

function fittingLines(random, order) {
  const inStock = order.lines
    .map((line, place) => ({ place, left: quantityLeftOf(line) }))
    .filter(line => line.left > 0);
  return (random.chance(0.2) ? inStock : [random.pick(inStock)]).map(({ place, left }) => ({
    place,
    quantity: random.pick([1, 1, left]),
    expectedLeft: random.pick([undefined, left]),
  }));
}

function someLines(random, order) {
  const lines = fittingLines(random, order);
  const [line] = lines;
  const spoilt = [
    [{ ...line, quantity: random.pick([0, -1, 1.5, 21]) }],
    random.pick([[], [line, line]]),
    [{ ...line, quantity: quantityLeftOf(order.lines[line.place]) + 1 }],
    [{ ...line, expectedLeft: 20 }],
    [line, { place: FOREIGN, quantity: 1 }],
  ];
  return random.chance(0.25) ? random.pick(spoilt) : lines;
}

function planRemoval({ model, ctx }, order, removal) {
  const { key, lines, soldOut } = removal;
  const { merchant } = order;
  const lineAt = place =>
    order.real.lines[place] ?? model.orders.find(other => other !== order)?.real.lines[0];
  const body = () => ({
    lines: lines.map(({ place, quantity, expectedLeft }) => ({
      lineId: lineAt(place)?.id ?? order.real.id,
      quantity,
      expectedQuantityLeft: expectedLeft,
    })),
    soldOut,
  });
  return {
    expected: rules.takeOff(model, order, removal),
    repeatable: true,
    async act() {
      const sent = { id: order.real.id, key, body: bodyFor(routes.removeItems, body()) };
      await removeItems(ctx, { by: merchant.real, ...sent });
    },
    async check() {
      await checkOrders(ctx, model, [order]);
      for (const { name, available } of await readMenu(ctx, merchant.merchantId)) {
        assert.equal(available, merchant.dishes.find(dish => dish.name === name).available, name);
      }
    },
  };
}

function planWithdrawal({ ctx }, merchant, key) {
  const { path } = routes.removeItems;
  return {
    expected: rules.withdrawKey(merchant, key),
    repeatable: true,
    async act() {
      const scoped = { walletId: merchant.real.walletId, path, key };
      return (await withdrawKey(ctx, scoped, KEY_USES[path])) === 'withdrawn';
    },
  };
}

export function planTakingOff(sim, order) {
  const { model, random, key } = sim;
  const removal = { key, lines: someLines(random, order), soldOut: random.chance(0.12) };
  model.phones.removals.push({ orderKey: order.key, removal });
  return planRemoval(sim, order, removal);
}

/** A phone may have sent it after the backup that the server has gone back to. */
function aSentRemoval({ model, random }) {
  const sent = random.recent(model.phones.removals);
  const order = sent && model.orders.findLast(({ key }) => key === sent.orderKey);
  return order && !order.merchant.deleted && { order, removal: sent.removal };
}

/** Its refund will go to what a reversal left owing. */
const anOrderOfSomeoneShort = ({ model, random }) =>
  random.pick(
    [...model.unfinishedOrders].filter(
      order => canLoseItems(order) && order.consumer.shortfalls.size > 0,
    ),
  );

export const REMOVAL_STEPS = {
  'take items off': step(
    14,
    sim => anOrderOfSomeoneShort(sim) ?? anOrder(canLoseItems)(sim),
    (sim, order) =>
      !order.merchant.deleted && sim.random.chance(0.1)
        ? inTurn([planWithdrawal(sim, order.merchant, sim.key), planTakingOff(sim, order)])
        : planTakingOff(sim, order),
  ),

  'send that again': step(3, aSentRemoval, (sim, { order, removal }) => {
    const soldOut = removal.soldOut !== sim.random.chance(0.3);
    return planRemoval(sim, order, { ...removal, soldOut });
  }),

  'withdraw its key': step(2, aSentRemoval, (sim, { order, removal }) =>
    planWithdrawal(sim, order.merchant, removal.key),
  ),
};
