import { requireDataKey } from '../../../platform/attach.ts';
import type { Context } from '../../../platform/context.ts';
import { refuseUnlessNew } from '../../../platform/files.ts';
import {
  confirmBatch,
  nextBatchId,
  readBatch,
  refuseIfConfirmed,
  startBatch,
  writeBatchFile,
} from '../../bank/index.ts';
import { parseNumber } from '../input.ts';
import { money, nothingToDoUnless, type Change } from './plan.ts';

async function describeBatch(ctx: Context, id: number) {
  const { transfers, payoutsMinor, debitsMinor } = await readBatch(ctx, id);
  return `batch ${id} (payouts ${money(ctx, payoutsMinor)}, debits ${money(ctx, debitsMinor)}, transfers: ${transfers})`;
}

/** Checks now that the file can be written, and writes it once the batch is committed. */
async function planToWriteFile(ctx: Context, id: number, file: string) {
  requireDataKey(ctx);
  await refuseUnlessNew(file);
  return {
    subject: `batch ${id}`,
    afterCommit: (committed: Context) => writeBatchFile(committed, id, file),
  };
}

export const bankExport: Change = async (tx, { file }) => {
  const id = await nextBatchId(tx);
  return {
    ...(await planToWriteFile(tx, id, file)),
    async apply() {
      nothingToDoUnless(await startBatch(tx, id), 'No payout or debit is waiting for the bank.');
      return `Export ${await describeBatch(tx, id)} and mark it settled. Once the bank has it, run "bank confirm ${id}".`;
    },
  };
};

export const bankReprint: Change = async (tx, { subject, file }) => {
  const id = parseNumber('batch', subject);
  await refuseIfConfirmed(tx, id);
  return {
    ...(await planToWriteFile(tx, id, file)),
    apply: async () => `Write ${await describeBatch(tx, id)} again. Give the bank only one copy.`,
  };
};

export const bankConfirm: Change = async (tx, { subject }) => {
  const id = parseNumber('batch', subject);
  return {
    subject: `batch ${id}`,
    async apply() {
      nothingToDoUnless(await confirmBatch(tx, id), `Batch ${id} is confirmed already.`);
      return `Record that the bank has ${await describeBatch(tx, id)}, and erase its account numbers.`;
    },
  };
};
