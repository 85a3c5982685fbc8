import { routes } from '@vendor-wallet/contract';
import { requestOrderRefund } from '../../../src/modules/disputes/order-requests.ts';
import { checkOrders } from '../checks/orders.ts';
import { amountLeftOf } from '../model/orders.ts';
import * as rules from '../model/refund-requests.ts';
import { onOrder } from './orders.ts';
import { always, anOrder, aRecent, bodyFor, command, mostly, step } from './step.ts';

/** `GRANT_REFUND_REQUESTS`, as if the server had been started anew. */
export function setApproval({ model, random, ctx }) {
  model.hasStandingApproval = random.chance(0.35);
  ctx.settings.grantRefundRequests = model.hasStandingApproval;
}

function planSending(sim, order, asked) {
  const { by, key, partMinor: amountMinor, reason, expectedCollected } = asked;
  return onOrder(sim, order, rules.requestRefund(sim.model, order, asked), async id => {
    const body = bodyFor(routes.requestOrderRefund, { amountMinor, reason, expectedCollected });
    await requestOrderRefund(sim.ctx, { by: order[by].real, id, key, body });
  });
}

export function planRequest(sim, order, by) {
  const { random, key } = sim;
  const isCollected = order.status === 'collected';
  const leftMinor = amountLeftOf(order);
  const parts = [0, 1, random.between(1, leftMinor), leftMinor, leftMinor + 1];
  return planSending(sim, order, {
    by,
    key: random.pick([key, undefined]),
    partMinor: random.chance(isCollected ? 0.6 : 0.2) ? random.pick(parts) : undefined,
    reason: random.pick([undefined, 'Sorry']),
    expectedCollected: random.chance(0.1) ? !isCollected : random.pick([undefined, isCollected]),
  });
}

const caseOf = ({ db }, orderId) =>
  db
    .selectFrom('cases')
    .select('id')
    .where(eb => eb.and({ orderId, kind: 'order_refund' }))
    .orderBy('id', 'desc')
    .executeTakeFirstOrThrow();

export const planDecline = (sim, order) =>
  onOrder(sim, order, rules.declineRequest(sim.model, order), async id =>
    command(sim, 'resolve', String((await caseOf(sim.ctx, id)).id)),
  );

const askedBy = (weight, by, choose) =>
  step(
    weight,
    sim => {
      const order = choose(sim);
      return !order?.[by].deleted && order;
    },
    (sim, order) => {
      setApproval(sim);
      return planRequest(sim, order, by);
    },
  );

const aSale = ({ model, random }) =>
  random.recent(model.orders.slice(-40).filter(({ status }) => status === 'collected'));

function aSentRequest({ model, random }) {
  const request = random.recent(model.askedOrders)?.requests.at(-1);
  return request && !request.order[request.by].deleted && request;
}

const anOrderAwaitingRefund = ({ model, random }) => random.pick(rules.ordersAwaitingRefund(model));

export const REFUND_REQUEST_STEPS = {
  'ask as the merchant': askedBy(9, 'merchant', sim =>
    sim.random.pick([aSale, anOrder(order => order.status !== 'placed')])(sim),
  ),
  'turn an order down': askedBy(4, 'consumer', anOrder(rules.mayTurnDown)),

  'ask for that again': step(2, aSentRequest, (sim, { order, ...request }) => {
    const { by, key, partMinor } = request;
    const reason = sim.random.chance(0.3) ? 'On second thought' : request.reason;
    setApproval(sim);
    return planSending(sim, order, { by, key, partMinor, reason });
  }),

  'decline a request': step(3, mostly(anOrderAwaitingRefund, aRecent('askedOrders')), planDecline),

  'refund --requested': step(2, always, sim => {
    const orders = rules.ordersAwaitingRefund(sim.model);
    return {
      expected: rules.grantRequests(sim.model),
      repeatable: true,
      act: () => command(sim, 'refund', undefined, { requested: true }),
      check: () => checkOrders(sim.ctx, sim.model, orders),
    };
  }),
};
