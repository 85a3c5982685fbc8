import { requireDataKey } from '../../../platform/attach.ts';
import type { Context } from '../../../platform/context.ts';
import { invalidField, Refusal } from '../../../platform/refusal.ts';
import { checkOneLine, maskedReferenceOf, type BankAccount } from '../../bank/index.ts';
import { answerWithPayout } from '../../disputes/index.ts';
import { findMerchant } from '../../merchants/index.ts';
import { payOutRemainder } from '../../payouts/index.ts';
import { shortfallOf } from '../../topups/index.ts';
import { aboutUser, money, nothingToDoUnless, type Change } from '../changes/plan.ts';
import { findWallet } from '../find.ts';
import type { Input } from '../input.ts';

const OPTION_OF: Record<string, string> = { holder: 'holder', accountType: 'account-type' };

function givenAccount(ctx: Context, input: Input): BankAccount | undefined {
  const { holder, account: numbers, accountType } = input;
  if ((holder ?? numbers ?? accountType) === undefined) {
    return undefined;
  }
  requireDataKey(ctx);
  const { account, faults } = checkOneLine(ctx.settings.currency, numbers ?? '', {
    holder,
    accountType,
  });
  const [first] = Object.entries(faults ?? {});
  if (first) {
    const [field, fault] = first;
    throw invalidField(OPTION_OF[field] ?? 'account', fault);
  }
  return account;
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
        ? `the account ${maskedReferenceOf(account)}`
        : 'the linked account';
      const shortfallMinor = await shortfallOf(tx, wallet.id);
      const unpaid =
        shortfallMinor > 0 ? ` Their shortfall of ${money(tx, shortfallMinor)} stays unpaid.` : '';
      return `Pay out ${money(tx, amountMinor)} to ${destination}, with the next bank export.${unpaid}`;
    },
  };
};
