export { readRefundRequest } from './balance-progress.ts';
export {
  answerWithPayout,
  refundBalance,
  reopenIfAnsweredBy,
  requestBalanceRefund,
  withdrawBalanceRequest,
} from './balance.ts';
export { recordFailedRefund, recordGatewayRefund } from './card-cases.ts';
export { allowTopUps, chargeBack, winDispute } from './chargeback.ts';
export { refundOrder } from './refund.ts';
