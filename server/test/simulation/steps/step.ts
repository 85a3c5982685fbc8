/**
 * A kind of step. `choose` picks its subject, if there is one yet. `plan` takes the step in the
 * model, and gives the `expected` outcome and an `act` that takes it in the real services. An act
 * that is `repeatable` is sometimes sent twice, and must then change nothing more.
 */
export const step = (weight, choose, plan) => ({ weight, choose, plan });

export const inRole = (people, role) => people.filter(person => person.role === role);

export const always = () => true;
export const anyone = ({ model, random }) => random.pick(model.people);
export const aConsumer = ({ model, random }) => random.pick(inRole(model.people, 'consumer'));
export const aMerchant = ({ model, random }) => random.pick(inRole(model.people, 'merchant'));

export const aMerchantEvenIfGone = ({ model, random }) =>
  random.recent(inRole(random.chance(0.05) ? model.departed : model.people, 'merchant'));

/** Mostly an unfinished order that the step fits, and now and then any recent one. */
export const anOrder =
  fits =>
  ({ model, random }) =>
    random.chance(0.15)
      ? random.recent(model.orders)
      : random.pick([...model.unfinishedOrders].filter(fits));

export const aRecent =
  records =>
  ({ model, random }) =>
    random.recent(model[records]);
