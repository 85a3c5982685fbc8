import { refundOrder } from '../../../src/modules/disputes/index.ts';
import { accepting, rejecting } from '../../../src/modules/orders/answers.ts';
import { markCollected } from '../../../src/modules/orders/index.ts';
import { checkingCode } from '../../../src/modules/orders/pickup.ts';
import { placeOrder } from '../../../src/modules/orders/place.ts';
import { moveOrder } from '../../../src/modules/orders/transition.ts';
import { checkOrders } from '../checks/orders.ts';
import * as rules from '../model/orders.ts';
import { PITCHES } from './pitches.ts';
import { aConsumer, aMerchantEvenIfGone, anOrder, aRecent, step } from './step.ts';

const MOVES = {
  cancelled: { move: 'cancel', by: 'consumer' },
  accepted: { move: 'accept', by: 'merchant', partFor: accepting },
  rejected: { move: 'reject', by: 'merchant', partFor: rejecting },
  ready: { move: 'ready', by: 'merchant' },
  collected: { move: 'collect', by: 'merchant', partFor: checkingCode },
};

/** The plan of an act on one order, which is safe to repeat and takes the order's id. */
export const onOrder = ({ model, ctx }, order, expected, act) => ({
  expected,
  repeatable: true,
  act: () => act(order.real.id),
  check: () => checkOrders(ctx, model, [order]),
});

export function planMove(sim, order, to, rightCode = true) {
  const { move, by, partFor } = MOVES[to];
  const readyInMinutes = sim.random.pick([undefined, 10]);
  const expected = rules.move(sim.model, order, to, { rightCode, readyInMinutes });
  return onOrder(sim, order, expected, id => {
    const { pickupCode } = order.real;
    const code = rightCode ? pickupCode : pickupCode.replace(/\d/, digit => 9 - digit);
    return moveOrder(
      sim.ctx,
      { by: order[by].real, id, move },
      partFor?.({ code, readyInMinutes }),
    );
  });
}

export const planMarkingCollected = (sim, order) =>
  onOrder(sim, order, rules.markCollected(sim.model, order), id =>
    markCollected(sim.ctx, id, sim.ref),
  );

export function planRefund(sim, order) {
  const { model, random, ctx, ref } = sim;
  const partMinor = random.pick([undefined, random.between(1, 900)]);
  const act = async id => (await refundOrder(ctx, id, ref, partMinor)).amountMinor > 0;
  return onOrder(sim, order, rules.refund(model, order, partMinor), act);
}

const awaiting = to => anOrder(order => order.status === rules.statusBefore(to));
const moveStep = (weight, to) =>
  step(weight, awaiting(to), (sim, order) => planMove(sim, order, to));

export const aCartAt = aStall => sim => {
  const { random } = sim;
  const [consumer, merchant] = [aConsumer(sim), aStall(sim)];
  if (consumer && merchant) {
    const dishes = random.chance(0.5) ? merchant.dishes : [random.pick(merchant.dishes)];
    const lines = dishes.map(dish => ({ dish, quantity: random.between(1, 3) }));
    return { consumer, merchant, lines };
  }
};

export function planOrder({ model, random, ctx, key }, order) {
  const { consumer, merchant, lines } = order;
  const seen = random.chance(0.1) ? random.pick(PITCHES) : random.pick([merchant.pitch, null]);
  order.key = key;
  order.expectedMinor = rules.priceOf(lines) + Number(random.chance(0.04));
  order.expectedAddress = seen?.addressText;
  order.oddsOfRightCode = random.pick([0.1, 0.9, 0.9, 0.9]);
  const request = {
    merchantId: merchant.merchantId,
    lines: lines.map(({ dish, quantity }) => ({ menuItemId: dish.id, quantity })),
    expectedTotalMinor: order.expectedMinor,
    expectedPickupAddress: order.expectedAddress,
  };
  return {
    expected: rules.place(model, order),
    repeatable: true,
    async act() {
      order.real = await placeOrder(ctx, { consumer: consumer.real, key, request });
    },
  };
}

export const ORDER_STEPS = {
  'place an order': step(44, aCartAt(aMerchantEvenIfGone), planOrder),

  cancel: moveStep(3, 'cancelled'),
  reject: moveStep(3, 'rejected'),
  accept: moveStep(24, 'accepted'),
  'mark ready': moveStep(20, 'ready'),
  'enter a code': step(30, awaiting('collected'), (sim, order) =>
    planMove(sim, order, 'collected', sim.random.chance(order.oddsOfRightCode)),
  ),

  'mark collected': step(
    3,
    anOrder(order => order.status !== 'placed'),
    planMarkingCollected,
  ),

  refund: step(
    5,
    sim => aRecent(sim.random.pick(['orders', 'orders', 'askedOrders']))(sim),
    planRefund,
  ),
};
