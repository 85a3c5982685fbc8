/** What every change goes through: a reason, a preview, a guard against repeats, and the trail. */
import { line } from '@vendor-wallet/contract';
import { transact, type Context, type Tx } from '../../../platform/context.ts';
import { sha256 } from '../../../platform/crypto.ts';
import { anyOf } from '../../../platform/database/index.ts';
import { Refusal } from '../../../platform/refusal.ts';
import {
  addToTrail,
  findOnTrail,
  listOpenCases,
  lockTrail,
  openCorrection,
  resolveCases,
} from '../../cases/index.ts';
import { parsed, type Input } from '../input.ts';
import { ACCOUNT_NAME } from '../lookups.ts';
import { NothingToDo, type Change, type Plan } from './plan.ts';

export type Outcome = {
  outcome: 'preview' | 'done' | 'unchanged';
  summary: string;
  caseId?: number;
  entries?: object[];
  resolvedCases?: object[];
};

/** Carries a preview out of its transaction, and so rolls that back. */
class Previewed extends Error {
  constructor(readonly outcome: Outcome) {
    super();
  }
}

const MAX_ENTRIES_SHOWN = 50;

/** The wallets' side of these transfers, oldest first. Of very many, only the last. */
async function walletEntriesOf({ db }: Tx, transfers: string[]) {
  const newestFirst = await db
    .selectFrom('ledgerEntries')
    .select([ACCOUNT_NAME, 'type', 'amountMinor', 'balanceAfterMinor'])
    .where('transfer', '=', anyOf(transfers))
    .where('walletId', 'is not', null)
    .orderBy('seq', 'desc')
    .limit(MAX_ENTRIES_SHOWN)
    .execute();
  return newestFirst.reverse();
}

async function refuseRepeat(tx: Tx, repeatHash: Buffer) {
  const earlier = await findOnTrail(tx, repeatHash);
  if (earlier) {
    throw new NothingToDo(
      `This was done at ${earlier.doneAt.toISOString()}, as case ${earlier.caseId}. To do it a second time, give another reason.`,
    );
  }
}

type Action = Record<'command' | 'operator' | 'reason', string>;

export const actionOf = (command: string, input: Input): Action => ({
  command,
  reason: parsed(line(3, 500), 'reason', input.reason),
  operator: parsed(line(1, 60), 'by', input.by),
});

export function refuseIfFiguresMoved({ agreedTo }: Input, summary: string): void {
  if (agreedTo && agreedTo !== summary) {
    throw new Refusal(
      'invalid_state',
      'The figures moved since the preview, so nothing changed. Run it again.',
    );
  }
}

export async function carryOut(tx: Tx, plan: Plan, action: Action) {
  const { command, reason } = action;
  const { subject, about, resolves, repeatKey } = plan;
  const repeatHash =
    repeatKey && sha256(JSON.stringify([command, subject, repeatKey, reason.toLowerCase()]));
  if (repeatHash) {
    await refuseRepeat(tx, repeatHash);
  }
  // The change itself may resolve some of these.
  const waiting = resolves ? await listOpenCases(tx, resolves) : [];
  const caseId = about && (await openCorrection(tx, about, reason));
  const summary = await plan.apply(`case:${caseId}`);
  if (caseId) {
    await resolveCases(tx, { id: caseId }, summary);
  }
  // After the change, since requests too lock a record before its cases.
  const rest = resolves ? await resolveCases(tx, resolves, reason) : [];
  const resolvedCases = [...new Map([...waiting, ...rest].map(one => [one.id, one])).values()];
  await addToTrail(tx, { ...action, subject, summary, caseId, repeatHash });
  return { summary, caseId, resolvedCases };
}

export async function perform(
  ctx: Context,
  command: string,
  change: Change,
  input: Input,
): Promise<Outcome> {
  const action = actionOf(command, input);
  try {
    const { effects, afterCommit } = await transact(ctx, async begun => {
      const tx = { ...begun, postedTransfers: [] };
      await lockTrail(tx);
      const plan = await change(tx, { ...input, reason: action.reason });
      const { summary, caseId, resolvedCases } = await carryOut(tx, plan, action);
      const entries = await walletEntriesOf(tx, tx.postedTransfers);
      const done = { summary, caseId, ...plan.details, entries, resolvedCases };
      if (input.preview) {
        throw new Previewed({ outcome: 'preview', ...done, caseId: undefined });
      }
      refuseIfFiguresMoved(input, summary);
      return { effects: done, afterCommit: plan.afterCommit };
    });
    await afterCommit?.(ctx);
    return { outcome: 'done', ...effects };
  } catch (error) {
    if (error instanceof Previewed) {
      return error.outcome;
    }
    if (error instanceof NothingToDo) {
      return { outcome: 'unchanged', summary: error.message, ...error.details };
    }
    throw error;
  }
}
