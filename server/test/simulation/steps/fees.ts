import { readStatement } from '../../../src/modules/earnings/statement.ts';
import { adoptFee, writeOffFees } from '../../../src/modules/fees/index.ts';
import { readOwnMerchant } from '../../../src/modules/merchants/index.ts';
import { checkRates, checkStatements } from '../checks/fees.ts';
import { dateOf, dayAt } from '../model/calendar.ts';
import { writeOff } from '../model/fees.ts';
import { changeFee, waive } from '../model/rates.ts';
import { monthAfter, monthAt } from '../model/statements.ts';
import { aDebtor, always, aMerchant, command, step } from './step.ts';

const trailLength = async ({ db }) =>
  (await db.selectFrom('operatorActions').select('doneAt').where('command', '=', 'serve').execute())
    .length;

/** A waiver that is running is often shortened, since long ones would leave few fees to charge. */
function planWaiver(sim, whose, { town, real }) {
  const { model, random } = sim;
  const all = whose === model;
  const today = dayAt(model.nowMs, town.timeZone);
  const daysAhead = whose.waivedThrough > today ? [-1, 0, 0, 1, 4] : [-1, 0, 1, 2, 5, 368];
  const lastDay = today + random.pick(daysAhead);
  return {
    expected: waive(model, whose, lastDay),
    repeatable: true,
    act: () =>
      command(sim, 'waive', all ? undefined : real.userId, { all, until: dateOf(lastDay) }),
  };
}

export const FEE_STEPS = {
  'change the fee': step(1, always, ({ model, random, ctx }) => {
    const feeMinor = random.pick([100, 100, 150, 250, 400]);
    return {
      expected: changeFee(model, feeMinor),
      repeatable: true,
      async act() {
        const before = await trailLength(ctx);
        await adoptFee(ctx, feeMinor);
        return (await trailLength(ctx)) > before;
      },
      check: () => checkRates(ctx, model),
    };
  }),

  'waive a merchant’s fees': step(2, aMerchant, (sim, merchant) =>
    planWaiver(sim, merchant, merchant),
  ),
  'waive all fees': step(1, aMerchant, (sim, merchant) => planWaiver(sim, sim.model, merchant)),

  'write fees off': step(2, aDebtor, ({ model, ctx, ref }, merchant) => ({
    expected: writeOff(model, merchant),
    repeatable: true,
    act: async () => (await writeOffFees(ctx, merchant.merchantId, ref)) > 0,
  })),

  'read a statement': step(2, aMerchant, ({ model, random, ctx }, merchant) => {
    const thisMonth = monthAt(model.nowMs, merchant);
    const month = random.chance(0.3) ? monthAfter(thisMonth) : thisMonth;
    return {
      expected: month === thisMonth ? 'ok' : 'invalid_request',
      act: async () => readStatement(ctx, await readOwnMerchant(ctx, merchant.real), month),
      check: () => checkStatements(ctx, model, merchant),
    };
  }),
};
