import type { Wallet } from '@vendor-wallet/contract';
import type { Context } from '../../platform/context.ts';
import type { Member } from '../../platform/http/actor.ts';
import { readWallet } from '../ledger/index.ts';
import { heldFor } from '../orders/index.ts';

export async function describeWallet(ctx: Context, owner: Member): Promise<Wallet> {
  const { id, userId, balanceMinor, updatedAt } = await readWallet(ctx, owner.walletId);
  return {
    id,
    userId,
    currency: ctx.settings.currency.code,
    balanceMinor,
    heldMinor: await heldFor(ctx, owner),
    pendingTopUps: [],
    updatedAt: updatedAt.toISOString(),
  };
}
