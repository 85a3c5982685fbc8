/** From what an operator has at hand to the record that it means. */
import { Email, IdInput } from '@vendor-wallet/contract';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { found, invalidField } from '../../platform/refusal.ts';
import { readUser, type UserRow } from '../identity/index.ts';
import { findWalletOf, type WalletRow } from '../ledger/index.ts';
import { findMerchantEvenIfDeleted, type MerchantRow } from '../merchants/index.ts';
import { readOrder } from '../orders/index.ts';
import { parsed } from './input.ts';

/** By email, or by the id of the user, their business or their wallet. */
export async function findUser(ctx: Context, typed: string): Promise<UserRow> {
  const { data: email } = Email.safeParse(typed);
  if (email) {
    return readUser(ctx, { email });
  }
  const { data: id } = IdInput.safeParse(typed.trim());
  if (!id) {
    throw invalidField('person', 'Give an email address or an id.');
  }
  const owner = await ctx.db
    .selectFrom('merchants')
    .select('userId')
    .where('id', '=', id)
    .unionAll(ctx.db.selectFrom('wallets').select('userId').where('id', '=', id))
    .executeTakeFirst();
  return readUser(ctx, { id: owner?.userId ?? id });
}

export async function findWallet(ctx: Context, typed: string): Promise<WalletRow> {
  const user = await findUser(ctx, typed);
  return found(await findWalletOf(ctx, user.id), "person's wallet");
}

export async function findMerchantOf(ctx: Context, typed: string): Promise<MerchantRow> {
  const user = await findUser(ctx, typed);
  return found(await findMerchantEvenIfDeleted(ctx, { userId: user.id }), "person's business");
}

/** People quote an order by its number, which is not unique. */
const OrderId = z.guid('Give the order’s id. "user <person>" lists it beside its number.');

export const findOrder = (ctx: Context, typed: string) =>
  readOrder(ctx, 'operator', parsed(OrderId, 'order', typed.trim()));

/** By its own id or by the gateway's. */
export async function findTopUp({ db }: Context, typed: string) {
  const gatewayIntentId = typed.trim();
  const topUp = await db
    .selectFrom('topUps')
    .select(['id', 'userId', 'walletId', 'amountMinor', 'status', 'failure', 'gatewayIntentId'])
    .select(['createdAt', 'endedAt'])
    .where(eb => eb.or({ gatewayIntentId, id: IdInput.safeParse(gatewayIntentId).data }))
    .executeTakeFirst();
  return found(topUp, 'top-up');
}
