export { chargeBack } from './chargeback.ts';
export { refundOrder } from './refund.ts';
