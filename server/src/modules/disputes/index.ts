export { readRefundRequest } from './balance-progress.ts';
export {
  answerWithPayout,
  refundBalance,
  requestBalanceRefund,
  withdrawBalanceRequest,
} from './balance.ts';
export { undoBankTransfer } from './bank-returns.ts';
export { recordFailedRefund, recordGatewayRefund } from './card-cases.ts';
export { allowTopUps, chargeBack, winDispute } from './chargeback.ts';
export { resolveOrDecline, withdrawOrderRequests } from './order-declines.ts';
export { refundOrder } from './refund.ts';
export { foreseeRequestedRefunds } from './requested-refunds.ts';
export { disputesModule } from './routes.ts';
