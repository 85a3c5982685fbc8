/**
 * A payment cannot be cancelled, and stays payable for three days, by card or in a bank's app. All of
 * an account's payments go to its one endpoint, which is switched off after failing for a day. It has
 * no idempotency keys, but refuses a refund whose receipt, of up to 40 characters, it has seen.
 */
import { createHmac } from 'node:crypto';
import { DAY_MS } from '../../../src/platform/clock.ts';
import { refuse } from './books.ts';
import { CARD_FORM, declineNotice } from './checkout.ts';
import { isAnySuccess } from './outbox.ts';

const STAGE_OF = { open: 'DUE', paid: 'SETTLED', expired: 'LAPSED' };

const present = ({ id, state, amountMinor, currency, refunds, disputes }) => ({
  billId: id,
  stage: STAGE_OF[state],
  total: amountMinor,
  currency,
  deductions: [
    ...refunds.map(refund => ({ cause: 'REFUND', total: refund.amountMinor })),
    ...disputes.map(dispute => ({ cause: 'DISPUTE', total: dispute.amountMinor })),
  ],
});

/** What the bank's app does with the link on a checkout page. It sends its user nowhere afterwards. */
export const payInBankApp = ({ books }, link) => books.pay(new URL(link).searchParams.get('bill'));

export const lingering = {
  name: 'lingering',
  payableForMs: 3 * DAY_MS,
  takesAnotherCard: true,
  cannotCancel: true,
  isTaken: isAnySuccess,
  switchesOffAfterMs: DAY_MS,
  authorization: key => `Basic ${btoa(`${key}:`)}`,

  api({ books, pageOf }) {
    function create({ body: { total, currency, callback } }) {
      const payment = books.create({ amountMinor: total, currency, returnUrl: callback });
      return { ...present(payment), link: pageOf(payment) };
    }
    function refund({ params: { id }, body: { total, receipt } }) {
      if (receipt?.length > 40) refuse(400, 'receipt_too_long');
      if (books.findRefund(id, receipt)) refuse(409, 'receipt_used');
      return { refundId: books.refund(id, total, receipt).id };
    }
    return {
      create: ['POST', '/api/bills', create],
      read: ['GET', '/api/bills/:id', ({ params }) => present(books.find(params.id))],
      refund: ['POST', '/api/bills/:id/refund', refund],
    };
  },

  checkout: {
    path: '/bill',
    page: payment => `
      <h1>Settle your bill</h1>${declineNotice(payment)}
      <a href="testbank://pay?bill=${payment.id}">Open your bank’s app</a>${CARD_FORM}`,
  },

  writeWebhook({ kind, payment }, key) {
    const body = JSON.stringify({ news: kind.toUpperCase(), bill: present(payment) });
    const digest = createHmac('sha512', key).update(body).digest('base64');
    return { headers: { 'content-type': 'text/plain', 'x-bill-digest': digest }, body };
  },
};
