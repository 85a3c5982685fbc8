/** The gateway module for lingering.ts. */
import { Buffer } from 'node:buffer';
import { createHash, createHmac } from 'node:crypto';
import { apiAt, checkSignature, onRefusal } from './client.mjs';

const STATUS_OF = { DUE: 'pending', SETTLED: 'succeeded', LAPSED: 'failed' };

/** A `refundId` may be too long for a receipt, and two may differ only at their ends. */
const receiptOf = refundId => createHash('sha256').update(refundId).digest('hex').slice(0, 40);

/** @type {import('vendor-wallet/gateway').OpenGateway} */
export default function open({ currency }) {
  const { LINGERING_URL: url, LINGERING_KEY: key } = process.env;
  const call = apiAt(`${url}/api`, `Basic ${Buffer.from(`${key}:`).toString('base64')}`);

  return {
    async createTopUp(total, { returnUrl }) {
      const json = { total, currency: currency.code, callback: returnUrl };
      const bill = await call('POST', ['bills'], { json });
      return { intentId: bill.billId, checkoutUrl: bill.link };
    },
    status: async intentId => STATUS_OF[(await call('GET', ['bills', intentId])).stage],
    refund: (intentId, total, { refundId }) =>
      call('POST', ['bills', intentId, 'refund'], {
        json: { total, receipt: receiptOf(refundId) },
      }).catch(onRefusal({ receipt_used: () => 'sent', not_refundable: () => 'refused' })),
    readWebhook({ headers, body }) {
      const digest = createHmac('sha512', key).update(body).digest('base64');
      checkSignature(headers['x-bill-digest'], digest);
      const { news, bill } = JSON.parse(body);
      const about = { intentId: bill.billId, currency: bill.currency };
      if (news === 'REFUNDED' || news === 'DISPUTED') {
        const amountMinor = bill.deductions.reduce((sum, { total }) => sum + total, 0);
        return { ...about, status: 'reversed', amountMinor };
      }
      const status = STATUS_OF[bill.stage];
      return status === 'pending' ? null : { ...about, status, amountMinor: bill.total };
    },
  };
}
