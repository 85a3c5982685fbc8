import type { OpenContext, Tx } from '../../platform/context.ts';
import { inSnapshot } from '../../platform/snapshot.ts';
import { audit } from './audit/audit.ts';
import { backUp } from './backup.ts';
import { bankConfirm, bankExport, bankReprint } from './changes/batches.ts';
import { performBulk, type BulkChange } from './changes/bulk.ts';
import {
  balanceRefund,
  chargeback,
  disputeWon,
  endTopUp,
  gatewayRefund,
  refundFailed,
  unblockTopUps,
} from './changes/cards.ts';
import { resolve } from './changes/cases.ts';
import { hold, release, unblockDebits, writeOff } from './changes/merchants.ts';
import { collect, collectOverdue, isForMany, refund, refundRequested } from './changes/orders.ts';
import { payout } from './changes/payout.ts';
import { perform } from './changes/perform.ts';
import type { Change } from './changes/plan.ts';
import { recoverCommand } from './changes/recover.ts';
import { bankCancel, bankReturned } from './changes/returns.ts';
import { waive } from './changes/waive.ts';
import type { Input } from './input.ts';
import { exportLedger } from './ledger-export.ts';
import { listActions, listBatches, listCases, listDebtors, listFeedback } from './lists.ts';
import { showOrder, showTopUp, showUser } from './lookups.ts';
import { unlessPaused } from './pause.ts';
import type { Progress } from './progress.ts';

/** What `--json` prints. A field whose name ends in `Minor` is an amount. */
export type Report = Record<string, unknown>;

type Operation = (
  ctx: OpenContext,
  input: Input & { command: string },
  progress: Progress,
) => Promise<Report>;

const reading =
  (read: (snapshot: Tx, input: Input) => Promise<Report>): Operation =>
  (ctx, input) =>
    inSnapshot(ctx, snapshot => read(snapshot, input));

const changing =
  (change: Change): Operation =>
  (ctx, input) =>
    perform(ctx, input.command, change, input);

const changingOrders =
  (one: Change, flag: 'requested' | 'overdue', many: BulkChange): Operation =>
  (ctx, input, progress) =>
    isForMany(input, flag)
      ? performBulk(ctx, many, input, progress)
      : changing(one)(ctx, input, progress);

const OPERATIONS = {
  cases: reading(listCases),
  user: reading(showUser),
  order: reading(showOrder),
  topup: reading(showTopUp),
  arrears: reading(listDebtors),
  feedback: reading(listFeedback),
  trail: reading(listActions),
  resolve: changing(resolve),
  refund: changingOrders(refund, 'requested', refundRequested),
  collect: changingOrders(collect, 'overdue', collectOverdue),
  chargeback: changing(chargeback),
  'gateway-refund': changing(gatewayRefund),
  'dispute-won': changing(disputeWon),
  'end-topup': changing(endTopUp),
  'refund-balance': changing(unlessPaused(balanceRefund)),
  'refund-failed': changing(refundFailed),
  'allow-topups': changing(unblockTopUps),
  payout: changing(unlessPaused(payout)),
  hold: changing(hold),
  release: changing(release),
  waive: changing(waive),
  'write-off': changing(writeOff),
  'allow-debits': changing(unblockDebits),
  'bank list': reading(listBatches),
  'bank export': changing(unlessPaused(bankExport)),
  'bank reprint': changing(unlessPaused(bankReprint)),
  'bank confirm': changing(bankConfirm),
  'bank returned': changing(bankReturned),
  'bank cancel': changing(unlessPaused(bankCancel)),
  audit: (ctx, _input, progress) => audit(ctx, progress),
  export: exportLedger,
  backup: backUp,
  recover: recoverCommand,
} satisfies Record<string, Operation>;

export type Request = Input & { command: keyof typeof OPERATIONS };

/** Runs one of the operator's commands. Request and answer are plain data, fit to cross a socket. */
export async function operate(ctx: OpenContext, request: Request, progress: Progress) {
  const { mode, currency } = ctx.settings;
  const report: Report = await OPERATIONS[request.command](ctx, request, progress);
  return { mode, currency, report };
}

export type Answer = Awaited<ReturnType<typeof operate>>;
