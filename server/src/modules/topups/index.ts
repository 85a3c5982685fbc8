export { chargeBack, recordGatewayRefund } from './corrections.ts';
export { isStarted, pendingTopUps, presentTopUp } from './queries.ts';
export { topUpsModule } from './routes.ts';
