/**
 * What can happen to one person's top-ups. A step takes the `story` so far and its own random choices,
 * and does nothing if it has nothing to act on.
 */
import { routes } from '@vendor-wallet/contract';
import fc from 'fast-check';
import { expect } from 'vitest';
import { operate } from '../../src/modules/operator/index.ts';
import { balanceOf } from '../support/market.ts';
import { isPayable, keptOf, sumOf } from '../support/providers/books.ts';
import { DAY_SECONDS } from '../support/scripted-gateway.ts';
import { startTopUp, whileBroken } from '../support/topups.ts';

const TACO_MINOR = 450;

const oneOf = (list, { pick }) => list[pick % list.length];
const partOf = (amountMinor, { share }) => Math.ceil(amountMinor * share);

/** For `catch`: these refusals are a right answer here. */
const unlessRefused =
  (...codes) =>
  error =>
    codes.includes((error.problem ?? error).code) ? undefined : Promise.reject(error);

async function start(story, choices) {
  const topUp = await startTopUp(story.person, oneOf([500, 2000, 3333], choices)).catch(
    unlessRefused('unavailable', 'invalid_state'),
  );
  if (topUp) story.topUps.push(topUp);
}

export const paymentsOf = ({ provider, topUps }) =>
  topUps.map(topUp => provider.books.find(topUp.gatewayIntentId));

const onPayment = (fits, act) => (story, choices) => {
  const payment = oneOf(paymentsOf(story).filter(fits), choices);
  return payment && act(story, payment, choices);
};

/** Starts a top-up first if none fits, so that few steps are wasted. */
const atCheckout = (fits, act) => async (story, choices) => {
  if (!paymentsOf(story).some(fits)) await start(story, choices);
  return onPayment(fits, act)(story, choices);
};

const isOpen = ({ state }) => state === 'open';
const isOver = payment => !isPayable(payment) && payment.state !== 'paid';
const isKept = payment => keptOf(payment) > 0;
const undisputedOf = ({ state, amountMinor, disputes }) =>
  state === 'paid' ? amountMinor - sumOf(disputes) : 0;
const isUnrecorded = dispute => !dispute.isRecorded;

const payerAsks =
  route =>
  ({ person, topUps }, payment) => {
    const { id } = topUps.find(topUp => topUp.gatewayIntentId === payment.id);
    return person.call(route, { params: { id }, body: {} }).catch(unlessRefused('unavailable'));
  };

/** A restart changes the server's port, which a real one would keep. */
export const sendWaiting = ({ provider: { outbox } }) => outbox.sendWaiting(outbox.endpoint);

export async function sendNewestFirst({ provider: { outbox } }) {
  for (const message of outbox.waiting().reverse()) await outbox.send(message, outbox.endpoint);
}

function send({ provider: { outbox } }, messages, choices) {
  const message = oneOf(messages, choices);
  const length = message ? choices.copies : 0;
  return Promise.all(Array.from({ length }, () => outbox.send(message, outbox.endpoint)));
}

/** The provider works again first, since failing for a whole day is rightly a case for the operator. */
export function passDays(story, days) {
  story.mishaps.length = 0;
  return story.market.advance(days * DAY_SECONDS);
}

const askForBalance = ({ person }) =>
  person.call(routes.requestRefund, { body: {} }).catch(unlessRefused('invalid_state'));
const cancel = fits => atCheckout(fits, payerAsks(routes.cancelTopUp));

/** Befalls the next calls of one name, and as a rule brings one about. */
const mishap = (kind, calls) => async (story, choices) => {
  const call = oneOf(calls, choices);
  story.mishaps.push(...Array(choices.copies).fill({ kind, call }));
  if (choices.share < 1) {
    await { refund: askForBalance, cancel: cancel(isPayable) }[call]?.(story, choices);
  }
  await story.market.advance(60);
};
const ANY_CALL = ['refund', 'cancel', 'refund', 'read', 'refund', 'create', 'cancel'];

/** The operator records a real dispute. If nothing is left of its payment, they may give no amount. */
async function chargeBack({ market, saw }, payment, choices) {
  const dispute = payment.disputes.find(isUnrecorded);
  const amount = (dispute.amountMinor / 100).toFixed(2);
  const answer = await operate(market.ctx, {
    command: 'chargeback',
    subject: payment.id,
    amount: isKept(payment) ? amount : oneOf([amount, undefined], choices),
    reason: `Dispute ${dispute.id}`,
    by: 'back-office',
  }).catch(unlessRefused('invalid_state', 'limit_reached'));
  dispute.isRecorded = Boolean(answer);
  if (answer) {
    saw(`a chargeback that took ${answer.report.entries?.length > 0 ? 'money' : 'nothing'}`);
  }
}

/** Now and then the operator hears of it at once, before any webhook. */
const disputeOf = amountOf => (story, payment, choices) => {
  story.provider.books.dispute(payment.id, amountOf(payment, choices));
  return choices.copies === 1 && chargeBack(story, payment, choices);
};

/** Each step, after how often it comes. */
const STEPS = {
  start: [1, start],
  pay: [3, atCheckout(isPayable, ({ provider }, { id }) => provider.books.pay(id))],
  payAndSendAll: [
    3,
    atCheckout(
      isPayable,
      (story, { id }) => story.provider.books.pay(id) && sendNewestFirst(story),
    ),
  ],
  payPart: [
    1,
    atCheckout(isOpen, ({ provider }, { id, amountMinor }, choices) =>
      provider.books.payPart(id, partOf(amountMinor - 1, choices)),
    ),
  ],
  lapseAndPayLate: [
    1,
    atCheckout(isOpen, async (story, { id }) => {
      await passDays(story, 3);
      story.provider.books.payLate(id);
    }),
  ],
  payLate: [2, onPayment(isOver, ({ provider }, { id }) => provider.books.payLate(id))],
  payByDebit: [
    1,
    atCheckout(
      isOpen,
      ({ provider }, { id }) =>
        provider.habits.takesBankDebits && provider.books.startProcessing(id),
    ),
  ],
  decline: [2, atCheckout(isPayable, ({ provider }, { id }) => provider.books.decline(id))],
  cancel: [3, cancel(Boolean)],
  comeBack: [1, onPayment(Boolean, payerAsks(routes.checkTopUp))],

  sendOne: [5, (story, choices) => send(story, story.provider.outbox.waiting(), choices)],
  sendAgain: [2, (story, choices) => send(story, story.provider.outbox.messages, choices)],
  sendAll: [3, (story, choices) => oneOf([sendWaiting, sendNewestFirst], choices)(story)],
  sendAllWhileJobsRun: [
    1,
    ({ provider: { outbox }, market }) =>
      Promise.all([
        market.advance(31 * 60),
        ...outbox.waiting().map(message => outbox.send(message, outbox.endpoint)),
      ]),
  ],
  sendToFailingServer: [
    1,
    story => whileBroken(story.market, 'payment_events', () => sendWaiting(story)),
  ],
  forge: [
    1,
    atCheckout(isOpen, async ({ provider: { outbox, habits } }, payment) => {
      const news = { kind: 'paid', payment: { ...payment, state: 'paid' } };
      const request = habits.writeWebhook(news, 'not the key');
      expect([200, 401]).toContain(await outbox.send({ request, answers: [] }));
    }),
  ],

  minutesPass: [
    3,
    ({ market }, choices) => market.advance(oneOf([1, 2 * 60, 10 * 60, 31 * 60], choices)),
  ],
  daysPass: [1, (story, choices) => passDays(story, oneOf([1, 3, 5], choices))],
  restart: [1, story => story.restart()],
  failBefore: [2, mishap('failBefore', ANY_CALL)],
  failAfter: [2, mishap('failAfter', ANY_CALL)],
  webhookFirst: [1, mishap('webhookFirst', ['refund', 'refund', 'cancel'])],

  askForBalance: [2, askForBalance],
  refundOnDashboard: [
    2,
    onPayment(isKept, ({ provider }, payment, choices) =>
      provider.books.refund(payment.id, partOf(keptOf(payment), choices)),
    ),
  ],
  dispute: [
    2,
    onPayment(
      isKept,
      disputeOf((payment, choices) => partOf(keptOf(payment), choices)),
    ),
  ],
  disputeDespiteRefunds: [1, onPayment(undisputedOf, disputeOf(undisputedOf))],
  chargeback: [2, onPayment(({ disputes }) => disputes.some(isUnrecorded), chargeBack)],

  order: [
    4,
    async ({ market, person, orders }, choices) => {
      const quantity = Math.floor((await balanceOf(person)) / TACO_MINOR);
      if (quantity > 0) {
        const until = oneOf(['placed', 'placed', 'collected'], choices);
        const details = { quantity: Math.min(quantity, partOf(20, choices)), until };
        orders.push(await market.order(person, await market.merchant(), details));
      }
    },
  ],
  cancelOrder: [
    1,
    ({ person, orders }, choices) =>
      orders.length > 0 &&
      person
        .call(routes.cancelOrder, { params: { id: oneOf(orders, choices).id }, body: {} })
        .catch(unlessRefused('invalid_state')),
  ],
};

export const anyStep = fc.record(
  {
    step: fc.oneof(
      ...Object.entries(STEPS).map(([name, [weight]]) => ({
        arbitrary: fc.constant(name),
        weight,
      })),
    ),
    pick: fc.nat(59),
    share: fc.constantFrom(1, 0.5, 0.25),
    copies: fc.integer({ min: 1, max: 3 }),
  },
  { noNullPrototype: true },
);

export const take = (story, { step, ...choices }) => STEPS[step][1](story, choices);
