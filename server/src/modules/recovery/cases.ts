/** What `recover` cannot put right by itself. Each gives false if its case was opened before. */
import { formatMoney } from '@vendor-wallet/contract';
import type { Tx } from '../../platform/context.ts';
import { bankReferenceOf, type BankTransferRow, type FiledTransfer } from '../bank/index.ts';
import { openCase } from '../cases/index.ts';
import { readWallet } from '../ledger/index.ts';

type Owned = Pick<BankTransferRow, 'id' | 'kind' | 'amountMinor' | 'walletId'>;

async function flag(tx: Tx, transfer: Owned | FiledTransfer, occasion: string, problem: string) {
  const { id, kind, amountMinor, walletId } = transfer;
  return openCase(tx, {
    occasion: `${kind}:${id}:${occasion}`,
    kind: 'recovery',
    summary: `The ${kind} ${bankReferenceOf(transfer)} of ${formatMoney(amountMinor, tx.settings.currency)} ${problem}`,
    userId: walletId && (await readWallet(tx, walletId)).userId,
  });
}

export const flagPaidTwice = (
  tx: Tx,
  batchId: number,
  transfer: Owned & { batchId: number | null },
) =>
  flag(
    tx,
    transfer,
    `twice:${batchId}`,
    `is in the file of batch ${batchId}, and ${transfer.batchId ? `also in batch ${transfer.batchId}` : 'was cancelled since'}. So its money may have moved twice. Ask the bank to reverse one.`,
  );

export const flagOwnerless = (tx: Tx, batchId: number, transfer: FiledTransfer) =>
  flag(
    tx,
    { ...transfer, walletId: undefined },
    'ownerless',
    `in batch ${batchId} is of someone who joined after the backup, and whose account is lost. The file has their name. Ask them to sign up again.`,
  );

export const flagStillWaiting = (tx: Tx, payout: Owned) =>
  flag(
    tx,
    payout,
    'still-waiting',
    'is in no bank file, while a later one was paid from money that the wallet lacked. It may have been cancelled and requested again, so payouts are on hold. Ask before you "release" them.',
  );
