import { BankAccount } from '@vendor-wallet/contract';
import { requireDataKey } from '../../../platform/attach.ts';
import type { Context } from '../../../platform/context.ts';
import { Refusal } from '../../../platform/refusal.ts';
import { maskReference } from '../../bank/index.ts';
import { answerWithPayout } from '../../disputes/index.ts';
import { findMerchant } from '../../merchants/index.ts';
import { payOutRemainder } from '../../payouts/index.ts';
import { shortfallOf } from '../../topups/index.ts';
import { aboutUser, money, nothingToDoUnless, type Change } from '../changes/plan.ts';
import { findWallet } from '../find.ts';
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
  const wallet = await findWallet(tx, input.subject);
  const { userId } = wallet;
  return {
    ...aboutUser(userId),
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
      const { id, amountMinor } = await payOutRemainder(tx, wallet.id, externalRef, account);
      await answerWithPayout(tx, wallet.id, id);
      const destination = account
        ? `the account ${maskReference(account.reference)}`
        : 'the linked account';
      const shortfallMinor = await shortfallOf(tx, wallet.id);
      const unpaid =
        shortfallMinor > 0 ? ` Their shortfall of ${money(tx, shortfallMinor)} stays unpaid.` : '';
      return `Pay out ${money(tx, amountMinor)} to ${destination}, with the next bank export.${unpaid}`;
    },
  };
};
