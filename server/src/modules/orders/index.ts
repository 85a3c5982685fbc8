export { markCollected, refundOrder } from './corrections.ts';
export { numberOf, presentOrder } from './present.ts';
export { eraseConsumerFromOrders } from './history.ts';
export { heldFor, readOrder } from './queries.ts';
export { ordersModule } from './routes.ts';
