import { isDeepStrictEqual } from 'node:util';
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

/** An account's id comes from the link that made it, so a used link can still find its account. */
const accountIdFrom = (token: string) => sha256(`account ${token}`).toString('hex', 0, 16);

async function hasLinked(ctx: Context, token: string, account: BankAccount) {
  const linked = await ctx.db
    .selectFrom('payoutAccounts')
    .select('sealed')
    .where('id', '=', accountIdFrom(token))
    .executeTakeFirst();
  return isDeepStrictEqual(linked && openAccount(ctx, linked.sealed), account);
}

/** Links the account and uses up the link. Gives true also if this link has linked it already. */
export const redeemLink = (ctx: Context, token: string, account: BankAccount): Promise<boolean> =>
  transact(ctx, async tx => {
    const owner = await merchantOfLink(tx, token);
    const merchant = owner && (await lockMerchant(tx, { id: owner.id }));
    const link = tx.db.deleteFrom('payoutLinks').where('tokenHash', '=', sha256(token));
    if (merchant && (await link.executeTakeFirst()).numDeletedRows) {
      await linkAccount(tx, merchant.id, account, accountIdFrom(token));
    }
    return hasLinked(tx, token, account);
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
