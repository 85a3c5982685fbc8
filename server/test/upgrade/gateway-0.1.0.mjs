/** The example module of release 0.1.0's docs, word for word. It must keep working unchanged. */
import { provider } from './provider-client.mjs';

/** @type {import('vendor-wallet/gateway').OpenGateway} */
export default function open({ currency }) {
  return {
    async createTopUp(amountMinor) {
      const charge = await provider.createCharge(amountMinor, currency.code);
      return { intentId: charge.id, checkoutUrl: charge.pageUrl };
    },
    async status(intentId) {
      const charge = await provider.getCharge(intentId);
      return charge.paid ? 'succeeded' : charge.open ? 'pending' : 'failed';
    },
    readWebhook({ headers, body }) {
      const charge = provider.verify(body, headers['provider-signature']);
      if (charge.open) return null;
      return {
        intentId: charge.id,
        status: charge.paid ? 'succeeded' : 'failed',
        amountMinor: charge.amount,
        currency: charge.currency,
      };
    },
  };
}
