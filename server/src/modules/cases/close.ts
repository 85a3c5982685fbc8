import type { Role } from '@vendor-wallet/contract';
import type { ExpressionBuilder } from 'kysely';
import { hint } from '../../platform/bus.ts';
import type { Context } from '../../platform/context.ts';
import type { Tables } from '../../platform/database/index.ts';
import { Refusal } from '../../platform/refusal.ts';
import { readCase, type NewCase } from './queue.ts';
import type { CaseKind } from './tables.ts';

export type WhichCases = Partial<
  Omit<NewCase, 'summary'> & { id: number; kinds: readonly CaseKind[] }
>;

const isOpenAmong =
  ({ kinds, ...which }: WhichCases) =>
  (eb: ExpressionBuilder<Tables, 'cases'>) =>
    eb.and([
      eb.and(which),
      eb('resolvedAt', 'is', null),
      ...(kinds ? [eb('kind', 'in', kinds)] : []),
    ]);

const SHOWN = ['id', 'kind', 'summary'] as const;

export const listOpenCases = ({ db }: Context, which: WhichCases) =>
  db.selectFrom('cases').select(SHOWN).where(isOpenAmong(which)).orderBy('id').execute();

/** Resolves those that are still open, and gives them. */
export const resolveCases = (ctx: Context, which: WhichCases, resolution: string) =>
  ctx.db
    .updateTable('cases')
    .set({ resolution, resolvedAt: ctx.clock.now() })
    .where(isOpenAmong(which))
    .returning(SHOWN)
    .execute();

/** Gives false if it was resolved already. */
export const resolveCase = async (ctx: Context, id: number, resolution: string) =>
  (await resolveCases(ctx, { id }, resolution)).length > 0;

/** These cases open only once, and are all that points at their money. */
const HOLDING_MONEY: Partial<Record<CaseKind, string>> = {
  order_overdue: 'Its order still holds money. Refund it or mark it collected.',
  missing_webhook:
    'Its top-up is paid and not credited. Have the webhook sent again, or refund the charge and run "gateway-refund".',
  stranded_payment:
    'A card may have been charged. Refund the charge at the gateway and run "gateway-refund".',
  stuck_top_up:
    'Its top-up is still pending. Run "end-topup" if it was not paid, or refund the charge and run "gateway-refund".',
  stuck_refund:
    'Its money has left the wallet. Run "gateway-refund" if it reached the card, or else "refund-failed".',
};

/** Resolves a case without moving money, unless that would strand some. Gives false for a repeat. */
export async function resolveByHand(ctx: Context, id: number, resolution: string) {
  const { kind, userId, resolvedAt } = await readCase(ctx, id);
  // A charge that is nobody's may be for something else that shares the gateway's account.
  if (HOLDING_MONEY[kind] && userId && !resolvedAt) {
    throw new Refusal('invalid_state', HOLDING_MONEY[kind]);
  }
  if (kind === 'balance_refund' && userId) {
    hint(ctx, userId, 'wallet');
  }
  return resolveCase(ctx, id, resolution);
}

/** The cases that quote the person whose they are. An overdue order's is a merchant's only if it does. */
const QUOTING: Record<Role, CaseKind[]> = {
  consumer: ['order_problem', 'order_refund'],
  merchant: ['order_problem', 'order_refund', 'order_overdue'],
};

/** A report is in the person's own words, which may hold a name or a phone number. */
export const eraseReportsBy = (ctx: Context, { userId, role }: { userId: string; role: Role }) =>
  ctx.db
    .updateTable('cases')
    .set({ summary: 'The report was erased with its account.' })
    .where('userId', '=', userId)
    .where('kind', 'in', QUOTING[role])
    .execute();
