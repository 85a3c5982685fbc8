import type { Role, User } from '@vendor-wallet/contract';
import { transact, type Context } from '../../platform/context.ts';
import type { Member } from '../../platform/http/actor.ts';
import { Refusal } from '../../platform/refusal.ts';
import { assignRole, readUser } from '../identity/index.ts';
import { openWallet } from '../ledger/index.ts';
import { findMerchant } from '../merchants/index.ts';

export const chooseRole = (
  ctx: Context,
  userId: string,
  { role, displayName }: { role: Role; displayName: string },
): Promise<Member> =>
  transact(ctx, async tx => {
    await assignRole(tx, userId, role, displayName);
    const wallet = await openWallet(tx, userId);
    return { userId, role, displayName, walletId: wallet.id };
  });

export async function readProfile(ctx: Context, userId: string): Promise<User> {
  const { role, email, createdAt, ...user } = await readUser(ctx, { id: userId });
  if (!role || !email) {
    throw new Refusal('unauthorized', 'This account was deleted.');
  }
  const merchant = role === 'merchant' ? await findMerchant(ctx, { userId }) : undefined;
  return {
    ...user,
    role,
    email,
    merchantId: merchant?.id ?? null,
    createdAt: createdAt.toISOString(),
    deletedAt: null,
  };
}
