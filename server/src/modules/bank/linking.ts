import type { Currency, PayoutSetup } from '@vendor-wallet/contract';
import { later, MINUTE_MS } from '../../platform/clock.ts';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { randomToken, sha256 } from '../../platform/crypto.ts';
import { found } from '../../platform/refusal.ts';
import { findMerchant, lockMerchant, type MerchantRow } from '../merchants/index.ts';
import { linkAccount, linkedAccounts, openAccount, unlinkAccount } from './accounts.ts';
import { debitsBlocked, removeDebitBlock } from './debit-blocks.ts';
import { maskedReferenceOf, schemesOf, type BankAccount } from './details/account.ts';
import { payoutsHeld } from './holds.ts';
import { creditorOf, eraseMasksInMandates } from './mandates.ts';
import { isPaused } from './pause.ts';
import { readUnlinking } from './unlinked.ts';

export const LINK_LASTS_MINUTES = 15;

const testAccountIn = (currency: Currency): BankAccount => ({
  holder: 'Test Account',
  ...(schemesOf(currency).includes('ach')
    ? {
        scheme: 'ach',
        routingNumber: '110000000',
        accountNumber: '000123456789',
        accountType: 'checking',
      }
    : { scheme: 'iban', iban: 'DE89370400440532013000' }),
});

/** A token for the linking page. It ends any earlier one. */
export async function issueLink(ctx: Context, merchantId: string): Promise<string> {
  const token = randomToken();
  const link = {
    tokenHash: sha256(token),
    expiresAt: later(ctx.clock.now(), LINK_LASTS_MINUTES * MINUTE_MS),
  };
  await ctx.db
    .insertInto('payoutLinks')
    .values({ merchantId, ...link })
    .onConflict(conflict => conflict.column('merchantId').doUpdateSet(link))
    .execute();
  return token;
}

/** Whose link this is, while it is unused and fresh. */
export async function merchantOfLink(
  ctx: Context,
  token: string,
): Promise<MerchantRow | undefined> {
  const link = await ctx.db
    .selectFrom('payoutLinks')
    .select('merchantId as id')
    .where('tokenHash', '=', sha256(token))
    .where('expiresAt', '>', ctx.clock.now())
    .executeTakeFirst();
  return link && findMerchant(ctx, link);
}

/** Links the account and uses up the link. Gives false if another request got there first. */
export const redeemLink = (
  ctx: Context,
  merchantId: string,
  token: string,
  account: BankAccount,
): Promise<boolean> =>
  transact(ctx, async tx => {
    const merchant = await lockMerchant(tx, { id: merchantId });
    const { numDeletedRows } = await tx.db
      .deleteFrom('payoutLinks')
      .where('merchantId', '=', merchantId)
      .where('tokenHash', '=', sha256(token))
      .executeTakeFirst();
    if (!merchant || !numDeletedRows) {
      return false;
    }
    await linkAccount(tx, merchantId, account);
    return true;
  });

/** Does what finishing the linking page would. Gives the account's id. */
export const linkTestAccount = (ctx: Context, merchantId: string): Promise<string> =>
  transact(ctx, async tx => {
    const { id } = found(await lockMerchant(tx, { id: merchantId }), 'merchant');
    return linkAccount(tx, id, testAccountIn(ctx.settings.currency));
  });

/** For account deletion. A payout or debit that the bank has yet to settle keeps its own copy. */
export async function eraseBankDetails(tx: Tx, merchantId: string): Promise<void> {
  await unlinkAccount(tx, merchantId, 'removed');
  await eraseMasksInMandates(tx, merchantId);
  await removeDebitBlock(tx, merchantId);
  await tx.db.deleteFrom('payoutLinks').where('merchantId', '=', merchantId).execute();
}

export async function readPayoutSetup(ctx: Context, merchantId: string): Promise<PayoutSetup> {
  const [linked] = await linkedAccounts(ctx, [merchantId]);
  const account = linked && openAccount(ctx, linked.sealed);
  return {
    account: account
      ? { id: linked.id, holder: account.holder, maskedReference: maskedReferenceOf(account) }
      : null,
    debitsBlocked: await debitsBlocked(ctx, merchantId),
    payoutsHeld: await payoutsHeld(ctx, merchantId),
    paused: await isPaused(ctx),
    unlinked: await readUnlinking(ctx, merchantId),
    creditor: creditorOf(ctx.settings),
  };
}
