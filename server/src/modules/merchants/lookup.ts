import type { Context, Tx } from '../../platform/context.ts';
import type { Member } from '../../platform/http/actor.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { CLOSED } from './open-switch.ts';
import type { MerchantRow } from './tables.ts';

type Which = { id: string } | { userId: string } | { walletId: string };

const selectEvenIfDeleted = ({ db }: Context, which: Which) =>
  db
    .selectFrom('merchants')
    .selectAll()
    .where(eb => eb.and(which));

const select = (ctx: Context, which: Which) =>
  selectEvenIfDeleted(ctx, which).where('deletedAt', 'is', null);

/** For the operator, whose work on a merchant's money can outlast the account. */
export const findMerchantEvenIfDeleted = (ctx: Context, which: Which) =>
  selectEvenIfDeleted(ctx, which).executeTakeFirst();

export const findMerchant = (ctx: Context, which: Which): Promise<MerchantRow | undefined> =>
  select(ctx, which).executeTakeFirst();

export async function readOwnMerchant(
  ctx: Context,
  { userId }: { userId: string },
): Promise<MerchantRow> {
  const merchant = await findMerchant(ctx, { userId });
  if (!merchant) {
    throw new Refusal('not_found', 'Set up your business first.');
  }
  return merchant;
}

/** This lock does not hold up new orders, which take only a key share of the row. */
export const lockMerchant = (tx: Tx, which: Which): Promise<MerchantRow | undefined> =>
  select(tx, which).forNoKeyUpdate().executeTakeFirst();

export function refuseUnlessOwner(row: MerchantRow | undefined, owner: Member): MerchantRow {
  const merchant = found(row, 'vendor');
  if (merchant.userId !== owner.userId) {
    throw new Refusal('forbidden', 'Only its owner can change this business.');
  }
  return merchant;
}

export const lockOwnMerchant = async (tx: Tx, owner: Member, id: string): Promise<MerchantRow> =>
  refuseUnlessOwner(await lockMerchant(tx, { id }), owner);

/** Waits for orders that are being placed, so that the caller then sees every one of them. */
export async function unlistMerchant(tx: Tx, userId: string): Promise<MerchantRow | undefined> {
  const merchant = await select(tx, { userId }).forUpdate().executeTakeFirst();
  await tx.db
    .updateTable('merchants')
    .set({ ...CLOSED, deletedAt: tx.clock.now() })
    .where('userId', '=', userId)
    .execute();
  return merchant;
}
