import { totalMinorOf } from '@vendor-wallet/contract';
import type { Tx } from '../../../platform/context.ts';
import {
  findByReference,
  isPaused,
  unsettledDebitsOf,
  type BankTransferRow,
} from '../../bank/index.ts';
import { undoBankTransfer } from '../../disputes/index.ts';
import { readWallet } from '../../ledger/index.ts';
import { lockMerchant } from '../../merchants/index.ts';
import { findOwnerlessByReference, returnOwnerless } from '../../recovery/index.ts';
import { money, nothingToDoUnless, type Change } from './plan.ts';

async function findTransfer(tx: Tx, typed: string) {
  const transfer = await findByReference(tx, typed);
  const { userId } = await readWallet(tx, transfer.walletId);
  return { transfer, plan: { subject: `${transfer.kind} ${transfer.id}`, about: { userId } } };
}

/** What else a return does. The lock keeps new debits out meanwhile. */
async function describeAftermath(tx: Tx, transfer: BankTransferRow) {
  const { id, kind, walletId, accountId, settledAt } = transfer;
  const merchant = await lockMerchant(tx, { walletId });
  const waiting = kind === 'debit' ? await unsettledDebitsOf(tx, accountId) : [];
  const others = waiting.filter(debit => debit.id !== id);
  const totalMinor = totalMinorOf(others);
  return [
    accountId && accountId === merchant?.payoutAccountId ? ', and unlink its account.' : '.',
    totalMinor > 0 && `Withdraw its debits of ${money(tx, totalMinor)} that await export.`,
    !settledAt &&
      !(await isPaused(tx)) &&
      'It is in no bank file, so "bank cancel" may be what you mean.',
  ]
    .filter(Boolean)
    .join(' ');
}

const ON_RECORD = 'This return is on record already.';

const describeReturn = (
  tx: Tx,
  { kind, amountMinor }: Pick<BankTransferRow, 'kind' | 'amountMinor'>,
) => `Record that the bank returned a ${kind} of ${money(tx, amountMinor)}`;

export const bankReturned: Change = async (tx, { subject }) => {
  const ownerless = await findOwnerlessByReference(tx, subject);
  if (ownerless) {
    return {
      subject: `${ownerless.kind} ${ownerless.id}`,
      about: {},
      async apply(externalRef) {
        nothingToDoUnless(await returnOwnerless(tx, subject, externalRef), ON_RECORD);
        return `${describeReturn(tx, ownerless)}, whose owner was lost in a restore.`;
      },
    };
  }
  const { transfer, plan } = await findTransfer(tx, subject);
  return {
    ...plan,
    async apply(externalRef) {
      nothingToDoUnless(
        !transfer.wasCancelled,
        `This ${transfer.kind} was cancelled before it went to the bank.`,
      );
      const aftermath = await describeAftermath(tx, transfer);
      nothingToDoUnless(await undoBankTransfer(tx, transfer, externalRef, 'returned'), ON_RECORD);
      return describeReturn(tx, transfer) + aftermath;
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
