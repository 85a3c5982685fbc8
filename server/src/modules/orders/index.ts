export { eraseConsumerFromOrders, recordRefund } from './history.ts';
export { markCollected, markRejected } from './operator-moves.ts';
export { numberOf, presentOrder } from './present.ts';
export { findOrderByKey, heldFor, lockOrder, readOrder } from './queries.ts';
export { findRemovalByKey } from './remove-items.ts';
export { ordersModule } from './routes.ts';
export type { OrderRow } from './tables.ts';
