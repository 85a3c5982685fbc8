import assert from 'node:assert/strict';
import { operate } from '../../../src/modules/operator/operate.ts';
import { Refusal } from '../../../src/platform/refusal.ts';

/**
 * A kind of step. `choose` picks its subject, if there is one yet. `plan` takes the step in the
 * model, and gives the `expected` outcome and an `act` that takes it in the real services. An act
 * that is `repeatable` is sometimes sent twice, and must then change nothing more. A `check`
 * compares what only that step's subject shows. Only `act` and `check` may read what the server
 * gave, such as an id, so that the model takes the same steps without one.
 */
export const step = (weight, choose, plan) => ({ weight, choose, plan });

const outcomeOf = act =>
  act().then(
    result => (result === false ? 'unchanged' : 'ok'),
    error => error.problem?.code ?? Promise.reject(error),
  );

/** An expected outcome without the model's remark. */
export const codeOf = expected => expected.split(':')[0];

export const carryOut = async ({ expected, act }) =>
  assert.equal(await outcomeOf(act), codeOf(expected));

/** Services take a body that its route has checked. */
export function bodyFor(route, body) {
  const { success, data } = route.body.safeParse(body);
  if (!success) {
    throw new Refusal('invalid_request');
  }
  return data;
}

/** Several plans as one, which has the outcome of the last. */
export const inTurn = plans => ({
  ...plans.at(-1),
  repeatable: false,
  async act() {
    for (const plan of plans.slice(0, -1)) {
      await carryOut(plan);
    }
    return plans.at(-1).act();
  },
});

/** Runs an operator's command, and gives whether it changed anything. */
export async function command({ ctx, key }, name, subject, options) {
  const request = { command: name, subject, by: 'simulation', reason: key, ...options };
  return (await operate(ctx, request, () => undefined)).report.outcome === 'done';
}

export const inRole = (people, role) => people.filter(person => person.role === role);

export const always = () => true;
export const anyone = ({ model, random }) => random.pick(model.people);
export const aConsumer = ({ model, random }) => random.pick(inRole(model.people, 'consumer'));
export const aMerchant = ({ model, random }) => random.pick(inRole(model.people, 'merchant'));

export const someoneWho =
  fits =>
  ({ model, random }) =>
    random.pick(model.people.filter(fits));

/** Mostly a subject that the step fits, and now and then one that it may not. */
export const mostly = (fitting, other) => sim => (sim.random.chance(0.2) ? other : fitting)(sim);

export const aMerchantWho = fits =>
  mostly(
    someoneWho(person => person.role === 'merchant' && fits(person)),
    aMerchant,
  );
export const aDebtor = aMerchantWho(({ unpaid }) => unpaid.length > 0);

export const anyoneEvenIfGone = sim => sim.random.pick([anyone, anyone, aRecent('departed')])(sim);

export const aMerchantEvenIfGone = ({ model, random }) =>
  random.recent(inRole(random.chance(0.05) ? model.departed : model.people, 'merchant'));

export const aRecent =
  records =>
  ({ model, random }) =>
    random.recent(model[records]);

export const anOrder = fits =>
  mostly(
    ({ model, random }) => random.pick([...model.unfinishedOrders].filter(fits)),
    aRecent('orders'),
  );
