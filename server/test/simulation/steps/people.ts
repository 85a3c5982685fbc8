import { deleteAccount } from '../../../src/modules/account/deletion.ts';
import { chooseRole, setUpMerchant } from '../../../src/modules/account/index.ts';
import { signIn } from '../../../src/modules/identity/index.ts';
import { addMenuItem, changeMenuItem } from '../../../src/modules/merchants/menu.ts';
import { checkStatements } from '../checks/fees.ts';
import { checkOrders } from '../checks/orders.ts';
import * as rules from '../model/people.ts';
import { askedMinorOf, ordersAwaitingRefundOf } from '../model/refund-requests.ts';
import { PITCHES, pitchIn } from './pitches.ts';
import { aMerchant, anyone, inRole, someoneWho, step } from './step.ts';

// Few, so that each of them meets every kind of trouble.
const HEADCOUNT = { consumer: 5, merchant: 5 };

// Each spring Havana and Santiago skip 00:05, and each autumn Havana has it twice.
const TOWNS = [
  { timeZone: 'America/Chicago', lat: 30.27, lng: -97.74 },
  { timeZone: 'America/Havana', lat: 23.11, lng: -82.37 },
  { timeZone: 'America/Santiago', lat: -33.45, lng: -70.67 },
  { timeZone: 'Asia/Kathmandu', lat: 27.71, lng: 85.32 },
  { timeZone: 'Pacific/Auckland', lat: -36.85, lng: 174.76 },
];

const aVacantRole = ({ model }) =>
  Object.keys(HEADCOUNT).find(role => inRole(model.people, role).length < HEADCOUNT[role]);

async function enrol(ctx, person, email) {
  const { user } = await signIn(ctx, email);
  person.real = await chooseRole(ctx, user.id, { role: person.role, displayName: person.name });
  if (person.role === 'merchant') {
    const profile = { name: person.name, ...pitchIn(person.town, person.pitch) };
    person.merchantId = (await setUpMerchant(ctx, person.real, profile)).id;
    for (const dish of person.dishes) {
      dish.id = (await addMenuItem(ctx, person.real, person.merchantId, dish)).id;
    }
  }
}

/** Mostly one who has only a refund request left, if there is one. */
function aLeaver(sim) {
  const isAsked = person => person.balanceMinor === 0 && askedMinorOf(sim.model, person) > 0;
  return (sim.random.chance(0.7) && someoneWho(isAsked)(sim)) || anyone(sim);
}

export const PEOPLE_STEPS = {
  join: step(30, aVacantRole, ({ model, random, ctx, key }, role) => {
    const member = random.chance(0.25) && random.pick(model.people);
    if (member) {
      const again = { role, displayName: member.name };
      return { expected: 'invalid_state', act: () => chooseRole(ctx, member.real.userId, again) };
    }
    const dishes = [
      { name: 'Tacos', priceMinor: 450, available: true },
      { name: 'Tea', priceMinor: 135, available: true },
    ];
    const town = random.pick(TOWNS);
    const person = { role, name: `${role} of ${key}`, town, pitch: PITCHES[0], dishes };
    return {
      expected: rules.join(model, person),
      act: () => enrol(ctx, person, `${key}@example.com`),
    };
  }),

  'change a dish': step(5, aMerchant, ({ random, ctx }, merchant) => {
    const dish =
      merchant.dishes.find(({ available }) => !available) ?? random.pick(merchant.dishes);
    const priceMinor = random.pick([0, 1, 99, 100, 450, 725, 1200, 1_000_001]);
    const changes = { priceMinor, available: random.chance(0.9) };
    const address = { id: merchant.merchantId, itemId: dish.id };
    return {
      expected: rules.changeDish(dish, changes),
      act: () => changeMenuItem(ctx, merchant.real, address, changes),
    };
  }),

  'delete an account': step(4, aLeaver, ({ model, random, ctx }, person) => {
    const asked = ordersAwaitingRefundOf(model, person);
    const askedMinor = askedMinorOf(model, person);
    const agreedMinor = random.pick([undefined, askedMinor + 1, askedMinor, askedMinor]);
    return {
      expected: rules.deleteAccount(model, person, agreedMinor),
      async act() {
        if (person.role === 'merchant' && person.deleted) {
          // It is the last chance to.
          await checkStatements(ctx, model, person);
        }
        await deleteAccount(ctx, person.real.userId, agreedMinor);
      },
      check: () => checkOrders(ctx, model, asked),
    };
  }),
};
