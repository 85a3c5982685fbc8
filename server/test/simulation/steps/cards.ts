/** Money that goes back to a card, or comes back from one. */
import { isDeepStrictEqual } from 'node:util';
import {
  readRefundRequest,
  requestBalanceRefund,
  withdrawBalanceRequest,
} from '../../../src/modules/disputes/index.ts';
import { checkRequest } from '../checks/books.ts';
import * as balance from '../model/balance.ts';
import { askedOfGateway, settleByHand } from '../model/refunds.ts';
import { chargeBack, ownRefundsOf, winDispute } from '../model/reversals.ts';
import { allowTopUps } from '../model/shortfalls.ts';
import { intentOf, setLine } from './provider.ts';
import { setApproval } from './refund-requests.ts';
import {
  aConsumer,
  always,
  anyoneEvenIfGone,
  aRecent,
  command,
  inTurn,
  mostly,
  someoneWho,
  step,
} from './step.ts';
import { planWait } from './time.ts';
import { aPendingTopUp, planWebhook } from './topups.ts';

const aCreditedTopUp = mostly(aRecent('creditedTopUps'), aRecent('topUps'));
const aReversedTopUp = mostly(aRecent('reversedTopUps'), aRecent('topUps'));
const anUnfinishedRefund =
  fits =>
  ({ model, random }) =>
    random.pick([...model.unfinishedRefunds].filter(fits));
const aBalanceRefund = anUnfinishedRefund(refund => refund.request);
const aStuckRefund = anUnfinishedRefund(refund => refund.status === 'with_operator');
const anAsker = someoneWho(person => person.request?.isWaiting);
const someoneShort = someoneWho(person => person.shortfalls.size > 0);

/** Often one whose reversal will fall short, or will meet a refund of ours. */
function aTopUpToReverse(sim) {
  const { model, random } = sim;
  const creditedTo = person =>
    person && random.recent(person.topUps.filter(({ status }) => status === 'succeeded'));
  return random.pick([
    aCreditedTopUp,
    aReversedTopUp,
    aPendingTopUp,
    () => creditedTo(random.recent([...model.unfinishedOrders])?.consumer),
    () => creditedTo(someoneShort(sim)),
    () => aBalanceRefund(sim)?.topUp,
    () => random.recent(model.refunds)?.topUp,
  ])(sim);
}

/** A total may be an echo of our refunds, old news, or more than there is to take. */
function aRunningTotal(random, topUp) {
  const { status, amountMinor, reportedMinor, wonMinor, refunds } = topUp;
  const ownMinor = ownRefundsOf(topUp);
  const moreMinor = random.between(1, 900);
  return status === 'failed' && refunds[0]?.reachedCardMinor
    ? ownMinor
    : random.pick([
        ownMinor,
        ownMinor + moreMinor,
        moreMinor,
        reportedMinor + moreMinor,
        amountMinor + wonMinor,
        amountMinor + wonMinor + moreMinor,
      ]);
}

const planReversal = (sim, topUp, forged) =>
  planWebhook(sim, topUp, {
    status: 'reversed',
    amountMinor: aRunningTotal(sim.random, topUp),
    forged,
  });

const partOrAll = (name, rule) => (sim, topUp) => {
  const partMinor = sim.random.pick([undefined, sim.random.between(1, 1500)]);
  return {
    expected: rule(sim.model, topUp, partMinor),
    repeatable: true,
    act: () =>
      command(sim, name, topUp.real.id, { amount: partMinor && (partMinor / 100).toFixed(2) }),
  };
};

const forPerson = (name, rule) => (sim, person) => ({
  expected: rule(sim.model, person),
  repeatable: true,
  act: () => command(sim, name, person.real.userId),
  check: () => checkRequest(sim.ctx, sim.model, person),
});

/** The model does not know a refund's id, so it must be the only one of its amount on its card. */
const unmistakable = choose => sim => {
  const refund = choose(sim);
  const alike = refund?.topUp.refunds.filter(other => other.amountMinor === refund.amountMinor);
  return alike?.length === 1 && refund;
};

/** One at a time, because the job sends refunds side by side, and two refusals would race. */
function planRefusal(sim, refund) {
  const { model } = sim;
  setLine(model, 'up');
  model.refundToRefuse = refund;
  const askedMinor = askedOfGateway(refund);
  const willBeAsked =
    !model.isPaused && refund.status === 'sending' && refund.reachedCardMinor === 0;
  const wait = planWait(sim, Math.max(0, refund.dueMs - model.nowMs));
  model.refundToRefuse = null;
  return {
    expected: willBeAsked ? 'ok' : 'unchanged',
    async act() {
      const intent = intentOf(refund.topUp);
      intent.toRefuseMinor = askedMinor;
      await wait.act();
      const wasAsked = intent.toRefuseMinor === null;
      intent.toRefuseMinor = null;
      return wasAsked;
    },
    check: () => checkRequest(sim.ctx, model, refund.topUp.person),
  };
}

async function caseOf({ db }, { topUp, request, amountMinor }) {
  const topUpId = topUp.real.id;
  const idIn = async (table, which) => {
    const rows = db.selectFrom(table).where(eb => eb.and(which));
    return (await rows.select('id').executeTakeFirstOrThrow()).id;
  };
  const occasion = request
    ? `refund:${await idIn('cardRefunds', { topUpId, amountMinor })}:stuck`
    : `topup:${topUpId}:stranded`;
  return String(await idIn('cases', { occasion }));
}

export const CARD_STEPS = {
  'report a reversal': step(9, aTopUpToReverse, (sim, topUp) =>
    planReversal(sim, topUp, sim.random.chance(0.1)),
  ),

  'charge back': step(3, aTopUpToReverse, partOrAll('chargeback', chargeBack)),
  'win a dispute': step(4, aReversedTopUp, partOrAll('dispute-won', winDispute)),

  'allow top-ups again': step(
    2,
    mostly(someoneShort, anyoneEvenIfGone),
    forPerson('allow-topups', allowTopUps),
  ),

  'ask for a balance': step(3, aConsumer, (sim, person) => {
    const { model, ctx } = sim;
    setApproval(sim);
    return {
      expected: balance.requestBalance(model, person),
      repeatable: true,
      act: () => requestBalanceRefund(ctx, person.real.walletId),
      check: () => checkRequest(ctx, model, person),
    };
  }),

  'withdraw that request': step(2, mostly(anAsker, aConsumer), ({ model, ctx }, person) => ({
    expected: balance.endRequest(model, person, { withdrawn: true }),
    repeatable: true,
    async act() {
      const shown = () => readRefundRequest(ctx, person.real.userId);
      const before = await shown();
      await withdrawBalanceRequest(ctx, person.real.walletId);
      return !isDeepStrictEqual(await shown(), before);
    },
    check: () => checkRequest(ctx, model, person),
  })),

  'refund a balance': step(
    8,
    sim => sim.random.pick([anAsker, anAsker, someoneShort, anyoneEvenIfGone])(sim),
    forPerson('refund-balance', balance.refundBalance),
  ),

  // A dispute is the usual reason for a refusal.
  'refuse a refund': step(
    6,
    unmistakable(mostly(aBalanceRefund, anUnfinishedRefund(always))),
    (sim, refund) =>
      sim.random.chance(0.4)
        ? inTurn([planReversal(sim, refund.topUp), planRefusal(sim, refund)])
        : planRefusal(sim, refund),
  ),

  'settle a refund by hand': step(
    3,
    unmistakable(mostly(aStuckRefund, aRecent('refundsWithCase'))),
    (sim, refund) => {
      const hasFailed = refund.reachedCardMinor === 0 && sim.random.chance(0.6);
      return {
        expected: settleByHand(sim.model, refund, hasFailed ? 'refused' : 'sent'),
        repeatable: true,
        act: async () =>
          command(
            sim,
            hasFailed ? 'refund-failed' : 'gateway-refund',
            await caseOf(sim.ctx, refund),
          ),
        check: () => checkRequest(sim.ctx, sim.model, refund.topUp.person),
      };
    },
  ),
};
