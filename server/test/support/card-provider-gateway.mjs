/** The gateway module for card-provider.ts: plain JavaScript, as an operator would write one. */
import { Buffer } from 'node:buffer';
import { createHmac, timingSafeEqual } from 'node:crypto';

const STATUS_OF = { open: 'pending', captured: 'succeeded', refused: 'failed' };

/** @type {import('vendor-wallet/gateway').OpenGateway} */
export default function openGateway({ currency }) {
  const { CARD_PROVIDER_URL: url, CARD_PROVIDER_KEY: key } = process.env;

  async function call(path, body) {
    const response = await fetch(url + path, {
      method: body ? 'POST' : 'GET',
      headers: { authorization: key },
      body,
    });
    if (!response.ok) {
      throw new Error(`The card provider answered ${response.status}.`);
    }
    return response.json();
  }

  return {
    async createTopUp(amountMinor) {
      const form = new URLSearchParams({ amount: amountMinor, currency: currency.code });
      const charge = await call('/charges', form);
      return { intentId: charge.id, checkoutUrl: charge.page };
    },
    async status(intentId) {
      return STATUS_OF[(await call(`/charges/${encodeURIComponent(intentId)}`)).state];
    },
    readWebhook({ headers, body }) {
      const given = Buffer.from(headers['x-provider-seal'] ?? '', 'hex');
      const wanted = createHmac('sha256', key).update(body).digest();
      if (given.length !== wanted.length || !timingSafeEqual(given, wanted)) {
        throw new Error('The seal is wrong.');
      }
      const charge = Object.fromEntries(new URLSearchParams(body.toString()));
      if (charge.state === 'open') {
        return null;
      }
      return {
        intentId: charge.id,
        status: STATUS_OF[charge.state],
        amountMinor: Number(charge.amount),
        currency: charge.currency,
      };
    },
  };
}
