import escape from 'escape-html';
import { GOOD_CARD } from '../card-provider.ts';

export const CARD_FORM = `
  <form method="post"><label>Card number <input name="card"></label><button>Pay</button></form>`;

export const declineNotice = ({ wasDeclined }) =>
  wasDeclined ? '<p role="alert">That card was declined. Try another.</p>' : '';

export const chargeCard = (books, { id }, { card }) =>
  void (card === GOOD_CARD ? books.pay(id) : books.decline(id));

/**
 * Serves a provider's `page` while a payment is open. `submit` takes its form, and may give another
 * page to show. Once the payer has no more to do, they are sent to the return address.
 */
export function serveCheckout(http, provider, { path, page, submit = chargeCard }) {
  const { books } = provider;
  const show = (reply, content) =>
    reply
      .type('text/html; charset=utf-8')
      .send(`<!doctype html><title>${provider.habits.name}</title>${content}`);
  const showEnd = (reply, { returnUrl }) =>
    show(
      reply.status(410),
      `<p>This payment has ended.</p>${returnUrl ? `<a href="${escape(returnUrl)}">Back to the shop</a>` : ''}`,
    );

  http.get(`${path}/:id`, async ({ params }, reply) => {
    const payment = books.find(params.id);
    return payment.state === 'open' ? show(reply, page(payment)) : showEnd(reply, payment);
  });
  http.post(`${path}/:id`, async ({ params, body }, reply) => {
    const payment = books.find(params.id);
    if (payment.state !== 'open') {
      return showEnd(reply, payment);
    }
    const nextPage = submit(books, payment, body);
    await provider.afterCall?.('checkout');
    if (payment.state === 'open') {
      return show(reply, nextPage ?? page(payment));
    }
    return payment.returnUrl ? reply.redirect(payment.returnUrl, 303) : showEnd(reply, payment);
  });
}

/** Submits the form of a checkout page, and gives the answer without following it. */
export async function submitCheckout({ checkoutUrl }, fields) {
  const form = { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' };
  const answer = await fetch(checkoutUrl, form);
  const leadsTo = answer.headers.get('location');
  return { status: answer.status, leadsTo, page: await answer.text() };
}
