import { hint } from '../../platform/bus.ts';
import type { Context } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import { readCase, type NewCase } from './queue.ts';
import type { CaseKind } from './tables.ts';

export type WhichCases = Partial<
  Omit<NewCase, 'summary'> & { id: number; kinds: readonly CaseKind[] }
>;

/** Resolves those that are still open, and gives them. */
export const resolveCases = (ctx: Context, { kinds, ...which }: WhichCases, resolution: string) =>
  ctx.db
    .updateTable('cases')
    .set({ resolution, resolvedAt: ctx.clock.now() })
    .where(eb => eb.and(which))
    .$call(cases => (kinds ? cases.where('kind', 'in', kinds) : cases))
    .where('resolvedAt', 'is', null)
    .returning(['id', 'kind', 'summary'])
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

/** A report is in the person's own words, which may hold a name or a phone number. */
export const eraseReportsBy = (ctx: Context, userId: string) =>
  ctx.db
    .updateTable('cases')
    .set({ summary: 'The report was erased with its account.' })
    .where(eb => eb.and({ userId, kind: 'order_problem' }))
    .execute();
