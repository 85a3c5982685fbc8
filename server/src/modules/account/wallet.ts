import type { Wallet } from '@vendor-wallet/contract';
import type { Context } from '../../platform/context.ts';
import type { Member } from '../../platform/http/actor.ts';
import { readRefundRequest } from '../disputes/index.ts';
import { readWallet } from '../ledger/index.ts';
import { heldFor } from '../orders/index.ts';
import { isStarted, pendingTopUps, presentTopUp } from '../topups/index.ts';

async function readHoldings(ctx: Context, owner: Member): Promise<Wallet> {
  const { id, userId, balanceMinor, updatedAt } = await readWallet(ctx, owner.walletId);
  return {
    id,
    userId,
    currency: ctx.settings.currency.code,
    balanceMinor,
    heldMinor: await heldFor(ctx, owner),
    pendingTopUps: (await pendingTopUps(ctx, id)).filter(isStarted).map(presentTopUp),
    refundRequest: owner.role === 'consumer' ? await readRefundRequest(ctx, userId) : null,
    updatedAt: updatedAt.toISOString(),
  };
}

/** Read from one snapshot, so money that is moving between the parts shows in exactly one. */
export const describeWallet = (ctx: Context, owner: Member): Promise<Wallet> =>
  ctx.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(db => readHoldings({ ...ctx, db }, owner));
