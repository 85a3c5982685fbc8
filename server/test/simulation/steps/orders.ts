import { refundOrder } from '../../../src/modules/disputes/index.ts';
import { accepting, rejecting } from '../../../src/modules/orders/answers.ts';
import { markCollected } from '../../../src/modules/orders/index.ts';
import { checkingCode } from '../../../src/modules/orders/pickup.ts';
import { placeOrder } from '../../../src/modules/orders/place.ts';
import { moveOrder } from '../../../src/modules/orders/transition.ts';
import * as rules from '../model/orders.ts';
import { aConsumer, aMerchantEvenIfGone, anOrder, aRecent, step } from './step.ts';

const MOVES = {
  cancelled: { move: 'cancel', by: 'consumer' },
  accepted: { move: 'accept', by: 'merchant', partFor: () => accepting({}) },
  rejected: { move: 'reject', by: 'merchant', partFor: () => rejecting({}) },
  ready: { move: 'ready', by: 'merchant' },
  collected: { move: 'collect', by: 'merchant', partFor: code => checkingCode({ code }) },
};

export function planMove({ model, ctx }, order, to, rightCode = true) {
  const { move, by, partFor } = MOVES[to];
  const { id, pickupCode } = order.real;
  const code = rightCode ? pickupCode : pickupCode.replace(/\d/, digit => 9 - digit);
  return {
    expected: rules.move(model, order, to, rightCode),
    repeatable: true,
    act: () => moveOrder(ctx, { by: order[by].real, id, move }, partFor?.(code)),
  };
}

const awaiting = to => anOrder(order => order.status === rules.statusBefore(to));
const moveStep = (weight, to) =>
  step(weight, awaiting(to), (sim, order) => planMove(sim, order, to));

function aCart(sim) {
  const [consumer, merchant] = [aConsumer(sim), aMerchantEvenIfGone(sim)];
  return consumer && merchant && { consumer, merchant, quantity: sim.random.between(1, 3) };
}

export const ORDER_STEPS = {
  'place an order': step(36, aCart, ({ model, random, ctx, key }, order) => {
    const { consumer, merchant, quantity } = order;
    order.expectedMinor = merchant.dish.priceMinor * quantity + Number(random.chance(0.04));
    order.oddsOfRightCode = random.pick([0.1, 0.9, 0.9, 0.9]);
    const request = {
      merchantId: merchant.merchantId,
      lines: [{ menuItemId: merchant.dishId, quantity }],
      expectedTotalMinor: order.expectedMinor,
    };
    return {
      expected: rules.place(model, order),
      repeatable: true,
      async act() {
        order.real = await placeOrder(ctx, { consumer: consumer.real, key, request });
      },
    };
  }),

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
    ({ model, ctx, ref }, order) => ({
      expected: rules.markCollected(model, order),
      repeatable: true,
      act: () => markCollected(ctx, order.real.id, ref),
    }),
  ),

  refund: step(5, aRecent('orders'), ({ model, random, ctx, ref }, order) => {
    const partMinor = random.pick([undefined, random.between(1, 900)]);
    return {
      expected: rules.refund(model, order, partMinor),
      repeatable: true,
      act: async () => (await refundOrder(ctx, order.real.id, ref, partMinor)).amountMinor > 0,
    };
  }),
};
