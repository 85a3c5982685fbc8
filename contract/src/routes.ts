import { accountRoutes } from './accounts.ts';
import { earningsRoutes } from './earnings.ts';
import { feeRoutes } from './fees.ts';
import { keyRoutes } from './keys.ts';
import { merchantRoutes } from './merchants.ts';
import { orderRefundRoutes } from './order-refunds.ts';
import { removalRoutes } from './order-removals.ts';
import { orderRoutes } from './order-routes.ts';
import { payoutRoutes } from './payouts.ts';
import { pitchRoutes } from './pitches.ts';
import { reportRoutes } from './reports.ts';
import { searchRoutes } from './search.ts';
import { systemRoutes } from './system.ts';
import { topUpRoutes } from './topups.ts';
import { walletRoutes } from './wallet.ts';

/** The whole JSON API, by operation name. */
export const routes = {
  ...systemRoutes,
  ...accountRoutes,
  ...searchRoutes,
  ...merchantRoutes,
  ...reportRoutes,
  ...walletRoutes,
  ...topUpRoutes,
  ...orderRoutes,
  ...removalRoutes,
  ...orderRefundRoutes,
  ...pitchRoutes,
  ...feeRoutes,
  ...earningsRoutes,
  ...payoutRoutes,
  ...keyRoutes,
};
