/** What a wallet lacked when a card payment was reversed, until it is recovered or forgiven. */
import { sql } from 'kysely';
import { hint } from '../../../platform/bus.ts';
import type { Context, Tx } from '../../../platform/context.ts';
import { legsOf, lockWallet, post } from '../../ledger/index.ts';

const shortfallsOf = ({ db }: Context, walletId: string) =>
  db
    .selectFrom('cardReversals')
    .select(['topUpId', 'owedMinor', 'lostMinor'])
    .where('walletId', '=', walletId)
    .where('owedMinor', '>', 0)
    .orderBy('seq')
    .execute();

export const shortfallOf = async (ctx: Context, walletId: string): Promise<number> =>
  (await shortfallsOf(ctx, walletId)).reduce((sum, { owedMinor }) => sum + owedMinor, 0);

/** Puts a top-up's new shortfall behind those that its wallet has already. */
export async function queueShortfall({ db }: Tx, topUpId: string): Promise<void> {
  const last = db.updateTable('cardReversals').set({ seq: sql`default` });
  await last.where('topUpId', '=', topUpId).execute();
}

/**
 * Takes what is owed, up to an amount, from a wallet that the caller has locked or just credited.
 * `occasion` names what brought that money.
 */
export async function recoverShortfalls(
  tx: Tx,
  walletId: string,
  upToMinor: number,
  occasion: string,
): Promise<void> {
  let leftMinor = upToMinor;
  for (const { topUpId, owedMinor, lostMinor } of await shortfallsOf(tx, walletId)) {
    const { balanceMinor, userId } = await lockWallet(tx, walletId);
    const amountMinor = Math.min(owedMinor, leftMinor, balanceMinor);
    if (amountMinor === 0) {
      return;
    }
    leftMinor -= amountMinor;
    await post(tx, [
      {
        name: `topup:${topUpId}:recovery:${occasion}`,
        type: 'refund',
        reason: { code: 'chargeback_rest' },
        legs: legsOf(amountMinor, { from: { walletId }, to: { account: 'losses' } }),
      },
    ]);
    await tx.db
      .updateTable('cardReversals')
      .set({ owedMinor: owedMinor - amountMinor, lostMinor: lostMinor - amountMinor })
      .where('topUpId', '=', topUpId)
      .execute();
    hint(tx, userId, 'wallet');
  }
}

/** The platform has borne them already, so no money moves. Takes a locked wallet. */
export async function forgiveShortfalls({ db }: Tx, walletId: string): Promise<void> {
  const forgiven = db.updateTable('cardReversals').set({ owedMinor: 0 });
  await forgiven.where('walletId', '=', walletId).where('owedMinor', '>', 0).execute();
}
