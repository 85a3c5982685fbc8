/** The gateway module for terse.ts. */
import { apiAt, onRefusal } from './client.mjs';

const STATUS_OF = {
  open: 'pending',
  paid: 'succeeded',
  failed: 'failed',
  cancelled: 'failed',
  expired: 'failed',
};

/** @type {import('vendor-wallet/gateway').OpenGateway} */
export default function open({ currency: { code, minorDigits } }) {
  const call = apiAt(process.env.TERSE_URL, `Token ${process.env.TERSE_KEY}`);
  const toAmount = minor => ({
    currency: code,
    value: (minor / 10 ** minorDigits).toFixed(minorDigits),
  });
  const toMinor = ({ value }) => Math.round(Number(value) * 10 ** minorDigits);
  const status = async intentId => STATUS_OF[(await call('GET', ['payments', intentId])).state];

  return {
    async createTopUp(amountMinor, { topUpId, returnUrl, webhookUrl }) {
      const json = { amount: toAmount(amountMinor), reference: topUpId, returnUrl, webhookUrl };
      const payment = await call('POST', ['payments'], { json });
      return { intentId: payment.id, checkoutUrl: payment.links.checkout };
    },
    status,
    cancel: intentId =>
      call('DELETE', ['payments', intentId]).then(
        payment => STATUS_OF[payment.state],
        onRefusal({ wrong_state: () => status(intentId) }),
      ),
    refund: (intentId, amountMinor, { refundId }) =>
      call('PUT', ['payments', intentId, 'refunds', refundId], {
        json: { amount: toAmount(amountMinor) },
      }).catch(onRefusal({ not_refundable: () => 'refused' })),
    // Anyone could have sent it, so only what the provider then says of that id counts.
    async readWebhook({ body }) {
      const payment = await call('GET', ['payments', new URLSearchParams(`${body}`).get('id')]);
      if (STATUS_OF[payment.state] === 'pending') {
        return null;
      }
      const ending = {
        intentId: payment.id,
        status: STATUS_OF[payment.state],
        amountMinor: toMinor(payment.amount),
        currency: payment.amount.currency,
      };
      const amountMinor = toMinor(payment.refunded) + toMinor(payment.disputed);
      // This may be the first webhook that the wallet gets, however much has happened since.
      return amountMinor > 0 ? [ending, { ...ending, status: 'reversed', amountMinor }] : ending;
    },
  };
}
