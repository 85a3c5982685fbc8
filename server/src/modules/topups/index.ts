export { recordGatewayRefund } from './gateway-refund.ts';
export { isStarted, lockTopUp, pendingTopUps, presentTopUp } from './queries.ts';
export { topUpsModule } from './routes.ts';
