import { randomUUID } from 'node:crypto';
import type { BankAccount } from '@vendor-wallet/contract';
import { hint } from '../../../platform/bus.ts';
import type { Context, Tx } from '../../../platform/context.ts';
import { seal, unseal } from '../../../platform/crypto.ts';
import { anyOf } from '../any-of.ts';

export const sealAccount = ({ dataKey }: Context, account: BankAccount): Buffer =>
  seal(dataKey, Buffer.from(JSON.stringify(account)));

export const unsealAccount = ({ dataKey }: Context, sealed: Buffer): BankAccount =>
  JSON.parse(unseal(dataKey, sealed).toString());

export const linkedAccounts = (ctx: Context, merchantIds: string[]) =>
  ctx.db
    .selectFrom('payoutAccounts')
    .selectAll()
    .where('merchantId', '=', anyOf(merchantIds))
    .execute();

async function pointMerchantAt(tx: Tx, merchantId: string, payoutAccountId: string | null) {
  const { userId } = await tx.db
    .updateTable('merchants')
    .set({ payoutAccountId, ...(!payoutAccountId && { autoDebit: false }) })
    .where('id', '=', merchantId)
    .returning('userId')
    .executeTakeFirstOrThrow();
  await tx.db.deleteFrom('payoutAccounts').where('merchantId', '=', merchantId).execute();
  hint(tx, userId, 'stall');
}

/** Replaces any account linked before. Gives the new one's id. */
export async function linkAccount(
  tx: Tx,
  merchantId: string,
  account: BankAccount,
): Promise<string> {
  const id = randomUUID();
  await pointMerchantAt(tx, merchantId, id);
  await tx.db
    .insertInto('payoutAccounts')
    .values({ id, merchantId, sealed: sealAccount(tx, account), linkedAt: tx.clock.now() })
    .execute();
  return id;
}

/** Automatic debit goes with it, so that the switch is never on with nothing to debit. */
export const unlinkAccount = (tx: Tx, merchantId: string): Promise<void> =>
  pointMerchantAt(tx, merchantId, null);
