import { changeMerchant } from '../../../src/modules/account/index.ts';
import * as bank from '../../../src/modules/bank/index.ts';
import { payOwedByDebit } from '../../../src/modules/fees/debits.ts';
import { returnDebit, writeOffFees } from '../../../src/modules/fees/index.ts';
import { requestPayout } from '../../../src/modules/payouts/pay-out.ts';
import { checkRequest } from '../checks.ts';
import * as feeRules from '../model/fees.ts';
import * as rules from '../model/people.ts';
import {
  aMerchant,
  aMerchantEvenIfGone,
  anyoneEvenIfGone,
  aRecent,
  command,
  mostly,
  someoneWho,
  step,
} from './step.ts';

const OWN_ACCOUNT = { holder: 'Account Holder', account: '110000000 12345678' };

const aMerchantWho = fits => mostly(someoneWho(fits), aMerchant);
const aDebtor = aMerchantWho(person => person.unpaid?.length > 0);

const transfersOf = ({ db }, kind, { real: { walletId } }) =>
  db
    .selectFrom('bankTransfers')
    .select('id')
    .where(eb => eb.and({ kind, walletId }));

/** The nightly job makes debits too, so the model knows one only by its place in line. */
const findDebit = (ctx, { merchant, nth }) =>
  transfersOf(ctx, 'debit', merchant).orderBy('seq').offset(nth).executeTakeFirstOrThrow();

export const BANK_STEPS = {
  'link an account': step(4, aMerchantEvenIfGone, ({ ctx }, merchant) => ({
    expected: rules.link(merchant),
    act: () => bank.linkTestAccount(ctx, merchant.merchantId),
  })),

  'switch automatic debit': step(2, aMerchant, ({ random, ctx }, merchant) => {
    const autoDebit = random.chance(0.6);
    return {
      expected: feeRules.setAutoDebit(merchant, autoDebit),
      act: () => changeMerchant(ctx, merchant.real, merchant.merchantId, { autoDebit }),
    };
  }),

  'pay fees by debit': step(8, aDebtor, ({ model, ctx, key }, merchant) => ({
    expected: feeRules.payByDebit(model, merchant),
    repeatable: true,
    act: () => payOwedByDebit(ctx, merchant.real.walletId, key),
  })),

  'return a debit': step(1, aRecent('debits'), ({ model, ctx, ref }, debit) => ({
    expected: feeRules.returnDebit(model, debit),
    repeatable: true,
    act: async () => returnDebit(ctx, (await findDebit(ctx, debit)).id, ref),
  })),

  'allow debits again': step(
    2,
    aMerchantWho(person => person.debitsBlocked),
    ({ ctx }, merchant) => ({
      expected: rules.setFlag(merchant, 'debitsBlocked', false),
      act: () => bank.allowDebits(ctx, merchant.merchantId),
    }),
  ),

  'write fees off': step(2, aDebtor, ({ model, ctx, ref }, merchant) => ({
    expected: feeRules.writeOff(model, merchant),
    repeatable: true,
    act: async () => (await writeOffFees(ctx, merchant.merchantId, ref)) > 0,
  })),

  'request a payout': step(7, aMerchant, ({ model, ctx, key }, person) => {
    const payout = { person, account: person.account };
    return {
      expected: rules.requestPayout(model, payout),
      repeatable: true,
      async act() {
        payout.real = await requestPayout(ctx, person.real.walletId, key);
      },
    };
  }),

  'pay out a remainder': step(2, anyoneEvenIfGone, (sim, person) => {
    const { model, ctx } = sim;
    const payout = { person, account: OWN_ACCOUNT };
    return {
      expected: rules.payOutAll(model, payout),
      repeatable: true,
      async act() {
        const isPaid = await command(sim, 'payout', person.real.userId, OWN_ACCOUNT);
        payout.real = await transfersOf(ctx, 'payout', person)
          .orderBy('seq', 'desc')
          .limit(1)
          .executeTakeFirst();
        return isPaid;
      },
      check: () => checkRequest(ctx, model, person),
    };
  }),

  'return a payout': step(2, aRecent('payouts'), (sim, payout) => ({
    expected: rules.returnPayout(sim.model, payout),
    repeatable: true,
    act: () => command(sim, 'bank returned', payout.real.id),
    check: () => checkRequest(sim.ctx, sim.model, payout.person),
  })),

  'hold or release payouts': step(2, aMerchant, ({ random, ctx, ref }, merchant) => {
    const hold = random.chance(0.25);
    return {
      expected: rules.setFlag(merchant, 'payoutsHeld', hold),
      act: () => (hold ? bank.holdPayouts : bank.releasePayouts)(ctx, merchant.merchantId, ref),
    };
  }),
};
