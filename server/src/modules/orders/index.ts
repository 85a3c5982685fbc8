export { eraseFromOrders } from './erase.ts';
export type { OrderWithHistory } from './history.ts';
export { writeOrderMail } from './mail/index.ts';
export { NEWS_LASTS_MS } from './mail/news.ts';
export { markCollected, markRejected } from './operator-moves.ts';
export { listOverdueOrders } from './overdue.ts';
export { numberOf, presentOrder } from './present.ts';
export { findRemovalByKey } from './remove-items.ts';
export { findOrderByKey, heldFor, lockOrder, readOrder, sideOf, type Party } from './queries.ts';
export {
  ordersAwaitingRefund,
  recordDecline,
  recordRefund,
  recordRefundRequest,
  refundAwaited,
  waitingRequestOf,
} from './refund-request.ts';
export { ordersModule } from './routes.ts';
export type { OrderRow } from './tables.ts';
export { withLockedOrder } from './transition.ts';
