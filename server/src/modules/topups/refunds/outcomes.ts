import { transact, type Context, type Tx } from '../../../platform/context.ts';
import { openCase, resolveCases } from '../../cases/index.ts';
import { describeAmount } from '../../notices/index.ts';
import { lockTopUp } from '../queries.ts';
import type { CardRefund, StartedTopUp } from '../tables.ts';
import { tellPayer } from '../tell.ts';
import { undoRefund } from './balance.ts';
import { refundsOf, setRefundStatus } from './records.ts';
import { leaveToOperator, markChargeReturned } from './stranded.ts';

/** With `unknown`, the gateway has kept failing, and the money may or may not have gone. */
type Outcome = 'sent' | 'refused' | 'unknown';

const occasionOf = ({ id }: CardRefund) => `refund:${id}:stuck`;

async function end(tx: Tx, topUp: StartedTopUp, refund: CardRefund, outcome: Outcome) {
  if (refund.requestId === null) {
    return (outcome === 'sent' ? markChargeReturned : leaveToOperator)(tx, topUp, refund);
  }
  const occasion = occasionOf(refund);
  switch (outcome) {
    case 'sent':
      await setRefundStatus(tx, refund, 'sent');
      await resolveCases(tx, { occasion }, 'The gateway confirmed the refund.');
      return tellPayer(tx, topUp, 'card_refunded', refund.amountMinor);
    case 'refused':
      return undoRefund(tx, topUp, refund, refund.requestId);
    case 'unknown':
      await setRefundStatus(tx, refund, 'with_operator');
      await openCase(tx, {
        occasion,
        kind: 'stuck_refund',
        summary: `The gateway has not confirmed refund ${refund.id}, of ${describeAmount(refund, tx.settings.currency)} to intent ${topUp.gatewayIntentId}. Look it up at the provider, and run "gateway-refund" or "refund-failed".`,
        userId: topUp.userId,
        topUpId: topUp.id,
      });
  }
}

/** Records what came of one try. Only a success counts if the refund has moved on since. */
export const recordOutcome = (ctx: Context, tried: CardRefund, outcome: Outcome): Promise<void> =>
  transact(ctx, async tx => {
    const topUp = await lockTopUp(tx, tried.topUpId);
    const current = refundsOf(tx, topUp.id).where('id', '=', tried.id).forNoKeyUpdate();
    const refund = await current.executeTakeFirstOrThrow();
    const isLatestTry = refund.sendAt?.getTime() === tried.sendAt?.getTime();
    if (outcome === 'sent' ? !refund.endedAt : isLatestTry) {
      await end(tx, topUp, refund, outcome);
    }
  });

/** Records what the operator found out about the refund of a `stuck_refund` case. */
export async function endStuckRefund(
  tx: Tx,
  topUp: StartedTopUp,
  occasion: string,
  outcome: 'sent' | 'refused',
): Promise<void> {
  const stuck = await refundsOf(tx, topUp.id).where('status', '=', 'with_operator').execute();
  const refund = stuck.find(candidate => occasionOf(candidate) === occasion);
  if (refund) {
    await end(tx, topUp, refund, outcome);
  }
}
