/**
 * It reports each failed attempt, and then takes another card for the same payment, for a day. A bank
 * debit is processed for as long as a test likes, and cannot be cancelled. One card needs 3-D Secure.
 * The webhook of a refund or dispute has its own amount, and no total.
 */
import { createHmac, randomUUID } from 'node:crypto';
import escape from 'escape-html';
import { DAY_MS } from '../../../src/platform/clock.ts';
import { sumOf } from './books.ts';
import { CARD_FORM, chargeCard, declineNotice } from './checkout.ts';
import { isAnySuccess } from './outbox.ts';

export const CHALLENGED_CARD = '4000 0000 0000 3220';

const STATUS_OF = {
  open: 'needs_method',
  processing: 'processing',
  paid: 'complete',
  cancelled: 'void',
  expired: 'void',
};

const BANK_CHALLENGE = `
  <p>Is this your payment?</p>
  <form method="post" target="_parent" action="{page}">
    <button name="challenge" value="passed">Approve</button>
    <button name="challenge" value="failed">Deny</button>
  </form>`;

const present = ({ id, state, amountMinor, currency, refunds, disputes }) => ({
  id,
  status: STATUS_OF[state],
  amount: amountMinor,
  currency: currency.toLowerCase(),
  amount_refunded: sumOf(refunds),
  amount_disputed: sumOf(disputes),
});

function eventOf({ kind, payment, part }) {
  if (part) {
    return { type: `session.${kind}`, data: { session: payment.id, amount: part.amountMinor } };
  }
  return { type: `session.${STATUS_OF[kind] ?? kind}`, data: present(payment) };
}

export const secondChance = {
  name: 'second-chance',
  payableForMs: DAY_MS,
  takesAnotherCard: true,
  takesBankDebits: true,
  isTaken: isAnySuccess,
  authorization: key => `Bearer ${key}`,

  api({ books, pageOf }) {
    function create({ body: { amount, currency, return_url: returnUrl } }) {
      const payment = books.create({ amountMinor: Number(amount), currency, returnUrl });
      return { ...present(payment), url: pageOf(payment) };
    }
    function refund({ body: { session, amount }, headers: { 'idempotency-key': key } }) {
      const made = books.findRefund(session, key) ?? books.refund(session, Number(amount), key);
      return { id: made.id };
    }
    return {
      create: ['POST', '/v1/sessions', create],
      read: ['GET', '/v1/sessions/:id', ({ params }) => present(books.find(params.id))],
      cancel: ['POST', '/v1/sessions/:id/void', ({ params }) => present(books.cancel(params.id))],
      refund: ['POST', '/v1/refunds', refund],
    };
  },

  checkout: {
    path: '/session',
    page: payment => `
      <h1>Choose how to pay</h1>${declineNotice(payment)}${CARD_FORM}
      <form method="post"><button name="method" value="debit">Use a bank debit</button></form>`,
    submit(books, payment, form) {
      if (form.card === CHALLENGED_CARD) {
        const challenge = BANK_CHALLENGE.replace('{page}', `/session/${payment.id}`);
        return `<iframe title="3-D Secure" srcdoc="${escape(challenge)}"></iframe>`;
      }
      if (form.method === 'debit') {
        books.startProcessing(payment.id);
      } else if (form.challenge === 'passed') {
        books.pay(payment.id);
      } else {
        chargeCard(books, payment, form);
      }
    },
  },

  writeWebhook(news, key) {
    const body = JSON.stringify({ id: `evt_${randomUUID()}`, ...eventOf(news) });
    const signature = createHmac('sha256', key).update(body).digest('hex');
    return { headers: { 'content-type': 'application/json', signature }, body };
  },
};
