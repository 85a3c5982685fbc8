import type { TopUp } from '@vendor-wallet/contract';
import { hint } from '../../platform/bus.ts';
import { MINUTE_MS } from '../../platform/clock.ts';
import type { Context, Tx } from '../../platform/context.ts';
import { resolveCases } from '../cases/index.ts';
import type { TopUpRow } from './tables.ts';

/** After this long, a top-up is given up if it is unpaid, and its webhook is missed if it is paid. */
export const PAY_WITHIN_MS = 30 * MINUTE_MS;

export const ageMsOf = ({ clock }: Context, topUp: TopUpRow): number =>
  clock.now().getTime() - topUp.createdAt.getTime();

/** Why a top-up failed, if the provider says so. Some say it of every payment that is cancelled. */
export const failureOf = ({ givenUp }: TopUpRow) => (givenUp ? 'abandoned' : 'declined');

/** The gateway has said that it is paid, and the operator has a case about its webhook. */
export const isAwaitingWebhook = (topUp: TopUpRow): boolean =>
  topUp.status === 'pending' && topUp.checkAt === null;

/** Ends a pending top-up that the caller has locked. With no `failure`, it succeeded. */
export async function endTopUp(tx: Tx, topUp: TopUpRow, failure: TopUp['failure']): Promise<void> {
  const status = failure ? 'failed' : 'succeeded';
  await tx.db
    .updateTable('topUps')
    .set({ status, failure, endedAt: tx.clock.now(), checkAt: null, checkoutUrl: null })
    .where('id', '=', topUp.id)
    .execute();
  await resolveCases(
    tx,
    { topUpId: topUp.id, kinds: ['missing_webhook', 'stuck_top_up'] },
    failure ? 'The top-up failed.' : 'The webhook arrived.',
  );
  hint(tx, topUp.userId, 'wallet');
}
