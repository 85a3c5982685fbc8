export { endStuckTopUp } from './overdue.ts';
export { isStarted, lockTopUp, pendingTopUps, presentTopUp } from './queries.ts';
export { refundToCards } from './refunds/balance.ts';
export { endStuckRefund } from './refunds/outcomes.ts';
export { recordRefundByHand } from './refunds/stranded.ts';
export { bookReversal, bookWin } from './reversals/book.ts';
export { forgiveShortfalls, recoverShortfalls, shortfallOf } from './reversals/shortfalls.ts';
export { lockTotals } from './reversals/totals.ts';
export { topUpsModule } from './routes.ts';
