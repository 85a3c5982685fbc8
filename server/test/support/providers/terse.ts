/**
 * Its webhooks are unsigned, hold only an id, and are sent again unless the answer is 200. It refuses
 * a payment without a return address and a reference, and writes amounts as decimals. A decline is final.
 */
import { HOUR_MS } from '../../../src/platform/clock.ts';
import { currencyFor } from '../../../src/platform/settings.ts';
import { refuse, sumOf } from './books.ts';
import { CARD_FORM } from './checkout.ts';

function writeAmount(amountMinor, currency) {
  const { minorDigits } = currencyFor(currency);
  return { currency, value: (amountMinor / 10 ** minorDigits).toFixed(minorDigits) };
}

function readAmount({ value, currency }) {
  const amountMinor = Number(String(value).replace('.', ''));
  return writeAmount(amountMinor, currency).value === value
    ? amountMinor
    : refuse(422, 'wrong_decimals');
}

export const terse = {
  name: 'terse',
  payableForMs: 12 * HOUR_MS,
  isTaken: status => status === 200,
  authorization: key => `Token ${key}`,

  api({ books, pageOf }) {
    const present = payment => ({
      id: payment.id,
      state: payment.state,
      amount: writeAmount(payment.amountMinor, payment.currency),
      refunded: writeAmount(sumOf(payment.refunds), payment.currency),
      disputed: writeAmount(sumOf(payment.disputes), payment.currency),
      links: { checkout: pageOf(payment) },
    });
    function create({ body: { amount, reference, returnUrl, webhookUrl } }) {
      if (!URL.canParse(returnUrl)) refuse(422, 'no_return_url');
      if (!reference) refuse(422, 'no_reference');
      const charge = { amountMinor: readAmount(amount), currency: amount.currency };
      return present(books.create({ ...charge, reference, returnUrl, webhookUrl }));
    }
    function refund({ params: { id, key }, body }) {
      const made = books.findRefund(id, key) ?? books.refund(id, readAmount(body.amount), key);
      return { id: made.id };
    }
    return {
      create: ['POST', '/payments', create],
      read: ['GET', '/payments/:id', ({ params }) => present(books.find(params.id))],
      cancel: ['DELETE', '/payments/:id', ({ params }) => present(books.cancel(params.id))],
      refund: ['PUT', '/payments/:id/refunds/:key', refund],
    };
  },

  checkout: { path: '/checkout', page: () => `<h1>Pay by card</h1>${CARD_FORM}` },

  writeWebhook: ({ payment }) => ({
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: `id=${payment.id}`,
  }),
};
