import type { Tx } from '../../../platform/context.ts';
import { openCase } from '../../cases/index.ts';
import { describeAmount } from '../../notices/index.ts';
import type { StartedTopUp } from '../tables.ts';

/** Opens one case for each `report` of a top-up. */
export const flagReversal = (tx: Tx, topUp: StartedTopUp, report: string, summary: string) =>
  openCase(tx, {
    occasion: `topup:${topUp.id}:reversed:${report}`,
    kind: 'reversal',
    summary,
    userId: topUp.userId,
    topUpId: topUp.id,
  });

/** A dispute can take what was refunded already. No wallet bears that, so only a case shows it. */
export async function flagExcess(
  tx: Tx,
  topUp: StartedTopUp,
  amountMinor: number,
  currency = tx.settings.currency.code,
): Promise<void> {
  if (amountMinor > 0) {
    const excess = describeAmount({ amountMinor, currency }, tx.settings.currency);
    await flagReversal(
      tx,
      topUp,
      `excess:${amountMinor}`,
      `The provider has taken back ${excess} of intent ${topUp.gatewayIntentId} twice, which is in no wallet and not in the books. If it is a dispute, answer it at the provider with proof of the refund.`,
    );
  }
}
