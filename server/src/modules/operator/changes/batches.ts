import { requireDataKey } from '../../../platform/attach.ts';
import type { Context } from '../../../platform/context.ts';
import { refuseUnlessNew } from '../../../platform/files.ts';
import { Refusal } from '../../../platform/refusal.ts';
import {
  chooseFormat,
  confirmBatch,
  nextBatchId,
  readBatch,
  refuseIfConfirmed,
  refuseIfUnwritten,
  screenBatch,
  startBatch,
  writeBatchFile,
  type FileOrder,
  type LeftOut,
  type Screened,
} from '../../bank/index.ts';
import { parseNumber, type Input } from '../input.ts';
import { money, NothingToDo, nothingToDoUnless, type Change } from './plan.ts';

const MAX_LEFT_OUT_SHOWN = 50;

async function describeBatch(ctx: Context, id: number) {
  const { transfers, payoutsMinor, debitsMinor } = await readBatch(ctx, id);
  return `batch ${id} (payouts ${money(ctx, payoutsMinor)}, debits ${money(ctx, debitsMinor)}, transfers: ${transfers})`;
}

function remedyFor({ cause, kind, reference }: LeftOut): string {
  const effect = kind === 'payout' ? 'puts it back in its wallet' : 'makes its fees owed again';
  const cancel = `"bank cancel ${reference}" ${effect}.`;
  const remedies = {
    unreadable: cancel,
    misfit: `A CSV takes it, or ${cancel}`,
    full: 'It goes next time.',
  };
  return remedies[cause];
}

const listLeftOut = ({ leftOut }: Screened) => ({
  leftOut: leftOut.slice(0, MAX_LEFT_OUT_SHOWN).map(transfer => {
    const { reference, amountMinor, business, why } = transfer;
    return { reference, amountMinor, business, why, remedy: remedyFor(transfer) };
  }),
});

const countLeftOut = ({ leftOut }: Screened) =>
  leftOut.length > 0 ? ` Transfers that are left out and keep waiting: ${leftOut.length}.` : '';

function orderOf(ctx: Context, { file, format, originator }: Input): FileOrder {
  requireDataKey(ctx);
  return {
    file,
    format: chooseFormat(ctx, format),
    originator: { ...ctx.settings.originator, ...originator },
  };
}

/** Checks now that the files can be written, and writes them once the batch is committed. */
async function planToWrite(id: number, order: FileOrder, screened: Screened) {
  const { files } = order.format.prepare(order, screened.kinds);
  await Promise.all(files.map(refuseUnlessNew));
  return {
    subject: `batch ${id}`,
    details: { files: files.map(file => ({ file })), ...listLeftOut(screened) },
    afterCommit: (ctx: Context) =>
      writeBatchFile(ctx, id, order).catch(error => {
        const advice = `Batch ${id} is kept. Run "bank reprint ${id} <file>" with the same --format.`;
        throw error instanceof Refusal
          ? new Refusal('invalid_state', `${error.message} ${advice}`)
          : error;
      }),
  };
}

export const bankExport: Change = async (tx, input) => {
  const order = orderOf(tx, input);
  const id = await nextBatchId(tx);
  const screened = await startBatch(tx, id, order.format);
  const plan = await planToWrite(id, order, screened);
  if (screened.takenIds.length === 0) {
    const state = screened.leftOut.length > 0 ? 'can go to' : 'is waiting for';
    throw new NothingToDo(
      `No payout or debit ${state} the bank.${countLeftOut(screened)}`,
      listLeftOut(screened),
    );
  }
  return {
    ...plan,
    apply: async () =>
      `Export ${await describeBatch(tx, id)} and mark it settled.${countLeftOut(screened)} Once the bank has it, run "bank confirm ${id}".`,
  };
};

export const bankReprint: Change = async (tx, input) => {
  const order = orderOf(tx, input);
  const id = parseNumber('batch', input.subject);
  await refuseIfConfirmed(tx, id);
  const screened = await screenBatch(tx, id, order.format);
  if (screened.takenIds.length === 0) {
    return {
      subject: `batch ${id}`,
      details: listLeftOut(screened),
      apply: async () =>
        `Write no file, since nothing is left in batch ${id}.${countLeftOut(screened)} Close it with "bank confirm ${id}".`,
    };
  }
  return {
    ...(await planToWrite(id, order, screened)),
    apply: async () =>
      `Write ${await describeBatch(tx, id)} again.${countLeftOut(screened)} Give the bank only one copy.`,
  };
};

export const bankConfirm: Change = async (tx, { subject }) => {
  const id = parseNumber('batch', subject);
  await refuseIfUnwritten(tx, id);
  return {
    subject: `batch ${id}`,
    async apply() {
      nothingToDoUnless(await confirmBatch(tx, id), `Batch ${id} is confirmed already.`);
      return `Record that the bank has ${await describeBatch(tx, id)}, and erase its account numbers.`;
    },
  };
};
