/** Transfers that the restored database has already, since they were made before its backup. */
import { formatMoney } from '@vendor-wallet/contract';
import type { Tx } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import { adoptAsSent, findBatched, type FiledTransfer } from '../bank/index.ts';
import { flagPaidTwice } from './cases.ts';
import { findOwnerless } from './ownerless.ts';

/** Marks those that still wait as sent. Gives their count, and the transfers that are not on record. */
export async function settleKnown(tx: Tx, batchId: number, filed: FiledTransfer[]) {
  const ids = filed.map(({ id }) => id);
  const batched = await findBatched(tx, ids);
  const records = new Map(
    [...batched, ...(await findOwnerless(tx, ids))].map(record => [record.id, record]),
  );
  const money = (minor: number) => formatMoney(minor, tx.settings.currency);
  for (const { id, kind, amountMinor } of filed) {
    const record = records.get(id);
    if (record && (record.kind !== kind || record.amountMinor !== amountMinor)) {
      throw new Refusal(
        'invalid_request',
        `Batch ${batchId} has ${id} as a ${kind} of ${money(amountMinor)}, but it is a ${record.kind} of ${money(record.amountMinor)}. Give the file as it was written.`,
      );
    }
  }

  const waiting = batched.filter(({ settledAt, wasCancelled }) => !settledAt && !wasCancelled);
  await adoptAsSent(
    tx,
    batchId,
    waiting.map(({ id }) => id),
  );
  let caseCount = 0;
  for (const transfer of batched) {
    if (transfer.wasCancelled || (transfer.batchId ?? batchId) !== batchId) {
      caseCount += Number(await flagPaidTwice(tx, batchId, transfer));
    }
  }
  return {
    settledCount: waiting.length,
    caseCount,
    unknown: filed.filter(({ id }) => !records.has(id)),
  };
}
