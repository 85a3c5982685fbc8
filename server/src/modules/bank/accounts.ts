import { randomUUID } from 'node:crypto';
import type { BankAccount } from '@vendor-wallet/contract';
import type { Context, Tx } from '../../platform/context.ts';
import { seal, unseal } from '../../platform/crypto.ts';
import { anyOf } from '../../platform/database/index.ts';
import { setPayoutAccount } from '../merchants/index.ts';

export const sealAccount = ({ dataKey }: Context, account: BankAccount): Buffer =>
  seal(dataKey, Buffer.from(JSON.stringify(account)));

export const unsealAccount = ({ dataKey }: Context, sealed: Buffer): BankAccount =>
  JSON.parse(unseal(dataKey, sealed).toString());

export const maskReference = (reference: string): string =>
  `•••• ${reference.replaceAll(' ', '').slice(-4)}`;

export const linkedAccounts = (ctx: Context, merchantIds: string[]) =>
  ctx.db
    .selectFrom('payoutAccounts')
    .selectAll()
    .where('merchantId', '=', anyOf(merchantIds))
    .execute();

const deleteAccountOf = ({ db }: Tx, merchantId: string) =>
  db.deleteFrom('payoutAccounts').where('merchantId', '=', merchantId).execute();

/** Replaces any account linked before. Gives the new one's id. */
export async function linkAccount(
  tx: Tx,
  merchantId: string,
  account: BankAccount,
): Promise<string> {
  const id = randomUUID();
  await setPayoutAccount(tx, merchantId, id);
  await deleteAccountOf(tx, merchantId);
  await tx.db
    .insertInto('payoutAccounts')
    .values({ id, merchantId, sealed: sealAccount(tx, account), linkedAt: tx.clock.now() })
    .execute();
  return id;
}

export async function unlinkAccount(tx: Tx, merchantId: string): Promise<void> {
  await setPayoutAccount(tx, merchantId, null);
  await deleteAccountOf(tx, merchantId);
}
