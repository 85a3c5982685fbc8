export { eraseConsumerFromOrders, heldFor } from './queries.ts';
export { ordersModule } from './routes.ts';
