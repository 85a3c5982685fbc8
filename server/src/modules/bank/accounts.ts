import { randomUUID } from 'node:crypto';
import type { Context, Tx } from '../../platform/context.ts';
import { seal, unseal } from '../../platform/crypto.ts';
import { anyOf } from '../../platform/database/index.ts';
import { setPayoutAccount } from '../merchants/index.ts';
import { maskedReferenceOf, type BankAccount } from './details/account.ts';
import { checkOneLine } from './details/one-line.ts';
import { endMandates } from './mandates.ts';
import { forgetUnlinking, recordUnlinking, type UnlinkCause } from './unlinked.ts';

export const sealAccount = ({ dataKey }: Context, account: BankAccount): Buffer =>
  seal(dataKey, Buffer.from(JSON.stringify(account)));

/** As release 0.1.0 sealed it, with hardly a check. */
interface UncheckedAccount {
  holder: string;
  reference: string;
}

function decrypt({ dataKey }: Context, sealed: Buffer): BankAccount | UncheckedAccount | undefined {
  try {
    return JSON.parse(unseal(dataKey, sealed).toString());
  } catch {
    return undefined;
  }
}

/** Gives nothing for one that cannot be decrypted, or is from 0.1.0 and fails today's checks. */
export function openAccount(ctx: Context, sealed: Buffer): BankAccount | undefined {
  const stored = decrypt(ctx, sealed);
  return stored && 'reference' in stored
    ? checkOneLine(ctx.settings.currency, stored.reference, { holder: stored.holder }).account
    : stored;
}

export const linkedAccounts = (ctx: Context, merchantIds: string[]) =>
  ctx.db
    .selectFrom('payoutAccounts')
    .selectAll()
    .where('merchantId', '=', anyOf(merchantIds))
    .execute();

async function deleteAccountOf(tx: Tx, merchantId: string) {
  await endMandates(tx, merchantId);
  await tx.db.deleteFrom('payoutAccounts').where('merchantId', '=', merchantId).execute();
}

/** Replaces any account linked before. Gives the new one's id. */
export async function linkAccount(
  tx: Tx,
  merchantId: string,
  account: BankAccount,
  id: string = randomUUID(),
): Promise<string> {
  await forgetUnlinking(tx, merchantId);
  await setPayoutAccount(tx, merchantId, id);
  await deleteAccountOf(tx, merchantId);
  await tx.db
    .insertInto('payoutAccounts')
    .values({
      id,
      merchantId,
      sealed: sealAccount(tx, account),
      maskedReference: maskedReferenceOf(account),
      linkedAt: tx.clock.now(),
    })
    .execute();
  return id;
}

export async function unlinkAccount(tx: Tx, merchantId: string, cause: UnlinkCause): Promise<void> {
  await recordUnlinking(tx, merchantId, cause);
  await setPayoutAccount(tx, merchantId, null);
  await deleteAccountOf(tx, merchantId);
}
