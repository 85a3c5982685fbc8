import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import {
  bankReferenceOf,
  selectBatches,
  selectHeldPayouts,
  unsettledTotals,
} from '../bank/index.ts';
import { selectReports } from '../reports/index.ts';
import { readWindow, type Input } from './input.ts';

/** A case's summary counts all its reports, and "user" lists them. */
const REPORTS_SHOWN_A_CASE = 5;

/** The queue, oldest first. With `all`, every case, newest first. */
export async function listCases(ctx: Context, input: Input) {
  const cases = ctx.db
    .selectFrom('cases')
    .leftJoin('users', 'users.id', 'userId')
    .select(['cases.id', 'kind', 'openedAt', 'resolvedAt', 'email'])
    .select(
      sql<
        string | null
      >`coalesce('order ' || order_id, 'topup ' || top_up_id, 'user ' || user_id)`.as('about'),
    )
    .select(['summary', 'resolution'])
    .$if(!input.all, all => all.where('resolvedAt', 'is', null))
    .orderBy('cases.id', input.all ? 'desc' : 'asc');
  const { rows, more } = await readWindow(cases, input);
  const latestReports = [];
  for (const { id } of rows.filter(({ kind }) => kind === 'stall_report')) {
    const reports = selectReports(ctx, { caseId: id }).limit(REPORTS_SHOWN_A_CASE);
    latestReports.push(...(await reports.execute()));
  }
  return { cases: rows, latestReports, more };
}

/** Everyone who owes a fee, longest behind first. */
export async function listDebtors({ db }: Context, input: Input) {
  const debtors = db
    .selectFrom('dailyFees')
    .innerJoin('merchants', 'merchants.id', 'merchantId')
    .select(({ fn }) => [
      'merchants.id as merchantId',
      'feeStatus',
      fn.countAll<number>().as('unpaidCount'),
      fn.sum<number>('amountMinor').as('owedMinor'),
      fn.min('date').as('since'),
      'name',
    ])
    .where('status', '=', 'unpaid')
    .groupBy('merchants.id')
    .orderBy('since')
    .orderBy('merchants.id');
  const { rows, more } = await readWindow(debtors, input);
  return { arrears: rows, more };
}

export async function listFeedback({ db }: Context, input: Input) {
  const feedback = db
    .selectFrom('feedback')
    .select(['id', 'receivedOn', 'contact', 'text'])
    .orderBy('id', 'desc');
  const { rows, more } = await readWindow(feedback, input);
  return { feedback: rows, more };
}

export async function listActions({ db }: Context, input: Input) {
  const actions = db
    .selectFrom('operatorActions')
    .select(['doneAt', 'operator', 'command', 'subject', 'caseId', 'reason', 'summary'])
    .orderBy('id', 'desc');
  const { rows, more } = await readWindow(actions, input);
  return { trail: rows, more };
}

export async function listBatches(ctx: Context, input: Input) {
  const waiting = await unsettledTotals(ctx);
  const held = await readWindow(selectHeldPayouts(ctx), input);
  const past = await readWindow(selectBatches(ctx), input);
  const heldPayouts = held.rows.map(payout => ({
    reference: bankReferenceOf({ ...payout, kind: 'payout' }),
    ...payout,
  }));
  return { waiting, heldPayouts, batches: past.rows, more: held.more || past.more };
}
