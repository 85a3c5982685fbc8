import { z } from 'zod';
import { feeRoutes } from './fees.ts';
import { removalRoutes } from './order-removals.ts';
import { orderRoutes } from './order-routes.ts';
import { payoutRoutes } from './payouts.ts';
import { defineRoutes, idempotencyKey } from './route.ts';
import { topUpRoutes } from './topups.ts';

/** The routes that move money, and so need a key. */
const KeyedPath = z.enum([
  orderRoutes.placeOrder.path,
  removalRoutes.removeItems.path,
  topUpRoutes.startTopUp.path,
  payoutRoutes.requestPayout.path,
  feeRoutes.payFees.path,
]);
export type KeyedPath = z.output<typeof KeyedPath>;

/**
 * `withdrawn`: no request under the key has taken effect, and none will. `used`: one has, and `?key=`
 * finds its record. `under_way`: a top-up is at the gateway, so ask again.
 */
const KeyOutcome = z.enum(['withdrawn', 'used', 'under_way']);
export type KeyOutcome = z.output<typeof KeyOutcome>;

export const keyRoutes = defineRoutes({
  withdrawKey: {
    method: 'POST',
    path: '/keys/withdraw',
    summary:
      'Takes an idempotency key back, unless it was used, so that a late request does nothing',
    access: 'member',
    body: z.object({ path: KeyedPath, key: idempotencyKey('Give the key to withdraw.') }),
    response: z.object({ outcome: KeyOutcome }),
  },
});
