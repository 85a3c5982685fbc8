/** The gateway module for second-chance.ts. */
import { createHmac } from 'node:crypto';
import { apiAt, checkSignature, onRefusal } from './client.mjs';

const STATUS_OF = {
  needs_method: 'pending',
  processing: 'pending',
  complete: 'succeeded',
  void: 'failed',
};

/** @type {import('vendor-wallet/gateway').OpenGateway} */
export default function open({ currency }) {
  const { SECOND_CHANCE_URL: url, SECOND_CHANCE_KEY: key } = process.env;
  const call = apiAt(`${url}/v1`, `Bearer ${key}`);
  const read = intentId => call('GET', ['sessions', intentId]);
  const status = async intentId => STATUS_OF[(await read(intentId)).status];

  return {
    async createTopUp(amount, { returnUrl }) {
      const form = { amount, currency: currency.code, return_url: returnUrl };
      const session = await call('POST', ['sessions'], { form });
      return { intentId: session.id, checkoutUrl: session.url };
    },
    status,
    isProcessing: async intentId => (await read(intentId)).status === 'processing',
    cancel: intentId =>
      call('POST', ['sessions', intentId, 'void']).then(
        session => STATUS_OF[session.status],
        onRefusal({ wrong_state: () => status(intentId) }),
      ),
    refund: (session, amount, { refundId }) =>
      call('POST', ['refunds'], {
        form: { session, amount },
        headers: { 'idempotency-key': refundId },
      }).catch(onRefusal({ not_refundable: () => 'refused' })),
    async readWebhook({ headers, body }) {
      checkSignature(headers.signature, createHmac('sha256', key).update(body).digest('hex'));
      const { id: eventId, type, data } = JSON.parse(body);
      const about = session => ({ eventId, intentId: session.id, currency: session.currency });
      switch (type) {
        case 'session.complete':
        case 'session.void':
          return { ...about(data), status: STATUS_OF[data.status], amountMinor: data.amount };
        case 'session.refunded':
        case 'session.disputed': {
          const session = await read(data.session);
          const amountMinor = session.amount_refunded + session.amount_disputed;
          return { ...about(session), status: 'reversed', amountMinor };
        }
        default:
          return null;
      }
    },
  };
}
