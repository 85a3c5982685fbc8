/** The `provider` that the example module assumes: a client of the tests' card provider. */
import { createHmac } from 'node:crypto';

const chargeOf = ({ id, page, state, amount, currency }) => ({
  id,
  pageUrl: page,
  open: state === 'open',
  paid: state === 'captured',
  amount: Number(amount),
  currency,
});

async function call(path, options) {
  const { CARD_PROVIDER_URL: url, CARD_PROVIDER_KEY: authorization } = process.env;
  const response = await fetch(url + path, { headers: { authorization }, ...options });
  return chargeOf(await response.json());
}

export const provider = {
  createCharge: (amount, currency) =>
    call('/charges', { method: 'POST', body: new URLSearchParams({ amount, currency }) }),
  getCharge: id => call(`/charges/${id}`),
  verify(body, signature) {
    const hmac = createHmac('sha256', process.env.CARD_PROVIDER_KEY);
    if (signature !== hmac.update(body).digest('hex')) {
      throw new Error('The signature is wrong.');
    }
    return chargeOf(Object.fromEntries(new URLSearchParams(body.toString())));
  },
};
