import type { Tx } from '../../../platform/context.ts';
import { findByReference, unsettledDebitsOf, type BankTransferRow } from '../../bank/index.ts';
import { undoBankTransfer } from '../../disputes/index.ts';
import { readWallet } from '../../ledger/index.ts';
import { lockMerchant } from '../../merchants/index.ts';
import { money, nothingToDoUnless, type Change } from './plan.ts';

async function findTransfer(tx: Tx, typed: string) {
  const transfer = await findByReference(tx, typed);
  const { userId } = await readWallet(tx, transfer.walletId);
  return { transfer, plan: { subject: `${transfer.kind} ${transfer.id}`, about: { userId } } };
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
  const { transfer, plan } = await findTransfer(tx, subject);
  const { kind, amountMinor } = transfer;
  return {
    ...plan,
    async apply(externalRef) {
      const withdrawal = kind === 'debit' ? await describeWithdrawal(tx, transfer) : '';
      nothingToDoUnless(
        await undoBankTransfer(tx, transfer, externalRef, 'returned'),
        'This return is on record already.',
      );
      return `Record that the bank returned a ${kind} of ${money(tx, amountMinor)}, and unlink its account.${withdrawal}`;
    },
  };
};

const EFFECT_OF_CANCELLING = {
  payout: 'which goes back to its wallet',
  debit: 'whose fees are owed again',
};

export const bankCancel: Change = async (tx, { subject }) => {
  const { transfer, plan } = await findTransfer(tx, subject);
  const { kind, amountMinor } = transfer;
  return {
    ...plan,
    async apply(externalRef) {
      nothingToDoUnless(
        await undoBankTransfer(tx, transfer, externalRef, 'cancelled'),
        `This ${kind} is undone already.`,
      );
      return `Cancel a ${kind} of ${money(tx, amountMinor)}, ${EFFECT_OF_CANCELLING[kind]}.`;
    },
  };
};
