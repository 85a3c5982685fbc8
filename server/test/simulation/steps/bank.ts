import { changeMerchant } from '../../../src/modules/account/index.ts';
import { removeAccount } from '../../../src/modules/bank/consent.ts';
import * as bank from '../../../src/modules/bank/index.ts';
import { payOwedByDebit } from '../../../src/modules/fees/index.ts';
import { requestPayout } from '../../../src/modules/payouts/pay-out.ts';
import { READERS, referenceOf } from '../bank-files.ts';
import { checkFile, checkTransfers } from '../checks/bank.ts';
import { checkRequest } from '../checks/books.ts';
import { link, setAutoDebit, unlink } from '../model/accounts.ts';
import { payByDebit } from '../model/fees.ts';
import { setFlag } from '../model/people.ts';
import { cancel, undo } from '../model/returns.ts';
import * as rules from '../model/transfers.ts';
import {
  aDebtor,
  always,
  aMerchant,
  aMerchantEvenIfGone,
  aMerchantWho,
  anyoneEvenIfGone,
  aRecent,
  command,
  mostly,
  step,
} from './step.ts';

const OWN_ACCOUNT = { holder: 'Account Holder', account: '110000000 12345678' };

const aTransferThat = fits =>
  mostly(({ model, random }) => random.recent(model.transfers.filter(fits)), aRecent('transfers'));
const exported = kind => transfer => transfer.kind === kind && transfer.batch;

const undoing = (name, rule) => (sim, transfer) => ({
  expected: rule(sim.model, transfer),
  repeatable: true,
  act: () => command(sim, name, referenceOf(transfer)),
  async check() {
    await checkTransfers(sim.ctx, [transfer]);
    await checkRequest(sim.ctx, sim.model, transfer.person);
  },
});
const planReturn = undoing('bank returned', (model, transfer) => undo(model, transfer, 'returned'));

export const BANK_STEPS = {
  'link an account': step(
    6,
    sim => sim.random.pick([aMerchantEvenIfGone, aMerchantWho(({ account }) => !account)])(sim),
    ({ ctx }, merchant) => {
      const account = { digits: '6789', isOnRecord: true };
      return {
        expected: link(merchant, account),
        async act() {
          account.id = await bank.linkTestAccount(ctx, merchant.merchantId);
        },
      };
    },
  ),

  'remove an account': step(1, aMerchant, ({ model, random, ctx }, merchant) => {
    const anEarlierOne = random.recent(
      model.transfers.filter(({ account }) => account.isOnRecord),
    )?.account;
    const account = (random.chance(0.3) && anEarlierOne) || merchant.account;
    return {
      expected: unlink(merchant, account),
      repeatable: true,
      async act() {
        const count = async () => (await bank.linkedAccounts(ctx, [merchant.merchantId])).length;
        const before = await count();
        await removeAccount(ctx, merchant.real.userId, account?.id);
        return (await count()) < before;
      },
    };
  }),

  'switch automatic debit': step(5, aMerchant, ({ model, random, ctx }, merchant) => {
    const autoDebit = random.chance(0.75);
    return {
      expected: setAutoDebit(model, merchant, autoDebit),
      repeatable: true,
      act: () => changeMerchant(ctx, merchant.real, merchant.merchantId, { autoDebit }),
    };
  }),

  'pay fees by debit': step(8, aDebtor, ({ model, ctx, key }, merchant) => ({
    expected: payByDebit(model, merchant),
    repeatable: true,
    act: () => payOwedByDebit(ctx, merchant.real.walletId, key),
  })),

  'allow debits again': step(
    3,
    aMerchantWho(merchant => merchant.debitsBlocked),
    ({ ctx }, merchant) => ({
      expected: setFlag(merchant, 'debitsBlocked', false),
      act: () => bank.allowDebits(ctx, merchant.merchantId),
    }),
  ),

  'request a payout': step(8, aMerchant, ({ model, random, ctx, key }, merchant) => {
    const autoDebit = random.chance(0.5);
    return {
      expected: rules.requestPayout(model, merchant, autoDebit),
      repeatable: true,
      act: () => requestPayout(ctx, merchant.real.walletId, key, { autoDebit }),
    };
  }),

  'pay out a remainder': step(2, anyoneEvenIfGone, (sim, person) => ({
    expected: rules.payOutAll(sim.model, person, { digits: '5678' }, { byOperator: true }),
    repeatable: true,
    act: () => command(sim, 'payout', person.real.userId, OWN_ACCOUNT),
    check: () => checkRequest(sim.ctx, sim.model, person),
  })),

  'hold or release payouts': step(2, aMerchant, ({ random, ctx, ref }, merchant) => {
    const hold = random.chance(0.25);
    return {
      expected: setFlag(merchant, 'payoutsHeld', hold),
      act: () => (hold ? bank.holdPayouts : bank.releasePayouts)(ctx, merchant.merchantId, ref),
    };
  }),

  'export a batch': step(5, always, sim => {
    const { model, random, site, key } = sim;
    const format = random.pick(Object.keys(READERS));
    const file = site.fileNamed(`${key}.${format}`);
    const expected = rules.exportBatch(model);
    const written = expected === 'ok' && Object.assign(model.bank.files.at(-1), { file, format });
    return {
      expected,
      act: () => command(sim, 'bank export', undefined, { file, format }),
      check: () => written && checkFile(written),
    };
  }),

  'confirm a batch': step(
    8,
    ({ model, random }) => model.lastBatch.number + Number(random.chance(0.1)),
    (sim, batch) => {
      const { model, ctx } = sim;
      const lines = model.transfers.filter(transfer => transfer.batch === batch);
      return {
        expected: rules.confirmBatch(model, batch),
        repeatable: true,
        act: () => command(sim, 'bank confirm', String(batch)),
        check: () => checkTransfers(ctx, lines),
      };
    },
  ),

  'return a debit': step(1, aTransferThat(exported('debit')), planReturn),
  'return a payout': step(2, aTransferThat(exported('payout')), planReturn),
  'cancel a transfer': step(2, aTransferThat(rules.isWaiting), undoing('bank cancel', cancel)),
};
