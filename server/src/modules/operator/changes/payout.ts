import { BankAccount } from '@vendor-wallet/contract';
import { requireDataKey } from '../../../platform/attach.ts';
import type { Context } from '../../../platform/context.ts';
import { found, Refusal } from '../../../platform/refusal.ts';
import { maskReference } from '../../bank/index.ts';
import { findWalletOf } from '../../ledger/index.ts';
import { findMerchant } from '../../merchants/index.ts';
import { payOutRemainder } from '../../payouts/index.ts';
import { money, nothingToDoUnless, type Change } from '../changes/plan.ts';
import { findUser } from '../find.ts';
import { parsed, type Input } from '../input.ts';

function givenAccount(ctx: Context, { holder, account }: Input): BankAccount | undefined {
  if (holder === undefined && account === undefined) {
    return undefined;
  }
  requireDataKey(ctx);
  return {
    holder: parsed(BankAccount.shape.holder, 'holder', holder),
    reference: parsed(BankAccount.shape.reference, 'account', account),
  };
}

export const payout: Change = async (tx, input) => {
  const account = givenAccount(tx, input);
  const { id: userId } = await findUser(tx, input.subject);
  const wallet = found(await findWalletOf(tx, userId), "person's wallet");
  return {
    subject: `user ${userId}`,
    about: { userId },
    repeatKey: [],
    resolves: { userId, kind: 'account_closure' },
    async apply(externalRef) {
      nothingToDoUnless(wallet.balanceMinor, 'This wallet is empty.');
      if (!account && !(await findMerchant(tx, { userId }))?.payoutAccountId) {
        throw new Refusal(
          'payout_account_required',
          'This person has no linked account. Give --holder and --account.',
        );
      }
      const { amountMinor } = await payOutRemainder(tx, wallet.id, externalRef, account);
      const destination = account
        ? `the account ${maskReference(account.reference)}`
        : 'the linked account';
      return `Pay out ${money(tx, amountMinor)} to ${destination}, with the next bank export.`;
    },
  };
};
