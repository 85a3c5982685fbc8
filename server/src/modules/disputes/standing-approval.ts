/** `GRANT_REFUND_REQUESTS`: the operator's yes to every request that cannot cost the platform. */
import type { Tx } from '../../platform/context.ts';
import { isPaused } from '../bank/index.ts';
import { addToTrail } from '../cases/index.ts';
import { shortfallOf } from '../topups/index.ts';

/**
 * Takes the wallet that would pay, if one would. A restore may have put back money that has left, so
 * then the operator looks first.
 */
export const hasStandingApproval = async (tx: Tx, payingWalletId?: string): Promise<boolean> =>
  tx.settings.grantRefundRequests &&
  !(payingWalletId && (await shortfallOf(tx, payingWalletId)) > 0) &&
  !(await isPaused(tx));

export const noteStandingApproval = (
  tx: Tx,
  action: Record<'command' | 'subject' | 'summary', string>,
) => addToTrail(tx, { ...action, operator: 'GRANT_REFUND_REQUESTS', reason: 'Standing approval' });
