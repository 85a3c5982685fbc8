import type { Tx } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import {
  adoptBatch,
  confirmBatch,
  lastBatch,
  type BankFile,
  type FiledTransfer,
} from '../bank/index.ts';

const GROUP_SIZE = 1000;

/**
 * A batch starts only once the bank has the one before, so the bank has every file up to the
 * newest. One that is forgotten here would be paid again.
 */
function refuseIfAnyIsMissing(files: BankFile[], lastKnownId: number, newestId: number) {
  for (let id = lastKnownId + 1; id <= newestId; id++) {
    const given = files.filter(file => file.batchId === id);
    const parts = new Set(given.map(file => file.part)).size;
    if (given.every(file => file.parts > parts)) {
      const missing = parts === 0 ? `Batch ${id} is missing.` : `Batch ${id} has a second file.`;
      throw new Refusal(
        'invalid_request',
        `${missing} Give every bank file written since the backup. If one is lost, your bank may have a copy. To go on without it, add --incomplete.`,
      );
    }
  }
}

/** Records the files' batches as confirmed, which uses up their numbers. Gives those that were not. */
export async function adoptBatches(
  tx: Tx,
  files: BankFile[],
  { isIncomplete, wasPaused }: { isIncomplete: boolean; wasPaused: boolean },
): Promise<number[]> {
  const ids = files.map(file => file.batchId).sort((a, b) => a - b);
  const newestId = ids.at(-1) ?? 0;
  const last = await lastBatch(tx);
  if (!isIncomplete) {
    refuseIfAnyIsMissing(files, last?.id ?? 0, newestId);
  }
  const adopted = [];
  // With no pause, an unconfirmed batch may be newer than the file that has its number.
  if (last && !last.confirmedAt && (newestId > last.id || (wasPaused && newestId === last.id))) {
    await confirmBatch(tx, last.id);
    adopted.push(last.id);
  }
  for (const id of ids) {
    if (await adoptBatch(tx, id)) {
      adopted.push(id);
    }
  }
  return adopted;
}

/** A bank file does not name its market, so only this tells of one that is another's. */
export function batchesOfNobodyKnown(files: BankFile[], ownerless: FiledTransfer[]): number[] {
  const ownerlessIds = new Set(ownerless.map(({ id }) => id));
  const ours = files.filter(({ transfers }) => transfers.some(({ id }) => !ownerlessIds.has(id)));
  const ids = new Set(files.map(file => file.batchId));
  return [...ids].filter(id => !ours.some(file => file.batchId === id)).sort((a, b) => a - b);
}

export function refuseIfInBackup(foreignIds: number[], adoptedIds: number[]): void {
  const id = foreignIds.find(foreignId => !adoptedIds.includes(foreignId));
  if (id) {
    throw new Refusal(
      'invalid_request',
      `The backup has a batch ${id}, and the file of that number names only people who are unknown here. So it is another market’s. Give this market’s files.`,
    );
  }
}

/** The files' transfers, oldest batch first, in groups that suit one statement. Each comes once. */
export function* inGroups(files: BankFile[]) {
  const batchOf = new Map<string, number>();
  const oldestFirst = files.toSorted((a, b) => a.batchId - b.batchId);
  for (const { batchId, transfers: all } of oldestFirst) {
    const twice = all.find(({ id }) => (batchOf.get(id) ?? batchId) !== batchId);
    if (twice) {
      throw new Refusal(
        'invalid_request',
        `Transfer ${twice.id} is in batches ${batchOf.get(twice.id)} and ${batchId}. Leave out the one that the bank never had. If it had both, give the later in a second run, which opens a case.`,
      );
    }
    const transfers = all.filter(({ id }) => !batchOf.has(id));
    transfers.forEach(({ id }) => batchOf.set(id, batchId));
    for (let start = 0; start < transfers.length; start += GROUP_SIZE) {
      yield { batchId, transfers: transfers.slice(start, start + GROUP_SIZE) };
    }
  }
}
