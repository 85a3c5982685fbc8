/** After a restore: books what the bank files say was paid since the backup, and ends the pause. */
import type { Tx } from '../../platform/context.ts';
import {
  endPause,
  type AdoptedTransfer,
  type BankFile,
  type FiledTransfer,
} from '../bank/index.ts';
import { catchUpFees } from '../fees/index.ts';
import { adoptBatches, batchesOfNobodyKnown, inGroups, refuseIfInBackup } from './batches.ts';
import { bookDebits, bookPayouts } from './book.ts';
import { settleKnown } from './known.ts';
import { bookOwnerless } from './ownerless.ts';
import { findOwners } from './owners.ts';
import { holdDoubtfulPayouts, Returns } from './returns.ts';
import { flagUnfinishedOrders } from './unfinished.ts';

interface Recovery {
  files: BankFile[];
  /** The references of transfers that bounced or were cancelled after the backup. */
  returned: string[];
  /** The operator knows that a file is missing. */
  isIncomplete: boolean;
  externalRef: string;
}

/** Deals with the transfers that touch no wallet, and gives the rest in groups, oldest first. */
async function sortOut(tx: Tx, files: BankFile[]) {
  const groups = [];
  const done = { settledCount: 0, ownerless: [] as FiledTransfer[], caseCount: 0 };
  for (const { batchId, transfers } of inGroups(files)) {
    const { settledCount, caseCount, unknown } = await settleKnown(tx, batchId, transfers);
    const { owned, ownerless } = await findOwners(tx, unknown);
    for (const transfer of ownerless) {
      await bookOwnerless(tx, batchId, transfer);
    }
    done.settledCount += settledCount;
    done.ownerless.push(...ownerless);
    done.caseCount += caseCount + ownerless.length;
    groups.push({
      batchId,
      debits: owned.filter(({ kind }) => kind === 'debit'),
      payouts: owned.filter(({ kind }) => kind === 'payout'),
    });
  }
  return { groups, ...done };
}

const walletsOf = (transfers: AdoptedTransfer[]) => transfers.map(({ walletId }) => walletId);

/**
 * A payout took what was left after debits and fees, with any earlier payout that had come back. So
 * those are booked first, and a shortfall is then only what the restore lost.
 */
export async function recover(tx: Tx, { files, returned, isIncomplete, externalRef }: Recovery) {
  const pause = await endPause(tx);
  const wasPaused = Boolean(pause);
  const batchIds = await adoptBatches(tx, files, { isIncomplete, wasPaused });
  const { groups, caseCount, ...counts } = await sortOut(tx, files);
  const foreignBatchIds = batchesOfNobodyKnown(files, counts.ownerless);
  if (wasPaused) {
    refuseIfInBackup(foreignBatchIds, batchIds);
  }
  const returns = new Returns(returned, externalRef);

  for (const { batchId, debits } of groups) {
    await bookDebits(tx, batchId, debits);
  }
  await returns.undoThoseOnRecord(tx);
  const booked = [];
  for (const { batchId, debits, payouts } of groups) {
    await catchUpFees(tx, walletsOf([...debits, ...payouts]));
    booked.push(...(await bookPayouts(tx, batchId, payouts, pause)));
    await returns.undoThoseOnRecord(tx);
  }
  returns.refuseIfAnyIsLeft();

  const shortfalls = booked.filter(({ shortfallMinor }) => shortfallMinor > 0);
  const unfinishedOrders = await flagUnfinishedOrders(tx, walletsOf(shortfalls), pause);
  const heldCount = await holdDoubtfulPayouts(tx, walletsOf(shortfalls), externalRef);
  return {
    wasPaused,
    batchIds,
    payouts: booked,
    debits: groups.flatMap(({ debits }) => debits),
    shortfalls,
    unfinishedOrders,
    foreignBatchIds,
    returnedCount: returns.count,
    caseCount: caseCount + unfinishedOrders.length + heldCount,
    ...counts,
  };
}

export type Recovered = Awaited<ReturnType<typeof recover>>;
