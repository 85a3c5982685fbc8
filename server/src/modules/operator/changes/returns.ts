import type { Tx } from '../../../platform/context.ts';
import { found } from '../../../platform/refusal.ts';
import { findBankTransfer, unsettledDebitsOf, type BankTransferRow } from '../../bank/index.ts';
import { reopenIfAnsweredBy } from '../../disputes/index.ts';
import { returnDebit } from '../../fees/index.ts';
import { readWallet } from '../../ledger/index.ts';
import { lockMerchant } from '../../merchants/index.ts';
import { returnPayout } from '../../payouts/index.ts';
import { parseId } from '../input.ts';
import { money, nothingToDoUnless, type Change } from './plan.ts';

async function findTransfer(tx: Tx, typedId: string) {
  const id = parseId('transfer', typedId);
  const transfer = found(await findBankTransfer(tx, { id }), 'payout or debit');
  const { userId } = await readWallet(tx, transfer.walletId);
  return { ...transfer, userId, plan: { subject: `${transfer.kind} ${id}`, about: { userId } } };
}

/** The debits that returning this one takes with it. The lock keeps new ones out meanwhile. */
async function describeWithdrawal(tx: Tx, { id, walletId, accountId }: BankTransferRow) {
  await lockMerchant(tx, { walletId });
  const others = (await unsettledDebitsOf(tx, accountId)).filter(debit => debit.id !== id);
  const totalMinor = others.reduce((sum, debit) => sum + debit.amountMinor, 0);
  return totalMinor > 0
    ? ` Withdraw its debits of ${money(tx, totalMinor)} that await export.`
    : '';
}

export const bankReturned: Change = async (tx, { subject }) => {
  const transfer = await findTransfer(tx, subject);
  const { plan, id, userId, kind, amountMinor } = transfer;
  return {
    ...plan,
    async apply(externalRef) {
      const withdrawal = kind === 'debit' ? await describeWithdrawal(tx, transfer) : '';
      const recordReturn = kind === 'debit' ? returnDebit : returnPayout;
      nothingToDoUnless(
        await recordReturn(tx, id, externalRef),
        'This return is on record already.',
      );
      await reopenIfAnsweredBy(tx, userId, id);
      return `Record that the bank returned a ${kind} of ${money(tx, amountMinor)}, and unlink its account.${withdrawal}`;
    },
  };
};

export const bankCancel: Change = async (tx, { subject }) => {
  const { plan, id, userId, amountMinor } = await findTransfer(tx, subject);
  return {
    ...plan,
    async apply(externalRef) {
      nothingToDoUnless(
        await returnPayout(tx, id, externalRef, 'cancelled'),
        'This payout is back in its wallet already.',
      );
      await reopenIfAnsweredBy(tx, userId, id);
      return `Cancel a payout of ${money(tx, amountMinor)}, which goes back to its wallet.`;
    },
  };
};
