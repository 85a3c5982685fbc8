/** What a locked merchant agrees to for their linked account, and how they take it back. */
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import { lockMerchant, setAutoDebit, type MerchantRow } from '../merchants/index.ts';
import { linkedAccounts, openAccount, unlinkAccount } from './accounts.ts';
import { refuseIfDebitsBlocked } from './debit-blocks.ts';
import { maskedReferenceOf } from './details/account.ts';
import { endMandates, storeMandate, type DebitSource } from './mandates.ts';

/** The linked account, as a transfer keeps it. With an id, it must be the one that the merchant saw. */
export async function requireAccount(tx: Tx, merchant?: MerchantRow, expectedId?: string) {
  const [linked] = merchant ? await linkedAccounts(tx, [merchant.id]) : [];
  const account = linked && openAccount(tx, linked.sealed);
  if (!account) {
    throw new Refusal('payout_account_required');
  }
  if (expectedId && expectedId !== linked.id) {
    throw new Refusal(
      'invalid_state',
      'Your payout account has changed, so nothing was done. Check it, and try again.',
    );
  }
  return {
    accountId: linked.id,
    sealedAccount: linked.sealed,
    maskedReference: maskedReferenceOf(account),
  };
}

export async function agreeToOneDebit(
  tx: Tx,
  merchant: MerchantRow,
  amountMinor: number,
  expectedAccountId?: string,
): Promise<DebitSource> {
  const account = await requireAccount(tx, merchant, expectedAccountId);
  await refuseIfDebitsBlocked(tx, merchant.id);
  const mandateId = await storeMandate(tx, merchant, account, { kind: 'once', amountMinor });
  return { ...account, mandateId };
}

/** Turning it on again keeps the mandate that there is. */
export async function switchAutoDebit(
  tx: Tx,
  merchant: MerchantRow,
  on: boolean,
  expectedAccountId?: string,
): Promise<void> {
  if (!on) {
    return endMandates(tx, merchant.id, 'automatic');
  }
  const account = await requireAccount(tx, merchant, expectedAccountId);
  await refuseIfDebitsBlocked(tx, merchant.id);
  if (!merchant.autoDebit) {
    await storeMandate(tx, merchant, account, { kind: 'automatic' });
    await setAutoDebit(tx, merchant.id, true);
  }
}

/** With an id, a late repeat leaves alone an account that was linked since. */
export const removeAccount = (ctx: Context, userId: string, accountId?: string): Promise<void> =>
  transact(ctx, async tx => {
    const merchant = await lockMerchant(tx, { userId });
    if (merchant?.payoutAccountId && (!accountId || accountId === merchant.payoutAccountId)) {
      await unlinkAccount(tx, merchant.id, 'removed');
    }
  });
