import { deleteAccount } from '../../../src/modules/account/deletion.ts';
import { changeMerchant, chooseRole, setUpMerchant } from '../../../src/modules/account/index.ts';
import { signIn } from '../../../src/modules/identity/index.ts';
import { addMenuItem, changeMenuItem } from '../../../src/modules/merchants/menu.ts';
import { checkStatements } from '../checks/fees.ts';
import * as rules from '../model/people.ts';
import { aMerchant, anyone, inRole, step } from './step.ts';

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
    const { lat, lng } = person.town;
    const profile = { name: person.name, addressText: 'Market Square', lat, lng };
    person.merchantId = (await setUpMerchant(ctx, person.real, profile)).id;
    person.dishId = (await addMenuItem(ctx, person.real, person.merchantId, person.dish)).id;
  }
}

export const PEOPLE_STEPS = {
  join: step(30, aVacantRole, ({ model, random, ctx, key }, role) => {
    const member = random.chance(0.25) && random.pick(model.people);
    if (member) {
      const again = { role, displayName: member.name };
      return { expected: 'invalid_state', act: () => chooseRole(ctx, member.real.userId, again) };
    }
    const dish = { name: 'Tacos', priceMinor: 450, available: true };
    const person = { role, name: `${role} of ${key}`, town: random.pick(TOWNS), dish };
    return {
      expected: rules.join(model, person),
      act: () => enrol(ctx, person, `${key}@example.com`),
    };
  }),

  'open or close': step(8, aMerchant, (sim, merchant) => {
    const isOpen = sim.random.chance(0.92);
    const actor = sim.random.chance(0.1) ? aMerchant(sim) : merchant;
    return {
      expected: actor === merchant ? rules.setOpen(merchant, isOpen) : 'forbidden',
      act: () => changeMerchant(sim.ctx, actor.real, merchant.merchantId, { isOpen }),
    };
  }),

  'change a dish': step(3, aMerchant, ({ random, ctx }, merchant) => {
    const priceMinor = random.pick([0, 1, 99, 100, 450, 725, 1200, 1_000_001]);
    const changes = { priceMinor, available: random.chance(0.9) };
    const address = { id: merchant.merchantId, itemId: merchant.dishId };
    return {
      expected: rules.changeDish(merchant, changes),
      act: () => changeMenuItem(ctx, merchant.real, address, changes),
    };
  }),

  'delete an account': step(4, anyone, ({ model, ctx }, person) => ({
    expected: rules.deleteAccount(model, person),
    async act() {
      if (person.role === 'merchant' && person.deleted) {
        // It is the last chance to.
        await checkStatements(ctx, model, person);
      }
      await deleteAccount(ctx, person.real.userId);
    },
  })),
};
